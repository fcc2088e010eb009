import truncate from 'lodash/truncate.js';
import { derivedId } from '../ids.js';
import { CARD_LIMITS } from '../records/vocabulary.js';

/** The same on every device, so that two devices that each star a correction offline fill one deck. */
export const CORRECTIONS_DECK_ID = derivedId('deck', 'essay corrections');

export const correctionCardId = (correctionId) => derivedId('card', correctionId);

// Nearly every sentence fits whole. A longer one is cut between words, and says so.
const CONTEXT = 120;

function leadUpTo(before) {
  const lead = before.split(/[.!?]\s|[。\n]/).pop();
  const letters = [...lead];
  return letters.length > CONTEXT
    ? `…${letters
        .slice(-CONTEXT)
        .join('')
        .replace(/^\S*\s(?=\S)/, '')}`
    : lead;
}

function restOf(after) {
  const [rest] = /^[^.!?。\n]*[.!?。]?/.exec(after);
  return truncate(rest, { length: CONTEXT, separator: ' ', omission: '…' });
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
