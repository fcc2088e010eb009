import { conjugate } from '../../english/inflect.js';
import { readingAs } from '../../english/lexicon.js';
import { setOf } from '../../english/lists.js';
import {
  after,
  before,
  between,
  findAfter,
  findBefore,
  isFinite,
  isSure,
  isVerb,
  textOf,
} from '../../english/phrases.js';
import { subjectOf } from '../../english/subject.js';
import { rewrite, swap } from '../edits.js';

const PERIODS = setOf(`
  night week weekend month year summer winter spring autumn fall semester term monday tuesday wednesday thursday friday
  saturday sunday
`);

/** What a writer thinks now, or what a chart shows, is in the present whatever time it is about. */
const TIMELESS = setOf(`
  think believe remember know hope guess regret miss wonder apologize apologise thank appreciate write attach enclose
  show illustrate compare depict describe represent present give provide indicate reveal suggest date
`);
const LASTING = setOf('live study work know learn play teach');
const CLAUSE_BREAKS = setOf('SUB REL MARK');

const isPresent = ({ tag, form, word }) =>
  tag === 'V' && (form === 'base' || form === 'third') && !word.startsWith("'");

function pastOf(verb) {
  const not = verb.word.endsWith("n't") ? "n't" : '';
  return (verb.word.startsWith('are') ? 'were' : conjugate(verb.lemma, 'past')) + not;
}

/** The words that name a finished time and end at this token, as `[first, last]`. */
function pastTimeAt(token) {
  const { word, prev, next } = token;
  if (next.tag === 'POS') return undefined;
  if (word === 'yesterday') return [token, token];
  if (
    /^(19\d\d|20[01]\d|202[0-4])$/.test(word) &&
    prev.word === 'in' &&
    (next.tag === 'SUBJ' || next.next.tag === 'SUBJ')
  )
    return [prev, token];
  if (word === 'ago')
    return [prev.prev.tag === 'NUM' || prev.prev.tag === 'DET' ? prev.prev : prev.tag === 'EDGE' ? token : prev, token];
  if (PERIODS.has(word) && prev.word === 'last' && prev.prev.tag !== 'DET' && next.word !== 'of') return [prev, token];
  if (/^(was|were)$/.test(word) && prev.tag === 'SUBJ' && prev.prev.word === 'when') return [prev.prev, token];
  return undefined;
}

/** The past time that belongs to this verb: before its subject, or after it with no other verb between. */
function pastTimeFor(verb) {
  const earlier = findBefore(verb, (token) => pastTimeAt(token) || isFinite(token) || CLAUSE_BREAKS.has(token.tag));
  const later = findAfter(
    verb,
    (token) =>
      pastTimeAt(token) ||
      (token.word !== 'when' &&
        !pastTimeAt(token.next) &&
        (isVerb(token) || ['SUB', 'REL', 'MARK', 'COMMA', 'CONJ', 'SUBJ'].includes(token.tag))),
  );
  const fronted = pastTimeAt(earlier);
  const time = fronted && ['EDGE', 'CONJ', 'COMMA'].includes(before(fronted[0]).tag) ? fronted : pastTimeAt(later);
  const compared =
    time &&
    /^(since|than|from|until|to|of|for|with|as|like)$/.test(
      findBefore(time[0], ({ tag }) => !['DET', 'NUM', 'ADV'].includes(tag)).word,
    );
  if (!time || compared) return undefined;
  const turns = time === fronted && between(time[1], verb).some(({ word }) => /^(now|today|but|nowadays)$/.test(word));
  return turns ? undefined : time;
}

function finishedTime(verb) {
  if (!isPresent(verb) || !isSure(verb, 0.5) || pastOf(verb) === verb.word) return undefined;
  const time = pastTimeFor(verb.lemma === 'have' || verb.lemma === 'do' || verb.lemma === 'be' ? helped(verb) : verb);
  const subject = subjectOf(verb)?.head;
  if (!time || (TIMELESS.has(verb.lemma) && !(time[0].start < verb.start && subject?.tag === 'SUBJ'))) return undefined;
  const values = { time: textOf(...time) };
  if (verb.lemma === 'have' && verb.next.tag === 'PART') {
    const plain = verb.word.endsWith("n't") || verb.next.lemma === 'be';
    return plain ? undefined : rewrite(verb, verb.next, conjugate(verb.next.lemma, 'past'), 'tense.notPerfect', values);
  }
  if (verb.lemma === 'be' && time[0].start > verb.start && subject?.tag !== 'SUBJ') return undefined;
  return after(verb).tag === 'PART' && verb.lemma === 'have'
    ? undefined
    : swap(verb, pastOf(verb), 'tense.past', values);
}

/** In "don't go yesterday" the time is looked for from "go" on, unless it came first. */
const helped = (helper) => (isVerb(after(helper)) && !pastTimeFor(helper) ? after(helper) : helper);

/** "I went home and eat dinner". */
function pastSequence(verb) {
  const and = before(verb);
  if (and.word !== 'and' || verb.form !== 'base' || verb.lemma === 'be' || pastOf(verb) === verb.word) return undefined;
  if (!['V', 'INF'].includes(verb.tag) || readingAs(verb.word, 'N')?.cost < 0.7 || TIMELESS.has(verb.lemma))
    return undefined;
  const first = findBefore(and, (token) => isVerb(token) || ['MODAL', 'SUB', 'REL'].includes(token.tag));
  const past = first.tag === 'V' && (first.form === 'past' || finishedTime(first)) && before(first).tag !== 'REL';
  const stillTrue = verb.prev !== and || findAfter(verb, ({ word }) => /^(now|today|still)$/.test(word)).tag !== 'EDGE';
  const inner = findBefore(first, isFinite).tag !== 'EDGE' && before(first).prev.tag !== 'COMMA';
  return past && !stillTrue && !inner && first.lemma !== 'be' && subjectOf(first)
    ? swap(verb, pastOf(verb), 'tense.sequence', { first: first.form === 'past' ? first.text : pastOf(first) })
    : undefined;
}

/** "I live here since 2019". */
function sinceThen(verb) {
  if (!isPresent(verb) || !LASTING.has(verb.lemma) || verb.prev.tag !== 'SUBJ') return undefined;
  const since = findAfter(verb, (token) => token.word === 'since' || isFinite(token));
  if (
    since.word !== 'since' ||
    !(since.next.tag === 'NUM' || since.next.word === 'last' || since.next.next.word === 'was')
  )
    return undefined;
  const have = /^s?he$/.test(verb.prev.word) ? 'has' : 'have';
  return swap(verb, `${have} ${conjugate(verb.lemma, 'participle')}`, 'tense.since');
}

export const tenseRules = [finishedTime, pastSequence, sinceThen];
