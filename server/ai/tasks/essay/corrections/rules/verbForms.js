import { conjugate } from '../../english/inflect.js';
import { oftenIs, readingAs } from '../../english/lexicon.js';
import { setOf } from '../../english/lists.js';
import { before, findBefore, isSure, isVerb, phraseStart } from '../../english/phrases.js';
import { TAKES_TO } from '../../english/transitions.js';
import { append, rewrite } from '../edits.js';
import { isBase, put } from './helperVerbs.js';

const TAKES_ING = setOf('enjoy finish avoid mind consider suggest practice practise quit imagine deny dislike');
const BEFORE_TO_ING = setOf('forward addition contribute addicted devoted opposed accustomed due');

/** "It makes me feels happy". */
function afterCauser(verb) {
  const object = verb.prev;
  const causer = phraseStart(object).prev;
  const caused = object.tag === 'OBJ' || /^(people|you|students|children)$/.test(object.word);
  const inflected =
    verb.form === 'third' &&
    isVerb(verb) &&
    readingAs(verb.word, 'V').cost < 0.3 &&
    !['be', 'have'].includes(verb.lemma);
  if (
    !caused ||
    !inflected ||
    causer.tag !== 'V' ||
    !/^(make|let|help)$/.test(causer.lemma) ||
    before(causer).tag === 'REL'
  )
    return undefined;
  return put(verb, 'base', 'afterHelper', { helper: `${causer.text} ${object.text}` });
}

/** "I spend hours to study", "we have difficulty to choose". */
function spentDoing(to) {
  const { prev, next } = to;
  if (to.tag !== 'TO' || !isBase(next) || prev.tag !== 'N') return undefined;
  const verb = findBefore(to, isVerb);
  const spends = /^(spend|waste)$/.test(verb.lemma) && /^(time|hour|minute|day)$/.test(prev.lemma);
  const struggles = verb.lemma === 'have' && /^(difficulty|trouble)$/.test(prev.lemma);
  const values = { verb: `${verb.lemma} ${prev.word}` };
  return spends || struggles ? rewrite(to, next, conjugate(next.lemma, 'ing'), 'verbForm.takesIng', values) : undefined;
}

function afterPreposition(verb) {
  const { prev } = verb;
  if (!isBase(verb) || oftenIs(verb.word, 'ADJ')) return undefined;
  if (prev.word === 'to' && BEFORE_TO_ING.has(prev.prev.word) && !oftenIs(verb.word, 'N') && prev.prev.word !== 'due') {
    return put(verb, 'ing', 'afterPreposition', { word: `${prev.prev.text} to` });
  }
  const governs = prev.tag === 'PREP' && /^(of|for|by|without|about|in|at|from|after|before)$/.test(prev.word);
  const edit =
    governs && verb.tag === 'INF' && isSure(verb, 0.4) && put(verb, 'ing', 'afterPreposition', { word: prev.text });
  if (!edit || prev.text !== 'for') return edit;
  const purpose = rewrite(prev, verb, `to ${verb.text}`, 'verbForm.purpose', { verb: verb.text });
  return { ...edit, start: prev.start, replacement: `for ${edit.replacement}`, rivals: [{ ...purpose, handicap: 0 }] };
}

function afterVerb(verb) {
  const { prev } = verb;
  // "I like play tennis": a word with an object of its own is a verb, whatever else it can be.
  const hasObject =
    prev.prev.tag === 'SUBJ' && oftenIs(verb.word, 'INF') && ['N', 'NAME', 'DET', 'OBJ'].includes(verb.next.tag);
  if (!(isBase(verb) || (hasObject && readingAs(verb.word, 'INF').form === 'base')) || oftenIs(verb.word, 'ADJ'))
    return undefined;
  if (
    prev.word === 'to' &&
    verb.word !== 'be' &&
    TAKES_ING.has(prev.prev.lemma) &&
    ['V', 'INF'].includes(prev.prev.tag)
  ) {
    return rewrite(prev, verb, conjugate(verb.lemma, 'ing'), 'verbForm.takesIng', { verb: prev.prev.lemma });
  }
  if (
    !['V', 'INF', 'ING'].includes(prev.tag) ||
    (!hasObject && (readingAs(verb.word, 'N')?.cost < 0.9 || verb.tag === 'V'))
  )
    return undefined;
  if (TAKES_ING.has(prev.lemma)) return put(verb, 'ing', 'takesIng', { verb: prev.lemma });
  const wantsTo = TAKES_TO.has(prev.lemma) || ['like', 'love', 'prefer', 'start', 'begin'].includes(prev.lemma);
  return wantsTo && verb.word !== 'like' ? append(prev, ' to', 'verbForm.takesTo', { verb: prev.lemma }) : undefined;
}

export const verbFormRules = [afterCauser, spentDoing, afterPreposition, afterVerb];
