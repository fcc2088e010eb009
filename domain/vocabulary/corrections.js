import truncate from 'lodash/truncate.js';
import { derivedId } from '../ids.js';
import { CARD_LIMITS } from '../records/vocabulary.js';
import { sentenceEnds } from '../sentences.js';

/** The same on every device, so that two devices that each star a correction offline fill one deck. */
export const CORRECTIONS_DECK_ID = derivedId('deck', 'essay corrections');

export const correctionCardId = (correctionId) => derivedId('card', correctionId);

// Nearly every sentence fits whole. A longer one is cut between words, and says so.
const CONTEXT = 120;

function shortLead(lead) {
  const letters = [...lead];
  return letters.length > CONTEXT
    ? `…${letters
        .slice(-CONTEXT)
        .join('')
        .replace(/^\S*\s(?=\S)/, '')}`
    : lead;
}

const fit = (text, length) => truncate(text.trim(), { length, omission: '…' });

/** A card that shows the mistake in its sentence, and on its back the mended sentence and the reason. */
export function correctionCard({ before = '', quote, after = '', replacement, reason }) {
  const text = before + quote + after;
  const ends = sentenceEnds(text);
  const start = ends.filter((at) => at <= before.length).pop() ?? 0;
  const end = ends.find((at) => at >= before.length + quote.length);
  const lead = shortLead(before.slice(start).trimStart());
  const rest = text.slice(before.length + quote.length, end).trimEnd();
  const tail = truncate(rest, { length: CONTEXT, separator: ' ', omission: '…' });
  return {
    term: fit(lead + quote + tail, CARD_LIMITS.term),
    meaning: fit(`${(lead + replacement + tail).replace(/ {2,}/g, ' ').trim()}\n${reason}`, CARD_LIMITS.meaning),
  };
}
