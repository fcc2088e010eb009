import { ValidationError } from 'yup';
import { isDatabaseAway, isMissingParent, isStorageFull } from './db/faults.js';

/** A refusal that the caller is told about, as `{error: {code, message, ...details}}`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in to continue.');

export const notFound = () => new ApiError(404, 'not_found', 'There is nothing at this address.');

const sizeOf = (bytes) => (bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`);

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) {
    // yup's own message for a wrong type prints the whole value.
    const printsValue = error.type === 'typeError' && error.message.includes('final value');
    const message = printsValue ? `${error.path || 'The request'} must be of type ${error.params.type}` : error.message;
    return new ApiError(400, 'invalid', message, { field: error.path || undefined });
  }
  if (error.statusCode === 413)
    return new ApiError(413, 'too_large', `This request must be at most ${sizeOf(request.routeOptions.bodyLimit)}.`);
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new ApiError(error.statusCode, 'invalid', error.message);
  // The account was deleted while this request was under way.
  if (isMissingParent(error)) return unauthorized();
  if (isStorageFull(error)) return new ApiError(507, 'storage_full', 'The server’s disk is full. Nothing was saved.');
  if (isDatabaseAway(error)) return new ApiError(503, 'unavailable', 'The database is not answering. Try again soon.');
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

/** Messages can quote what a user wrote, so a log gets only the kind of error and where it was thrown. */
const loggable = (error) => ({
  name: error.name,
  code: error.code,
  at: error.stack?.slice(String(error).length).match(/(?<=^ +at ).+/gm),
});

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error, request);
  if (statusCode >= 500) request.log.error({ route: request.routeOptions.url, fault: loggable(error) }, code);
  // Fastify would hang up on a client that is still sending, which then never reads why. Node discards the rest.
  if (statusCode === 413) reply.removeHeader('connection');
  if (details.retryAfter) reply.header('Retry-After', details.retryAfter);
  return reply.code(statusCode).send({ error: { code, message, ...details } });
}
