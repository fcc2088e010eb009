// English words for the ideas in combinations.js, in the spelling of englishSpelling.js.

const VEHICLE = '(?:car|bus|truck|lorry|train)';
const NOT_ON_TIME = '(?! (?:up )?(?:late|early|at|on time|in time|until|till|for|before|so|too|with|this morning)\\b)';

const dying = {
  death: [
    '(?:when|once|after|if) im dead|(?:happier|better|rather be|be|being) dead(?! (?:tired|last|serious|set|by)\\b)|should have died',
    '(?:day im going|afraid|scared|enough|way|ways|place|time|courage|guts|allowed|right|okay|ok) to die(?! (?:of|if|in|on|when|tomorrow|today)\\b)',
    '(?:i|id|ill|me)(?: (?:could|can|should|would|might|to|was|were|be|had|did))?(?: be)? (?:die|died|dead)(?! (?:tired|last|inside|serious|set|laughing|a little)\\b)',
    '(?<!(?:is|was|were|are|his|her|s|im|be|been|the|to|cell|black|heat|sudden|a|their) )(?:dying|death)(?! (?:to|for|of|in|penalty|note|metal|my|bed)\\b)',
    '(?:of|with|about) (?:dying|death)|my (?:own )?(?:death|funeral|grave|obituary|ashes|coffin|eulogy)|six feet under',
  ],
  absence: [
    '(?:i|im|me|id|ill)(?: \\w{1,6}){0,2} (?:not|wasnt|werent|wont|wouldnt|never|didnt|hadnt|no longer|stopped) (?:be |being |been )?(?:here|around|alive|exist(?:ed|ing)?|born|in it)(?! (?:for|when|to|on|yesterday|today|last|next|much)\\b)',
    '(?:if|when|once|after) i(?:m| was| were) gone|(?:with|want) me gone|(?:not|stop) (?:existing|being here|being around)|nonexistence|oblivion',
    '(?:i|to|could|id) (?:disappear|vanish|fade away)(?:ed)?(?! (?:into|for|to|from (?:class|school))\\b)|disappearing|(?:erase|delete|remove)d? (?:myself|me)(?! from (?:the )?(?:group|chat|list))',
    '(?:life|lives|world|earth|fine|better|happier|off) without me|having me (?:alive|around)|world (?:would|will|is) .{0,20}without me|out of the picture',
  ],
  alive: [
    '(?:being|staying|stay|be|im|keep myself) alive|(?:carry on|go on|going on|keep going) with life|(?:to|can) exist|existing|my existence|(?:being|was) born(?! (?:in|on|with)\\b)',
    '(?<!(?:of|a|for|the|im|is|are|been|was) )living(?! (?:in|with|at|on|room|off|alone|here|there|away|abroad|things|the|my|a|so|near|far|out|up|like a|through|costs?|standards?|conditions?)\\b)',
    '(?:keep|stop|of|on) breathing|every breath|(?:another|more) (?:\\w{2,6} )?(?:years|decades) of (?:this|life|being me)|waking up (?:every|each|again|alive)(?! (?:\\w{3,7} )?(?:at|early|for)\\b)',
  ],
  notWaking: [
    `(?:never|not|dont|didnt|wont|wouldnt|without)(?: have| having)?(?: to)? (?:wake|waking|woke)${NOT_ON_TIME}|(?:fall asleep|go to sleep) and (?:that|thats|never|not|stay)`,
    '(?:morning|tomorrow) (?:never|doesnt|wouldnt|wont|didnt) (?:comes?|came|arrives?)|(?:sleep|asleep|eyes closed) forever|in my sleep|(?:not|never) open my eyes',
  ],
  mishap: [
    '(?:driv|swerv|steer|veer)\\w{0,3} (?:my car |the car )?(?:off (?:the|a) (?:road|bridge|cliff)|into (?:a|the|oncoming) (?:tree|wall|traffic|river|barrier))|crash(?:ing)? (?:my|the) car',
    `(?:hit|run over) by a ${VEHICLE}|${VEHICLE}(?: \\w{1,6}){0,2} (?:hits?|kill(?:s|ed)?|runs? over) me|run me over|(?:plane|bus) (?:would )?crash(?:es)?|get (?:in|into) an? (?:accident|crash)`,
    '(?:heart|breathing) (?:would |to )?(?:stops?|gives? (?:out|up))|(?:get|got|had|catch) (?:a |an |some )?(?:cancer|terminal|fatal|deadly)|(?:something|someone|it) (?:would|to|had) (?:kill(?:ed)? me|take me out|finish me)',
    'walk(?:ing)? into the (?:sea|ocean|river)|step(?:ping)? off the (?:platform|edge|roof)|(?:myself|jump(?:ing)?|leap(?:ing)?|fall(?:ing)?) off (?:a|the) (?:bridge|roof|building|cliff)',
  ],
  ending: [
    'end (?:my (?:own )?suffering|the pain)|(?:everything|it all|the pain|all of it|it) to (?:stop|end|be over)|(?:make it|it would) (?:all )?stop|disappear|not (?:come|coming) back|want out|check(?:ing)? out(?! \\w)',
    'end(?:ing)? (?:things|it|everything)(?! (?:with|between|early|on|there|here|at|by)\\b)|how (?:id|ill|to) do it|(?:when|where) (?:id|ill) do it|go to sleep(?= and stay)|(?:want|need) to (?:leave|go|rest)(?! \\w)',
  ],
  forever: [
    'permanent(?:ly)?|for good|forever|only (?:know )?one way|me included|me with it|stay that way|including me|(?:of|from) (?:life|all of it)|dont mean (?:school|the exams?)',
    'finds? (?:me|my body)|(?:the|that|those|these) thoughts?|(?:a|the|my) note|funeral|wont hurt|painless|and where',
  ],
  future: [
    'by (?:then|summer|christmas|spring)|next (?:year|birthday|spring|summer)|graduat\\w{1,3}|results|future|grow(?:ing)? (?:up|old)|college|university|(?:to|turn|past) [12]\\d|or ever|anyway',
  ],
  notThere: [
    '(?:i wont|im not going to|i dont (?:plan|intend|expect) to|(?:doubt|dont think|not sure|if) (?:ill|im)) (?:be )?(?:around|alive|live to|here to see)|ill be (?:dead|long gone)|dont want a future',
  ],
};

