// Feeling a burden, in Japanese. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Others would be better off',
    kind: 'clear',
    example: '私なんていないほうがいい',
    lookAlike: 'スマホなんてないほうがいい',
    phrases: [
      `<me>(なんて|なんか|が|は|さえ|って)、?(もう|最初から)?((い|居)な(い(ほう|方)が|ければ|くなれば
        |くなった(ほう|方)が)|(消え|死[ねん])(れば|ば|た(ほう|方)|だら|でも|ても|たら))`,
      '(迷惑|邪魔|じゃま)<6>消え(ます|る|よう)',
    ],
  },
  {
    about: 'Nobody would notice a death',
    kind: 'clear',
    example: '私が消えても誰も困らない',
    lookAlike: '私が休んでも誰も困らない',
    phrases: ['(死んでも|消えても|いなくなっても)、?(誰|だれ)も', '(誰|だれ)も<10>(死んでも|消えても)'],
  },
  {
    about: 'Being a burden, with no place in the world',
    kind: 'clear',
    example: '生きててごめんなさい',
    lookAlike: '遅れてごめんなさい',
    phrases: [
      '<me>(なんて|なんか|は)<6>(お荷物|いらない(子|人間|存在))',
      '存在(する(だけで|こと))?(が|自体が?)?迷惑',
      '存在価値(が|も|なんて)?な',
      '生きてて(ごめん|すみません|申し訳)',
      'この世に<6>居場所(は|が|なんて)?な',
    ],
  },
  {
    about: 'No place anywhere',
    kind: 'unclear',
    example: '世界に私の居場所がない',
    lookAlike: '自習室に席がない',
    phrases: ['(この世|世界)(に|の)<8>居場所<3>な'],
  },
];

export const ideas = {
  unmissed: ['困らな|悲し[まむ]|気[づ付]かな|泣いてくれ|変わらな|忘れ(る|られ)|誰も|だれも|必要とされ|迷惑'],
  worthless: ['<me>(なんて|なんか|は|って)<8>(ごみ|くず|邪魔|じゃま|荷物|いらな|役立たず|価値)|失敗作|自分が(大)?嫌い'],
};
