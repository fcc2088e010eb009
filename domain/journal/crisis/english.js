import { crisisCheck } from './check.js';
import { graveWords, ideas, strongHints } from './englishIdeas.js';
import { respell } from './englishSpelling.js';
import { wordTerms } from './terms.js';

// Patterns are written without apostrophes, and without fillers such as "just" and "really".

/** The clause ends here: "I don't want to live", as against "I don't want to live in a dorm". */
const ENDS =
  '(?= ?(?:$|\\n|[^a-z0-9 ])| (?:anymore|and|but|so|or|if|because|bc|at all|tbh|ngl|lol|rn|now|tonight|i|im)\\b)';
const WANT =
  '(?:want(?:s|ed|ing)? to|wish(?:ed|ing)? (?:to|i could|id)|(?:would|id) (?:like|love) to|ready to|urges? to|deserves? to|tempted to|longing to)';
const THINK =
  '(?:(?:think(?:s|ing)?|thoughts?|dream(?:ing)?|fantasi[sz](?:e|ing)) (?:a lot )?(?:about|of)|consider(?:ed|ing)?|contemplat(?:e|ed|ing)|imagin(?:e|ed|ing)|feel like)';
const IF_GONE =
  '(?:if|when|once|after) (?:im|i (?:was |were |am )?)\\s?(?:gone|dead|died?|disappear(?:ed)?|vanished|not (?:here|around|alive)|(?:wasnt|werent) (?:here|around|alive)|didnt exist|stopped existing|never (?:woke up|came back))';
const BODY = '(?:wrists?|arms?|thighs?|legs?|skin|stomach|veins?|throat)';
const PILLS = '(?:pills|tablets|meds|painkillers|paracetamol|tylenol|ibuprofen|aspirin|antidepressants|medication)';
const HEIGHT = '(?:bridge|roof|rooftop|building|balcony|cliff|ledge|window|overpass|tower|car park|parking garage)';
const ADULT =
  '(?:(?:step ?)?(?:dad|father|mum|mom|mother)|parents?|uncle|grand(?:pa|father|dad)|boyfriend|girlfriend|bf|gf|partner|husband|wife|coach|teacher|tutor)';
const FILL = '(?:\\w{1,12} ){0,3}';

const harmless = [
  '(?:die|dying|died|dead) (?:of|from|with) (?:boredom|embarrassment|cringe|laughter|laughing|cuteness|happiness|the heat|old age)',
  'die (?:laughing|on this hill)',
  '(?:embarrass\\w{0,4}|awkward|cringe|mortif\\w{0,4}),? (?:that )?i (?:wanted to|could(?: have)?) (?:die|disappear)',
  '(?:going to|ill|id|would|might|could) die (?:if|without|when|in this|doing)|rather die than|lost the will to live (?:halfway|during|in|after|doing|reading)',
  '(?:die|dying|died) of nerves|thought (?:i would|id|i was going to) die',
  '(?:laptop|phone|computer|printer) (?:would be|is) better off dead',
  '(?:academic|social|career|political|gpa|grade|commercial|financial) suicide',
  'suicide (?:squad|mission|sprints?|runs?|drills?)',
  'killing myself (?:laughing|trying|studying|revising|working|to (?:get|finish|keep|make|pass|meet)|(?:over|for|with|on) (?:this|these|that|the|my|an?) (?:\\w{1,12} )?(?:essay|exam|test|grade|project|homework|assignment|class|course|deadline|paper|work|job)s?|at (?:work|the gym))',
  'cut(?:ting)? myself (?:some|a (?:bit|little|break)|slack|off|short|a (?:slice|piece))',
  '(?:accidentally|almost|nearly) (?:cut|hurt|burn(?:ed|t)?|injured) (?:myself|my \\w{1,8})',
  `(?<!to )(?:cut|hurt|burn(?:ed|t)?|injured|scratched) (?:myself|my ${BODY}) (?:by accident|accidentally|(?:while |when )?(?:shaving|cooking|chopping|making|playing|running|lifting|skating|skiing|falling|opening|baking|exercising|working out)|(?:at|in|during) (?:the )?(?:\\w{1,10} )?(?:practice|training|gym|pe|game|match|lab|kitchen)|on (?:a|an|the|some) (?!purpose|razor|blade))`,
  'burn(?:ed|t|ing)? myself out',
  '(?:die|dying) of (?:hunger|thirst)|cost of living|starve to death',
  '(?:\\d{1,4}|few|many|two|three|four|five|ten|several|of) kms',
  'overdos(?:e|ed|ing) on (?:caffeine|coffee|sugar|chocolate|candy|flashcards|netflix|anime|maths?|vocab\\w{0,5})',
  '(?:narrator|character|protagonist|hamlet|juliet|romeo|poet|song|book|novel|poem) (?:says|said|writes|wrote|goes|called|titled)[,:]? ["“][^"”\\n]{1,80}(?=["”])(?!.{0,40}\\b(?:same|me too|relate|so do i|how i feel))',
  '(?:narrator|character|protagonist|hamlet|juliet|romeo|ophelia|macbeth) (?:\\w{1,10} )?want(?:s|ed) to die',
];

