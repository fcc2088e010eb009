import { conjugate } from '../../english/inflect.js';
import { oftenIs, readingAs } from '../../english/lexicon.js';
import { setOf } from '../../english/lists.js';
import { TIME_NOUNS, namesPerson, numberOf } from '../../english/nouns.js';
import {
  after,
  before,
  findAfter,
  findBefore,
  headAfter,
  isFinite,
  isSure,
  isVerb,
  isNoun,
  phraseStart,
  textOf,
} from '../../english/phrases.js';
import { subjectOf } from '../../english/subject.js';
import { swap } from '../edits.js';

const DEMANDS = setOf(`
  suggest recommend insist demand require request propose ask urge essential important vital necessary crucial imperative
`);
const SUPPOSES = setOf('if wish though suppose');
const SEVERAL = setOf('many several few both these those');

/** The form of this verb that goes with a singular, plural or first-person subject. */
export function agreeing({ lemma, form, word }, number) {
  const not = word.endsWith("n't") ? "n't" : '';
  if (lemma !== 'be') return form === 'past' ? word : conjugate(lemma, number === 'singular' ? 'third' : 'base') + not;
  if (form === 'past') return (number === 'plural' ? 'were' : 'was') + not;
  if (number === 'first') return not ? 'am not' : 'am';
  return (number === 'plural' ? 'are' : 'is') + not;
}

const follows = (verb, words) => findBefore(verb, ({ lemma }) => words.has(lemma)).tag !== 'EDGE';

/** "He put" may be past, and "I suggest that he go" and "if I were" are right as they are. */
function mayBeRight(verb) {
  if (verb.word.startsWith("'") || verb.form === 'participle') return true;
  if (verb.word.startsWith('were')) return follows(verb, SUPPOSES);
  if (verb.form !== 'base' || verb.lemma === 'be') return false;
  return conjugate(verb.lemma, 'past') === verb.word || (follows(verb, DEMANDS) && follows(verb, setOf('that')));
}

/** "We saw that the cafe and hall were moved": the noun before "and" may belong to the subject too. */
function mayBeJoined(head) {
  const and = phraseStart(head).prev;
  return isNoun(head) && and.word === 'and' && isNoun(and.prev);
}

function agree(verb, { head, first = head, number }) {
  const right = number && agreeing(verb, number);
  if (!right || right === verb.word || mayBeRight(verb) || (number === 'singular' && mayBeJoined(head)))
    return undefined;
  const pronoun = head.tag === 'SUBJ' || head.word === 'you';
  const why =
    pronoun && number !== 'singular' && first === head ? 'pronoun' : number === 'singular' ? 'singular' : 'plural';
  return swap(verb, right, `agreement.${why}`, { subject: textOf(first, head) });
}

function subjectAndVerb(verb) {
  // After a noun, "like" is more often a preposition than the tagger can tell.
  const doubtful = verb.word === 'like' && verb.prev.tag === 'N' && !namesPerson(verb.prev);
  // "The monthly spend was low", "Given are two charts" and ", that is," have no subject just before the verb.
  const isNounToo = /^(is|was)$/.test(verb.next.word) && verb.prev.tag !== 'SUBJ' && readingAs(verb.word, 'N');
  const inverted = verb.lemma === 'be' && verb.prev.prev.tag === 'EDGE' && oftenIs(verb.prev.word, 'PART');
  const explains = verb.word === 'is' && verb.prev.word === 'that' && verb.prev.prev.tag === 'COMMA';
  if (verb.tag !== 'V' || !isSure(verb, 0.6) || doubtful || isNounToo || inverted || explains) return undefined;
  const subject = subjectOf(verb);
  return subject && agree(verb, subject);
}

/** "She gets up and go out": the second verb has the first one's subject. */
function secondVerb(verb) {
  const and = before(verb);
  if (!['V', 'INF'].includes(verb.tag) || and.tag !== 'CONJ' || readingAs(verb.word, 'N')?.cost < 1) return undefined;
  const first = findBefore(and, (token) => isVerb(token) || ['MODAL', 'SUB', 'REL'].includes(token.tag));
  const subject = first.tag === 'V' && first.form !== 'past' && verb.word !== 'be' && subjectOf(first);
  const inner = findBefore(first, isFinite).tag !== 'EDGE' || before(first).tag === 'REL';
  return subject && !inner ? agree(verb, subject) : undefined;
}

function thereIs(verb) {
  if (verb.lemma !== 'be' || verb.tag !== 'V' || before(verb).word !== 'there') return undefined;
  let first = after(verb);
  if (first.word === 'so' || first.word === 'too') first = first.next;
  const quantity = first.word === 'lots' ? first : first.next;
  const counted = ['lot', 'lots'].includes(quantity.word) && quantity.next.word === 'of';
  const head = headAfter(counted ? quantity.next : first.tag === 'NUM' || first.tag === 'DET' ? first : first.prev);
  if (!head || TIME_NOUNS.has(head.lemma)) return undefined;
  const number = SEVERAL.has(first.word) ? 'plural' : numberOf(head);
  const more =
    findAfter(head, ({ tag }) => tag === 'CONJ' || tag === 'COMMA').tag !== 'EDGE' || head.next.word === 'of';
  if (number === 'singular' && more) return undefined;
  return number === 'plural' && /^an?$/.test(first.word) && !counted ? undefined : agree(verb, { head, number });
}

export const agreementRules = [thereIs, subjectAndVerb, secondVerb];
