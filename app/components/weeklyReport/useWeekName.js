import { addDays, weekOf } from '#domain/dates.js';
import { useT, useToday } from '../../ui';
import { useSpanName } from '../stats';

/** Gives a function from a Monday to its week's name: "This week", "Last week" or its dates. */
export function useWeekName() {
  const t = useT();
  const spanName = useSpanName();
  const today = useToday();
  const thisMonday = weekOf(today).from;
  return (monday) => {
    if (monday === thisMonday) return t('weeklyReport.thisWeek');
    if (monday === addDays(thisMonday, -7)) return t('weeklyReport.lastWeek');
    return spanName(weekOf(monday));
  };
}
