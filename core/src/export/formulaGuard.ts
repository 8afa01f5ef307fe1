/**
 * Text that a spreadsheet could run. Leading apostrophes are part of the
 * pattern, so that taking one off again always restores the original.
 */
export const FORMULA_START = /^'*\s*[=+\-@＝＋－＠]|^'*[\t\r]/;

/** Undoes the apostrophe that the export puts before such text. */
export const unescapeFormula = (text: string) =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
