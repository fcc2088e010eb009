import { setOf } from './lists.js';
import { TIME_NOUNS, namesPerson, numberOf } from './nouns.js';
import { before, findBefore, isFinite, isNoun, isSure, isVerb, phraseStart } from './phrases.js';
import { TAKES_CLAUSE } from './transitions.js';

// Wherever a sentence can be read in two ways, these functions give no subject, and its verb is left alone.

const SINGULAR = setOf(`
  he she it this that one each someone somebody something anyone anybody anything everyone everybody everything nobody
  nothing
`);
const PLURAL = setOf('we they you these those both many several few others them us');

/** In "a lot of people" the verb follows "people". */
const PASSES_NUMBER_ON = setOf('lot lots plenty most some all half rest');

/** Writers disagree about these, or their number depends on the meaning. */
const UNSETTLED = setOf(`
  none any either neither percent percentage proportion majority minority couple variety range total kind type sort
  third quarter part portion fraction series set pair dollar mile kilometer kilometre degree amount
`);

const ACTIVITIES = setOf('playing watching using studying having making taking eating doing getting buying wearing');
const CAN_HEAD = setOf('N NAME PRON NUM');

function ownNumber(head) {
  if (head.tag === 'N') return UNSETTLED.has(head.lemma) ? undefined : numberOf(head);
  if (head.tag === 'NAME') return /s$|ese$|sh$|ch$|^\p{Lu}+$/u.test(head.text) ? undefined : 'singular';
  if (head.word === 'i') return 'first';
  if (SINGULAR.has(head.word)) return 'singular';
  return PLURAL.has(head.word) ? 'plural' : undefined;
}

const subject = (head) => ({ head, number: ownNumber(head) });
const anyBefore = (token, holds) => findBefore(token, holds).tag !== 'EDGE';
const followsVerb = (token) => isFinite(findBefore(token, (earlier) => isFinite(earlier) || earlier.tag === 'SUB'));

/** Whether the noun before this comma or "and" could be the first part of a longer subject. */
const opensList = ({ prev }) =>
  isNoun(prev) && !TIME_NOUNS.has(prev.lemma) && ['EDGE', 'COMMA', 'SUB', 'CONJ'].includes(phraseStart(prev).prev.tag);

function joinsClauses(and) {
  if (and.word === 'but' || and.word === 'so') return true;
  if (and.prev.tag === 'COMMA') return followsVerb(and) && !opensList(and.prev);
  const nested = isNoun(and.prev) && anyBefore(and, ({ tag, lemma }) => tag === 'REL' || TAKES_CLAUSE.has(lemma));
  return and.prev.tag === 'EDGE' || (followsVerb(and) && !nested && !opensList(and) && !and.prev.word.endsWith('ing'));
}

/** Whether a clause can start at this token, so that a noun phrase there is a subject and not part of something else. */
function startsClause(first) {
  const edge = before(first);
  if (edge.tag === 'EDGE' || edge.word === ';') return true;
  if (edge.tag === 'SUB') return edge.word !== 'than' && edge.word !== 'as';
  if (edge.tag === 'REL') return edge.word === 'that' || (edge.word === 'which' && first.tag === 'DET');
  if (edge.tag === 'CONJ') return joinsClauses(edge);
  if (edge.tag === 'COMMA') return !opensList(edge);
  return edge.tag === 'V' && TAKES_CLAUSE.has(edge.lemma) && edge.lemma !== 'see' && edge.lemma !== 'feel';
}

function antecedentOf(pronoun) {
  const head = pronoun.prev.tag === 'COMMA' ? pronoun.prev.prev : pronoun.prev;
  if (head.word === 'those') return subject(head);
  if (head.tag !== 'N' || !['who', 'which', 'that'].includes(pronoun.word)) return undefined;
  // In "we visited parks, which was fun" the pronoun stands for the whole clause.
  const ofClause = pronoun.prev.tag === 'COMMA' || /^(is|was|makes|means)$/.test(pronoun.next.word);
  if (pronoun.word === 'which' && ofClause && head.form === 'plural') return undefined;
  const edge = phraseStart(head).prev;
  if (edge.tag === 'CONJ' || (edge.tag === 'COMMA' && isNoun(edge.prev))) return undefined;
  const rival = edge.tag === 'PREP' && CAN_HEAD.has(edge.prev.tag) && edge.prev;
  if (!rival) return subject(head);
  const agreesToo = ownNumber(rival) === ownNumber(head) && phraseStart(rival).prev.tag !== 'PREP';
  const onlyPerson = pronoun.word === 'who' && namesPerson(head) && rival.tag === 'N' && !namesPerson(rival);
  return agreesToo || onlyPerson ? subject(head) : undefined;
}

