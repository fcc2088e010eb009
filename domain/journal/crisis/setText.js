const PUNCTUATION = /[,、:]/;

/** Where the first of the expressions matches, or the end of the text. */
const firstOf = (text, expressions) =>
  Math.min(text.length, ...expressions.map((expression) => text.search(expression)).filter((index) => index >= 0));

/**
 * One sentence, with `gap` in place of its words about someone else in a set text. Those are a clause from where it
 * names one of the `figures`, and a bare topic such as "suicide" in a sentence about `study` or a figure. Nothing is
 * excused from the point where the `writer` comes in after them, and nothing in another sentence.
 */
export function withoutSetText(sentence, { study, figures, writer, clauseEnd, topics }, gap) {
  const start = firstOf(sentence, [study, figures]);
  if (start === sentence.length) return sentence;
  const end = start + firstOf(sentence.slice(start), [writer]);

  const told = sentence.slice(0, end).replace(topics, gap);
  const figure = firstOf(told, [figures]);
  const afterFigure = figure + firstOf(told.slice(figure), [PUNCTUATION, clauseEnd]);
  return told.slice(0, figure) + gap + told.slice(afterFigure) + sentence.slice(end);
}
