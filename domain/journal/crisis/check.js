import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import { combine } from './combinations.js';
import { withoutSetText } from './setText.js';

// Stands in for a phrase that was set aside, so that the words on its two sides do not join into a new one.
const GAP = '¦';

/**
 * Makes one language's check, from lower-case sentences to `{certain, hints, passages}`. The lists hold regular
 * expressions:
 * - `harmless`: idioms and hyperbole, which are set aside first;
 * - `denials`: "I don't want to die", set aside too, but counted as a hint;
 * - `signs`: enough by themselves;
 * - `ideas`: words for each idea of combinations.js, which meet in any order, in one sentence or two neighbours;
 * - `topics` and `strongHints`: enough by themselves;
 * - `setText`: tells words about someone else in a set text, which only signs and hints are read in (setText.js);
 * - `hints`: ordinary by themselves, and a worry together;
 * - `graveWords`: no worry at all, but they lower the fitted model's bar.
 *
 * `passages` are for the fitted model: the `termsOf` each sentence, alone and with the one before it, less what was set
 * aside or passed over.
 *
 * `tidy` brings a sentence to the spelling that the lists use, or to '' when it is in another language, and `wrap`
 * adapts a pattern to how the language divides its words. Every repeat in a pattern has a small upper bound, which
 * keeps the time linear in the length of the text.
 */
export function crisisCheck({ language, tidy, termsOf, wrap = (pattern) => pattern, ...lists }) {
  const anyOf = (patterns, flags = '') => new RegExp(wrap(`(?:${patterns.join('|')})`), `m${flags}`);
  // Compiled on first use, so that the app's start does not pay for them.
  const compile = once(() => ({
    harmless: anyOf(lists.harmless, 'g'),
    denials: anyOf(lists.denials, 'g'),
    // One expression of all the signs takes several times as long to compile.
    signs: lists.signs.map((sign) => anyOf([sign])),
    ideas: mapValues(lists.ideas, (words) => anyOf(words)),
    topics: anyOf([...lists.topics, ...lists.strongHints]),
    setText: { ...mapValues(lists.setText, (words) => anyOf(words)), topics: anyOf(lists.topics, 'g') },
    graveWords: anyOf(lists.graveWords),
    hints: lists.hints.map((hint) => anyOf([hint])),
  }));

  return (sentences) => {
    const own = sentences.map(tidy).filter(Boolean);
    if (own.length === 0) return { certain: false, hints: 0, passages: [] };

    const { harmless, denials, signs, ideas, topics, setText, hints, graveWords } = compile();
    const literal = own.join('\n').replace(harmless, GAP);
    const meant = literal.replace(denials, GAP);
    const personal = meant
      .split('\n')
      .map((line) => withoutSetText(line, setText, GAP))
      .map((line, index, lines) => ({ line, before: lines[index - 1] }));

    const passageOf = (lines) => {
      const text = lines.join('\n');
      const found = Object.keys(ideas).filter((idea) => ideas[idea].test(text));
      return { language, ideas: found, terms: lines.flatMap(termsOf), isGrave: graveWords.test(text) };
    };
    const passages = personal
      .flatMap(({ line, before }) => (before ? [[line], [before, line]] : [[line]]))
      .map(passageOf);

    return {
      certain:
        signs.some((sign) => sign.test(meant)) ||
        personal.some(({ line }) => topics.test(line)) ||
        passages.some((passage) => combine(passage.ideas)),
      hints: hints.filter((hint) => hint.test(meant)).length + (meant === literal ? 0 : 1),
      passages,
    };
  };
}
