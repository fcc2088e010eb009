import { ApiError } from '../errors.js';

/** A request that is understood and will not be done. It is free, and the app shows its own words for `code`. */
export const refusal = (code, message) => new ApiError(422, code, message);

/** `why` is our own wording: a model's text may hold the user's, and goes into no error. */
export const invalidReply = (why = 'it is of no use') =>
  new ApiError(502, 'invalid_reply', `The model’s answer was dropped: ${why}.`);

export const timedOut = () => new ApiError(504, 'timeout', 'That took too long. Nothing was charged.');

export const cancelled = () => new ApiError(409, 'cancelled', 'This request was cancelled. Nothing was charged.');

/** With a `place` in the line, the same request sent again keeps it. */
export const busy = (place) =>
  new ApiError(
    503,
    'busy',
    'Other AI requests are ahead. Nothing was charged. Send this one again, with the same id.',
    { place, retryAfter: place ? 1 : 5 },
  );

export const notFree = (cost) => new ApiError(409, 'not_free', `This costs ${cost}. Nothing was charged.`, { cost });

export const idReused = () => new ApiError(409, 'request_id_reused', 'This requestId belongs to a different request.');

export const sourceDeleted = () =>
  new ApiError(410, 'source_deleted', 'What this was for has been deleted. Nothing was charged.');

export const modelFailed = () => new ApiError(502, 'model_failed', 'A model stopped working. Nothing was charged.');
