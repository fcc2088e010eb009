import { isWord, levelOf } from '../../english/dictionary.js';
import { pluralOf } from '../../english/inflect.js';
import { EITHER_NUMBER } from '../../english/irregular.js';
import { oftenIs } from '../../english/lexicon.js';
import { mapOf, setOf } from '../../english/lists.js';
import { SHARED, TIME_NOUNS, UNCOUNTABLE, needsDeterminer } from '../../english/nouns.js';
import { headAfter, isSure, phraseStart, textOf } from '../../english/phrases.js';
import { countOf } from '../../english/wordnet.js';
import { remove, swap } from '../edits.js';

const SEVERAL = setOf('many several few both these those various numerous');
const ONE = setOf('a an every each another');
const FOR_MASS = mapOf('many:much few:little fewer:less these:this those:that');
const FOR_PLURAL = mapOf('much:many this:these that:those');
const MEASURES = setOf('few couple lot dozen hundred thousand million further good great mere');
const NEVER_MASS = setOf('people');

/** Whether the plural is in common use, and so is what a number before the noun calls for. */
const isCounted = ({ lemma }) =>
  !UNCOUNTABLE.has(lemma) &&
  !EITHER_NUMBER.has(lemma) &&
  levelOf(pluralOf(lemma)) <= 35 &&
  (needsDeterminer(lemma) || countOf(pluralOf(lemma)) > countOf(lemma) / 12);

const isSingular = (head) => head?.form === 'singular' && isSure(head, 0.5) && !oftenIs(head.word, 'ADJ');

const toPlural = (head, first, last = first) =>
  swap(head, pluralOf(head.lemma), 'nounNumber.plural', { word: textOf(first, last) });

function countsSeveral(token) {
  if (token.tag !== 'NUM') return SEVERAL.has(token.word) && token.tag !== 'PRON' && token.next.word !== 'a';
  const labels = token.prev.tag === 'N' || token.prev.tag === 'NAME' || token.prev.text === '-';
  const described = ONE.has(token.prev.word) || token.prev.tag === 'DET';
  return (
    /^([a-z]+|[2-9]|[1-9]\d)$/.test(token.word) &&
    !/^(one|zero)$/.test(token.word) &&
    !labels &&
    !(described && !/^[a-z]/.test(token.word)) &&
    !ONE.has(token.prev.word)
  );
}

function afterSeveral(token) {
  const head = countsSeveral(token) && headAfter(token);
  if (!head || !isSingular(head) || head.next.tag === 'ING' || head.next.text === '-') return undefined;
  // In "a two year gap" the number counts the years, and in "75 age" nothing.
  if ((head !== token.next && TIME_NOUNS.has(token.next.lemma)) || head.word === 'age') return undefined;
  if (token.word === 'both' && token.next.tag === 'ADJ' && token.next.next.tag === 'CONJ') return undefined;
  if (head.next.tag === 'CONJ' && (token.word === 'both' || head.next.next.tag === 'N')) return undefined;
  if (UNCOUNTABLE.has(head.lemma) && FOR_MASS.has(token.word)) {
    const word =
      token.word === 'many' && !/^(so|too|how|as)$/.test(token.prev.word) ? 'a lot of' : FOR_MASS.get(token.word);
    return swap(token, word, 'nounNumber.massWord', { noun: head.word });
  }
  return isCounted(head) ? toPlural(head, token) : undefined;
}

/** "one of my friend", "a lot of problem", "all student". */
function afterQuantity(token) {
  const { word, next } = token;
  if (/^(one|each|many|several|both)$/.test(word) && next.word === 'of' && next.next.tag === 'DET') {
    const head = headAfter(next.next.next.word === 'most' ? next.next.next : next.next);
    return isSingular(head) && isCounted(head) && head.next.tag !== 'CONJ' ? toPlural(head, token, next) : undefined;
  }
  const quantifies =
    /^(lots?|number|kinds|types|variety|plenty|thousands|millions|hundreds)$/.test(word) && next.word === 'of';
  const bare =
    /^(all|most|other)$/.test(word) && !['DET', 'ADJ', 'POS', 'NUM'].includes(token.prev.tag) && next.tag === 'N';
  // "Some teacher" can mean one unknown teacher, but not with a plural verb.
  const some =
    word === 'some' &&
    next.tag === 'N' &&
    (/^(are|were)$/.test(token.prev.word) ||
      next.next.tag === 'MODAL' ||
      (next.next.tag === 'V' && next.next.form === 'base'));
  const head = (quantifies || bare || some) && headAfter(quantifies ? next : token);
  if (!head || !isSingular(head) || !needsDeterminer(head.lemma) || !isCounted(head) || head.next.tag === 'CONJ')
    return undefined;
  if ((bare && TIME_NOUNS.has(head.lemma)) || SHARED.has(head.lemma) || head.lemma === 'room') return undefined;
  return toPlural(head, token, quantifies ? next : token);
}

function afterOne(token) {
  const head = token.tag === 'DET' && (ONE.has(token.word) || FOR_PLURAL.has(token.word)) && headAfter(token);
  if (!head || head.form !== 'plural' || !isSure(head) || EITHER_NUMBER.has(head.word) || head.lemma === head.word)
    return undefined;
  if (MEASURES.has(token.next.word) || token.next.word === 'other' || ['ING', 'ADJ', 'CONJ'].includes(head.next.tag))
    return undefined;
  if (FOR_PLURAL.has(token.word)) {
    const sure =
      (token.word === 'much' && !/er$|more/.test(token.next.word)) ||
      (token.word === 'this' && token.next === head) ||
      (/^(of|in|for|with)$/.test(token.prev.word) && head.prev.tag !== 'N');
    return sure && isSure(token)
      ? swap(token, FOR_PLURAL.get(token.word), 'nounNumber.pluralWord', { noun: head.word })
      : undefined;
  }
  const subjectIsPlural = /^(are|were)$/.test(token.prev.word) || NEVER_MASS.has(head.word);
  if (/^an?$/.test(token.word) && subjectIsPlural) return remove(token, 'article.plural', { noun: head.word });
  return swap(head, head.lemma, 'nounNumber.singular', { word: token.text });
}

function uncountable(noun) {
  if (noun.tag !== 'N' || !UNCOUNTABLE.has(noun.lemma)) return undefined;
  const values = { noun: noun.lemma };
  if (noun.form === 'plural' && isWord(noun.word) && isSure(noun)) {
    return /^(breads|vocabularies|infrastructures|monies)$/.test(noun.word)
      ? undefined
      : swap(noun, noun.lemma, 'nounNumber.uncountable', values);
  }
  const first = phraseStart(noun);
  const counted = /^an?$/.test(first.word) && headAfter(first) === noun && !/^(little|lot)$/.test(first.next.word);
  const ends =
    ['MARK', 'COMMA', 'PREP', 'TO', 'EDGE', 'CONJ', 'SUB', 'REL'].includes(noun.next.tag) &&
    !/^(knowledge|vocabulary|infrastructure)$/.test(noun.word);
  return counted && ends ? remove(first, 'article.uncountable', values) : undefined;
}

export const nounRules = [uncountable, afterSeveral, afterQuantity, afterOne];
