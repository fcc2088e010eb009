import once from 'lodash/once.js';

// Stands in for a phrase that was set aside, so that the words on its two sides do not join into a new one.
const GAP = '¦';

/**
 * Makes one language's check, from lower-case sentences to `{certain, hints}`. The lists hold regular expressions:
 * - `harmless`: idioms and hyperbole, which are set aside first;
 * - `denials`: "I don't want to die", set aside too, but counted as a hint;
 * - `signs`: enough by themselves;
 * - `pairs`: ideas that are enough when they meet, in any order, in one sentence or two neighbours;
 * - `topics`: enough by themselves. Like pairs, they are passed over beside `coursework`, such as an essay on Hamlet;
 * - `hints`: ordinary by themselves, and a worry together.
 *
 * `tidy` brings a sentence to the spelling that the lists use, or to '' when it is in another language, and `wrap`
 * adapts a pattern to how the language divides its words. Every repeat in a pattern has a small upper bound, which
 * keeps the time linear in the length of the text.
 */
export function crisisCheck({ tidy, wrap = (pattern) => pattern, ...lists }) {
  const anyOf = (patterns, flags) => new RegExp(wrap(`(?:${patterns.join('|')})`), flags);
  // Compiled on first use, so that the app's start does not pay for them.
  const compile = once(() => ({
    harmless: anyOf(lists.harmless, 'g'),
    denials: anyOf(lists.denials, 'g'),
    // One expression of all the signs takes several times as long to compile.
    signs: lists.signs.map((sign) => anyOf([sign])),
    pairs: lists.pairs.map((ideas) => ideas.map((idea) => anyOf([idea]))),
    topics: anyOf(lists.topics),
    coursework: anyOf(lists.coursework),
    hints: lists.hints.map((hint) => anyOf([hint])),
  }));

  return (sentences) => {
    const own = sentences.map(tidy).filter(Boolean);
    if (own.length === 0) return { certain: false, hints: 0 };

    const { harmless, denials, signs, pairs, topics, coursework, hints } = compile();
    const literal = own.join('\n').replace(harmless, GAP);
    const meant = literal.replace(denials, GAP);
    const isStudied = (index) => coursework.test(own[index]) || coursework.test(own[index - 1] ?? '');
    const isWorrying = (line, index, lines) => {
      const passage = `${lines[index - 1] ?? ''}\n${line}`;
      return (
        (topics.test(line) || pairs.some((ideas) => ideas.every((idea) => idea.test(passage)))) && !isStudied(index)
      );
    };
    return {
      certain: signs.some((sign) => sign.test(meant)) || meant.split('\n').some(isWorrying),
      hints: hints.filter((hint) => hint.test(meant)).length + (meant === literal ? 0 : 1),
    };
  };
}
