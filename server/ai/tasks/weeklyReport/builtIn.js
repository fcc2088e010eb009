import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import { toMinutes } from '#domain/numbers.js';
import { radarOf } from '#domain/stats/depth.js';
import { phrasesIn } from './phrases.js';

const SAME_WITHIN_MIN = 5;
const HEAVY_MOOD = 2.5;
const BRIGHT_MOOD = 3.5;

function timeSection({ subjects, daysSoFar, daysStudied, previousSeconds }, { say, duration, counted }) {
  const total = toMinutes(sumBy(subjects, 'seconds'));
  const change = total - toMinutes(previousSeconds);
  const values = { time: duration(total), sessions: counted('sessions', sumBy(subjects, 'count')), days: daysStudied };
  const studied = say(daysStudied > 1 ? 'time.overDays' : 'time.total', values);
  const against = say(daysSoFar < 7 ? 'time.sameDays' : 'time.lastWeek');
  const direction = change > 0 ? 'more' : 'less';
  const trend = !previousSeconds ? 'fresh' : Math.abs(change) < SAME_WITHIN_MIN ? 'same' : direction;
  return say(`time.${trend}`, { studied, against, change: duration(Math.abs(change)) });
}

function planLine({ title, minutes, targetMin, over }, daysSoFar, { say, duration }) {
  const unreached = over ? 'over' : daysSoFar < 7 ? 'underWay' : 'ended';
  const [time, target, left] = [minutes, targetMin, Math.max(0, targetMin - minutes)].map(duration);
  return say(`plan.${minutes >= targetMin ? 'reached' : unreached}`, { title, time, target, left });
}

function bookLine(book, { say, counted, ofBook }) {
  const amount = book.amount && counted(`units.${book.unit}`, book.amount);
  const line = say(amount ? 'book.amount' : 'book.time', { ...ofBook(book), amount });
  return book.finished ? say('book.finished', { line }) : line;
}

/** The same two subjects as the radar names. Between equal depths it is time that tells them apart. */
function subjectSections({ subjects }, { say, ofSubject }) {
  const { strongest, toImprove } = radarOf(subjects);
  if (!strongest) return { strongest: say('strongest.only', ofSubject(subjects[0])) };
  const by = strongest.depth.toFixed(1) === toImprove.depth.toFixed(1) ? 'even' : 'depth';
  return {
    strongest: say(`strongest.${by}`, ofSubject(strongest)),
    improve: say(`improve.${by}`, ofSubject(toImprove)),
  };
}

/** The PIN covers this section alone, so nothing else in a report may depend on the moods. */
function moodSection({ moods }, { say, counted }) {
  if (moods.length === 0) return '';
  const average = mean(moods);
  const tone = average < HEAVY_MOOD ? 'heavy' : average >= BRIGHT_MOOD ? 'bright' : 'level';
  return say(`mood.${tone}`, { average: average.toFixed(1), notes: counted('notes', moods.length) });
}

/**
 * A week's totals in sentences, as `{key: text}` in reading order. A section with nothing to say is empty.
 * The week's subjects come with the most time first.
 */
export function describeWeek(week, language) {
  const phrases = phrasesIn(language);
  return {
    time: timeSection(week, phrases),
    books: week.books.map((book) => bookLine(book, phrases)).join('\n'),
    plans: week.plans.map((plan) => planLine(plan, week.daysSoFar, phrases)).join('\n'),
    ...subjectSections(week, phrases),
    mood: moodSection(week, phrases),
  };
}
