import { apartFromSubject } from '../../server/ai/tasks/essay/meaning/order.js';
import { fitOnSentences } from './regressions.js';

const FEWEST_SENTENCES = 4;

/** The judges of a sentence's place in its essay, from the readings of essays that are in order. */
export function fitPlaces(readings) {
  const sentences = readings
    .filter((read) => read.sentences.length >= FEWEST_SENTENCES)
    .flatMap((read) => apartFromSubject(read).map((one, at, all) => ({ ...one, place: at / (all.length - 1) })));
  const fit = (rows, isPositive) => fitOnSentences(rows.map((row) => ({ ...row, isPositive: isPositive(row.place) })));
  return {
    opens: fit(sentences, (place) => place === 0),
    closes: fit(sentences, (place) => place === 1),
    comesLate: fit(
      sentences.map((row) => ({ ...row, weight: Math.abs(row.place - 0.5) })),
      (place) => place > 0.5,
    ),
  };
}

/** The judge of a sentence that says nothing, from essays `{read, kind?, weight?}`. */
export const fitFiller = (essays) =>
  fitOnSentences(
    essays.flatMap(({ read, kind, weight = 1 }) =>
      read.sentences.map(({ text }, at) => ({
        text,
        vector: read.vectors[at],
        isPositive: kind === 'padding',
        weight,
      })),
    ),
  );
