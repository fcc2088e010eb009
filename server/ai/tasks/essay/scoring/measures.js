import clamp from 'lodash/clamp.js';
import countBy from 'lodash/countBy.js';
import mean from 'lodash/mean.js';
import partition from 'lodash/partition.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { TRAIT_OF_KIND } from '#domain/essay/grading.js';
import { contentWords } from '../english/contentWords.js';
import { levelOf } from '../english/dictionary.js';
import { isFunctionWord } from '../english/functionWords.js';
import { setOf } from '../english/lists.js';
import { CLAUSE_OPENERS, LINKS, found } from './signposts.js';

/*
 * Everything but the faults is measured on the revision, from the roots of its content words, so an error that is
 * found changes nothing else and one that is missed has little to change. Everything but `development` is a rate.
 */

const WORDS_PER_CONTENT_WORD = 2.2;
const SHORTEST_FULL_ANSWER = 60;
const WITHIN_RANGE = 0.85;
/** The number of different words grows as this power of a text's length. */
const VOCABULARY_GROWTH = 0.8;
const EASILY_SWAPPED = setOf('a an the in on at for of to am is are was were be this these that those');

export const LONG_SENTENCE = 40;
export const LONG_PARAGRAPH = 130;

export const between = (low, high, value) => clamp((value - low) / (high - low), 0, 1);

/** `[from, to, credit]`, in words. Seventy-five words can be a whole entrance essay, so most is earned by then. */
const LENGTH_STEPS = [
  [12, 75, 0.68],
  [75, 140, 0.1],
  [140, 280, 0.22],
];

const lengthCredit = (words) =>
  sumBy(LENGTH_STEPS, ([from, to, credit]) => credit * between(Math.log(from), Math.log(to), Math.log(words)));

/** Inside a word range this is one fixed value. Without a range it grows with length. */
function development({ words, size, wordRange }) {
  if (!wordRange) return lengthCredit(size);
  const { min, max } = wordRange;
  const asked = Math.min(max, min * 2);
  const within = asked >= SHORTEST_FULL_ANSWER ? WITHIN_RANGE : lengthCredit(asked * 1.5);
  const outside = Math.max(0, Math.log(min / Math.max(1, words))) * 0.55 + Math.max(0, Math.log(words / max)) * 0.3;
  return Math.max(0, within - outside);
}

const isKnown = ({ word }) => word.split('-').every((part) => levelOf(part) < Infinity);

/** A word's length and rarity, both capped, so that a showy word is worth no more than an apt one.
 * A short word earns nothing for rarity, since a slip of the finger often makes one. */
export const richnessOf = ({ root }) =>
  levelOf(root) === Infinity
    ? 0.2
    : 0.7 * between(3, 10, root.length) + (levelOf(root) > 10 && root.length > 5 ? 0.3 : 0);

/** The prompt's own words count too, or an essay could earn more under a prompt that it does not answer. */
const richness = ({ content }) => (content.length ? between(0.15, 0.55, mean(content.map(richnessOf))) : 0);

/** Small words are counted too, since a beginner has few of them, but not those that a slip swaps for one another. */
const isCountedSmall = ({ word }) => isFunctionWord(word) && !EASILY_SWAPPED.has(word);

/** How many different words it has, for its length. */
function variety({ content, sentences, size }) {
  const small = sentences.flatMap(({ tokens }) => tokens.filter(isCountedSmall)).map(({ word }) => word);
  const different = new Set([...content.filter(isKnown).map(({ root }) => root), ...small]).size;
  return between(0.7, 1.8, different / size ** VOCABULARY_GROWTH);
}

/** 1 for a short answer and 0 for a full essay. With a word range, it is the range that says which this is. */
function brevity({ size, wordRange }) {
  const words = wordRange ? Math.min(wordRange.max, 1.5 * wordRange.min) : size;
  return 1 - between(Math.log(70), Math.log(160), Math.log(words));
}

/** Uses in each hundred words. Saying one of them again and again earns nothing more. */
function rateOf(pattern, { text, size }) {
  const most = Math.max(2, size / 60);
  return (
    (100 * sum(Object.values(countBy(found(pattern, text))).map((uses) => Math.min(uses, most)))) / Math.max(size, 50)
  );
}

/** Counted from content words, so that leaving out an article cannot make a sentence less overlong. */
const lengthOf = ({ tokens }) => contentWords(tokens).length * WORDS_PER_CONTENT_WORD;

function shape({ sentences, paragraphs, wordRange, size }) {
  const overrun = sumBy(sentences, (sentence) => Math.max(0, lengthOf(sentence) - LONG_SENTENCE)) / size;
  // A range that allows a short answer must not mark down a longer one for being a single paragraph too.
  const expectsParagraphs = !wordRange || wordRange.min >= LONG_PARAGRAPH;
  const wall = expectsParagraphs && paragraphs === 1 ? between(LONG_PARAGRAPH, 2 * LONG_PARAGRAPH, size) : 0;
  return clamp(1 - 4 * overrun - 0.4 * wall, 0, 1);
}

/** A stray space is a habit of typing and a missing comma is seldom serious, so they count for less than other errors. */
export function weightOf({ why }) {
  if (why === 'punctuation.fullWidth') return 0;
  return /^punctuation\.(space|opener|clause|beforeBut)/.test(why) ? 0.4 : 1;
}

export const kindOf = ({ why }) => why.split('.')[0];

/**
 * The numbers that the score is made from. The first nine run from 0 to 1. `faults` are the rules' and `additions` the
 * fluency model's, per hundred words, by trait. `flow` (see flow.js) needs that model.
 */
export function measure(reading) {
  const sized = { ...reading, size: Math.max(1, reading.content.length) * WORDS_PER_CONTENT_WORD };
  const rates = (faults) =>
    Object.fromEntries(
      ['grammar', 'vocabulary', 'mechanics'].map((trait) => [
        trait,
        (100 * sumBy(faults, (fault) => (TRAIT_OF_KIND[kindOf(fault)] === trait ? weightOf(fault) : 0))) / sized.size,
      ]),
    );
  const [additions, faults] = partition(reading.faults, 'isAddition').map(rates);
  return {
    development: development(sized),
    length: lengthCredit(sized.size),
    brevity: brevity(sized),
    richness: richness(sized),
    variety: variety(sized),
    linking: between(0, 4, rateOf(LINKS, sized)),
    complexity: between(0, 4, rateOf(CLAUSE_OPENERS, sized)),
    shape: shape(sized),
    reach: between(Math.log(5), Math.log(17), Math.log(sized.size / Math.max(1, reading.sentences.length))),
    faults,
    additions,
    flow: reading.flow,
  };
}
