import { totalSeconds } from '#domain/sessions/range.js';
import { Card, Stack, Text, useFormat, useT } from '../../ui';

/** A chart under its name and the total of the sessions that it draws. */
export function ChartCard({ title, sessions, children }) {
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      <Stack gap={2}>
        <Text heading variant="headline">
          {title}
        </Text>
        <Text variant="callout" tone="secondary">
          {t('stats.total', { time: format.duration(totalSeconds(sessions)), count: sessions.length })}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
