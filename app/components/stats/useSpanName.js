import { useFormat, useT, useToday } from '../../ui';

const yearOf = (day) => day.slice(0, 4);

/** Gives a function that names the days `from` and `to`, with the year only where it is not this one. */
export function useSpanName() {
  const t = useT();
  const { shortDay, fullDay } = useFormat();
  const today = useToday();
  return ({ from, to }) => {
    const year = yearOf(from);
    if (year !== yearOf(to)) return t('stats.span', { from: fullDay(from), to: fullDay(to) });
    return t(year === yearOf(today) ? 'stats.span' : 'stats.spanOfYear', {
      from: shortDay(from),
      to: shortDay(to),
      year,
    });
  };
}
