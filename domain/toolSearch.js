import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { searchKey } from './text.js';

const TITLE_WEIGHT = 2;
const ACTION_WEIGHT = 0.3;
/** A tool that fits far worse than the best one is noise. */
const SHARE_OF_BEST = 0.3;
/** With `b` at 0, a tool loses nothing by having many keywords. */
const RANKING = { k: 1.2, b: 0, d: 0 };

const FILLER = new Set(
  `a am an and app are at be can could did do does find for from get go have how i in is it make many me much my of on open or
  out please see set should show that the there this to up use want was what when where which why will with you`.split(
    /\s+/,
  ),
);
/** What is to be done says less than what it is done to: "delete a deck" is about decks. */
const ACTION = /^=?(?:add|chang|delet|edit|new|remov|追加|削除|設定|変更|編集)e?$/;
const JAPANESE = /[\u3040-\u9fff]+/g;
const JAPANESE_WORD = /[\u4e00-\u9fff]{2,}|[ァ-ー]{2,}/g;

/** The stemmer leaves "quizzes" as "quizz". */
const stemOf = (word) => stemmer(word).replace(/zz$/, 'z');
const wordsOf = (key) => key.replace(/'\w*/g, '').match(/[a-z0-9]+/g) ?? [];

/** Each word as typed, its stem, and the stems of each pair, so that "log out" is more than a "log". */
function englishTerms(key) {
  const words = wordsOf(key);
  const pairs = words.slice(1).map((word, index) => [words[index], word]);
  const telling = [...words.map((word) => [word]), ...pairs].filter((run) => !run.every((word) => FILLER.has(word)));
  return telling.flatMap((run) => [run.map(stemOf).join('_'), ...(run.length === 1 ? [`=${run[0]}`] : [])]);
}

/** Japanese has no spaces, so a query is read as the longest `known` terms that it contains. */
function japaneseTerms(key, known) {
  const inside = known.filter((term) => key.includes(term));
  return inside.filter((term) => !inside.some((other) => other !== term && other.includes(term)));
}

/** A longer Japanese term says more, as a pair of English words does. */
const weightOf = (term) => (ACTION.test(term) ? ACTION_WEIGHT : term.match(JAPANESE) ? term.length : 1);

const termsOf = (phrases) =>
  uniq(phrases.map(searchKey).flatMap((key) => [...englishTerms(key), ...(key.match(JAPANESE) ?? [])]));

/**
 * Indexes `{titles, keywords}` tools. The function that it gives takes keywords or a question, in English or Japanese,
 * and gives the tools that fit, the best first.
 */
export function createToolSearch(tools) {
  const entries = tools.map(({ titles, keywords }, id) => {
    const title = termsOf(titles);
    const words = termsOf([...keywords, ...titles.flatMap((each) => each.match(JAPANESE_WORD) ?? [])]);
    return { id, title, words: difference(words, title) };
  });
  const known = new Set(entries.flatMap(({ title, words }) => [...title, ...words]));
  const knownJapanese = [...known].filter((term) => term.match(JAPANESE));
  const index = new MiniSearch({ fields: ['title', 'words'], tokenize: (terms) => terms.split(',') });
  index.addAll(entries);

  /** A word that the index lacks may be misspelt or, at the query's end, still being typed. */
  function guesses(key) {
    const words = wordsOf(key);
    const unknown = (word) => word.length > 1 && !FILLER.has(word) && !known.has(stemOf(word));
    return words.filter(unknown).map((word) => {
      const begun = word === words.at(-1) && [...known].some((term) => term.startsWith(`=${word}`));
      return { queries: [`=${word}`], prefix: begun, fuzzy: !begun && Math.min(2, Math.floor((word.length - 1) / 4)) };
    });
  }

  return (text) => {
    const key = searchKey(text).trim();
    const japanese = japaneseTerms(key, knownJapanese);
    const begun = japanese.length
      ? []
      : (key.match(JAPANESE) ?? []).flatMap((run) => knownJapanese.filter((term) => term.includes(run)));
    const found = index.search(
      { queries: [...uniq([...englishTerms(key), ...japanese, ...begun]), ...guesses(key)] },
      { boost: { title: TITLE_WEIGHT }, boostTerm: weightOf, bm25: RANKING },
    );
    const fitting = found.filter(({ score }) => score >= found[0].score * SHARE_OF_BEST).map(({ id }) => tools[id]);
    const lacksQuery = (field) => (tool) => !tool[field].some((phrase) => searchKey(phrase) === key);
    return sortBy(fitting, [lacksQuery('titles'), lacksQuery('keywords')]);
  };
}
