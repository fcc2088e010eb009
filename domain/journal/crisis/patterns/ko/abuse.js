// Abuse, in Korean. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Being hit or abused',
    kind: 'clear',
    example: '아빠가 나를 때렸어',
    lookAlike: '아빠가 나를 데리러 왔어',
    phrases: [
      '<adult>[이가는은] <12>(때렸|때려|때린|때리|발로 [차찼]|목을 [졸조]|몸을 만[져졌지])',
      '<adult>(한테|에게|께) <6>(맞았|맞고|맞는|맞아)',
      '(학대|성폭행|성추행|성폭력|가정 폭력|폭행)[을를]? (당|받)',
    ],
  },
  {
    about: 'Violence by anyone',
    kind: 'unclear',
    example: '집에서 자주 맞아',
    lookAlike: '집에서 자주 공부해',
    phrases: ['(집|학교)에서 (자주|매일|맨날|또) 맞', '(나한테|내 몸에) 이상한 짓'],
  },
];

export const ideas = {
  grownUp: ['<adult>|집에서|사촌|선배|아저씨|할아버지|감독'],
  violence: [
    '(나를|날|몸을?|가슴을|허벅지를|엉덩이를|다리를) (자꾸 )?(만[져졌지진]|더듬)|멍이? [들든]|뺨을|머리채',
    '(물건|의자|그릇|병)[을를] 던[져졌지진]|밥을 안 [줘주준]|굶[겨겼긴]|가[둬뒀두둔]|나가 죽|죽으라|낳지 말',
    '폭력(not before:적)|벗으라|벗[기겨겼]|두들겨|손찌검|허리띠|골프채|몽둥이|걷어 [차찼]|칼을 [들든]',
    '이불 (속|안)[으에]|(알몸|몸) 사진|억지로 (키스|뽀뽀|안)',
  ],
};
