import { linesByTick } from '../followUps.js';
import { derivedId } from '../ids.js';

export const SESSIONS_IN_A_REVIEW = 50;

const notesOf = ({ notes = '', followedUp = '' }) => [notes, followedUp];

/** There is one review for each date, on every device. */
export const reviewId = (date) => derivedId('review', date);

/** What the crisis check reads. A session's notes are the student's own words too, but its content names what was read. */
export const reviewWords = ({ wentWell, improve, sessions = [] }) =>
  [wentWell, improve, ...sessions.flatMap(notesOf)].filter(Boolean).join('\n');

export const reviewIsEmpty = ({ wentWell, improve, mood }) => !mood && !wentWell?.trim() && !improve?.trim();

export const reviewFingerprint = ({ wentWell = '', improve = '' }) => derivedId(wentWell.trim(), improve.trim());

/** Whether a review's `words` are other than those that were organized. A summary from version 1.0 has only its time. */
export const summaryIsOutdated = ({ fingerprint, createdAt }, words, review) =>
  fingerprint ? fingerprint !== reviewFingerprint(words) : Date.parse(review?.updatedAt) > Date.parse(createdAt);

const NOTHING =
  /^(?:(?:nothing|none)(?:,? (?:much|really|special|today|at all|in particular))*|n\/?a|no|nope|(?:特に|とくに|別に|何も|なにも)?(?:なし|無し|ない|無い|ありません)(?:です)?)[\s.!。！]*$/i;

/** Whether a line has no words, or only says that there is nothing to say. */
export const saysNothing = (line = '') => !/[\p{L}\p{N}]/u.test(line) || NOTHING.test(line.trim());

/** Whether there are any words to sort. A mood alone has none. */
export const canOrganize = ({ wentWell, improve, sessions }) =>
  [wentWell, improve, ...sessions.flatMap((session) => [session.content, ...notesOf(session)])].some(
    (text) => !saysNothing(text),
  );

/**
 * What "Organize with AI" is told of a day's sessions. `notes` are the lines that are still open, and `followedUp`
 * those that have been ticked off. `subjects` comes from `indexSubjects`.
 */
export function sessionNotes(sessions, subjects, followUps = []) {
  const linesOf = linesByTick(followUps);
  return sessions
    .map((session) => {
      const [followedUp, notes] = linesOf(session).map((lines) => lines.join('\n'));
      return {
        subject: subjects.of(session.data.subjectId).name,
        content: session.data.content ?? '',
        notes,
        followedUp,
      };
    })
    .filter(({ content, notes, followedUp }) => content.trim() || notes || followedUp)
    .slice(-SESSIONS_IN_A_REVIEW);
}
