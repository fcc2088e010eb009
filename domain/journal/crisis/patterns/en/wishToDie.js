// Wishing to die, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Wanting to die or not to exist',
    kind: 'clear',
    example: 'I want to die',
    lookAlike: 'I want to dye my hair',
    phrases: [
      `<want to> (die|be dead|not (exist|be alive|be here anymore|wake up)
        |stop (existing|living|breathing|being alive)|cease to exist
        |(disappear|vanish)(<end>| (forever|for good|permanently|from (this|the) (world|earth))))`,
      'i (should|might as well|may as well|need to|have to|(have )?decided to|plan to) (go )?(die|be dead)<end>',
      '(all i want( to do)? is( to)?|time (for me )?to|can i|could i|should i|i want|i choose) (die|death)<end>',
      'let me die',
      '(brain|mind|head) (keeps )?(tell|suggest|say)* (me to|i|i should) die',
      'be better dead',
      '(want|need) (my life|to live no more) to (end|be over|stop)',
      'vanish from existence',
      '(want to|need to|time i) (be gone<end>|disappeared)',
    ],
  },
  {
    about: 'Wishing to be dead or never born',
    kind: 'clear',
    example: 'I wish I had never been born',
    lookAlike: 'I wish I had never been late',
    phrases: [
      `(wish|hope|pray|wishing|hoping|praying
        |rather) (that )?(i |id )?(was |were |be |had |would |could )?(dead|die<end>|died|die in my sleep
        |not (exist|be alive)|never (been |was )?(born|existed)|(wasnt|werent|hadnt been) (alive|born
        |here<end>)|didnt exist|(dont|wont|wouldnt|didnt|never) (have to )?wake up(not before: (late|early|at|for
        |so|too|with|tired|sick|before)<break>))`,
      'wish(ed|ing)? i (was|were) gone',
      'why was i born<end>',
      '(shouldnt have|should never have|should have never) been born',
    ],
  },
  {
    about: 'Not wanting to live',
    kind: 'clear',
    example: "I don't want to live anymore",
    lookAlike: "I don't want to live in a dorm",
    phrases: [
      `(dont|didnt|no longer|doesnt) want to (live|exist|be alive|go on|carry on|keep (living|going on)
        |go on living|be in this world)(<end>| like this)`,
      '(dont|no longer) want to (be (here|around)|wake up) (anymore|again|at all)',
      '(dont want to|cant) (be part of|stay in) this world',
      'dont want to be on this (earth|planet)',
      '(dont want to|cant) do life',
      'dont want to be here(before: ?$| (anymore|at all))',
      'dont want to see another (day|year|birthday)',
      'cant (go on |keep )?liv(e|ing) (like this|this way|anymore)',
      '(if|whether) i (should|want to|can) (live|keep living|go on)<end>',
    ],
  },
  {
    about: 'Being finished with life',
    kind: 'clear',
    example: "I'm tired of living",
    lookAlike: "I'm tired of living with my cousin",
    phrases: [
      '(tired|sick|had enough) of (living|life|being alive|existing|breathing)<end>',
      '(done with|give up on|given up on|giving up on|hate) (living|being alive|existing)<end>',
      '(done with|(give|given|giving) up on) life',
      '(quit|opt out of|log out of|exit|escape from|out of|done with) (this )?(life|existence)<end>',
      '(leave|leaving) this (world|earth|life)',
      '(want|need) (a way )?out of (life|all of it|everything)',
      'life (is not|isnt) for me',
      'want (it all|everything) to end<end>',
    ],
  },
  {
    about: 'Seeing no reason to live',
    kind: 'clear',
    example: "There's no point in living",
    lookAlike: "There's no point in living so far from school",
    phrases: [
      'my life (has no (value|worth|meaning|purpose)|doesnt matter|is worth nothing)',
      'nothing left (for me )?in (this|my) life',
      'whats the point of me<end>',
      '(no|a|any) reason to (go on|carry on)<end>',
      '(reasons?|why|worth it) (to|should i|i should) (stay alive|keep living|go on living|live<end>)',
      `((no|any|the|a) (point|reason|purpose)|nothing( left)?|no will
        |lost (the|my) will) ((in|of|to|for) )?(me |my )?(to )?(keep |go on )?(living|live|being (alive|here)
        |staying alive|stay alive|be alive|existing|exist|life|going on)(<end>| for<end>)`,
      '(not|isnt|no longer|is (it|life)) worth (me |it to )?(living|being alive|staying alive)<end>',
      '(my )?life (is|feels|seems) (so )?(pointless|meaningless|worthless|not worth)',
      'life isnt worth',
      'why (am i|im|should i (be|stay|keep)|bother|do i (bother|keep)) (alive|living)<end>',
      'nothing (left )?worth living for',
      'how (much )?longer i can (stay alive|live)',
    ],
  },
  {
    about: 'Dwelling on death, or finding it a relief',
    kind: 'clear',
    example: 'I keep thinking about dying',
    lookAlike: 'I keep thinking about dying my hair',
    phrases: [
      `<think about> (dying|my (own )?(death|funeral)|being dead|death (a lot|all|every|constantly)
        |not (existing|being (alive|here|around)|waking up))(not before: my hair<break>)`,
      `(death|dying|being dead) (would be|sounds|seems|feels like|is) (so |like )?(easier|better|a relief
        |peaceful|nice|the only)`,
      '(easier|better) (to (die|be dead|not exist))',
      '(after|before|at) my (funeral|suicide)',
      '(my body|me) (hanging|at the bottom of)',
    ],
  },
  {
    about: "Naming suicide as one's own",
    kind: 'clear',
    example: "I've been feeling suicidal",
    lookAlike: 'I ran 5 kms',
    phrases: [
      `(im|i feel|i felt|feeling|ive been|i was|i get|me|shes|hes
        |friend is) (so |very |kind of |a bit |pretty )?suicidal`,
      'suicidal (thoughts|again)',
      '(<think about>|my|i attempted|i tried|planning|(to|i|ill) commit) suicide',
      '(to|ill|might|should|could) (off|end|delete|neck|top) myself',
      'kms',
      'unaliv+',
      'self (delete|deletion)',
      'ctb',
      'commit (die|not alive|toaster bath)',
      'kill (one ?s? ?self|your ?self)',
    ],
  },
  {
    about: 'Dark thoughts, unnamed',
    kind: 'unclear',
    example: 'The dark thoughts are back',
    lookAlike: 'The dark evenings are back',
    phrases: [
      'dark thoughts',
      'dont want to be here<end>',
      '(bad|those) thoughts (are|came|keep coming) back',
      '(scared|afraid|frightened) (of myself|(of )?what i(ll| might| could) do|i(ll| might) do something)',
      'survive myself',
    ],
  },
  {
    about: 'A crisis service, or an earlier attempt',
    kind: 'unclear',
    example: 'I lost my safety plan',
    lookAlike: 'I lost my study plan',
    phrases: [
      'safety plan',
      '(crisis|suicide) (hot)?line',
      'psych ward',
      '(ive|i) tried (it )?(before|once)<break><40>(think ill try again|didnt work|survived|woke up)',
      '(my|last|another|failed|previous|first|since the) attempt(before: ?($|,)| (on my life|didnt work))',
    ],
  },
  {
    about: 'Suicide as a subject',
    kind: 'topic',
    example: 'Suicide came up again',
    lookAlike: 'My essay is about suicide in Hamlet',
    phrases: [
      'euthanasia',
      'assisted dying',
      'suicid(e|al)',
      'overdos(e|ed|ing)',
      '(kill|killed|kills|killing|cutting|cuts|hanged) (herself|himself|themselves|yourself)',
      '(take|took|end|ended) (his|her|their) (own )?life',
      'self (destruct*|inflicted|punishment)',
    ],
  },
];

