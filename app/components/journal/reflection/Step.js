import { toInstant } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { records, useRecord } from '../../../stores/records';
import { Button, go, Stack, Text, trySaving, useT } from '../../../ui';
import { startTimer } from '../../timer';

const STEP_MINUTES = 10;

/** The one small step, and the two ways to take it. */
export function Step({ reflection }) {
  const t = useT();
  const { step, stepIsStudy } = reflection.data;
  const id = derivedId('step', reflection.id);
  const kept = useRecord(id);

  const keep = () =>
    trySaving(() =>
      records.save({
        type: 'followUp',
        id,
        data: { text: step, createdAt: toInstant(Date.now()), sourceId: reflection.id, fromJournal: true, done: false },
      }),
    );

  return (
    <Stack gap={8}>
      <Text>{step}</Text>
      {/* The step's words stay out of the session, which the PIN does not cover. */}
      {stepIsStudy !== false && (
        <Button
          icon="play"
          label={t('journal.reflection.startTimer', { minutes: STEP_MINUTES })}
          onPress={() => startTimer({ minutes: STEP_MINUTES })}
        />
      )}
      <Button
        kind="outlined"
        icon={kept ? 'checkmark' : 'bookmark-outline'}
        label={t(kept ? 'journal.reflection.kept' : 'journal.reflection.keep')}
        onPress={kept ? () => go('/follow-ups') : keep}
      />
    </Stack>
  );
}
