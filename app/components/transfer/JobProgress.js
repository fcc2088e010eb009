import { Button, Progress, Sheet, Stack, Text, useT } from '../../ui';

export function JobProgress({ progress: { stage, fraction } }) {
  const t = useT();
  const label = t(`transfer.stages.${stage}`);
  return (
    <Stack gap={8}>
      <Text center variant="callout" tone="secondary">
        {label}
      </Text>
      <Progress label={label} value={fraction} />
    </Stack>
  );
}

/** A slow job's progress over the screen, with a way to stop it. */
export function JobSheet({ title, job: { progress, stop } }) {
  const t = useT();
  if (!progress?.isSlow) return null;
  return (
    <Sheet title={title} onClose={() => {}}>
      <JobProgress progress={progress} />
      <Button kind="outlined" label={t('transfer.stop')} onPress={stop} />
    </Sheet>
  );
}
