import { object } from 'yup';
import { day, id, instant, list, text, whole } from './fields.js';

export const REVIEW_LIMIT = 2000;

/** One for each date: see `reviewId`. */
export const review = {
  orderBy: 'date',
  keptFields: ['wentWell', 'improve'],
  underPin: true,
  schema: object({
    date: day().required(),
    wentWell: text(REVIEW_LIMIT),
    improve: text(REVIEW_LIMIT),
    mood: whole(1, 5).nullable(),
  }),
};

const lines = () => list(text(2 * REVIEW_LIMIT).required(), 100);

/** What "Organize with AI" made of the review that `sourceId` names. */
export const reviewSummary = {
  orderBy: 'createdAt',
  schema: object({
    createdAt: instant().required(),
    sourceId: id(),
    // Of the words that it was made from: see `summaryIsOutdated`.
    fingerprint: id(),
    done: lines(),
    open: lines(),
    tomorrow: lines(),
    engine: text(30),
  }),
};

/** `body` is the whole report as text; `sections` holds the same words under their headings. */
export const weeklyReport = {
  orderBy: 'createdAt',
  schema: object({
    weekStart: day().required(),
    body: text(10000).required(),
    createdAt: instant().required(),
    sections: list(object({ key: text(30).required(), text: text(10000).required() }), 20),
    dayMinutes: list(whole(0, Number.MAX_SAFE_INTEGER).required(), 7),
    // Which kind of next step it gave, so that the reports after it give others.
    stepKind: text(30),
    totalMin: whole(0, Number.MAX_SAFE_INTEGER),
    engine: text(30),
  }),
};
