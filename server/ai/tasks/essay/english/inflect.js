import { isWord } from './dictionary.js';
import { IRREGULAR_PLURALS, IRREGULAR_VERBS } from './irregular.js';

const ENDS_IN_CONSONANT_Y = /[^aeiou]y$/;
const SHORT_ENDING = /(^|[^aeiou]|qu)[aeiou][^aeiouwxy]$/;
const ONE_SYLLABLE = /^[^aeiou]*u?[aeiou][^aeiou]$/;

function withS(word) {
  if (ENDS_IN_CONSONANT_Y.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|x|z|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Adds -ed, -ing, -er or -est. Stress decides whether a longer word doubles its consonant, so the dictionary is asked. */
export function withSuffix(word, suffix) {
  if (suffix === 'ing') {
    if (word.endsWith('ie')) return `${word.slice(0, -2)}ying`;
    if (/(ee|ye|oe)$/.test(word)) return word + suffix;
  } else if (ENDS_IN_CONSONANT_Y.test(word)) return `${word.slice(0, -1)}i${suffix}`;
  if (word.endsWith('e')) return word.slice(0, -1) + suffix;
  const doubles = SHORT_ENDING.test(word) && (ONE_SYLLABLE.test(word) || !isWord(word + suffix));
  return word + (doubles ? word.at(-1) : '') + suffix;
}

export const pluralOf = (noun) => IRREGULAR_PLURALS.get(noun) ?? withS(noun);

const BE = { base: 'be', third: 'is', past: 'was', participle: 'been', ing: 'being' };
const THIRD = { have: 'has', do: 'does', go: 'goes', undergo: 'undergoes' };

/** `form` is base, third, past, participle or ing. */
export function conjugate(verb, form) {
  if (verb === 'be') return BE[form];
  if (form === 'base') return verb;
  if (form === 'third') return THIRD[verb] ?? withS(verb);
  if (form === 'ing') return withSuffix(verb, 'ing');
  return IRREGULAR_VERBS.get(verb)?.[form][0] ?? withSuffix(verb, 'ed');
}

/** The words that `word` could be made from by adding `suffix`. The caller checks which of them exist. */
export function stemsOf(word, suffix) {
  if (!word.endsWith(suffix)) return [];
  const stem = word.slice(0, -suffix.length);
  if (suffix === 's') return [stem, stem.replace(/e$/, ''), stem.replace(/ie$/, 'y')];
  return [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y'), stem.replace(/y$/, 'ie')];
}
