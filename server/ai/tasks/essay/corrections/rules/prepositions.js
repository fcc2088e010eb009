import { patternRule } from '../patterns.js';

const PLACES = 'school|work|bed|university|college|church|@NAME';

export const prepositions = patternRule({
  'preposition.partner': `
    an|the|@ADJ increase|decrease|rise|decline [on] the number|amount|percentage > in
    ~divide [in] @NUM > into
    ~depend|~rely|dependent [of|from|to|at] $object|@REL|@SUB > on
    ~concentrate|~focus [at|about|to] $object > on
    @V|@MODAL|to ~focus [in] $object > on
    ~be based [of|from] $object > on
    interested [on|about|for|at|of|with] $object|@ING > in
    ~participate [to|on|at] $object > in
    ~take part [to|on|at] $object > in
    ~succeed [on] $object|@ING > in
    ~be @DEG? good|bad [in] @ING|math|maths|english|sports|science > at
    afraid|proud|aware|capable|ashamed|jealous [about|from|for|with|on] $object|@ING > of
    ~be @DEG? full [with|by] $object > of
    ~consist [with|from|by|on] $object|@NUM > of
    ~take care [about|for|on] $object > of
    ~take advantage [from|on] $object > of
    instead [to] @ING > of
    ~be|~get married [with] @DET|@OBJ|@NAME > to
    @DEG|~be similar [with|as] $object > to
    ~be @DEG? different [of|with] $object > from
    the same [with|than|like] @DET|mine|yours|@OBJ > as
    responsible [of|about] $object|@ING > for
    ~be @DEG? famous [of|about] $object > for
    satisfied|familiar [of|about|for] $object > with
    ~suffer [of] $object > from
    ~graduate [of] $object > from
    ~belong [for|at] $object > to
    harmful [on] $object > to
    according [with|on] $object > to
    ~pay attention [on|for|at|about] $object > to
    ~agree|~disagree [to|for] this|that|the|your statement|opinion|idea|view > with
    ~spend @DET? time|money [for] @N|@ING|@DET > on
    ~have a|an? @ADJ? effect|impact|influence|effects [to|for|in] @DET|@OBJ|people|society > on
    the|a|main|another reason [of] this|that|it $end|is > for
    ~be @DEG? good|bad [to] $owner? health > for
    ~prefer @N [than] @N > to
    ~contribute [for|in|on] $object > to
    ~prevent|~stop @OBJ|people [of] @ING > from
    solution|solutions|answer [of] this|the|these|that =problem|=question > to
    ~adapt [with|on] $object > to
    related|addicted [with] $object > to
    ~benefit [of] this|it|them > from
    ~deal [about] $object > with
    ~listen [at] $object > to
    ~arrive [to] @NAME > in
    ~arrive [to] @DET|school|work > at
    ~go [at] school|work|bed > to
    ~go [in] @NAME $end|last|with|for|every > to
    ~laugh [to] @OBJ > at
    angry [to|against] @OBJ|$owner > with
    ~think [on] it|this|that $end > about`,
  'preposition.missing': `
    ~listen [] @DET|@OBJ|music|radio !day|morning|night|time > to
    ~wait [] @OBJ|you|$owner !turn > for
    ~wait [] the|a bus|train|answer|reply > for
    ~depend|~rely [] @DET|@OBJ|@N|how|what > on
    ~go|~come [] ${PLACES} !@N|@ING|@POS|@PART > to
    @SUBJ|@MODAL|to ~go [] the|a park|library|station|store|shop|beach|hospital|supermarket|museum|restaurant|gym|zoo|party|concert > to
    ~agree|~disagree [] this|the|your statement|opinion|idea|view $end|because|@PREP > with
    ~agree|~disagree [] you|him|them $end|because > with
    ~look [] the|this picture|graph|chart|photo|sky|map > at
    ~look forward [] @ING|@DET > to
    @SUBJ ~graduate [] high|university|college > from
    ~look [] a job > for
    @MODAL|to ~deal [] this|these|it|problems > with
    @SUBJ|@MODAL|to|not ~care [] $owner|it|them > about
    @SUBJ|@MODAL|to ~talk [] @OBJ > to
    according [] @DET|@NAME > to
    ~belong [] @DET > to
    ~participate [] @DET !day|year|week > in
    ~arrive [] the|school|work !next|same|following|day|morning|night|week > at
    ~reply|~apologize|~apologise [] @OBJ|$owner > to
    ~explain|~say [] me|us|him|them > to
    ~take care [] @OBJ|$owner > of
    ~live [] @NAME !@N|@POS|@NAME > in
    a lot [] @plural|money|time|information > of`,
  'preposition.extra': `
    ~go [for] shopping|swimming|fishing|camping|skiing|hiking|jogging !@N >
    regarding|besides [to|of] @DET >
    @V|@MODAL|to|@SUBJ|@N ~discuss|~mention|~emphasize|~emphasise|~consider|~describe|~explain [about] !@NUM >
    ~go|~come|~return|~get|~arrive back? [to] home $end|@PREP|@CONJ|@ADV|@SUB|@TO >
    ~go|~come|~travel|~study|~live|~work [to|in] abroad|there|here|overseas $end|@PREP|@CONJ|@TO|@SUB|last|every >
    ~go [to] shopping|swimming|fishing|camping|skiing|hiking|jogging !@N >
    @SUBJ|@MODAL|to ~visit|~attend|~reach|~answer|~contact|~approach [to] @DET|@NAME|@OBJ >
    ~enter [to] @DET|@NAME|university|college >
    ~marry [with] @OBJ|$owner|a >
    @SUBJ|@MODAL|to|it ~affect|~influence|~trust [on|to] $object >
    @SUBJ|@MODAL|to|who ~lack [of] $object >
    @SUBJ|@MODAL|to ~tell|~ask|~help [to] @OBJ >
    @EDGE [in] these days >
    despite [of] >
    @N|@NAME|@EDGE|@OBJ [in|on|at] last|next week|month|year|weekend|summer|night|$day $end|@SUBJ >
    [in|on|at] every day|morning|week|weekend|night $end >
    @N|@NAME|@EDGE [in|on|at] yesterday|tomorrow|nowadays $end|@SUBJ >`,
  'preposition.time': `
    [in|at] $day !@POS|@N > on
    [in|at] $day morning|afternoon|evening|night > on
    @EDGE|@N|@PART|@V [on|at] $month $end|@SUBJ > in
    [at] the morning|afternoon|evening $end|@SUBJ > in
    [in] night $end > at
    born|@EDGE|@N [at|on] #year $end|@SUBJ > in
    [in|at] $month|may|march #date $end > on
    [in] the end of > at
    [in] the age of @NUM > at
    [in] weekends|weekdays > on
    [since] @NUM =year|=month|=week|=day|=hour !ago|old|before|earlier > for`,
  'preposition.set': `
    [in] the other hand > on
    [in|at] the contrary > on
    @EDGE [on|for|from|according] my opinion > in
    @EDGE [in] my point of view > from
    [in] the internet $end|@CONJ|@PREP|@SUB > on
    [in] tv|television $end > on
    [by] this way @COMMA|@SUBJ > in
    [in] the earth $end > on
    [by] foot > on
    [in|on] the same time $end|@SUBJ > at
    !@N [in] home $end > at`,
});
