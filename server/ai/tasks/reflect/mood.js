import uniq from 'lodash/uniq.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { REFLECTION_LIMITS } from '#domain/records/reflection.js';

export const isLowMood = (mood) => Boolean(mood) && mood <= 2;
export const isGoodMood = (mood) => mood >= 4;

/** The student's own picks come before what was `read` from the text, and on a bad day nothing pleasant leads. */
export function orderFeelings({ picked, read, isBadDay }) {
  const all = uniq([...read.filter((feeling) => picked.includes(feeling)), ...picked, ...read]);
  const hard = all.filter(isHard);
  const pleasant = all.filter((feeling) => isPleasant(feeling) && (hard.length > 0 || picked.includes(feeling)));
  return (isBadDay ? [...hard, ...pleasant] : all).slice(0, REFLECTION_LIMITS.feelings);
}
