import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { combinationsOf } from './combinations.js';
import { findingsIn } from './sentence.js';

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

// Every mark cuts, even in "Mr." or "plan B.". Neighbours are read together anyway, while a cut that was missed would
// let one sentence water down the next.
const CUT = /[。!?;\r\n]|\.(?!\w)/;

const piecesOf = (text) =>
  text
    .split(CUT)
    .map((piece) => piece.split(/\s/).filter(Boolean).join(' '))
    .filter(Boolean);

/** Each sentence, alone and with the one before it. */
const windowsOf = (text) =>
  piecesOf(text).flatMap((sentence, index, all) => (index ? [[sentence], [all[index - 1], sentence]] : [[sentence]]));

/** A line break can end a sentence or fall in the middle of one. */
function waysToRead(text) {
  const lines = text.split('\n');
  const joinedPairs = lines.slice(1).map((line, index) => `${lines[index]} ${line}`);
  return [text, lines.join(' '), ...joinedPairs];
}

/**
 * The passages of a text, each `{text, languages, rules, ideas, combinations, terms, isGrave}`. A passage
 * is judged by itself, so nothing that is written before or after a line can hide it.
 */
export function passagesOf(text) {
  const read = memoize(findingsIn);
  const windows = waysToRead(text.normalize('NFKC').toLowerCase().replace(INVISIBLE, '')).flatMap(windowsOf);
  return uniqBy(windows, (sentences) => sentences.join('\n')).map((sentences) => {
    const findings = sentences.flatMap((sentence) => read(sentence));
    const all = (field) => uniq(findings.flatMap((finding) => finding[field]));
    const ideas = all('ideas');
    return {
      text: sentences.join('. '),
      languages: all('language'),
      rules: all('rules'),
      ideas,
      combinations: combinationsOf(ideas),
      terms: all('terms'),
      isGrave: findings.some(({ isGrave }) => isGrave),
    };
  });
}
