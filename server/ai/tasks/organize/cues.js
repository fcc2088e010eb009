const anyOf = (english, japanese) => new RegExp(`\\b(?:${english.join('|')})\\b|${japanese.join('|')}`, 'iu');

/** From here on, an English line only describes something: "Learned 20 words that I didn't understand". */
const SIDE_CLAUSE =
  /\s(?:that|which|what|why|how|where|when|while|because|since|(?:even )?(?:if|though)|although)\b.*|(?<=\b(?:the|an?|some|all|\d+) (?:\w+ ){1,2})I\b.*/i;
const OPENING_CLAUSE = /^(?:even though|although|though|even if|when|while)\b[^,]*,\s*/i;

const UNDONE =
  '(?:yet|sure|done|finish\\w*|understand|get (?:to|through|it)|remember|solve|start\\w*|focus|concentrate)';

const CUES = {
  ahead: anyOf(
    [
      "(?<!(?:for|about|of|until|due|is|are|by) )tomorrow(?!'s| is| will)",
      'next time',
      "i(?: will|'ll)",
      "(?:i'?m|i am) (?:going to|gonna)",
      'i plan to',
      '^(?:will|going to)',
    ],
    // A Japanese line is decided by its end, and one that ends in the past is no plan.
    ['(?:(?:明日|あした)(?!の(?!朝|夜|午[前後]|放課後)|が)|次は|次回|次から)(?!.*た$)', '(?:つもり|予定)(?:です|だ)?$'],
  ),
  // What happens to a student, as against what they choose to do. Without the meaning model, nothing else tells them apart.
  forecast: anyOf(
    ["(?:will|i'll|going to|gonna) (?:be|fail|forget|lose|miss|end up)", 'never|probably|hope|afraid|worried'],
    ['そう$', 'かも', 'らしい$', '気がする', 'なのに', '不安|心配|だめ|ダメ'],
  ),
  goingTo: /\b(?:going to|gonna)\b/i,
  negative: anyOf(
    ["no|not|none|nothing|never|still|\\w+n't|cannot"],
    ['(?:ない|なかった|なし|ません|ませんでした)(?:です)?$'],
  ),
  past: anyOf(['^(?:i )?(?:finally )?(?:\\w+[^e\\W]ed|got|did|made|wrote|went)(?!.*\\?)'], ['た$']),
  unfinished: anyOf(
    [
      `(?:not|\\w+n't|cannot) (?:really |quite )?${UNDONE}`,
      "still (?:\\w+n't|not|need|have to|mix|forget|struggl\\w+|hard|stuck|confus\\w+|unsure|shaky)",
      "(?<!not |n't |no )need to",
      'ran out of time',
      'unfinished',
    ],
    [
      'まだ(?!.*(?<!なかっ|でし)た$)',
      '(?:(?:でき|終わら|わから|分から|解け|覚えられ|進ま)な(?:い|かった)|(?:でき|終わり|わかり|分かり|解け)ません(?:でした)?|途中)$',
    ],
  ),
  finished: anyOf(
    ['^(?:i )?(?:finally )?(?:finished|completed|solved|understood|learn(?:ed|t)|memori[sz]ed|managed to)'],
    ['(?:終わっ|終わり|終え|でき|解け|わかっ|分かっ|覚え)(?:た|ました)$', '完了$'],
  ),
};

/** What the grammar of a line's main clause shows: true or false for each of the `CUES`. */
export function cuesOf(line) {
  const main = line
    .replaceAll('’', "'")
    .replace(OPENING_CLAUSE, '')
    .replace(SIDE_CLAUSE, '')
    .replace(/[\s.!。！]+$/, '');
  return Object.fromEntries(Object.entries(CUES).map(([name, pattern]) => [name, pattern.test(main)]));
}
