import deburr from 'lodash/deburr.js';

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** The length that every limit counts: Unicode code points. */
export const textLength = (text) => text.replace(SURROGATE_PAIRS, '_').length;

/** Two names are the same name when their keys match. Upper then lower case folds "ß" and "ς" too. */
export const nameKey = (name) => name.normalize('NFKC').trim().toUpperCase().toLowerCase();

/** What a search compares: width, letter case, accents, curly quotes and the two kana scripts make no difference. */
export const searchKey = (text) =>
  deburr(text.normalize('NFKD'))
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));

export const searchTerms = (query) => searchKey(query).split(/\s+/).filter(Boolean);

/** Gives the `searchKey` of a record's `wordsOf`. A record is never changed in place, so each is folded only once. */
export function searchKeysBy(wordsOf) {
  const keys = new WeakMap();
  return (record) => keys.get(record) ?? keys.set(record, searchKey(wordsOf(record))).get(record);
}

/** Whether a `searchKey` contains every one of the `searchTerms`. */
export const hasTerms = (key, terms) => terms.every((term) => key.includes(term));
