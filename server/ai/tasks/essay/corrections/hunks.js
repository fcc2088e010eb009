import { diffArrays } from 'diff';
import lowerFirst from 'lodash/lowerFirst.js';
import upperFirst from 'lodash/upperFirst.js';
import { EDGE } from '../english/parse.js';
import { tokenize } from '../english/tokenize.js';

/*
 * A hunk is what a model would change in a parsed sentence: `{removed, added, prev, next}`, the tokens that go, the
 * words that come, and the tokens on either side.
 */

const FURTHEST_MOVE = 6;

export const hunkAt = (tokens, at, count, added) => ({
  removed: tokens.slice(at, at + count),
  added,
  prev: tokens[at - 1] ?? EDGE,
  next: tokens[at + count] ?? EDGE,
});

export const joinWords = (words) => words.join(' ').replace(/ (?=[,.;:!?]|['’](?:s|m|re|ve|ll|d)\b)/g, '');

const LONG_FORMS = {
  "n't": ' not',
  "'ll": ' will',
  "'re": ' are',
  "'ve": ' have',
  "'m": ' am',
  "'d": ' would',
  "'s": ' is',
};

/** The text with its contractions written out, but for those that `kept` has too. */
export const expanded = (text, kept = '') =>
  text.replaceAll('’', "'").replace(/\b(\w*?)(n't|'ll|'re|'ve|'m|'d|'s)\b/g, (whole, stem, ending) => {
    const isPossessive = ending === "'s" && !/^(|it|s?he|that|there|what|who)$/i.test(stem);
    if (
      isPossessive ||
      kept
        .replaceAll('’', "'")
        .toLowerCase()
        .includes(ending === "n't" ? ending : whole.toLowerCase())
    )
      return whole;
    if (/^can't$/i.test(whole)) return /can not/i.test(kept) ? `${stem}n not` : `${stem}nnot`;
    return stem.replace(/^(w)o$/i, '$1ill') + LONG_FORMS[ending];
  });

const isFirst = ({ prev }) => prev.tag === 'EDGE';
const withinSentence = (token) =>
  isFirst(token) && token.tag !== 'NAME' && token.word !== 'i' && !/^.\p{Lu}/u.test(token.text)
    ? lowerFirst(token.text)
    : token.text;

/**
 * The hunk as `{start, end, replacement}`. Neither side of a correction is empty, so an insertion or a deletion takes
 * in a neighbour for which `isFree` holds. It is undefined when there is none.
 */
export function editOf({ removed, added, prev, next }, isFree = () => true) {
  if (!removed.every(isFree)) return undefined;
  const clings = /^['’,.;:!?]/.test(added[0] ?? removed[0].text);
  const opens = prev.tag === 'EDGE' || /^(an?|the)$/.test(added[0] ?? removed[0].word);
  const neighbours = clings ? [prev] : opens ? [next, prev] : [prev, next];
  const alone = removed.length > 0 && added.length > 0 && !clings && !/^['’]/.test(removed[0].text);
  const neighbour = alone ? undefined : neighbours.find((token) => /[\p{L}\d]/u.test(token.text) && isFree(token));
  if (!alone && !neighbour) return undefined;
  if (prev.tag === 'EDGE' && /^\p{Lu}/u.test(next.text) && removed.length === 0 && neighbour !== next) return undefined;
  const [before, after] = [prev, next].map((token) => (token === neighbour ? [token] : []));
  const span = [...before, ...removed, ...after];
  const words = joinWords([...before.map(withinSentence), ...added, ...after.map(withinSentence)]);
  return { start: span[0].start, end: span.at(-1).end, replacement: isFirst(span[0]) ? upperFirst(words) : words };
}

const lower = (words) => words.map((word) => word.toLowerCase());

/** A word deleted here and inserted a little further on has moved, and "did I want" → "I wanted" is one change too. */
function belongTogether(one, other) {
  const gap = other.at - (one.at + one.count);
  const moves = (gone, come) =>
    gone.added.length === 0 && come.count === 0 && String(gone.words) === String(lower(come.added));
  const dropsDo = one.added.length === 0 && /^(do|does|did)$/.test(one.words) && other.count === 1 && gap <= 3;
  return dropsDo || (gap <= FURTHEST_MOVE && (moves(one, other) || moves(other, one)));
}

/** The hunks that turn a sentence's tokens into `rewritten`. The capital that opens a sentence is no difference. */
export function hunksBetween(tokens, rewritten) {
  const written = tokenize(expanded(rewritten, joinWords(tokens.map(({ text }) => text))));
  const parts = diffArrays(tokens, written, { comparator: (a, b) => a.word === b.word });
  const changes = [];
  let at = 0;
  for (const { value, added, removed } of parts) {
    if (added || removed) {
      if (changes.at(-1)?.at + changes.at(-1)?.count !== at) changes.push({ at, count: 0, words: [], added: [] });
      const change = changes.at(-1);
      const plain = (token) => (token === written[0] && token.word !== 'i' ? lowerFirst(token.text) : token.text);
      if (added) change.added.push(...value.map(plain));
      else Object.assign(change, { count: change.count + value.length, words: value.map(({ word }) => word) });
    }
    if (!added) at += value.length;
  }
  const joined = [];
  for (const change of changes) {
    const last = joined.at(-1);
    if (last && belongTogether(last, change)) {
      const between = tokens.slice(last.at + last.count, change.at).map(withinSentence);
      const added = [...last.added, ...between, ...change.added];
      joined[joined.length - 1] = { at: last.at, count: change.at + change.count - last.at, added };
    } else joined.push(change);
  }
  return joined.map(({ at: from, count, added }) => hunkAt(tokens, from, count, added));
}
