import { levelOf } from '../../english/dictionary.js';
import { pluralOf } from '../../english/inflect.js';
import { setOf } from '../../english/lists.js';
import { SHARED, TIME_NOUNS, needsDeterminer } from '../../english/nouns.js';
import { before, between, isSure, isVerb, phraseStart } from '../../english/phrases.js';
import { insertBefore, swap } from '../edits.js';
import { patternRule } from '../patterns.js';

const SILENT_H = /^(hour|honest|honou?r|heir)/;
const CONSONANT_SOUND = /^(uni(?!m|n|d)|us[eua]|ut[ie]|ubi|uk|ur[aie]|una[nr]|uto|eu|ewe|one\b|once)/;

export function articleFor({ word }) {
  return SILENT_H.test(word) || (/^[aeiou]/.test(word) && !CONSONANT_SOUND.test(word)) ? 'an' : 'a';
}

export function soundOfArticle(token) {
  const { next } = token;
  if (token.tag !== 'DET' || !/^an?$/.test(token.word) || !/^[A-Za-z][a-z-]+$/.test(next.text)) return undefined;
  // "An historic" and "an herb" are accepted, and the "a" of "a and b" is a letter.
  if (/^(histor|herb)/.test(next.word) || !['N', 'NAME', 'ADJ', 'ADV', 'DEG', 'PART', 'ING'].includes(next.tag))
    return undefined;
  const right = articleFor(next);
  return right === token.word ? undefined : swap(token, right, `article.${right}`, { word: next.text });
}

/** Pairs in which a singular rightly stands bare. */
const IDIOMS = setOf(`
  take-place in-place into-place with-reason have-reason of-place for-example in-question of-choice in-conclusion in-answer in-office
  take-office within-reason of-reason to-reason of-opinion make-room make-way give-way under-way at-issue take-issue
  have-room leave-room be-room be-key in-future on-topic off-topic on-task in-store at-table of-skill with-skill
  have-family with-family of-family for-family play-ball play-piano play-guitar play-violin at-sea send-word of-chance
  to-chance by-chance require-skill take-skill via-email on-email check-email use-email of-government in-government
  in-area to-story of-economy in-error
`);
const NO_ARTICLE_AFTER = setOf('by per as from to via than like between until till versus');
const KINDS = setOf('kind type sort form piece change role position part choice lack time rank title job');
const PARTS = setOf('top bottom middle end beginning start corner side centre center front back rest part half level');
const POINTING = setOf('given following previous whole entire opposite main');
const ORDERING = setOf('next last first second third other same such only more less enough own further much little');

