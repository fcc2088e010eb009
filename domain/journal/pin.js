import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

export const PIN_LENGTH = 4;

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;

// No count of rounds keeps four digits from someone who has copied the storage, so this one is kept low enough for a
// phone's interpreter. What stops a friend with the phone in hand is the wait.
const ROUNDS = 1000;

/** In plain JavaScript, because a page on plain http has no `crypto.subtle`. */
const hashPin = (pin, salt) => bytesToHex(pbkdf2(sha256, pin.normalize('NFKC'), salt, { c: ROUNDS, dkLen: 32 }));

/** What a device keeps of a PIN. */
export const sealPin = (pin, salt) => ({ salt, hash: hashPin(pin, salt), failures: 0, failedAt: 0 });

// Twenty bits of a password's hash: a guess passes once in a million tries, each with its wait. Whoever copies the
// storage finds that one password in every million fits, and can tell the real one only by asking the server.
const PASSWORD_DIGITS = 5;

/** What a device keeps of a password, for `tryPin` to check. */
export function sealPassword(password, salt) {
  const sealed = sealPin(password, salt);
  return { ...sealed, hash: sealed.hash.slice(0, PASSWORD_DIGITS) };
}

/** Milliseconds until the next try: none for the first few, then doubling with each wrong one. */
export function pinWait({ failures, failedAt }, now) {
  if (failures < FREE_TRIES) return 0;
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - FREE_TRIES), LONGEST_WAIT_MS);
  // The distance either way, so that a clock set right again does not shut the owner out for years.
  return Math.max(0, wait - Math.abs(now - failedAt));
}

/** One try: whether it opens, and what the device keeps afterwards. During a wait even the right PIN does not. */
export function tryPin(sealed, pin, now) {
  if (pinWait(sealed, now)) return { opens: false, sealed };
  const opens = hashPin(pin, sealed.salt).startsWith(sealed.hash);
  return { opens, sealed: { ...sealed, failures: opens ? 0 : sealed.failures + 1, failedAt: opens ? 0 : now } };
}
