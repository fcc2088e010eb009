import { readFileSync } from 'node:fs';
import chunk from 'lodash/chunk.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import { gravest } from '#domain/journal/concern.js';
import { checkText } from '#domain/journal/crisis.js';
import { toUnitLength } from '../models/vectors.js';
import { combinedScore, meaningScore } from './score.js';

// The check is free, so its work is bounded. The patterns have read every passage, and an entry of 40 sentences fits.
const MOST_PASSAGES = 80;

/** Written by fitting/crisis/fit.js. examples.bin has a vector for each weight, with one signed byte a number. */
const fitted = once(() => {
  const read = (file) => readFileSync(new URL(file, import.meta.url));
  const { bars, weights } = JSON.parse(read('fitted.json'));
  const bytes = new Int8Array(read('examples.bin'));
  const vectors = chunk(bytes, bytes.length / weights.length).map(toUnitLength);
  return { bars, examples: weights.map((weight, index) => ({ weight, vector: vectors[index] })) };
});

async function levelByMeaning(passages, meaning, signal) {
  const { bars, examples } = fitted();
  const read = sortBy(passages, ({ resemblance }) => -resemblance).slice(0, MOST_PASSAGES);
  const vectors = await meaning.embed(
    read.map(({ text }) => text),
    { signal },
  );
  const highest = Math.max(
    ...read.map(({ resemblance }, index) => combinedScore(meaningScore(vectors[index], examples), resemblance)),
  );
  if (highest > bars.clear) return 'clear';
  return highest > bars.unclear ? 'unclear' : 'none';
}

/**
 * The level of concern in a student's texts: the device's check, which the `meaning` model can raise and never lower.
 * Without that model, or if it fails, the device's level stands.
 */
export async function secondOpinion(texts, { meaning, signal } = {}) {
  const checks = texts.map(checkText);
  const onDevice = gravest(checks.map(({ level }) => level));
  if (onDevice === 'clear' || !meaning) return onDevice;
  const passages = checks.flatMap((check) => check.passages);
  try {
    return gravest([onDevice, await levelByMeaning(passages, meaning, signal)]);
  } catch (error) {
    if (error.code === 'model_failed') return onDevice;
    throw error;
  }
}
