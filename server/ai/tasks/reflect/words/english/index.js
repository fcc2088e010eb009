import { feelingWords } from './feelingWords.js';
import { NEGATOR, NO_AMOUNT } from './terms.js';
import { fiction, troubles } from './topicWords.js';

// A negation reaches over small words only: "not at all happy", and not "no homework so happy".
const BRIDGE =
  '(?:a|an|the|any|at|all|as|so|too|very|that|really|even|ever|quite|exactly|particularly|much|more|longer|be|been|being|feel|feels|felt|feeling|get|got|getting|have|had|having|make|makes|made|me|i|im|it|to|seem|able|think|say|call|sure|stay|keep|fully|actually|yet|find|super|going|gonna|will|need)';
const NEGATED = new RegExp(`\\b(?:${NEGATOR}|far from|stopped|anything but) (?:${BRIDGE} ){0,4}$`);
const GONE = /^(?:[ -]free| relie(?:f|ver)| (?:is|was|has|have|are) (?:all )?gone| (?:went|melted|faded) away)\b/;
const OF_NOTHING = new RegExp(`^ ${NO_AMOUNT}\\b`);
const EMPHATIC =
  /\b(?:never (?:been|felt) (?:so|this|more) |(?:couldnt|could not) be (?:more )?|not only |cant (?:stop|help) (?:\w{1,8} )?)$/;

const WISHED =
  /\b(?:wish|wished|want(?:ed)? to|wanna|need to|have to|try(?:ing)? to|tried to|hop(?:e|ed|ing)|hopefully|if|unless|until|should|supposed to|meant to|used to|usually|normally|pretend(?:ed|ing)?|act(?:ing)?|fake|thought (?:i|id|it)|would (?:be|have)|almost|nearly|when i was)\b(?: \S{1,12}){0,4} $/;
// A hard feeling that was feared, or is over: "thought I'd failed", "after a stressful day", "helps with stress".
const BEHIND =
  /\b(?:(?:thought (?:i|id|it)|used to|expected to|almost|nearly|normally|usually|when im|when i am|when i feel)(?: \S{1,12}){0,2}|(?:after|from) (?:a|all the|such a)(?: \w{1,8}){0,2}|(?:reliev|reduc|releas|eas|forg[eo]t|help|got rid|got over|overc[ao]m)\w{0,4}(?: (?:of|with|about|my|the|some|all)){0,3}) $/;
const SOMEONE_ELSE =
  /\b(?:he|she|they|hes|shes|theyre|everyone|everybody|others|people|mum|mom|dad|mother|father|parents|teacher|friends?|sister|brother|classmates?|cousin)\b(?: (?:else|around me|in my class|all|is|are|was|were|will|be|seems?|looks?|looked|sounds?|got|gets|get|has|have|had|so|really|very|already|being|having|such|a|just|always)){0,4} $/;
const WITH_ME = /\b(?:i and|me and|with|and i)\b/;

/** How the words around a feeling word change it. */
function stance(before, after, isPleasant) {
  if (EMPHATIC.test(before)) return 'meant';
  if (NEGATED.test(before) || GONE.test(after) || (isPleasant && OF_NOTHING.test(after))) return 'negated';
  if ((isPleasant ? WISHED : BEHIND).test(before)) return 'unreal';
  return SOMEONE_ELSE.test(before) && !WITH_ME.test(before) ? 'theirs' : 'meant';
}

export const english = {
  turn: /(?=\b(?:but|however|although|even though|despite)\b)/i,
  /** What follows "but" outweighs what came before it, and what follows "although" is outweighed. */
  outweighs: (clause) => /^(?:but|however)\b/.test(clause),
  concedes: (clause) => /^(?:although|even though|despite)\b/.test(clause),
  strong: /\b(?:so|really|very|extremely|super|incredibly|totally|completely|absolutely) $/,
  slight: /\b(?:a (?:little|bit|little bit)|slightly|kinda|kind of|somewhat) $/,
  plain: (text) =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\bi['’]ll\b/g, 'i will')
      .replace(/['’‘]/g, '')
      .replace(/([a-z])\1{2,}/g, '$1')
      .replace(/\s+/g, ' '),
  pattern: (source) => `(?<![a-z0-9])(?:${source})(?![a-z0-9])`,
  stance,
  feelingWords,
  troubles,
  fiction,
};
