const TEST =
  '(?:tests?|exams?|quiz(?:zes)?|mocks?|finals|(?:my|the|a) (?:\\w{1,10} )?final(?! \\w{0,4}(?:draft|year|chapter|page))|midterms?|sats|the sat|gcses?|a.levels|toeic|toefl|ielts|jlpt|eiken)';
const FAMILY = '(?:mum|mom|mother|dad|father|parents?|family|brother|sister|step(?:dad|mum|mom))s?';
const FRIEND = '(?:friends?|bestie|bff|classmates?|roommate|group ?chat|mates?)';
const DEAR = `(?:${FAMILY}|grand\\w{2,6}|nan|nana|gran|uncle|aunt|cousin|friend|dog|cat|pet|hamster|rabbit)`;
const TEACHER = '(?:teacher|professor|tutor|coach|lecturer)';
const FEW = '(?:\\S{1,12} ){0,3}';

/** What a hard entry can be about, the most pressing first. A `sure` word is enough; a `near` one needs a hard sentence. */
export const troubles = {
  loss: {
    sure: `${DEAR} ${FEW}(?:died|passed away|is dying)|passed away|funeral|lost my ${DEAR}(?!s)|put (?:our|my) ${DEAR} (?:down|to sleep)|griev(?:e|ing)`,
  },
  bullying: {
    sure: 'bull(?:y|ies|ied|ying)|(?:pick|picks|picking|picked) on me|(?:keep|always) (?:making|make) fun of me|(?:call|calling|called) me names|spread(?:ing)? rumou?rs|harass\\w{0,4}',
  },
  illLovedOne: {
    sure: `${DEAR} ${FEW}(?:in (?:the )?hospital|cancer|diagnosed|surgery|(?:is|got|been) (?:really |very )?(?:sick|ill)(?! of))`,
  },
  homeTension: {
    sure: `(?:parents|(?:mum|mom) and dad|dad and (?:mum|mom)) ${FEW}(?:fight(?:ing)?|argu(?:e|ing)|shouting|yelling|splitting up|divorc\\w{1,3}|separating)(?! (?:at|with) me)`,
  },
  wellbeing: {
    sure: '(?:i (?:think i |might |may |probably )?have|do i have|am i|think im|if i have) (?:adhd|add|depression|depressed|anxiety|ocd|autism|autistic|dyslexia|dyslexic)|panic attacks?|(?:depressed|down|low|sad|empty|numb|crying|anxious) (?:\\w{1,8} ){0,2}(?:for (?:weeks|months)|every (?:day|night))|(?:dont|cant) enjoy anything',
  },
  heartache: { sure: 'broke up|break ?up|dumped me|my ex', near: 'boyfriend|girlfriend|bf|gf|my crush' },
  asking: {
    sure: '(?:scared|afraid|embarrassed|shy|nervous|dont want) to (?:ask|raise my hand|put my hand up)(?! (?:her|him|them) out)',
  },
  comparing: {
    sure: `compar(?:e|ed|ing) myself|except (?:for )?me|(?:smarter|better|faster|higher|further|cleverer) than me|ahead of me|(?:everyone|everybody) (?:else|around me)|behind (?:everyone|the others)|jealous|envy|envious|without (?:even )?(?:trying|studying)|only one who (?:doesnt|didnt|cant|failed)|(?:all my friends|my (?:cousin|(?:best )?friend)) ${FEW}got (?:in|into|offers|accepted)`,
  },
  family: {
    sure: `${FAMILY} ${FEW}(?:compar|complain|yell|shout|scream|nag|expect|pressur|push|disappoint|angry|mad|furious|kill me|lectur|criticis|criticiz|wants? me to|wont let|took my|went through|(?:dont|doesnt) (?:understand|get|listen|care))\\w{0,4}|(?:fight|fought|argument|argued|row) with my ${FAMILY}|(?:tell|told|disappoint\\w{0,3}|let(?:ting)?|snapped at|lied to) (?:my )?${FAMILY}`,
    near: FAMILY,
  },
  alone: {
    sure: 'lonely|homesick|no (?:real )?friends|(?:no ?one|nobody) (?:to talk|(?:sat|sits|talks|talked) (?:with|to) me)|(?:ate|eat|eating|sat|sit) (?:lunch )?(?:alone|by myself|on my own)|dont (?:know anyone|fit in|belong)|feel (?:so )?alone',
  },
  groupWork: { sure: 'group (?:project|work|assignment)|my (?:group|lab partner|teammates)' },
  friends: {
    sure: `left (?:me )?out|without me|on read|avoiding me|ghost(?:ed|ing)|behind my back|(?:not|wasnt) invited|didnt invite|(?:not|isnt|stopped) talking to me|ignor(?:ed|es|ing) me|(?:fight|fought|argument|argued|fell out) with (?:my |a )?(?:best )?${FRIEND}`,
    near: FRIEND,
  },
  teacher: {
    sure: `hate my ${TEACHER}|${TEACHER} ${FEW}(?:humiliat|yell|shout|embarrass|hates me|picks on|marked me|mock|told me off)\\w{0,3}`,
    near: TEACHER,
  },
  restGuilt: { sure: 'guilty? (?:\\w{1,10} ){0,4}(?:break|breaks|rest|resting|relax|relaxing|day off|not studying)' },
  cantSleep: { sure: 'cant (?:sleep|fall asleep|get to sleep)(?! (?:well|lately|enough))|(?:lying|still) awake' },
  embarrassment: {
    sure: 'embarrass\\w{2,4}|humiliat\\w{2,3}|mortif\\w{3,4}|(?:everyone|class|they all) laughed|laughed at me|in front of (?:everyone|the (?:whole )?class)',
  },
  plateau: {
    sure: `(?:not|isnt|arent) (?:improving|getting (?:any )?better)|no progress|plateau\\w{0,3}|getting nowhere|(?:score|grade|mark)s? ${FEW}(?:same|stuck|(?:wont|isnt|arent|not|never) (?:go|going|goes|move|moving|improve|improving))`,
  },
  rejection: {
    sure: 'didnt get in(?:to)?|rejected|rejection|(?:didnt make|cut from) the (?:team|cut|squad)|waitlisted',
  },
  result: {
    sure: `(?<!think i |thought i |thought id )(?:failed|flunked|bombed)|didnt pass|(?:bad|low|worst|terrible|awful|lowest) (?:\\w{1,8} )?(?:grade|mark|score|result)s?|got (?:an? [cdef]|[1-6]?\\d(?: ?%| percent|/\\d{2,3}))|(?:score|grade|mark)s? (?:went down|dropped|are dropping)|${TEST} ${FEW}back|lost \\w{1,5} (?:marks|points)`,
    near: 'grades?|marks|scores?|report card',
  },
  afterTest: {
    sure: `${TEST} (?:today |yesterday )?(?:went|was)|(?:messed|screwed) up ${FEW}${TEST}|(?:blanked|froze|ran out of time) (?:in|on|during)|left (?:\\w{1,10} ){0,2}blank|think i (?:failed|bombed)`,
  },
  waiting: {
    sure: 'results? (?:day|(?:come|comes|are) out|tomorrow)|waiting (?:for|on) (?:my |the )?(?:results?|decisions?)|(?:hear|heard) back|for results',
  },
  speaking: { sure: 'presentation|interview|speech|oral|audition|speaking (?:test|exam)|present in' },
  phone: {
    sure: '(?:doom ?)?scroll(?:ed|ing)?|tiktok|youtube|reels|netflix|on my phone|(?:checking|picking up) my phone|(?:played|playing) (?:video )?games|gaming',
    near: 'instagram|insta',
  },
  puttingOff: {
    sure: `procrastinat\\w{1,3}|put(?:ting)? ${FEW}off|(?:cant|couldnt) (?:(?:make|bring|get|force) myself|(?:even )?start|get started)|did nothing|got nothing done|wasted (?:the|my|all|another)|do it tomorrow|last minute|avoiding (?!me)\\w{1,10}|instead of (?:studying|revising|working|writing)`,
    near: '(?:havent|didnt) (?:even )?(?:start|started|study)|lazy',
  },
  workload: {
    sure: '(?:too|so) (?:much|many) (?:to \\w{2,8}|homework|work|things|assignments|deadlines|stuff)|deadlines|piling up|piled up|where to (?:start|begin)|not enough time|all due|swamped|cant keep up',
    near: 'homework|assignments?|due|deadline|coursework|behind',
  },
  exam: { sure: `${TEST}|(?:going to|gonna) fail|if i (?:fail|dont (?:pass|get in(?:to)?))` },
  sleep: {
    sure: '(?:cant|couldnt|didnt|not|barely|hardly|no|enough|of) (?:sleep|slept|sleeping)|insomnia|all ?-?nighter|(?:up|awake|there) (?:all night|(?:until|till|til) [1-5](?: ?am)?)|slept (?:badly|terribly|(?:for )?[1-5] hours)|[1-4] ?am|(?:fell|falling) asleep (?:in|on|at|during)',
    near: 'sleep|sleepy',
  },
  unwell: {
    sure: 'headache|migraine|fever|the flu|a cold|cramps|sore throat|covid|(?:im|i was|been|got|off|(?:feel|feeling)(?! sick)) (?:sick|ill|unwell)(?! (?:of|and tired|with (?:nerves|worry)|about|to my))',
  },
  memory: {
    sure: 'keep forgetting|dont remember (?:anything|any of)|(?:cant|couldnt|never) (?:remember|memori[sz]e)|forget (?:everything|them|it all|the)|nothing sticks|(?:wont|dont|doesnt) stick',
    near: 'vocab\\w{0,5}|flashcards|kanji|memori[sz]\\w{1,3}',
  },
  focus: {
    sure: '(?:cant|couldnt|cannot|never|hard to) (?:focus|concentrate)|distracted|zon(?:e|ed|ing) out|same (?:page|paragraph|sentence)|(?:too|so) (?:noisy|loud)',
  },
  writing: { sure: 'writers block|blank page', near: 'essay|thesis|dissertation|personal statement' },
  future: {
    sure: `my future|what (?:i want )?to do with my life|which (?:uni|university|college|major|course|subjects)|(?:choose|pick|choosing|picking|decide on) ${FEW}(?:uni|university|college|major|career|subjects)|what i want to (?:be|do|study)`,
    near: 'career|university|college|uni|major',
  },
  hardTopic: {
    sure: '(?<!if i )(?:dont|cant|didnt|do not|cannot) (?:really |even )?(?:understand|get (?!(?:to|up|out|any|much|a|an|in|into|enough|started|myself)\\b)\\w{1,14}|solve|follow|figure)|(?:makes?|making) (?:no|zero) sense|(?:doesnt|dont) make (?:any )?sense|stuck on|(?:bad|terrible|awful|useless|hopeless|suck) at|no (?:clue|idea) how (?:you|to)|over my head|struggling with',
    near: 'confus\\w{2,3}|lost|stuck|difficult|(?:so|too) hard|problems?|questions?',
  },
  book: { near: 'book|novel|reading' },
  motivation: {
    sure: '(?:no|zero|lost|lack of|any|my) motivation|unmotivated|whats the point|pointless|cant be (?:bothered|arsed)|cba|dont feel like|why (?:bother|do we even|(?:am i|im) (?:even )?(?:studying|doing|trying))|dont (?:want to|wanna) (?:study|revise|do)',
  },
};

/** A death or a divorce in a story or an essay is not the student's own. */
export const fiction =
  'character|protagonist|novel|film|movie|episode|anime|in the (?:book|story|play)|(?:book|essay|article|assembly|lesson|presentation) (?:about|on)';
