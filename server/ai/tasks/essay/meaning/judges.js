import { readFileSync } from 'node:fs';
import sum from 'lodash/sum.js';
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

export const chanceOf = (judge, features) => 1 / (1 + Math.exp(-oddsOf(judge, features)));
