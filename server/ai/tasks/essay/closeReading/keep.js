import minBy from 'lodash/minBy.js';
import { applyCorrections } from '#domain/essay/grading.js';
import { spanInText, withoutOverlaps } from '../corrections/draft.js';
import { explain } from '../corrections/explain.js';
import { editOf, hunksBetween } from '../corrections/hunks.js';
import { gainNeeded } from '../corrections/review.js';
import { gainsOf } from '../corrections/weigh.js';
import { parse } from '../english/parse.js';
import { kindOf } from '../scoring/measures.js';
import { voiceIn } from '../wording/index.js';

const LONGEST_HUNK = 7;
const WORDS_AFTER = 8;

/** What the fluency model must gain by the large model's edit, in nats, by its reason or else its kind. */
const AGREED_GAIN = {
  agreement: 0,
  article: 0,
  'article.owner': 2,
  grammar: 0,
  'grammar.missingObject': 2,
  'grammar.pronoun': 2,
  'grammar.relative': 2,
  nounNumber: 0,
  preposition: 1,
  'preposition.inPhrase': 2.2,
  punctuation: 1,
  // A comma is a token more to read, which the model counts against it.
  'punctuation.comma': -1.5,
  spelling: 2,
  tense: 0.5,
  verbForm: 0.5,
  'verbForm.general': 1.5,
  wordChoice: 1,
};

/** Where few errors were found, a model's change is most often restyling, and the more so the more it changes. */
const IN_ACCURATE_ESSAY = { leastGain: 2.3, forEachOther: 2 };

function gainNeededAmong(edits, { isAccurate }) {
  const others = Math.max(0, edits.filter((edit) => kindOf(edit) !== 'punctuation').length - 1);
  const { leastGain, forEachOther } = IN_ACCURATE_ESSAY;
  const usual = ({ why }) => gainNeeded(AGREED_GAIN, why);
  return isAccurate ? (edit) => Math.max(usual(edit), leastGain) + others * forEachOther : usual;
}

/** A word that is mended and given a comma is one correction, with the word's reason. */
const reasonFor = (hunk) =>
  explain(hunk) ??
  (hunk.removed.length > 0 && hunk.added.length > 1 && hunk.added.at(-1) === ','
    ? explain({ ...hunk, added: hunk.added.slice(0, -1) })
    : undefined);

/** The small edits that have a reason, and touch neither an earlier correction nor a word that pasting broke. */
function editsIn({ text, before, places }, rewritten) {
  const own = (start, end) => places.slice(start - before.length, end - before.length);
  const isFree = ({ start, end }) => own(start, end).every((place, at, all) => place !== null && place === all[0] + at);
  const tokens = parse(' '.repeat(before.length) + text).flatMap((sentence) => sentence.tokens);
  const edits = hunksBetween(tokens, rewritten)
    .filter(({ removed, added }) => Math.max(removed.length, added.length) <= LONGEST_HUNK)
    .flatMap((hunk) => (reasonFor(hunk) ? [hunk] : wordByWord(hunk)))
    .flatMap((hunk) => {
      const [named, edit] = [reasonFor(hunk), editOf(hunk, isFree)];
      return named && edit ? [{ ...edit, ...named }] : [];
    });
  return withoutOverlaps(edits);
}

/** The words of a larger change that each became another, as in "this kind" → "these kinds". */
function wordByWord({ removed, added }) {
  const swapped = (token, word) => ({ removed: [token], added: [word], prev: token.prev, next: token.next });
  if (removed.length === added.length) return removed.map((token, at) => swapped(token, added[at]));
  return removed.length > 0 && added.length > 0 ? [0, -1].map((at) => swapped(removed.at(at), added.at(at))) : [];
}

/** Drops the weakest edit until each of those left is better made than not, with the others made. */
async function agreedBy(fluency, edits, text, start, needed) {
  if (edits.length === 0) return [];
  const mended = applyCorrections(text, edits);
  const undoing = edits.map((edit) => ({
    ...spanInText({ changes: edits }, edit),
    replacement: text.slice(edit.start, edit.end),
  }));
  const losses = await gainsOf(undoing, mended, { start, end: mended.length }, fluency, WORDS_AFTER);
  const lead = (edit) => -losses[edits.indexOf(edit)] - needed(edit);
  const weakest = minBy(edits, lead);
  const others = edits.filter((edit) => edit !== weakest);
  return lead(weakest) >= 0 ? edits : agreedBy(fluency, others, text, start, needed);
}

/**
 * What is kept of a model's rewrite of a sentence (see steps.js), as corrections to the essay. A model also restyles
 * and now and then changes the sense, so an edit must be small, have a reason, and satisfy the fluency model.
 */
export async function correctionsFromRewrite(sentence, rewritten, language, { fluency } = {}) {
  const { text, before, places } = sentence;
  const edits = editsIn(sentence, rewritten);
  const kept = fluency
    ? await agreedBy(fluency, edits, before + text, before.length, gainNeededAmong(edits, sentence))
    : edits;
  const { reason } = voiceIn(language);
  return kept.map((edit) => ({
    start: places[edit.start - before.length],
    end: places[edit.end - before.length - 1] + 1,
    replacement: edit.replacement,
    reason: reason(edit),
    kind: kindOf(edit),
  }));
}
