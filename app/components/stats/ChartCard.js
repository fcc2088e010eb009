import { totalSeconds } from '#domain/sessions/range.js';
import { Button, Card, Empty, go, Stack, Text, useFormat, useT } from '../../ui';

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

export function NoSessions({ icon = 'stats-chart-outline' }) {
  const t = useT();
  return (
    <Empty icon={icon} title={t('stats.empty')} message={t('stats.emptyHint')}>
      <Button kind="outlined" label={t('stats.openTimer')} onPress={() => go('/timer')} />
    </Empty>
  );
}
