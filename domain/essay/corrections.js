import sortBy from 'lodash/sortBy.js';
import { derivedId } from '../ids.js';
import { sentenceEnds } from '../sentences.js';

export const CHOICES = ['accepted', 'dismissed'];

export const choicesId = (gradeId) => derivedId('essayChoices', gradeId);
export const starId = (gradeId, { start }) => derivedId('savedCorrection', gradeId, start);

/** A grade's corrections in order, less any that do not quote its essay: a device can push any record. */
export function correctionsOf({ essay, corrections = [] }) {
  const usable = [];
  for (const correction of sortBy(corrections, 'start')) {
    const { start, end, quote } = correction;
    const quotesEssay = quote !== '' && end <= essay.length && essay.slice(start, end) === quote;
    if (quotesEssay && start >= (usable.at(-1)?.end ?? 0)) usable.push(correction);
  }
  return usable;
}

/** The corrections with one of these choices. `undefined` stands for those not yet decided. */
export const withChoice = (corrections, choices, ...wanted) =>
  corrections.filter(({ start }) => wanted.includes(choices[start]));

/** Each sentence that has a correction, as `{start, end, corrections}`. One that spans two sentences joins them. */
export function correctedSentences(essay, corrections) {
  const ends = sentenceEnds(essay).filter((at) => !corrections.some(({ start, end }) => start < at && at < end));
  return ends.flatMap((to, index) => {
    const from = ends[index - 1] ?? 0;
    const inside = corrections.filter(({ start }) => start >= from && start < to);
    if (!inside.length) return [];
    const sentence = essay.slice(from, to);
    const start = Math.min(to - sentence.trimStart().length, inside[0].start);
    const end = Math.max(from + sentence.trimEnd().length, inside.at(-1).end);
    return [{ start, end, corrections: inside }];
  });
}

/** A stretch of the essay cut into `{start, text, correction?}`, where a correction's text is its quote. */
export function markedPieces(essay, { start = 0, end = essay.length, corrections }) {
  const plain = (from, to) => (to > from ? [{ start: from, text: essay.slice(from, to) }] : []);
  return [
    ...corrections.flatMap((correction, index) => [
      ...plain(corrections[index - 1]?.end ?? start, correction.start),
      { start: correction.start, text: correction.quote, correction },
    ]),
    ...plain(corrections.at(-1)?.end ?? start, end),
  ];
}

/**
 * A correction with the rest of its sentence, `before` and `after`. The sentence's other corrections are made there,
 * unless dismissed, so that a saved example holds one error and teaches no others.
 */
export function inSentence(essay, corrections, choices, correction) {
  const sentence = correctedSentences(essay, corrections).find(({ end }) => end >= correction.end);
  const pieces = markedPieces(essay, sentence);
  const mended = (side) =>
    side
      .map((piece) =>
        piece.correction && choices[piece.start] !== 'dismissed' ? piece.correction.replacement : piece.text,
      )
      .join('');
  const at = pieces.findIndex(({ start }) => start === correction.start);
  const { quote, replacement, reason, kind } = correction;
  return { before: mended(pieces.slice(0, at)), quote, after: mended(pieces.slice(at + 1)), replacement, reason, kind };
}
