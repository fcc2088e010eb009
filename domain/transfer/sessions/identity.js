import { derivedId } from '../../ids.js';
import { toMinutes } from '../../numbers.js';
import { nameKey } from '../../text.js';

// A spreadsheet drops the seconds when it saves a file again, so sessions are told apart by the minute.
const minuteOf = (time) => Math.floor(time / 60_000);

/** The same for two sessions that a student would take for one. */
export const likeness = (subject, time, durationSec) =>
  `${minuteOf(time)} ${toMinutes(durationSec)} ${nameKey(subject)}`;

/**
 * Gives each row the id that it gets in every import of its file, or null when it repeats an earlier row. `subject` is
 * the cell as written. Accounts hold ids made in this way, so it must never change.
 */
export function createNamer() {
  const seen = new Set();
  const sharingStart = new Map();
  return ({ written, durationSec, content, untimed }, subject, ownId) => {
    const start = untimed
      ? `day ${likeness(subject, written, durationSec)}`
      : `${minuteOf(written)} ${nameKey(subject)}`;
    const identity = ownId ?? `${start} ${written} ${durationSec} ${content}`;
    // Two sittings of 25 minutes on one day are two sessions, when no time of day says otherwise.
    if (seen.has(identity) && (ownId || !untimed)) return null;
    seen.add(identity);
    if (ownId) return ownId;
    sharingStart.set(start, (sharingStart.get(start) ?? 0) + 1);
    return derivedId('import', start, sharingStart.get(start));
  };
}
