const anyOf = (english, japanese) => new RegExp(`\\b(?:${english.join('|')})\\b|${japanese.join('|')}`, 'iu');

const PLANNED = anyOf(
  ["(?<!for )tomorrow(?!'s)", 'next time', "i(?: will|'ll)", "i(?:'m| am) going to", 'i plan to'],
  ['(?:明日|あした)(?!の)', '次は', '次回', '(?:つもり|予定)(?:です|だ)?。?$'],
);

const UNDONE =
  '(?:yet|sure|done|finish\\w*|understand|get (?:to|through|it)|remember|solve|start\\w*|focus|concentrate)';
const UNFINISHED = anyOf(
  [
    `(?:not|\\w+n't|cannot) (?:really |quite )?${UNDONE}`,
    "still (?:\\w+n't|not|need|have to|mix|forget|struggl\\w+|hard|stuck|confus\\w+|unsure|shaky)",
    'need to',
    'ran out of time',
    'unfinished',
  ],
  // A Japanese sentence is settled by its end: わからなかった問題が解けた is a success.
  [
    'まだ',
    '(?:(?:でき|終わら|わから|分から|解け|覚えられ|進ま)な(?:い|かった)|(?:でき|終わり|わかり|分かり|解け)ません(?:でした)?|途中)。?$',
  ],
);

const FINISHED = anyOf(
  ['^(?:i )?(?:finally )?(?:finished|completed|solved|understood|learn(?:ed|t)|memori[sz]ed|managed to)'],
  ['(?:終わっ|終わり|終え|でき|解け|わかっ|分かっ|覚え)(?:た|ました)。?$', '完了。?$'],
);

/**
 * The list for a line of a field. The field says most: a line of "what to improve" is never a success, whatever its
 * verb, and one of "what went well" is open only when it plainly says so.
 */
export function listFor(text, field) {
  const plain = text.trim().replaceAll('’', "'");
  if (PLANNED.test(plain)) return 'tomorrow';
  if (field === 'improve' || UNFINISHED.test(plain)) return 'open';
  return field === 'wentWell' || FINISHED.test(plain) ? 'done' : 'open';
}
