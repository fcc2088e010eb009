import { createHash } from 'node:crypto';
import Negotiator from 'negotiator';
import { boolean, number, object } from 'yup';
import { DEFAULT_LANGUAGE, LANGUAGES } from '#domain/languages.js';
import { id } from '#domain/records/fields.js';

const idSchema = object({ requestId: id().required() }).strict().required();

const optionsSchema = idSchema.shape({ onlyIfFree: boolean(), waitSeconds: number().min(0).max(60) });

export const hashOf = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

export const readRequestId = (body) => idSchema.validateSync(body).requestId.toLowerCase();

/** What any task's request may say of how it is to be handled: `{requestId, onlyIfFree, waitMs}`. */
export function readOptions(body) {
  const { onlyIfFree, waitSeconds = Infinity } = optionsSchema.validateSync(body);
  return { requestId: readRequestId(body), onlyIfFree, waitMs: waitSeconds * 1000 };
}

/** Strict first, so that `"3"` is not taken for a number; then the defaults, without any unknown field. */
export function readInput(task, body) {
  task.input.validateSync(body, { strict: true });
  return task.input.cast(body, { stripUnknown: true });
}

/** What tells this request from others, with none of its text, and its full price. */
export const claimOf = ({ requestId, onlyIfFree, task, input, context }, engine) => ({
  task,
  requestId,
  onlyIfFree,
  inputHash: hashOf(task.name, input),
  reuseHash: task.reuseKey ? hashOf(task.name, engine.id, task.reuseKey(input, context)) : null,
  cost: task.cost(input),
});

/** The first of our languages in an Accept-Language header, by weight. */
export const languageOf = (header) =>
  new Negotiator({ headers: { 'accept-language': header } }).language(LANGUAGES) ?? DEFAULT_LANGUAGE;
