import { randomInt } from 'node:crypto';
import times from 'lodash/times.js';
import { recoveryCodeKey } from '#domain/accounts.js';
import { digest } from './secrets.js';

const CODE_COUNT = 8;

// No 0, O, 1 or I, as people copy these by hand. Sixteen of them are 80 bits: too many to guess.
const SYMBOLS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const newGroup = () => times(4, () => SYMBOLS[randomInt(SYMBOLS.length)]).join('');
const newCode = () => times(4, newGroup).join('-');

const hashOf = (userId, code) => digest(userId + recoveryCodeKey(code));

/** Replaces the user's codes. Only hashes are kept, so this is the one time that they can be shown. */
export async function issueRecoveryCodes(transaction, userId) {
  const codes = times(CODE_COUNT, newCode);
  await transaction.deleteFrom('recovery_codes').where('user_id', '=', userId).execute();
  await transaction
    .insertInto('recovery_codes')
    .values(codes.map((code) => ({ user_id: userId, hash: hashOf(userId, code) })))
    .execute();
  return codes;
}

/** One more code, beside those that the user has. */
export async function addRecoveryCode(db, userId) {
  const code = newCode();
  await db
    .insertInto('recovery_codes')
    .values({ user_id: userId, hash: hashOf(userId, code) })
    .execute();
  return code;
}

/** Uses a code up, and says whether it was one of the user's. */
export async function spendRecoveryCode(transaction, userId, code) {
  const { numDeletedRows } = await transaction
    .deleteFrom('recovery_codes')
    .where('user_id', '=', userId)
    .where('hash', '=', hashOf(userId, code))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function countRecoveryCodes(db, userId) {
  return (await db.selectFrom('recovery_codes').select('hash').where('user_id', '=', userId).execute()).length;
}
