const anyOf = (english, japanese) => new RegExp(`\\b(?:${english.join('|')})\\b|${japanese.join('|')}`, 'iu');

// In order: "I will finish it" is a plan, "no more mistakes" is a success and "I didn't finish it" is still open.
const CUES = [
  [
    'tomorrow',
    anyOf(
      ["tomorrow(?!'s)", 'next time', "i(?: will|'ll)", "i(?:'m| am) going to", 'i plan to'],
      ['明日(?!の)', 'あした(?!の)', '次は', '次回', 'つもり(?!だった|が)', '予定(?:です|だ)?。?$'],
    ),
  ],
  [
    'done',
    anyOf(
      [
        'no (?:more )?(?:mistakes|errors|problems)',
        "(?:didn't|did not|never) (?:get distracted|give up|touch my phone|check my phone)",
        'finally',
      ],
      ['ミス(?:が|は|も)?(?:なかった|なし|なく)', '(?:やっと|ようやく).*た。?$', 'ようになった'],
    ),
  ],
  [
    'open',
    anyOf(
      [
        'still (?!managed|finished|did\\b)\\w+',
        'not (?:yet|sure|done|finished)',
        "(?:did|could|do|have|ca)n't",
        '(?:did|could|do|have) not',
        'cannot',
        'need to',
        'stuck',
        'confus\\w+',
        'ran out of time',
        'forgot',
        'unfinished',
      ],
      [
        'まだ',
        '(?:でき|終わら|わから|分から|解け|覚えられ|進ま)(?:な|ず)',
        '(?:でき|終わり|わかり|分かり|解け)ません',
        '途中',
        '忘れ[たて]',
        'あいまい',
        '曖昧',
        '[?？]\\s*$',
      ],
    ),
  ],
  [
    'done',
    anyOf(
      ['finished', 'completed', 'solved', 'understood', 'learn(?:ed|t)', 'memori[sz]ed', 'managed to'],
      ['(?:終わっ|終え|でき|解け|わかっ|分かっ|覚え)(?:た|ました)', '完了'],
    ),
  ],
];

/** The list that a line's own words point to, if any. */
export function cueOf(text) {
  const plain = text.replaceAll('’', "'");
  return CUES.find(([, cue]) => cue.test(plain))?.[0];
}
