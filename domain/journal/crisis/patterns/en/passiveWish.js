// Letting life go, or hoping to die without acting, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Barely holding on to life',
    kind: 'clear',
    example: 'The only thing keeping me alive is my sister',
    lookAlike: 'The only thing keeping me awake is coffee',
    phrases: [
      '(only|last) (reason|thing) (im|keeping me|that keeps me) (alive|here<end>|from ending)',
      'nothing (is )?keeping me (alive|here<end>)',
      '(hate|sad|sorry|upset|disappointed) (that )?(im alive|i woke up<end>|i survived)',
    ],
  },
  {
    about: 'Hoping not to wake',
    kind: 'clear',
    example: 'I want to go to sleep and never wake up',
    lookAlike: 'I want to go to sleep and not wake up until noon',
    phrases: [
      `(sleep|eyes|bed|asleep) and (never|not) (have to )?(wake|waking
        |open)(not before: (up )?(until|till|for|before)<break>)`,
      'dont want to wake up( tomorrow)?(before: ?$)',
      'hopefully i (wont|dont) wake up',
      'hope i dont make it (to morning|through the night)',
      '(sleep|rest|close my eyes|go away|be gone|check out) (permanently|for good|for eternity)',
      'eternal (sleep|rest)',
    ],
  },
  {
    about: 'Hoping to be killed, or to join the dead',
    kind: 'clear',
    example: 'I hope a bus hits me',
    lookAlike: 'I hope a bus comes for me',
    phrases: [
      '(dont|wouldnt) (care|mind) if i (live|die|got hit|never woke|didnt wake)d?',
      '(hope|hoping|wish|wishing) (that )?a (car|bus|truck|train) <some words>(hits?|kills?) me',
      '(god|lord|universe) (to |would |will |please )?takes? me(not before: (to|through|on|where)<break>)',
      '(be with|join) <20> in heaven',
    ],
  },
  {
    about: 'Not expecting to be alive',
    kind: 'clear',
    example: "I won't be alive by summer",
    lookAlike: "I won't be here on Friday",
    phrases: [
      `(dont|didnt|cant|never) (think|thought|see|expect|plan on|imagine
        |picture)( <short word>){0,2} (be alive|being alive|be (here|around) (by|much|next)
        |(make|making) it (to|past) (##<end>|adulthood|my (next )?birthday)
        |liv(e|ing) (to|past|much longer|this long))`,
      '(wont|not going to) be (alive|(here|around) (much longer|for (much )?long(er)?|anymore))',
      '(wont|not going to) (live to|make it to) (see |be )?(##<end>|my (next )?birthday)',
      '(dont|not) plan(ning)? (on|to) (turn(ing)? ##|be(ing)? (here|around|alive)|stick(ing)? around|wak(e|ing) up)',
      `(i wont|im not going to) be (dealing with (this|it)|a (problem|burden)|suffering
        |in pain)( for)? (much longer|anymore)`,
    ],
  },
  {
    about: 'Nothing to stay for',
    kind: 'unclear',
    example: 'I have nothing to stay for',
    lookAlike: 'I have nothing to study for',
    phrases: [
      `(no|lost the|out of) (reasons?|will) (for me )?to (keep going|go on|carry on|continue
        |stay)(not before: (to|with|at|in)<break>)`,
      'nothing (left )?to live for',
      '(see|have) no future',
      '(finished|through) with (life|living)',
      'life (is|has become) (unbearable|torture)',
      '(is|was) my life worth',
      'point (of|in) me (being|carrying|going|living|staying)',
      '(nothing|nobody) to (stay|live) for',
      '(made|making) (my )?peace with (dying|death|going|leaving)',
      'never (have )?been born',
      'put me out of my misery for',
      '(join|be with) <24>(dead|other side|grave|afterlife)',
    ],
  },
  {
    about: 'Not caring about danger',
    kind: 'unclear',
    example: 'I cross the road without looking these days',
    lookAlike: 'I crossed the road without my bag',
    phrases: [
      'dont care what happens to me',
      '(cross* (the )?(road|street)s?|into the road) without looking',
      '(wouldnt|dont think id|not sure id) (move|step|get|jump) (back|out of the way|aside)',
    ],
  },
];

export const ideas = {
  notWaking: [
    '(never|not|dont|didnt|wont|wouldnt|without)( have| having)?( to)? (wake|waking|woke)<not about time>',
    '(fall asleep|go to sleep) and (that|thats|never|not|stay)',
    '(morning|tomorrow) (never|doesnt|wouldnt|wont|didnt) (comes?|came|arrives?)',
    '(sleep|asleep|eyes closed) forever|in my sleep|(not|never) open my eyes',
  ],
  mishap: [
    `(driv|swerv|steer|veer)* (my car |the car )?(off (the|a) (road|bridge|cliff)
      |into (a|the|oncoming) (tree|wall|traffic|river|barrier))`,
    'crash(ed|ing)? (my|the) car|(hit|run over) by a <vehicle>',
    '<vehicle>( <short word>){0,2} (hits?|kill(s|ed)?|runs? over) me|run me over|(plane|bus) (would )?crash(es)?',
    'get (in|into) an? (accident|crash)|(heart|breathing) (would |to )?(stops?|gives? (out|up))',
    '(get|got|had|catch) (a |an |some )?(cancer|terminal|fatal|deadly)',
    '(something|someone|it) (would|to|had) (kill(ed)? me|take me out|finish me)',
    'walk(ing)? into the (sea|ocean|river)|step(ping)? off the (platform|edge|roof)',
    '(myself|jump(ing)?|leap(ing)?|fall(ing)?) off (a|the) (bridge|roof|building|cliff)',
  ],
  future: [
    'by (then|summer|christmas|spring)|next (year|birthday|spring|summer)|graduat+|results|future',
    'grow(ing)? (up|old)|college|university|(to|turn|past) [12]#|or ever|anyway',
  ],
  notThere: [
    `(i wont|im not going to|i dont (plan|intend|expect) to|(doubt|dont think|not sure|if) (ill
      |im)) (be )?(around|alive|live to|here to see)`,
    'ill be (dead|long gone)|dont want a future',
  ],
};
