import { diffArrays } from 'diff';

// Japanese and Chinese have no spaces, so there each character is compared, and elsewhere each word.
const TOKEN = /[\u3000-\u9fff]|(?:(?![\u3000-\u9fff])[\p{L}\p{M}\p{N}'’])+|\s+|[^]/gu;
// The work grows with the square of the edits, and past this many a diff is too tangled to read anyway.
const MOST_EDITS = 600;

export const tokensOf = (text) => text.match(TOKEN) ?? [];

/**
 * What changed between two texts, in reading order: `{same}` or `{removed, added}`. Changes that only a space
 * parts are joined, so that a rewritten phrase reads as a phrase.
 */
export function changesBetween(before, after) {
  const parts = diffArrays(tokensOf(before), tokensOf(after), { maxEditLength: MOST_EDITS });
  if (!parts) return [{ removed: before, added: after }];

  const changes = [];
  parts.forEach(({ value, added, removed }, index) => {
    const text = value.join('');
    const isGap = text === ' ' && index > 0 && index < parts.length - 1;
    if (!added && !removed && !isGap) {
      changes.push({ same: text });
      return;
    }
    if (changes.at(-1)?.removed === undefined) changes.push({ removed: '', added: '' });
    if (!added) changes.at(-1).removed += text;
    if (!removed) changes.at(-1).added += text;
  });
  return changes;
}
