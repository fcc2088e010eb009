import { derivedId } from '../ids.js';
import { suggestsCrisis } from '../journal/crisis.js';

export const SESSIONS_IN_A_REVIEW = 50;

/** There is one review for each date, on every device. */
export const reviewId = (date) => derivedId('review', date);

/** A session's notes are the student's own words too. Its content names what was read, which may be about anything. */
export const reviewSuggestsCrisis = ({ wentWell, improve, sessions = [] }) =>
  [wentWell, improve, ...sessions.map(({ notes }) => notes)].some((text) => suggestsCrisis(text));

export const reviewIsEmpty = ({ wentWell, improve, mood }) => !mood && !wentWell?.trim() && !improve?.trim();

/** Whether there are any words to sort. A mood alone has none. */
export const canOrganize = ({ wentWell, improve, sessions }) =>
  [wentWell, improve, ...sessions.flatMap(({ content, notes }) => [content, notes])].some((text) =>
    /[\p{L}\p{N}]/u.test(text),
  );

/** What "Organize with AI" is told of a day's sessions. `subjects` comes from `indexSubjects`. */
export const sessionNotes = (sessions, subjects) =>
  sessions
    .map(({ data }) => ({
      subject: subjects.of(data.subjectId).name,
      content: data.content ?? '',
      notes: data.notes ?? '',
    }))
    .filter(({ content, notes }) => content.trim() || notes.trim())
    .slice(-SESSIONS_IN_A_REVIEW);
