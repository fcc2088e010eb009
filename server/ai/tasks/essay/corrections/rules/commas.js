import upperFirst from 'lodash/upperFirst.js';
import { setOf } from '../../english/lists.js';
import { between, findAfter, findBefore, isFinite, isNoun, phraseStart, textOf } from '../../english/phrases.js';
import { subjectOf } from '../../english/subject.js';
import { append, rewrite } from '../edits.js';

// Many commas are a matter of taste. These rules leave short introductions and clauses alone, and openers such as
// "thus", "also" and "nowadays", which edited English often writes without one.

const OPENERS = setOf(`
  however therefore moreover furthermore nevertheless nonetheless consequently additionally firstly secondly thirdly
  lastly finally unfortunately fortunately meanwhile besides otherwise actually personally similarly likewise overall
  first second third honestly yes luckily sadly
  for_example for_instance in_addition in_conclusion in_fact in_short in_summary in_contrast in_general in_my_opinion
  in_my_view in_my_experience in_other_words on_the_other_hand on_the_contrary as_a_result first_of_all to_sum_up
  to_conclude to_summarize to_summarise to_begin_with all_in_all above_all after_all of_course for_this_reason
  for_these_reasons last_but_not_least what_is_more from_my_point_of_view by_the_way to_be_honest
  in_my_case as_a_consequence as_a_matter_of_fact in_the_first_place by_contrast
  on_the_one_hand generally_speaking needless_to_say as_we_know as_you_know as_we_all_know to_my_surprise
`);
const LONGEST_OPENER = 5;
const STARTS_SUBJECT = setOf('SUBJ PRON THERE DET N NAME');
const ALSO_DESCRIBES = setOf('first second third besides overall otherwise');
const SHORT_INTRODUCTION = 4;
const SHORT_PHRASE = 6;
const SHORT_CLAUSE = 8;

const firstWordOf = ({ tokens }) => (tokens[0].tag === 'CONJ' && tokens[1]) || tokens[0];
const isPronounSubject = ({ tag, word, next }) =>
  tag === 'SUBJ' || (/^(it|you|there)$/.test(word) && isFinite(next.tag === 'ADV' ? next.next : next));

export function commaAfterOpener(token, sentence) {
  const first = firstWordOf(sentence);
  if (token.start < first.start || !sentence.tokens.slice(0, LONGEST_OPENER + 1).includes(token)) return undefined;
  const words = between(first, token).map(({ word }) => word);
  const opener = words.join('_');
  const { next } = token;
  if (!OPENERS.has(opener) || (first.prev.tag === 'CONJ' && words.length === 1)) return undefined;
  const clauseFollows = ALSO_DESCRIBES.has(opener)
    ? isPronounSubject(next) || /^(if|when)$/.test(next.word) || (next.tag === 'DET' && opener !== 'besides')
    : STARTS_SUBJECT.has(next.tag) ||
      (next.tag === 'NUM' && opener.includes('_')) ||
      /^(if|when|in|by|as|nowadays|there)$/.test(next.word) ||
      next.tag === 'ING' ||
      (next.tag === 'ADJ' && opener !== 'however');
  if (
    !clauseFollows ||
    (opener === 'however' && /^(much|many)$/.test(next.word)) ||
    (next.word === 'that' && !isFinite(next.next))
  )
    return undefined;
  if (findAfter(token, isFinite).tag === 'EDGE') return undefined;
  return append(token, ',', 'punctuation.opener', { opener: textOf(first, token) });
}

const OPENS_CLAUSE = setOf('if when although though because while since unless whenever even after before once as');
const BREAKS = setOf('COMMA SUB REL MARK QUOTE');

/** The first word of the next subject after `from`, if nothing that could start or end a clause comes between. */
function nextSubject(from) {
  const found = findAfter(from, (token) => isPronounSubject(token) || isFinite(token) || BREAKS.has(token.tag));
  const noun = isFinite(found) && isNoun(found.prev) && phraseStart(found.prev);
  const subject = isPronounSubject(found) ? found : noun?.tag === 'DET' && noun;
  const joined = subject && ['CONJ', 'V', 'INF', 'PREP', 'TO', 'DEG'].includes(subject.prev.tag);
  const opensTimeClause =
    subject && subject.prev.word === 'time' && /^(every|each|next|last|first)$/.test(subject.prev.prev.word);
  return subject && !joined && subject.prev.word !== 'then' && !opensTimeClause ? subject : undefined;
}

