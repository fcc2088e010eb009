import { searchKey } from '#domain/text.js';
import { feelingWords } from './feelingWords.js';
import { fiction, troubles } from './topicWords.js';

// Japanese negates after the word: 楽しくない, 不安じゃない, 緊張しなかった, 喜べない, 達成感が全然ない.
const NEGATED =
  /^(?:い?わけ|い?と|く|さ|感)?(?:じゃ|では|でも|とは|には|なんて|なんか|[がはもに])?(?:全然|ぜんぜん|全く|まったく|あまり|あんまり?|特に|もう)?(?:感じ|思[えわ]|言え|でき|出来|な[られ]|られ|[しかけらめれまわ])?(?:て[いは]?|で[いは]?)?(?:な[いかさ]|なく(?!な[らん])|ません|ず(?!っ)|ん(?:[わしな]|かった)?[。、!]?$|ねえ|ぜろ|ありません)/;
// 楽しくないわけじゃない and うざくない？ say the opposite of their negation.
const NEGATED_TWICE =
  /^.{0,8}(?:ない(?:わけ(?:じゃ|では|が)|ことは|はずが)な|く(?:は|も)なくはな|ない\?|と(?:言|い)(?:えば|ったら)(?:嘘|うそ))/;
const WISHED =
  /^(?:[いくにをがは]|くは)?(?:し|でき|出来|な[りれっる]|られ|[めみきけりれっる])?(?:たい|たかった|たら|ら(?!れ)|れば|ば|ますように|といい|るといい|な(?:きゃ|いと|ければ)|る?(?:か|かな|かどうか|のかな)[。、?]?$|る?(?:はず|ため|ように(?!な))|な?ふり|てる?ふり|(?:だった|かった)(?:はず|頃|ころ)|に?してた)/;
// A hard feeling that is over: 落ち込んでたら友達が…, 悩んでたことが…, 苦手だった….
const BEHIND = /^(?:し?[てで]い?た(?:ら|こと|とき|時|子)|だった[^。、!らしなわ])/;
const SEEMS = /^[いく]?そう(?!な気)/;
const SOMEONE_ELSE =
  /(?:みんな|周り|まわり|友達|友だち|親友|あの子|親|母|父|姉|兄|妹|弟|先生|他の(?:子|人))(?:さん|ちゃん|たち)?(?:は|が|だけ)(?:(?!私|自分|僕|俺|くれ|[てでらし]、?).){0,6}$/;

/** How the words around a feeling word change it. */
function stance(before, after, isPleasant) {
  if (NEGATED.test(after) && !NEGATED_TWICE.test(after) && !/^な(?:きゃ|いと|ければ)/.test(after)) return 'negated';
  if ((isPleasant ? WISHED : BEHIND).test(after)) return 'unreal';
  return isPleasant && (SEEMS.test(after) || SOMEONE_ELSE.test(before)) ? 'theirs' : 'meant';
}

export const japanese = {
  turn: /(?<=けど|けれど|のに(?![はも])|(?:[ただい]|です|ます)が(?=、))(?!も)|(?<=、)(?=でも)/,
  /** What follows でも outweighs what came before it, and what ends in けど or のに is outweighed. */
  outweighs: (clause) => /^、?(?:でも|だけど|しかし|なのに|けど)/.test(clause),
  concedes: (clause) => /(?:けど|けれど|のに|[ただいす]が)[。…]?$/.test(clause),
  strong: /(?:めっちゃ|めちゃ|すごく|とても|本当に|ほんとに?|まじで?|超|がちで?)$/,
  slight: /(?:少し|すこし|ちょっと|やや|若干)$/,
  plain: searchKey,
  pattern: searchKey,
  stance,
  feelingWords,
  troubles,
  fiction,
};
