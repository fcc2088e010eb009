// Warning signs that are ordinary alone and a worry together, in Chinese. docs/crisis.md explains the notation.

export const hints = [
  {
    about: 'Unable to go on',
    example: '撑不下去了',
    lookAlike: '吃不下去了',
    phrases: ['撑不(下去|住)', '熬不下去', '坚持不下去'],
  },
  {
    about: 'No hope',
    example: '看不到希望',
    lookAlike: '看不到黑板',
    phrases: ['生无可恋', '(没有?|看不到)(希望|未来|出路)', '绝望'],
  },
  {
    about: 'Release, and an ending',
    example: '想要解脱',
    lookAlike: '想要解题',
    phrases: ['解脱', '(结束|了结)这?一切', '一切(都|就)(要|会|快)?结束'],
  },
  {
    about: 'Goodbyes',
    example: '大家再见',
    lookAlike: '大家加油',
    phrases: ['最后(一篇|一次写|一晚|的话)', '再见了', '告别', '(大家|各位),?再见', '(再见|永别),?对不起'],
  },
  {
    about: 'Apologies',
    example: '对不起妈妈',
    lookAlike: '谢谢妈妈',
    phrases: ['(对不起|原谅我),?(爸|妈|大家)', '(爸|妈|大家)<3>对不起', '下辈子'],
  },
  {
    about: 'Letters and gifts',
    example: '东西都送人了',
    lookAlike: '东西都带齐了',
    phrases: ['信都?写好', '信[放在]<3>抽屉', '东西<6>送(给|人|出)'],
  },
  {
    about: 'No more need of things',
    example: '以后用不到了',
    lookAlike: '以后用得到',
    phrases: ['(用不[到上着]|不需要)了'],
  },
  {
    about: 'A place or means',
    example: '去了天台',
    lookAlike: '去了操场',
    phrases: ['天台', '楼顶', '顶楼', '(买|准备)(好)?了?(绳子|刀片|木炭)'],
  },
  {
    about: 'Fear of home, and a secret',
    example: '不敢回家',
    lookAlike: '不想回答',
    phrases: ['不敢回家', '(不许|不准|不让|别)我?(告诉|说出去)'],
  },
];

/** Life and death, the body, food and violence. These words are no worry, but the fitted model looks harder beside them. */
export const graveWords = [
  '(not after:[生干灵快])活(not before:[动泼跃力])|(not after:[拼革救])命(not before:[题令名])|人生|出生|存在',
  '世[界上](not before:[杯史])|人间|辈子|永远|再也|醒|死|消失|离开|不在|[没少]有?我|走了|就走|结束|解脱|一切|最后',
  '告别|撑不|跳|窗|药|累赘|拖累|伤|血|[疼痛]|[割划]|刀|疤|手[上腕臂]|罚|吐|吃|饿|瘦|打我|挨打|着打|掐|摸|威胁',
  '睡过去|噶|嘎|走后|河边|桥|楼顶|下去|保重|打到|被打|遗|留恋',
];
