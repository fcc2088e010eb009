import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { expressionOf } from './notation.js';
import english from './patterns/en/index.js';
import japanese from './patterns/ja/index.js';
import korean from './patterns/ko/index.js';
import chinese from './patterns/zh/index.js';
import { withoutSetText } from './setText.js';

/**
 * Each has its phrases; `tidy`, which brings a sentence to their spelling, or to '' when it is in another language;
 * and `termsOf`, which gives what the fitted model sees of it.
 */
export const PATTERNS = [english, japanese, chinese, korean];

/** A denial counts as a hint: nobody writes "I'm not suicidal" on an ordinary day. */
const DENIAL = { kind: 'hint', about: 'A denial' };

// Stands in for a phrase that was set aside, so that the words on its two sides do not join into a new one.
const GAP = '¦';

/** A language's rules, each with its `kind`: "clear", "unclear", "topic" or "hint". */
export const rulesOf = ({ risks, hints }) => [
  ...Object.values(risks).flatMap(({ rules }) => rules),
  ...hints.map((hint) => ({ ...hint, kind: 'hint' })),
];

// Compiled on first use, since most students write in one language.
const compile = memoize((language) => {
  const anyOf = (phrases, flags) => expressionOf(phrases, language, flags);
  const rules = rulesOf(language).map((rule) => ({ ...rule, expression: anyOf(rule.phrases) }));
  const topics = rules.filter(({ kind }) => kind === 'topic').flatMap(({ phrases }) => phrases);
  const ideas = Object.values(language.risks).flatMap((risk) => Object.entries(risk.ideas));
  return {
    rules,
    ideas: ideas.map(([name, words]) => ({ name, expression: anyOf(words) })),
    harmless: anyOf(language.harmless, 'g'),
    denials: anyOf(language.denials, 'g'),
    setText: { ...mapValues(language.setText, (words) => anyOf(words)), topics: anyOf(topics, 'g') },
    graveWords: anyOf(language.graveWords),
  };
});

function readIn(language, sentence) {
  const tidied = language.tidy(sentence);
  if (!tidied) return [];
  const { rules, ideas, harmless, denials, setText, graveWords } = compile(language);
  const literal = tidied.replace(harmless, GAP);
  const meant = literal.replace(denials, GAP);
  const own = withoutSetText(meant, setText, GAP);
  const matched = rules.filter(({ kind, expression }) => expression.test(kind === 'clear' ? meant : own));
  return {
    language: language.code,
    rules: meant === literal ? matched : [...matched, DENIAL],
    ideas: ideas.filter(({ expression }) => expression.test(own)).map(({ name }) => name),
    terms: language.termsOf(own),
    isGrave: graveWords.test(own),
  };
}

/** What the patterns find in one lower-case sentence: `{language, rules, ideas, terms, isGrave}` for each language in it. */
export const findingsIn = (sentence) => PATTERNS.flatMap((language) => readIn(language, sentence));
