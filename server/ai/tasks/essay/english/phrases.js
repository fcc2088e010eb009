import { setOf } from './lists.js';
import { VERB_TAGS } from './transitions.js';

export const isVerb = (token) => VERB_TAGS.has(token.tag);
export const isFinite = ({ tag }) => tag === 'V' || tag === 'MODAL';
export const isNoun = ({ tag }) => tag === 'N' || tag === 'NAME';

/** Whether the tagger was far from choosing otherwise. */
export const isSure = (token, margin = 0.8) => token.margin >= margin;

function nearest(token, direction, holds) {
  let found = token[direction];
  while (found.tag !== 'EDGE' && !holds(found)) found = found[direction];
  return found;
}

/** The nearest earlier or later token in the sentence for which `holds` is true, or the edge. */
export const findBefore = (token, holds) => nearest(token, 'prev', holds);
export const findAfter = (token, holds) => nearest(token, 'next', holds);

/** The neighbouring word, looking past adverbs. */
export const before = (token) => findBefore(token, ({ tag }) => tag !== 'ADV');
export const after = (token) => findAfter(token, ({ tag }) => tag !== 'ADV');

/** Whether nothing but quotation marks stands before this token in its sentence. */
export const opensSentence = (token) => findBefore(token, ({ tag }) => tag !== 'QUOTE').tag === 'EDGE';

const MODIFIERS = setOf('ADJ DEG NUM NAME POS');

function modifies(token) {
  const { tag, prev, next } = token;
  if (tag === 'N') return next.tag === 'POS' || (isNoun(next) && token.form !== 'plural') || token.word === 'sports';
  if (tag === 'PART' || tag === 'ING') return prev.tag === 'DET' || prev.tag === 'ADJ';
  if (tag === 'ADV') return next.tag === 'ADJ' && token.word.endsWith('ly');
  if (tag === 'CONJ' || tag === 'COMMA') return prev.tag === 'ADJ' && next.tag === 'ADJ';
  return MODIFIERS.has(tag);
}

/** The first word of the noun phrase that ends at `head`: "the" in "the very old school bus". */
export function phraseStart(head) {
  let first = head;
  while (modifies(first.prev)) first = first.prev;
  while (first.prev.tag === 'DET') first = first.prev;
  return first;
}

/** The noun that a determiner or number counts: "bus" for "an" in "an old school bus". Undefined if there is none. */
export function headAfter(determiner) {
  let head = determiner.next;
  while (head.tag !== 'NUM' && head.tag !== 'POS' && modifies(head) && head.next.tag !== 'POS') head = head.next;
  return head.tag === 'N' && head.next.tag !== 'POS' && !/^['’]$/.test(head.next.text) && !isNoun(head.next)
    ? head
    : undefined;
}

/** The tokens from `first` to `last`. */
export function between(first, last) {
  const tokens = [first];
  while (tokens.at(-1) !== last && tokens.at(-1).next.tag !== 'EDGE') tokens.push(tokens.at(-1).next);
  return tokens;
}

export const textOf = (first, last) =>
  between(first, last)
    .map((token) => (token !== first && token.start > token.prev.end ? ' ' : '') + token.text)
    .join('');
