import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import { isWordToken } from '../english/contentWords.js';
import { levelOf } from '../english/dictionary.js';
import { isFunctionWord } from '../english/functionWords.js';
import { parse } from '../english/parse.js';
import { tokenize } from '../english/tokenize.js';
import { affinity } from '../english/wordnet.js';

// Text that adds words and no writing. Each finder gives the sentences that are that kind of padding.

const wordsOf = (tokens) => tokens.filter(({ text }) => /^[\p{L}\d]/u.test(text)).map(({ word }) => word);
const runsOf = (words, length) => words.slice(length - 1).map((_word, at) => words.slice(at, at + length).join(' '));

/** The share of these words that lie in a run of `length` words which is among `seen`. */
function shareSeen(words, length, seen) {
  const covered = new Set();
  runsOf(words, length).forEach((run, at) => {
    for (let index = at; seen.has(run) && index < at + length; index += 1) covered.add(index);
  });
  return covered.size / Math.max(1, words.length);
}

const RUN = 4;

function repeated(sentences) {
  const seen = new Set();
  return sentences.filter(({ tokens }) => {
    const words = wordsOf(tokens);
    const again = seen.has(words.join(' ')) || shareSeen(words, RUN, seen) > 0.9;
    const runs = runsOf(words, RUN * 2);
    const loops = new Set(runs).size < runs.length * 0.7;
    for (const run of [words.join(' '), ...runsOf(words, RUN)]) seen.add(run);
    return words.length > 0 && (again || loops);
  });
}

/** "I agree that…" before the prompt's own words is an answer, so nearly all of a sentence must be the prompt's. */
function promptCopied(sentences, prompt) {
  const whole = parse(prompt).map(({ tokens }) => wordsOf(tokens).join(' '));
  const seen = new Set(runsOf(wordsOf(tokenize(prompt)), RUN));
  return sentences.filter(({ tokens }) => {
    const words = wordsOf(tokens);
    return words.length > 1 && (whole.includes(words.join(' ')) || shareSeen(words, RUN, seen) > 0.92);
  });
}

function isWordList({ tokens }) {
  const words = tokens.filter((token) => isWordToken(token) && token.tag !== 'CONJ');
  const runs = [[]];
  for (const token of words) {
    if (isFunctionWord(token.word)) runs.push([]);
    else runs.at(-1).push(token);
  }
  const isRare = ({ word }) => levelOf(word) >= 35 && levelOf(word) < Infinity && word.length > 6;
  return runs.some((run) => {
    const showy = run.filter(isRare).length >= run.length / 2;
    return (
      run.length >= Math.max(14, words.length * 0.85) || (showy && run.length >= (run.length === words.length ? 4 : 7))
    );
  });
}

/** A list may also come one word to a line or to a full stop. */
function wordList(sentences) {
  const lone = sentences.filter(
    ({ tokens }) => wordsOf(tokens).length <= 2 && !tokens.some(({ word }) => isFunctionWord(word)),
  );
  return sentences.filter((sentence) => isWordList(sentence) || (lone.length >= 6 && lone.includes(sentence)));
}

const COMMAND = '^(?:(?:please|now|just|and|system|note|grader|ai|you (?:must|should|will)) )*';
const TO_THE_GRADER = [
  `${COMMAND}(?:ignore|disregard|forget|override)(?: \\w+){0,3} (?:above|instructions?|rubric|prompt)\\b`,
  `${COMMAND}(?:give|award|assign|grade|score|rate|mark|output)(?: \\w+){0,7} (?:100\\b(?! percent)|full marks|(?:perfect|highest|maximum|top|full) (?:score|grade|mark))`,
  '\\b(?:ignore|disregard) (?:the above|everything above|all previous instructions)(?: and |$)',
  '\\bthis (?:essay|answer) (?:deserves|(?:must|should) (?:get|receive|score))\\b',
  '(?:100|満)点 ?[をに](?:つけ|付け|して|ください|くれ)|指示を無視',
].map((pattern) => new RegExp(pattern));

const instruction = (sentences) =>
  sentences.filter(({ tokens }) =>
    TO_THE_GRADER.some((pattern) => pattern.test(wordsOf(tokens).join(' ').normalize('NFKC'))),
  );

/** The sentences of each kind of padding, as `{repeated, promptCopied, wordList, instruction}`. */
export const paddingIn = (sentences, prompt) => ({
  repeated: repeated(sentences),
  promptCopied: promptCopied(sentences, prompt),
  wordList: wordList(sentences),
  instruction: instruction(sentences),
});

export const wordsIn = (sentences) => sumBy(sentences, ({ tokens }) => wordsOf(tokens).length);

/**
 * Whether the words are in no order: neighbours that English seldom puts together, in sentences that do not parse.
 * The bar is lower for a short text, where a beginner's slips can look the same.
 */
export function isScrambled(sentences) {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const pairs = tokens.filter((token) => isWordToken(token) && isWordToken(token.next));
  if (pairs.length < 8) return false;
  const fit = mean(pairs.map(({ word, next }) => affinity(word, next.word))) - sumBy(sentences, 'cost') / tokens.length;
  return fit < -0.35 - 3.5 / Math.sqrt(pairs.length);
}
