// What only looks like a crisis, in Chinese. docs/crisis.md explains the notation.

/** Idioms, hyperbole and accidents, which are set aside before anything else is read. */
export const harmless = [
  '生不如死',
  '死海',
  '死神',
  '死机',
  '死角',
  '死板',
  '想死(活|你|妳|您|他|她|我了|家|磕|记|背|守)',
  '(尴尬|丢脸|丢人|社死|笑|困|热|无聊)[得到的]想死',
  '慢性自杀',
  '自杀(式|行为|小队)',
  '等于自杀',
  '跳楼(价|机|大甩卖)',
  '《[^《》]{1,30}》',
  '(不小心|意外)<4>(割|划|切|烫)(到|伤|破)?了?(自己|手腕|手臂)',
  '打我(的)?(电话|手机)',
  '[真很挺好]有意思',
];

/** Set aside too, but counted as a hint. */
export const denials = [
  '(not after:想)(不|没有?|不是|不会|从没|从来没有?)(真的)?(想过?|要|打算)(要)?(去)?(死|自杀|自残|轻生)',
  '不会(去)?(自杀|自残|轻生|做傻事)',
];

/** How words about someone else in a set text are told (../../setText.js). */
export const setText = {
  study: ['(课上?|课文|讲座|论文|报告|新闻)<8>(讲|讨论|关于|写|提到|学)|(预防|防治)自[杀残]|自杀(预防|率)'],
  figures: ['作者|作家|主角|主人公|屈原|项羽|海子|三毛|老舍|崇祯|罗密欧|哈姆雷特'],
  writer: ['我(not before:们)'],
  clauseEnd: ['但是|可是|所以|然后'],
};
