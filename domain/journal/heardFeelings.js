// The feelings that a reflection heard, and how a student puts them right. Entries and reflections are records' `data`.
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import { feelingsOf, isOutdated } from '../records/reflection.js';

/** Beside feelings that were named, this many others are a tap away. */
const ALTERNATIVES = 2;

/** Whether a reflection named no feeling and offered some instead. */
export const asksForFeeling = ({ feelings = [], offeredFeelings = [] }) =>
  feelings.length === 0 && offeredFeelings.length > 0;

/** The feelings to tap under a reflection. Where the student picked their own, there is no guess to put right. */
export function feelingsToTap(entry, reflection) {
  const { feelings = [], offeredFeelings = [], chosenFeelings = [] } = reflection;
  if (asksForFeeling(reflection)) return union(offeredFeelings, chosenFeelings);
  if (entry.feelings?.length || feelings.length === 0) return chosenFeelings;
  return union(feelings, offeredFeelings.slice(0, ALTERNATIVES), chosenFeelings);
}

/** The `chosenFeelings` after a tap. The first tap on another feeling replaces the guess; any other ticks or unticks. */
export function chosenAfterTap(reflection, feeling) {
  const current = feelingsOf(reflection);
  return reflection.chosenFeelings || current.includes(feeling) ? xor(current, [feeling]) : [feeling];
}

/** Whether the student has told it a feeling that it had not heard, so that a new reflection would differ. */
export const hasNewFeelings = ({ feelings = [], chosenFeelings = [] }) =>
  chosenFeelings.some((feeling) => !feelings.includes(feeling));

/** What Looking back counts for an entry: the student's own word, or else what a current reflection named. */
export function countedFeelings(entry, reflection) {
  if (entry.feelings?.length || reflection?.chosenFeelings) return union(entry.feelings, reflection?.chosenFeelings);
  return reflection && !isOutdated(reflection, entry) ? feelingsOf(reflection) : [];
}