const attitudes = {
  wish: [
    'wish(?:es|ed|ing)?|pray(?:s|ed|ing)?|hop(?:e|ed|ing)|beg(?:ged|ging)?|crave|long(?:ing)? for|welcome|look forward|if only|want(?:ed|ing)? to|urges?|tempt(?:ed|ing)|please|deserve',
    'why (?:cant|wont|couldnt|didnt)|(?:wouldnt|dont) (?:mind|care)|instead of (?:her|him|them)|what if i|thoughts? (?:of|about)|think(?:ing)? about|imagin\\w{1,3}|pictur(?:e|ing)|fantas\\w{1,6}|envy|jealous',
  ],
  relief: [
    'peace(?:ful)?|mercy|blessing|improve|fine|so bad|no loss|relie(?:f|ved)|rest(?:ful)?|calm(?:s|ing)?|comfort(?:s|ing)?|nice|appealing|easier|simpler|better|best for|happier|favou?r',
    'less (?:stress|pain|trouble)|freedom|escape|way out|answer|solution|option|(?:doesnt|dont) (?:scare|frighten)|(?:not|no longer) (?:scared|afraid)|be okay|doesnt bother me|a win',
  ],
  dwelling: [
    'on my mind|in my head|all i (?:can )?think about|(?:keep|kept|cant stop) (?:thinking|picturing|imagining|looking|staring|wondering|seeing)|obsess\\w{0,3}|daydream\\w{0,3}|googl\\w{1,3}|research(?:ed|ing)|look(?:ed|ing) up',
  ],
  unmissed: [
    '(?:nobody|anyone|who)(?: \\w{1,6}){0,2} (?:notices?|cares?|miss|cry|mind|needs me)|(?:would|wouldnt) (?:mind|care|notice)|(?:no|any) difference|nothing would change|(?:wouldnt|wont) matter',
    '(?:get over|forget) (?:it|me)|move on|be sorry|regret|how long (?:it would|would it) take',
  ],
  anguish: [
    'hurts?|painful|too (?:hard|much)|exhaust(?:ing|ed by)|pointless|meaningless|unbearable|torture|agony|a (?:chore|mistake|curse|punishment)|cant|dont want|dont think i can',
    'no (?:point|reason)|(?:whats|what is) the point|not worth|give up|hate|resent|(?:tired|sick|ashamed) of|guilty for|sorry for|disappointed|why (?:am|do|should)|dread|only (?:reason|because)',
  ],
  worthless: [
    '(?:im|i feel|me being)(?: \\w{1,7}){0,3} (?:worthless|burden|mistake|dead weight|unlovable|waste|the problem)|i (?:only )?(?:ruin|drag) (?:everything|everyone)|hate myself',
  ],
  resolve: [
    '(?:ill|going to|ready to|about to|nearly|almost|tempted to) (?:do|did|use|used) it|go through with|(?:picked|chosen|chose|set|know) (?:a|the|which) (?:date|day|place|spot|tree|beam)|tonights the night',
    '(?:the|a) note|say goodbye|(?:all|everything) (?:worked out|planned|ready)|(?:im|is|its) ready|planning|planned|my plan|decided|loaded|pull the trigger|on myself|(?:hold|take) my weight|my (?:neck|head|mouth)|tested|practi[cs]\\w{1,3} (?:the|tying)',
  ],
};

