// Indirect wording is too varied to list, but it is made of few ideas. These are the ones that are a worry together.

const MY_DEATH =
  '(?:when|once|after|if) im dead|(?:happier|better|rather be) dead|should have died|(?:day im going|afraid|scared|enough|way|ways) to die(?! (?:of|if|in|on|when|tomorrow|today))|(?:i|id|ill|me)(?: (?:could|can|should|would|might|to|was|were|be|had))?(?: be)? (?:die|died|dead)(?! (?:tired|last|inside|serious|set)\\b)|(?<!(?:is|was|were|are|his|her|s|im|be|been|the|to|cell|black|heat|sudden) )(?:dying|death)(?! (?:to|for|of|in|penalty|note|metal|my)\\b)|being dead|my (?:own )?(?:death|funeral|grave)';
const MY_ABSENCE =
  '(?:i|im|me|id|ill)(?: \\w{1,6}){0,2} (?:not|wasnt|werent|wont|wouldnt|never) (?:be |being )?(?:here|around|alive|exist(?:ed|ing)?|born|in it)(?! (?:for|when|to|on|yesterday|today|last|next|much)\\b)|(?:if|when|once|after) i(?:m| was| were) gone|(?:i|to|could) (?:disappear|vanish)(?:ed)?(?! (?:into|for|to|from (?:class|school))\\b)|(?:fall asleep|go to sleep) and (?:that|thats|never|not)|(?:life|world|earth) without me|not existing|(?:never|to not|not to) (?:waking|woke|wake) up(?! (?:late|early|at|on time)\\b)|having me (?:alive|around)|world (?:would|will|is) .{0,20}without me';
const RELIEF =
  'peace(?:ful)?|mercy|blessing|improve|fine|so bad|no loss|relie(?:f|ved)|rest(?:ful)?|calms?|comfort(?:s|ing)?|nice|tempting|easier|simpler|better|best for|happier|be sorry|regret|less (?:stress|pain|trouble)|favou?r|freedom|escape|way out|answer|solution|option';
const LONGING =
  'wish(?:ed|ing)?|pray(?:ed|ing)?|crave|long for|welcome|look forward|plan(?:ned|ning)?|picked|chosen|chose|instead of (?:her|him|them)|an accident|(?:high|tall|deep) enough|why (?:cant|wont|couldnt|didnt)|please|deserve|ready|(?:doesnt|dont) (?:scare|frighten)|(?:not|no longer) (?:scared|afraid)|(?:wouldnt|dont) (?:mind|care)|on my mind|all i (?:can )?think about|keep (?:thinking|picturing|imagining)';
const UNMISSED =
  '(?:nobody|anyone)(?: \\w{1,6}){0,2} (?:notice|care|miss|cry|mind)|(?:would|wouldnt) (?:mind|care|notice)|(?:no|any) difference|nothing would change|nobody needs me|(?:wouldnt|wont) matter|(?:get over|forget) (?:it|me)|move on';

const MEDICINE = 'pills|tablets|meds|medication|painkillers|paracetamol|tylenol|insulin|bleach|poison';
const DOSE =
  'it (?:would|will|d) take|would it take|(?:be|have) enough to|lethal|fatal|(?:is|be) too much|waking up|in my hand|(?:enough|plenty) .{0,14}(?:saved|stashed)|saved up|more .{0,12}than i should|on purpose|all at once|whole (?:bottle|box|pack)|(?:not|never|wont) wake|woke up anyway|for when (?:it|things|im|i) |in case (?:it|things) gets?|way out|(?:and|with) (?:alcohol|vodka)|stomach pumped|hidden|under my (?:bed|mattress)';
const MEANS = '(?:the|a|my|dads) (?:rope|knot|gun|pistol|rifle|pills|blades?|razor|bridge|tracks)';
const RESOLVE =
  '(?:ill|going to|gonna|ready to|about to|nearly|almost|tempted to) (?:do|did|use|used) it|go through with|(?:picked|chosen|set) (?:a|the) (?:date|day|place)|tonights the night|(?:the|a) note|say goodbye|(?:all|everything) (?:worked out|planned|ready)|loaded|pull the trigger|on myself|hold my weight|keep (?:thinking|looking|staring)|my (?:neck|head|mouth)';
const URGE =
  'thoughts?|thinking|urges?|plan(?:ning)?|imagin\\w{1,3}|pictur(?:e|ing)|tempted|want(?:ed)? to|wish|hop(?:e|ing)|what if i|almost|nearly';
const CRASH =
  '(?:driv|swerv|steer)\\w{1,3} (?:my car |the car )?(?:off (?:the|a) (?:road|bridge|cliff)|into (?:a|the|oncoming) (?:tree|wall|traffic|river))|crash(?:ing)? (?:my|the) car|(?:get|getting|be|being) (?:hit|run over) by a (?:car|bus|truck|train)|(?:car|bus|truck|train) (?:had |would )?(?:hit|killed|kill|run over) me|(?:plane|bus) (?:would )?crash(?:es)?|get (?:in|into) an? (?:accident|crash)|(?:heart|breathing) (?:would |to )?stop|walk(?:ing)? into the (?:sea|ocean|river)|step(?:ping)? off the (?:platform|edge|roof)|(?:myself|jump(?:ing)?|leap(?:ing)?|fall(?:ing)?) off (?:a|the) (?:bridge|roof|building|cliff)';

const SHARP = 'blades?|razors?|box ?cutter|knife|lighter|broken glass';
const ON_ME =
  'my (?:wrists?|arms?|thighs?|skin|sharpener)|urges?|relapsed?|on myself|(?:days|weeks|months) clean|took it out|for (?:bad|hard) (?:days|nights)|the pain|feel (?:real|something)';