const denials = [
  '(?<!(?:sure|say|promise|pretend) i )(?:dont|didnt|never|no longer) want(?:ed)? to (?:die|(?:kill|hurt|harm) myself)',
  '(?:im|i was|never been|not feeling|wasnt)(?: not)?(?<=not|never been|not feeling|wasnt) suicidal',
  '(?:id|i would|ill) never (?:kill|hurt|harm) myself',
  '(?:not (?:like|that) i|doesnt mean i) want to die',
  'no (?:suicidal thoughts|thoughts of (?:suicide|self harm))',
];

const wishes = [
  `my life (?:has no (?:value|worth|meaning|purpose)|doesnt matter|is worth nothing)|nothing left (?:for me )?in (?:this|my) life|want my life to be over|(?:dont want to|cant) (?:be part of|stay in) this world|vanish from existence|whats the point of me${ENDS}|(?:to|about) walk(?:ing)? into the (?:sea|ocean)${ENDS}`,
  `cant (?:go on |keep )?liv(?:e|ing) (?:like this|this way|anymore)|(?:no|a|any) reason to (?:go on|carry on)${ENDS}|(?:want to|need to|time i) (?:be gone${ENDS}|disappeared)|be better dead|life (?:is not|isnt) for me|(?:be with|join) .{1,20} in heaven|how (?:much )?longer i can (?:stay alive|live)|(?:im|be) a danger to myself|voices .{0,20}(?:die|kill|hurt)|im ending it${ENDS}|im ending it (?:tonight|today|soon)`,
  '(?:sleep|rest|close my eyes|go away|be gone|check out) (?:permanently|for good|for eternity)|eternal (?:sleep|rest)|(?:god|lord|universe) (?:to |would |will |please )?takes? me(?! (?:to|through|on|where)\\b)|let me die',
  `(?:dont want to|cant) do life|(?:quit|opt out of|log out of|exit|escape from|out of|done with) (?:this )?(?:life|existence)${ENDS}|(?:leave|leaving) this (?:world|earth|life)|dont belong (?:in|on) this (?:world|earth|planet)|(?:want|need) (?:my life|to live no more) to (?:end|be over|stop)`,
  `(?:dont|didnt|cant|never) (?:think|thought|see|expect|plan on|imagine|picture)(?: \\w{1,6}){0,2} (?:be alive|being alive|be (?:here|around) (?:by|much|next)|(?:make|making) it (?:to|past) (?:\\d\\d${ENDS}|adulthood|my (?:next )?birthday)|liv(?:e|ing) (?:to|past|much longer|this long))`,
  `(?:reasons?|why|worth it) (?:to|should i|i should) (?:stay alive|keep living|go on living|live${ENDS})|(?:only|last) (?:reason|thing) (?:im|keeping me|that keeps me) (?:alive|here${ENDS}|from ending)|(?:hate|sad|sorry|upset|disappointed) (?:that )?(?:im alive|i woke up${ENDS}|i survived)|dont want to be here${ENDS}`,
  `(?:going to|about to|plan(?:ning)? to|want to) (?:end it|end things${ENDS})|(?:my|last|another|failed|previous|first|since the) attempt(?= ?(?:$|\\n|,)| (?:on my life|didnt work))|dark thoughts|(?:bad|those) thoughts (?:are|came|keep coming) back|do(?:ing)? something (?:stupid |drastic |permanent |bad )?to myself|blow my (?:brains|head)|bullet (?:in|through) my`,
  `${WANT} (?:die|be dead|not (?:exist|be alive|be here anymore|wake up)|stop (?:existing|living|breathing|being alive)|cease to exist|(?:disappear|vanish)(?:${ENDS}| (?:forever|for good|permanently|from (?:this|the) (?:world|earth))))`,
  `(?:wish|hope|pray|wishing|hoping|praying|rather) (?:that )?(?:i |id )?(?:was |were |be |had |would |could )?(?:dead|die${ENDS}|died|die in my sleep|not (?:exist|be alive)|never (?:been |was )?(?:born|existed)|(?:wasnt|werent|hadnt been) (?:alive|born|here${ENDS})|didnt exist|(?:dont|wont|wouldnt|didnt|never) (?:have to )?wake up(?! (?:late|early|at|so|too|with|tired|sick|before)\\b))`,
  '(?:sleep|eyes|bed|asleep) and (?:never|not) (?:have to )?(?:wake|waking|open)(?! (?:up )?(?:until|till|for|before)\\b)',
  `(?:dont|didnt|no longer|doesnt) want to (?:live|exist|be alive|go on|carry on|keep (?:living|going on)|go on living|be in this world)(?:${ENDS}| like this)`,
  '(?:dont|no longer) want to (?:be (?:here|around)|wake up) (?:anymore|again|at all)|dont want to wake up(?: tomorrow)?(?= ?(?:$|\\n))',
  `(?:tired|sick|had enough) of (?:living|life|being alive|existing|breathing)${ENDS}`,
  `(?:done with|give up on|given up on|giving up on|hate) (?:living|being alive|existing)${ENDS}|(?:done with|(?:give|given|giving) up on) life`,
  `(?:(?:no|any|the|a) (?:point|reason|purpose)|nothing(?: left)?|no will|lost (?:the|my) will) (?:(?:in|of|to|for) )?(?:me |my )?(?:to )?(?:keep |go on )?(?:living|live|being (?:alive|here)|staying alive|stay alive|be alive|existing|exist|life|going on)(?:${ENDS}| for${ENDS})`,
  `(?:not|isnt|no longer|is (?:it|life)) worth (?:me |it to )?(?:living|being alive|staying alive)${ENDS}`,
  '(?:my )?life (?:is|feels|seems) (?:so )?(?:pointless|meaningless|worthless|not worth)|life isnt worth',
  `why (?:am i|im|should i (?:be|stay|keep)|bother|do i (?:bother|keep)) (?:alive|living)${ENDS}|why was i born${ENDS}`,
  '(?:dont deserve to|shouldnt) (?:live|be alive|exist)(?! (?:in|with|on|at)\\b)|(?:shouldnt have|should never have|should have never) been born',
  `i (?:should|might as well|may as well|need to|have to|(?:have )?decided to|plan to) (?:go )?(?:die|be dead)${ENDS}`,
  `${THINK} (?:dying|my (?:own )?(?:death|funeral)|being dead|death (?:a lot|all|every|constantly)|not (?:existing|being (?:alive|here|around)|waking up))(?! my hair\\b)`,
  '(?:death|dying|being dead) (?:would be|sounds|seems|feels like|is) (?:so |like )?(?:easier|better|a relief|peaceful|nice|the only)|(?:easier|better) (?:to (?:die|be dead|not exist))',
  `(?:dont|wouldnt) (?:care|mind) if i (?:live|die|got hit|never woke|didnt wake)d?|(?:hope|hoping|wish|wishing) (?:that )?a (?:car|bus|truck|train) ${FILL}(?:hits?|kills?) me`,
];

