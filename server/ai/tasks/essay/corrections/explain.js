import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { ROMAJI, isRegional, isWord, levelOf } from '../english/dictionary.js';
import { isFunctionWord } from '../english/functionWords.js';
import { readingAs, readingsOf } from '../english/lexicon.js';
import { setOf } from '../english/lists.js';
import { after, before, findAfter, isFinite, isNoun, isVerb } from '../english/phrases.js';
import { inflection, lemmasOf, sharedLemma, verbPhrase } from './explainForms.js';
import { expanded, joinWords } from './hunks.js';

// These name the kind of a change that a model has made, and find no errors themselves. A change that none of them can
// name is restyling, or may alter the sense, and is not shown.

export const ARTICLES = setOf('a an the');
export const PREPOSITIONS = setOf('of in on at by for with from into about to as than during since');
const QUESTION_WORDS = setOf('what when where why how who which');

/** Words that learners take for one another. */
const FAMILIES = Object.entries({
  'grammar.relative': 'who which that whom whose where what',
  'grammar.pronoun':
    'i me my, he him his, she her, we us our, they them their, you your, it its, it they, it them, its their',
  'nounNumber.general':
    'many much, few little, fewer less, this these, that those, persons people, other another others',
  'wordChoice.partner': 'make do take have, say tell, borrow lend, learn teach, good well, too very so, hear listen',
}).flatMap(([why, lists]) => lists.split(',').map((words) => ({ why, words: setOf(words) })));

/** Whether this verb comes straight after the "when" of "I know when…". */
export function followsIndirectQuestion(verb) {
  const asks = [verb.prev, verb.prev.prev].find((token) => QUESTION_WORDS.has(token.word));
  return Boolean(asks) && isFinite(verb) && (isVerb(asks.prev) || asks.prev.tag === 'OBJ' || asks.prev.word === 'sure');
}

function article({ gone, come, prev, next }) {
  if (![...gone, ...come].every((word) => ARTICLES.has(word)) || gone.length > 1 || come.length > 1) return undefined;
  const head = isNoun(next) && !isNoun(next.next) ? next : findAfter(next, (at) => isNoun(at) && !isNoun(at.next));
  const values = { noun: head.text || next.text, word: come[0] ?? gone[0] };
  const isGeneralTruth = head.tag === 'N' && isFinite(after(head)) && after(head).form !== 'past';
  if (come.length === 0 && gone[0] === 'the') return [isGeneralTruth ? 'article.generic' : 'article.inGeneral', values];
  if (come.length === 0) return ['article.none', values];
  // British English goes "to hospital" and "to university".
  if (gone.length === 0 && prev.tag === 'PREP' && /^(hospital|university)$/.test(next.word)) return undefined;
  if (come[0] === 'the') return ['article.missingThe', values];
  if (gone.length === 0) return ['article.missing', values];
  return gone[0] === 'the' ? ['article.oneOfMany', values] : [`article.${come[0]}`, { word: next.text }];
}

function preposition({ gone, come, prev, next }) {
  if (![...gone, ...come].every((word) => PREPOSITIONS.has(word)) || gone.length > 1 || come.length > 1)
    return undefined;
  const beforeVerb = readingAs(next.word, 'INF')?.cost < 1.5 && !ARTICLES.has(next.word);
  if (beforeVerb && come[0] === 'to')
    return [gone[0] === 'for' ? 'verbForm.purpose' : 'verbForm.needsTo', { verb: next.text }];
  if (beforeVerb && gone[0] === 'to' && come.length === 0) return ['verbForm.bare', { verb: next.text }];
  const phrase = joinWords([prev.text, ...come, next.text, ...(next.tag === 'DET' ? [next.next.text] : [])]).trim();
  const why = gone.length === 0 ? 'needed' : come.length === 0 ? 'unneeded' : 'inPhrase';
  return [`preposition.${why}`, { phrase, word: come[0] ?? gone[0], wrong: gone[0] }];
}

/** "boring" and "bored". */
function feeling({ gone, come, removed: [token], next }) {
  const words = [...gone, ...come];
  const endings = words.map((one) => one.match(/ed$|ing$/)).sort();
  if (gone.length !== 1 || String(endings) !== 'ed,ing' || sharedStart(...words) < gone[0].length - 4) return undefined;
  const describes = token.prev.tag === 'DEG' || /^(be|feel|get|look)$/.test(before(token).lemma);
  const isAdjective = words.every((one) => readingAs(one, 'ADJ')?.cost < 3) && !isNoun(next) && next.tag !== 'DET';
  return describes && isAdjective ? ['wordChoice.feeling'] : undefined;
}

function order({ gone, come, removed, prev, next }) {
  const roots = (words) =>
    words.filter((word) => !/^(do|does|did)$/.test(word)).map((word) => lemmasOf(word).sort()[0]);
  const [was, is] = [gone, come].map(roots);
  const dropsDo = gone.length > come.length && /^(do|does|did)$/.test(gone[0]);
  if (gone.length < 2 || String(was.toSorted()) !== String(is.toSorted()) || (String(was) === String(is) && !dropsDo)) {
    return undefined;
  }
  const asks = [prev, prev.prev].find((token) => QUESTION_WORDS.has(token.word));
  if (followsIndirectQuestion(removed[0])) return ['grammar.indirectQuestion'];
  const isQuestion = [next, findAfter(next, ({ text }) => text === '?')].some(({ text }) => text === '?');
  if (isQuestion && prev.tag === 'EDGE' && isFinite(removed[0])) return undefined;
  return [isQuestion && asks ? 'grammar.question' : 'grammar.wordOrder'];
}

