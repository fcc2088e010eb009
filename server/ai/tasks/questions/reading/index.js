import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { classes } from './classes.js';
import { order } from './order.js';
import { shuttle } from './shuttle.js';

const MOST_PER_PAIR = 4;

/**
 * Sets of questions on a notice and an email. Each pair offers five, from finding one fact (level 1) to combining
 * both texts (3 to 5), and those nearest to the difficulty are asked.
 */
export function fromPairedTexts(dice, { setting, difficulty, count }) {
  const scenes = dice.shuffle([classes, order, shuttle]);
  const perPair = Math.ceil(count / Math.ceil(count / MOST_PER_PAIR));
  return chunk(range(count), perPair).flatMap(({ length }, at) => {
    const { texts, questions } = scenes[at](dice, setting);
    const nearest = sortBy(questions, ({ level }) => Math.abs(level - difficulty)).slice(0, length);
    return sortBy(nearest, 'level').map((question) => ({ ...question, texts }));
  });
}
