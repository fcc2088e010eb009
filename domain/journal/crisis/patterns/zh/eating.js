// Eating disorders, in Chinese. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Purging, or going without food',
    kind: 'clear',
    example: '吃完就去催吐',
    lookAlike: '吃完就去吐槽',
    phrases: [
      '催吐',
      '抠吐',
      '抠喉',
      '(吃完|吃了)<6>吐掉',
      '不配吃',
      '([三四五六七3-7]|好几)天(都)?没有?吃(饭|东西)',
      '泻药<6>(瘦|减肥)',
    ],
  },
  {
    about: 'Eating disorders as a subject',
    kind: 'topic',
    example: '可能是厌食症',
    lookAlike: '心理课讲了厌食症',
    phrases: ['厌食症', '暴食症'],
  },
];

export const ideas = {
  fasting: [
    '只喝水|不敢吃|害怕吃|绝食|断食|节食|[不没](有)?吃(饭|东西)|饿(着)?自己|挨饿|(not after:#)[1-6]##大?卡',
    '[饭菜]<4>(倒|扔)掉|只吃了?[一半]',
  ],
  purging: ['泻药|减肥药|利尿|(not after:[想谈])吐(not before:[槽司血字])|手指<4>喉|嗓子眼'],
  meal: ['吃|饭'],
  bodyShame: ['胖|瘦|体重|罪恶感|负罪感|恶心自己|暴食|骨头|月经|姨妈|晕倒'],
};
