import { createHash } from 'node:crypto';
import sortBy from 'lodash/sortBy.js';

/** Random choices that repeat for the same seed. */
export function diceFor(seed) {
  let throws = 0;
  const next = () => createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  const shuffle = (items) => sortBy(items, next);
  return {
    between,
    shuffle,
    pick: (items) => items[between(0, items.length - 1)],
    some: (items, count) => shuffle(items).slice(0, count),
  };
}
