import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { placed, withoutOverlaps } from './draft.js';
import { proposalsIn } from './propose.js';
import { gainsOf } from './weigh.js';

// The fluency model's review of the rules' draft: it undoes their bad edits, chooses among rivals, and adds its own.

/** Each edit that is tried costs a few words of reading. Counting them, and not the time, keeps a grade repeatable. */
const TRIES = { least: 8, perWord: 1 / 12 };

/** The rules are usually right, and the model favours shorter text, so a rule's edit may lose a little. In nats. */
const LEAST_GAIN_OF_RULE = -2;
const CONVENTIONS = /^(capitalisation|punctuation|spelling\.(word|guess|twoWords|apostrophe|ies)|verbForm\.irregular)/;

/** What the model's own edit must gain to be shown, by its reason or else its kind. Other kinds are never shown. */
const SURE_GAIN = {
  agreement: 3,
  article: 6,
  'article.generic': 3.5,
  // The model has read this error too often to mind it, and is asked only where the verb should go.
  'grammar.indirectQuestion': -5,
  'grammar.missingBe': 4.5,
  'grammar.missingSubject': 4.5,
  'grammar.relative': 6,
  'grammar.wordOrder': 6,
  nounNumber: 5,
  preposition: 9,
  'preposition.needed': 6,
  'spelling.confused': 9,
  'tense.inPast': 5,
  'tense.inPresent': 5,
  verbForm: 4.5,
  'verbForm.general': 8,
  'verbForm.noBe': 8,
  'wordChoice.feeling': 5,
  'wordChoice.partner': 12,
};

/** An edit whose promise falls further short than this seldom makes it up. */
const PROMISE_SHORT_BY = 3.5;

export const gainNeeded = (table, why) => table[why] ?? table[why.split('.')[0]] ?? Infinity;

export const needsNoModel = ({ faults }) => faults.every(({ leastGain }) => leastGain === undefined);

/** The edits of the draft's text that would undo a change, or put a rival in its place. */
function challengesTo(change, { start, end }, essay) {
  const { faults } = change;
  const sure =
    needsNoModel(change) &&
    faults.some(({ why }) => CONVENTIONS.test(why) && (faults.length === 1 || /^spell/.test(why)));
  const handicap = -Math.max(...faults.map(({ leastGain = LEAST_GAIN_OF_RULE }) => leastGain));
  const undo = { replacement: essay.slice(change.start, change.end), handicap };
  const rivals = faults.length === 1 ? (faults[0].rivals ?? []) : [];
  return [...(sure ? [] : [undo]), ...rivals].map((edit) => ({ ...edit, start, end, change }));
}

/** What is left of a change after the strongest challenge to it. One that needed the model's word and lacks it goes. */
function afterChallenges(change, tried) {
  const own = tried.filter((edit) => edit.change === change);
  if (!needsNoModel(change) && own.length === 0) return [];
  const best = maxBy(own, ({ gain, handicap }) => gain - handicap);
  if (!best || best.gain <= best.handicap) return [change];
  const { replacement, why, values } = best;
  return why ? [{ ...change, replacement, faults: [{ why, values }] }] : [];
}

/** For a draft whose tokens have their surprisal: those of its `changes` that stand, and the model's own `additions`. */
export async function review({ essay, text, changes, sentences }, fluency) {
  const spans = placed(changes);
  const allowed = Math.round(TRIES.least + TRIES.perWord * text.split(' ').length);
  const challenges = sortBy(
    changes.flatMap((change, at) => challengesTo(change, spans[at], essay)),
    ({ change, why }) => Number(needsNoModel(change)) + Number(Boolean(why)),
  ).slice(0, allowed);
  const proposals = sortBy(
    sentences
      .flatMap(proposalsIn)
      .filter(({ why, promise }) => promise >= gainNeeded(SURE_GAIN, why) - PROMISE_SHORT_BY),
    ({ why, promise }) => gainNeeded(SURE_GAIN, why) - promise,
  ).slice(0, allowed - challenges.length);

  const tried = [];
  for (const { start, end } of sentences) {
    const edits = [...challenges, ...proposals].filter((edit) => start <= edit.start && edit.start < end);
    const gains = await gainsOf(edits, text, { start, end: Math.max(end, ...edits.map((edit) => edit.end)) }, fluency);
    tried.push(...edits.map((edit, at) => ({ ...edit, gain: gains[at] })));
  }

  const lead = ({ gain, why }) => gain - gainNeeded(SURE_GAIN, why);
  const sure = sortBy(
    tried.filter((edit) => !edit.change && lead(edit) >= 0),
    (edit) => -lead(edit),
  );
  const inEssay = ({ edit: { start, end, replacement, why, values } }) => {
    const shift = sumBy(spans, (span) => (span.end <= start ? span.growth : 0));
    return { start: start - shift, end: end - shift, replacement, faults: [{ why, values, isAddition: true }] };
  };
  return {
    changes: changes.flatMap((change) => afterChallenges(change, tried)),
    // Two edits side by side are usually two cures for one fault.
    additions: withoutOverlaps(sure.map((edit) => ({ start: edit.start - 1, end: edit.end + 1, edit }))).map(inEssay),
  };
}
