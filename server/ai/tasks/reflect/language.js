import { LANGUAGES } from '#domain/languages.js';
import { fitted } from './reading/chances.js';
import { stemsOf } from './words/english/terms.js';

const CHARACTERS_IN_A_WORD = 2;
// Below these there is too little to go by: "meh" is in no language, and 不安 is both Japanese and Chinese.
const FEWEST_LETTERS = 8;
const FEWEST_HAN = 7;
const CHINESE_ONLY = /[我你很了吗嗎呢们們这這么麼没沒啊吧累烦]/;

const PLAINLY_ENGLISH = 0.75;
const DETECTED = 0.62;
const LEAD_OVER_ENGLISH = 0.35;

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** Jargon and slang are in no dictionary, so this script is English unless it is plainly something else. */
async function latinLanguageOf(text) {
  const words = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/\p{sc=Latin}+/gu);
  const isKnown = (word) => /^[a-z]+$/.test(word) && Object.hasOwn(fitted().feeling.words, stemsOf(word)[0].term);
  const knownShare = words.filter(isKnown).length / words.length;
  if (knownShare >= PLAINLY_ENGLISH || words.join('').length < FEWEST_LETTERS) return 'en';

  // It takes 80 MB, which a server whose students all write English or Japanese seldom needs.
  const { eld } = await import('eld/extrasmall');
  const found = eld.detect(text);
  const { [found.language]: score = 0, en = 0 } = found.getScores();
  if (score < DETECTED || score - en <= LEAD_OVER_ENGLISH * knownShare) return 'en';
  return LANGUAGES.includes(found.language) ? found.language : 'und';
}

/** A text's main language: one of `LANGUAGES`, "zh", "ko", "und" for any other, or `usual` when it has no words. */
export async function languageOf(typed, usual) {
  const text = typed.normalize('NFKC');
  const latin = count(text, /\p{sc=Latin}[\p{sc=Latin}'’]*/gu) * CHARACTERS_IN_A_WORD;
  const kana = count(text, /[ぁ-ヶ]/g);
  const han = count(text, /\p{sc=Han}/gu);
  const other = count(text, /[^\P{L}\p{sc=Latin}\p{sc=Han}\p{sc=Common}ぁ-ヾ]/gu);

  const most = Math.max(latin, kana + han, other);
  if (most === 0) return usual;
  if (most === kana + han) return kana > 0 || (han < FEWEST_HAN && !CHINESE_ONLY.test(text)) ? 'ja' : 'zh';
  if (most === other) return /\p{sc=Hangul}/u.test(text) ? 'ko' : 'und';
  return latinLanguageOf(text);
}
