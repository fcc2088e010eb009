import sortBy from 'lodash/sortBy.js';
import { applyCorrections } from '#domain/essay/grading.js';
import { parse } from '../english/parse.js';
import { markSurprisal, readWith } from '../surprisal.js';
import { draftOf, revise } from './draft.js';
import { harperEdits, lookUp } from './harper.js';
import { needsNoModel, review } from './review.js';
import { agreementRules } from './rules/agreement.js';
import { articleRules, soundOfArticle } from './rules/articles.js';
import { capitalRules } from './rules/capitals.js';
import { clauseRules } from './rules/clauses.js';
import { commaAfterOpener, commaRules } from './rules/commas.js';
import { confusedWords } from './rules/confusedWords.js';
import { helperRules } from './rules/helperVerbs.js';
import { nounRules } from './rules/nounNumber.js';
import { prepositions } from './rules/prepositions.js';
import { fullStop, spaceRoundMark } from './rules/punctuation.js';
import { tenseRules } from './rules/tense.js';
import { usage } from './rules/usage.js';
import { verbFormRules } from './rules/verbForms.js';
import { spellingEdits } from './spelling.js';

/** A rule takes a token and its sentence, and gives an edit or nothing. Of two edits that overlap, the first rule's wins. */
const applying =
  (...rules) =>
  (sentences) =>
    rules
      .flatMap((rule) => sentences.flatMap((sentence) => sentence.tokens.map((token) => rule(token, sentence))))
      .filter(Boolean);

// Each pass reads what the ones before it mended: "many studnet thinks" needs three.
const PASSES = [
  (sentences, { prompt }) => spellingEdits(sentences, prompt, lookUp),
  applying(confusedWords, usage, spaceRoundMark, commaAfterOpener),
  applying(prepositions, ...nounRules),
  applying(...helperRules, ...verbFormRules, ...clauseRules, ...tenseRules),
  applying(...articleRules),
  applying(...agreementRules, soundOfArticle, ...capitalRules),
  (_sentences, { text }) => harperEdits(text),
  applying(spaceRoundMark, ...commaRules, fullStop),
];

/** The essay's draft (see draft.js) with every fault that the rules find mended, and the `sentences` of that revision. */
async function byRules(essay, prompt) {
  let draft = draftOf(essay);
  let sentences = parse(essay);
  for (const pass of PASSES) {
    const edits = await pass(sentences, { prompt, text: draft.text });
    if (edits.length === 0) continue;
    draft = revise(draft, edits);
    sentences = parse(draft.text);
  }
  return { ...draft, sentences };
}

function withChanges(essay, changes, additions = []) {
  const text = applyCorrections(essay, changes);
  const corrections = sortBy([...changes, ...additions], 'start');
  return { essay, text, changes, sentences: parse(text), additions, corrections };
}

/**
 * The essay's draft with the rules' `changes` made, and the `sentences` of that text. With the fluency model, their
 * tokens have `surprisal`, and `additions` are its own changes. `corrections` has both kinds, in order.
 * Fitting turns off `reviews`, which takes most of the time and seldom moves a score.
 */
export async function correct(essay, { prompt = '', fluency, reviews = true } = {}) {
  const [ruled, pieces] = await Promise.all([byRules(essay, prompt), fluency && readWith(fluency, essay)]);
  if (!fluency) return withChanges(essay, ruled.changes.filter(needsNoModel));
  markSurprisal(ruled, pieces);
  const { changes, additions } = reviews ? await review(ruled, fluency) : ruled;
  const draft = withChanges(essay, changes, additions);
  markSurprisal(draft, pieces);
  return draft;
}
