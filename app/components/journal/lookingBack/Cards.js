import { addDays, monthOf } from '#domain/dates.js';
import { isPleasant } from '#domain/journal/feelings.js';
import { ENOUGH_DAYS, moodTrend, TREND_DAYS } from '#domain/journal/lookingBack.js';
import { Card, Text, useFormat, useT, useToday } from '../../../ui';
import { BarList, LineChart } from '../../../ui/charts';
import { moodColor } from '../../mood';
import { moodNumber, moodWord } from '../words';
import { useMoodRange } from './useMoodMonth';

/** A titled card that says what it is `waiting` for until it has children. */
export const Finding = ({ title, waiting, children }) => (
  <Card>
    <Text heading variant="headline">
      {title}
    </Text>
    {children || (
      <Text variant="callout" tone="secondary">
        {waiting}
      </Text>
    )}
  </Card>
);

export function Trend({ month }) {
  const t = useT();
  const format = useFormat();
  const range = monthOf(month);
  const { moods } = useMoodRange({ ...range, from: addDays(range.from, 1 - TREND_DAYS) });
  const points = moodTrend(moods, range, useToday()).map(({ day, mood }) => ({
    label: format.shortDay(day),
    value: mood,
    text: mood && moodNumber(mood),
  }));
  const title = t('journal.back.trend');
  return (
    <Finding title={title} waiting={t('journal.back.trendWaiting', { days: ENOUGH_DAYS.trend })}>
      {Object.keys(moods).filter((day) => day >= range.from).length >= ENOUGH_DAYS.trend && (
        <>
          <LineChart label={title} points={points} min={1} max={5} height={120} tick={(mood) => moodWord(t, mood)} />
          <Text variant="footnote" tone="secondary">
            {t('journal.back.trendNote', { days: TREND_DAYS })}
          </Text>
        </>
      )}
    </Finding>
  );
}

export function Feelings({ feelings }) {
  const t = useT();
  const rows = feelings.map(({ feeling, count }) => ({
    label: t(`mood.feelings.${feeling}`),
    value: count,
    text: t('journal.entries', { count }),
    color: moodColor(isPleasant(feeling) ? 5 : 1),
  }));
  return (
    <Finding title={t('journal.back.feelings')} waiting={t('journal.back.feelingsWaiting')}>
      {rows.length > 0 && <BarList rows={rows} />}
    </Finding>
  );
}
