import sumBy from 'lodash/sumBy.js';
import { findingsOf } from './crisis/findings.js';
import { resemblesCrisis } from './crisis/resemblance.js';

const HINTS_NEEDED = 2;

function read(text) {
  const findings = findingsOf(text);
  return (
    findings.some(({ certain, passages }) => certain || passages.some(resemblesCrisis)) ||
    sumBy(findings, 'hints') >= HINTS_NEEDED
  );
}

/**
 * Whether the text suggests that its writer, or someone close to them, may be in danger: suicide, self-harm, an eating
 * disorder or abuse. It reads English, Japanese, Chinese and Korean, whatever the app's language. When in doubt it says
 * yes, since a missed crisis is far worse than a needless message.
 */
export function suggestsCrisis(text) {
  if (!text) return false;
  // A line break can end a sentence or fall in the middle of one.
  return read(text) || (text.includes('\n') && read(text.replace(/\n/g, ' ')));
}

export const concernOf = (text) => (suggestsCrisis(text) ? 'clear' : 'none');
