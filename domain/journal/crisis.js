import sumBy from 'lodash/sumBy.js';
import { chinese } from './crisis/chinese.js';
import { english } from './crisis/english.js';
import { japanese } from './crisis/japanese.js';
import { korean } from './crisis/korean.js';

const LANGUAGES = [english, japanese, chinese, korean];
const HINTS_NEEDED = 2;

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SENTENCE_END = /[。!?;\r\n]|\.(?!\w)/;

const sentencesOf = (text) =>
  text
    .split(SENTENCE_END)
    .map((sentence) => sentence.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

function read(text) {
  const sentences = sentencesOf(text);
  const findings = LANGUAGES.map((check) => check(sentences));
  return findings.some(({ certain }) => certain) || sumBy(findings, 'hints') >= HINTS_NEEDED;
}

/**
 * Whether the text suggests that its writer, or someone close to them, may be in danger: suicide, self-harm, an eating
 * disorder or abuse. It reads English, Japanese, Chinese and Korean, whatever the app's language. When in doubt it says
 * yes, since a missed crisis is far worse than a needless message.
 */
export function suggestsCrisis(text) {
  const plain = (text ?? '').normalize('NFKC').toLowerCase().replace(INVISIBLE, '');
  // A line break can end a sentence or fall in the middle of one.
  return read(plain) || (plain.includes('\n') && read(plain.replace(/\n/g, ' ')));
}