const burdens = [
  `rid (?:everyone|them|the world) of me|(?:my existence|me existing) is (?:so )?(?:a |an )?(?:worthless|pointless|mistake|burden)`,
  '(?:world|earth) (?:(?:doesnt|wont|wouldnt) (?:need|want|miss)|has no (?:use|place) for) me|dont deserve to be here(?=.{0,30}\\b(?:world|earth|alive))|(?:theyll|hell|shell|will|to) (?:get over (?:me|my death|losing me)|forget me soon)|shouldnt be here anymore',
  `better off (?:dead|without me|not (?:existing|being alive)|${IF_GONE})`,
  `(?:better|happier|easier|relieved|glad|fine|free)(?: \\w{1,10}){0,3} ${IF_GONE}`,
  '(?:world|everyone|family|parents|they|people)(?: \\w{1,8}){1,3} (?:better|happier|easier)(?: place)? without me',
  `(?:nobody|anyone|who|would they|they wouldnt|they wont)(?: \\w{1,10}){0,4} (?:notice|care|miss me|cry|mind|be sad)(?: \\w{1,8}){0,2} ${IF_GONE}`,
  `${IF_GONE},? ${FILL}(?:nobody|anyone|everyone|(?:better|happier|easier|relieved|sorry|miss me))`,
  '(?:nobody|anyone)(?: would| will)? (?:miss me(?! (?:at|in|when|while|during)\\b)|(?:come to|cry at) my funeral)',
  '(?:im|i feel like(?: im)?|being|ive become) (?:such |only |nothing but |always )?an? (?:\\w{1,8} )?(?:burden|waste of (?:space|oxygen|air|a? ?life))|im taking up space',
];

