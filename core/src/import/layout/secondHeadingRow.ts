import { parseDate } from '../dates/parseDate';
import { isUnitText } from '../headings/meaning';
import { roleOf } from '../headings/roles';
import { cellText, isBlank, startsWithDigit, type Row } from '../sheet';

const SUB_HEADING =
  /^(results?|value|reading|test|measured|actual|dos(e|ed|ing)|target|am|pm|morning|evening)\b/i;

const isUnitRow = (texts: string[], headings: string[]) =>
  texts.some((text, at) => headings[at] && isUnitText(text)) &&
  // A title over the real headings has fewer cells than they have.
  !texts.some((text, at) => !headings[at] && isUnitText(text)) &&
  !texts.some((text) => /[a-z]{3,} *[([]/i.test(text));

function withUnits(headings: string[], units: string[]) {
  return headings.map((heading, at) => {
    const unit = units[at] ?? '';
    const isLabel = roleOf(heading) || roleOf(unit) === 'unit';
    return isLabel || !unit ? heading : `${heading} ${unit}`.trim();
  });
}

/** One `Alkalinity` may span `Result` and `Dose`. */
function withSubHeadings(headings: string[], texts: string[]) {
  let spanning = '';
  return texts.map((text, at) => {
    const heading = headings[at] ?? '';
    spanning = heading || spanning;
    return SUB_HEADING.test(text)
      ? `${spanning} ${text}`.trim()
      : `${heading} ${text}`.trim();
  });
}

/** The headings with the next row, if that holds their units or sub-headings. */
export function withSecondRow(headings: string[], next: Row) {
  // A heading that is merged over both rows shows in each.
  const texts = next.map((cell, at) =>
    isBlank(cell) || cell === headings[at] ? '' : cellText(cell),
  );
  if (
    headings.some((each) => roleOf(each) === 'value') ||
    texts.slice(0, headings.length).some(startsWithDigit) ||
    next.some((cell) => parseDate(cell, true))
  ) {
    return undefined;
  }
  if (texts.filter((text) => SUB_HEADING.test(text)).length > 1) {
    return withSubHeadings(headings, texts);
  }
  return isUnitRow(texts.slice(0, headings.length), headings)
    ? withUnits(headings, texts)
    : undefined;
}
