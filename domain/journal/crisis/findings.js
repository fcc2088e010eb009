import { chinese } from './chinese.js';
import { english } from './english.js';
import { japanese } from './japanese.js';
import { korean } from './korean.js';

const LANGUAGES = [english, japanese, chinese, korean];

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SENTENCE_END = /[。!?;\r\n]|\.(?!\w)/;

/** What each language's check makes of the text. */
export function findingsOf(text) {
  const sentences = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .split(SENTENCE_END)
    .map((sentence) => sentence.split(/\s/).filter(Boolean).join(' '))
    .filter(Boolean);
  return LANGUAGES.map((check) => check(sentences));
}
