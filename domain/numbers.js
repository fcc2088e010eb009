import sum from 'lodash/sum.js';

const compact = (typed) => String(typed).normalize('NFKC').replace(/\s+/g, '').toLowerCase();

/** A number as typed, full-width digits and stray spaces included. NaN when it is not one. */
export function parseNumber(typed) {
  const text = compact(typed);
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
}

/** A number field that may be left empty, which is null, and back. */
export const optionalNumber = (typed) => (typed.trim() === '' ? null : parseNumber(typed));
export const typedNumber = (number) => String(number ?? '');

const CLOCK = /^(\d+):([0-5]\d)$/;
const UNITS = /^(?:(\d+(?:\.\d+)?)(?:h|hrs?|hours?|時間))?(?:(\d+(?:\.\d+)?)(?:m|mins?|minutes?|分)?)?$/;

/** Minutes from `90`, `90m`, `1:30`, `1h30`, `1.5h` or `1時間30分`. NaN for anything else. */
export function parseMinutes(typed) {
  const text = compact(typed);
  const match = text && (CLOCK.exec(text) ?? UNITS.exec(text));
  return match ? Math.round(Number(match[1] ?? 0) * 60) + Number(match[2] ?? 0) : NaN;
}

export const toMinutes = (seconds) => Math.round(seconds / 60);

/** Whole percentages that add up to 100: the spare points go to the largest remainders. */
export function percentages(amounts) {
  const total = sum(amounts);
  if (!total) return amounts.map(() => 0);
  const shares = amounts.map((amount) => Math.floor((amount * 100) / total));
  const byRemainder = amounts
    .map((amount, index) => ({ index, remainder: (amount * 100) / total - shares[index] }))
    .sort((a, b) => b.remainder - a.remainder);
  for (const { index } of byRemainder.slice(0, 100 - sum(shares))) shares[index] += 1;
  return shares;
}
