import { monthOf } from '#domain/dates.js';
import { frequentFeelings, moodByDay, writtenIn } from '#domain/journal/lookingBack.js';
import { latestReflections } from '#domain/journal/thread.js';
import { useMemo } from 'react';
import { useRecords } from '../../../stores/records';

/** The `entries` of the days `from` to `to`, and each day's mood. The mood of a daily review counts too. */
export function useMoodRange({ from, to }) {
  const journal = useRecords('mood');
  const reviews = useRecords('review');
  return useMemo(() => {
    const entries = writtenIn(journal, { from, to });
    return { entries, moods: moodByDay([...entries, ...writtenIn(reviews, { from, to })]) };
  }, [journal, reviews, from, to]);
}

/** The same for the month that holds the day `month`, with its frequent `feelings`. */
export function useMoodMonth(month) {
  const { entries, moods } = useMoodRange(monthOf(month));
  const reflections = useRecords('reflection');
  const feelings = useMemo(() => frequentFeelings(entries, latestReflections(reflections)), [entries, reflections]);
  return { entries, moods, feelings };
}
