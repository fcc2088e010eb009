import { Button, Notice, useT } from '../../../ui';
import { AiButton, useAiTask, useIsFree, useModels } from '../../ai';

/** Says that a grade was made without the models, and offers the free regrade once the server has them. */
export function MeaningNotChecked({ grade, attempts, onOpen }) {
  const t = useT();
  const models = useModels() ?? 'unavailable';
  const task = useAiTask('essay');
  const { prompt, essay, wordRange } = grade.data;
  const full = attempts.findLast(
    ({ data }) => data.essay === essay && data.meaningChecked !== false && data.createdAt > grade.data.createdAt,
  );
  const state = full ? 'regraded' : models;
  const request = { prompt, essay, wordRange, previousId: grade.id };
  const free = useIsFree('essay', state === 'ready' ? request : null);

  async function regrade() {
    const answer = await task.run(request, { free });
    if (answer?.record && answer.record.id !== grade.id) onOpen?.(answer.record.id);
  }

  return (
    <Notice title={t('essay.meaning.title')} message={t(`essay.meaning.${state}`)}>
      {state === 'ready' && (
        <AiButton
          task={task}
          free={free}
          kind="outlined"
          label={t('essay.regrade')}
          busyLabel={t('essay.grading')}
          onPress={regrade}
        />
      )}
      {full && onOpen && <Button kind="outlined" label={t('essay.meaning.open')} onPress={() => onOpen(full.id)} />}
    </Notice>
  );
}
