import { ApiError } from '../../errors.js';
import { refusal } from '../errors.js';

export const tooLong = () => refusal('too_long_for_model', 'That is more text than the model can read at once.');

/** A model server's error can quote the prompt or the reply, so only its status is passed on. */
export function toFailure({ status, message }) {
  if (status === 400 && /context|too long/i.test(message)) return tooLong();
  if (!status) return new ApiError(503, 'model_unavailable', 'The model server cannot be reached.');
  if (status === 503) return new ApiError(503, 'model_unavailable', 'The model server is still loading, or is full.');
  return new ApiError(502, 'model_error', `The model server answered with status ${status}.`);
}
