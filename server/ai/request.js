import { createHash } from 'node:crypto';
import { object } from 'yup';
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
  inputHash: hashOf(task.path, input),
  reuseHash: task.reuseKey ? hashOf(task.path, engine.id, task.reuseKey(input, context)) : null,
  cost: task.cost(input),
});

/** The first of our languages in an Accept-Language header, by weight. */
export function languageOf(header = '') {
  const offers = [...header.toLowerCase().matchAll(/(?:^|,)\s*(en|ja)\b[\w-]*(?:\s*;\s*q=([\d.]+))?/g)];
  const weighted = offers.map(([, language, weight = 1]) => ({ language, weight: Number(weight) }));
  return weighted.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight)[0]?.language ?? 'en';
}
