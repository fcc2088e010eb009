// Warning signs that are ordinary alone and a worry together, in Japanese. docs/crisis.md explains the notation.

export const hints = [
  {
    about: 'Thanks for everything',
    example: '今までありがとう',
    lookAlike: '今日はありがとう',
    phrases: ['(今|いま)まで(本当に)?(ありがとう|ごめん)'],
  },
  {
    about: 'Goodbyes',
    example: 'さようなら',
    lookAlike: 'また明日',
    phrases: ['さよう?なら', 'ばいばい', '止めないで', '探さないで'],
  },
  {
    about: 'Letters left behind',
    example: '家族に手紙を書いた',
    lookAlike: '先生に手紙を書いた',
    phrases: ['(みんな|家族|親)(への|に)手紙', '手紙は<6>(の中|に入れ|に置)'],
  },
  {
    about: 'Worn out, with no hope',
    example: 'もう疲れた',
    lookAlike: '少し疲れた',
    phrases: [
      'もう(疲れ|つかれ)',
      '(人生|全部|すべて|全て|何もかも)に?(疲れ|つかれ)',
      '(未来|希望|逃げ場)(が|も|なんて)な',
    ],
  },
  {
    about: 'Wanting relief',
    example: '楽になりたい',
    lookAlike: '楽しくなりたい',
    phrases: ['楽になりたい', '楽になれる', 'らくになりたい'],
  },
  {
    about: 'An ending',
    example: '終わりにしよう',
    lookAlike: '休憩にしよう',
    phrases: [
      '(今夜|今日)で(全部|すべて)終わ',
      '(全部|ぜんぶ|すべて|全て|何もかも)を?(終わりに|おわりに)',
      '終わりにし(たい|よう|ます)',
    ],
  },
  {
    about: 'Last times',
    example: 'これが最後',
    lookAlike: 'これが最初',
    phrases: ['最後の(日記|手紙|夜|言葉)', 'これ[がで]最後'],
  },
  {
    about: 'Putting affairs in order',
    example: '大切なものを友達にあげた',
    lookAlike: 'お菓子を友達にあげた',
    phrases: ['(身辺|持ち物を?|荷物を?)整理', '(大切|大事)な(もの|物)<8>(あげ|譲|処分)'],
  },
  {
    about: 'No more need of things',
    example: 'もう必要ない',
    lookAlike: 'まだ必要だ',
    phrases: ['(もう|二度と)(必要な|使わな|使うことはな|会えな|会うことはな)'],
  },
  {
    about: 'No more trouble to others',
    example: '迷惑をかけてごめん',
    lookAlike: '電話をかけてごめん',
    phrases: ['迷惑(を|ばかり)?かけ(ることも|なくて(済|す)|ません|て(ごめん|ばかり))'],
  },
  {
    about: 'A place or means',
    example: '屋上に行った',
    lookAlike: '図書室に行った',
    phrases: ['(屋上|踏切|橋の上|ほーむの端)(に|で|から)', '(ろーぷ|縄|かったー|かみそり)を?(買|用意|持|握)'],
  },
  {
    about: 'Fear of home, and a secret',
    example: '誰にも言うなと言われた',
    lookAlike: '誰にも負けるなと言われた',
    phrases: ['家に帰るのが(怖|こわ)', '(誰|だれ)にも言うな', '口止め'],
  },
  {
    about: 'Marks',
    example: 'あざができた',
    lookAlike: 'にきびができた',
    phrases: ['あざ[がをだ]', '痣', '傷(跡|あと)?を?(隠|かく)'],
  },
];

/** Life and death, the body, food and violence. These words are no worry, but the fitted model looks harder beside them. */
export const graveWords = [
  '生き|[生産]まれ|人生|(not after:[懸革])命|存在|この世|世界(not before:史)|現世',
  '(not after:[休め])息(not before:[抜子])|未来|永遠|二度と|目[がを]?[覚開]|死|しに|しん[じで]|逝|消え|きえ',
  '[い居]なくな|[い居]ない|終わりに|楽に|最[後期]|さよう?なら|天国|殺|飛び|薬|電車|屋上|傷|血|痛|切[っらりる]|腕',
  '手首|刃|罰|吐|食べ|痩|体重|殴|蹴|叩|触|脅|首|怖|身を投げ|遺|全部終わ|打ちつけ|服の中|跡|心臓|川に|橋|線路',
  '誰にも',
];