function missingArticle(noun) {
  if (noun.tag !== 'N' || noun.form !== 'singular' || !isSure(noun) || !needsDeterminer(noun.lemma)) return undefined;
  const { next } = noun;
  if (['N', 'NAME', 'NUM', 'POS', 'ING', 'QUOTE', 'ADJ'].includes(next.tag) || /^[-/(]$/.test(next.text))
    return undefined;
  const first = phraseStart(noun);
  const words = between(first, noun);
  if (words.some(({ tag, word }) => ['DET', 'POS', 'NUM', 'NAME', 'CONJ', 'COMMA'].includes(tag) || ORDERING.has(word)))
    return undefined;
  if (/^(so|too|how|as)$/.test(first.word) || (TIME_NOUNS.has(noun.lemma) && first.tag !== 'ADJ')) return undefined;
  if (first.word.endsWith('est')) return undefined;
  const governor = before(first);
  const paired =
    (next.tag === 'CONJ' || next.tag === 'COMMA' || next.tag === 'PREP') &&
    next.next.tag === 'N' &&
    (next.tag !== 'PREP' || next.next.word === noun.word);
  if (
    paired ||
    (/^(above|below)$/.test(governor.word) && governor.prev.tag === 'DET') ||
    /^(there|'s|that)$/.test(first.prev.word) ||
    IDIOMS.has(`${governor.lemma}-${noun.word}`) ||
    governor.prev.tag === 'QUOTE'
  )
    return undefined;

  const values = { noun: noun.word };
  const shared = SHARED.has(noun.lemma) && (first === noun || noun.word === 'world');
  const isPart = governor.word === 'of' && PARTS.has(governor.prev.lemma);
  const definite = shared || isPart || next.word === 'of' || POINTING.has(first.word);
  if (['EDGE', 'COMMA', 'SUB'].includes(governor.tag)) {
    const isSubject =
      next.tag === 'V' &&
      isSure(next) &&
      next.form !== 'base' &&
      governor.prev.tag !== 'N' &&
      levelOf(first.word) <= 20;
    return isSubject ? insertBefore(first, 'the', 'article.missing', values) : undefined;
  }
  const afterVerb =
    isVerb(governor) &&
    isSure(governor) &&
    (governor.tag === 'V' ||
      governor.tag === 'INF' ||
      governor.prev.tag === 'PREP' ||
      governor.prev.lemma === (governor.tag === 'ING' ? 'be' : 'have'));
  const movesTo =
    governor.word === 'to' &&
    /^(go|come|walk|move|take|bring)$/.test((governor.prev.tag === 'OBJ' ? governor.prev : governor).prev.lemma);
  const afterPreposition =
    governor.tag === 'PREP' && (movesTo || !NO_ARTICLE_AFTER.has(governor.word)) && !KINDS.has(governor.prev.lemma);
  const named = governor.word === 'as' && /^(work|job)$/.test(governor.prev.lemma);
  if ((!afterVerb && !afterPreposition && !named) || (next.tag === 'V' && !isSure(next, 1.5))) return undefined;
  if (definite && governor.lemma !== 'be' && governor.lemma !== 'have')
    return insertBefore(first, 'the', 'article.missingThe', values);
  const general = /^(are|were|of)$/.test(governor.word) || /^(like|love|hate)$/.test(governor.lemma);
  if (general) return swap(noun, pluralOf(noun.lemma), 'nounNumber.inGeneral');
  const rivals = [{ ...insertBefore(first, 'the', 'article.missingThe', values), handicap: 0 }];
  // "Fast internet" and "after school club" are right as they are, which only the fluency model can tell.
  const isDoubtful = SHARED.has(noun.lemma) || (afterPreposition && first !== noun);
  return {
    ...insertBefore(first, articleFor(first), 'article.missing', values),
    rivals,
    ...(isDoubtful && { leastGain: 0 }),
  };
}

const fixedArticles = patternRule({
  'article.unique': `
    @EDGE|@COMMA|@PREP|that|@V [] majority|amount|percentage|proportion|importance|rest of @DET|@plural > the
    @EDGE|@COMMA|@PREP|that [] total? number of @ADJ? @plural !@V > the
    @EDGE|@COMMA|@PREP|@V|@INF [] highest|lowest|largest|biggest|smallest|greatest @singular > the
    @EDGE|@PREP [] first|second|third|last|next|final stage|step|reason|paragraph|half|part|chart|graph|decade > the
    in|during|over|for [] last|past|next @NUM|few =year|=month|=week|=day|=decade > the
    in|by|for|from|since|until [] year #year > the
    in|during|of [] @ADJ century $end|@SUBJ|@PREP > the
    on|to [] left|right side > the
    on [] contrary @COMMA > the
    @PREP|~be|~have|~do|~use [] same > the
    ~be|~have|of [] biggest|largest|highest|lowest|smallest|greatest|easiest|worst|longest|oldest|best @N > the
    ~be|of [] most @ADJ @singular > the
    one of [] most|best|biggest|largest|greatest|main > the
    @PREP [] usa|uk|philippines|netherlands !@N|@NAME > the
    @PREP [] united states|kingdom !@N|@NAME|' > the
    on [] other|one hand @COMMA > the
    for [] first time !@N > the
    in [] past|morning|afternoon|evening|beginning $end|@SUBJ > the
    at|in [] end|beginning|middle of > the
    ~tell|~know|~learn [] truth > the
    most|all of [] time $end|@SUBJ > the
    ~be one of [] @ADJ? @plural > the
    in|around|throughout [] whole|entire @N > the
    all over [] world > the`,
  'article.set': `
    !@DET|@ADJ|@POS|@N|@ING [] lot of > a
    @EDGE|@COMMA as [] result|consequence @COMMA|of|@SUBJ > a
    @PREP [] few =minute|=hour|=day|=week|=month|=year|=second > a
    when @SUBJ was|were [] child|kid|student|teenager|baby > a
    such [] good|big|great|nice|bad|beautiful? situation|case|way|person|place|thing|problem !@N > a
    for [] long time !@N > a
    ~have|~get|~make [] good|big|better|new|bad chance|opportunity|difference|effect|impact|influence !@N > a
    ~have [] chance to > a
    ~have [] good|great|hard|nice|wonderful time !@N|management > a`,
  'article.none': `
    per [a|an|the] day|week|month|year|hour|person >
    [a|an] @ADJ? @ADJ? clothes|goods $end|@PREP|@CONJ >
    [a|an] many|several >
    [the] both|each of >
    in|to|for|~protect|~enjoy [the] society|nature|mankind @MARK >
    @EDGE|@COMMA|@SUB [the] life|nature is >
    [the|a] my|your|our|their|his >
    in|to|from|~visit [the] japan|china|korea|america|canada|france|germany|india|europe|tokyo|london $end|@PREP|@V >
    ~play [the] soccer|tennis|baseball|basketball|football|volleyball|golf $end|@PREP|every >
    @EDGE|@COMMA|@SUB [the] most people >
    ~speak|~study|~learn [the] english|japanese|chinese|french $end|@PREP >
    ~go|~come|~travel|school|work|there by [the|a] bus|train|car|bicycle|plane $end >`,
});

export const articleRules = [fixedArticles, missingArticle];
