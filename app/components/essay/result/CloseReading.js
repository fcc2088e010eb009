import { Icon, Inline, Progress, Stack, Text, useT } from '../../../ui';

/** How far the reading that follows a grade has come (`progress` is null once it has ended), and then what it added. */
export function CloseReading({ grade, corrections, progress }) {
  const t = useT();
  if (!progress && grade.data.closeReading !== 'done') return null;

  const added = corrections.filter(({ late }) => late).length;
  const ended = t(added ? 'essay.closeReading.added' : 'essay.closeReading.addedNone', { count: added });
  const stage = progress?.ahead ? 'ahead' : progress?.total ? 'progress' : 'waiting';
  const title = t('essay.closeReading.title');

  return (
    <Stack gap={6}>
      <Inline gap={6}>
        <Icon name={progress ? 'glasses-outline' : 'checkmark-done'} size={16} tone={progress ? 'primary' : 'good'} />
        <Text tabular aria-live={progress ? 'off' : 'polite'} variant="footnote">
          {progress ? `${title} · ${t(`essay.closeReading.${stage}`, { ...progress, count: progress.ahead })}` : ended}
        </Text>
      </Inline>
      {progress && <Progress label={title} value={progress.done / (progress.total || 1)} />}
    </Stack>
  );
}
