import { Icon, Inline, Text, useT } from '../../ui';

/** Says that the server refused this record. It takes no taps, so it can stand inside a row that does. */
export function RejectedMark({ record }) {
  const t = useT();
  if (!record?.rejected) return null;
  return (
    <Inline gap={4}>
      <Icon name="alert-circle-outline" size={15} tone="warning" />
      <Text variant="footnote" tone="warning">
        {t('sync.rejectedMark')}
      </Text>
    </Inline>
  );
}
