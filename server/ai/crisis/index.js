import { readFileSync } from 'node:fs';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { gravest } from '#domain/journal/concern.js';
import { checkText } from '#domain/journal/crisis.js';
import { modelFailed, timedOut } from '../errors.js';
import { toUnitLength } from '../models/vectors.js';
import { withShorterLimit } from '../timeLimit.js';
import { READERS, apartFrom, scoreAmong } from './score.js';

/** With many entries at once, the nuance model's queue must not use up the time of the calls that wait for it. */
const NUANCE_WAIT_MS = 6000;

/** Written by fitting/crisis/fit.js. A model's .bin has a vector for each weight, with one signed byte a number. */
const fittedFor = memoize((role) => {
  const read = (file) => readFileSync(new URL(file, import.meta.url));
  const { weights, ...rest } = JSON.parse(read('fitted.json'))[role];
  const bytes = new Int8Array(read(`${role}.bin`));
  const width = bytes.length / weights.length;
  const vectorAt = (index) => toUnitLength(bytes.subarray(index * width, (index + 1) * width));
  return { ...rest, examples: weights.map((weight, index) => ({ weight, vector: vectorAt(index) })) };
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
 * never lower. Where one is missing, fails or is too busy, the level so far stands.
 */
export async function secondOpinion(texts, { signal, ...models } = {}) {
  const checks = texts.map(checkText);
  const onDevice = gravest(checks.map(({ level }) => level));
  if (onDevice === 'clear') return onDevice;
  let passages = checks
    .flatMap((check) => check.passages)
    .map(({ text, resemblance }) => ({ text, score: resemblance }));
  for (const role of takeWhile(Object.keys(READERS), (name) => models[name])) {
    const read = (limit) => readAgain(passages, role, models[role], limit);
    try {
      passages = await (role === 'nuance' ? withShorterLimit(read, NUANCE_WAIT_MS, signal) : read(signal));
    } catch (error) {
      if (signal?.aborted || ![modelFailed().code, timedOut().code].includes(error.code)) throw error;
      break;
    }
  }
  return gravest([onDevice, ...passages.map(({ level = 'none' }) => level)]);
}