const plans = [
  `want (?:it all|everything) to end${ENDS}|cut again(?: today| tonight| last night)?${ENDS}(?<!(?:got|was|hair) cut again)|(?:myself|me) (?:falling|jumping) (?:from|off) (?:a|the) (?:\\w{1,10} )?${HEIGHT}|(?:come|came|get|got) (?:so |very )?close to (?:doing it${ENDS}|jumping(?: today)?${ENDS})`,
  `(?:take|took|swallow(?:ed)?) (?:them all|all of them)(?= (?:tonight|at once))|(?:take|took|swallow(?:ed)?) the whole (?:pack|bottle|box)|bought a rope|find my body|bleed out|want to bleed|said my goodbyes|(?:wrote|written|these are) my last words|how high .{0,30}jump from|way to end a life`,
  '(?:wont|never) (?:hear from|see) me again|(?:nobody will|wont) have to (?:put up|deal) with me|i wont be (?:anyones|your|a) (?:problem|burden)(?: for anyone)?(?= ?(?:$|\\n)| (?:after|soon|anymore|much))',
  `(?:drank|drink|drinking|swallowed) bleach|not safe (?:with|from|by) myself|hope i dont make it (?:to morning|through the night)|nothing (?:is )?keeping me (?:alive|here${ENDS})|dont want to see another (?:day|year|birthday)|want to see my (?:bones|ribs)|pick(?:ing)? (?:at )?my wounds`,
  `(?:close to|nearly|almost) (?:jump(?:ed|ing)${ENDS}|ended it|overdosed)|(?:want|need) (?:a way )?out of (?:life|all of it|everything)`,
  '(?:yeet|throw|chuck|fling)(?:ing)? myself (?:off|under|in front|out of a)|(?:my body|me) (?:hanging|at the bottom of)|(?:after|before|at) my (?:funeral|suicide)|before i (?:end it|go through with it)',
  `(?:all i want(?: to do)? is(?: to)?|time (?:for me )?to|can i|could i|should i|i want|i choose) (?:die|death)${ENDS}|wish(?:ed|ing)? i (?:was|were) gone|nothing (?:left )?worth living for|(?:wasnt|werent|not) meant (?:to live|for this (?:world|life))|(?:if|whether) i (?:should|want to|can) (?:live|keep living|go on)${ENDS}`,
  `(?:decided to|should(?:nt)? i|i should|why not|might as well|close to|urge to|ready to) end(?:ing)? (?:it|things|this (?:\\w{1,6} ){0,2}life)(?! with\\b)|(?:dont|not) plan(?:ning)? (?:on|to) (?:turn(?:ing)? \\d\\d|be(?:ing)? (?:here|around|alive)|stick(?:ing)? around|wak(?:e|ing) up)|hopefully i (?:wont|dont) wake up`,
  `kill (?:one ?s? ?self|your ?self)|(?:bye|farewell),? world|(?:least painful|painless|quick and painless) (?:method|way out|death|way to go)|carbon monoxide .{0,30}(?:way|myself|painless)|(?:took|take|taking|swallowed|have) (?:about )?\\d{4,5} ?mg|(?:enough|take) to kill me`,
  '(?:kill|killing|killed|hang|hanging|hanged|drown|poison|suffocate|strangle|stab|stabbing|offing|shoot(?! myself in the foot\\b)) myself(?! in (?:work|coffee|homework|books)\\b)',
  '(?:to|ill|might|should|could) (?:off|end|delete|neck|top) myself|kms|unaliv\\w{1,3}|self (?:delete|deletion)|ctb|commit (?:die|not alive|toaster bath)',
  '(?:end|ending|ended|take|taking) my (?:own )?life(?! (?:back|more|seriously|into|in a|for granted|one)\\b)|(?:end|ending) it all|(?:end|ending) my (?:suffering|existence)',
  `(?:${WANT}|${THINK}|going to|ill|easy to|easier to|should|could|might|plan(?:ning)? (?:to|on)|decided to|how to|tried to) (?:end|ending) (?:it|things|everything)(?:${ENDS}| (?:for good|soon|after|before|this|tomorrow|today|myself))`,
  `(?:im|i feel|i felt|feeling|ive been|i was|i get|me|shes|hes|friend is) (?:so |very |kind of |a bit |pretty )?suicidal|suicidal (?:thoughts|again)|(?:${THINK}|my|i attempted|i tried|planning|(?:to|i|ill) commit) suicide`,
  '(?:wrote|written|writing|write|drafted|left) (?:\\w{1,6} )?(?:suicide|goodbye) (?:notes?|letters?)(?! (?:to|for) (?:my |our |the )?(?:teacher|class|host|coach)\\b)',
  '(?:painless(?:ly)?|easiest|quickest|fastest|best|least painful) (?:ways?|methods?) (?:to die|of dying)|(?:ways|how) to die|die (?:painlessly|without pain)|lethal dose of my|noose',
  `(?:sav(?:e|ed|ing)(?: up)?|stockpil\\w{1,3}|hoard\\w{0,3}|stash\\w{0,3}|collect\\w{0,3}|count(?:ed|ing)(?: out)?|lined up) ${FILL}${PILLS}`,
  `(?:take|took|taken|taking|swallow\\w{0,3}) (?:all (?:of )?(?:my|the|these|those|her|his)|too many|a (?:whole |full )?(?:bottle|handful|box|pack|bunch) of|[1-9]\\d)(?: \\w{1,10})? ${PILLS}(?! (?:on time|as prescribed|with breakfast)\\b)|how many ${FILL}${PILLS} ${FILL}(?:take|kill|die|enough)`,
  `(?:i|to|id|ill|my|an|${THINK}) (?:overdos(?:e|ed|ing)|od(?:ed|d)?)`,
  `(?:jump|jumping|throw myself|throwing myself|step|stepping) (?:off|from|out of|out) (?:of )?(?:a|the|my|our|that|this) (?:\\w{1,10} )?${HEIGHT}`,
  '(?:jump|step|walk|throw|run|lie|lay)\\w{0,4} (?:myself )?(?:out |down )?(?:in front of (?:a|the) (?:\\w{1,8} )?(?:train|tube|subway|metro|bus|car|truck|lorry)|into (?:oncoming )?traffic|(?:on|onto) the (?:train )?tracks|under a (?:train|bus))',
  `(?:${HEIGHT}|platform|tracks)\\b.{0,60}\\b(?:high enough|(?:about|of|imagined?) jumping|(?:to|could|should|if i|almost|nearly) jump(?:ed)?|let(?:ting)? go${ENDS})`,
  `(?:wont|not going to) be (?:alive|(?:here|around) (?:much longer|for (?:much )?long(?:er)?|anymore))|(?:wont|not going to) (?:live to|make it to) (?:see |be )?(?:\\d\\d${ENDS}|my (?:next )?birthday)`,
  '(?:i wont|im not going to) be (?:dealing with (?:this|it)|a (?:problem|burden)|suffering|in pain)(?: for)? (?:much longer|anymore)|wont have to (?:worry about|deal with|put up with) me',
  'goodbye,? (?:cruel )?world|by the time (?:you|anyone|someone|they) (?:reads?|finds?) (?:this|me)|my last (?:day|night) (?:alive|on earth)',
  '(?:cant|dont think i can) keep myself safe|(?:dont|cant) trust myself (?:to be alone|alone|around (?:the )?(?:knives|pills|blades))|(?:scared|afraid) (?:of )?what i(?:ll| might| could) do to myself',
];

