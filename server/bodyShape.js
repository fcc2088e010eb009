import { ApiError } from './errors.js';

const DEEPEST = 16;

function checkShape(value, depth) {
  if (typeof value !== 'object' || value === null) return;
  if (depth > DEEPEST) throw new ApiError(400, 'invalid', `This request must be nested at most ${DEEPEST} deep.`);
  for (const [key, inner] of Object.entries(value)) {
    if (key in Object.prototype) throw new ApiError(400, 'invalid', `This request must have no field named ${key}.`);
    checkShape(inner, depth + 1);
  }
}

/** yup throws its own errors on these: deep nesting overflows its stack, and it takes `toString` for a schema. */
export async function checkBodyShape({ body, routeOptions }) {
  // A push checks each record by itself, so that a bad one does not hold up the rest.
  if (routeOptions.url !== '/sync') checkShape(body, 1);
}
