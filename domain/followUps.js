import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import { toInstant } from './dates.js';
import { derivedId } from './ids.js';

const BULLET = /^\s*(?:[-*•]\s+|・)/;

// A sentence in quotation marks, with at most a page or a name after it. A word or two in them is one to look up.
const QUOTATION = /^(?:["“„«‘'].{12,}["”“»’']|[「『].{8,}[」』])[\s.,。]*(?:[(（—–―-].{0,40}|pp?\.?\s*[\d–-]+)?$/i;
const MOST_TYPO_EDITS = 4;

const withoutBullet = (line) => line.replace(BULLET, '').trim();

/** The different lines of a session's notes. */
export const linesOf = (notes) => [...new Set(notes.split('\n').map(withoutBullet).filter(Boolean))];

/** Each line of the notes is a follow-up, unless it is a quotation. */
export const isQuotation = (line) => QUOTATION.test(line);

const numbersIn = (text) => String(text.normalize('NFKC').match(/\d+/g));

/** "Redo 7" and "Redo 8" are one letter apart, and yet are two tasks. */
const differsByTypo = (a, b) =>
  numbersIn(a) === numbersIn(b) && distance(a, b) <= Math.min(MOST_TYPO_EDITS, Math.floor(a.length / 3));

/** The lines that are ticked. A tick whose line has gone passes to the line that it was mended into. */
function tickedAmong(lines, ticks) {
  const done = new Map(ticks.map(({ data }) => [data.text, data.done]));
  for (const { data } of ticks) {
    if (!data.done || lines.includes(data.text)) continue;
    const mended = lines.filter((line) => !done.has(line) && differsByTypo(line, data.text));
    if (mended.length)
      done.set(
        minBy(mended, (line) => distance(line, data.text)),
        true,
      );
  }
  return (line) => done.get(line);
}

const ticksBySession = new WeakMap();

/** Gives a function from a session to its follow-ups: `[ticked, open]`. */
export function linesByTick(followUps) {
  if (!ticksBySession.has(followUps)) {
    ticksBySession.set(
      followUps,
      groupBy(followUps, ({ data }) => data.sourceId),
    );
  }
  const ticks = ticksBySession.get(followUps);
  return ({ id, data }) => {
    const lines = linesOf(data.notes ?? '').filter((line) => !isQuotation(line));
    return partition(lines, tickedAmong(lines, ticks[id] ?? []));
  };
}

/**
 * Up to `limit` follow-ups that are open, or else `done`, the newest first, as `{key, text, at, done, session?, step?}`.
 * They are the lines in the notes of the `wanted` sessions and, `withJournal`, the steps kept from reflections. A tick is
 * a record of its own, so that ticking on one device never overwrites an edit of the session on another.
 */
export function listFollowUps({ sessions, followUps, wanted, withJournal, done = false, limit = Infinity }) {
  const byTick = linesByTick(followUps);
  const lines = [];
  for (let index = sessions.length - 1; index >= 0 && lines.length < limit; index--) {
    const session = sessions[index];
    if (!session.data.notes || (wanted && !wanted(session))) continue;
    const [ticked, open] = byTick(session);
    for (const text of done ? ticked : open) {
      lines.push({ key: `${session.id} ${text}`, text, at: session.data.startAt, done, session });
    }
  }

  const steps = (withJournal ? followUps : [])
    .filter(({ data }) => data.fromJournal && Boolean(data.done) === done)
    .map((step) => ({ key: step.id, text: step.data.text, at: step.data.createdAt, done, step }));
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

/** The change that moves a line from a session's follow-ups to its quotes and thoughts. */
export function keepAsThoughtChange({ text, session: { id, data } }) {
  const notes = data.notes.split('\n').filter((line) => withoutBullet(line) !== text);
  const thoughts = [data.thoughts, text].filter(Boolean);
  return { type: 'session', id, data: { notes: notes.join('\n'), thoughts: thoughts.join('\n') } };
}
