// The phrases in patterns/ are written for a counsellor to read, and docs/crisis.md explains them. Each becomes a
// regular expression in which every repeat has a small upper bound, so that time is linear in the length of a text.

const COMMON_NAMES = {
  word: '\\w{1,12}',
  'short word': '\\w{1,7}',
  'long word': '\\w{4,12}',
  'some words': '(\\w{1,12} ){0,3}',
  letter: '\\w',
  break: '\\b',
};

const MARKS = {
  '(before:': '(?=',
  '(not before:': '(?!',
  '(after:': '(?<=',
  '(not after:': '(?<!',
  '(': '(?:',
  '*': '\\w{0,4}',
  '+': '\\w{1,4}',
  '#': '\\d',
};

function expandName(name, names) {
  if (/^\d+$/.test(name)) return `.{0,${name}}`;
  const meaning = names[name] ?? COMMON_NAMES[name];
  if (!meaning) throw new Error(`No phrase is named <${name}>.`);
  return expandNames(meaning, names);
}

const expandNames = (phrase, names) => phrase.replace(/<([a-z\d ]+)>/g, (_tag, name) => expandName(name, names));

/** An expression that matches any of a language's `phrases`. */
export function expressionOf(phrases, { names, adapt = (pattern) => pattern }, flags) {
  const pattern = expandNames(`(${phrases.join('|')})`, names)
    .replace(/\n */g, '')
    .replace(/\((?:(?:not )?(?:before|after):)?|[*+#]/g, (mark) => MARKS[mark]);
  return new RegExp(adapt(pattern), flags);
}
