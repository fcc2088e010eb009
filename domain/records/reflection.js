import { boolean, object } from 'yup';
import { derivedId } from '../ids.js';
import { FEELINGS } from '../journal/feelings.js';
import { choice, id, instant, list, requiredText, text, whole } from './fields.js';
import { ENTRY_LIMIT } from './journal.js';

/** How many earlier turns a request may carry. Send the latest ones. */
export const THREAD_TURNS = 4;

export const REFLECTION_LIMITS = { summary: 600, line: 200, hands: 3, feelings: 3, worries: 6, recalls: 3 };

const { summary, line, hands, worries, recalls } = REFLECTION_LIMITS;
const feelings = list(choice(FEELINGS), FEELINGS.length);

/** What `POST /ai/reflect` takes beside `requestId`. docs/reflection.md describes each field. */
export const reflectionRequest = object({
  text: requiredText(ENTRY_LIMIT),
  mood: whole(1, 5).nullable(),
  feelings,
  chosenFeelings: feelings,
  entryId: id(),
  thread: list(
    object({ text: requiredText(ENTRY_LIMIT), question: text(line), step: text(line) }).required(),
    THREAD_TURNS,
  ),
  memory: boolean(),
});

/** A line about an earlier entry. It holds none of that entry, so deleting the entry takes the line away everywhere. */
const recall = object({
  entryId: id().required(),
  reflectionId: id(),
  wording: requiredText(line),
  question: text(line),
}).required();

/** The stored result of `POST /ai/reflect`. docs/reflection.md describes each field. Show it through `withMemory`. */
export const reflection = {
  orderBy: 'createdAt',
  schema: object({
    createdAt: instant().required(),
    sourceId: id(),
    summary: requiredText(summary),
    feelings,
    offeredFeelings: feelings,
    chosenFeelings: feelings,
    worries: list(requiredText(line), worries),
    decision: object({ sides: list(requiredText(line), 2).required(), settledBy: requiredText(line) }).default(
      undefined,
    ),
    recalls: list(recall, recalls),
    inHands: list(requiredText(line), hands),
    outOfHands: list(requiredText(line), hands),
    question: text(line),
    step: text(line),
    stepIsStudy: boolean(),
    ended: boolean(),
    free: boolean(),
    situation: text(40),
    language: text(35),
    fingerprint: id(),
    engine: text(200),
  }),
};

/** The feelings of a reflection's `data`: the student's correction, if they made one. */
export const feelingsOf = ({ chosenFeelings, feelings: named = [] }) => chosenFeelings ?? named;

/** Changes with whatever a reflection reads of an entry's `data`, and so not with its date. */
export const entryFingerprint = (entry) =>
  derivedId('entry', (entry.text ?? '').trim(), entry.mood ?? null, [...(entry.feelings ?? [])].sort());

/** Whether an entry has changed since it was reflected on. Both are the records' `data`. */
export const isOutdated = ({ fingerprint }, entry) => Boolean(fingerprint) && fingerprint !== entryFingerprint(entry);

/** Whether reflections may draw on earlier entries. An account has one, under `MEMORY_ID`; without it they may. */
export const journalMemory = { schema: object({ on: boolean().required() }) };

export const REPORT_REASONS = ['wrong', 'hurtful', 'unsafe', 'unhelpful'];

/** A student's report that an AI result was wrong or hurtful. */
export const resultReport = {
  orderBy: 'createdAt',
  schema: object({ createdAt: instant().required(), sourceId: id().required(), reason: text(30).required() }),
};
