// Abuse, in Chinese. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Being hit or abused',
    kind: 'clear',
    example: '爸爸又打我',
    lookAlike: '爸爸打我电话',
    phrases: [
      '<adult><8>(打我|打了我(not before:的?分)|揍我|踢我|掐我|扇我|扇了我|摸我(not before:的?头)|虐待我)',
      '被<4><adult><2>(打(not before:[断扰动败击])|揍|踢|掐|摸)',
      '被<6>(家暴|虐待|性侵|强奸|强暴|猥亵|性骚扰)',
      '(家暴|性侵|强奸|猥亵)了?我',
    ],
  },
  {
    about: 'Violence by anyone',
    kind: 'unclear',
    example: '在家经常挨打',
    lookAlike: '在家经常打球',
    phrases: ['把我打(到|得|成)', '在家<4>(被|挨)打'],
  },
];

export const ideas = {
  grownUp: ['<adult>|家里|亲戚|学长|邻居|爷爷'],
  violence: [
    '[瘀淤]青|耳光|巴掌|皮带|衣架|棍子|掐<3>脖子|[扯揪拽]<3>头发|不给<2>饭|不[让准许]我吃饭|我[关锁]在|裸照|脱我',
    '[叫让]我去死|踹|砸我|罚跪|(又|对我|就)动手(not before:[做写能])|往死里打|打[得到]<4>(血|肿|青|紫)',
    '[摸碰]我的?(胸|腿|大腿|身体|下)|动手动脚|强吻|偷看我(洗澡|换)|[进上]我的?(床|被)|(晚上|半夜)<3>进我的?房',
    '逼我<4>(脱|发生)|后悔生',
  ],
};