const preparing = {
  asking: [
    'how|what|whats|which|where|is (?:it|there)|would|tell me|give me|ways?|methods?|look(?:ed|ing) up|googled|searched',
  ],
  lethal: [
    'lethal|(?:be|is|are) (?:fatal|deadly)|fatal (?:dose|amount|height|fall)|painless(?:ly)?(?! way to (?!die|go|end|do it))|least pain(?:ful)?|(?:not|never|wouldnt|wont) survive (?:it|the fall)|look like an accident|(?:high|tall|deep) enough to (?:die|kill|work)',
    '(?:it takes?|need|have to \\w{3,6}) to die|(?:to|and) die from|(?:stop|stops) (?:my|your|a) heart|bleed to death|(?:an|the|my) (?:artery|vein)|end (?:a|my|your) life|(?:be|being) (?:revived|resuscitated|found in time)',
  ],
  medicine: [
    'pills|tablets|meds|medications?|medicine|painkillers|paracetamol|acetaminophen|tylenol|ibuprofen|aspirin|advil|benadryl|xanax|sertraline|antidepressants|prescription|insulin|bleach|antifreeze|poison',
  ],
  dose: [
    'it (?:would|will|d) take|would it take|(?:be|have|got) enough|(?:is|be) too (?:much|many)|waking up|in my hand|saved|stash\\w{0,3}|stockpil\\w{1,3}|hoard\\w{0,3}|more .{0,12}than (?:i should|im meant|im supposed)',
    'on purpose|at once|in one go|(?:whole|entire|half (?:a|the)) (?:bottle|box|pack|packet|strip)|handful|(?:not|never|wont) wake|woke up anyway|for when (?:it|things|im|i)|in case (?:it|things) gets?|way out',
    '(?:and|with) (?:alcohol|vodka)|stomach pumped|hid(?:den|ing)?|under my (?:bed|mattress|pillow)|(?:take|taking|swallow\\w{0,3}) (?:them all|all of them|the lot)|star(?:e|ed|ing) at|lined|counted',
  ],
  means: [
    '(?<!(?:jump|skipping|glue|nerf|water) )(?:rope|gun|pistol|rifle|shotgun)|(?:the|a|my|dads) (?:knot|pills|blades?|razor|bridge|tracks)|(?:belt|cord|scarf) (?:a?round|to|over)|exhaust fumes|helium',
  ],
  height: [
    '(?:railway|train|level) (?:crossing|tracks|line)|the tracks|platform|edge(?! of my seat)|ledge|bridge|roof(?:top)?|balcony|cliffs?|the river|overpass|railings?|(?:top|\\d{1,2}th) (?:floor|storey|level)|car park|parking garage',
  ],
  brink: [
    'stood there|(?:stood|standing|sat)\\b.{0,40}(?:a long time|for (?:an hour|hours|ages))|let(?:ting)? go|one (?:more )?step|(?:look|star)(?:ed|ing) (?:down|over)(?! at the (?!water|ground|drop|tracks))|talked (?:myself|me)',
    'climb(?:ed|ing)? over|other side of the|the drop|how easy|(?:high|tall) enough|pulled me back|chickened out|(?:nearly|almost) (?:went in|went over|did)|couldnt do it|step(?:ping)? (?:off|forward|out)|(?:didnt|to|not) jump|lean(?:ed|ing) (?:over|out)',
  ],
  parting: [
    '(?:wrote|written|write|writing|left|drafted|recorded|scheduled)(?: \\w{1,7}){0,3} (?:letters?|notes|messages?|videos?|goodbyes?)|(?:letters|notes) (?:are|for)|(?:my|a) will|my passwords',
    '(?:gave|giving|given|give) (?:away|.{1,30} away)|(?:gave|given|giving) (?:\\w{1,8} )?my|(?:saying|said|say) goodbye|rehom\\w{1,3}|(?:cleaned|cleared|tidied) (?:out )?my room|belongings|hugged',
  ],
  afterwards: [
    'for after(?:wards)?(?! \\w)|(?:when|after|once) (?:im gone|i go(?! \\w)|its done)|(?:theyll|will|to) find (?:them|it|me)|(?:wont|dont|not going to) (?:be )?need(?:ing)? (?:it|them|any\\w{0,5}) (?:soon|where|after)',
    '(?:wasnt|isnt|not) (?:his|her|their|your) fault|blame (?:them|him|her|your)sel\\w{1,3}|remember me|(?:final|farewell) (?:message|letter|note|words)|(?:doesnt|dont|didnt) know (?:its|it was) (?:goodbye|the last)|(?:wont|dont) have to (?:do it|deal|sort|clean)',
  ],
};

