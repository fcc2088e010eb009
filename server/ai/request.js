import { createHash } from 'node:crypto';
import Negotiator from 'negotiator';
import { object } from 'yup';
import { DEFAULT_LANGUAGE, LANGUAGES } from '#domain/languages.js';
import { id } from '#domain/records/fields.js';

const idSchema = object({ requestId: id().required() }).strict().required();

const hashOf = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

export const readRequestId = (body) => idSchema.validateSync(body).requestId.toLowerCase();

/** Strict first, so that `"3"` is not taken for a number; then the defaults, without any unknown field. */
export function readInput(task, body) {
  task.input.validateSync(body, { strict: true });
  return task.input.cast(body, { stripUnknown: true });
}

/** What tells this request from others, with none of its text: `{requestId, inputHash, reuseHash, cost}`. */
export const claimOf = ({ requestId, task, input, context }, engine) => ({
  requestId,
  inputHash: hashOf(task.name, input),
  reuseHash: task.reuseKey ? hashOf(task.name, engine.id, task.reuseKey(input, context)) : null,
  cost: task.cost(input),
});

/** The first of our languages in an Accept-Language header, by weight. */
export const languageOf = (header) =>
  new Negotiator({ headers: { 'accept-language': header } }).language(LANGUAGES) ?? DEFAULT_LANGUAGE;
