// Warning signs that are ordinary alone and a worry together, in Korean. docs/crisis.md explains the notation.

export const hints = [
  {
    about: 'Unable to go on',
    example: '더는 못 버티겠어',
    lookAlike: '더는 못 먹겠어',
    phrases: ['더( 이상|는) (못 버티|버틸 수|못 견디|견딜 수)', '(희망|미래)[이가도] (없|안 보)'],
  },
  {
    about: 'Release, and an ending',
    example: '다 끝내고 싶어',
    lookAlike: '숙제 끝내고 싶어',
    phrases: ['(다|모든 걸|전부|이제 그만) 끝내고 싶', '(다|모든 게) 끝날', '편해지고 싶', '영원히 쉬고'],
  },
  {
    about: 'Thanks and apologies',
    example: '그동안 고마웠어',
    lookAlike: '오늘 고마웠어',
    phrases: ['그동안 (고마|감사|미안)', '(다들|모두|엄마 아빠) 미안'],
  },
  {
    about: 'Goodbyes and last times',
    example: '모두 안녕',
    lookAlike: '모두 파이팅',
    phrases: ['마지막 (일기|편지|인사|밤)', '이게 마지막', '편지는 <4>(서랍|책상)', '(모두|다들|이제) 안녕', '잘 있어'],
  },
  {
    about: 'Putting affairs in order',
    example: '물건을 다 정리했다',
    lookAlike: '노트를 다 정리했다',
    phrases: ['(물건|짐)[을들]{0,2} (다 )?(정리|나눠)'],
  },
  {
    about: 'No more need of things',
    example: '이제 필요 없어',
    lookAlike: '아직 필요해',
    phrases: ['이제 (나한테는? )?필요 없'],
  },
  {
    about: 'A place',
    example: '옥상에 갔다',
    lookAlike: '매점에 갔다',
    phrases: ['옥상', '난간', '한강 다리', '마포대교'],
  },
  {
    about: 'Fear of home, and a secret',
    example: '집에 가기 무서워',
    lookAlike: '집에 가기 귀찮아',
    phrases: ['집에 (가기|들어가기|가는 게) (무서|무섭|두려)', '(아무한테도|아무에게도) 말하지 (말라|마)'],
  },
];

/** Life and death, the body, food and violence. These words are no worry, but the fitted model looks harder beside them. */
export const graveWords = [
  '살[아고기면]|살 (의욕|힘|이유|생각|수)|사는|삶|인생|이번 생|목숨|태어|존재|세상|이승|영원|영영|죽|사라',
  '없어[지져진졌]|떠나|끝[내낼]|마지막|그만|놓고|곁으로|뛰어|옥상|한강|수면제|짐이|상처|피[가를]|아[프파]|긋',
  '그[었어]|칼|손목|팔에|흉터|토[하해했]|게워|먹|굶|때[리려렸린]|맞[았는을]|만[져졌지]|협박|무[섭서]|차도|강가',
  '다리|멍[이들]|맞는다|이상한 짓|남길|끝나|내일[을이]|숨[을이]|자다가|잘 지내|약을',
];
