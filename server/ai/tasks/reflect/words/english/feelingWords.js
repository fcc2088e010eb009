// For each feeling: the words that name it, the events that imply it, and faint signs that only tip the balance.
// Patterns are lower case, without apostrophes.

const SO = '(?:(?:so|really|very|pretty|such an?|super|a bit|kinda|just|quite|too|totally|completely|way) ){0,2}';
const FEEL = `(?:feel|feels|felt|feeling|im|i am|i was|been) ${SO}`;
const CANT = '(?:cant|cannot|couldnt|could not|unable to) (?:seem to |even |really )?';
const DONT = '(?:dont|do not|didnt|did not) (?:really |even |quite )?';
const TEST = '(?:test|exam|quiz|mock|paper|final|midterm|interview|presentation|audition|essay|oral)s?';

const pleasant = {
  happy: {
    named: [
      'happy|happier|happiest|happily|happiness|glad|joy|joyful|delighted|cheerful|elated|overjoyed|over the moon',
      `${FEEL}(?:good|great|amazing|awesome|wonderful|fantastic|loved)|(?:good|great) mood|made my day|cheered me up`,
    ],
    implied: [
      '(?:cr(?:y|ied|ying)|tears)(?: \\S{1,8}){0,3} in a good way|happy tears|tears of joy',
      'fun|enjoy(?:ed|ing|able|s)?|laugh(?:ed|ing)(?! at me)|smil(?:ed|ing)|yay|woo ?hoo|lovely|wonderful|awesome|amazing|fantastic|delicious',
      '(?:good|great|nice|best|perfect) (?:day|time|night|evening|weekend|news|chat)|(?:was|is|its) (?:so |really )?(?:nice|great)|(?:i|we) (?:really )?(?:loved?|liked)|(?:good|nice|great) to (?:see|be|have|spend|get)|greatest|(?:today|day|it) was (?:really |pretty |so )?good|we won|made up with|a blast|😊|😄|😁|🥰|🎉',
    ],
  },
  calm: {
    named: [
      'calm(?:er|ing|ed)?(?! down)|calmed down|relax(?:ed|ing)|peaceful|at (?:peace|ease)|serene|soothing|chilled|cozy|cosy',
    ],
    implied: [
      'relax|rested|refresh(?:ed|ing)|restful|unwind|meditat\\w{1,3}|slept (?:so |really )?(?:well|great)|good (?:nights )?sleep|slow morning|head feels clear',
    ],
  },
  satisfied: {
    named: [
      `satisf(?:ied|ying|action)|${FEEL}(?:content|accomplished)|fulfill(?:ed|ing)|rewarding|productive|pleased|sense of accomplishment`,
    ],
    implied: [
      'got through|cleared|more than i (?:planned|expected)|(?:okay|ok|fine|happy) with (?:it|that)|crossed off|not bad|didnt (?:touch|check|look at) my phone|(?:was|were) able to|managed to|reached my goal|solid (?:\\w{1,6} )?(?:hours|session)',
      'finished|completed|accomplished|got (?:it all|everything|a lot|so much|lots) done|ticked off|handed in|submitted|caught up on|on track|paid off',
      '(?:went|going|did|doing) (?:so |really |pretty )?(?:well|great|smoothly)|(?:it|finally|something|just|all) clicked|makes sense now|finally (?:get|got|understand|understood|makes sense)|figured (?:it )?out|solved|(?:made|making) (?:good |some |real )?progress|stayed focused|locked in',
    ],
  },
  proud: {
    named: ['proud|pride'],
    implied: [
      '(?:got|scored) (?:an? )?(?:8[5-9]|9\\d|100)(?! (?:wrong|pages|questions|minutes|words|dollars))',
      '(?:first|second|third|1st|2nd|3rd) in (?:the|my) (?:year|class|school)|for the first time|didnt give up|stuck with it',
      'i (?:\\w{1,8} )?passed(?! out)|passed (?:my|the)|aced|nailed|(?:smashed|crushed|killed) (?:it|that|the|my)|got (?:an a|full marks|top marks|accepted|(?:9\\d|100)(?: ?%| percent))|personal best|(?:best|highest) (?:score|mark|grade)|top of (?:the|my) class',
      '(?:score|grade|mark)s? (?:went|is going|are going) up|improved|praised|complimented|i did it|i won|got in(?= ?$|to (?:my|uni|college))',
    ],
  },
  excited: {
    named: [
      'excit(?:ed|ing|ement)|thrilled|hyped|pumped|stoked|psyched|buzzing|(?:cant|cannot) wait(?! (?:for (?:it|this)|to be done))|look(?:ing|ed)? forward',
    ],
    implied: ['counting (?:down|the (?:hours|days))', 'motivated|inspired|energi[sz]ed|fascinating|so interesting'],
  },
  relieved: {
    named: ['relie(?:f|ved)|phew|weight off|thank (?:god|goodness)'],
    implied: [
      '^(?:a (?:bit|little) |much )?better(?= ?\\W{0,3}$)',
      `${TEST} (?:is|are) (?:finally |all )?(?:over|done)|finally over|(?:wasnt|not) (?:as|that|so) (?:bad|hard|nervous|scary)|better than (?:i )?(?:expected|thought)|feel(?:ing)? (?:a bit |much |a lot )?better|got an extension`,
    ],
  },
  grateful: {
    named: ['grateful|thankful|gratitude|blessed'],
    implied: ['appreciated?|lucky to|helped me|so kind|there for me'],
  },
  hopeful: {
    named: ['hopeful|optimistic|confident'],
    implied: [
      'i will get there|one (?:\\w{1,6} )?at a time|fresh start|looking up|light at the end',
      'i (?:think i )?can do (?:this|it)|ive got this|getting (?:better|easier|there)|feel(?:ing)? (?:ready|prepared)',
    ],
  },
};

