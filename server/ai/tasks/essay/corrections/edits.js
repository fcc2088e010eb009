import upperFirst from 'lodash/upperFirst.js';
import { opensSentence, textOf } from '../english/phrases.js';

/*
 * An edit is `{start, end, replacement, why, values}`. `why` is "<kind>.<reason>", a key under `reasons` in ../wording,
 * and `values` fill that sentence. Neither the text replaced nor its replacement is empty, so that both can be shown.
 * For the fluency model, an edit may have `rivals`, other edits of the same text that must win by their `handicap`, and
 * `leastGain`, the nats that it must gain to be made at all.
 */

const isCapitalised = ({ text, word }) => /^\p{Lu}/u.test(text) && word !== 'i';

export const casedLike = (token, words) => (isCapitalised(token) ? upperFirst(words) : words);

/** Replaces the tokens from `first` to `last` with exactly this text. */
export const rewrite = (first, last, replacement, why, values) => ({
  start: first.start,
  end: last.end,
  replacement,
  why,
  values: { from: textOf(first, last), to: replacement, ...values },
});

export const swap = (token, words, why, values) => rewrite(token, token, casedLike(token, words), why, values);

export function insertBefore(token, word, why, values) {
  const moves = opensSentence(token);
  const rest = moves && token.tag !== 'NAME' ? token.word : token.text;
  return rewrite(token, token, `${moves ? upperFirst(word) : word} ${rest}`, why, { word, ...values });
}

export const append = (token, text, why, values) =>
  rewrite(token, token, token.text + text, why, { word: text.trim(), ...values });

export function remove(token, why, values) {
  const { prev, next } = token;
  const all = { word: token.word, ...values };
  return /\p{L}/u.test(prev.text)
    ? rewrite(prev, token, prev.text, why, all)
    : rewrite(token, next.tag === 'EDGE' ? token : next, casedLike(token, next.text), why, all);
}
