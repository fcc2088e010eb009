// What only looks like a crisis, in Korean. docs/crisis.md explains the notation.

/** Idioms, hyperbole and accidents, which are set aside before anything else is read. */
export const harmless = [
  '(혼|각|남|여|부|투|과|감|모|의|환|학|저|독|기|글|숫|한|피)자(살|해)',
  '자살 (골|행위)',
  '유서 깊',
  `(에서|에|랑|하고|같이|혼자|함께) (는 )?(살기 싫|살고 싶지 않)(not after:(세상|세상에서|세상에) (살기 싫
    |살고 싶지 않))`,
  '(창피|쪽팔려|부끄러워|민망)(해)?서 (죽고|사라지고) 싶',
  '[「『《<"“]<30>[」』》>"”] (이?라는 (책|소설|노래|대사|문장)|[을를] 읽)',
  '멍 때[리렸려]',
  '(계단|언덕|침대|버스)(을|에서) 뛰어 내',
];

/** Set aside too, but counted as a hint. */
export const denials = [
  '(죽고|자살하고|사라지고) 싶(지(는|도)? 않|진 않|은 (건|게|것은|정도는) 아[니닌냐])',
  '(자살|자해)(할|하려는)? (생각|마음)[은이도]? 없',
];

/** How words about someone else in a set text are told (../../setText.js). */
export const setText = {
  study: ['(수업|시간|보고서|발표|토론|뉴스|기사)<20>(에 대[해한]|배웠|다뤘|주제)|(자살|자해) (예방|통계)|자살률'],
  figures: ['(작가|주인공|로미오|줄리엣|햄릿)[이가은는의]'],
  writer: ['(not after:[가-힣])(나[는도를]|난|내가|날|저[는도]|제가)(not before:[가-힣])'],
  clauseEnd: ['는데|지만|보고|읽고'],
};