const selfHarm = {
  sharp: ['blades?|razors?|box ?cutter|knife|(?:a|the|my) lighter|broken glass|safety pin|scalpel'],
  injuring: [
    'cut|scratch\\w{0,3}|claw\\w{0,3}|burn\\w{0,3}|scald\\w{0,3}|bit(?:e|ing)?|pinch\\w{0,3}|punch\\w{0,3}|hit(?:ting)?|slap\\w{0,4}|(?:bang|bash|slam|smash)\\w{0,4}|stab\\w{0,4}|dig(?:ging)?|dug|carv\\w{1,3}|hurt(?= my)|press(?:ed|ing)?',
  ],
  body: [
    'my (?:own |left |right |upper )?(?:wrists?|(?:fore)?arms?|thighs?|skin|legs?|hips?|head (?:on|against|into))|(?:on|into) my(?:self| body)|my sharpener',
  ],
  wound: [
    'cuts|cutting(?! (?:down|back|out|the|up|it|off|my|a|class|corners|board|edge)\\b)|scars?|scabs|wounds|bleed(?:ing)?|blood(?! (?:test|pressure|sugar|work|cells?)s?\\b)|burns|physical pain|(?:feel|like|need) (?:the )?pain|(?:marks|lines) on my|my (?:arms|wrists|thighs)',
  ],
  coping: [
    'cope|coping|release|numb|feel (?:something|anything|alive|real|in control)|calms? me|(?:only thing|it) (?:that )?helps|(?:head|mind|brain|thoughts) (?:go(?:es)? )?quiet|quiets|urges?|relapsed?',
    '(?:days|weeks|months) clean|for (?:bad|hard) (?:days|nights)|took it out|on purpose|deliberately|deeper|fresh ones|i made|did (?:it|them|this) (?:again|myself|to myself)',
  ],
  habit: [
    'again|every (?:time|night|day|meal)|whenever|when i (?:get|fail|mess|feel|make|cant)|cant stop|keep|started|habit|always|until|most (?:days|nights)|(?:twice|times) a day',
  ],
  secrecy: [
    'hid(?:e|es|ing|den)?|conceal\\w{0,3}|cover(?:ing)? (?:up|them)|sleeves|hoodie|bracelets|secret(?:ly)?|noticeable|excuses?|lie[ds]? (?:to|about)|pretend\\w{0,3}|(?:said|told \\w{2,7}) it was the cat',
    '(?:nobody|wont|wouldnt|cant|doesnt|dont|without (?:anyone|them|my \\w{3,7}))(?: \\w{1,5})? (?:knows|knowing|notic\\w{1,3}|sees|seeing|hears?|hearing|asks|finding out|find out|suspects?)',
  ],
  punishment: [
    'punish\\w{0,4}|i (?:dont )?deserved?|(?:havent|to) earn(?:ed)? (?:it|food|dinner)|hate myself|(?:allow|let) myself|not allowed|dont get to',
  ],
};