/** "If it rains tomorrow we will stay home", "In order to pass the exam I studied hard". */
function commaAfterIntroduction(opener, sentence) {
  const afterOpener = opener.prev.tag === 'COMMA' && findBefore(opener, isFinite).tag === 'EDGE';
  if (opener !== firstWordOf(sentence) && !afterOpener) return undefined;
  const isClause = OPENS_CLAUSE.has(opener.word) && (opener.tag === 'SUB' || opener.next.tag === 'SUB');
  if (!isClause && opener.tag !== 'PREP' && opener.tag !== 'TO') return undefined;
  const verb = isClause ? findAfter(opener.next, (token) => isFinite(token) || token.tag === 'COMMA') : opener;
  const subject = (!isClause || isFinite(verb)) && nextSubject(verb);
  if (!subject || between(opener, subject.prev).length <= (isClause ? SHORT_INTRODUCTION : SHORT_PHRASE))
    return undefined;
  // A later comma before a subject shows that the introduction goes on: "If you think he is right, you should…".
  const comma = findAfter(subject, ({ tag }) => tag === 'COMMA');
  if (comma.tag === 'COMMA' && STARTS_SUBJECT.has(comma.next.tag)) return undefined;
  return append(subject.prev, ',', 'punctuation.clause', { opener: opener.text });
}

function commaBeforeBut(but, { tokens }) {
  const joinsClauses = but.word === 'but' && isPronounSubject(but.next) && /\p{L}/u.test(but.prev.text);
  if (!joinsClauses || findBefore(but, isFinite).tag === 'EDGE' || tokens.indexOf(but) <= SHORT_CLAUSE)
    return undefined;
  return append(but.prev, ',', 'punctuation.beforeBut');
}

const REPORTS = setOf('say think believe know mean guess suppose hope see admit agree ask tell feel find seem');
const NESTS = setOf('SUB REL QUOTE MARK');

/** "I like summer, it is warm." Only a sentence of just two plain clauses is sure enough. */
function splice(comma, { tokens }) {
  const { prev, next } = comma;
  if (comma.tag !== 'COMMA' || !isPronounSubject(next) || !/\p{L}/u.test(prev.text)) return undefined;
  const [first, second] = [findBefore(comma, isFinite), findAfter(comma, isFinite)];
  const earlier = tokens.slice(0, tokens.indexOf(comma));
  const standsAlone =
    first.margin > 1.5 &&
    subjectOf(first) &&
    !earlier.some(
      ({ tag, word }) =>
        NESTS.has(tag) || /^(as|so|such|that|time|more|less|not|no|once|after|before|since)$/.test(word),
    );
  const aside = [first, second, second.next].some(({ lemma }) => REPORTS.has(lemma));
  const goesOn = findAfter(comma, ({ tag }) => tag === 'COMMA').tag !== 'EDGE';
  if (
    !standsAlone ||
    aside ||
    goesOn ||
    second.tag === 'EDGE' ||
    earlier.length < 4 ||
    ['PREP', 'TO', 'ING', 'PART'].includes(tokens[0].tag) ||
    isFinite(tokens[0])
  )
    return undefined;
  return rewrite(prev, next, `${prev.text}. ${upperFirst(next.text)}`, 'punctuation.twoSentences');
}

const INTRODUCES_THAT = setOf('think believe say agree see show note conclude clear evident apparent obvious');

/** "Because, it is fun", "I think that, we should". */
function commaAfterConjunction(word) {
  const { next } = word;
  const joins =
    /^(because|although)$/.test(word.word) ||
    (/^(think|believe)$/.test(word.word) && word.prev.word === 'i' && word.prev.prev.tag === 'EDGE') ||
    (word.word === 'that' && INTRODUCES_THAT.has(word.prev.lemma));
  const stray = joins && next.tag === 'COMMA' && STARTS_SUBJECT.has(next.next.tag);
  return stray ? rewrite(word, next, word.text, 'punctuation.noComma', { word: word.word }) : undefined;
}

export const commaRules = [commaAfterOpener, commaAfterIntroduction, commaBeforeBut, splice, commaAfterConjunction];
