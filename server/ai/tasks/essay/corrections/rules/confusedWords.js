import { patternRule } from '../patterns.js';

/** Real words written for other real words, which no dictionary can catch. */
export const confusedWords = patternRule({
  'spelling.confused': `
    @EDGE [its] @ADV|@DEG @PART|@ADJ $end|that|to|for > it's
    a|an|the @ADJ [affect] on > effect
    !of [its] a|an|the > it's
    @EDGE|@COMMA|@SUB [its] for|about|just|always|also > it's
    @EDGE|@COMMA|@SUB [its] possible|important|clear|true|easy|hard|difficult|better !@N|@ADJ|@CONJ > it's
    [your] in|on|at @DET > you're
    higher|lower|bigger|smaller|larger|greater|stronger|older|younger|cheaper|fewer|rather [that] @NUM|@NAME|@DET|in|before > than
    more|less [that] @NUM|half > than
    @plural [where] @participle by|to|in|at > were
    @SUBJ|@N|@V|to [posses] > possess
    [fore] @DET|example|@OBJ > for
    in|of|for|with|from|to [they] @N $end|@PREP|@CONJ > their
    @PREP [you] own|life|future|family|job !@V > your
    [their] is|are|was|were|isn't|aren't > there
    [their] will|would|should|may|might be > there
    @PREP [there] own|@plural|life|job|work|time|money|family|future|daily > their
    @V|@INF|@PREP [there] opinion|idea|house|home|school|name|way|country|teacher|mind|health|skill !@V > their
    [there|they] own @N $end|@PREP|@CONJ > their
    @V|@INF [there] own|lives|children|parents|friends|jobs|homework|knowledge|skills $end|@N|@PREP|@CONJ|@TO > their
    thanks|you for [you] help|time|letter|email|reply|kindness|attention|advice > your
    [your] a|an|the|not|going|welcome !@N > you're
    @EDGE|@COMMA|@SUB|@CONJ|~think [its] a|an|the|not|so|too|because|been|going > it's
    @EDGE|@COMMA|@SUB|@CONJ|~think [its] very|really? @ADJ to|for|that|$end > it's
    of|for|with|on|in|to|by|from|at [it 's] own|@N|@ADJ > its
    [it 's] own > its
    @EDGE [lets] @INF|@V > let's
    $comparative [then] !@SUBJ|$end|@V|@MODAL|it|you|there > than
    more|less @ADJ [then] @DET|@N|@OBJ|@ING|@NAME|before|ever > than
    ~be|~look|~seem|~become [to] @ADJ $end > too
    [to] much|many $end > too
    $comparative @N? [that] before|ever|others|usual > than
    @EDGE [its] @ADV? @PART|@ADJ that|to > it's
    @EDGE|and [than] @SUBJ > then
    ~be|@ADV [to] expensive|difficult|late|busy|young|big|small|hard|tired|old|easy $end|to|for|@CONJ > too
    ~be|~have|~spend|~eat|~take [to] much|many > too
    @MODAL|@SUBJ|to not? [loose] !$end > lose
    and|or|@N [loose] $owner > lose
    [loosing] > losing
    @MODAL|@SUBJ|not [effect] @OBJ|$owner|the|people > affect
    a|an|the|no|positive|negative|bad|good|big|side [affect] > effect
    the|positive|negative|bad|good|side|many [affects] of|on|$end > effects
    @MODAL|to|@SUBJ [advice] @OBJ|you|people > advise
    some|good|$owner|for [advise] > advice
    @MODAL|@SUBJ [choice] > choose
    @MODAL|@SUBJ|who [life] in|with|a|without|alone|@ADV > live
    ~want|~have|~like|~need to [life] > live
    my|his|her|daily|real|whole|everyday [live] $end|@PREP|is|@CONJ > life
    @MODAL|@SUBJ [belief] > believe
    @MODAL|@SUBJ|n't|don't [success] > succeed
    ~want|order|~need to [success] > succeed
    @MODAL|@SUBJ [breath] > breathe
    @MODAL|@SUBJ [proof] !read > prove
    @MODAL [safe] money|time|lives|@DET > save
    @MODAL|@SUBJ [except] @DET|it > accept
    @SUBJ [thing] that|@SUBJ|it|about > think
    @SUBJ|@MODAL [fell] afraid|comfortable|lonely|tired|that|happy|sad|good|bad|like|very > feel
    @SUBJ|people|don't|not [wont] to > want
    @SUBJ|don't|not [no] that|how|what|about|why > know
    @SUBJ [where] @ING|@PART|very|not|able|so > were
    @N|@COMMA [witch] is|are|was|were|has|have|can|will|means|@SUBJ > which
    [weather] @SUBJ|or|it !@N|@ADJ|@DET > whether
    is|are|was|be|it [quiet] a|good|different|difficult|easy|hard|interesting|expensive|similar|often > quite
    ~come|different|far|away|~learn|~suffer [form] $object|@NUM > from
    @SUBJ|it [dose] > does
    [dose] not > does
    @MODAL [by] a|the|it|them|things|some|more > buy
    of [coarse|cause] @COMMA > course
    @MODAL [of] been|@participle > have
    @DET [hole] life|world|day|time|family|year > whole
    a [peace] of > piece
    @PREP|@V [tow] @plural > two
    [principle] reason|reasons|cause > principal
    than|with|from|to|help|for [other] $end > others
    [others] people|@plural !@PREP|@DET|@OBJ|@TO > other`,
  'spelling.oneWord': `
    [every day] life|lives|activities|use $end|@PREP|@CONJ > everyday
    [text books] > textbooks
    [text book] > textbook
    [life time] > lifetime
    [any body] !@N|of > anybody
    [no body] @V|@MODAL > nobody
    @EDGE [over all] @SUBJ|it|there > overall
    @EDGE [mean while] > meanwhile
    [all though] > although
    [them selves|self] > themselves
    [him self] > himself
    [her self] !@N|@ADJ|-|esteem > herself
    [my self] !@N|@ADJ|-|esteem > myself
    [your self] !@N|@ADJ|-|esteem > yourself
    [our selves|self] $end|@PREP|@TO > ourselves
    [it self] > itself
    [their|there selves|self] $end|@PREP|@TO > themselves
    [with out] !of > without
    [now a days|day] > nowadays
    [now days] > nowadays
    !@PREP|@V|@INF [some times] > sometimes
    [some thing] > something
    [any thing] > anything
    [every thing] > everything
    [every body] !@N|of > everybody
    [some body] !@N|of > somebody
    [every one] !of|@N > everyone
    [some one] !of|@N > someone
    [every where] > everywhere
    [any where] > anywhere
    [some where] > somewhere
    @EDGE [further more] > furthermore
    @EDGE [more over] > moreover
    [how ever] @COMMA > however
    [there fore] > therefore
    [where as] > whereas
    [be cause] !for|of > because
    [an|a other] > another
    [in deed] @COMMA > indeed
    [life style] > lifestyle
    [home work] $end|@PREP > homework
    [class room] > classroom
    [through out] the > throughout
    [over all] @COMMA > overall
    @EDGE [may be] @SUBJ|it|you > maybe`,
  'spelling.twoWords': `
    [upto] > up to
    [atleast] > at least
    [somethings] > some things
    [eachother] > each other
    [eventhough] > even though
    [everyday] $end|@PREP|@CONJ|@SUB|@SUBJ|@TO > every day
    it|this|that|there|he|she [maybe] @ADJ|a|an|the|@PART !@V > may be`,
});