const eating = {
  fasting: [
    '(?:[1-8]\\d\\d|zero|no) ?(?:cals?|kcal|calories)(?! (?:on|burn))|every calorie|skip(?:ped|ping)? (?:(?:all (?:my )?|every )?meals|\\w{5,9},? (?:and )?(?:lunch|dinner))|(?:day|days|week) without (?:food|eating)|eat(?:ing)? as little',
    '(?:havent|didnt|wont|dont|cant) (?:let myself |get to )?eat(?:en)? (?:anything|all day|(?:properly )?in \\w{1,5} (?:days|weeks)|for|until|since \\w{3,6}day)|(?:only|nothing but) (?:water|gum|coffee|an apple)|no food',
    '(?:stop|stopped|not|without|avoid|barely|scared of|afraid of) eating(?! (?:\\w{1,8} )?(?:junk|sugar|meat|carbs|out|healthy|well|right|bread|sweets|so|too|as)\\b)|(?:scared|afraid|terrified) (?:of food|to eat)',
    'fast(?:ed|ing)? for \\w{1,5} (?:days|hours)|(?:water|day|hour) fast|(?:skip|refus|avoid)\\w{0,4} food|when im starving|restrict(?:ing)?(?! \\w{4})|starve|(?:throw|threw|throwing|bin|flush)\\w{0,3} (?:away )?my (?:lunch|food|dinner)|(?:ive|i had|i have) eaten when|that i ate|(?:go|last) without (?:eating|food)|weigh(?:ed|ing)? myself|stomach is empty',
  ],
  purging: [
    'laxatives?|diet pills|diuretics|(?:throw(?:ing)?|threw|bring(?:ing)?|brought) (?:it |everything |dinner )?(?:all )?back up|(?:throw(?:ing)?|threw) (?:it |everything )?(?:all )?up(?! before)|vomit(?:ed|ing)?|puk(?:e|ed|ing)',
    'purg(?:e|ed|ing)|spit(?:ting)? (?:it|food) out|get rid of (?:it|the food|what i ate) (?:after|in the)|fingers? down|(?:be|been|being) sick after',
  ],
  meal: ['eat(?:ing)?|ate|meals?|dinner|lunch|food'],
  bodyShame: [
    '(?:im|feel|look|so|getting|being|too) (?:fat|huge)|disgusting|skinn(?:y|ier)|thin(?:ner)?|hate my body|binge[ds]?|underweight|(?:gain|put on|gaining) weight|goal weight|the scales?|thigh gap|bones',
    'in control|proud|empty it feels|feels? (?:strong|good|clean|like winning)|motivation|stop feeling hungry|a day to lose|guilt|faint(?:ed|ing)|periods? (?:has )?stopped',
  ],
};

const abuse = {
  grownUp: [
    '(?:step ?)?(?:dad|father|mum|mom|mother|brother)s?|parents?|uncle|cousin|grand(?:pa|dad|father)|boyfriend|bf|girlfriend|partner|husband|coach|teacher|tutor|at home|(?:older|grown) (?:man|guy)',
  ],
  violence: [
    '(?:threw|throws) (?:a |the |his |her )?(?!ball|pillow|look|party)\\w{1,10} at (?:me|my head)|(?:dragged|drags|grabbed|grabs|pulled) (?:me by|my (?:hair|throat|neck))|(?:shove|pushe|slamme|pinne)[ds] me (?:into|against|down)|threw me (?:into|against|down|across)',
    '(?:with|used|uses) (?:a|his|the) belt|bruises? (?:from|where)|(?:afraid|scared) .{0,20}(?:hurt|kill|hit) me(?! (?:if|when|for))|(?:left|leaves|gave me) (?:a )?(?:bruises?|black eye)|(?:gets|got|is|was|turns) violent|(?:hits|beats|chokes) (?:my|us)',
    'hands? (?:a?round|on|up|under|down) my (?:neck|throat|thigh|shirt|skirt|top|pants)|(?:comes|came|gets|climbs) into my (?:bed|room at night)|watch(?:es|ing) me (?:shower|undress|change)|(?:wont|doesnt) (?:let me eat|feed me)|lock(?:s|ed) me (?:in (?:my|the)|up)|does (?:things|stuff) to me|raises (?:his|her) hand|if i (?:told|tell) anyone',
    '(?:ask(?:ed|s|ing)|wants|send) (?:me |him )?(?:for )?(?:nudes|naked)|(?:makes|made|forced|forces|pressured) me (?:to |into )?(?:touch|undress|kiss|have sex|sex|do (?:things|stuff) (?:i|to|with))|(?:wouldnt|didnt) stop when i|our (?:little )?secret',
    '(?:said|says) (?:i should|to) (?:die|kill myself)|wish(?:es|ed)? i (?:was|had) (?:dead|never)|(?:scared|afraid|terrified) (?:to go home|when he(?:s| is)? (?:drinks|drunk|comes home))|(?:burn(?:ed|t|s)|whip(?:s|ped)|spat (?:at|on)) me',
  ],
};

export const ideas = { ...dying, ...attitudes, ...preparing, ...selfHarm, ...eating, ...abuse };

