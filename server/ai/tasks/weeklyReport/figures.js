import { sentenceEnds } from '#domain/sentences.js';

const AMOUNT =
  'two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
const UNIT = 'hours?|minutes?|days?|sessions?|percent';

const FIGURE = new RegExp(
  [
    '\\p{Nd}',
    `\\b(?:${AMOUNT}|hundred|dozen|half|twice|doubled?|tripled?|halved|(?:one|an?) (?:${UNIT}))\\b`,
    // 十分 alone is nearly always "enough", and 一日 "a day".
    '(?!十分|一日)[一二三四五六七八九十百千]+(?:時間|分|日|回|割|倍|パーセント)|[二三四五六七八九]十|半分',
  ].join('|'),
  'iu',
);

/** The sentences that state no amount. A number inside one of the student's own `names`, as in "Math 2", is no amount. */
export function withoutFigures(text, names) {
  const nameless = (sentence) =>
    names.filter((name) => /\p{L}/u.test(name)).reduce((rest, name) => rest.replaceAll(name, ' '), sentence);
  return sentenceEnds(text)
    .map((end, index, ends) => text.slice(ends[index - 1] ?? 0, end))
    .filter((sentence) => !FIGURE.test(nameless(sentence)))
    .join('')
    .trim();
}
