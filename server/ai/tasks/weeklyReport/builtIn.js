import mean from 'lodash/mean.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { toMinutes } from '#domain/numbers.js';
import { strengths } from '#domain/stats/depth.js';
import { wording } from '../../wording.js';

const phrases = wording('weeklyReport');
const SAME_WITHIN_MIN = 5;
const HEAVY_MOOD = 2.5;
const BRIGHT_MOOD = 3.5;
const DEEP = 4;
const STEP_MIN = 25;

const plural = (key, count) => `${key}.${count === 1 ? 'one' : 'other'}`;

function duration(total, say) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (!hours) return say('duration.minutes', { minutes });
  return say(minutes ? 'duration.both' : 'duration.hours', { hours, minutes });
}

const subjectValues = ({ name, depth, seconds }, say) => ({
  name: name || say('unnamed'),
  depth: depth.toFixed(1),
  time: duration(toMinutes(seconds), say),
});

function timeSection({ subjects, daysSoFar, daysStudied, previousSeconds }, say) {
  const [total, count] = [toMinutes(sumBy(subjects, 'seconds')), sumBy(subjects, 'count')];
  const change = total - toMinutes(previousSeconds);
  const sessions = say(plural('sessions', count), { count });
  const values = { time: duration(total, say), sessions, days: daysStudied };
  const studied = say(daysStudied > 1 ? 'time.overDays' : 'time.total', values);
  const against = say(daysSoFar < 7 ? 'time.sameDays' : 'time.lastWeek');
  const direction = change > 0 ? 'more' : 'less';
  const trend = !previousSeconds ? 'fresh' : Math.abs(change) < SAME_WITHIN_MIN ? 'same' : direction;
  return say(`time.${trend}`, { studied, against, change: duration(Math.abs(change), say) });
}

function planLine({ title, minutes, targetMin }, daysSoFar, say) {
  const state = minutes >= targetMin ? 'reached' : daysSoFar < 7 ? 'underWay' : 'ended';
  const [time, target, left] = [minutes, targetMin, Math.max(0, targetMin - minutes)].map((n) => duration(n, say));
  return say(`plan.${state}`, { title, time, target, left });
}

/** The same two subjects as the radar names. Between equal depths it is time that tells them apart. */
function subjectSections({ subjects }, say) {
  const pair = strengths(subjects);
  if (!pair) return { strongest: say('strongest.only', subjectValues(subjects[0], say)) };
  const by = pair.strongest.depth.toFixed(1) === pair.toImprove.depth.toFixed(1) ? 'even' : 'depth';
  return {
    strongest: say(`strongest.${by}`, subjectValues(pair.strongest, say)),
    improve: say(`improve.${by}`, subjectValues(pair.toImprove, say)),
  };
}

/** The PIN covers this section alone, so nothing else in a report may depend on the moods. */
function moodSection({ moods }, say) {
  if (moods.length === 0) return '';
  const average = mean(moods);
  const tone = average < HEAVY_MOOD ? 'heavy' : average >= BRIGHT_MOOD ? 'bright' : 'level';
  return say(`mood.${tone}`, {
    average: average.toFixed(1),
    notes: say(plural('notes', moods.length), { count: moods.length }),
  });
}

/** The plan that is furthest behind, or else the shallowest subject. */
function nextStep({ subjects, plans, daysSoFar }, say) {
  const behind = plans.filter(({ minutes, targetMin }) => minutes < Math.floor((targetMin * daysSoFar) / 7));
  const plan = minBy(behind, ({ minutes, targetMin }) => minutes / targetMin);
  if (plan) {
    const minutes =
      daysSoFar < 7 ? Math.min(STEP_MIN, plan.targetMin - plan.minutes) : Math.min(STEP_MIN, plan.targetMin);
    return say('next.plan', { title: plan.title, time: duration(minutes, say) });
  }
  const shallowest = strengths(subjects)?.toImprove ?? subjects[0];
  return say(shallowest.depth < DEEP ? 'next.deepen' : 'next.keep', subjectValues(shallowest, say));
}

/** A week's totals in sentences, as `{key: text}` in reading order. A section with nothing to say is empty. */
export function describeWeek(week, language) {
  const say = phrases(language);
  return {
    time: timeSection(week, say),
    plans: week.plans.map((plan) => planLine(plan, week.daysSoFar, say)).join('\n'),
    ...subjectSections(week, say),
    mood: moodSection(week, say),
    next: nextStep(week, say),
  };
}
