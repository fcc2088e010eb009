import { HEADING } from '../surprisal.js';

const WORDS_OF_CONTEXT = 12;

/** The last words before a sentence, for the model to read first. */
const contextOf = (text, { start }) =>
  HEADING + text.slice(0, start).trim().split(/\s+/).slice(-WORDS_OF_CONTEXT).join(' ');

/**
 * How much likelier, in nats, each edit makes the sentence from `start` to `end` of `text`. Little changes more than a
 * few words after an edit, and every word read takes time, so the reading stops there.
 */
export async function gainsOf(edits, text, sentence, fluency, wordsAfter = 4) {
  if (edits.length === 0) return [];
  const prefix = contextOf(text, sentence);
  const ahead = new RegExp(`^\\S*(?: \\S+){0,${wordsAfter}}`);
  const lead = prefix === HEADING ? '' : ' ';
  const variants = edits.flatMap(({ start, end, replacement }) => {
    const [head, tail] = [lead + text.slice(sentence.start, start), text.slice(end, sentence.end).match(ahead)[0]];
    return [head + text.slice(start, end) + tail, head + replacement + tail];
  });
  const surprisals = await fluency.score(variants, { prefix });
  return edits.map((_edit, at) => surprisals[2 * at] - surprisals[2 * at + 1]);
}
