import uniq from 'lodash/uniq.js';
import { gravest } from './concern.js';
import { passagesOf } from './crisis/passages.js';
import { resemblanceOf, wordingScore } from './crisis/resemblance.js';
import { BARS } from './crisis/weights.js';

const HINTS_NEEDED = 2;

/** A weaker pattern is a clear sign when the fitted model agrees with it. */
const levelOfWeakSign = (passages) => (passages.some(({ resemblance }) => resemblance > 0) ? 'clear' : 'unclear');

function levelOf(passage) {
  const has = (kind) => passage.rules.some((rule) => rule.kind === kind);
  if (has('clear') || wordingScore(passage) > BARS.clear) return 'clear';
  if (has('unclear') || has('topic') || passage.combinations.length > 0) return levelOfWeakSign([passage]);
  return wordingScore(passage) > BARS.unclear ? 'unclear' : 'none';
}

const hintsIn = ({ rules }) => rules.filter(({ kind }) => kind === 'hint');

/** Hints add up over the whole text. */
function levelOfHints(passages) {
  if (uniq(passages.flatMap(hintsIn)).length < HINTS_NEEDED) return 'none';
  return levelOfWeakSign(passages.filter((passage) => hintsIn(passage).length >= HINTS_NEEDED));
}

/** `{level, passages}`: the text's level of concern, and its passages, each with its `resemblance` to a crisis line. */
export function checkText(text) {
  const passages = passagesOf(text ?? '').map((passage) => ({ ...passage, resemblance: resemblanceOf(passage) }));
  return { level: gravest([...passages.map(levelOf), levelOfHints(passages)]), passages };
}

/**
 * Whether the writer, or someone close to them, may be in danger of suicide, self-harm, an eating disorder or abuse:
 * "clear", "unclear" or "none". It reads English, Japanese, Chinese and Korean, whatever the app's language.
 */
export const concernOf = (text) => checkText(text).level;
