import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { levelOf, wordsUpTo } from '../english/dictionary.js';
import { isFunctionWord } from '../english/functionWords.js';
import { parse } from '../english/parse.js';
import { affinity, countOfPair, shareOf } from '../english/wordnet.js';
import { editCost } from './editCost.js';

// In natural logarithms of probability.
const PER_EDIT = 6.5;
const SOUNDS_ALIKE = 1.5;
const ENDS_ALIKE = 2;
const USED_NEARBY = 2;
const BY_NEIGHBOURS = 0.7;
const BY_GRAMMAR = 0.5;
const CLEAR_LEAD = 2.5;
const OUT_OF_THE_RACE = 7;

const SPLIT_COST = 0.75;
const FINALISTS = 4;

const soundOf = (word) => doubleMetaphone(word)[0];
const candidates = wordsUpTo(50).filter((word) => /^[a-z]+$/.test(word));
const bySound = new Map(Object.entries(groupBy(candidates, soundOf)));
const byOpening = new Map(Object.entries(groupBy(candidates, (word) => word[0] + word.length)));
const byEnding = new Map(Object.entries(groupBy(candidates, (word) => word.slice(-2) + word.length)));

function nearWords(typed) {
  const reach = typed.length > 6 ? 3 : 2;
  const lengths = [-2, -1, 0, 1, 2, 3].map((change) => typed.length + change);
  const alike = lengths
    .flatMap((length) => [byOpening.get(typed[0] + length) ?? [], byEnding.get(typed.slice(-2) + length) ?? []])
    .flatMap((words) => words.filter((word) => distance(typed, word) <= reach));
  const sounding = (bySound.get(soundOf(typed)) ?? []).filter((word) => distance(typed, word) <= reach + 1);
  const sounds = new Set(sounding);
  const ending = typed.match(/(ed|ing|ly|(?<!s)s)$/)?.[0];
  return [...new Set([...alike, ...sounding])].map((word) => ({
    words: [word],
    cost: editCost(typed, word),
    bonus: (sounds.has(word) ? SOUNDS_ALIKE : 0) + (ending && word.endsWith(ending) ? ENDS_ALIKE : 0),
  }));
}

const standsAlone = (word) => levelOf(word) <= 20 && (word.length > 2 || isFunctionWord(word));

/** Most pairs of words that no one has seen together come about by chance, or are a name. */
const couldBePair = (words) =>
  countOfPair(...words) > 0 || (words.some(isFunctionWord) && words.some((word) => word.length > 5));

/** "alot" and "actuallyit": two words typed without their space. */
const splits = (typed) =>
  [...typed]
    .map((_letter, at) => [typed.slice(0, at), typed.slice(at)])
    .filter((words) => words.every(standsAlone) && couldBePair(words))
    .map((words) => ({ words, cost: SPLIT_COST, bonus: affinity(...words) + 1 }));

/** How badly a few words parse with this guess in the token's place. */
function strainOf(words, { prev, next }) {
  const around = [prev.prev.prev, prev.prev, prev, { text: words.join(' ') }, next, next.next];
  return sumBy(parse(around.map(({ text }) => text).join(' ')), 'cost');
}

/**
 * The likeliest meaning of a misspelt token, as `{word, cost, soundsAlike, sure, others}`, by how it is spelt, how it
 * sounds, how common each candidate is, the words on either side, and the words `nearby` in the essay and its prompt.
 */
export function guessWord(token, nearby) {
  const likelihood = ({ words, cost, bonus }) =>
    words.reduce((sum, word) => sum + Math.log(shareOf(word)), bonus - PER_EDIT * cost) +
    BY_NEIGHBOURS * (affinity(token.prev.word, words[0]) + affinity(words.at(-1), token.next.word)) +
    (words.length === 1 && nearby.has(words[0]) && !isFunctionWord(words[0]) ? USED_NEARBY : 0);
  const ranked = (guesses) => guesses.sort((a, b) => b.score - a.score);
  const guesses = [...nearWords(token.word), ...splits(token.word)].map((guess) => ({
    ...guess,
    score: likelihood(guess),
  }));
  const [best, ...others] = ranked(
    ranked(guesses)
      .slice(0, FINALISTS)
      .map((guess) => ({ ...guess, score: guess.score - BY_GRAMMAR * strainOf(guess.words, token) })),
  );
  return (
    best && {
      word: best.words.join(' '),
      cost: best.cost,
      soundsAlike: soundOf(best.words.join('')) === soundOf(token.word),
      sure: best.cost <= 1.3 && !(others[0]?.score > best.score - CLEAR_LEAD),
      others: others
        .filter(({ score }) => score > best.score - OUT_OF_THE_RACE)
        .map(({ words, score, cost }) => ({
          word: words.join(' '),
          handicap: (best.score - score + PER_EDIT * (cost - best.cost)) / 2,
        })),
    }
  );
}
