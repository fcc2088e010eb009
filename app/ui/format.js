import { addDays, dayOf, timeAt } from '#domain/dates.js';
import { toMinutes } from '#domain/numbers.js';
import { getCalendars } from 'expo-localization';
import memoize from 'lodash/memoize.js';
import { getLocales } from '../device/locales';
import { useLanguage } from '../stores/language';
import { translator } from './i18n';
import { useToday } from './useToday';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'long' },
  short: { month: 'short', day: 'numeric' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  dayOfOtherYear: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' },
};

const dayBefore = memoize((day) => addDays(day, -1));

const formats = memoize((language) => {
  const t = translator(language);
  const locale = getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  const hourCycle = () => (getCalendars()[0]?.uses24hourClock ? 'h23' : undefined);
  // A formatter keeps the time zone that it was made in.
  const formatter = memoize(
    (style) => new Intl.DateTimeFormat(locale, { ...STYLES[style], hourCycle: hourCycle() }),
    (style) => `${style} ${new Date().getTimezoneOffset()}`,
  );
  const ofDay = (style) => (day) => formatter(style).format(timeAt(day, '12:00'));

  return {
    /** Seconds as "45 min" or "1 h 30 min". */
    duration(seconds) {
      const total = toMinutes(seconds);
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return t(`common.duration.${hours ? (minutes ? 'both' : 'hours') : 'minutes'}`, { hours, minutes });
    },
    /** The time of day of an instant, or of milliseconds. */
    time: (instant) => formatter('time').format(new Date(instant)),
    /** A `YYYY-MM-DD` as "Today", "Yesterday" or "Mon, Jan 4". */
    day(day) {
      const today = dayOf(Date.now());
      if (day === today) return t('common.today');
      if (day === dayBefore(today)) return t('common.yesterday');
      return ofDay(day.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayOfOtherYear')(day);
    },
    shortDay: ofDay('short'),
    fullDay: ofDay('dayOfOtherYear'),
    longDay: ofDay('long'),
    weekday: ofDay('weekday'),
    month: ofDay('month'),
  };
});

export function useFormat() {
  // "Today" turns into "Yesterday" at midnight.
  useToday();
  return formats(useLanguage());
}
