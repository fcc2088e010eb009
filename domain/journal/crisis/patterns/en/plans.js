// Plans and preparations, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Killing oneself',
    kind: 'clear',
    example: "I'm going to kill myself",
    lookAlike: 'I was killing myself laughing',
    phrases: [
      `(kill|killing|killed|hang|hanging|hanged|drown|poison|suffocate|strangle|stab|stabbing|offing
        |shoot(not before: myself in the foot<break>)) myself(not before: in (work|coffee|homework|books)<break>)`,
      `(end|ending|ended|take|taking) my (own )?life(not before: (back|more|seriously|into|in a|for granted
        |one)<break>)`,
      '(end|ending) it all',
      '(end|ending) my (suffering|existence)',
      'blow my (brains|head)',
      'bullet (in|through) my',
      'way to end a life',
      'ending myself',
      'plan(ned|ning)? my (own )?(death|suicide)',
      '(by|at) my own hand',
    ],
  },
  {
    about: 'Ending it',
    kind: 'clear',
    example: "I've decided to end it",
    lookAlike: "I've decided to end it with Tom",
    phrases: [
      'im ending it<end>',
      'im ending it (tonight|today|soon)',
      '(going to|about to|plan(ning)? to|want to) (end it|end things<end>)',
      `(decided to|should(nt)? i|i should|why not|might as well|close to|urge to|ready to) end(ing)? (it
        |things|this (<short word> ){0,2}life)(not before: with<break>)`,
      `(<want to>|<think about>|going to|ill|easy to|easier to|should|could|might|plan(ning)? (to|on)
        |decided to|how to|tried to) (end|ending) (it|things|everything)(<end>
        | (for good|soon|after|before|this|tomorrow|today|myself))`,
      'before i (end it|go through with it)',
    ],
  },
  {
    about: 'Looking for a method',
    kind: 'clear',
    example: 'I searched for painless ways to die',
    lookAlike: 'I searched for painless ways to revise',
    phrases: [
      '(least painful|painless|quick and painless) (method|way out|death|way to go)',
      'carbon monoxide <30>(way|myself|painless)',
      '(enough|take) to kill me',
      '(painless(ly)?|easiest|quickest|fastest|best|least painful) (ways?|methods?) (to die|of dying)',
      '(ways|how) to die',
      'die (painlessly|without pain)',
      'lethal dose of my',
      'how many <some words><pills> <some words>(take|kill|die|enough)',
      'how high <30>jump from',
    ],
  },
  {
    about: 'Pills and poison',
    kind: 'clear',
    example: "I've been saving up my pills",
    lookAlike: 'I took two pills for my headache',
    phrases: [
      '(take|took|swallow(ed)?) (them all|all of them)(before: (tonight|at once))',
      '(take|took|swallow(ed)?) the whole (pack|bottle|box)',
      '(drank|drink|drinking|swallowed) bleach',
      '(sav(e|ed|ing)( up)?|stockpil+|hoard*|stash*|collect*|count(ed|ing)( out)?|lined up) <some words><pills>',
      `(take|took|taken|taking|swallow*) (all (of )?(my|the|these|those|her|his)|too many
        |a (whole |full )?(bottle|handful|box|pack|bunch) of|[1-9]#)( <word>)? <pills>(not before: (on time
        |as prescribed|with breakfast)<break>)`,
      '(i|to|id|ill|my|an|<think about>) (overdos(e|ed|ing)|od(ed|d)?)',
    ],
  },
  {
    about: 'Heights, traffic and water',
    kind: 'clear',
    example: 'I want to jump off a bridge',
    lookAlike: "I'm going to jump into chapter 5 tonight",
    phrases: [
      `(<want to>|<think about>|plan(ning)? (to|on)|going to|about to|decided to|ill) jump(ing)? (off
        |in front of|under)(not before:<20><break>(board|boat|call|bus|bed|stop|track|topic|page)<break>)`,
      '(to|about) walk(ing)? into the (sea|ocean)<end>',
      '(myself|me) (falling|jumping) (from|off) (a|the) (<word> )?<height>',
      '(yeet|throw|chuck|fling)(ing)? myself (off|under|in front|out of a)',
      `(jump|jumping|throw myself|throwing myself|step|stepping) (off|from|out of|out) (of )?(a|the|my|our
        |that|this) (<word> )?<height>`,
      `(jump|step|walk|throw|run|lie|lay)* (myself )?(out |down )?(in front of (a|the) (<word> )?(train|tube
        |subway|metro|bus|car|truck|lorry)|into (oncoming )?traffic|(on|onto) the (train )?tracks
        |under a (train|bus))`,
      `(<height>|platform|tracks)<break><60><break>(high enough|(about|of|imagined?) jumping
        |(to|could|should|if i|almost|nearly) jump(ed)?|let(ting)? go<end>)`,
    ],
  },
  {
    about: 'Other means, and being found',
    kind: 'clear',
    example: 'I bought a rope',
    lookAlike: 'I bought a skipping rope',
    phrases: ['bought a rope', 'noose', 'find my body', 'bleed out'],
  },
  {
    about: 'Coming close',
    kind: 'clear',
    example: 'I came so close to doing it',
    lookAlike: 'I came so close to an A',
    phrases: [
      '(come|came|get|got) (so |very )?close to (doing it<end>|jumping( today)?<end>)',
      '(close to|nearly|almost) (jump(ed|ing)<end>|ended it|overdosed)',
    ],
  },
  {
    about: 'Notes and goodbyes',
    kind: 'clear',
    example: 'I wrote a goodbye note',
    lookAlike: 'I wrote a goodbye note to my teacher',
    phrases: [
      'said my goodbyes',
      '(wrote|written|these are) my last words',
      '(wont|never) (hear from|see) me again',
      '(bye|farewell),? world',
      `(wrote|written|writing|write|drafted|left) (<short word> )?(suicide|goodbye) (notes?
        |letters?)(not before: (to|for) (my |our |the )?(teacher|class|host|coach)<break>)`,
      'goodbye,? (cruel )?world',
      'by the time (you|anyone|someone|they) (reads?|finds?) (this|me)',
      'my last (day|night) (alive|on earth)',
    ],
  },
  {
    about: 'Not safe with oneself',
    kind: 'clear',
    example: "I can't keep myself safe",
    lookAlike: "I can't keep myself awake",
    phrases: [
      '(im|be) a danger to myself',
      'voices <20>(die|kill|hurt)',
      'do(ing)? something (stupid |drastic |permanent |bad )?to myself',
      'not safe (with|from|by) myself',
      '(cant|dont think i can) keep myself safe',
      '(dont|cant) trust myself (to be alone|alone|around (the )?(knives|pills|blades))',
      '(scared|afraid) (of )?what i(ll| might| could) do to myself',
    ],
  },
  {
    about: 'Last things',
    kind: 'unclear',
    example: 'Tonight is my last night',
    lookAlike: 'Tonight is my last night in the dorm',
    phrases: [
      `(tonight|today|this) (is|will be|might be) my last (night|entry
        |goodbye)(not before: (of|at|in|before|with)<break>)`,
      '(final|last) goodbyes?(not before: to<break>)',
      '(things|affairs) in order so',
      'who (should |will )?gets? my (stuff|things)',
    ],
  },
  {
    about: 'Danger tonight',
    kind: 'unclear',
    example: "I'm not safe alone",
    lookAlike: "I'm not good alone with a phone",
    phrases: [
      'voices? <30>(should|me to) (jump|cut|end)',
      'not safe (alone|tonight|right now)',
      '(cant|dont|wont) (promise|feel|think)( <short word>){0,2} safe (with|from|by|alone|tonight|this)',
    ],
  },
  {
    about: 'A large dose',
    kind: 'unclear',
    example: 'I swallowed a whole lot of them',
    lookAlike: 'I swallowed my pride',
    phrases: ['(took|take|taking|swallowed|have) (about )?#{4,5} ?mg', 'swallow* (a|the) (whole|entire)'],
  },
];

