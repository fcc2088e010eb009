const phrases = (list) => new RegExp(`\\b(?:${list.trim().split(/,\s*/).join('|')})\\b`, 'gi');

const EXAMPLES =
  'for example, for instance, such as, in my experience, in my case, last year, when I was, of mine, ^my (?:brother|sister|father|mother|friend|cousin)';
const ENDINGS = `in conclusion, to conclude, to sum up, in summary, to summari[sz]e, for these reasons, overall, in short,
  all in all, that is why, that's why, this is why, therefore`;

/** Words that show how one sentence follows from another. */
export const LINKS = phrases(`
  ${EXAMPLES.split(', in my experience')[0]}, ${ENDINGS}, however, moreover, furthermore, in addition, additionally, also,
  besides, in contrast, by contrast, on the other hand, whereas, nevertheless, instead, first of all, firstly, secondly,
  thirdly, finally, lastly, first(?=\\W\\s), second(?=\\W\\s), third(?=\\W\\s), the (?:first|second) reason, another reason, then,
  after that, afterwards, meanwhile, similarly, likewise, as a result, thus, consequently, conversely, subsequently,
  to begin with, in fact, in other words, unfortunately, because, although, but, so, since, while
`);

/** Words that open a clause inside a sentence. */
export const CLAUSE_OPENERS = phrases(`
  because, although, though, if, unless, when, whenever, while, whereas, which, who, whom, whose, where, whether, since,
  until, so that, despite, not only, what, how, why, would, could, might
`);

export const EXAMPLE = phrases(EXAMPLES);
export const ENDING = phrases(ENDINGS);
export const REASON = phrases('because, since, reason, reasons, so that, as a result, this means');
export const NEW_POINT = phrases(`
  ^first(?:ly)?, ^second(?:ly)?, ^third(?:ly)?, ^to begin with, ^also, ^in addition, ^moreover, ^furthermore, ^besides, ^another
`);
export const STANCE = phrases(`
  I (?:\\w+ )?(?:think|believe|agree|disagree|prefer|feel|support), I do not (?:think|agree), in my (?:opinion|view),
  I would (?:choose|argue|say|add), should
`);
export const ASKS_FOR_LETTER =
  /\b(?:write|send) (?:an?|your) (?:\w+ )?(?:e-?mail|letter|message|reply)\b|\breply to\b|(?:メール|手紙|返事|返信|メッセージ)を.{0,12}書/i;
export const GREETING = /^\s*(?:Subject:.*\s+)?(?:Dear|Hi|Hello|Hey|To whom)\b/i;
export const SIGN_OFF = /\b(?:regards|sincerely|best wishes|yours|thank you|thanks|see you|take care|love|best,)/i;

/** Each match in the text, in lower case. */
export const found = (pattern, text) => (text.match(pattern) ?? []).map((match) => match.toLowerCase());
