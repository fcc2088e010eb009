import sortBy from 'lodash/sortBy.js';
import { applyCorrections, countWords } from '#domain/essay/grading.js';
import { asTyped } from '#domain/essay/pasted.js';
import { sentencesOf } from '#domain/sentences.js';
import { withoutOverlaps } from '../corrections/draft.js';
import { isWorthRewriting } from './rewrite.js';

const MOST_SENTENCES = 40;
const CHARACTERS_OF_CONTEXT = 120;
const WORDS_PER_ERROR_IF_ACCURATE = 50;

/** For each character of the revision, where it is in the essay, or null if a correction put it there. */
const placesInEssay = (essay, corrections) =>
  corrections.reduceRight(
    (places, { start, end, replacement }) =>
      places.toSpliced(start, end - start, ...Array(replacement.length).fill(null)),
    [...Array(essay.length).keys()],
  );

/**
 * Each sentence of the revision as `{text, before, places, isAccurate}`: `places[i]` is where `text[i]` is in the essay,
 * or null. The last says whether the grade found few errors in the essay.
 */
export function sentencesToRead({ essay }, { corrections }) {
  // This thread has no dictionary, and a hyphen that is left in looks like an error.
  const { text: whole, sources } = asTyped(applyCorrections(essay, corrections));
  const places = placesInEssay(essay, corrections);
  const isAccurate = corrections.length * WORDS_PER_ERROR_IF_ACCURATE < countWords(essay);
  return sentencesOf(whole)
    .filter(({ text }) => isWorthRewriting(text))
    .slice(0, MOST_SENTENCES)
    .map(({ start, end, text }) => ({
      text,
      isAccurate,
      before: whole.slice(Math.max(0, start - CHARACTERS_OF_CONTEXT), start),
      places: sources.slice(start, end).map(([from]) => places[from]),
    }));
}

/** The grade with each sentence's new corrections. The earlier ones stay just as they were. */
export function withCloseReading(result, found, { essay }) {
  const late = found
    .flatMap((corrections) => corrections ?? [])
    .map((correction) => ({ ...correction, quote: essay.slice(correction.start, correction.end), late: true }));
  const corrections = sortBy(withoutOverlaps([...result.corrections, ...late]), 'start');
  return { ...result, corrections, revision: applyCorrections(essay, corrections) };
}