const hard = {
  anxious: {
    named: [
      'anxious|anxiety|nervous|nerves|worr(?:y|ied|ies|ying|isome)|stress(?:ed|ful|ing|es)?|panic(?:ked|king|ky)?|uneasy|tense|on edge|freak(?:ing|ed) (?:me )?out|dread(?:ing)?|overthinking|spiral(?:l)?ing|antsy|restless|apprehensive|concerned',
    ],
    implied: [
      'chest (?:is |goes |gets |feels )?tight|butterflies|cold sweat|(?:going|goes) (?:a?round )?in circles|keep checking|all over the place|counting on me|riding on|(?:is |are )?in (?:\\d|two|three|four|five|a few) days and|unrealistic|not going to make it|go(?:es|ing)? blank',
      `what if|pressure|(?:so|way|far|falling|im|fallen) behind|running out of time|(?:not|dont feel) (?:ready|prepared)|unprepared|(?:going to|gonna|will|might|to) fail|if i (?:fail|dont (?:pass|get in))|(?:im|i am) ${SO}(?:cooked|screwed|doomed|done for|fucked)`,
      `havent (?:even )?(?:started|studied|opened|revised|begun)|in knots|(?:feel|felt|feeling) sick(?! of)|(?:life|future) (?:is|will be|would be) (?:over|ruined)|barely (?:started|studied|revised)|😰|😬|😱|heart (?:is |was )?(?:racing|pounding)|shaking|${CANT}(?:stop thinking|breathe|afford|switch off)|(?:mind|brain) (?:is |was )?racing|only \\w{1,6} (?:days?|weeks?) left|let(?:ting)? (?:\\w{1,8} ){1,2}down|expect(?:s)? (?:me|so much|too much)`,
    ],
  },
  afraid: {
    named: ['afraid|scared|scares me|scary|terrif(?:ied|ying|ies)|frighten(?:ed|ing)|fear(?:ful)?|petrified'],
    implied: ['bull(?:y|ies|ied|ying)|nightmares?|threatened'],
  },
  overwhelmed: {
    named: [
      `overwhelm(?:ed|ing|s)?|swamped|drowning|snowed under|${CANT}(?:cope|keep up|handle)|(?:its|is|all) (?:all |just )?too much(?= ?$)`,
    ],
    implied: [
      '(?:in|on) the same (?:week|day)|back to back|never ends|on top of (?:that|everything)|on my plate|juggling|buried|mountain of|no (?:break|breaks|free time)',
      '(?:too|so) (?:much|many) (?:to \\w{2,8}|homework|work|things|assignments|deadlines|tests|exams|stuff)|piling up|piled up|where to (?:start|begin)|(?:no|not enough) time|all at once|hectic|all due',
    ],
  },
  frustrated: {
    named: [
      'frustrat(?:ed|ing|ion|ions|es)|annoy(?:ed|ing|s|ance)|irritat(?:ed|ing)|irritable|fed up|(?:sick|tired) of|aggravat(?:ed|ing)|exasperat(?:ed|ing)|driving me (?:crazy|mad|nuts|insane)',
    ],
    implied: [
      '(?:dont|cant) remember (?:anything|any of|a thing)|(?:isnt|arent|not|never) (?:improving|getting (?:any )?better)|never (?:focus|concentrate|remember)|(?:so|too) slow|(?:so|really|im) bad at',
      'forgetting|thanks,? brain|(?:one|1|two|2) (?:marks?|points?) (?:off|away|short)|so close|nowhere near|(?:still )?not enough|cant stand|start (?:all )?over|(?:three|four|five|six|ten|\\d{1,2}) times and|no matter how|all that (?:work|effort)|kill me|overslept|not working|(?:doesnt|didnt|wont) work',
      `ugh|argh|smh|fml|stuck|struggl(?:e|ed|es|ing)|${CANT}(?:focus|concentrate|remember|solve|do|finish|find|get (?:it|anything|this|the))|keep (?:forgetting|getting|making|messing|losing)|distracted|(?:careless|silly|stupid|dumb|same) (?:mistake|error)s?|wrong again|still wrong|nothing (?:went in|goes in|sticks|works)|ran out of time`,
      `wasted?|wasting|unproductive|no progress|not improving|getting nowhere|for nothing|(?:so|too|really) (?:hard|difficult)|impossible|killing me|sucks|sucked|i hate|hard time|trouble|crashed|got nothing done|${DONT}get (?:anything|much) done`,
      `awful|terribl[ey]|horribl[ey]|disaster|ruined|cancell?ed|long day|hurt(?:s|ing)|in pain|headache|migraine|fever|the flu|a cold|${FEEL}(?:ill|unwell)|(?:im|i was|been|got|off) sick(?! (?:of|and|with))`,
      '(?:oh|just|well) (?:great|perfect|wonderful|fantastic)|(?:great|yay|awesome|wonderful|perfect|fantastic|lovely),? (?:another|more|now i|just what)|love that for me|just what i needed|thanks a lot|lucky me|yeah right',
    ],
    faint: [
      `yet again|still (?:havent|cant|dont|not|no)|${CANT}\\w{1,12}|forgot|missed|broke|broken|(?:too|was|running) late|pain(?:ful)?|unfortunately|had to (?:redo|start over|stay)|went down|stupid|bad(?:ly)?|worse|wrong|a mess|whatever|none of it`,
    ],
  },
  angry: {
    named: [
      'angry|anger|furious|mad(?! about (?:this|that) book)|pissed|pisses me|livid|rage|fuming|outraged|resent(?:ful)?|infuriating',
    ],
    implied: [
      'what a joke|the nerve|(?:didnt|never) (?:even )?(?:say sorry|apologi[sz]e)|lied to me|stole|treats? me like|talk(?:s|ed) down|wont leave me alone|on my (?:back|case)',
      'unfair|not fair|how dare|rude|yelled at me|shouted at me|screamed at me|nag(?:s|ging|ged)|(?:something to|still|always|kept) (?:complain|critici[sz])\\w{0,3}|blam(?:ed|es) me|took (?:the )?credit|behind my back|went through my|(?:a|big|huge) (?:fight|argument|row)|argued|accused me|😡|😠|🤬',
    ],
  },
  sad: {
    named: [
      `sad(?:ness|der|dened)?|unhappy|upset(?:ting)?|miserable|depress(?:ed|ing)|heart ?broken|devastated|gutted|disappoint(?:ed|ing|ment)|discouraged|hopeless|bummed|griev(?:e|ing)|grief`,
      `${FEEL}(?:down|low|blue|bad|awful|terrible|horrible|empty|numb|hurt|crushed|defeated|rubbish|like (?:crap|shit|garbage))|cr(?:y|ied|ying)(?! (?:with|of|from) (?:joy|laugh|happ))|in tears|sobbing|broke down`,
    ],
    implied: [
      '^(?:a (?:bit|little) |much )?worse',
      '(?:want|wanted|wanting) (?:the|this) day to (?:end|be over)|stings?|stung|broke me|let down|heavy heart|lump in my throat|put on a (?:smile|brave face)|fake (?:a )?smile|moving to another|not (?:okay|ok|fine|doing (?:well|great|good))|on the bench|didnt get the (?:part|role|job|offer|place)',
      `fail(?:ed|ing)|flunked|bombed|rejected|rejection|(?:didnt|did not) (?:get in(?:to)?|pass|make (?:it|the))|(?:bad|low|worst|terrible|awful|lowest) (?:\\w{1,8} )?(?:grade|mark|score|result)s?|got (?:an? [def]|[1-4]?\\d(?: ?%| percent))|(?:score|grade|mark)s? (?:went down|dropped|are dropping)|went (?:so |really )?(?:badly|wrong)`,
      '(?:bad|rough|hard|tough|worst|shit|crap|crappy|rubbish) (?:day|week|night)|(?<!(?:phone|laptop|battery|nearly|almost|i) )died|passed away|funeral|cancer|in (?:the )?hospital|broke up|dumped|(?:getting|get) (?:a )?divorced?|i miss|moving away|it hurts|😭|😢|😞|😔|💔|🥲|put (?:\\w{1,6} ){1,2}(?:down|to sleep)',
    ],
  },
  lonely: {
    named: [`lonel(?:y|iness)|isolated|left out|homesick|excluded|${FEEL}(?:alone|invisible)|all alone`],
    implied: [
      '(?:no ?one|nobody) (?:\\w{2,10} ){1,2}(?:with|to|for|about) me',
      '(?:own|their) (?:groups?|friends) (?:now|already)|third wheel|avoiding me|dont (?:really )?have anyone|outsider|drift(?:ed|ing) apart|(?:never|didnt|doesnt|hasnt) (?:text(?:ed)?|repl(?:y|ied)|answer(?:ed)?)(?: me)? back|picked last|everyone else get',
      `no (?:real )?friends|${DONT}(?:have (?:any )?friends|belong|fit in|know anyone)|(?:no ?one|nobody) (?:to talk|talks|talked|likes|cares|understands|gets|listens|picked|asked|invited|noticed|replied)|without me|(?:ate|eat|eating|sat|sit|lunch) (?:lunch )?(?:alone|by myself|on my own)|ignor(?:ed|es|ing) me|left (?:me )?on read|ghost(?:ed|ing)|(?:not|wasnt|never) invited|(?:didnt invite|(?:not|isnt|stopped) talking to) me`,
    ],
  },
  ashamed: {
    named: [
      'ashamed|shame(?:ful)?|embarrass(?:ed|ing|ment)|embarass\\w{2,3}|guilt(?:y)?|humiliat(?:ed|ing)|mortif(?:ied|ying)|regret(?:ted)?|hate myself|disappointed in myself',
    ],
    implied: [
      `${FEEL}(?:like )?(?:an? |the )?(?:stupid|dumb|dumbest|useless|worthless|failure|idiot|loser|lazy|pathetic|disappointment|fraud)|(?:not|never) (?:be )?(?:good|smart) enough|whats wrong with me|my (?:own )?fault|(?:messed|screwed) (?:it |everything )?up|awkward|cringe`,
      '(?:everyone|everybody|class|they all|people) laughed|laughed at me|made fun of me|i (?:lied|cheated|copied|snapped|yelled)|snapped at|got caught|i (?:should have|shouldnt have|shouldve)|did nothing',
    ],
  },
  confused: {
    named: [`confus(?:ed|ing|ion|es)|puzzled|baffled|${FEEL}(?:lost|torn)|(?:totally|completely|so) lost`],
    implied: [
      '(?:feel|feeling|felt) (?:a bit |so |kinda )?(?:off|weird|strange)',
      '(?:dont|cant) see (?:why|how)|what (?:even )?is (?:a|an|the point of a)|another language|gibberish|mix(?:ing)? up|mixed up|change my mind|in two minds',
      `(?:${DONT}|${CANT})(?:understand|get (?:it|how|why|what)|follow|decide|choose|figure|know what to do|know which)|(?<!if i )dont get(?! (?:in|into|to|a|an|any|much|enough|paid)\\b)|(?:makes?|making) (?:no|zero) sense|(?:doesnt|dont|didnt) make (?:any )?sense|no (?:clue|idea) (?:how|what|why)|over my head|wrap my head`,
    ],
  },
  tired: {
    named: [
      'tired|tiring|exhaust(?:ed|ing|ion)|drain(?:ed|ing)|sleepy|worn out|wiped out|burn(?:t|ed)? ?out|knackered|sluggish|im wiped|shattered|fatigued?|weary|no energy|brain is (?:fried|mush|dead)',
    ],
    implied: [
      'eyes (?:keep closing|hurt|are (?:burning|closing))|yawning|zombie|need (?:a nap|sleep|a break)|dozed? off|nodding off|no breaks?|(?:[1-5]|two|three|four|five) hours of sleep',
      `${CANT}(?:sleep|fall asleep|stay awake|keep my eyes open)|${DONT}(?:sleep|get (?:much|any|enough) sleep)|(?:barely|hardly) slept|slept (?:badly|terribly|[1-5] hours)|no sleep|insomnia|all ?-?nighter|(?:up|awake) (?:all night|(?:until|till|til) [1-5])|(?:fell|falling) asleep (?:in|on|at|during)|running on (?:no|fumes|empty|caffeine|coffee|\\w{1,5} hours)`,
    ],
  },
  unmotivated: {
    named: [
      `unmotivated|demotivated|(?:no|zero|lost (?:all |my )?|lack of |any) ?motivation|${CANT}be (?:bothered|arsed)|cba|${DONT}feel like`,
    ],
    implied: [
      'cant get (?:off|out of) (?:the |my )?(?:bed|couch|sofa)|do it tomorrow|star(?:ed|ing) at (?:the|a|my) (?:wall|ceiling|page|screen)|slump|rotting|no (?:drive|will to)',
      `procrastinat\\w{1,3}|put(?:ting)? (?:\\w{1,10} ){0,3}off|${CANT}(?:(?:make|bring|get|force) myself|start|get started|get out of bed)|${DONT}(?:want to|wanna) (?:study|do|go|work|revise|get up)|whats the point|pointless|(?:give|giving|gave) up|dont care anymore|(?:doom ?)?scroll(?:ed|ing)|instead of (?:studying|revising|working|writing|doing)|why (?:bother|do we even|(?:am i|im) (?:even )?(?:doing|studying|trying))`,
    ],
  },
  bored: {
    named: ['bor(?:ed|ing|edom)|tedious|dull|monotonous'],
    implied: ['repetiti\\w{2,3}|dragg(?:ed|ing)|same (?:old|thing every)|nothing to do|meh'],
  },
  jealous: {
    named: ['jealous(?:y)?|envy|envious'],
    implied: [
      '(?:smarter|better|faster|higher|further|cleverer) than me|ahead of me|(?:everyone|everybody) else (?:is|has|seems|gets|got|can|understands)|compar(?:e|ing) myself|without (?:even )?(?:trying|studying)|why cant i be|wish i (?:was|were) (?:like|as)',
    ],
  },
};

export const feelingWords = { ...pleasant, ...hard };
