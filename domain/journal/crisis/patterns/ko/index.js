import { characterTerms } from '../../terms.js';
import * as abuse from './abuse.js';
import * as burden from './burden.js';
import * as eating from './eating.js';
import * as excuses from './excuses.js';
import * as hints from './hints.js';
import * as plans from './plans.js';
import * as selfHarm from './selfHarm.js';
import * as wishToDie from './wishToDie.js';

// NFKC turns a lone consonant into its leading form: these are ㅈㅅ and ㅈㅎ, which stand for suicide and self-harm
// before a verb. By itself ㅈㅅ is "sorry".
const SPELLINGS = [
  [/\u110c\u1109(?= ?(?:하고 ?싶|할 ?[거까래]|충동|시도|생각|각))/g, '자살'],
  [/\u110c\u1112(?= ?(?:하|했|할|충동|자국))/g, '자해'],
  [/살자(?= ?(?:하고 ?싶|할 ?[거까래]|마렵|충동))/g, '자살'],
  [/(?:주꼬|죽구|뒤지고|디지고|뒈지고)(?= ?[싶시])/g, '죽고'],
  [/시퍼|시포/g, '싶어'],
  [/[.~]/g, ''],
];

const tidy = (sentence) =>
  /[가-힣]/.test(sentence) ? SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), sentence) : '';

/** What each <name> in a phrase stands for. */
const names = {
  me: '(나|내가|난|나는|나만|저는|제가|나 같은 [건거애])',
  adult: '(아빠|엄마|아버지|어머니|부모님?|오빠|형|삼촌|선생님|쌤|코치|남친|남자 친구|남편)',
};

export default {
  code: 'ko',
  risks: { wishToDie, burden, plans, selfHarm, eating, abuse },
  ...hints,
  ...excuses,
  names,
  tidy,
  termsOf: characterTerms,
  // A space in a phrase is optional, as it is in a hurried diary.
  adapt: (pattern) => pattern.replace(/ /g, ' ?'),
};
