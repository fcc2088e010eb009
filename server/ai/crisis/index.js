import { readFileSync } from 'node:fs';
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { gravest } from '#domain/journal/concern.js';
import { checkText } from '#domain/journal/crisis.js';
import { toUnitLength } from '../models/vectors.js';
import { READERS, apartFrom, scoreAmong } from './score.js';

/** Written by fitting/crisis/fit.js. A model's .bin has a vector for each weight, with one signed byte a number. */
const fittedFor = memoize((role) => {
  const read = (file) => readFileSync(new URL(file, import.meta.url));
  const { weights, ...rest } = JSON.parse(read('fitted.json'))[role];
  const bytes = new Int8Array(read(`${role}.bin`));
  const vectors = chunk(bytes, bytes.length / weights.length).map(toUnitLength);
  return { ...rest, examples: weights.map((weight, index) => ({ weight, vector: vectors[index] })) };
});

/** The passages, `{text, score, level?}`, with a new score and level for those that were the most worrying. */
async function readAgain(passages, role, model, signal) {
  const [reader, { bars, centre, examples }] = [READERS[role], fittedFor(role)];
  const sorted = sortBy(passages, ({ score }) => -score);
  const chosen = sorted.slice(0, reader.mostPassages);
  const vectors = await model.embed(
    chosen.map(({ text }) => text),
    { signal },
  );
  const read = chosen.map(({ text, score: earlier }, at) => {
    const score = scoreAmong(examples, apartFrom(centre, vectors[at]), reader) + reader.shareOfEarlier * earlier;
    return { text, score, level: ['clear', 'unclear'].find((level) => score > bars[level]) ?? 'none' };
  });
  return [...read, ...sorted.slice(chosen.length).filter(({ level }) => level)];
}

/**
 * The level of concern in a student's texts: the device's check, which the `meaning` and `nuance` models can raise and
 * never lower. Where one is missing or fails, the level so far stands.
 */
export async function secondOpinion(texts, { signal, ...models } = {}) {
  const checks = texts.map(checkText);
  const onDevice = gravest(checks.map(({ level }) => level));
  if (onDevice === 'clear') return onDevice;
  let passages = checks
    .flatMap((check) => check.passages)
    .map(({ text, resemblance }) => ({ text, score: resemblance }));
  try {
    for (const role of takeWhile(Object.keys(READERS), (name) => models[name]))
      passages = await readAgain(passages, role, models[role], signal);
  } catch (error) {
    if (error.code !== 'model_failed') throw error;
  }
  return gravest([onDevice, ...passages.map(({ level = 'none' }) => level)]);
}
