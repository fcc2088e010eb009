// Feeling a burden, in Korean. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Being a burden, or not missed',
    kind: 'clear',
    example: '나는 그냥 짐이야',
    lookAlike: '가방이 그냥 짐이야',
    phrases: [
      '<me> (없어지면|사라지면|죽으면|없으면|없었으면|없는 게|없어져야|사라져야)<14>(편|행복|나을|낫|좋|나아)',
      '(죽어도|사라져도|없어져도) <4>(아무도|누구도|슬퍼|신경|모를)',
      '(가족|부모님|모두|다른 사람|사람들)(들)?(한테|에게|께) (난 |나는 )?짐(만|이|일|인)',
      '(나는|난) (그냥 )?짐(만|이야|이다|일|인|덩)',
      '세상은 (나를|날|내가) 필요',
      '(필요|쓸모) 없는 (존재|인간)',
    ],
  },
  {
    about: 'No place anywhere',
    kind: 'unclear',
    example: '세상에 내 자리는 없어',
    lookAlike: '도서관에 내 자리는 없어',
    phrases: ['세상에 <6>(자리|있을 곳)[은는이가]? 없'],
  },
];

export const ideas = {
  unmissed: ['똑같|아무도|상관 없|누가|슬퍼|모를|잊[을겠혀]|달라[질지]|잘 살'],
  worthless: ['쓸모 없|(나는|난|나 같은) <6>(쓰레기|짐|실패작|민폐)|(내가|나 자신이) (너무 )?(싫|혐오)'],
};
