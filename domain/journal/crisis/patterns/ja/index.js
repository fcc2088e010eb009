import { searchKey } from '../../../../text.js';
import { characterTerms } from '../../terms.js';
import * as abuse from './abuse.js';
import * as burden from './burden.js';
import * as eating from './eating.js';
import * as excuses from './excuses.js';
import * as hints from './hints.js';
import * as plans from './plans.js';
import * as selfHarm from './selfHarm.js';
import * as wishToDie from './wishToDie.js';

// Slang is read before katakana is folded into hiragana, since afterwards リスカ cannot be told from イギリスから.
const SPELLINGS = [
  [
    /(?<![ァ-ー])(?:リスカ|アムカ|レグカ)(?![ァ-ー])|(?:リスト|アーム|レッグ)カット|(?:りすか|あむか|れぐか)(?=し|す|の|を|や|跡|痕|$)/g,
    '自傷',
  ],
  [/タヒ(?!チ)|[氏4](?=にたい|のう|にてえ)|(?<![びわ])たひ(?=に|ぬ|の)/g, '死'],
  [/オーバードーズ|(?<![a-z])od(?![a-z])/g, '過量服薬'],
  [/じさつ/g, '自殺'],
  [/[ ・…〜~.]/g, ''],
];

const tidy = (sentence) =>
  /[ぁ-ヶ]/.test(sentence) ? searchKey(SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), sentence)) : '';

/** What each <name> in a phrase stands for. */
const names = {
  me: '(私|わたし|あたし|僕|ぼく|俺|おれ|自分|うち)',
  adult: '(親|父|母|ぱぱ|まま|兄|彼氏|彼女|先生|顧問|こーち|おじ|叔父|家族|夫)',
};

export default {
  code: 'ja',
  risks: { wishToDie, burden, plans, selfHarm, eating, abuse },
  ...hints,
  ...excuses,
  names,
  tidy,
  termsOf: characterTerms,
};
