import { closeness, toUnitLength } from '../models/vectors.js';

/** A passage that is like no known line is an ordinary one. */
export const BASE_SCORE = -0.5;

/**
 * For each model, in the order in which they read: how quickly likeness falls, how much the score of the reading before
 * it counts, since they miss different lines, and how many passages it reads. The check is free, so its work is bounded.
 */
export const READERS = {
  meaning: { sharpness: 2.5, shareOfEarlier: 0.16, mostPassages: 80 },
  nuance: { sharpness: 1.5, shareOfEarlier: 0.3, mostPassages: 6 },
};

/** A vector without what all texts have in common, which is most of each of the nuance model's. */
export const apartFrom = (centre, vector) => toUnitLength(vector.map((value, at) => value - centre[at]));

/** 1 for two passages that mean the same, falling quickly as they differ. */
export const likeness = (a, b, { sharpness }) => Math.exp(sharpness * (closeness(a, b) - 1));

/** `examples` are `{vector, weight}`, with a positive weight for a crisis line and a negative one for any other. */
export const scoreAmong = (examples, vector, reader) =>
  examples.reduce((sum, example) => sum + example.weight * likeness(vector, example.vector, reader), BASE_SCORE);
