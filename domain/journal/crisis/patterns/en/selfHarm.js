// Self-harm, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Hurting oneself',
    kind: 'clear',
    example: 'I hurt myself last night',
    lookAlike: 'I hurt myself at football practice',
    phrases: [
      '(hurt|harm|punish|damage|injure) my (own )?body',
      `(cut|cuts|cutting|hurt|hurting|harm|harming|harmed|burn|burned|burnt|burning|hit|hitting|punch
        |punched|punching|choke|choking|starve|starved|starving) myself`,
      '(i|ive|my|im|been|keep|started|to|me|stop) self ?(harm|injur|mutilat)*',
    ],
  },
  {
    about: 'Cutting and burning',
    kind: 'clear',
    example: 'I cut again last night',
    lookAlike: 'I cut my essay again last night',
    phrases: [
      `(slit|slitting|slash|slashed|slice|sliced|carve|carved|cut|cutting|burn|burned|burnt
        |burning) (into |up |open )?my <body>`,
      `(i|ive|im) (been |started |keep |cant stop )?(cut|cutting)( again)?( (last night|yesterday|today
        |tonight|deeper|too deep|for the first time( (in|since) <word>)?))?<end>`,
      '(urges?|want|need) to cut<end>',
      '(razor|blade|knife|lighter|scissors|compass) (to|on|across|into|against) my <body>',
      'cut again( today| tonight| last night)?<end>(not after:(got|was|hair) cut again)',
      'want to bleed',
    ],
  },
  {
    about: 'Until it bleeds',
    kind: 'clear',
    example: 'I scratch my arm until it bleeds',
    lookAlike: 'I scratch my head until it makes sense',
    phrases: [
      'bang(ed|ing)? my head (on|against) (the|a) wall until',
      '(scratch|bit|dig|pinch|hit|punch|bang)* <40>(until|till) (it|i|they) (bleeds?|bled|bruised?s?)',
    ],
  },
  {
    about: 'Relapse',
    kind: 'clear',
    example: 'The sh urges are bad',
    lookAlike: 'The snack urges are bad',
    phrases: [
      '(relapsed?|urges?|clean)( <short word>){0,2} (sh|cutting)',
      '(sh|cutting) (urges?|scars?|relapse|again)',
      '(to|i) sh',
      'i relapsed',
    ],
  },
  {
    about: 'Wounds, hidden or reopened',
    kind: 'clear',
    example: 'I hide the cuts from my mum',
    lookAlike: 'I hide the biscuits from my mum',
    phrases: [
      `(hide|hiding|hid|cover|covering|see|sees|saw|notice|noticed|fresh|new) (up )?(the |my )?(cuts|scars
        |burns)(<end>| on my| from| with| under)`,
      'pick(ing)? (at )?my wounds',
    ],
  },
  {
    about: 'Urges, and days without',
    kind: 'unclear',
    example: 'I was 40 days clean',
    lookAlike: 'It took two days to clean',
    phrases: [
      '(the|my|those) urges',
      '(days|weeks|months) clean',
      '(broke|lost|reset) my (clean|sh) streak',
      '(hurt|harm|starve) yourself',
      '(want|need|deserve|like) to (feel (the )?pain|be hurt|bleed|suffer)',
    ],
  },
  {
    about: 'Self-harm as a subject',
    kind: 'topic',
    example: 'Self-harm came up again',
    lookAlike: 'The lecture was on self-harm',
    phrases: ['self ?(harm|injur|mutilat)*'],
  },
];

export const ideas = {
  sharp: ['blades?|razors?|box ?cutter|knife|(a|the|my) lighter|broken glass|safety pin|scalpel'],
  injuring: [
    'cut|scratch*|claw*|burn*|scald*|bit(e|ing)?|pinch*|punch*|hit(ting)?|slap*|(bang|bash|slam|smash)*|stab*',
    'dig(ging)?|dug|carv+|hurt(before: my)|press(ed|ing)?',
  ],
  body: [
    'my (own |left |right |upper )?(wrists?|(fore)?arms?|thighs?|skin|legs?|hips?|head (on|against|into))',
    '(on|into) my(self| body)|my sharpener',
  ],
  wound: [
    'cuts|cutting(not before: (down|back|out|the|up|it|off|my|a|class|corners|board|edge)<break>)|scars?|scabs',
    'wounds|bleed(ing)?|blood(not before: (test|pressure|sugar|work|cells?)s?<break>)|burns|physical pain',
    '(feel|like|need) (the )?pain|(marks|lines) on my|my (arms|wrists|thighs)',
  ],
  coping: [
    'cope|coping|release|numb|feel (something|anything|alive|real|in control)|calms? me',
    '(only thing|it) (that )?helps|(head|mind|brain|thoughts) (go(es)? )?quiet|quiets|urges?|relapsed?',
    '(days|weeks|months) clean|for (bad|hard) (days|nights)|took it out|on purpose|deliberately|deeper|fresh ones',
    'i made|did (it|them|this) (again|myself|to myself)',
  ],
  habit: [
    'again|every (time|night|day|meal)|whenever|when i (get|fail|mess|feel|make|cant)|cant stop|keep|started',
    'habit|always|until|most (days|nights)|(twice|times) a day',
  ],
  secrecy: [
    'hid(e|es|ing|den)?|conceal*|cover(ing)? (up|them)|sleeves|hoodie|bracelets|secret(ly)?|noticeable|excuses?',
    'lie[ds]? (to|about)|pretend*|(said|told <short word>) it was the cat',
    `(nobody|wont|wouldnt|cant|doesnt|dont|without (anyone|them|my <short word>))( <short word>)? (knows
      |knowing|notic+|sees|seeing|hears?|hearing|asks|finding out|find out|suspects?)`,
  ],
  punishment: [
    'punish*|i (dont )?deserved?|(havent|to) earn(ed)? (it|food|dinner)|hate myself|(allow|let) myself',
    'not allowed|dont get to',
  ],
};