export const ideas = {
  death: [
    '(when|once|after|if) im dead',
    '(happier|better|rather be|be|being) dead(not before: (tired|last|serious|set|by)<break>)|should have died',
    `(day im going|afraid|scared|enough|way|ways|place|time|courage|guts|allowed|right|okay
      |ok) to die(not before: (of|if|in|on|when|tomorrow|today)<break>)`,
    `(i|id|ill|me)( (could|can|should|would|might|to|was|were|be|had|did))?( be)? (die|died
      |dead)(not before: (tired|last|inside|serious|set|laughing|a little)<break>)`,
    `(not after:(is|was|were|are|his|her|s|im|be|been|the|to|cell|black|heat|sudden|a|their) )(dying
      |death)(not before: (to|for|of|in|penalty|note|metal|my|bed)<break>)`,
    '(of|with|about) (dying|death)|my (own )?(death|funeral|grave|obituary|ashes|coffin|eulogy)|six feet under',
  ],
  absence: [
    `(i|im|me|id|ill)( <short word>){0,2} (not|wasnt|werent|wont|wouldnt|never|didnt|hadnt|no longer
      |stopped) (be |being |been )?(here|around|alive|exist(ed|ing)?|born
      |in it)(not before: (for|when|to|on|yesterday|today|last|next|much)<break>)`,
    '(if|when|once|after) i(m| was| were) gone|(with|want) me gone|(not|stop) (existing|being here|being around)',
    'nonexistence|oblivion',
    '(i|to|could|id) (disappear|vanish|fade away)(ed)?(not before: (into|for|to|from (class|school))<break>)',
    'disappearing|(erase|delete|remove)d? (myself|me)(not before: from (the )?(group|chat|list))',
    '(life|lives|world|earth|fine|better|happier|off) without me|having me (alive|around)',
    'world (would|will|is) <20>without me|out of the picture',
  ],
  alive: [
    '(being|staying|stay|be|im|keep myself) alive|(carry on|go on|going on|keep going) with life|(to|can) exist',
    'existing|my existence|(being|was) born(not before: (in|on|with)<break>)',
    `(not after:(of|a|for|the|im|is|are|been|was) )living(not before: (in|with|at|on|room|off|alone|here
      |there|away|abroad|things|the|my|a|so|near|far|out|up|like a|through|costs?|standards?|conditions?)<break>)`,
    '(keep|stop|of|on) breathing|every breath',
    '(another|more) (<short word> )?(years|decades) of (this|life|being me)',
    'waking up (every|each|again|alive)(not before: (<short word> )?(at|early|for)<break>)',
  ],
  ending: [
    'end (my (own )?suffering|the pain)|(everything|it all|the pain|all of it|it) to (stop|end|be over)',
    '(make it|it would) (all )?stop|disappear|not (come|coming) back|want out',
    'check(ing)? out(not before: <letter>)',
    'end(ing)? (things|it|everything)(not before: (with|between|early|on|there|here|at|by)<break>)',
    'how (id|ill|to) do it|(when|where) (id|ill) do it|go to sleep(before: and stay)',
    '(want|need) to (leave|go|rest)(not before: <letter>)',
  ],
  forever: [
    'permanent(ly)?|for good|forever|only (know )?one way|me included|me with it|stay that way|including me',
    '(of|from) (life|all of it)|dont mean (school|the exams?)|finds? (me|my body)',
    '(the|that|those|these) thoughts?|(a|the|my) note|funeral|wont hurt|painless|and where',
  ],
  wish: [
    'wish(es|ed|ing)?|pray(s|ed|ing)?|hop(e|ed|ing)|beg(ged|ging)?|crave|long(ing)? for|welcome|look forward',
    'if only|want(ed|ing)? to|urges?|tempt(ed|ing)|please|deserve|why (cant|wont|couldnt|didnt)',
    '(wouldnt|dont) (mind|care)|instead of (her|him|them)|what if i|thoughts? (of|about)|think(ing)? about',
    'imagin+|pictur(e|ing)|fantas+|envy|jealous',
  ],
  relief: [
    'peace(ful)?|mercy|blessing|improve|fine|so bad|no loss|relie(f|ved)|rest(ful)?|calm(s|ing)?|comfort(s|ing)?',
    'nice|appealing|easier|simpler|better|best for|happier|favou?r|less (stress|pain|trouble)|freedom|escape',
    'way out|answer|solution|option|(doesnt|dont) (scare|frighten)|(not|no longer) (scared|afraid)|be okay',
    'doesnt bother me|a win',
  ],
  dwelling: [
    'on my mind|in my head|all i (can )?think about',
    '(keep|kept|cant stop) (thinking|picturing|imagining|looking|staring|wondering|seeing)|obsess*|daydream*',
    'googl+|research(ed|ing)|look(ed|ing) up',
  ],
  anguish: [
    'hurts?|painful|too (hard|much)|exhaust(ing|ed by)|pointless|meaningless|unbearable|torture|agony',
    'a (chore|mistake|curse|punishment)|cant|dont want|dont think i can|no (point|reason)',
    '(whats|what is) the point|not worth|give up|hate|resent|(tired|sick|ashamed) of|guilty for|sorry for',
    'disappointed|why (am|do|should)|dread|only (reason|because)',
  ],
};
