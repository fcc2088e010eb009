import { derivedId } from '../../ids.js';
import { applyCorrections, TRAITS } from '../grading.js';

/** Corrections from `[quote, replacement, kind]`, each at the quote's first place after the one before. */
export function correctionsIn(essay, edits) {
  let end = 0;
  return edits.map(([quote, replacement, kind = 'grammar']) => {
    const start = essay.indexOf(quote, end);
    end = start + quote.length;
    return { start, end, quote, replacement, kind, reason: `Write "${replacement}".` };
  });
}

/** The `number`th grade of a history. `revises` is the number of the attempt before it. */
export function gradeRecord(number, { essay = 'An essay.', edits = [], score = 60, revises, ...fields } = {}) {
  const corrections = correctionsIn(essay, edits);
  const createdAt = new Date(Date.UTC(2026, 2, number)).toISOString();
  return {
    type: 'essayGrade',
    id: derivedId('grade', number),
    updatedAt: createdAt,
    data: {
      prompt: '',
      essay,
      score,
      createdAt,
      corrections,
      revision: applyCorrections(essay, corrections),
      traits: Object.fromEntries(TRAITS.map((key, index) => [key, { score: score + index, comment: `On ${key}.` }])),
      previousId: revises ? derivedId('grade', revises) : null,
      engine: 'built-in',
      ...fields,
    },
  };
}
