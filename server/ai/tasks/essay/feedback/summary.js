import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { TRAITS, bandOf } from '#domain/essay/grading.js';
import { has, isUnreadable } from './comments.js';

const CLEAR_GAP = 8;

/** When padding has been left out, to add that little remains would only puzzle someone who wrote a page. */
export const worthTelling = (notices) =>
  notices.filter(({ kind, min }) => kind !== 'tooShort' || min || !notices.some(({ quote }) => quote));

export const noticesOn = ({ notices, words, relevance }, { say, quote, quoteAll }) =>
  notices.map(({ kind, min, max, quote: sentence = '' }) => ({
    kind,
    text: say(`notices.${kind === 'tooShort' && !min ? 'veryShort' : kind}`, {
      words,
      min,
      max,
      quote: quote(sentence),
      missed: quoteAll(relevance.missed.slice(0, 3).map(({ text }) => text)),
    }),
  }));

/** The paragraph at the head of a result. */
export function summaryOf(reading, { groups }, { say, quote, join }) {
  const { score, traits, notices, changes } = reading;
  if (isUnreadable(reading)) return say('summary.unreadable');
  const [best, worst] = [maxBy, minBy].map((pick) => pick(TRAITS, (trait) => traits[trait]));
  const heldDown =
    has(notices, 'offTopic', 'repeated', 'wordList') ||
    notices.some(({ kind, share }) => kind !== 'tooShort' && share > 0.3);
  const [{ kind, from, to } = {}] = groups;
  return join(
    say(heldDown ? 'summary.heldDown' : has(notices, 'tooShort') ? 'summary.short' : `summary.${bandOf(score)}`),
    traits[best] - traits[worst] >= CLEAR_GAP &&
      say(score < 55 ? 'summary.weakest' : 'summary.traits', {
        best: say(`traits.${best}`),
        worst: say(`traits.${worst}`),
      }),
    kind
      ? say(changes.length > 1 ? 'summary.corrections' : 'summary.correction', {
          count: changes.length,
          from: quote(from),
          to: quote(to),
        })
      : changes.length === 0 && say('summary.noCorrections'),
  );
}
