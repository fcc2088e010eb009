import { addDays, weekOf } from '#domain/dates.js';
import { useFormat, useT, useToday } from '../../ui';

/** Gives a function from a Monday to its week's name: "This week", "Last week" or its dates. */
export function useWeekName() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const thisMonday = weekOf(today).from;
  return (monday) => {
    if (monday === thisMonday) return t('weeklyReport.thisWeek');
    if (monday === addDays(thisMonday, -7)) return t('weeklyReport.lastWeek');
    const ofDay = monday.slice(0, 4) === today.slice(0, 4) ? format.shortDay : format.fullDay;
    return t('weeklyReport.range', { from: ofDay(monday), to: format.shortDay(addDays(monday, 6)) });
  };
}
