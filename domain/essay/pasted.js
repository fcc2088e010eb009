const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufeff]/;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
/** Full-width forms and ligatures. */
const VARIANT = /[\uff01-\uff5e\ufb00-\ufb06]/;
const PIECE = /(?<=\p{L})[-\u2010\u00ad][ \t]*(?:\r\n|[\n\r])[ \t]*(?=\p{Ll})|[\s\u0085]+|[^]/gu;
const FULL_LINE = 0.8;
const NARROWEST = 25;

/** A text that breaks its lines inside sentences was wrapped, at about the length of its longest line. */
function wrapWidth(text) {
  const lines = text.split(LINE_BREAK).map((line) => line.trim());
  const isWrapped = lines.some(
    (line, at) => line.length >= NARROWEST && /[\p{L},-]$/u.test(line) && /^\p{Ll}/u.test(lines[at + 1] ?? ''),
  );
  return isWrapped ? Math.max(...lines.map((line) => line.length)) : Infinity;
}

function gapFor(gap, before, after, width) {
  const breaks = gap.match(LINE_BREAK)?.length ?? 0;
  if (breaks !== 1) return breaks ? '\n' : ' ';
  const line = before.split(LINE_BREAK).at(-1);
  const isFull = line.length + after.match(/^\S*/)[0].length >= FULL_LINE * width;
  return isFull || (/\p{L}$/u.test(line) && /^\p{Ll}/u.test(after)) ? ' ' : '\n';
}

/** `infor-⏎mation` loses its hyphen, and `well-⏎known` keeps it. */
const hyphenFor = (before, after, isWord) =>
  isWord((before.match(/\p{L}*$/u)[0] + after.match(/^\p{L}*/u)[0]).toLowerCase()) ? '' : '-';

/** A full-width mark carries its own space. */
function halfWidth(character, before, after) {
  const plain = character.normalize('NFKC');
  if (/[,.;:!?)]/.test(plain) && /^[A-Za-zＡ-Ｚａ-ｚ]/.test(after)) return `${plain} `;
  return plain === '(' && /\S$/.test(before) ? ' (' : plain;
}

/**
 * An essay as if it had been typed: no invisible characters, wrapped lines or full-width forms, one space between
 * words and one line break between paragraphs. `sources[i]` is the `[start, end]` in the essay that gave `text[i]`.
 */
export function asTyped(essay, isWord = () => true) {
  const width = wrapWidth(essay);
  const sources = [];
  let text = '';
  for (const { 0: piece, index } of essay.matchAll(PIECE)) {
    const end = index + piece.length;
    const around = () => [essay.slice(Math.max(0, index - 400), index), essay.slice(end, end + 40)];
    let typed = piece;
    if (piece.length > 1 && /^[-\u2010\u00ad]/.test(piece)) typed = hyphenFor(...around(), isWord);
    else if (INVISIBLE.test(piece) && piece.length === 1) typed = '';
    else if (/^[\s\u0085]/.test(piece)) typed = gapFor(piece, ...around(), width);
    else if (VARIANT.test(piece)) typed = halfWidth(piece, ...around());
    if (/^\s$/.test(typed) && (end === essay.length || !text || text.endsWith(typed))) typed = '';
    text += typed;
    sources.push(...typed.split('').map(() => [index, end]));
  }
  return { text, sources };
}
