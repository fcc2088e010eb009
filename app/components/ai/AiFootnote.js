import { Stack, Text, useT } from '../../ui';

/** Goes under every AI result: which engine made it, and the disclaimer. */
export function AiFootnote({ engine }) {
  const t = useT();
  return (
    <Stack gap={4}>
      <Text variant="footnote" tone="secondary">
        {t(`ai.madeBy.${engine}`, { defaultValue: t('ai.madeBy.unknown') })}
      </Text>
      <Text variant="footnote" tone="secondary">
        {t('ai.disclaimer')}
      </Text>
    </Stack>
  );
}
