const MARKS = /[.!?…]+["'”’)\]]*|[。！？．]+[」』）”]*|\n/g;

/** These never end a sentence: titles, and initials as in "R. J. Palacio". "I" is a word, and so is the B of "plan B". */
const TITLE = /(?:^|[^\p{L}.'’])(?:mrs?|ms|dr|prof|st|mt|vs|e\.g|i\.e|cf)$/iu;
const INITIAL = /(?:^|[^\p{L}'’])\p{Lu}$/u;
const AMONG_INITIALS = /\p{Lu}\. ?\p{Lu}$|\p{Lu}\p{Ll}+ [A-HJ-Z]$|^\s*[A-HJ-Z]$/u;
/** These end one only before a capital: "p. 42", "at 6 p.m. today". */
const SHORT_FORM = /(?:^|[^\p{L}])(?:pp?|ch|no|ex|vol|fig|etc|approx|[ap]\.m)$/iu;
const LIST_NUMBER = /(?:^|\n)[ \t]*\d{1,2}$/;

function endsAtFullStop(before, after) {
  if (TITLE.test(before) || LIST_NUMBER.test(before)) return false;
  if (SHORT_FORM.test(before)) return /^\s+\p{Lu}/u.test(after);
  return !(INITIAL.test(before) && (AMONG_INITIALS.test(before) || /^ ?\p{Lu}\./u.test(after)));
}

function endsSentence(mark, before, after) {
  if (mark[0] === '．') return !/^\p{Nd}/u.test(after) || !/\p{Nd}$/u.test(before);
  if (/^[。！？\n]/.test(mark)) return !/[」』）]$/.test(mark) || !/^(?:と|って)/.test(after);
  // "6.30" and "example.com" go on, while "tired.I gave up" and "疲れた!もう寝る" only lack a space.
  if (/^\S/.test(after))
    return /\p{Ll}{2}$/u.test(before) && /^(?:I\b|\p{Lu}\p{Ll})/u.test(after)
      ? !TITLE.test(before)
      : /^[\u3040-\u9fff]/u.test(after) && mark[0] !== '…';
  // Speech goes on into its tag: "Why?" she asked.
  if (/[!?]["”’']$/.test(mark) && /^ \p{Ll}/u.test(after)) return false;
  return mark !== '.' || endsAtFullStop(before, after);
}

/** The offset after each sentence of an English or Japanese text. A line break ends one too, and so does the text. */
export function sentenceEnds(text) {
  const ends = [];
  for (const { 0: mark, index } of text.matchAll(MARKS)) {
    const end = index + mark.length;
    const [before, after] = [text.slice(Math.max(0, index - 24), index), text.slice(end, end + 4)];
    if (end < text.length && endsSentence(mark, before, after)) ends.push(end);
  }
  return [...ends, text.length];
}

/** Each sentence as `{start, end, text}`, without the spaces around it. */
export const sentencesOf = (text) =>
  sentenceEnds(text).flatMap((end, index, ends) => {
    const untrimmed = text.slice(ends[index - 1] ?? 0, end).trimStart();
    const [start, sentence] = [end - untrimmed.length, untrimmed.trimEnd()];
    return sentence ? [{ start, end: start + sentence.length, text: sentence }] : [];
  });
