import { hasMarkup } from '../transfer/markup.js';

const HEADER_LINE =
  /^"?#(separator|html|tags|columns|notetype|deck|if matches|(?:guid|notetype|deck|tags) column):(.*)$/i;
const SEPARATORS = new Map(
  Object.entries({ tab: '\t', comma: ',', semicolon: ';', space: ' ', pipe: '|', colon: ':' }),
);
const SOUND = /\[(?:sound|anki:play):[^\]]*\]|\[\[type:[^\]]*\]\]/g;
const ANSWER_RULE = /<hr[^<>]*\bid=["']?answer[^<>]*>/i;
const CLOZE = /\{\{c\d+::((?:(?!\{\{)[^])*?)(?:::([^{}]*))?\}\}/g;

export const isAnkiHeader = (line) => HEADER_LINE.test(line.trim());

/**
 * What the header lines at the top of Anki's text say, or null when there are none: how many `lines` they take, the
 * `delimiter`, whether fields are `html`, the `deck` or the `deckAt` position, the `headings`, and the `reserved`
 * positions, which hold no field of the note.
 */
export function readAnkiHeader(lines) {
  const end = lines.findIndex((line) => line.trim() && !line.trim().startsWith('#') && !isAnkiHeader(line));
  const top = lines.slice(0, end < 0 ? lines.length : end);
  const found = top.map((line) => HEADER_LINE.exec(line.trimStart())).filter(Boolean);
  if (!found.length) return null;
  const raw = new Map(found.map(([, name, value]) => [name.toLowerCase(), value]));
  // A spreadsheet pads each line to the width of the table.
  const valueOf = (name) =>
    raw
      .get(name)
      ?.replace(/"?[\s,;]*$/, '')
      .trim();
  const positionOf = (name) => parseInt(valueOf(`${name} column`), 10) - 1;
  return {
    lines: top.findLastIndex(isAnkiHeader) + 1,
    delimiter: SEPARATORS.get(valueOf('separator')?.toLowerCase()) ?? raw.get('separator')?.[0],
    html: { true: true, false: false }[valueOf('html')?.toLowerCase()],
    deck: valueOf('deck'),
    deckAt: positionOf('deck'),
    headings: raw.get('columns'),
    reserved: ['guid', 'notetype', 'deck', 'tags'].map(positionOf),
  };
}

/** A field as the text that it shows. Without a header to say whether it is `html`, it is if it looks so and has words. */
export function plainField(field, html, readMarkup) {
  const text = field.replace(SOUND, '').trim();
  if (!(html ?? hasMarkup(text)) || !/[<&]/.test(text)) return text;
  // An export of cards repeats the question above the answer.
  return readMarkup(text.split(ANSWER_RULE).at(-1)) || (html || /<img/i.test(text) ? '' : text);
}

/** A cloze note as a card that shows its gaps, and has what fills them before its meaning. */
export function withoutCloze(card) {
  const answers = [];
  const term = card.term.replace(CLOZE, (_, answer, hint) => (answers.push(answer), `[${hint ?? '…'}]`));
  return answers.length ? { ...card, term, meaning: `${answers.join(', ')}\n${card.meaning}`.trim() } : card;
}
