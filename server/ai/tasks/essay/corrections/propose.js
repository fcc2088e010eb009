import { isWord } from '../english/dictionary.js';
import { isNoun } from '../english/phrases.js';
import { ARTICLES, PREPOSITIONS, explain, followsIndirectQuestion } from './explain.js';
import { editOf, hunkAt } from './hunks.js';

// In nats. A `promise` is how much an edit seems to gain before the words after it are read again.
const LEAST_PROMISE = 2.5;
const COST_OF_INSERTING = 2;
const USUAL_AFTER_THE = 7;
const MOST_AT_A_WORD = 2;
const LONGEST_SUBJECT = 5;

const isInsertable = (word) => ARTICLES.has(word) || PREPOSITIONS.has(word) || /^(it|is|are|be)$/.test(word);

/** "…know when is the deadline": the verb is tried after each word that could end its subject. */
function verbMoved(tokens, at) {
  const verb = tokens[at];
  const isHelper = verb.lemma === 'be' || verb.tag === 'MODAL';
  if (!isHelper || !followsIndirectQuestion(verb) || !/^(DET|SUBJ|PRON|NAME)$/.test(verb.next.tag)) return [];
  // "Decide which is the best" is right as it is.
  if (/^(what|who|which)$/.test(verb.prev.word) && verb.next.tag !== 'SUBJ') return [];
  const after = tokens.slice(at + 1, at + 1 + LONGEST_SUBJECT);
  return after
    .filter((last) => (isNoun(last) || /^(SUBJ|PRON)$/.test(last.tag)) && !isNoun(last.next) && last.next.word !== 'of')
    .map((last) => after.slice(0, after.indexOf(last) + 1).map(({ text }) => text))
    .map((subject) => [verb.surprisal + LEAST_PROMISE, subject.length + 1, [...subject, verb.text]]);
}

/** `[promise, tokens removed, words added]` for each thing that the model would rather have read at this token. */
function ideasAt(tokens, at) {
  const { word, text, surprisal, expected, next } = tokens[at];
  const both = surprisal + (next.surprisal ?? 0);
  const others = [...expected].filter(([other]) => other !== word && isWord(other));
  const isGeneric = word === 'the' && next.tag === 'N' && !isNoun(next.next) && !/^(of|that)$/.test(next.next.word);
  return [
    ...others.map(([other, odds]) => [surprisal - odds + Math.max(0, (next.surprisal ?? 0) - 5) / 2, 1, [other]]),
    ...others
      // Any rare word surprises at the start of a sentence, and less so after "The".
      .filter(([other]) => isInsertable(other) && !(at === 0 && ARTICLES.has(other)))
      .map(([other, odds]) => [surprisal - odds - COST_OF_INSERTING, 0, [other]]),
    ...(expected.has(next.word)
      ? [
          [both - expected.get(next.word) - COST_OF_INSERTING, 1, []],
          [both - expected.get(next.word) - 3 * COST_OF_INSERTING, 2, [next.text, word === 'i' ? text : word]],
        ]
      : []),
    ...(isGeneric && !expected.has(next.word) ? [[both + (next.next.surprisal ?? 0) - USUAL_AFTER_THE, 1, []]] : []),
    ...verbMoved(tokens, at),
  ];
}

/**
 * Edits worth trying in a sentence whose tokens have `surprisal` and `expected` (see ../surprisal.js), each with its
 * `promise`. Tokens that a rule has changed have neither, and are left as they are.
 */
export function proposalsIn({ tokens }) {
  const isFree = ({ expected }) => Boolean(expected);
  return tokens.flatMap((token, at) =>
    (isFree(token) && /^[A-Za-z]/.test(token.text) ? ideasAt(tokens, at) : [])
      .filter(([promise]) => promise >= LEAST_PROMISE)
      .sort((a, b) => b[0] - a[0])
      .flatMap(([promise, count, added]) => {
        const hunk = hunkAt(tokens, at, count, added);
        const [named, edit] = [explain(hunk), editOf(hunk, isFree)];
        return named && edit ? [{ ...edit, ...named, promise }] : [];
      })
      .slice(0, MOST_AT_A_WORD),
  );
}
