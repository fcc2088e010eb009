import { toInstant } from '../dates.js';

const TOLERANCE_MS = 60_000;

/** Either stamp may be undefined, which is earlier than any. */
export const isLater = (a, b) => a !== b && a !== undefined && (b === undefined || Date.parse(a) > Date.parse(b));

export const latest = (...stamps) => stamps.reduce((a, b) => (isLater(b, a) ? b : a));

export const justAfter = (stamp) => toInstant(Date.parse(stamp) + 1);

/**
 * The stamp that an edit is sent with: its own, corrected by how far the server's clock is `ahead` of the device's,
 * not past the server's time, and later than the version that it edited.
 */
export function finalStamp({ updatedAt, after }, { ahead, serverTime }) {
  const corrected = Math.min(Date.parse(updatedAt) + ahead, serverTime);
  return toInstant(Math.max(corrected, after ? Date.parse(after) + 1 : 0));
}

/** A stamp far in the future would beat every edit until then. */
export const clampStamp = (stamp, now) => (Date.parse(stamp) > now + TOLERANCE_MS ? toInstant(now) : stamp);

/** Positive when version `a` wins, and zero when the two are one. On equal stamps a delete wins, then the digest. */
export const compareVersions = (a, b) =>
  Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
  Number(Boolean(a.deleted)) - Number(Boolean(b.deleted)) ||
  Number(a.digest > b.digest) - Number(a.digest < b.digest);
