import { object } from 'yup';
import { id, requiredText, text, whole } from '../records/fields.js';
import { asTyped } from './pasted.js';

export const ESSAY_LIMIT = 3000;
export const PROMPT_LIMIT = 1000;
export const WORD_RANGE_LIMIT = 1000;

/** In the order of the radar's axes. */
export const TRAITS = ['task', 'organisation', 'vocabulary', 'grammar', 'mechanics'];

/** Each kind of correction, and the trait that it counts against. Only the model engine makes the last two. */
export const TRAIT_OF_KIND = {
  agreement: 'grammar',
  tense: 'grammar',
  verbForm: 'grammar',
  article: 'grammar',
  nounNumber: 'grammar',
  preposition: 'grammar',
  grammar: 'grammar',
  wordChoice: 'vocabulary',
  spelling: 'mechanics',
  capitalisation: 'mechanics',
  punctuation: 'mechanics',
  meaning: 'task',
  style: 'vocabulary',
};
export const CORRECTION_KINDS = Object.keys(TRAIT_OF_KIND);

/** The notices that rest on a model's judgement of meaning. */
export const MEANING_NOTICES = ['offTopic', 'nonsense', 'saysLittle', 'disordered', 'partMissing'];

/** Why a score was held down, apart from the quality of the writing. */
export const NOTICE_KINDS = [
  'repeated',
  'scrambled',
  'wordList',
  'promptCopied',
  'instruction',
  'tooShort',
  'tooLong',
  ...MEANING_NOTICES,
];

export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];

/** Highest first. A band runs from its `from` up to the next band's. */
export const BANDS = [
  { key: 'excellent', from: 85 },
  { key: 'strong', from: 70 },
  { key: 'fair', from: 55 },
  { key: 'developing', from: 40 },
  { key: 'beginning', from: 0 },
];

export const bandOf = (score) => BANDS.find(({ from }) => score >= from).key;

const HOLDS_LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Counts as exams do: what stands between spaces, so "don't" and "well-known" are one word and a lone dash is none. */
export const countWords = (essay) =>
  asTyped(essay)
    .text.split(/[\s、。]+/)
    .filter((piece) => HOLDS_LETTER_OR_DIGIT.test(piece)).length;

/** 'under', 'over' or 'within'. The range, or either end of it, may be missing. */
export function placeInRange(words, range) {
  if (words < (range?.min ?? 0)) return 'under';
  return words > (range?.max ?? Infinity) ? 'over' : 'within';
}

/** The essay with these corrections made. They do not overlap, and may come in any order. */
export const applyCorrections = (essay, corrections) =>
  [...corrections]
    .sort((a, b) => b.start - a.start)
    .reduce(
      (revised, { start, end, replacement }) => revised.slice(0, start) + replacement + revised.slice(end),
      essay,
    );

const wordRange = object({ min: whole(1, WORD_RANGE_LIMIT).nullable(), max: whole(1, WORD_RANGE_LIMIT).nullable() })
  .typeError('${path} must be an object with min and max')
  .default(undefined)
  .nullable()
  .test('rangeOrder', '${path} must not end below its start', (range) => !(range?.max && range.min > range.max));

/** What `POST /ai/essay` takes beside `requestId`. `previousId` is the grade of the attempt that this one revises. */
export const essayRequest = object({
  prompt: text(PROMPT_LIMIT),
  essay: requiredText(ESSAY_LIMIT),
  wordRange,
  previousId: id().nullable(),
});
