import { levelOf } from './dictionary.js';
import { isFunctionWord } from './functionWords.js';
import { setOf } from './lists.js';
import { tokenize } from './tokenize.js';

const ENOUGH = 0.62;
const ENOUGH_WITH_MARKERS = 0.4;
const MARKERS = setOf('the and my i you it this that they she we with for very are have like because of');

/** Other languages in Latin letters share many short words with a large English dictionary, so those do not count. */
const isEnglishWord = (word) => isFunctionWord(word) || levelOf(word) <= (word.length > 4 ? 70 : 20);

/** Whether most of the words are English ones, whatever their order. Names count for neither side. */
export function isEnglish(text) {
  const words = tokenize(text).filter(({ text }) => /^\p{Script=Latin}/u.test(text));
  const english = words.filter(({ word }) => word.split('-').every(isEnglishWord)).length;
  const names = words.filter(({ text, word }) => /^\p{Lu}\p{Ll}/u.test(text) && !isEnglishWord(word)).length;
  // A beginner may misspell half of the words, but not the small ones that only English has.
  const marked = words.filter(({ word }) => MARKERS.has(word)).length >= words.length / 6;
  return (
    english > 0 &&
    english >= (marked ? ENOUGH_WITH_MARKERS : ENOUGH) * (words.length - Math.min(names, words.length / 3))
  );
}
