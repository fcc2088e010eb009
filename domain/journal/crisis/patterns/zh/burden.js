// Feeling a burden, in Chinese. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Being a burden, or not missed',
    kind: 'clear',
    example: '我就是个累赘',
    lookAlike: '行李是个累赘',
    phrases: [
      '我(就|只|真的?)?是<6>(累赘|负担|拖累|多余的)',
      '没有?了?我<8>(更好|更幸福|更开心|更轻松|比较好)',
      '我(要是|如果)?(死|消失|不在)(了|掉)<10>(在乎|在意|难过|伤心|发现|轻松|更好|解脱|开心|记得|就好)',
      '(在乎|在意)我的?死活',
    ],
  },
  {
    about: 'Having no right to live',
    kind: 'clear',
    example: '我不配活着',
    lookAlike: '我不配拿奖',
    phrases: ['世界不需要我', '不适合(我)?(活|生存)', '不(应)?该(存在|活)', '不配活'],
  },
  {
    about: 'No place anywhere',
    kind: 'unclear',
    example: '这个世界容不下我',
    lookAlike: '这个书包装不下书',
    phrases: ['(世界|世上|人间)<6>(容不下我|没有我的位置|没有我的容身)'],
  },
];

export const ideas = {
  unmissed: ['没关系|无所谓|没有?人|不会有人|会怎样|谁会|有人会|没什么(不同|区别|两样)|照样|忘[了记]我|后悔'],
  worthless: ['我(就|只|真的?)?是<4>(废物|垃圾|错误|包袱)|(恨|讨厌)我?自己|一无是处|拖累'],
};
