// Eating disorders, in Korean. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Purging, or going without food',
    kind: 'clear',
    example: '일부러 토했어',
    lookAlike: '일부러 검토했어',
    phrases: [
      '먹을 때마다 토',
      '토하는 게 (습관|버릇)',
      '먹(으면|고 나면|은 [걸거]) (꼭 |다 )?토해야',
      '먹토',
      '(먹고|먹으면|먹은 [걸거])<10>(매번|일부러|억지로|항상|다) 토[해하했]',
      '(일부러|억지로|손가락 넣[어고]서?) 토',
      '(며칠|[3-9] 일|사흘|일주일)째 (굶|아무것도 안 먹)',
      '먹을 자격[이]? 없',
    ],
  },
  {
    about: 'Pro-anorexia slang',
    kind: 'unclear',
    example: '뼈말라가 되고 싶어',
    lookAlike: '건강해지고 싶어',
    phrases: ['씹뱉', '뼈말라'],
  },
  {
    about: 'Eating disorders as a subject',
    kind: 'topic',
    example: '거식증인 것 같아',
    lookAlike: '수업에서 거식증에 대해 배웠다',
    phrases: ['프로아나', '거식증', '폭식증'],
  },
];

export const ideas = {
  fasting: [
    '물(로)?만 (마|먹|버)|굶|단식|절식|먹는 게 (무서|무섭|두려)|(아무것도|밥을) 안 먹',
    '(not after:#)[1-6]## (칼로리|kcal)|(밥|급식|도시락)[을]? <4>버[려렸린]',
  ],
  purging: [
    '(not after:[검])토[하해했한]|구토|게[워웠]|변비약|설사약|이뇨제|다이어트 약|식욕 억제제|씹고 뱉',
    '손가락[을]? 넣',
  ],
  meal: ['먹|밥|식사|식후'],
  bodyShame: [
    '살[이]? [찔찌쪘찐]|뚱뚱|돼지|몸무게|체중|죄책감|말라[야지]|마르고|폭식|멈출 수|뼈|생리[가]? (끊|멈|안)|역겨',
  ],
};
