import { isWord, levelOf } from '../../english/dictionary.js';
import { conjugate } from '../../english/inflect.js';
import { oftenIs, readingAs } from '../../english/lexicon.js';
import { setOf } from '../../english/lists.js';
import { namesPerson } from '../../english/nouns.js';
import { before, findBefore, isSure, isVerb } from '../../english/phrases.js';
import { TAKES_TO } from '../../english/transitions.js';
import { casedLike, insertBefore, remove, rewrite, swap } from '../edits.js';

const NEVER_PASSIVE = setOf('happen occur die arrive appear disappear exist belong consist come rise fall seem remain');
const STATES = setOf(
  'agree disagree depend like want need think know believe have belong seem mean feel hope prefer love',
);
const LEADS_TO_BARE = setOf('do all thing way goal what is');

const isForm = (verb, form) => conjugate(verb.lemma, form) === verb.word;
export const isBase = (token) => token.form === 'base' && isVerb(token) && !/^(am|are|')|n't$/.test(token.word);
export const put = (verb, form, why, values) => {
  const word = conjugate(verb.lemma, form);
  return word === verb.word || !isWord(word) ? undefined : swap(verb, word, `verbForm.${why}`, values);
};

function afterHelper(verb) {
  const helper = before(verb);
  if (
    !isVerb(verb) ||
    verb.word.includes("'") ||
    (verb.form === 'ing' &&
      helper.tag !== 'MODAL' &&
      !(helper.word === 'to' && TAKES_TO.has(helper.prev.lemma) && helper.prev.tag === 'V'))
  )
    return undefined;
  if (verb.form === 'ing')
    return isSure(helper) && helper.prev.tag !== 'DET'
      ? put(verb, 'base', 'afterHelper', { helper: helper.text })
      : undefined;
  const isDo = helper.lemma === 'do' && helper.tag === 'V' && (helper.word.endsWith("n't") || verb.prev.word === 'not');
  const sure = isDo || (helper.tag === 'MODAL' && helper.margin > 1 && helper.word !== "'d");
  // "could found" is far likelier a past form than the verb "to found".
  const past = readingAs(verb.word, 'PART');
  if (
    sure &&
    verb.lemma === verb.word &&
    past?.form === 'participle' &&
    past.lemma !== verb.lemma &&
    levelOf(past.lemma) === 10 &&
    past.cost < 1
  )
    return put({ ...verb, lemma: past.lemma }, 'base', 'afterHelper', { helper: helper.text });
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
  const causes =
    (caused || /^(everyone|students|children|someone)$/.test(to.prev.word)) &&
    isVerb(causer) &&
    ['make', 'let'].includes(causer.lemma) &&
    causer.tag !== 'PART';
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
  if (verb.form === 'past')
    return NEVER_PASSIVE.has(verb.lemma) ? withoutBe(be, verb, 'neverPassive') : put(verb, 'participle', 'afterBe');
  const active = ['DET', 'OBJ', 'N', 'NAME'].includes(verb.next.tag) || before(be).tag === 'SUBJ';
  if (STATES.has(verb.lemma) || NEVER_PASSIVE.has(verb.lemma) || verb.form === 'third')
    return withoutBe(be, verb, 'twoVerbs');
  if (verb.next.word === 'by' || !active) return put(verb, 'participle', 'afterBe');
  return before(be).tag === 'SUBJ' || namesPerson(before(be)) ? withoutBe(be, verb, 'twoVerbs') : undefined;
}

export const helperRules = [afterHelper, modalWithTo, afterHave, afterBe];