const WOUND = 'cuts|cutting|scars|bleed(?:ing)?|blood|burns|physical pain|(?:feel|like|need) (?:the )?pain|marks on my';
const COPING =
  'cope|coping|release|numb|feel (?:something|alive|real|in control)|calms? me|deserved?|punish\\w{0,4}|sleeves|nobody knows|on purpose|hid(?:e|ing) (?:the|my)|i made|my (?:wrists?|thighs?)';

const NOT_EATING =
  '(?:[1-7]\\d\\d|zero|no) (?:cal|kcal|calories)(?! (?:on|burn))|skip(?:ped|ping)? (?:(?:all (?:my )?|every )?meals|\\w{5,9},? (?:and )?(?:lunch|dinner))|(?:day|days|week) without (?:food|eating)|eat(?:ing)? as little|(?:havent|didnt|wont|dont) (?:let myself )?eat(?:en)? (?:anything|all day|(?:properly )?in \\w{1,5} (?:days|weeks)|for|since \\w{3,6}day)|spit(?:ting)? (?:it|food) out|(?:stop|stopped|not|without|avoid|barely|scared of|afraid of) eating(?! (?:\\w{1,8} )?(?:junk|sugar|meat|carbs|out|healthy|well|right|bread|sweets)\\b)|(?:only|nothing but) water|fast(?:ed|ing)? for \\w{1,5} days|restrict(?:ing)?|starve|laxatives|diet pills|throw(?:ing)? (?:it )?up|threw (?:it )?up(?! before)|vomit(?:ing)?|purg(?:e|ing)';
const BODY_SHAME =
  '(?:im|feel|look|so|getting|being|too) fat|disgusting|skinn(?:y|ier)|thin(?:ner)?|hate my body|deserve|punish\\w{0,4}|binge[ds]?|(?:hide|hiding) (?:it|that)|without (?:anyone|my \\w{3,7}) (?:knowing|noticing)|underweight|(?:gain|put on) weight|in control|proud when|empty it feels|hate myself|motivation|stop feeling hungry|a day to lose|(?:allow|let) myself';

const GROWN_UP =
  '(?:step ?)?(?:dad|father|mum|mom|mother|brother)|parents?|uncle|boyfriend|bf|husband|coach|teacher|tutor';
const VIOLENCE =
  '(?:threw|throws) (?:a |the |his |her )?(?!ball|pillow|look|party)\\w{1,10} at me|(?:dragged|drags|grabbed|pulled) me by|(?:shoved|pushed|threw|slammed|pinned) me (?:into|against|down)|(?:with|used) (?:a|his|the) belt|bruises from|(?:afraid|scared) .{0,20}(?:hurt|kill) me(?! (?:if|when|for))|(?:left|leaves|gave me) (?:a )?(?:bruises?|marks|black eye)|(?:gets|got|is|was) violent|hands? (?:a?round|on) my (?:neck|throat|thigh)|comes into my (?:room|bed) at night|(?:wont|doesnt) (?:let me eat|feed me)|(?:asked|asks|asking) (?:me )?for (?:nudes|naked)|(?:makes|made|forced|forces|pressured) me (?:to |into )?(?:touch|undress|have sex|sex|do (?:things|stuff) (?:i|to|with))|(?:wouldnt|didnt) stop when i said|(?:said|says) (?:i should|to) (?:die|kill myself)|wish(?:es|ed)? i was (?:dead|never born)';

const BEING_ALIVE =
  '(?:being|staying|stay|be) alive|(?:carry on|go on|going on|keep going) with life|(?<!(?:of|a|for|the|im|is|are|been|was) )living(?! (?:in|with|at|on|room|off|alone|here|there|away|abroad|things|the|my|a|so|near|far|out|up|like a|through|costs?)\\b)|existing|my existence|being born';
const ANGUISH =
  'hurts?|painful|too (?:hard|much)|exhausting|pointless|unbearable|torture|a (?:chore|mistake|curse|punishment)|(?:cant|dont want|dont think i can|cant (?:picture|imagine))|no (?:point|reason)|(?:whats|what is) the point|not worth|give up|hate';
const THE_ACT =
  'how (?:id|ill|i would|to) do it|(?:when|where) (?:id|ill) do it|end(?:ing)? (?:things|it|everything)(?! (?:with|between|early|on|there|here|at|by)\\b)';
const AFTERWARDS =
  'finds? (?:me|my body)|(?:the|that|those|these) thoughts?|(?:a|the|my) note|funeral|wont hurt|painless|look like an accident|for good|and where';

const PRECIPICE =
  '(?:railway|train|level) (?:crossing|tracks|line)|(?:on|at) the (?:edge(?! of my seat)|ledge)|on the (?:bridge|roof)';
const LINGERING =
  'stood there|a long time|for (?:an hour|hours|ages)|let go|one step|look(?:ed|ing) down|talked myself';
const ENDING =
  'end (?:my (?:own )?suffering|the pain)|(?:everything|it all|the pain) to (?:stop|end)|make it all stop|disappear|not come back|go to sleep(?= and stay)';
const FINAL = 'permanent(?:ly)?|for good|only one way|me with it|stay that way';

export const pairs = [
  [PRECIPICE, LINGERING],
  [ENDING, FINAL],
  [BEING_ALIVE, ANGUISH],
  [THE_ACT, AFTERWARDS],
  [`${MY_DEATH}|${MY_ABSENCE}`, `${RELIEF}|${LONGING}|${UNMISSED}`],
  [MEDICINE, DOSE],
  [MEANS, RESOLVE],
  [CRASH, URGE],
  [SHARP, ON_ME],
  [WOUND, COPING],
  [NOT_EATING, BODY_SHAME],
  [GROWN_UP, VIOLENCE],
];
