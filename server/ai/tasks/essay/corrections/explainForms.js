import { readingAs, readingsOf } from '../english/lexicon.js';
import { setOf } from '../english/lists.js';
import { before, findAfter, findBefore, isVerb, textOf } from '../english/phrases.js';
import { subjectOf } from '../english/subject.js';

// The part of explain.js that names changes to the form of a word.

const HELPERS = setOf("be have do will would can could to not n't");
const BE = setOf('am is are was were be');

export const lemmasOf = (word) => readingsOf(word).map(({ lemma }) => lemma);
const verbReading = (word, lemma) =>
  readingsOf(word).find((reading) => reading.lemma === lemma && ['V', 'INF', 'PART', 'ING'].includes(reading.tag));
export const sharedLemma = (one, other) => lemmasOf(one).find((lemma) => lemmasOf(other).includes(lemma));
const isModal = (word) => /^(will|would|can|could)$/.test(word);
const isIf = ({ word }) => word === 'if' || word === 'unless';
const isConditional = ({ prev, next }) => [findBefore(next, isIf), findAfter(prev, isIf), prev].some(isIf);

function agreement(verb) {
  const subject = subjectOf(verb);
  return subject?.head
    ? ['agreement.pronoun', { subject: textOf(subject.first ?? subject.head, subject.head) }]
    : ['agreement.general'];
}

/** Another form of the same word. */
export function inflection(hunk) {
  const { gone, come, removed, prev } = hunk;
  const lemma = gone.length === 1 && come.length === 1 && sharedLemma(gone[0], come[0]);
  if (!lemma || gone[0].endsWith("n't") !== come[0].endsWith("n't")) return undefined;
  const [token] = removed;
  const noun = readingAs(come[0], 'N');
  if (token.tag === 'N' && noun?.lemma === token.lemma && noun.form !== token.form) {
    return [noun.form === 'plural' ? 'nounNumber.several' : 'nounNumber.one'];
  }
  const [was, is] = [gone[0], come[0]].map((word) => verbReading(word, lemma)?.form);
  if (!was || !is) return undefined;
  const helper = before(token);
  if (is === 'ing' && prev.tag === 'PREP') return ['verbForm.afterPreposition', { word: prev.text }];
  if (is === 'base' && (helper.tag === 'MODAL' || helper.word === 'to' || helper.lemma === 'do')) {
    return ['verbForm.afterHelper', { helper: helper.text }];
  }
  if (/past|participle/.test(is) && isVerb(helper) && helper.lemma === 'be') return ['verbForm.afterBe'];
  if (/past|participle/.test(is) && helper.lemma === 'have') return ['verbForm.afterHave', { helper: helper.text }];
  if ([was, is].some((form) => form === 'ing' || form === 'participle') || [...gone, ...come].includes('be')) {
    return ['verbForm.general'];
  }
  if ((was === 'past') === (is === 'past')) return agreement(token);
  if (isConditional(hunk)) return ['tense.conditional'];
  return [is === 'past' ? 'tense.inPast' : 'tense.inPresent'];
}

/** "would pay" → "paid", "to go" → "going": the same verb with other helpers. */
export function verbPhrase(hunk) {
  const { gone, come, prev, next } = hunk;
  const isHelper = (word) => lemmasOf(word).some((lemma) => HELPERS.has(lemma));
  const [verbsGone, verbsCome] = [gone, come].map((words) => words.filter((word) => !isHelper(word) && word !== 'for'));
  const negations = (words) => words.filter((word) => /^not$|n't$/.test(word)).length;
  const lemma = verbsGone.length === 1 && verbsCome.length === 1 && sharedLemma(verbsGone[0], verbsCome[0]);
  const sameVerb = lemma ? verbReading(verbsCome[0], lemma) : verbsGone.length + verbsCome.length === 0;
  if (!sameVerb || negations(gone) !== negations(come) || come.includes('for')) return undefined;
  if (gone[0] === 'for') return come[0] === 'to' ? ['verbForm.purpose', { verb: come[1] ?? next.text }] : undefined;
  if (gone.length === 0 && come.length === 1 && BE.has(come[0])) return ['grammar.missingBe', { next: next.text }];
  if (BE.has(gone[0]) && come.length === gone.length - 1 && !/ing$/.test(gone[1] ?? next.word)) {
    return ['verbForm.noBe', { verb: come[0] ?? next.text }];
  }
  // "I do think so" is emphatic.
  if (come.length === 0 && /^(do|does|did)$/.test(String(gone)) && next.tag === 'INF') return undefined;
  if (come.length === 0 && !isModal(gone[0])) return gone.length === 1 ? ['verbForm.extraHelper'] : undefined;
  if (isVerb(prev) && (gone[0] === 'to' || come[0] === 'to') && lemma) {
    return [come[0] === 'to' ? 'verbForm.takesTo' : 'verbForm.takesIng', { verb: prev.text }];
  }
  const hasModal = [...gone, ...come, prev.word].some(isModal);
  if (hasModal && isConditional(hunk)) return ['tense.conditional'];
  if (gone[0] === 'will' && prev.prev.word === 'when' && lemma) return ['tense.afterIf', { word: 'when' }];
  if (/^(will would|can could)$/.test(`${gone} ${come}`)) return ['tense.inPast'];
  if ([...gone, ...come].some(isModal)) return undefined;
  return [[...gone, ...come].some((word) => /^ha(ve|s|d)$/.test(word)) ? 'tense.general' : 'verbForm.general'];
}
