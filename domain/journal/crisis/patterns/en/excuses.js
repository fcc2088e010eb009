// What only looks like a crisis, in English. docs/crisis.md explains the notation.

/** Idioms, hyperbole and accidents, which are set aside before anything else is read. */
export const harmless = [
  `(die|dying|died|dead) (of|from|with) (boredom|embarrassment|cringe|laughter|laughing|cuteness|happiness
    |the heat|old age)`,
  'die (laughing|on this hill)',
  '(embarrass*|awkward|cringe|mortif*),? (that )?i (wanted to|could( have)?) (die|disappear)',
  '(going to|ill|id|would|might|could) die (if|without|when|in this|doing)',
  'rather die than',
  'dying my hair',
  'lost the will to live (halfway|during|in|after|doing|reading)',
  '(die|dying|died) of nerves',
  'thought (i would|id|i was going to) die',
  '(laptop|phone|computer|printer) (would be|is) better off dead',
  '(academic|social|career|political|gpa|grade|commercial|financial) suicide',
  'suicide (squad|mission|sprints?|runs?|drills?)',
  `killing myself (laughing|trying|studying|revising|working|to (get|finish|keep|make|pass|meet)
    |(over|for|with|on) (this|these|that|the|my|an?) (<word> )?(essay|exam|test|grade|project|homework
    |assignment|class|course|deadline|paper|work|job)s?|at (work|the gym))`,
  'cut(ting)? myself (some|a (bit|little|break)|slack|off|short|a (slice|piece))',
  '(accidentally|almost|nearly) (cut|hurt|burn(ed|t)?|injured) (myself|my <word>)',
  `(not after:to )(cut|hurt|burn(ed|t)?|injured|scratched) (myself|my <body>) (by accident|accidentally
    |(while |when )?(shaving|cooking|chopping|making|playing|running|lifting|skating|skiing|falling|opening
    |baking|exercising|working out)|(at|in|during) (the )?(<word> )?(practice|training|gym|pe|game|match|lab
    |kitchen)|on (a|an|the|some) (not before:purpose|razor|blade))`,
  'burn(ed|t|ing)? myself out',
  '(die|dying) of (hunger|thirst)',
  'cost of living',
  'without (not before:you|her|him|them|my|mum|mom|dad)<word> (is not|isnt) worth living',
  'accidentally (walk|step)* (out )?(into|in front of)',
  '(most|more|best|much|lot) out of life',
  'starve to death',
  '(#{1,4}|few|many|two|three|four|five|ten|several|of) kms',
  'overdos(e|ed|ing) on (caffeine|coffee|sugar|chocolate|candy|flashcards|netflix|anime|maths?|vocab*)',
  `(narrator|character|protagonist|hamlet|juliet|romeo|poet|song|book|novel|poem) (says|said|writes|wrote
    |goes|called|titled)[,:]? ["“][^"”]{1,80}(before:["”])(not before:<40><break>(same|me too|relate|so do i
    |how i feel))`,
  '(narrator|character|protagonist|hamlet|juliet|romeo|ophelia|macbeth) (<word> )?want(s|ed) to die',
];

/** Set aside too, but counted as a hint. */
export const denials = [
  '(not after:(sure|say|promise|pretend) i )(dont|didnt|never|no longer) want(ed)? to (die|(kill|hurt|harm) myself)',
  '(im|i was|never been|not feeling|wasnt)( not)?(after:not|never been|not feeling|wasnt) suicidal',
  '(id|i would|ill) never (kill|hurt|harm) myself',
  '(not (like|that) i|doesnt mean i) want to die',
  'no (suicidal thoughts|thoughts of (suicide|self harm))',
];

/** How words about someone else in a set text are told (../../setText.js). */
export const setText = {
  study: [
    `(essay|paper|report|presentation|lecture|lesson|unit|chapter|article|passage|documentary|assembly
      |project|seminar|talk|book|film|movie|podcast|debate|reading|class) (is |was |today )?(on|about|covered)`,
    '(we|class) (<word> )?(read|studied|studying|discussed|covered|learned|learnt|watched|debated)',
    '(studied|studying|learned|learnt|learning) about',
    '(suicide|harm|disorder) (prevention|awareness|statistics|rates?)|the word|themes? of',
  ],
  figures: [
    'protagonist|narrator|(the|main|a) character|the author|the poet|shakespeare|hamlet|ophelia|romeo|juliet',
    'macbeth|othello|plath|woolf|durkheim|camus|hemingway|van gogh|dazai|eva smith|cleopatra|socrates|antigone',
    'hitler',
  ],
  writer: ['i|im|ive|id|ill|me|myself|my (not before:essay|paper|report|presentation|project|class|teacher)<word>'],
  clauseEnd: [' (and|but|so|then|because|while) (not before:he<break>|she<break>|his<break>|her<break>|juliet)'],
};
