import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { MEANING_NOTICES, TRAITS, bandOf } from '#domain/essay/grading.js';
import { awkwardnessOf } from '../scoring/score.js';
import { has, isUnreadable } from './comments.js';

const CLEAR_GAP = 8;
const HARD_TO_FOLLOW = 0.7;

/** When padding has been left out, to add that little remains would only puzzle someone who wrote a page. */
export const worthTelling = (notices) =>
  notices.filter(({ kind, min }) => kind !== 'tooShort' || min || !notices.some(({ quote }) => quote));

/** What fills the slots of a notice or a step about meaning. */
export const meaningValues = ({ meaning }, { say, quote, list }) => ({
  subject: quote(meaning?.subject ?? ''),
  parts: list((meaning?.missing ?? []).map((part) => say(`parts.${part}`))),
});

export const noticesOn = (reading, voice) =>
  reading.notices.map(({ kind, min, max, quote = '' }) => ({
    kind,
    text: voice.say(`notices.${kind === 'tooShort' && !min ? 'veryShort' : kind}`, {
      words: reading.words,
      min,
      max,
      quote: voice.quote(quote),
      ...meaningValues(reading, voice),
    }),
  }));

function verdictOn({ score, notices, meaning, measures }) {
  const isHeldDown =
    has(notices, ...MEANING_NOTICES, 'repeated', 'wordList') ||
    notices.some(({ kind, share }) => kind !== 'tooShort' && share > 0.3);
  if (isHeldDown) return 'heldDown';
  if (has(notices, 'tooShort')) return 'short';
  if (!meaning) return 'unchecked';
  return awkwardnessOf(measures) > HARD_TO_FOLLOW ? 'hardToFollow' : bandOf(score);
}

/** The paragraph at the head of a result. */
export function summaryOf(reading, { groups }, { say, quote, join }) {
  const { score, traits, changes } = reading;
  const verdict = verdictOn(reading);
  if (isUnreadable(reading)) return say('summary.unreadable');
  const judged = TRAITS.filter((trait) => reading.meaning || trait !== 'task');
  const [best, worst] = [maxBy, minBy].map((pick) => pick(judged, (trait) => traits[trait]));
  const [{ kind, from, to } = {}] = groups;
  return join(
    say(`summary.${verdict}`),
    !reading.meaning && verdict !== 'unchecked' && say('summary.unchecked'),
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
