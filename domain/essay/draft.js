import isEqual from 'lodash/isEqual.js';
import { parseNumber } from '../numbers.js';
import { isAnotherAttempt } from './attempts.js';
import { PROMPTS } from './prompts.js';
import { SAMPLE } from './sample.js';

/** What is typed on the essay screen. `gradeId` is the attempt that it revises, and `clock` its exam clock. */
export const EMPTY_DRAFT = { prompt: '', essay: '', min: '', max: '', gradeId: null, clock: null };

/** A prompt and its word range as a draft's fields. */
export const taskFields = ({ prompt = '', wordRange }) => ({
  prompt,
  min: String(wordRange?.min ?? ''),
  max: String(wordRange?.max ?? ''),
});

function wordRangeOf({ min, max }) {
  const bound = (typed) => (typed.trim() ? parseNumber(typed) : null);
  return min.trim() || max.trim() ? { min: bound(min), max: bound(max) } : null;
}

/** The body of `POST /ai/essay`. It is linked to the `shown` grade when it is another attempt at that essay. */
export const requestOf = (draft, shown) => ({
  prompt: draft.prompt,
  essay: draft.essay,
  wordRange: wordRangeOf(draft),
  previousId: shown && isAnotherAttempt(shown.data, draft) ? shown.id : null,
});

/** Whether a request asks for exactly what this grade's data already answers. */
export const isGradedBy = (graded, request) =>
  graded.essay === request.essay && isEqual(taskFields(graded), taskFields(request));

/**
 * The grade that belongs beside a draft: the newest of exactly this text, which may have arrived by sync, or else the
 * `revised` one while the draft is still an attempt at it.
 */
export function gradeOfDraft(draft, grades, revised) {
  const request = requestOf(draft);
  const exact = grades.findLast(({ data }) => isGradedBy(data, request));
  return exact ?? (revised && isAnotherAttempt(revised.data, draft) ? revised : undefined);
}

/** Whether most of the letters are not Latin ones. English that quotes a few Japanese words is still English. */
export function isInAnotherScript(essay) {
  const count = (pattern) => essay.match(pattern)?.length ?? 0;
  // A Japanese character says about as much as two or three Latin letters.
  return 2 * count(/(?!\p{Script=Latin})\p{L}/gu) > Math.max(6, count(/\p{Script=Latin}/gu));
}

/** Whether these fields would overwrite typed text that is in no grade, and is not one of the app's own. */
export function losesText(draft, fields, grades) {
  const kept = [SAMPLE, ...PROMPTS, ...grades.map(({ data }) => data)];
  return ['prompt', 'essay'].some(
    (name) =>
      name in fields &&
      draft[name].trim() !== '' &&
      ![fields, ...kept].some((other) => other[name]?.trim() === draft[name].trim()),
  );
}
