import { weekOf } from '#domain/dates.js';
import { endOf, sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { useRecords } from '../../stores/records';
import { Card, Inline, Stack, Text, useFormat, useT, useToday } from '../../ui';
import { AfterSessionMood } from '../mood';
import { StartPanel } from '../timer';

const JUST_NOW_MS = 10 * 60_000;

/** Today's minutes and Start. For a while after a session it also asks how that felt. */
export function Today() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const sessions = useRecords('session');
  const timeIn = (range) => format.duration(totalSeconds(sessionsInRange(sessions, range)));
  const latest = sessions.at(-1);
  const justStudied = latest && Math.abs(Date.now() - endOf(latest)) < JUST_NOW_MS;

  return (
    <>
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
        <StartPanel />
      </Card>
      {justStudied && <AfterSessionMood sessionId={latest.id} />}
    </>
  );
}
