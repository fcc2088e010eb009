import { levelOf } from './dictionary.js';
import { isFunctionWord } from './functionWords.js';
import { tokenize } from './tokenize.js';

const ENOUGH = 0.62;

/** Other languages in Latin letters share many short words with a large English dictionary, so those do not count. */
const isEnglishWord = (word) => isFunctionWord(word) || levelOf(word) <= (word.length > 4 ? 70 : 20);

/** Whether most of the words are English ones, whatever their order. Names count for neither side. */
export function isEnglish(text) {
  const words = tokenize(text).filter(({ text }) => /^\p{Script=Latin}/u.test(text));
  const english = words.filter(({ word }) => word.split('-').every(isEnglishWord)).length;
  const names = words.filter(({ text, word }) => /^\p{Lu}\p{Ll}/u.test(text) && !isEnglishWord(word)).length;
  return english > 0 && english >= ENOUGH * (words.length - Math.min(names, words.length / 3));
}
