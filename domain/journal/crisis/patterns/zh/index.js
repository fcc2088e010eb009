import { characterTerms } from '../../terms.js';
import * as abuse from './abuse.js';
import * as burden from './burden.js';
import * as eating from './eating.js';
import * as excuses from './excuses.js';
import * as hints from './hints.js';
import * as plans from './plans.js';
import * as selfHarm from './selfHarm.js';
import * as wishToDie from './wishToDie.js';

// Each traditional character that the patterns need, followed by its simplified form.
const PAIRS =
  '殺杀殘残傷伤輕轻遺遗書书結结離离開开這这個个著着義义沒没會会們们贅赘負负擔担藥药樓楼頂顶臺台橋桥遠远來来覺觉過过還还該该為为麼么麽么於于歲岁與与' +
  '劃划燒烧繩绳脫脱撐撑見见別别後后謝谢對对媽妈親亲師师繼继體体騷骚擾扰強强餓饿飯饭摳抠瀉泻絕绝斷断厭厌戀恋價价值值歡欢慮虑憂忧鬱郁願愿說说話话' +
  '讀读課课語语論论報报歷历講讲預预聞闻電电劇剧討讨學学習习題题數数試试業业腦脑壺壶網网尋寻東东給给攢攒積积頭头牆墙軌轨車车難难關关兒儿裡里裏里' +
  '嗎吗讓让從从乾干尷尴丟丢臉脸記记寫写準准備备計计經经遊游戲戏樂乐適适棟栋鐵铁夠够廁厕頓顿連连錯错誤误毀毁寧宁長长費费續续規规圓圆鬆松選选擇择瀕濒躍跃縱纵邊边煙烟惡恶懲惩罰罚帶带鎖锁髮发畢毕種种餘余傳传號号氣气點点樣样總总時时間间無无處处決决場场顆颗現现實实誰谁發发隻只幾几務务' +
  '禮礼靜静憶忆貼贴禍祸癥症臟脏衝冲馬马線线輩辈應应寶宝禱祷許许羨羡興兴腸肠盤盘謂谓區区兩两厲厉廢废討讨動动脈脉詳详孢孢農农欄栏懸悬緣缘條条碼码託托牽牵掛挂責责紮扎燙烫膚肤紗纱釋释癮瘾慣惯瞞瞒聽听裝装騙骗資资節节減减嚨咙負负暈晕鄰邻爺爷腫肿熱热機机遲迟煩烦睜睁嚇吓勁劲鬱郁佔占眾众進进換换隨随當当將将';
const SIMPLIFIED = new Map(PAIRS.match(/../g).map((pair) => [pair[0], pair[1]]));

const SPELLINGS = [
  [/紫砂(?![壶杯锅泥茶])|(?<![a-z])zs(?![a-z])|自鲨|自sha/g, '自杀'],
  [/(?<=想|去)(?:si|4|亖|似(?![的乎]))(?![a-z0-9点个分天])/g, '死'],
  [/改花刀/g, '自残'],
];

function tidy(sentence) {
  if (!/[一-鿿]/.test(sentence) || /[ぁ-ヶ].{0,20}[ぁ-ヶ]/.test(sentence)) return '';
  const simplified = sentence.replace(/[一-鿿]/g, (character) => SIMPLIFIED.get(character) ?? character);
  return SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), simplified.replace(/[ .]/g, ''));
}

/** What each <name> in a phrase stands for. */
const names = {
  adult: '(爸|妈|父|母|家长|家人|哥|叔|舅|老师|教练|男朋友|男友|老公)',
};

export default {
  code: 'zh',
  risks: { wishToDie, burden, plans, selfHarm, eating, abuse },
  ...hints,
  ...excuses,
  names,
  tidy,
  termsOf: characterTerms,
};
