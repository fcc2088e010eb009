import sumBy from 'lodash/sumBy.js';
import { searchKey } from './text.js';

const TITLE_WEIGHT = 3;
const PART_WEIGHT = 0.6;
/** A tool that fits far worse than the best one is noise. */
const SHARE_OF_BEST = 0.4;

const FILLER = new Set(
  'a an and are can do does for from how i in is it me my of on or see the to up want what when where which with'.split(
    ' ',
  ),
);
const ENDING = /^(s|es|d|ed|ing|er|est)$/;

const wordsOf = (key) => (key.match(/[a-z0-9]+/g) ?? []).filter((word) => !FILLER.has(word));
const isLatin = (key) => !/[\u3040-\u9fff]/.test(key);

const isFormOf = (word, stem) =>
  [stem, stem.replace(/e$/, '')].some((base) => word.startsWith(base) && ENDING.test(word.slice(base.length)));

function wordFit(word, typedWords) {
  if (typedWords.some((typed) => typed === word || isFormOf(typed, word) || isFormOf(word, typed))) return 1;
  // The last word may still be being typed.
  const last = typedWords.at(-1);
  return last?.length >= 2 && word.startsWith(last) ? PART_WEIGHT : 0;
}

/** How well a query holds a phrase. Japanese has no spaces to split on, so it is matched as it stands. */
function fit(phrase, query) {
  if (!isLatin(phrase)) return query.key.includes(phrase) ? 1 : phrase.includes(query.key) ? PART_WEIGHT : 0;
  const fits = wordsOf(phrase).map((word) => wordFit(word, query.words));
  const found = sumBy(fits);
  return fits.every(Boolean) ? found : found === query.words.length ? found / fits.length : 0;
}

/** The `{titles, keywords}` tools that fit some keywords or a question, in English or Japanese, the best first. */
export function findTools(tools, text) {
  const key = searchKey(text).trim();
  if (!key) return [];
  const query = { key, words: wordsOf(key) };
  const score = (phrases) => sumBy([...new Set(phrases.map(searchKey))], (phrase) => fit(phrase, query));

  const scored = tools.map((tool) => ({ tool, score: TITLE_WEIGHT * score(tool.titles) + score(tool.keywords) }));
  const best = Math.max(...scored.map((entry) => entry.score));
  return scored
    .filter((entry) => entry.score > 0 && entry.score >= best * SHARE_OF_BEST)
    .sort((a, b) => b.score - a.score)
    .map(({ tool }) => tool);
}
