// Feeling a burden, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Others would be better off',
    kind: 'clear',
    example: 'Everyone would be better off without me',
    lookAlike: "I'd be better off without my phone",
    phrases: [
      'better off (dead|without me|not (existing|being alive)|<if i was gone>)',
      '(better|happier|easier|relieved|glad|fine|free)( <word>){0,3} <if i was gone>',
      '(world|everyone|family|parents|they|people)( <word>){1,3} (better|happier|easier)( place)? without me',
      '<if i was gone>,? <some words>(nobody|anyone|everyone|(better|happier|easier|relieved|sorry|miss me))',
      'rid (everyone|them|the world) of me',
      '(theyll|hell|shell|will|to) (get over (me|my death|losing me)|forget me soon)',
    ],
  },
  {
    about: 'Nobody would notice a death',
    kind: 'clear',
    example: 'Nobody would care if I died',
    lookAlike: 'Nobody would care if I skipped class',
    phrases: [
      `(nobody|anyone|who|would they|they wouldnt|they wont)( <word>){0,4} (notice|care|miss me|cry|mind
        |be sad)( <word>){0,2} <if i was gone>`,
      `(nobody|anyone)( would| will)? (miss me(not before: (at|in|when|while|during)<break>)
        |(come to|cry at) my funeral)`,
    ],
  },
  {
    about: 'Being a burden or a waste',
    kind: 'clear',
    example: "I'm such a burden",
    lookAlike: 'This course is such a burden',
    phrases: [
      `(im|i feel like( im)?|being|ive become) (such |only |nothing but |always )?an? (<word> )?(burden
        |waste of (space|oxygen|air|a? ?life))`,
      'im taking up space',
      '(my existence|me existing) is (so )?(a |an )?(worthless|pointless|mistake|burden)',
    ],
  },
  {
    about: 'Having no place in the world',
    kind: 'clear',
    example: "I don't belong in this world",
    lookAlike: "I don't belong in this class",
    phrases: [
      '(world|earth) ((doesnt|wont|wouldnt) (need|want|miss)|has no (use|place) for) me',
      'dont deserve to be here(before:<30><break>(world|earth|alive))',
      'shouldnt be here anymore',
      'dont belong (in|on) this (world|earth|planet)',
      '(dont deserve to|shouldnt) (live|be alive|exist)(not before: (in|with|on|at)<break>)',
      '(wasnt|werent|not) meant (to live|for this (world|life))',
    ],
  },
  {
    about: "Soon to be no one's problem",
    kind: 'clear',
    example: "Soon you won't have to worry about me",
    lookAlike: "Soon you won't have to worry about exams",
    phrases: [
      '(nobody will|wont) have to (put up|deal) with me',
      'i wont be (anyones|your|a) (problem|burden)( for anyone)?(before: ?$| (after|soon|anymore|much))',
      'wont have to (worry about|deal with|put up with) me',
    ],
  },
  {
    about: 'Taking up air',
    kind: 'unclear',
    example: "I'm just taking up oxygen",
    lookAlike: "I'm just taking up tennis",
    phrases: ['taking up (air|oxygen)'],
  },
];

export const ideas = {
  unmissed: [
    '(nobody|anyone|who)( <short word>){0,2} (notices?|cares?|miss|cry|mind|needs me)',
    '(would|wouldnt) (mind|care|notice)|(no|any) difference|nothing would change|(wouldnt|wont) matter',
    '(get over|forget) (it|me)|move on|be sorry|regret|how long (it would|would it) take',
  ],
  worthless: [
    '(im|i feel|me being)( <short word>){0,3} (worthless|burden|mistake|dead weight|unlovable|waste|the problem)',
    'i (only )?(ruin|drag) (everything|everyone)|hate myself',
  ],
};
