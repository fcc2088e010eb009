/** A number with a true minus sign. */
export const signed = (number) => String(number).replace('-', '−');

/** A number as it is written after another term: "+ 3" or "− 3". */
export const added = (number) => `${number < 0 ? '−' : '+'} ${Math.abs(number)}`;

const gcd = (a, b) => (b ? gcd(b, a % b) : a);

/** Always in lowest terms, so that two options with different text never have the same value. */
export function fraction(top, bottom) {
  const shared = gcd(top, bottom);
  return bottom === shared ? String(top / shared) : `${top / shared}/${bottom / shared}`;
}

/**
 * The answer and wrong options of a whole-number question: the results of the usual `slips` first, then near misses.
 * A positive answer gets no negative option unless `anySign`, as it would be ruled out at a glance.
 */
export function numberOptions(dice, answer, slips, { step = 1, anySign = false, write = signed } = {}) {
  const near = dice.shuffle([-3, -2, -1, 1, 2, 3, 4]).map((steps) => answer + steps * step);
  const wrong = [...slips, ...near].filter((value) => Number.isInteger(value) && (anySign || value > 0));
  return { answer: write(answer), wrong: wrong.map((value) => write(value)) };
}
