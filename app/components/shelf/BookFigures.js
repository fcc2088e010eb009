import { bookProgress } from '#domain/books/progress.js';
import { dayOf } from '#domain/dates.js';
import { toMinutes } from '#domain/numbers.js';
import round from 'lodash/round.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Inline, Text, useFormat, useLayout, useT, useToday } from '../../ui';
import { BarChart } from '../../ui/charts';

const CHARTED = 14;

function Figure({ label, value }) {
  const { cramped } = useLayout();
  return (
    <View accessible style={cramped ? styles.whole : styles.half}>
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
      <Text tabular variant="title">
        {value}
      </Text>
    </View>
  );
}

/** The latest sittings, in pages if any were counted and otherwise in minutes. */
function Sittings({ sittings, unit }) {
  const t = useT();
  const format = useFormat();
  const inPages = sittings.some(({ pages }) => pages);
  const label = t(inPages ? `books.units.${unit}.chart` : 'books.minutesChart');
  const bars = sittings.map(({ session: { data }, pages }) => ({
    label: format.shortDay(dayOf(data.startAt)),
    value: inPages ? pages : toMinutes(data.durationSec),
  }));
  return (
    <Card>
      <Text heading variant="headline">
        {label}
      </Text>
      <BarChart ends label={label} bars={bars} height={110} />
    </Card>
  );
}

/** A book's time, pages and pace, when it would be finished, and its sittings. */
export function BookFigures({ book }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { sittings, seconds, pages, perHour, secondsLeft, finishDay } = useMemo(
    () => bookProgress(book, today),
    [book, today],
  );
  const words = (name, values) => t(`books.units.${book.unit}.${name}`, values);
  const time = secondsLeft && format.duration(Math.max(60, secondsLeft));

  return (
    <>
      <Card>
        <Inline wrap gap={12}>
          <Figure label={t('books.time')} value={format.duration(seconds)} />
          <Figure label={t('books.sittings')} value={String(sittings.length)} />
          {pages > 0 && <Figure label={words('read')} value={String(pages)} />}
          {pages > 0 && <Figure label={words('pace')} value={String(round(perHour, perHour < 10 ? 1 : 0))} />}
        </Inline>
        {time ? (
          <Text variant="callout" tone="secondary">
            {finishDay ? t('books.forecast', { time, day: format.fullDay(finishDay) }) : t('books.timeLeft', { time })}
          </Text>
        ) : null}
      </Card>
      {sittings.length > 1 && <Sittings sittings={sittings.slice(-CHARTED)} unit={book.unit} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { width: '46%', flexGrow: 1 }, whole: { width: '100%' } });
