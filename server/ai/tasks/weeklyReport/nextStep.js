import minBy from 'lodash/minBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { toMinutes } from '#domain/numbers.js';
import { radarOf } from '#domain/stats/depth.js';
import { phrasesIn } from './phrases.js';

const DEEP = 4;
const STEP_MIN = 25;
const LONG_SESSION_MIN = 60;
const SMALL_SHARE = 0.15;
const CRAMMED_SHARE = 0.6;
/** Any week offers one step more than this, so there is always one that these reports did not give. */
const REPORTS_REMEMBERED = 5;

/** Of the plans that still run, the one that is furthest behind. */
function planStep({ plans, daysSoFar }, { duration }) {
  const behind = plans.filter(
    ({ over, minutes, targetMin }) => !over && minutes < Math.floor((targetMin * daysSoFar) / 7),
  );
  const plan = minBy(behind, ({ minutes, targetMin }) => minutes / targetMin);
  if (!plan) return null;
  const left = plan.targetMin - (daysSoFar < 7 ? plan.minutes : 0);
  return { title: plan.title, time: duration(Math.min(STEP_MIN, left)) };
}

/** `{kind: values}` with the most pressing first. A kind that the week gives no ground for has no values. */
function stepsFor(week, phrases) {
  const { subjects, books, daySeconds = [], daysSoFar, weekStart } = week;
  const { duration, weekday, ofSubject, ofBook } = phrases;
  const [longest, briefest] = [subjects[0], subjects.at(-1)];
  const { strongest = longest, toImprove = longest } = radarOf(subjects);
  const seconds = sumBy(subjects, 'seconds');
  const usualMin = Math.max(1, toMinutes(seconds / sumBy(subjects, 'count')));
  const fullest = Math.max(0, ...daySeconds);
  const day = fullest > 0 && { day: weekday(weekStart, daySeconds.indexOf(fullest)) };
  const crammed = daysSoFar === 7 && fullest >= seconds * CRAMMED_SHARE && toMinutes(fullest) >= 2 * LONG_SESSION_MIN;
  const [finished, reading] = [books.find((book) => book.finished), books.find((book) => book.reading)];
  return {
    plan: planStep(week, phrases),
    finishedBook: finished && ofBook(finished),
    deepen: toImprove.depth < DEEP && ofSubject(toImprove),
    spread: crammed && day,
    breaks: usualMin > LONG_SESSION_MIN && { time: duration(usualMin) },
    briefSubject: briefest.seconds < seconds * SMALL_SHARE && ofSubject(briefest),
    book: reading && ofBook(reading),
    selfTest: ofSubject(longest),
    explain: ofSubject(strongest),
    fullestDay: !crammed && day,
    question: ofSubject(toImprove),
    sameLength: { time: duration(Math.min(usualMin, LONG_SESSION_MIN)) },
    lookBack: ofSubject(briefest),
    aim: ofSubject(longest),
  };
}

export const stepTextOf = (report) => report?.sections?.find(({ key }) => key === 'next')?.text;

/** The `data` of the reports whose steps are not given again, the newest first. */
export const recentReports = (records) =>
  orderBy(
    records.map(({ data }) => data),
    ['createdAt', 'weekStart'],
    ['desc', 'desc'],
  ).slice(0, REPORTS_REMEMBERED);

/** The most pressing `{kind, text}` that no `recent` report gave. Reports from version 1.0 have only the text. */
export function nextStep(week, language, recent) {
  const phrases = phrasesIn(language);
  const steps = Object.entries(stepsFor(week, phrases))
    .filter(([, values]) => values)
    .map(([kind, values]) => ({ kind, text: phrases.say(`next.${kind}`, values) }));
  return steps.find(
    ({ kind, text }) => !recent.some((report) => report.stepKind === kind || stepTextOf(report) === text),
  );
}
