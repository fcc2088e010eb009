import { levelOf } from '../../english/dictionary.js';
import { withSuffix } from '../../english/inflect.js';
import { readingAs } from '../../english/lexicon.js';
import { mapOf, setOf } from '../../english/lists.js';
import { before, findAfter, findBefore, isFinite, isSure, isVerb, opensSentence } from '../../english/phrases.js';
import { append, casedLike, remove, rewrite, swap } from '../edits.js';

const BE_FOR = mapOf('i:am he:is she:is it:is we:are they:are you:are');

/** "It very good", "they going home", "I will happy". */
function missingBe(token) {
  const { next } = token;
  const described = next.tag === 'DEG' ? next.next : next;
  const isAdjective =
    described.tag === 'ADJ' &&
    levelOf(described.word) <= 20 &&
    !readingAs(described.word, 'V') &&
    (next.tag === 'DEG' || !readingAs(described.word, 'ADV'));
  if (
    token.tag === 'MODAL' &&
    isSure(token) &&
    before(token).tag !== 'EDGE' &&
    (isAdjective || (/^(a|an|the)$/.test(next.word) && ['SUBJ', 'PRON'].includes(token.prev.tag)))
  ) {
    return append(token, ' be', 'grammar.modalAlone', { helper: token.text });
  }
  const startsClause =
    token.tag === 'SUBJ'
      ? !isFinite(token.prev) && token.prev.tag !== 'CONJ'
      : ['EDGE', 'SUB'].includes(token.prev.tag) ||
        token.prev.word === 'but' ||
        (token.prev.tag === 'COMMA' && next.tag === 'DEG');
  if (!BE_FOR.has(token.word) || !startsClause || /^(than|as)$/.test(token.prev.word)) return undefined;
  const verbless = !isFinite(
    findAfter(described, (later) => isFinite(later) || ['SUB', 'CONJ', 'COMMA', 'REL'].includes(later.tag)),
  );
  return verbless && (isAdjective || next.tag === 'ING')
    ? append(token, ` ${BE_FOR.get(token.word)}`, 'grammar.missingBe', { next: described.text })
    : undefined;
}

/** "I not like it". */
function missingDo(not) {
  const { prev, next } = not;
  if (
    not.word !== 'not' ||
    prev.tag !== 'SUBJ' ||
    isFinite(prev.prev) ||
    prev.prev.word === 'that' ||
    !isVerb(next) ||
    next.form !== 'base'
  )
    return undefined;
  return swap(not, `${/^s?he$/.test(prev.word) ? 'does' : 'do'} not`, 'grammar.missingDo');
}

/** "I like dogs. Because they are kind." */
function becauseAlone(because, sentence) {
  const stop = sentence.preceding;
  if (
    because.text !== 'Because' ||
    because.next.word === 'of' ||
    !opensSentence(because) ||
    stop?.text !== '.' ||
    because.start - stop.end > 1
  )
    return undefined;
  const rest = because.next.tag === 'COMMA' ? because.next : because;
  const clauses = sentence.tokens.filter((token) => isFinite(token) && before(token).tag !== 'CONJ').length;
  const joined = sentence.tokens.filter(
    ({ tag, prev }) => ['SUB', 'REL'].includes(tag) || (tag === 'CONJ' && prev.tag !== 'EDGE'),
  ).length;
  if (
    clauses === 0 ||
    clauses > joined ||
    findAfter(rest, ({ tag }) => tag === 'COMMA').tag !== 'EDGE' ||
    !/\w/.test(stop.prev.text)
  )
    return undefined;
  const values = { from: `${stop.prev.text}. Because`, to: `${stop.prev.text} because` };
  return { start: stop.prev.start, end: rest.end, replacement: values.to, why: 'grammar.fragment', values };
}

/** "Although it rained, but we went". */
function doubledConjunction(but) {
  if (but.word !== 'but' || but.prev.tag !== 'COMMA' || !['SUBJ', 'PRON', 'THERE', 'DET'].includes(but.next.tag))
    return undefined;
  const opener = findBefore(but.prev, ({ tag, word }) => tag === 'COMMA' || /^(although|though)$/.test(word));
  const leads = opener.tag === 'SUB' && before(opener).tag === 'EDGE';
  return leads ? remove(but, 'grammar.twoConjunctions', { opener: opener.word }) : undefined;
}

const SHORT_ADJECTIVES = setOf(`
  easy big small high low cheap fast strong happy hard old young long short large rich tall healthy busy safe smart
`);

function comparison(more) {
  const { next } = more;
  if (!/^(more|most)$/.test(more.word) || !['ADJ', 'ADV'].includes(next.tag)) return undefined;
  const counts = ['N', 'NAME', 'ADJ', 'CONJ', 'COMMA'].includes(next.next.tag) && !/^(a|the)$/.test(more.prev.word);
  if (counts || more.prev.word === 'and') return undefined;
  const stem = [...SHORT_ADJECTIVES].find((word) =>
    [withSuffix(word, 'er'), withSuffix(word, 'est')].includes(next.word),
  );
  if (stem || /^(better|worse|best|worst)$/.test(next.word)) {
    return rewrite(more, next, casedLike(more, next.word), 'grammar.doubleComparison');
  }
  const word = withSuffix(next.word, more.word === 'more' ? 'er' : 'est');
  return SHORT_ADJECTIVES.has(next.word)
    ? rewrite(more, next, casedLike(more, word), 'grammar.shortAdjective')
    : undefined;
}

function repeatedWord(token) {
  const repeats = token.word === token.next.word && ['DET', 'PREP', 'TO', 'CONJ', 'SUBJ', 'MODAL'].includes(token.tag);
  return repeats && !/^(her|in|on|many|much|that)$/.test(token.word)
    ? rewrite(token, token.next, token.text, 'grammar.repeated', { word: token.word })
    : undefined;
}

export const clauseRules = [repeatedWord, missingBe, missingDo, becauseAlone, doubledConjunction, comparison];
