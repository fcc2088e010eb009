import partition from 'lodash/partition.js';
import { toInstant } from './dates.js';
import { derivedId } from './ids.js';
import { isIn } from './sessions/recent.js';

const BULLET = /^\s*(?:[-*•]\s+|・)/;

/** Each different line of a session's notes is a follow-up. */
export const linesOf = (notes) => [
  ...new Set(
    notes
      .split('\n')
      .map((line) => line.replace(BULLET, '').trim())
      .filter(Boolean),
  ),
];

const keyOf = (sourceId, text) => `${sourceId} ${text}`;

const tickedKeys = (followUps) =>
  new Set(followUps.filter(({ data }) => data.done).map(({ data }) => keyOf(data.sourceId, data.text)));

/** Gives a function from a session to the lines of its notes: `[ticked, open]`. */
export function linesByTick(followUps) {
  const ticked = tickedKeys(followUps);
  return ({ id, data }) => partition(linesOf(data.notes ?? ''), (text) => ticked.has(keyOf(id, text)));
}

/**
 * Up to `limit` open follow-ups, the newest first, as `{key, text, at, session?, step?}`. They are the lines of
 * sessions' notes that have no tick, and the steps kept from reflections. A tick is a record of its own, so that
 * ticking on one device never overwrites an edit of the session on another.
 */
export function openFollowUps({ sessions, followUps, subject, withJournal, limit = Infinity }) {
  const ticked = tickedKeys(followUps);
  const wanted = subject ? isIn(subject) : () => true;

  const lines = [];
  for (let index = sessions.length - 1; index >= 0 && lines.length < limit; index--) {
    const session = sessions[index];
    if (!session.data.notes || !wanted(session)) continue;
    for (const text of linesOf(session.data.notes)) {
      const key = keyOf(session.id, text);
      if (!ticked.has(key)) lines.push({ key, text, at: session.data.startAt, session });
    }
  }

  const steps = (withJournal && !subject ? followUps : [])
    .filter(({ data }) => data.fromJournal && !data.done)
    .map((step) => ({ key: step.id, text: step.data.text, at: step.data.createdAt, step }));
  return [...steps, ...lines].sort((a, b) => (a.at < b.at) - (a.at > b.at)).slice(0, limit);
}

/** The change that ticks a follow-up off, or opens it again. */
export const tickChange = ({ text, session, step }, done, now) =>
  step
    ? { type: 'followUp', id: step.id, data: { done } }
    : {
        type: 'followUp',
        id: derivedId('followUp', session.id, text),
        data: { sourceId: session.id, text, done, createdAt: toInstant(now) },
      };
