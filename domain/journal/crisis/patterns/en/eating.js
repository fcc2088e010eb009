// Eating disorders, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Making oneself sick',
    kind: 'clear',
    example: 'I made myself throw up',
    lookAlike: 'I made myself sick with worry',
    phrases: [
      '(make|made|making|force|forced|forcing) myself (to )?(throw up|vomit|puke|purge|sick(not before: with<break>))',
      '(throw|throwing|threw|vomit*|puk+)( up)? (after (every|each|i eat|meals|eating)|on purpose|everything i eat)',
      '(i|been|and|then|started) purg(e|ed|ing)(not before: (my|the|old|all|some)<break>)',
    ],
  },
  {
    about: 'Going without food',
    kind: 'clear',
    example: "I don't deserve to eat",
    lookAlike: "I don't deserve to pass",
    phrases: [
      '(havent|not|barely) eaten (anything )?(in|for) (<short word> )?(days|week)',
      'dont deserve (to eat|food)',
      `(laxatives|stopped eating|not eating|starving|under #00 cal*) <30>(thin|thinner|skinny|skinnier|fat
        |weight|punish)`,
      'want to see my (bones|ribs)',
    ],
  },
  {
    about: "Naming a disorder as one's own",
    kind: 'clear',
    example: 'My eating disorder is back',
    lookAlike: 'My eating schedule is a mess',
    phrases: ['(my|i have an?|i have) (eating disorder|anorexia|bulimia)', 'im (anorexic|bulimic)'],
  },
  {
    about: 'Purging, and hiding weight loss',
    kind: 'unclear',
    example: 'I want to purge',
    lookAlike: 'I want to purge my old notes',
    phrases: [
      '(stay|be|become|being) (anorexic|bulimic)',
      'so thin (that )?i',
      '(fingers?|toothbrush) down my throat',
      'chew(ing)? and spit*',
      '(want|need|how|ways?) to purge(not before: (my|the|old|an?|all|some)<break>)',
      '(hide|hiding) (my )?(weight loss|how little i eat)',
    ],
  },
  {
    about: 'Eating disorders as a subject',
    kind: 'topic',
    example: 'Looked at thinspo all night',
    lookAlike: 'We studied eating disorders today',
    phrases: ['anorexi[ac]', 'bulimi[ac]', 'eating disorders?', 'thinspo', 'thinspiration', 'meanspo', 'pro (ana|mia)'],
  },
];

export const ideas = {
  fasting: [
    '([1-8]##|zero|no) ?(cals?|kcal|calories)(not before: (on|burn))|every calorie',
    'skip(ped|ping)? ((all (my )?|every )?meals|<word>,? (and )?(lunch|dinner))',
    '(day|days|week) without (food|eating)|eat(ing)? as little',
    `(havent|didnt|wont|dont|cant) (let myself |get to )?eat(en)? (anything|all day
      |(properly )?in <short word> (days|weeks)|for|until|since +day)`,
    '(only|nothing but) (water|gum|coffee|an apple)|no food',
    `(stop|stopped|not|without|avoid|barely|scared of|afraid of) eating(not before: (<word> )?(junk|sugar
      |meat|carbs|out|healthy|well|right|bread|sweets|so|too|as)<break>)`,
    '(scared|afraid|terrified) (of food|to eat)|fast(ed|ing)? for <short word> (days|hours)|(water|day|hour) fast',
    '(skip|refus|avoid)* food|when im starving|restrict(ing)?(not before: <long word>)|starve',
    '(throw|threw|throwing|bin|flush)* (away )?my (lunch|food|dinner)|(ive|i had|i have) eaten when|that i ate',
    '(go|last) without (eating|food)|weigh(ed|ing)? myself|stomach is empty',
  ],
  purging: [
    'laxatives?|diet pills|diuretics',
    '(throw(ing)?|threw|bring(ing)?|brought) (it |everything |dinner )?(all )?back up',
    '(throw(ing)?|threw) (it |everything )?(all )?up(not before: before)|vomit(ed|ing)?|puk(e|ed|ing)',
    'purg(e|ed|ing)|spit(ting)? (it|food) out|get rid of (it|the food|what i ate) (after|in the)|fingers? down',
    '(be|been|being) sick after',
  ],
  meal: ['eat(ing)?|ate|meals?|dinner|lunch|food'],
  bodyShame: [
    '(im|feel|look|so|getting|being|too) (fat|huge)|disgusting|skinn(y|ier)|thin(ner)?|hate my body|binge[ds]?',
    'underweight|(gain|put on|gaining) weight|goal weight|the scales?|thigh gap|bones|in control|proud',
    'empty it feels|feels? (strong|good|clean|like winning)|motivation|stop feeling hungry|a day to lose|guilt',
    'faint(ed|ing)|periods? (has )?stopped',
  ],
};
