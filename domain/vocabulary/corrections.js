import truncate from 'lodash/truncate.js';
import { derivedId } from '../ids.js';
import { CARD_LIMITS } from '../records/vocabulary.js';

/** The same on every device, so that two devices that each star a correction offline fill one deck. */
export const CORRECTIONS_DECK_ID = derivedId('deck', 'essay corrections');

export const correctionCardId = (correctionId) => derivedId('card', correctionId);

// Enough of the sentence on each side to see the mistake, and short enough for a card.
const CONTEXT_WORDS = 8;
const words = (text) => text.split(/(?=\s\S)/);

function leadUpTo(before) {
  const sentence = before.split(/[.!?]\s|[。\n]/).pop();
  return words(sentence).slice(-CONTEXT_WORDS).join('');
}

function restOf(after) {
  const [sentence] = /^[^.!?。\n]*[.!?。]?/.exec(after);
  return words(sentence).slice(0, CONTEXT_WORDS).join('');
}

const fit = (text, length) => truncate(text.trim(), { length, omission: '…' });

/** A card that shows the mistake in its sentence, and on its back the mended sentence and the reason. */
export function correctionCard({ before = '', quote, after = '', replacement, reason }) {
  const lead = leadUpTo(before);
  const tail = restOf(after);
  return {
    term: fit(lead + quote + tail, CARD_LIMITS.term),
    meaning: fit(`${(lead + replacement + tail).replace(/ {2,}/g, ' ').trim()}\n${reason}`, CARD_LIMITS.meaning),
  };
}