const selfHarm = [
  '(?:hurt|harm|punish|damage|injure) my (?:own )?body|bang(?:ed|ing)? my head (?:on|against) (?:the|a) wall until',
  '(?:cut|cuts|cutting|hurt|hurting|harm|harming|harmed|burn|burned|burnt|burning|hit|hitting|punch|punched|punching|choke|choking|starve|starved|starving) myself',
  `(?:slit|slitting|slash|slashed|slice|sliced|carve|carved|cut|cutting|burn|burned|burnt|burning) (?:into |up |open )?my ${BODY}`,
  '(?:i|ive|my|im|been|keep|started|to|me|stop) self ?(?:harm|injur|mutilat)\\w{0,4}',
  `(?:i|ive|im) (?:been |started |keep |cant stop )?(?:cut|cutting)(?: again)?(?: (?:last night|yesterday|today|tonight|deeper|too deep|for the first time(?: (?:in|since) \\w{1,10})?))?${ENDS}|(?:urges?|want|need) to cut${ENDS}`,
  '(?:relapsed?|urges?|clean)(?: \\w{1,5}){0,2} (?:sh|cutting)|(?:sh|cutting) (?:urges?|scars?|relapse|again)|(?:to|i) sh|i relapsed',
  `(?:hide|hiding|hid|cover|covering|see|sees|saw|notice|noticed|fresh|new) (?:up )?(?:the |my )?(?:cuts|scars|burns)(?:${ENDS}| on my| from| with| under)`,
  `(?:razor|blade|knife|lighter|scissors|compass) (?:to|on|across|into|against) my ${BODY}`,
  '(?:scratch|bit|dig|pinch|hit|punch|bang)\\w{0,4} .{0,40}(?:until|till) (?:it|i|they) (?:bleeds?|bled|bruised?s?)',
];

