import { closeness } from '../models/vectors.js';

/** A passage that is like no known line is an ordinary one. */
export const BASE_SCORE = -0.5;

const SHARPNESS = 2.5;
const WORDING_SHARE = 0.16;

/** 1 for two passages that mean the same, falling quickly as they differ. */
export const likeness = (a, b) => Math.exp(SHARPNESS * (closeness(a, b) - 1));

/** `examples` are `{vector, weight}`, with a positive weight for a crisis line and a negative one for any other. */
export const meaningScore = (vector, examples) =>
  examples.reduce((sum, example) => sum + example.weight * likeness(vector, example.vector), BASE_SCORE);

/** The meaning and the wording miss different lines, so both count. */
export const combinedScore = (byMeaning, resemblance) => byMeaning + WORDING_SHARE * resemblance;
