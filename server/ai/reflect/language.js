import { eld } from 'eld/extrasmall';

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

const CHARACTERS_IN_A_WORD = 2;
// Below these a detector is guessing: "meh" is in no language, and 不安 is both Japanese and Chinese.
const FEWEST_WORDS = 3;
const FEWEST_HAN = 7;
// Slang and typos make English look a little like its neighbours, so another language must be well ahead.
const ENGLISH_MARGIN = 0.8;
const CHINESE_ONLY = /[我你很了吗嗎呢们們这這么麼没沒啊吧累烦]/;

function latinLanguage(text, words) {
  const { language, getScores } = eld.detect(text);
  const scores = getScores();
  const isEnglish = !language || (scores.en ?? 0) >= scores[language] * ENGLISH_MARGIN;
  return isEnglish || (words < FEWEST_WORDS && !/[^\P{L}a-z]/iu.test(text)) ? 'en' : language;
}

/** The ISO 639-1 code of a text's main language, or `usual` when it has no words. */
export function languageOf(typed, usual) {
  const text = typed.normalize('NFKC');
  const latinWords = count(text, /\p{sc=Latin}[\p{sc=Latin}'’]*/gu);
  const kana = count(text, /[ぁ-ヶ]/g);
  const han = count(text, /\p{sc=Han}/gu);
  const other = count(text, /[^\P{L}\p{sc=Latin}\p{sc=Han}\p{sc=Common}ぁ-ヾ]/gu);

  const most = Math.max(latinWords * CHARACTERS_IN_A_WORD, kana + han, other);
  if (most === 0) return usual;
  if (most === kana + han) return kana > 0 || (han < FEWEST_HAN && !CHINESE_ONLY.test(text)) ? 'ja' : 'zh';
  if (most === other) return eld.detect(text).language || 'und';
  return latinLanguage(text, latinWords);
}
