import { setOf } from '../../english/lists.js';
import { between, findAfter, isFinite, opensSentence, textOf } from '../../english/phrases.js';
import { isStop } from '../../english/tokenize.js';
import { append, rewrite } from '../edits.js';

const isLatinWord = ({ text }) => /^[A-Za-z]/.test(text);

/** The token after this one in the essay, which for a full stop is in the next sentence. */
const following = (token, sentence) => (token.next.tag === 'EDGE' ? sentence.following : token.next);

const HALF_WIDTH = { '，': ',', '、': ',', '。': '.', '．': '.', '！': '!', '？': '?' };

function spaceRoundMark(mark, sentence) {
  const { prev } = mark;
  const right = HALF_WIDTH[mark.text] ?? mark.text;
  if (!/^[,.;:!?]$/.test(right) || !/[A-Za-z\d%)]$/.test(prev.text)) return undefined;
  const next = following(mark, sentence);
  // "example.com" and "Node.js" are single words.
  const glued = next?.start === mark.end && isLatinWord(next);
  if (glued && right === '.' && (/^[a-z]{1,3}$/.test(next.text) || prev.text.length < 2) && prev.end === mark.start)
    return undefined;
  const spaced =
    prev.end < mark.start &&
    !(right === ':' && next?.text === ')') &&
    !(right === '.' && /^\d/.test(next?.text) && next.start === mark.end);
  if (!glued && !spaced && right === mark.text) return undefined;
  const why = right === mark.text ? (spaced ? 'spaceBefore' : 'spaceAfter') : 'fullWidth';
  const replacement = prev.text + right + (glued ? ` ${next.text}` : '');
  return {
    start: prev.start,
    end: (glued ? next : mark).end,
    replacement,
    why: `punctuation.${why}`,
    values: { mark: right },
  };
}

export const spacingRules = [spaceRoundMark];

const OPENERS = setOf(`
  however therefore moreover furthermore nevertheless nonetheless consequently additionally firstly secondly thirdly
  lastly finally unfortunately fortunately meanwhile besides otherwise actually personally similarly likewise overall
  also first second third nowadays hence thus obviously basically generally honestly
  for_example for_instance in_addition in_conclusion in_fact in_short in_summary in_contrast in_general in_my_opinion
  in_my_view in_my_experience in_other_words on_the_other_hand on_the_contrary as_a_result first_of_all to_sum_up
  to_conclude to_summarize to_summarise to_begin_with all_in_all above_all after_all of_course for_this_reason
  for_these_reasons last_but_not_least what_is_more from_my_point_of_view at_the_same_time by_the_way to_be_honest
`);
const LONGEST_OPENER = 5;
const STARTS_SUBJECT = setOf('SUBJ PRON THERE DET N NAME');
const NEEDS_PRONOUN = setOf('first second third besides overall also otherwise generally');

function commaAfterOpener(token, { tokens }) {
  const index = tokens.indexOf(token);
  if (index >= LONGEST_OPENER) return undefined;
  const opener = tokens
    .slice(0, index + 1)
    .map(({ word }) => word)
    .join('_');
  const { next } = token;
  if (!OPENERS.has(opener) || findAfter(token, isFinite).tag === 'EDGE') return undefined;
  const clauseFollows = NEEDS_PRONOUN.has(opener)
    ? ['SUBJ', 'THERE'].includes(next.tag) ||
      /^(it|you|if|when)$/.test(next.word) ||
      (next.tag === 'DET' && opener !== 'besides')
    : STARTS_SUBJECT.has(next.tag) ||
      /^(if|when|in|by|as|nowadays)$/.test(next.word) ||
      next.tag === 'ING' ||
      (next.tag === 'ADJ' && index > 0);
  if (!clauseFollows || (opener === 'however' && /^(much|many)$/.test(next.word))) return undefined;
  return append(token, ',', 'punctuation.opener', { opener: textOf(tokens[0], token) });
}

const OPENS_CLAUSE = setOf('if when although though because while since unless whenever even after before once');
const SHORT_CLAUSE = 5;

/** "If it rains tomorrow we will stay home". */
function commaAfterClause(opener) {
  if (!OPENS_CLAUSE.has(opener.word) || !opensSentence(opener) || (opener.tag !== 'SUB' && opener.next.tag !== 'SUB'))
    return undefined;
  const verb = findAfter(opener.next, (token) => isFinite(token) || token.tag === 'COMMA');
  if (!isFinite(verb)) return undefined;
  const subject = findAfter(
    verb,
    ({ tag, word, next }) =>
      ['SUBJ', 'THERE', 'COMMA', 'SUB', 'REL', 'MARK', 'V', 'MODAL'].includes(tag) ||
      (/^(it|you)$/.test(word) && isFinite(next)),
  );
  const { prev } = subject;
  const isSubject =
    ['SUBJ', 'THERE', 'PRON'].includes(subject.tag) &&
    !['CONJ', 'V', 'PREP'].includes(prev.tag) &&
    prev.word !== 'then';
  if (!isSubject || findAfter(subject, ({ tag }) => tag === 'COMMA').tag !== 'EDGE') return undefined;
  return between(opener, prev).length > SHORT_CLAUSE
    ? append(prev, ',', 'punctuation.clause', { opener: opener.text })
    : undefined;
}

/** "It was late, however we went on". */
function spliceWithAdverb(comma) {
  const adverb = comma.next;
  if (comma.tag !== 'COMMA' || !/^(however|therefore|moreover|furthermore|nevertheless|otherwise)$/.test(adverb.word))
    return undefined;
  const last = adverb.next.tag === 'COMMA' ? adverb.next : adverb;
  let first = comma;
  while (first.prev.tag !== 'EDGE') first = first.prev;
  const joinsClauses =
    between(first, comma).some(isFinite) &&
    first.tag !== 'SUB' &&
    (last.next.tag === 'SUBJ' || /^(it|there)$/.test(last.next.word));
  return joinsClauses
    ? rewrite(comma, last, `; ${adverb.word},`, 'punctuation.splice', { word: adverb.word })
    : undefined;
}

function commaAfterConjunction(word) {
  const stray =
    /^(because|although)$/.test(word.word) &&
    word.next.tag === 'COMMA' &&
    ['SUBJ', 'PRON', 'DET', 'THERE', 'N'].includes(word.next.next.tag);
  return stray ? rewrite(word, word.next, word.text, 'punctuation.noComma', { word: word.word }) : undefined;
}

/** A title, a greeting and a signature need no full stop, and have no verb or are short. */
function fullStop(token, { tokens }) {
  const open =
    token.next.tag === 'EDGE' && /[A-Za-z\d%]$/.test(token.text) && !isStop(token) && !/[@/]/.test(token.text);
  const capitals = tokens.filter(({ text }) => /^[A-Z]/.test(text)).length;
  if (
    !open ||
    ['PREP', 'CONJ', 'DET', 'SUB'].includes(token.tag) ||
    tokens.length < 5 ||
    !tokens.some(isFinite) ||
    capitals > tokens.length / 2
  )
    return undefined;
  const asks = isFinite(tokens[0]) || (/^(wh|how)/.test(tokens[0].word) && isFinite(tokens[1]));
  return append(token, asks ? '?' : '.', 'punctuation.end');
}

export const commaRules = [commaAfterOpener, commaAfterClause, spliceWithAdverb, commaAfterConjunction, fullStop];
