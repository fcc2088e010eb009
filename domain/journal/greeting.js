import { dayOf, daysBetween } from '../dates.js';
import { toMinutes } from '../numbers.js';
import { sessionsInRange, startOf, totalSeconds } from '../sessions/range.js';
import { justStudied } from '../sessions/recent.js';

const LONG_DAY_MIN = 180;
const RECENT_DAYS = 2;

function partOfDay(now) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 23) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function topicOf({ part, last, fresh, minutesToday, now }) {
  if (!last) return 'first';
  if (part === 'night') return 'late';
  if (minutesToday >= LONG_DAY_MIN) return 'longDay';
  if (fresh) return 'justStudied';
  if (minutesToday) return 'studiedToday';
  return daysBetween(dayOf(startOf(last)), dayOf(now)) <= RECENT_DAYS ? 'recent' : 'welcome';
}

const POSES = { late: 'resting', longDay: 'campfire', studiedToday: 'reading' };

/** One of several wordings. It holds through a day and changes with the next. */
export const ofTheDay = (choices, day) => choices[Math.abs(daysBetween('2000-01-01', day)) % choices.length];

/**
 * What the companion greets with, from sessions sorted by start: `{part, topic, pose, subjectId}`.
 * Three days away and three years away get the same welcome, and no count of them is given out.
 */
export function chooseGreeting(sessions, now) {
  const today = dayOf(now);
  const part = partOfDay(now);
  const last = sessions.at(-1);
  const minutesToday = toMinutes(totalSeconds(sessionsInRange(sessions, { from: today, to: today })));
  const fresh = justStudied(sessions, now);
  const topic = topicOf({ part, last, fresh, minutesToday, now });
  return { part, topic, pose: fresh ? 'glad' : (POSES[topic] ?? 'idle'), subjectId: last?.data.subjectId };
}