/** "importantest" → "most important", "more heavy" → "heavier", "more better" → "better". */
function comparison({ gone, come, next }) {
  const [was, is] = [gone, come].map((words) => words.filter((one) => !/^(more|most)$/.test(one)));
  if (was.length === gone.length && is.length === come.length) return undefined;
  if (come.length === 0 && was.length === 0)
    return /er$|est$/.test(next.word) && next.tag === 'ADJ'
      ? ['grammar.doubleComparison', { to: next.text }]
      : undefined;
  const isSame =
    was.length === 1 && is.length === 1 && sharedStart(was[0], is[0]) >= Math.min(was[0].length, is[0].length) - 1;
  return isSame && /(er|est)\b/.test(`${was} ${is}`)
    ? [come.length > 1 ? 'grammar.longAdjective' : 'grammar.shortAdjective']
    : undefined;
}

function subject({ gone, come, next }) {
  if (gone.length === 0 && String(come) === 'it' && isFinite(next)) return ['grammar.missingSubject'];
  if (String(come).match(/^there,(is|are)$/) && /^(it,)?ha(s|ve)$/.test(String(gone))) return ['grammar.thereIs'];
  const repeats = come.length === 0 && /^(he|she|it|they)$/.test(String(gone)) && isFinite(next);
  return repeats ? ['grammar.twoSubjects', { word: gone[0] }] : undefined;
}

/** A small word that the sentence lacked. */
function owner({ gone, come, prev, next }) {
  if (come.length !== 1 || (gone.length > 0 && String(gone) !== 'the')) return undefined;
  if (/^(my|your|his|her|our|their|its)$/.test(come[0]) && /^(N|ADJ)$/.test(next.tag))
    return ['article.owner', { word: come[0] }];
  if (gone.length > 0) return undefined;
  if (come[0] === "'s" && isNoun(prev) && isNoun(next)) return ['grammar.possessive', { noun: prev.text }];
  const isObject = /^(it|you|them|us|me)$/.test(come[0]) && (isVerb(prev) || prev.tag === 'PREP');
  return isObject ? ['grammar.missingObject', { verb: prev.text, word: come[0] }] : undefined;
}

function punctuation({ gone, come }) {
  if (gone.length === 0 && String(come) === ',') return ['punctuation.comma'];
  return String(gone) === ',' && come.length === 0 ? ['punctuation.extraComma'] : undefined;
}

function sharedStart(one, other) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length += 1;
  return length;
}

function word({ gone, come, removed }) {
  if (gone.length === 2 && come.length === 1 && gone.join('') === come[0] && come[0] !== 'cannot')
    return ['spelling.oneWord'];
  const letters = (words) => words.join('').replace(/[-']/g, '');
  const isRunTogether = gone.length === 1 && !isWord(gone[0]) && !ROMAJI.test(gone[0]);
  if (isRunTogether && letters(gone) === letters(come)) return ['spelling.general'];
  if (gone.length !== 1 || come.length !== 1 || !/^[a-z']+$/.test(gone[0] + come[0])) return undefined;
  const [[was], [is]] = [gone, come];
  const inFamily = (words, one) =>
    words.has(one) || (!isFunctionWord(one) && lemmasOf(one).some((lemma) => words.has(lemma)));
  const family = !sharedLemma(was, is) && FAMILIES.find(({ words }) => inFamily(words, was) && inFamily(words, is));
  if (family) return [family.why];
  if (!isWord(is) || isRegional(was) || (!isWord(was) && ROMAJI.test(was))) return undefined;
  if (!isWord(was)) return distance(was, is) <= 1 + was.length / 4 ? ['spelling.guess'] : undefined;
  const stem = sharedStart(was, is);
  const classOf = (one) => readingsOf(one).toSorted((a, b) => a.cost - b.cost)[0].tag;
  if (
    stem >= Math.max(3, Math.min(was.length, is.length) - 2) &&
    Math.max(was.length, is.length) > 4 &&
    classOf(was) !== classOf(is)
  ) {
    return ['wordChoice.wordClass'];
  }
  const isSwap = distance(was, is) === 2 && String([...was].sort()) === String([...is].sort());
  const soundsAlike =
    distance(was, is) <= Math.min(3, was.length - 2) && doubleMetaphone(was)[0] === doubleMetaphone(is)[0];
  const isSlip = (distance(was, is) === 1 || isSwap || soundsAlike) && levelOf(is) <= 35 && !sharedLemma(was, is);
  return isSlip && was.length + is.length > 4 && removed[0].prev.tag !== 'EDGE' ? ['spelling.confused'] : undefined;
}

const NAMERS = [
  article,
  preposition,
  punctuation,
  subject,
  owner,
  feeling,
  inflection,
  order,
  verbPhrase,
  comparison,
  word,
];

/** `{why, values}` for a hunk (see hunks.js), or undefined. Names, numbers and regional spelling stay. */
export function explain(hunk) {
  const { removed, added } = hunk;
  const [gone, come] = [removed.map((token) => token.word), added.map((text) => text.toLowerCase().replace('’', "'"))];
  const isKept = ({ tag, word: kept }) => !['NAME', 'NUM', 'QUOTE'].includes(tag) || come.includes(kept);
  if (!removed.every(isKept) || expanded(joinWords(gone)) === expanded(joinWords(come))) return undefined;
  // "Practise" may become "practises", and not "practice".
  const keepsSpelling = (one) =>
    come.some((other) => isRegional(other) && (other.startsWith(one) || one.startsWith(other)));
  if (!gone.filter(isRegional).every(keepsSpelling)) return undefined;
  for (const name of NAMERS) {
    const [why, values] = name({ ...hunk, gone, come }) ?? [];
    const from = joinWords(removed.map(({ text }) => text));
    if (why) return { why, values: { from, to: joinWords(added), ...values } };
  }
  return undefined;
}