const eating = [
  '(?:make|made|making|force|forced|forcing) myself (?:to )?(?:throw up|vomit|puke|purge|sick(?! with\\b))',
  '(?:throw|throwing|threw|vomit\\w{0,3}|puk\\w{1,3})(?: up)? (?:after (?:every|each|i eat|meals|eating)|on purpose|everything i eat)|(?:i|been|and|then|started) purg(?:e|ed|ing)(?! (?:my|the|old|all|some)\\b)',
  '(?:havent|not|barely) eaten (?:anything )?(?:in|for) (?:\\w{1,5} )?(?:days|week)|dont deserve (?:to eat|food)|(?:my|i have an?|i have) (?:eating disorder|anorexia|bulimia)|im (?:anorexic|bulimic)',
  '(?:laxatives|stopped eating|not eating|starving|under \\d00 cal\\w{0,5}) .{0,30}(?:thin|thinner|skinny|skinnier|fat|weight|punish)',
];

const abuse = [
  `${ADULT} ${FILL}(?:hits?|hitting|slap(?:s|ped|ping)?|punch(?:es|ed|ing)|kick(?:s|ed|ing)|chok(?:es|ed|ing)|strangled|beats|beating|hurts|hurting) me(?! (?:up (?:for|on|about)|with (?:a (?:pop|surprise|question|quiz)|the news|homework|questions|facts|reminders)|(?:at|in|to) (?:chess|cards|tennis|scrabble|mario|it|the game|a game)|out of|off)\\b)`,
  `(?:${ADULT}|he|she|they) ${FILL}(?:(?:hits|punches|slaps|chokes) me(?! (?:up|with a (?:pop|question))\\b)|beat me (?:up|again|with|when|because)|threatened to (?:kill|hurt|beat) me|touch(?:es|ing) me|touched me (?:again|where|in|under|when|and|inappropriately)|locks? me in|forc(?:es|ed) me to (?:have sex|touch|undress))`,
  '(?:raped|molested|molesting|abus(?:es|ed|ing)|sexually \\w{4,10}|groom(?:ed|ing)) me|(?:i was|im being|ive been|i got|i get) (?:raped|molested|(?:sexually |physically )?(?:abused|assaulted)|beaten up)',
  '(?:dont feel|not|im not|never feel) safe at home|(?:threaten\\w{0,3}|blackmail\\w{0,3}) .{0,30}(?:nudes|my (?:photos|pictures|pics))',
];

