import { isWord } from '../../english/dictionary.js';
import { conjugate } from '../../english/inflect.js';
import { oftenIs, readingAs } from '../../english/lexicon.js';
import { setOf } from '../../english/lists.js';
import {
  after,
  before,
  findAfter,
  findBefore,
  isFinite,
  isSure,
  isVerb,
  opensSentence,
} from '../../english/phrases.js';
import { TAKES_TO } from '../../english/transitions.js';
import { append, casedLike, insertBefore, remove, rewrite, swap } from '../edits.js';

const TAKES_ING = setOf('enjoy finish avoid mind consider suggest practice practise quit imagine deny dislike');
const NEVER_PASSIVE = setOf('happen occur die arrive appear disappear exist belong consist come rise fall seem remain');
const STATES = setOf(
  'agree disagree depend like want need think know believe have belong seem mean feel hope prefer love',
);
const BEFORE_TO_ING = setOf('forward addition contribute addicted devoted opposed accustomed due');
const LEADS_TO_BARE = setOf('do all thing way goal what is');

const isForm = (verb, form) => conjugate(verb.lemma, form) === verb.word;
const isBase = (token) => token.form === 'base' && isVerb(token) && !/^(am|are|')|n't$/.test(token.word);
const put = (verb, form, why, values) => {
  const word = conjugate(verb.lemma, form);
  return word === verb.word || !isWord(word) ? undefined : swap(verb, word, `verbForm.${why}`, values);
};

function afterHelper(verb) {
  const helper = before(verb);
  if (!isVerb(verb) || verb.word.includes("'") || verb.form === 'ing') return undefined;
  const isDo = helper.lemma === 'do' && helper.tag === 'V' && (helper.word.endsWith("n't") || verb.prev.word === 'not');
  const sure = isDo || (helper.tag === 'MODAL' && helper.margin > 1 && helper.word !== "'d");
  const passive =
    helper.tag === 'MODAL' &&
    isForm(verb, 'participle') &&
    !isForm(verb, 'base') &&
    (!isForm(verb, 'past') || verb.next.word === 'by');
  if (sure && passive && verb.lemma !== 'be') return insertBefore(verb, 'be', 'verbForm.passive');
  if (sure) return put(verb, 'base', 'afterHelper', { helper: helper.text });
  const infinitive = helper.tag === 'TO' && verb.tag === 'INF' && isSure(verb);
  const describes = verb.form === 'past' && ['N', 'ADJ'].includes(verb.next.tag) && !TAKES_TO.has(helper.prev.lemma);
  return infinitive && !describes ? put(verb, 'base', 'afterHelper', { helper: 'to' }) : undefined;
}

function modalWithTo(to) {
  if (to.word !== 'to' || !isBase(to.next)) return undefined;
  const helper = before(to);
  if (helper.tag === 'MODAL' && isSure(helper)) return remove(to, 'verbForm.noTo', { helper: helper.text });
  const causer = to.prev.prev;
  const caused = to.prev.tag === 'OBJ' || ['you', 'people'].includes(to.prev.word);
  const causes = caused && isVerb(causer) && ['make', 'let'].includes(causer.lemma);
  return causes ? remove(to, 'verbForm.noTo', { helper: `${causer.text} ${to.prev.text}` }) : undefined;
}

function afterHave(verb) {
  const have = before(verb);
  if (have.lemma !== 'have' || !isVerb(have) || !isVerb(verb) || verb.form === 'participle') return undefined;
  const wrong =
    verb.form === 'past' ? !readingAs(verb.word, 'PART') || readingAs(verb.word, 'PART').form === 'past' : isBase(verb);
  const lateVerb = findBefore(have, ({ tag }) => tag === 'REL').tag !== 'EDGE' && verb.tag === 'V';
  if (!wrong || lateVerb || readingAs(verb.word, 'N')?.cost < 1.5 || oftenIs(verb.word, 'ADJ')) return undefined;
  return put(verb, 'participle', 'afterHave', { helper: have.text });
}

function withoutBe(be, verb, why) {
  if (be.next !== verb || be.tag !== 'V' || be.word.includes("'")) return undefined;
  const form = be.form === 'past' || verb.form === 'participle' ? 'past' : be.form;
  return rewrite(be, verb, casedLike(be, conjugate(verb.lemma, form)), `verbForm.${why}`, { verb: verb.lemma });
}

/** "I am agree", "it was happened", "it is use for". */
function afterBe(verb) {
  const be = before(verb);
  if (be.lemma !== 'be' || !isVerb(be) || !isVerb(verb) || verb.lemma === 'be' || verb.form === 'ing') return undefined;
  if (verb.form === 'participle') {
    return NEVER_PASSIVE.has(verb.lemma) ? withoutBe(be, verb, 'neverPassive') : undefined;
  }
  const cleft = findBefore(be, ({ lemma, tag }) => LEADS_TO_BARE.has(lemma) || tag === 'REL').tag !== 'EDGE';
  if (cleft || verb.word === 'like' || readingAs(verb.word, 'ADJ')?.cost < 1.2 || !isSure(verb, 0.3)) return undefined;
  if (isForm(verb, 'participle')) return undefined;
  if (verb.form === 'past') return put(verb, 'participle', 'afterBe');
  const active = ['DET', 'OBJ', 'N', 'NAME'].includes(verb.next.tag) || before(be).tag === 'SUBJ';
  if (STATES.has(verb.lemma) || NEVER_PASSIVE.has(verb.lemma) || verb.form === 'third')
    return withoutBe(be, verb, 'twoVerbs');
  if (verb.next.word === 'by' || !active) return put(verb, 'participle', 'afterBe');
  return before(be).tag === 'SUBJ' ? withoutBe(be, verb, 'twoVerbs') : undefined;
}

function afterPreposition(verb) {
  const { prev } = verb;
  if (!isBase(verb) || oftenIs(verb.word, 'ADJ')) return undefined;
  if (prev.word === 'to' && BEFORE_TO_ING.has(prev.prev.word) && !oftenIs(verb.word, 'N') && prev.prev.word !== 'due') {
    return put(verb, 'ing', 'afterPreposition', { word: `${prev.prev.text} to` });
  }
  const governs = prev.tag === 'PREP' && /^(of|for|by|without|about|in|at|from|after|before)$/.test(prev.word);
  return governs && verb.tag === 'INF' && isSure(verb, 0.4)
    ? put(verb, 'ing', 'afterPreposition', { word: prev.text })
    : undefined;
}

function afterVerb(verb) {
  const { prev } = verb;
  if (!isBase(verb) || oftenIs(verb.word, 'ADJ')) return undefined;
  if (prev.word === 'to' && TAKES_ING.has(prev.prev.lemma) && ['V', 'INF'].includes(prev.prev.tag)) {
    return rewrite(prev, verb, conjugate(verb.lemma, 'ing'), 'verbForm.takesIng', { verb: prev.prev.lemma });
  }
  if (!['V', 'INF', 'ING'].includes(prev.tag) || readingAs(verb.word, 'N')?.cost < 0.9 || verb.tag === 'V')
    return undefined;
  if (TAKES_ING.has(prev.lemma)) return put(verb, 'ing', 'takesIng', { verb: prev.lemma });
  const wantsTo = TAKES_TO.has(prev.lemma) || ['like', 'love', 'prefer', 'start', 'begin'].includes(prev.lemma);
  return wantsTo && verb.word !== 'like' ? append(prev, ' to', 'verbForm.takesTo', { verb: prev.lemma }) : undefined;
}

/** "Learn English is hard". */
function verbAsSubject(verb) {
  if (!opensSentence(verb) || !readingAs(verb.word, 'INF') || readingAs(verb.word, 'N')?.cost < 0.9) return undefined;
  const next = findAfter(
    verb,
    (token) => isFinite(token) || ['SUB', 'REL', 'SUBJ', 'PRON', 'COMMA', 'MARK'].includes(token.tag),
  );
  const isSubject =
    next.word === 'is' &&
    after(verb) !== next &&
    isBase(verb) &&
    !/^(do|let|say|suppose|imagine|think|remember|note)$/.test(verb.word);
  return isSubject ? put(verb, 'ing', 'asSubject') : undefined;
}

export const verbFormRules = [afterHelper, modalWithTo, afterHave, afterBe, afterPreposition, afterVerb, verbAsSubject];
