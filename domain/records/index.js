import { card, deck } from './vocabulary.js';
import { book } from './book.js';
import { essayChoices, essayGrade, savedCorrection } from './essay.js';
import { companion, mood } from './journal.js';
import { keptText } from './keptText.js';
import { plan } from './plan.js';
import { dayStart, goal } from './preferences.js';
import { questionSet } from './questionSet.js';
import { journalMemory, reflection, resultReport } from './reflection.js';
import { review, reviewSummary, weeklyReport } from './review.js';
import { followUp, session, subject } from './session.js';

/**
 * Every type of record, `{type, id, updatedAt, deleted?, data}`. Each says:
 * - `schema`: the yup schema of its `data`, for forms and the server alike;
 * - `orderBy`: the field of `data` that its list is sorted by, ascending;
 * - `keptFields`: the fields that a student types, whose text is kept if it loses to someone who had not seen it;
 * - `underPin`: whether those kept texts are shown only behind the journal's PIN;
 * - `together`: lists of fields that only make sense together, and so are merged as one;
 * - `keyedFields`: the fields that hold an object whose keys are merged one by one.
 *
 * A record with `data.sourceId` was made from that record, and is deleted with it.
 */
export const RECORD_TYPES = {
  subject,
  session,
  followUp,
  book,
  dayStart,
  goal,
  plan,
  review,
  reviewSummary,
  weeklyReport,
  mood,
  reflection,
  resultReport,
  journalMemory,
  companion,
  deck,
  card,
  questionSet,
  essayGrade,
  essayChoices,
  savedCorrection,
  keptText,
};

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** Compares two records of a type: by its `orderBy`, and then by id. */
export function orderOf(type) {
  const field = RECORD_TYPES[type]?.orderBy;
  return (a, b) => (field && compare(a.data[field] ?? '', b.data[field] ?? '')) || compare(a.id, b.id);
}
