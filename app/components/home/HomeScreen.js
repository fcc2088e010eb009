import { sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { useRecords } from '../../stores/records';
import { Card, Screen, Text, useFormat, useT, useToday } from '../../ui';

export function HomeScreen() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const sessions = sessionsInRange(useRecords('session'), { from: today, to: today });
  return (
    <Screen>
      <Card>
        <Text tone="secondary">{t('common.today')}</Text>
        <Text variant="large">{format.duration(totalSeconds(sessions))}</Text>
      </Card>
    </Screen>
  );
}
