const KB = 1024;

export const LIMITS = {
  recordBytes: 256 * KB,
  recordDepth: 32,
  pushRecords: 1000,
  pushBytes: 8 * KB * KB,
  pushValues: 500_000,
  liveRecords: 500_000,
  accountBytes: 512 * KB * KB,
};

/** What each record or tombstone counts toward `accountBytes` beside its contents: about what its keys take. */
export const ROW_BYTES = 200;

const encoder = new TextEncoder();

export const byteLength = (text) => encoder.encode(text).length;

/** Whether a record's `data`, as JSON text, is over the limit. A UTF-16 unit takes three bytes at most. */
export const isTooLarge = (json) => json.length * 3 > LIMITS.recordBytes && byteLength(json) > LIMITS.recordBytes;
