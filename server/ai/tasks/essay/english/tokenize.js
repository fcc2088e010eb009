import groupBy from 'lodash/groupBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { sentenceEnds } from '#domain/sentences.js';

const ADDRESS =
  /(?:https?:\/\/|www\.)\S*[\w/]|[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+|[\w-]{1,63}(?:\.(?:com|org|net|edu|gov|io|co|jp|uk|js))+\b/u;
const ABBREVIATION =
  /(?:[A-Za-z]\.){2,}|(?:[A-Z]\.)+[A-Z]\b|\b(?:Mrs?|Ms|Dr|Prof|St|Mt|Jr|Co|Inc|Ltd|No(?=\. ?\d)|vs|approx)\./u;
const NUMBER = /[$£€¥]?\d+(?:[.,:/]\d+)*(?:%|\p{L}*)(?:-[\p{L}\d]+)*/u;
const CLITIC = /(?<=\p{L})['’´`](?:s|m|re|ve|ll|d)\b/u;
const WORD = /[Ll]et['’´`]s\b|\p{L}[\p{L}\p{M}\d]*(?:-[\p{L}\d]+|['’´`](?!(?:s|m|re|ve|ll|d)\b)\p{L}+)*/u;
const TOKEN = new RegExp(
  [ADDRESS, ABBREVIATION, NUMBER, CLITIC, WORD, /[.!?]+|\S/u].map((part) => part.source).join('|'),
  'gu',
);

const STOP = /^[.!?。！？．]+$/;

/** Words, numbers and marks as `{text, word, start, end}`, where `word` is in lower case with a straight apostrophe. */
export const tokenize = (text) =>
  [...text.matchAll(TOKEN)].map(({ 0: piece, index }) => ({
    text: piece,
    word: piece.toLowerCase().replace(/[’´`]/g, "'"),
    start: index,
    end: index + piece.length,
  }));

export const isStop = (token) => STOP.test(token.text);

/** The text's sentences, each a list of tokens. */
export function tokensBySentence(text) {
  const ends = sentenceEnds(text);
  return Object.values(groupBy(tokenize(text), ({ start }) => sortedLastIndex(ends, start)));
}
