import { LIMITS } from '#domain/sync/limits.js';
import { ApiError } from '../errors.js';

const count = (number) => number.toLocaleString('en');

export const pushTooLong = () =>
  new ApiError(413, 'too_many_changes', `A push holds at most ${count(LIMITS.pushRecords)} records.`);

export const pushTooDense = () =>
  new ApiError(413, 'too_large', `A push holds at most ${count(LIMITS.pushValues)} JSON values.`);

export const recordTooLarge = (id) =>
  new ApiError(413, 'record_too_large', `A record holds at most ${LIMITS.recordBytes / 1024} KB.`, { id });

export const accountFull = () =>
  new ApiError(413, 'account_full', `An account holds at most ${count(LIMITS.liveRecords)} records.`);

export const accountTooLarge = () =>
  new ApiError(413, 'account_full', `An account holds at most ${LIMITS.accountBytes / 2 ** 20} MB.`);
