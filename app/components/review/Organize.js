import { canOrganize, reviewWords, sessionNotes, summaryIsOutdated } from '#domain/reviews/day.js';
import { records, useRecords } from '../../stores/records';
import { Stack, Text, toast, trySaving, useT } from '../../ui';
import { AiButton, QuotaBanner, useAiTask } from '../ai';
import { checkConcern, noteAnswer, saidOk } from '../help';
import { useSubjects } from '../subjects';
import { Summary } from './Summary';

/** "Organize with AI" for a `useReviewForm` and that day's sessions, with its latest result. */
export function Organize({ form, sessions, onChecked, onCrisis, onResult }) {
  const t = useT();
  // The server drops a result whose review it believes deleted, so it has to hear of a review written anew.
  const task = useAiTask('organize', { syncFirst: true });
  const subjects = useSubjects();
  const summaries = useRecords('reviewSummary').filter(({ data }) => data.sourceId === form.id);
  const summary = summaries.at(-1);
  const { wentWell, improve } = form.values;
  const day = { wentWell, improve, sessions: sessionNotes(sessions, subjects, useRecords('followUp')) };

  async function organize() {
    const saved = await form.save();
    const words = reviewWords(day);
    onChecked(words);
    if (!saidOk(words) && (await checkConcern(words)) === 'clear') return onCrisis();
    if (!saved) return;
    const answer = await task.run({ reviewId: form.id, ...day, saidOk: saidOk(words) });
    noteAnswer(words, answer?.result);
    if (answer?.result.crisis) onCrisis();
    else if (answer) onResult();
  }

  async function remove() {
    // The earlier ones go too, or one of them would take its place.
    const undo = await trySaving(() => records.remove(summaries.map(({ id }) => id)));
    if (undo) toast(t('review.summaryDeleted'), { undo });
  }

  return (
    <>
      <Stack gap={8}>
        <AiButton
          kind="outlined"
          task={task}
          label={t('review.organize')}
          disabled={!canOrganize(day)}
          onPress={organize}
        />
        <QuotaBanner afterRefusalOf={task} />
        <Text variant="footnote" tone="secondary">
          {t('review.organizeDetail')}
        </Text>
      </Stack>
      {summary && (
        <Summary summary={summary} outdated={summaryIsOutdated(summary.data, day, form.record)} onDelete={remove} />
      )}
    </>
  );
}
