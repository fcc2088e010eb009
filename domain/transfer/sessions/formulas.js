/**
 * Text that a spreadsheet would run. The export puts an apostrophe before it. Text that already has apostrophes there
 * gets one more, so that taking one off again always gives back what the student wrote.
 */
export const FORMULA = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export const unescapeFormula = (cell) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);
