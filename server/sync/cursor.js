import { ApiError } from '../errors.js';
import { isKnownCommit } from './commits.js';

// A cursor is `position.seq.mark`: how far a device has pulled, and the last commit that it has heard of. The mark is
// random, because a database restored from a backup counts through the same numbers again.

const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\w-]{1,32})$/;

export const FIRST_HEAD = { seq: 0, mark: '0', live: 0 };

export const toCursor = (position, head) => `${position}.${head.seq}.${head.mark}`;

export function parseCursor(text) {
  if (text == null || text === '') return { position: 0, ...FIRST_HEAD };
  const [, position, seq, mark] = (typeof text === 'string' && CURSOR.exec(text)) || [];
  if (!mark || Number(position) > Number(seq)) {
    throw new ApiError(400, 'invalid', 'since must be a cursor from an earlier reply', { field: 'since' });
  }
  return { position: Number(position), seq: Number(seq), mark };
}

/** Where a device stands. With `reset`, this database never had the commit that it names, and it must start over. */
export async function locate(db, userId, cursor, head) {
  return (await isKnownCommit(db, userId, cursor, head)) ? { position: cursor.position } : { position: 0, reset: true };
}
