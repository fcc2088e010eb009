import { setOf } from './lists.js';
import { TIME_NOUNS, namesPerson, numberOf } from './nouns.js';
import { before, findBefore, isFinite, isNoun, isSure, phraseStart } from './phrases.js';
import { TAKES_CLAUSE } from './transitions.js';

const SINGULAR = setOf(`
  he she it this that one each someone somebody something anyone anybody anything everyone everybody everything nobody
  nothing
`);
const PLURAL = setOf('we they you these those both many several few others');

/** In "a lot of people" the verb follows "people". */
const PASSES_NUMBER_ON = setOf('lot lots plenty most some all half rest');

/** Writers disagree about these, or their number depends on the meaning. */
const UNSETTLED = setOf(`
  none any either neither percent percentage proportion majority minority couple variety range total kind type sort
  third quarter part portion fraction series set pair dollar mile kilometer kilometre degree amount
`);

const ACTIVITIES = setOf('playing watching using studying having making taking eating doing getting buying wearing');

function ownNumber(head) {
  if (head.tag === 'N') return UNSETTLED.has(head.lemma) ? undefined : numberOf(head);
  if (head.tag === 'NAME') return /s$|ese$|sh$|ch$|^\p{Lu}+$/u.test(head.text) ? undefined : 'singular';
  if (head.word === 'i') return 'first';
  if (SINGULAR.has(head.word)) return 'singular';
  return PLURAL.has(head.word) ? 'plural' : undefined;
}

const verbBefore = (token) => findBefore(token, (earlier) => isFinite(earlier) || earlier.tag === 'SUB');

/** Whether a clause can start at this token, so that a noun phrase there is a subject and not part of something else. */
function startsClause(first) {
  const edge = before(first);
  if (edge.tag === 'EDGE' || edge.word === ';') return true;
  if (edge.tag === 'SUB') return edge.word !== 'than' && edge.word !== 'as';
  if (edge.tag === 'CONJ') return edge.word === 'but' || edge.word === 'so' || followsClause(edge);
  if (edge.tag === 'COMMA') return edge.prev.tag !== 'COMMA' && !inList(edge);
  return edge.tag === 'V' && TAKES_CLAUSE.has(edge.lemma) && edge.lemma !== 'see' && edge.lemma !== 'feel';
}

const followsClause = (conjunction) =>
  isFinite(verbBefore(conjunction)) &&
  (!isNoun(conjunction.prev) || !hasRelative(conjunction)) &&
  !inList(conjunction.prev) &&
  !joinsSubjects(conjunction);

const joinsSubjects = ({ prev }) =>
  prev.word.endsWith('ing') || (isNoun(prev) && ['COMMA', 'SUB', 'CONJ'].includes(phraseStart(prev).prev.tag));

const hasRelative = (token) =>
  findBefore(token, ({ tag, lemma }) => tag === 'REL' || TAKES_CLAUSE.has(lemma)).tag !== 'EDGE';

function inList(comma) {
  if (comma.tag !== 'COMMA' || !isNoun(comma.prev)) return false;
  const edge = phraseStart(comma.prev).prev;
  return ['EDGE', 'COMMA', 'SUB'].includes(edge.tag) && !TIME_NOUNS.has(comma.prev.lemma);
}

function antecedentOf(pronoun) {
  const head = pronoun.prev.tag === 'COMMA' && pronoun.word === 'who' ? pronoun.prev.prev : pronoun.prev;
  if (head.word === 'those') return { head, number: 'plural' };
  if (head.tag !== 'N' || !['who', 'which', 'that'].includes(pronoun.word)) return undefined;
  // In "we visited parks, which was fun" the pronoun stands for the whole clause.
  if (pronoun.word === 'which' && /^(is|was|makes|means)$/.test(pronoun.next.word)) return undefined;
  const edge = phraseStart(head).prev;
  const rival = edge.tag === 'PREP' && (isNoun(edge.prev) || ['PRON', 'NUM'].includes(edge.prev.tag));
  const settled =
    pronoun.word === 'who' ? namesPerson(head) && !namesPerson(edge.prev) && edge.prev.word !== 'one' : !rival;
  return settled && edge.tag !== 'CONJ' && edge.tag !== 'COMMA' ? { head, number: ownNumber(head) } : undefined;
}

function pronounSubject(head) {
  const { prev } = head;
  if (prev.tag === 'NAME' && head.word === 'i' && prev.prev.tag === 'EDGE') return undefined;
  const joined =
    prev.tag === 'CONJ' && !isFinite(verbBefore(prev)) && prev.prev.tag !== 'EDGE' && prev.prev.tag !== 'COMMA';
  if (joined) return prev.word === 'and' ? { head, number: 'plural' } : undefined;
  if (head.tag === 'SUBJ')
    return prev.word === 'and' && isNoun(prev.prev) && head.word === 'i'
      ? undefined
      : { head, number: ownNumber(head) };
  if (prev.word === 'of' && prev.prev.tag !== 'EDGE') return nounSubject(head);
  return startsClause(head) ? { head, number: ownNumber(head) } : undefined;
}

const isSomeone = (token) => token.tag === 'NAME' || namesPerson(token);

function nounSubject(last) {
  let head = last;
  let number = head.tag === 'OBJ' ? 'plural' : ownNumber(head);
  let first = phraseStart(head);
  while (first.prev.tag === 'PREP' && ['N', 'NAME', 'PRON', 'NUM'].includes(first.prev.prev.tag)) {
    const outer = first.prev.prev;
    const outerFirst = phraseStart(outer);
    const counts = PASSES_NUMBER_ON.has(outer.word) || (outer.word === 'number' && outerFirst.word !== 'the');
    if (!(counts && first.prev.word === 'of')) [head, number] = [outer, ownNumber(outer)];
    first = outerFirst;
  }
  const edge = first.prev;
  if (head.tag === 'N' && (!isSure(head) || (TIME_NOUNS.has(head.lemma) && head.prev.tag === 'NUM'))) return undefined;
  if (first !== head && first.word.endsWith('ing')) return undefined;
  if (edge.tag === 'ING' && startsClause(edge) && (ACTIVITIES.has(edge.word) || first.tag === 'DET')) {
    return { head: edge, number: 'singular' };
  }
  if (edge.word === 'and' && isSomeone(head) && isSomeone(edge.prev) && startsClause(phraseStart(edge.prev))) {
    return first.word === 'my' || head.tag === 'NAME'
      ? { head, first: phraseStart(edge.prev), number: 'plural' }
      : undefined;
  }
  return startsClause(first) ? { head, number } : undefined;
}

/** The subject of a verb with tense, as `{head, number}`, where number is singular, plural, or first for "I". */
export function subjectOf(verb) {
  const last = before(verb);
  if (last.tag === 'REL') return antecedentOf(last);
  if (last.tag === 'SUBJ' || last.tag === 'PRON') return pronounSubject(last);
  if (last.tag === 'ING' && before(last).tag === 'EDGE') return { head: last, number: 'singular' };
  if (last.tag === 'OBJ' && last.prev.word !== 'of') return undefined;
  return isNoun(last) || last.tag === 'OBJ' ? nounSubject(last) : undefined;
}
