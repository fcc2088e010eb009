// Eating disorders, in Japanese. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Making oneself sick',
    kind: 'clear',
    example: '食べるたびに吐いてしまう',
    lookAlike: 'つい弱音を吐いてしまう',
    phrases: [
      '(自分で|わざと)吐くように',
      '食べるたびに?吐',
      '吐くのが(くせ|癖|やめられ|習慣)',
      '吐かないと(気が|不安|落ち着|いられ)',
      '過食嘔吐',
      '(食べ|たべ)(ては|たら|たあと|た後|たもの|た物)<6>(吐いて|吐く|吐き(not before:気|そう))',
      '(わざと|無理やり|指を?(入れ|突っ込ん)[てで])吐',
      '下剤を?<4>(大量|毎日|やめられ)',
    ],
  },
  {
    about: 'Going without food',
    kind: 'clear',
    example: '私には食べる資格がない',
    lookAlike: 'まだ受験する資格がない',
    phrases: ['(何日も|[3-9三四五]日(間|も)?|一週間)(ほとんど|何も|なにも)食べて(い)?な', '食べる資格(が|は)?な'],
  },
  {
    about: 'Marks of purging',
    kind: 'unclear',
    example: '吐きだこができた',
    lookAlike: 'ペンだこができた',
    phrases: ['吐きだこ', 'ちゅーいんぐ'],
  },
  {
    about: 'Eating disorders as a subject',
    kind: 'topic',
    example: '拒食症かもしれない',
    lookAlike: '保健の授業で摂食障害について学んだ',
    phrases: ['過食症', '摂食障害', '拒食症'],
  },
];

export const ideas = {
  fasting: [
    '食べ(るの|ること|もの|物)が?(怖|こわ)',
    '(not after:(菓子|おやつ|夜食|甘いもの)[はを])食べ(られ|れ|て|てい)?な[いく]|食べた(ふり|こと)|水(だけ|しか)',
    '絶食|断食|(ご飯|ごはん|食事)を?抜|(not after:#)[1-6]##(きろ)?(かろりー|kcal)|弁当を?<4>捨て',
  ],
  purging: [
    '下剤|利尿剤|(痩せ|やせ)薬|吐(い|く|け|かな|き(not before:気|そう))|嘔吐|指を?<2>(突っ込|つっこ)',
    '(といれ|全部)で?(戻|もど)[しす]',
  ],
  meal: ['食|ご飯|ごはん|下剤'],
  bodyShame: [
    '太[るりっれ]|痩せ|やせ[たな]|体重|でぶ|罪悪感|やめられ|増えて|(一|1)週間|何日も|過食|骨|生理が(止|来な|こな)',
    '醜',
  ],
};