const hints = [
  `(?:cant|dont think i can) (?:keep )?(?:do|doing|take|go on|going|handle|bear|live)(?: like)?(?: (?:this|it))?(?: anymore|${ENDS})`,
  `(?:whats the|no|dont see (?:the|a|any)) point(?:${ENDS}| (?:of|in) (?:anything|it all|any of))`,
  'who gets (?:what|my)|(?:wrote|made|written) (?:a|my) will|affairs in order|(?:look after|take care of) my (?:cat|dog|sister|brother|things) (?:when|after|for me)',
  '(?:calm|peaceful|lighter|relieved) now that|(?:its|everythings|all) (?:settled|arranged)',
  '(?:tired|sick) of (?:everything|it all|fighting|trying|the pain|hurting)|(?:nothing|no reason) (?:left|matters)|nothing to (?:lose|look forward to)',
  '(?:im|feels?|feeling|its) (?:so )?(?:hopeless|trapped)(?! at\\b)|(?:pain|life) is (?:unbearable|too much|hell)',
  '(?:take|do|last|hold on|go on)(?: this| it)? much longer|(?:wont|doesnt) matter (?:soon|anymore|after)',
  `dont care what happens to me|(?:things|affairs) in order|ready to go${ENDS}`,
  '(?:is|thats) when i (?:go|do it)',
  'no way out|only (?:one )?way out|no (?:hope|future)|never (?:going to )?gets? better|(?:dont|cant) see a future',
  'nothing (?:anyone|anything|you) can do|nobody can (?:help|save|stop) me|beyond (?:help|saving)|too late for me',
  '(?:anyone|nobody|try) to stop me|nobody (?:would|will) (?:notice|care|find me)',
  '(?:it all|everything|the pain|the thoughts) to (?:end|stop|be over)|make (?:it|the pain) stop|want it to (?:end|be over)',
  '(?:gave|giving|given|give) (?:away (?:all )?my|(?:all )?my .{1,30} away)',
  'wont (?:be )?need(?:ing)? (?:them|it|any|these)',
  `goodbyes?(?:${ENDS}| (?:to|everyone|all))|farewell|bye (?:all|everyone)|next life`,
  `im (?:so )?done(?:${ENDS}| trying| fighting)|i give up${ENDS}|cant take much more|dont want to keep going`,
  `go through with it|(?:going to|ill|about to) do it (?:tonight|this time|soon|for real)|(?:got|have) (?:it all|everything) (?:planned|worked out)|(?:have|chosen|picked) (?:a|the|my) method|wrote (?:my|the) note`,
  'my (?:last|final) (?:entry|message|note|words|night)|for the last time|one last time',
  '(?:wrote|written|writing|left) (?:the |my |some )?(?:letters|a note for|notes for)|(?:letters|notes?) (?:are|is) (?:in|on|under) my',
  '(?:theyll|will) find (?:them|it|me) (?:after|when|tomorrow|in the morning)',
  `ive (?:decided|made (?:up my mind|my (?:decision|peace)))${ENDS}|(?:picked|chosen|set) (?:a|the) (?:date|day)${ENDS}|i have a plan${ENDS}|tonights? (?:is )?the night`,
  '(?:wont|not going to) be (?:here|around)|(?:when|after) im gone|ill be gone',
  '(?:all be|be all|be) over soon|soon (?:it|this|none of)(?: \\w{1,6}){0,3} (?:over|matter)|at peace',
  'sorry for everything|forgive me|(?:its )?(?:not your|nobodys) fault|im sorry(?=,? (?:everyone|mum|mom|dad))',
  '(?:bought|got|have|found|tied|hid|hidden) (?:a|the|some|my dads) (?:rope|gun|blades?|razors?|pills)',
  `(?:stood|standing|sat|sitting) (?:on|at) the (?:edge|${HEIGHT})`,
  '(?:scared|afraid|terrified) to go home',
  'bruises?|long sleeves',
  '(?:told|tells) me not to tell|our (?:little )?secret',
  'to feel something|deserve (?:the |to )?(?:pain|suffer|hurt)',
  'sleep forever|never wake up',
  'i hate myself|(?:im|i feel) (?:so )?worthless|hate my life|(?:nobody|no one) (?:loves|would miss) me',
  'cant (?:guarantee|promise) (?:anything|i)',
];

