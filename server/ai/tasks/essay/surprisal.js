import sumBy from 'lodash/sumBy.js';
import { placed } from './corrections/draft.js';

/** What the fluency model reads before an essay, so that its first words are judged as the start of one. */
export const HEADING = 'A short essay.\n';
const ALTERNATIVES = 12;

/** The fluency model's one pass over the essay as it was written. */
export const readWith = (fluency, essay) => fluency.read(essay, { prefix: HEADING, alternatives: ALTERNATIVES });

/**
 * Gives each token of a draft's `sentences` that is still as it was written its `surprisal`, in nats, and `expected`,
 * a map from the words that the model looked for in its place to theirs.
 */
export function markSurprisal({ sentences, changes }, pieces) {
  const spans = placed(changes);
  for (const token of sentences.flatMap(({ tokens }) => tokens)) {
    if (spans.some(({ start, end }) => start < token.end && token.start < end)) continue;
    const shift = sumBy(spans, ({ end, growth }) => (end <= token.start ? growth : 0));
    const own = pieces.filter(({ start, end }) => start < token.end - shift && token.start - shift < end);
    if (own.length === 0) continue;
    const startsWord = ({ text }) => /^ [A-Za-z]/.test(text) || (token.prev.tag === 'EDGE' && /^[A-Z]/.test(text));
    token.surprisal = sumBy(own, 'surprisal');
    token.expected = new Map(
      own[0].alternatives
        .filter(startsWord)
        .map(({ text, surprisal }) => [text.trim().toLowerCase(), surprisal])
        .reverse(),
    );
  }
}