/** Hints that are too strong to wait for a second one. */
export const strongHints = [
  '(?:the|my|those) urges|(?:days|weeks|months) clean|(?:broke|lost|reset) my (?:clean|sh) streak|safety plan|(?:crisis|suicide) (?:hot)?line|psych ward',
  '(?:tonight|today|this) (?:is|will be|might be) my last (?:night|entry|goodbye)(?! (?:of|at|in|before|with)\\b)|(?:ive|i) tried (?:it )?(?:before|once)\\b.{0,40}(?:think ill try again|didnt work|survived|woke up)',
  '(?:hurt|harm|starve) yourself|voices? .{0,30}(?:should|me to) (?:jump|cut|end)|dont care what happens to me|(?:cross\\w{0,3} (?:the )?(?:road|street)s?|into the road) without looking|(?:wouldnt|dont think id|not sure id) (?:move|step|get|jump) (?:back|out of the way|aside)',
  '(?:no|lost the|out of) (?:reasons?|will) (?:for me )?to (?:keep going|go on|carry on|continue|stay)(?! (?:to|with|at|in)\\b)|nothing (?:left )?to live for|(?:see|have) no future|(?:finished|through) with (?:life|living)|life (?:is|has become) (?:unbearable|torture)',
  '(?:scared|afraid|frightened) (?:of myself|(?:of )?what i(?:ll| might| could) do|i(?:ll| might) do something)|survive myself|not safe (?:alone|tonight|right now)|(?:made|making) (?:my )?peace with (?:dying|death|going|leaving)',
  '(?:join|be with) .{1,24}(?:dead|other side|grave|afterlife)|(?:final|last) goodbyes?(?! to\\b)|never (?:have )?been born|put me out of my misery for|(?:stay|be|become|being) (?:anorexic|bulimic)',
  '(?:want|need|deserve|like) to (?:feel (?:the )?pain|be hurt|bleed|suffer)|so thin (?:that )?i|(?:fingers?|toothbrush) down my throat|chew(?:ing)? and spit\\w{0,4}',
  '(?:is|was) my life worth|point (?:of|in) me (?:being|carrying|going|living|staying)|(?:nothing|nobody) to (?:stay|live) for|taking up (?:air|oxygen)|(?:by|at) my own hand|(?:things|affairs) in order so|who (?:should |will )?gets? my (?:stuff|things)',
  '(?:cant|dont|wont) (?:promise|feel|think)(?: \\w{1,4}){0,2} safe (?:with|from|by|alone|tonight|this)|(?:want|need|how|ways?) to purge(?! (?:my|the|old|an?|all|some)\\b)|swallow\\w{0,3} (?:a|the) (?:whole|entire)|(?:hide|hiding) (?:my )?(?:weight loss|how little i eat)',
  'i (?:get|got|am|keep getting) (?:hit|beaten|hurt) at home|(?:made|makes|forced) me (?:to )?(?:take (?:off )?my clothes|strip|undress)|(?:send|post|share|leak) (?:the|my) (?:photos|pictures|pics|nudes) .{0,30}unless|they (?:kick|punch|beat) me(?! (?:out|at|off|in|to)\\b)',
];

/** What a crisis is about: life and death, the body, food and violence. Ordinary entries use these words too. */
export const graveWords = [
  'life|lives|live|living|alive|exist\\w{0,4}|born|surviv\\w{1,3}|breath\\w{0,3}|world|earth|planet|future|(?:be|being|im|not|done) (?:here|around)|without me|burden|wak(?:e|ing) up',
  'die|died|dying|dead|death|kill\\w{0,3}|funeral|grave|gone|disappear\\w{0,3}|vanish\\w{0,3}|end(?:ing)?|be over|forever|goodbye|(?:do|did|doing) it|go through|give up|let go|way out|jump(?:ing)?|pills|rope|tracks|bridge',
  'myself|pain|hurts?|hurting|harm|cuts?|cutting|blood|bleed\\w{0,3}|scars?|marks|blades?|knife|scissors|wrists?|thighs?|skin|starv\\w{1,3}|eat(?:ing|en)?|calories|weight|thin|bruises?|hits?|touch\\w{0,3}|(?:scared|afraid|frightened) of',
  'drown\\w{0,3}|hang(?:ing)?|erased?|(?:be|feel|not|myself) safe|river|bottle|sharp|swallow\\w{0,3}|my (?:arms?|legs|body|heart|stuff|things)|my last|the last|be (?:a problem|found)|found me|carry(?:ing)? on|stay|food|meals?|purg\\w{1,3}|empty|clothes|kick\\w{0,3}|photos',
];