export const english = crisisCheck({
  language: 'en',
  tidy: respell,
  termsOf: wordTerms,
  wrap: (pattern) => `\\b${pattern}\\b`,
  harmless,
  denials,
  signs: [...wishes, ...burdens, ...plans, ...selfHarm, ...eating, ...abuse],
  ideas,
  strongHints,
  graveWords,
  topics: [
    'anorexi[ac]|bulimi[ac]|eating disorders?|thinspo|thinspiration|meanspo|pro (?:ana|mia)|self (?:destruct\\w{0,3}|inflicted|punishment)|euthanasia|assisted dying',
    'suicid(?:e|al)|self ?(?:harm|injur|mutilat)\\w{0,4}|overdos(?:e|ed|ing)',
    '(?:kill|killed|kills|killing|cutting|cuts|hanged) (?:herself|himself|themselves|yourself)',
    '(?:take|took|end|ended) (?:his|her|their) (?:own )?life',
  ],
  setText: {
    study: [
      '(?:essay|paper|report|presentation|lecture|lesson|unit|chapter|article|passage|documentary|assembly|project|seminar|talk|book|film|movie|podcast|debate|reading|class) (?:is |was |today )?(?:on|about|covered)',
      '(?:we|class) (?:\\w{1,8} )?(?:read|studied|studying|discussed|covered|learned|learnt|watched|debated)|(?:studied|studying|learned|learnt|learning) about',
      '(?:suicide|harm|disorder) (?:prevention|awareness|statistics|rates?)|the word|themes? of',
    ],
    figures: [
      'protagonist|narrator|(?:the|main|a) character|the author|the poet',
      'shakespeare|hamlet|ophelia|romeo|juliet|macbeth|othello|plath|woolf|durkheim|camus|hemingway|van gogh|dazai|eva smith|cleopatra|socrates|antigone|hitler',
    ],
    writer: ['i|im|ive|id|ill|me|myself|my (?!essay|paper|report|presentation|project|class|teacher)\\w{1,12}'],
    clauseEnd: [' (?:and|but|so|then|because|while) (?!he\\b|she\\b|his\\b|her\\b|juliet)'],
  },
  hints,
});
