import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isWordToken } from '../english/contentWords.js';
import { isWord } from '../english/dictionary.js';
import { isFunctionWord } from '../english/functionWords.js';
import { findBefore } from '../english/phrases.js';
import { shareOf } from '../english/wordnet.js';

// In nats.
const MOST = 14;
const SHOCKING = 9;

/** Some words of the usual kind are added, so that a short text is not judged by one or two. */
const USUAL_WORDS = 12;
const average = (tokens, valueOf, usual) =>
  (sumBy(tokens, valueOf) + USUAL_WORDS * usual) / (tokens.length + USUAL_WORDS);

/** The flow of an ordinary essay with no errors. */
export const USUAL_FLOW = {
  functionSurprisal: 2.3,
  contentFit: 4.1,
  contentSurprisal: 5,
  nounSurprisal: 5,
  shocks: 0.1,
};

const capped = ({ surprisal }) => Math.min(MOST, surprisal);

/** How much likelier a word is where it stands than in English at large. A rare word that is apt does well. */
const fitOf = (token) => Math.min(MOST, -Math.log(shareOf(token.word))) - capped(token);

/**
 * How the sentences read to the fluency model. Names and loans are left out, as is each error that a rule found and
 * the word after it, so that this measures what the rules missed.
 */
export function flowOf(sentences) {
  const words = sentences
    .flatMap(({ tokens }) => tokens)
    .filter((token) => isWordToken(token) && token.tag !== 'NAME' && isWord(token.word))
    .filter(({ surprisal, prev }) => surprisal !== undefined && (prev.tag === 'EDGE' || prev.surprisal !== undefined));
  const small = words.filter(({ word, prev }) => isFunctionWord(word) && prev.tag !== 'EDGE');
  const content = words.filter(({ word }) => !isFunctionWord(word));
  const fresh = uniqBy(content, 'word');
  // A sentence may turn to any subject, so only the words that something in it has led up to show whether it makes sense.
  const led = fresh.filter(
    (token) => findBefore(token, (one) => isWordToken(one) && !isFunctionWord(one.word)).tag !== 'EDGE',
  );
  const measured = {
    functionSurprisal: [small, capped],
    contentFit: [fresh, fitOf],
    contentSurprisal: [led, capped],
    nounSurprisal: [led.filter(({ tag }) => tag === 'N'), capped],
    shocks: [led, ({ surprisal }) => Number(surprisal > SHOCKING)],
  };
  return mapValues(measured, ([tokens, valueOf], name) => average(tokens, valueOf, USUAL_FLOW[name]));
}
