import { weekOf } from '#domain/dates.js';
import { sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { useRecords } from '../../stores/records';
import { Card, Inline, Stack, Text, useFormat, useT, useToday } from '../../ui';
import { StartPanel } from '../timer';
import { GoalLine } from './Goal';

/** Today's minutes and Start. */
export function Today() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const sessions = useRecords('session');
  const timeIn = (range) => format.duration(totalSeconds(sessionsInRange(sessions, range)));

  return (
    <Card>
      <Stack gap={0}>
        <Inline spread wrap>
          <Text heading variant="callout" tone="secondary">
            {t('common.today')}
          </Text>
          <Text variant="callout" tone="secondary">
            {t('home.thisWeek', { time: timeIn(weekOf(today)) })}
          </Text>
        </Inline>
        <Text tabular variant="large" testID="today-total">
          {timeIn({ from: today, to: today })}
        </Text>
      </Stack>
      <GoalLine />
      <StartPanel />
    </Card>
  );
}
