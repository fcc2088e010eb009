export const percent = (fraction) => `${fraction * 100}%`;

/** The point at `turn` (0 to 1, clockwise from the top) on a circle around the origin. */
export const around = (turn, radius) => ({
  x: Math.sin(turn * 2 * Math.PI) * radius,
  y: -Math.cos(turn * 2 * Math.PI) * radius,
});

/** A top for an axis that is at least `value` and halves into a round number. */
export function roundTop(value) {
  if (value <= 2) return 2;
  const unit = 10 ** Math.floor(Math.log10(value));
  return [1, 2, 3, 4, 6, 8, 10].map((step) => step * unit).find((top) => top >= value && top % 2 === 0);
}

/** A slice as two arcs, since one arc that ends where it starts draws nothing. */
export function slicePath(from, to, radius) {
  const [start, middle, end] = [from, (from + to) / 2, to].map((turn) => around(turn, radius));
  const arc = ({ x, y }) => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return `${to - from < 1 ? 'M0 0 L' : 'M'}${start.x} ${start.y} ${arc(middle)} ${arc(end)} Z`;
}

/** Roughly how many ems a text takes. Kana, kanji and emoji are about twice as wide as Latin letters. */
export const emsOf = (text) => [...text].reduce((ems, letter) => ems + (letter > '\u2E7F' ? 1 : 0.58), 0);

/** Whether a label fits a box of `ems` by `lines`, broken only at its spaces. */
export function fitsIn(label, ems, lines) {
  const words = label.split(' ');
  return emsOf(label) <= ems || (words.length <= lines && words.every((word) => emsOf(word) <= ems));
}

/** Where a value stands, 0 to 1, within its half of an axis that is cut at `split`. A half with no width gives 0.5. */
export function withinHalf(value, split, values) {
  const [from, to] = value >= split ? [split, Math.max(...values)] : [Math.min(...values), split];
  return to > from ? (value - from) / (to - from) : 0.5;
}
