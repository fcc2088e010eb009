import { levelOf } from './dictionary.js';
import { isFunctionWord } from './functionWords.js';
import { readingsOf } from './lexicon.js';
import { tokensBySentence } from './tokenize.js';
import { FIRST_STATE, costOfEnding, step } from './transitions.js';

const BEAM = 7;

/** Stands for the word before the first and after the last, so that rules need not check for either. */
export const EDGE = { text: '', word: '', lemma: '', tag: 'EDGE', margin: Infinity };
EDGE.prev = EDGE.next = EDGE;

function optionsFor({ text, word }, first) {
  const only = (tag) => [{ tag, lemma: word, cost: 0 }];
  if (/^[$£€¥]?\d/.test(text)) return only(/\d(st|nd|rd|th)$|-\p{L}/u.test(word) ? 'ADJ' : 'NUM');
  if (text === ',') return only('COMMA');
  if (/^["“”'‘’]$/.test(text)) return only('QUOTE');
  if (!/[\p{L}&%]/u.test(text)) return only('MARK');
  const capitalised = /^\p{Lu}/u.test(text) && word !== 'i';
  if (capitalised && !first && (!isFunctionWord(word) || /^(US|IT|May|Will|A)$/.test(text))) return only('NAME');
  return capitalised && levelOf(word) > 60 && !word.includes('-') && !isFunctionWord(word)
    ? only('NAME')
    : readingsOf(word);
}

const keyOf = ({ last, owed, open }) => last + owed + open;

/** Every likely way through the sentence: for each word, the steps `{from, to, reading, cost}` between states. */
function latticeOf(tokens) {
  const firstWord = tokens.find(({ text }) => /[\p{L}\d]/u.test(text));
  let nodes = [{ state: FIRST_STATE, before: 0 }];
  const columns = tokens.map((token) => {
    const reached = new Map();
    const options = optionsFor(token, token === firstWord);
    const steps = nodes.flatMap((from) =>
      options.map((reading) => {
        const { state, cost } = step(from.state, reading);
        const to = reached.get(keyOf(state)) ?? { state, before: Infinity, after: Infinity };
        to.before = Math.min(to.before, from.before + cost);
        reached.set(keyOf(state), to);
        return { from, to, reading, cost };
      }),
    );
    const best = Math.min(...[...reached.values()].map(({ before }) => before));
    nodes = [...reached.values()].filter(({ before }) => before < best + BEAM);
    return steps;
  });
  for (const node of nodes) node.after = costOfEnding(node.state);
  return columns;
}

/** Gives each token its cheapest reading, and a `margin`: how much more the cheapest sentence without it costs. */
function tag(tokens) {
  const columns = latticeOf(tokens);
  let cost = 0;
  for (let index = tokens.length - 1; index >= 0; index -= 1) {
    const totals = new Map();
    for (const { from, to, reading, cost } of columns[index]) {
      from.after = Math.min(from.after ?? Infinity, cost + to.after);
      totals.set(reading, Math.min(totals.get(reading) ?? Infinity, from.before + cost + to.after));
    }
    const [[{ tag, lemma, form }, best], rival] = [...totals].sort((a, b) => a[1] - b[1]);
    const margin = rival ? rival[1] - best : Infinity;
    Object.assign(tokens[index], { tag, lemma, form, margin, prev: tokens[index - 1] ?? EDGE });
    tokens[index].next = tokens[index + 1] ?? EDGE;
    cost = best;
  }
  return cost;
}

/**
 * The text's sentences as `{tokens, start, end, cost, preceding, following}`. A token has `tag`, `lemma`, `form`,
 * `margin`, `prev` and `next` beside what `tokenize` gives. `cost` is how unlike English the sentence is; the last two
 * are the nearest tokens of the sentences on either side.
 */
export const parse = (text) =>
  tokensBySentence(text).map((tokens, index, all) => ({
    tokens,
    start: tokens[0].start,
    end: tokens.at(-1).end,
    cost: tag(tokens),
    preceding: all[index - 1]?.at(-1),
    following: all[index + 1]?.[0],
  }));
