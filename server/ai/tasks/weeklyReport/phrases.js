import truncate from 'lodash/truncate.js';
import { addDays } from '#domain/dates.js';
import { toMinutes } from '#domain/numbers.js';
import { wording } from '../../wording.js';

const LONGEST_TITLE = 80;

/** The report's wording in one language: `say(key, values)`, and the values that its sentences share. */
export function phrasesIn(language) {
  const say = wording('weeklyReport')(language);
  const weekdays = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });

  function duration(total) {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (!hours) return say('duration.minutes', { minutes });
    return say(minutes ? 'duration.both' : 'duration.hours', { hours, minutes });
  }

  return {
    say,
    duration,
    counted: (key, count) => say(`${key}.${count === 1 ? 'one' : 'other'}`, { count }),
    weekday: (monday, index) => weekdays.format(new Date(addDays(monday, index))),
    ofSubject: ({ name, depth, seconds }) => ({
      name: name || say('unnamed'),
      depth: depth.toFixed(1),
      time: duration(toMinutes(seconds)),
    }),
    ofBook: ({ title, seconds }) => ({
      title: truncate(title, { length: LONGEST_TITLE, omission: '…' }),
      time: duration(toMinutes(seconds)),
    }),
  };
}
