import upperFirst from 'lodash/upperFirst.js';
import { opensSentence } from '../../english/phrases.js';
import { rewrite } from '../edits.js';
import { PROPER_WORDS } from '../properWords.js';

const recase = (token, text, why) => rewrite(token, token, text, `capitalisation.${why}`);

function pronounI(token) {
  const isLetter = /^[(/-]$/.test(token.prev.text) || /^[)/-]$/.test(token.next.text);
  return token.text === 'i' && !isLetter ? recase(token, 'I', 'pronoun') : undefined;
}

function properWord(token) {
  const right = PROPER_WORDS.get(token.text);
  return right && !/^(fries|shop|plates?)$/.test(token.next.word) ? recase(token, right, 'name') : undefined;
}

/** "iPhone" and addresses keep their small letter. */
const firstWord = (token, { preceding }) =>
  /^[a-z][a-z'’-]*$/.test(token.text) &&
  opensSentence(token) &&
  token.next.text !== ')' &&
  token.next.tag !== 'EDGE' &&
  !/^[A-Z]$/.test(preceding?.prev.text)
    ? recase(token, upperFirst(token.text), 'sentence')
    : undefined;

const STRAY =
  /^(The|We|They|He|She|It|There|This|These|You|My|Is|Are|And|But|Because|People|If|When|While|After|From|In|For|That|Some|Many|Most|Their)$/;

/** "However, We think…". A title or a quotation has other capitals or marks nearby. */
function strayCapital(token) {
  const { prev, next } = token;
  const stray =
    STRAY.test(token.text) &&
    (prev.tag === 'COMMA' || /^(because|that|but)$/.test(prev.text)) &&
    /^([a-z]|I$)/.test(next.text) &&
    prev.prev.tag !== 'NAME';
  return stray && !/^(say|ask|think|tell)$/.test(prev.prev.lemma) ? recase(token, token.word, 'stray') : undefined;
}

export const capitalRules = [pronounI, properWord, firstWord, strayCapital];
