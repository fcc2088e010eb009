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
const CLOSER = /^["'”’)\]]$/;

/** Words, numbers and marks as `{text, word, start, end}`, where `word` is in lower case with a straight apostrophe. */
export const tokenize = (text) =>
  [...text.matchAll(TOKEN)].map(({ 0: piece, index }) => ({
    text: piece,
    word: piece.toLowerCase().replace(/[’´`]/g, "'"),
    start: index,
    end: index + piece.length,
  }));

export const isStop = (token) => STOP.test(token.text);

/** A line break ends a sentence, as after "Dear Ms Sato," or a title, unless the text was only wrapped there. */
function endsBefore(token, sentence, text) {
  const last = sentence.at(-1);
  const gap = text.slice(last.end, token.start);
  if (gap.includes('\n') && (/^\P{Ll}/u.test(token.text) || /\n\s*\n/.test(gap))) return true;
  if (CLOSER.test(token.text) && gap === '') return false;
  if (CLOSER.test(last.text) && sentence.length > 1) return isStop(sentence.at(-2)) && /^\p{Lu}/u.test(token.text);
  const mayGoOn = last.text.startsWith('..') || sentence.at(-2)?.word === 'etc';
  return isStop(last) && (!mayGoOn || /^\p{Lu}/u.test(token.text));
}

/** The text's sentences, each a list of tokens. */
export function sentencesOf(text) {
  const sentences = [];
  for (const token of tokenize(text)) {
    if (sentences.length === 0 || endsBefore(token, sentences.at(-1), text)) sentences.push([]);
    sentences.at(-1).push(token);
  }
  return sentences;
}
