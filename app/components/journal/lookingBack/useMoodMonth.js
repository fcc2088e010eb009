import { monthOf } from '#domain/dates.js';
import { entryDay } from '#domain/journal/entries.js';
import { frequentFeelings, moodByDay, writtenIn } from '#domain/journal/lookingBack.js';
import { latestReflections } from '#domain/journal/thread.js';
import { reviewIsEmpty } from '#domain/reviews/day.js';
import { useMemo } from 'react';
import { useRecords } from '../../../stores/records';

/** The `entries` of the days `from` to `to`, each day's mood, and the days `written` on. Daily reviews count too. */
export function useMoodRange({ from, to }) {
  const journal = useRecords('mood');
  const reviews = useRecords('review');
  return useMemo(() => {
    const entries = writtenIn(journal, { from, to });
    const all = [...entries, ...writtenIn(reviews, { from, to }).filter(({ data }) => !reviewIsEmpty(data))];
    return { entries, moods: moodByDay(all), written: new Set(all.map(entryDay)) };
  }, [journal, reviews, from, to]);
}

/** The same for the month that holds the day `month`, with its frequent `feelings`. */
export function useMoodMonth(month) {
  const { entries, ...days } = useMoodRange(monthOf(month));
  const reflections = useRecords('reflection');
  const feelings = useMemo(() => frequentFeelings(entries, latestReflections(reflections)), [entries, reflections]);
  return { entries, ...days, feelings };
}
