import { english } from './english/index.js';
import englishFit from './english/weights.json' with { type: 'json' };

const CHARACTERS_IN_A_WORD = 2;
// Below these there is too little to go by: "meh" is in no language, and 不安 is both Japanese and Chinese.
const FEWEST_WORDS = 3;
const FEWEST_HAN = 7;
const CHINESE_ONLY = /[我你很了吗嗎呢们們这這么麼没沒啊吧累烦]/;

// The fitted model's words serve as a dictionary: a general detector costs the server 50 MB, and misreads slang.
const ENGLISH_STEMS = new Set(Object.values(englishFit.models).flatMap(Object.keys));
const LEAST_ENGLISH = 0.4;

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

function isEnglish(text) {
  const words = english.plain(text).match(/\p{sc=Latin}+/gu);
  const isPlain = (word) => /^[a-z]+$/.test(word);
  if (words.length < FEWEST_WORDS) return words.every(isPlain);
  const isKnown = (word) =>
    english.subjects.test(word) ||
    english.termsOf(word).some(({ term, valence }) => valence || ENGLISH_STEMS.has(term));
  return words.filter((word) => isPlain(word) && isKnown(word)).length > words.length * LEAST_ENGLISH;
}

/** A text's main language: "en", "ja", "zh", "ko", "und" for any other, or `usual` when it has no words. */
export function languageOf(typed, usual) {
  const text = typed.normalize('NFKC');
  const latin = count(text, /\p{sc=Latin}[\p{sc=Latin}'’]*/gu) * CHARACTERS_IN_A_WORD;
  const kana = count(text, /[ぁ-ヶ]/g);
  const han = count(text, /\p{sc=Han}/gu);
  const other = count(text, /[^\P{L}\p{sc=Latin}\p{sc=Han}\p{sc=Common}ぁ-ヾ]/gu);

  const most = Math.max(latin, kana + han, other);
  if (most === 0) return usual;
  if (most === kana + han) return kana > 0 || (han < FEWEST_HAN && !CHINESE_ONLY.test(text)) ? 'ja' : 'zh';
  if (most === other) return /\p{sc=Hangul}/u.test(text) ? 'ko' : 'und';
  return isEnglish(text) ? 'en' : 'und';
}
