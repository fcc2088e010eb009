import { patternRule } from '../patterns.js';

/** Wordings that learners carry over from their first language. */
export const usage = patternRule({
  'wordChoice.partner': `
    [~do] a|many|some|the? same? =mistake > ~make
    [~do] a|an =decision|=effort|=choice|=speech > ~make
    [~make] $owner|the? homework|housework $end|@PREP|@CONJ|@SUB|every > ~do
    [~make] a? =research $end|@PREP > ~do
    [~play] karate|judo|kendo|yoga > ~do
    [~play] skiing|swimming|fishing|camping > ~go
    [~drink] $owner|the|some? medicine > ~take
    [~see] a @ADJ? dream $end|@PREP|last > ~have
    [~make] a party $end|@PREP > ~have
    [~say] a lie|joke|story > ~tell
    [~say] me|him|us|them that|about|to > ~tell
    [~say] the truth $end|@PREP > ~tell
    [~look|~see] tv|television $end|@PREP|@CONJ|every > ~watch
    [~grow] up $owner children|child > ~bring
    [~learn] me|him|them how|to|english > ~teach
    [~borrow] me|him|us $owner|a|some > ~lend`,
  'wordChoice.feeling': `
    i|we am|are|was|were|'m|~feel @DEG? [exciting] $end|@PREP|@TO|@SUB > excited
    i|we am|are|was|were|'m|~feel @DEG? [boring] @PREP|@SUB > bored
    @SUBJ|you ~be @DEG? [worry] > worried
    @SUBJ|you ~be @DEG? [interest] in > interested
    @SUBJ|you ~be @DEG? [surprise] > surprised
    @SUBJ|you ~be @DEG? [relax] > relaxed
    @SUBJ|you ~be @DEG? [satisfy] > satisfied
    ~feel @DEG? [boring] $end > bored
    @SUBJ ~be @DEG? [interesting] in > interested
    i|we am|are|was|were|'m @DEG? [surprising] > surprised
    i|we am|are|was|were|'m @DEG? [confusing] $end|about|by > confused
    i|we am|are|was|were|'m|~feel @DEG? [tiring] > tired
    it|movie|game|book|class is|was @DEG? [excited] $end > exciting
    it|movie|game|book|class is|was @DEG? [bored] $end > boring
    it|movie|game|book|class is|was @DEG? [interested] $end > interesting`,
  'wordChoice.wordClass': `
    ~be very|so|more|not [convenience] > convenient
    ~be very|so|more [importance] $end|to|for|than > important
    ~be very|so|more [difference] $end|from|than > different
    ~be very|so|more [success] $end|in|than > successful
    ~be very|so|more [health] $end|than|@CONJ > healthy
    ~be very|so|more [danger] $end|to|for|than > dangerous
    ~be very|so|more [safety] $end|to|for|than > safe
    ~be very|so|more [beauty] $end > beautiful
    ~be very|so|more [confidence] > confident
    @EDGE in [conclude] > conclusion
    @EDGE to [conclusion] > conclude
    @EDGE in [additional] @COMMA > addition
    @MODAL|to be [success] $end|in > successful
    a|more|most [success] person|people|life|man > successful
    a|more|most [convenience] way|life|tool > convenient
    [economy] growth|development|problems|crisis > economic
    [environment] problems|issues|pollution|protection > environmental
    the [developing] of > development
    a|the|good|right|$owner [choose] > choice
    the [important] of > importance
    the|a|big [different] between > difference
    $owner [healthy] $end|@CONJ > health
    ~speak|~play|~sing|~cook english|japanese|it|tennis|soccer|piano? very [good] $end > well
    ~study|~work|~try|~practice very? [hardly] $end|@PREP|@TO > hard
    ~speak english|japanese [good] $end > well`,
  'wordChoice.almost': `
    [almost] people|students|children|japanese|of !@NUM > most`,
  'wordChoice.most': `
    [most of] people|students|children|countries|cases|things > most
    [some of] people|students|children|countries|things > some
    [many of] people|students|children|countries|things > many
    [all of] people|students|children|countries|things > all`,
  'wordChoice.general': `
    @EDGE|@COMMA [comparing] with|to > compared
    [over than] @NUM > more than
    in [generally] @COMMA > general
    @NUM [hundreds] !of > hundred
    @NUM [thousands] !of > thousand
    @NUM [millions] !of > million
    @NUM [billions] !of > billion
    !@DET|@ADV|@DEG different [type] of > types
    !@DET|@ADV|@DEG different [kind] of > kinds
    [a lots] of > a lot
    many|some|most|young|old|other|@EDGE [peoples] !of|@N|' > people
    many|some|most|young|old [persons] > people
    [according to me] > in my opinion
    on the other [hands|side] @COMMA > hand
    in other [word] @COMMA > words
    as [follow] $end > follows
    ~be [too much] @ADJ $end|to|for > too
    ~have|is|are [no any] > no
    each [others] !@N|' > other
    [less] people|students|cars|children|jobs|friends|books|hours|opportunities|problems > fewer
    [another] people|things|countries|students > other
    [the another] > the other
    @EDGE [at first] @COMMA i|we think|want|will|would > first`,
  'grammar.veryVerb': `
    @SUBJ [very] like|love|enjoy|want|enjoyed|liked|likes|loves|wants > really`,
  'grammar.age': `
    he|she [have|has] @NUM years old > is
    i [have] @NUM years old > am`,
  'grammar.pronoun': `
    =help|~allow|~give|~encourage|~force|~enable [they] to|a|an|the|$end > them
    ~make|~let|~help [they] @base > them
    @EDGE [me] am|was|have|like|think > I
    with|for|to|about|from [i] $end > me
    with|for|to|about|from [they] $end|@PREP > them
    with|for|to|about|from [he] $end > him
    with|for|to|about|from [we] $end > us
    @EDGE|@SUB people|person|students|someone|those [which] @V|@MODAL > who
    everything|anything|something [what] @SUBJ|you > that`,
  'grammar.twoSubjects': `
    @EDGE $owner @N [he|she|they] @V|@MODAL >
    @EDGE|@COMMA many|some|most|young|old? people|students|children [they] @V|@MODAL >`,
  'grammar.thereIs': `
    @EDGE|@COMMA|@SUB there [have|has] many|several|two|three > are
    @EDGE|@COMMA|@SUB there [have|has] a|an !lot|few > is`,
  'grammar.general': `
    [very] less|more|better|worse|bigger|higher|lower|easier > much
    that|this|which|it [is mean|means] that|@SUBJ|@DET > means
    [a such] @N|@ADJ > such a
    ~be [gonna] > going to
    if|when|that|because|thank|@MODAL|@PREP [u] !-|. > you
    @SUBJ|you [wanna] > want to
    [for] to @INF >
    [because] @DET @N @MARK > because of
    [because] this|that @COMMA > because of
    [in order] @base !@N > in order to
    ~be able [] @INF|@V > to
    don't|doesn't|didn't|can't|not ~have|~do|~know|~see|~want [nothing] $end > anything`,
});