function pronounSubject(head) {
  const { prev } = head;
  if (prev.word === 'of') return nounSubject(head);
  if (prev.lemma === 'do' || prev.tag === 'MODAL') return undefined;
  if (head.word === 'i' && prev.tag === 'NAME' && prev.prev.tag === 'EDGE') return undefined;
  if (prev.tag === 'CONJ' && (isNoun(prev.prev) || prev.prev.tag === 'SUBJ' || prev.prev.word === 'you')) {
    const both = prev.word === 'and' && startsClause(phraseStart(prev.prev)) && !followsVerb(prev);
    if (both) return { head, first: phraseStart(prev.prev), number: 'plural' };
    if (!followsVerb(prev) || head.word === 'i') return undefined;
  }
  const isObject = isVerb(prev) || prev.tag === 'PREP' || prev.tag === 'CONJ' || head.word !== 'it';
  return head.tag === 'SUBJ' || !isObject || startsClause(head) ? subject(head) : undefined;
}

const isSomeone = (token) => token.tag === 'NAME' || namesPerson(token);

/** "In my country people are…", "Every morning my father walks…": a subject straight after an opening phrase. */
function afterOpeningPhrase(head) {
  if (anyBefore(head, (token) => isVerb(token) || ['MODAL', 'REL', 'CONJ', 'COMMA'].includes(token.tag))) return false;
  const first = phraseStart(head);
  const opener = findBefore(head, ({ prev }) => prev.tag === 'EDGE');
  if (opener.tag !== 'PREP' && !/^(every|last|these|nowadays)$/.test(opener.word)) return false;
  if (first.tag === 'DET' && CAN_HEAD.has(first.prev.tag)) return !TIME_NOUNS.has(head.lemma);
  return opener.tag === 'PREP' && namesPerson(head) && head.form === 'plural' && CAN_HEAD.has(head.prev.tag);
}

function nounSubject(last) {
  let { head, number } = subject(last);
  let first = phraseStart(head);
  while (first.prev.tag === 'PREP' && CAN_HEAD.has(first.prev.prev.tag) && first.word !== 'which') {
    const outer = first.prev.prev;
    const outerFirst = phraseStart(outer);
    const counts = PASSES_NUMBER_ON.has(outer.word) || (outer.word === 'number' && outerFirst.word !== 'the');
    if (!(counts && first.prev.word === 'of')) ({ head, number } = subject(outer));
    first = outerFirst;
  }
  const edge = first.prev;
  const measures = TIME_NOUNS.has(head.lemma) && (head.prev.tag === 'NUM' || head.prev.word === 'few');
  if ((head.tag === 'N' && !isSure(head)) || measures) return undefined;
  // "Washing dishes is dull", but "washing machines are dear".
  if (first !== head && first.word.endsWith('ing') && number === 'plural') return undefined;
  if (edge.tag === 'ING' && startsClause(edge) && (ACTIVITIES.has(edge.word) || first.tag === 'DET')) {
    return { head: edge, number: 'singular' };
  }
  if (
    edge.word === 'and' &&
    isNoun(edge.prev) &&
    startsClause(phraseStart(edge.prev)) &&
    (!followsVerb(edge) || phraseStart(edge.prev).prev.prev.tag === 'COMMA')
  ) {
    if (phraseStart(edge.prev).word.endsWith('ing')) return undefined;
    const two =
      isSomeone(head) &&
      isSomeone(edge.prev) &&
      (first.tag === 'DET' || head.tag === 'NAME' || head.lemma === 'father' || head.lemma === 'mother');
    return two || number === 'plural' ? { head, first: phraseStart(edge.prev), number: 'plural' } : undefined;
  }
  if (first.word === 'which' || first.word === 'what') return undefined;
  if (startsClause(first)) return { head, number };
  return afterOpeningPhrase(last) ? subject(last) : undefined;
}

/** "Students who study hard get…": the subject lies before a relative clause. */
function pastRelativeClause(verb) {
  const inner = findBefore(
    verb,
    (token) => isFinite(token) || ['SUB', 'REL', 'SUBJ', 'CONJ', 'COMMA', 'MARK'].includes(token.tag),
  );
  const pronoun = before(inner);
  const plain = isFinite(inner) && pronoun.tag === 'REL' && !TAKES_CLAUSE.has(inner.lemma) && isSure(verb, 1.5);
  return plain && pronoun.prev.tag === 'N' && !anyBefore(pronoun, isFinite) ? nounSubject(pronoun.prev) : undefined;
}

/** The subject of a verb with tense, as `{head, first?, number}`. Number is singular, plural, or first for "I". */
export function subjectOf(verb) {
  const last = before(verb);
  if (last.tag === 'REL') return antecedentOf(last);
  if (last.tag === 'N' && verb.next.tag === 'PRON' && verb.lemma === 'do') return undefined;
  if (last.tag === 'SUBJ' || last.tag === 'PRON') return pronounSubject(last) ?? pastRelativeClause(verb);
  if (last.tag === 'ING' && before(last).tag === 'EDGE') return { head: last, number: 'singular' };
  const isPhrase = isNoun(last) || (last.tag === 'OBJ' && last.prev.word === 'of');
  return (isPhrase ? nounSubject(last) : undefined) ?? pastRelativeClause(verb);
}
