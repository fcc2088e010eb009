import { isFunctionWord } from './functionWords.js';
import { rootOf } from './lexicon.js';
import { setOf } from './lists.js';

const LIGHT_VERBS = setOf('have do');

export const isWordToken = ({ text }) => /^[A-Za-z]/.test(text);

/** The tokens that carry meaning, each with its `root`. Dropping an article or an ending changes none of the roots. */
export const contentWords = (tokens) =>
  tokens
    .filter((token) => isWordToken(token) && !isFunctionWord(token.word))
    .map((token) => ({ ...token, root: rootOf(token.word) }))
    .filter(({ root }) => !LIGHT_VERBS.has(root));
