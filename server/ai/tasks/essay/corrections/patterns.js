import { conjugate } from '../english/inflect.js';
import { isVerb, textOf } from '../english/phrases.js';
import { append, casedLike, insertBefore, remove, rewrite } from './edits.js';

/*
 * A pattern is a line such as `~depend [of|from] > on`: words to find, brackets round those to replace, and what
 * replaces them. Empty brackets insert, and nothing after ">" deletes.
 *
 *   a|b    either       ~go   any form of that verb (in a replacement: the form of the first word replaced)
 *   !a|b   neither      =day  any form of that word
 *   a?     optional     @DET  that tag, or form; @EDGE is the start or end of the sentence
 *   #year  2005         #date 5 or 5th
 *   $name  one of the named alternatives
 */
const NAMED = {
  object: '@DET|@N|@NAME|@OBJ|@ADJ|it|you|something|someone|everyone',
  subject: '@SUBJ|it|you|there',
  end: '@EDGE|@MARK|@COMMA',
  owner: 'my|your|his|her|our|their',
  day: 'monday|tuesday|wednesday|thursday|friday|saturday|sunday',
  month: 'january|february|march|april|june|july|august|september|october|november|december',
  comparative: `more|less|better|worse|rather|higher|lower|bigger|smaller|larger|greater|easier|harder|faster|older|younger|cheaper|longer|fewer`,
};

function testFor(alternative) {
  const name = alternative.slice(1);
  if (alternative.startsWith('~')) return (token) => token.lemma === name && isVerb(token);
  if (alternative === '#year') return (token) => /^(19|20)\d\d$/.test(token.word);
  if (alternative === '#date') return (token) => /^[0-3]?\d(st|nd|rd|th)?$/.test(token.word);
  if (alternative.startsWith('=')) return (token) => token.lemma === name;
  if (alternative.startsWith('@')) return (token) => token.tag === name || token.form === name;
  return (token) => token.word === alternative;
}

function elementFor(source) {
  const [, negated, body, optional] = source.match(/^(!?)(.+?)(\??)$/);
  const alternatives = body.replace(/\$(\w+)/g, (_all, name) => NAMED[name]).split('|');
  const tests = alternatives.map(testFor);
  return { optional, accepts: (token) => tests.some((test) => test(token)) !== Boolean(negated) };
}

function compile(line) {
  const [, left, middle, right, replacement] = line.match(/^(.*)\[(.*)\](.*)>(.*)$/);
  const elements = (part) => part.split(' ').filter(Boolean).map(elementFor);
  return { left: elements(left).reverse(), middle: elements(middle), right: elements(right), to: replacement.trim() };
}

/** The token after those that the elements take, or undefined if they do not fit. */
function consume(elements, from, direction) {
  let token = from;
  for (const { accepts, optional } of elements) {
    if (accepts(token)) token = token[direction];
    else if (!optional) return undefined;
  }
  return token;
}

function editFor({ left, middle, right, to }, first, why) {
  const next = consume(middle, first, 'next');
  if (!next || !consume(left, first.prev, 'prev') || !consume(right, next, 'next')) return undefined;
  const values = { before: first.prev.text, after: next.text };
  if (middle.length === 0) {
    return why.startsWith('article') ? insertBefore(first, to, why) : append(first.prev, ` ${to}`, why, values);
  }
  let last = first;
  while (last.next !== next && last.tag !== 'EDGE') last = last.next;
  if (to === '') return remove(first, why, values);
  const replacement = casedLike(
    first,
    to.replace(/~(\w+)/, (_all, verb) => conjugate(verb, first.form)),
  );
  return replacement === textOf(first, last) ? undefined : rewrite(first, last, replacement, why, values);
}

/** One rule for a token from `{why: lines of patterns}`. */
export function patternRule(patternsByReason) {
  const patterns = Object.entries(patternsByReason).flatMap(([why, lines]) =>
    lines
      .trim()
      .split('\n')
      .map((line) => ({ why, pattern: compile(line) })),
  );
  return (token) => {
    for (const { why, pattern } of patterns) {
      const edit = editFor(pattern, token, why);
      if (edit) return edit;
    }
    return undefined;
  };
}