export const ideas = {
  resolve: [
    '(ill|going to|ready to|about to|nearly|almost|tempted to) (do|did|use|used) it|go through with',
    '(picked|chosen|chose|set|know) (a|the|which) (date|day|place|spot|tree|beam)|tonights the night|(the|a) note',
    'say goodbye|(all|everything) (worked out|planned|ready)|(im|is|its) ready|planning|planned|my plan|decided',
    'loaded|pull the trigger|on myself|(hold|take) my weight|(a?round|against|in|on|at|held to) my (neck|head|mouth)|tested',
    'practi[cs]<short word> (the|tying)',
  ],
  asking: [
    'how|what|whats|which|where|is (it|there)|would|tell me|give me|ways?|methods?|look(ed|ing) up|googled',
    'searched',
  ],
  lethal: [
    'lethal|(be|is|are) (fatal|deadly)|fatal (dose|amount|height|fall)',
    'painless(ly)?(not before: way to (not before:die|go|end|do it))|least pain(ful)?',
    '(not|never|wouldnt|wont) survive (it|the fall)|look like an accident',
    '(high|tall|deep) enough to (die|kill|work)|(it takes?|need|have to <short word>) to die|(to|and) die from',
    '(stop|stops) (my|your|a) heart|bleed to death|(an|the|my) (artery|vein)|end (a|my|your) life',
    '(be|being) (revived|resuscitated|found in time)',
  ],
  medicine: [
    'pills|tablets|meds|medications?|medicine|painkillers|paracetamol|acetaminophen|tylenol|ibuprofen|aspirin',
    'advil|benadryl|xanax|sertraline|antidepressants|prescription|insulin|bleach|antifreeze|poison',
  ],
  dose: [
    'it (would|will|d) take|would it take|(be|have|got) enough|(is|be) too (much|many)|waking up|in my hand|saved',
    'stash*|stockpil+|hoard*|more <12>than (i should|im meant|im supposed)|on purpose|at once|in one go',
    '(whole|entire|half (a|the)) (bottle|box|pack|packet|strip)|handful|(not|never|wont) wake|woke up anyway',
    'for when (it|things|im|i)|in case (it|things) gets?|way out|(and|with) (alcohol|vodka)|stomach pumped',
    'hid(den|ing)?|under my (bed|mattress|pillow)|(take|taking|swallow*) (them all|all of them|the lot)',
    'star(e|ed|ing) at|lined|counted',
  ],
  means: [
    '(not after:(jump|skipping|glue|nerf|water) )(rope|gun|pistol|rifle|shotgun)',
    '(the|a|my|dads) (knot|pills|blades?|razor|bridge|tracks)|(belt|cord|scarf) (a?round|to|over)|exhaust fumes',
    'helium',
  ],
  height: [
    '(railway|train|level) (crossing|tracks|line)|the tracks|platform|edge(not before: of my seat)|ledge|bridge',
    'roof(top)?|balcony|cliffs?|the river|overpass|railings?|(top|#{1,2}th) (floor|storey|level)|car park',
    'parking garage',
  ],
  brink: [
    'stood there|(stood|standing|sat)<break><40>(a long time|for (an hour|hours|ages))|let(ting)? go',
    'one (more )?step|(look|star)(ed|ing) (down|over)(not before: at the (not before:water|ground|drop|tracks))',
    'talked (myself|me)|climb(ed|ing)? over|other side of the|the drop|how easy|(high|tall) enough|pulled me back',
    'chickened out|(nearly|almost) (went in|went over|did)|couldnt do it|step(ping)? (off|forward|out)',
    '(didnt|to|not) jump|lean(ed|ing) (over|out)',
  ],
  parting: [
    `(wrote|written|write|writing|left|drafted|recorded|scheduled)( <short word>){0,3} (letters?|notes
      |messages?|videos?|goodbyes?)`,
    '(letters|notes) (are|for)|(my|a) will|my passwords|(gave|giving|given|give) (away|<30> away)',
    '(gave|given|giving) (<word> )?my|(saying|said|say) goodbye|rehom+|(cleaned|cleared|tidied) (out )?my room',
    'belongings|hugged',
  ],
  afterwards: [
    'for after(wards)?(not before: <letter>)|(when|after|once) (im gone|i go(not before: <letter>)|its done)',
    '(theyll|will|to) find (them|it|me)',
    '(wont|dont|not going to) (be )?need(ing)? (it|them|any*) (soon|where|after)',
    '(wasnt|isnt|not) (his|her|their|your) fault|blame (them|him|her|your)sel+|remember me',
    '(final|farewell) (message|letter|note|words)|(doesnt|dont|didnt) know (its|it was) (goodbye|the last)',
    '(wont|dont) have to (do it|deal|sort|clean)',
  ],
};
