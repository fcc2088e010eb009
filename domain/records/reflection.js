import { boolean, object } from 'yup';
import { derivedId } from '../ids.js';
import { FEELINGS } from '../journal/feelings.js';
import { choice, id, instant, list, requiredText, text, whole } from './fields.js';
import { ENTRY_LIMIT } from './journal.js';

/** How many earlier turns a request may carry. Send the latest ones. */
export const THREAD_TURNS = 4;

export const REFLECTION_LIMITS = { summary: 600, line: 200, hands: 3, feelings: 3 };

const { summary, line, hands } = REFLECTION_LIMITS;
const feelings = list(choice(FEELINGS), FEELINGS.length);

/**
 * What `POST /ai/reflect` takes beside `requestId`:
 * - `text`: the entry. An answer to a reflection's question is an entry too;
 * - `mood`, `feelings`: the mood and the feeling words that the student picked for it;
 * - `entryId`: its id, which becomes the reflection's `sourceId`;
 * - `thread`: for an answer, the turns that led to it, oldest first: each earlier entry's `text`, with the `question`
 *   and `step` of its reflection. `text` answers the last of these questions.
 */
export const reflectionRequest = object({
  text: requiredText(ENTRY_LIMIT),
  mood: whole(1, 5).nullable(),
  feelings,
  entryId: id(),
  thread: list(
    object({ text: requiredText(ENTRY_LIMIT), question: requiredText(line), step: text(line) }).required(),
    THREAD_TURNS,
  ),
});

/**
 * The result of `POST /ai/reflect`, which the server also stores as a record:
 * - `summary`: what I heard;
 * - `feelings`: keys, the strongest first, and none when the text shows none;
 * - `inHands`, `outOfHands`: short lines on what is and isn't in the student's hands. Either may be empty;
 * - `question`, `step`: one of each;
 * - `stepIsStudy`: whether the step is study, and so suits a ten-minute timer. Going to bed does not;
 * - `language`: the entry's, in which all of this is written;
 * - `fingerprint`: the `entryFingerprint` of what was reflected on;
 * - `engine`: which engine made it.
 *
 * A result also has `crisis`. When that is true there is no reflection and no record, and nothing was charged: show
 * the static message. The built-in engine refuses a language that it cannot read, free, as `unsupported_language`.
 */
export const reflection = {
  orderBy: 'createdAt',
  schema: object({
    createdAt: instant().required(),
    sourceId: id(),
    summary: requiredText(summary),
    feelings,
    inHands: list(requiredText(line), hands),
    outOfHands: list(requiredText(line), hands),
    question: requiredText(line),
    step: requiredText(line),
    stepIsStudy: boolean(),
    language: text(35),
    fingerprint: id(),
    engine: text(200),
  }),
};

/** Changes with whatever a reflection reads of an entry's `data`, and so not with its date. */
export const entryFingerprint = (entry) =>
  derivedId('entry', (entry.text ?? '').trim(), entry.mood ?? null, [...(entry.feelings ?? [])].sort());

/** Whether an entry has changed since it was reflected on. Both are the records' `data`. */
export const isOutdated = ({ fingerprint }, entry) => Boolean(fingerprint) && fingerprint !== entryFingerprint(entry);

export const REPORT_REASONS = ['wrong', 'hurtful', 'unsafe', 'unhelpful'];

/** A student's report that an AI result was wrong or hurtful. */
export const resultReport = {
  orderBy: 'createdAt',
  schema: object({ createdAt: instant().required(), sourceId: id().required(), reason: text(30).required() }),
};
