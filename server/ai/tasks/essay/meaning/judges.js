import { readFileSync } from 'node:fs';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { closeness } from '../../../models/vectors.js';

export const JUDGES_FILE = new URL('judges.json', import.meta.url);

/** Logistic regressions, by name, as `{bias, weights}`. fitting/essay/fitMeaning.js writes them. */
export const JUDGES = JSON.parse(readFileSync(JUDGES_FILE, 'utf8')).judges;

/** A judge's log odds, from named features or from a text's vector. */
export const oddsOf = ({ bias, weights }, features) =>
  bias +
  (Array.isArray(weights)
    ? closeness(weights, features)
    : sum(Object.entries(weights).map(([name, weight]) => weight * features[name])));

export const asChance = (odds) => 1 / (1 + Math.exp(-odds));

export const chanceOf = (judge, features) => asChance(oddsOf(judge, features));

/** A Map of amounts: a sentence's words, its pairs of words, and above all how it starts. */
export function termsOf(text) {
  const words = text.toLowerCase().match(/[a-z']+|[?!]/g) ?? [];
  return new Map([
    ...words.map((word) => [word, 0.35]),
    ...words.slice(1).map((word, at) => [`${words[at]} ${word}`, 0.25]),
    ...[1, 2].map((count) => [`${count}:${words.slice(0, count).join(' ')}`, 1]),
  ]);
}

/** The log odds of a judge that weighs a sentence's `terms` beside its vector. */
export const oddsOfSentence = ({ terms, ...judge }, { text, vector }) =>
  oddsOf(judge, vector) +
  sumBy([...termsOf(text)], ([term, amount]) => (Object.hasOwn(terms, term) ? terms[term] * amount : 0));
