import { partOfDay } from '../dates/parseClock';
import { withoutPeriod } from '../dates/parseDate';
import { headingWords } from '../headings/words';
import { cellText, columnLetters, isBlank, quoted } from '../sheet';
import { holdsDates, indexesOf, type Header } from './header';
import { rankOf } from './labs';

const CALCULATOR_WORD =
  /calculat|rechner|dos(e|ing)|target|volume|desired|current/i;

const NOT_TESTS =
  /^([a-z-]+ )?(dos(e|es|ed|ing|age|ierung)|targets?|goals?|consumption|additions?)\b|\bml\b/i;

const TANK_IN_HEADING =
  /(?<![a-z])(dt|display|main|frag|nano|qt|quarantine|tank ?\d+)(?![a-z])/i;

/** Whether a title says that the figures under it are doses or targets. */
export const namesNoTests = (title: string) =>
  NOT_TESTS.test(title) && !/test|result|param/i.test(title);

/** The label over each column, where a row has one for each group of columns. */
function groupLabels({ above, headings, roles, dateColumn = 0 }: Header) {
  const texts = headings.map((_, at) => cellText(above[at]));
  const labelled = indexesOf(texts, Boolean);
  const isTitle = labelled.length === 1 && labelled[0]! <= dateColumn + 1;
  // `Target 8.5` and `Dosing: kalk` are remarks on the log, not labels.
  if (isTitle || texts.some((text) => /^(?!tank).*\d|: /i.test(text)))
    return [];
  const from = roles.lastIndexOf('date') > dateColumn ? 0 : dateColumn + 1;
  let label = '';
  return texts.map((text, at) => (label = at >= from ? text || label : ''));
}

/**
 * The part of the day or the tank that each column is for: `pH AM`, or `Frag`
 * over a group that repeats another group's parameter.
 */
export function columnScopes(header: Header) {
  const { headings, meanings } = header;
  const labels = groupLabels(header).map((label) =>
    namesNoTests(label) ? '' : withoutPeriod(label),
  );
  const labelled = indexesOf(meanings, Boolean).filter((at) => labels[at]);
  const areTanks = labelled.some((a) =>
    labelled.some(
      (b) =>
        labels[a] !== labels[b] &&
        meanings[a]?.paramKey === meanings[b]?.paramKey,
    ),
  );
  const named = headings.map(
    (each, at) => meanings[at] && TANK_IN_HEADING.exec(each)?.[0],
  );
  const names = new Set(named.flatMap((name) => name?.toLowerCase() ?? []));
  const areNamed = names.size > 1 || /frag|nano|q/.test([...names].join());
  return headings.map((heading, at) => {
    const label = (meanings[at] && labels[at]) || '';
    const time =
      meanings[at] && [...headingWords(heading), label].find(partOfDay);
    const over = areTanks && label !== time && label;
    return { time, tank: (areNamed && named[at]) || over || undefined };
  });
}

/** The runs of columns that empty columns set apart. */
function groupsOf({ headings, sample }: Header) {
  const groups: number[][] = [[]];
  headings.forEach((heading, at) => {
    if (heading || sample.some((row) => !isBlank(row[at])))
      groups.at(-1)?.push(at);
    else groups.push([]);
  });
  return groups.filter((group) => group.length > 0);
}

/** The columns of a calculator beside the log, whose figures are no tests. */
export function calculatorColumns(header: Header) {
  const { headings, sample, dateColumn = 0 } = header;
  const isCalculator = (group: number[]) =>
    !group.includes(dateColumn) &&
    !group.some(
      (at) => header.roles[at] === 'date' && holdsDates(sample, at),
    ) &&
    sample.slice(10).every((row) => group.every((at) => isBlank(row[at]))) &&
    [headings, ...sample].some((row) =>
      group.some(
        (at) =>
          header.roles[at] !== 'note' && CALCULATOR_WORD.test(`${row[at]}`),
      ),
    );
  const isLog = (group: number[]) =>
    group.includes(dateColumn) && group.some((at) => header.meanings[at]);
  const groups = groupsOf(header);
  return groups.some(isLog) ? groups.filter(isCalculator).flat() : [];
}

/** For each column that names a parameter yet may not be this tank's, why. */
export function doubtsAbout(header: Header) {
  const { headings, meanings } = header;
  const doubts = groupLabels(header).map((label, at) =>
    meanings[at] && namesNoTests(label)
      ? `it stands under ${quoted(label)}`
      : undefined,
  );
  for (const at of calculatorColumns(header)) {
    doubts[at] = 'it looks like part of a calculator';
  }
  const rank = (at: number) => rankOf(headings[at] ?? '', meanings[at]);
  const unit = (at: number) => meanings[at]?.unitId;
  const scopes = columnScopes(header).map(
    ({ time, tank }) => `${time} ${tank}`,
  );
  const areTwins = (a: number, b: number) =>
    scopes[a] === scopes[b] &&
    meanings[a]?.paramKey === meanings[b]?.paramKey &&
    rank(a) === rank(b) &&
    (!unit(a) || !unit(b) || unit(a) === unit(b));

  // A second Alk column may be another tank's, or doses, so it is not mixed in.
  const trusted: number[] = [];
  const withUnitFirst = indexesOf(meanings, Boolean).sort(
    (a, b) => Number(!unit(a)) - Number(!unit(b)),
  );
  for (const at of withUnitFirst.filter((each) => !doubts[each])) {
    const twin = trusted.find((each) => areTwins(each, at));
    if (twin === undefined) trusted.push(at);
    else
      doubts[at] = `column ${columnLetters(twin)} already holds that parameter`;
  }
  return doubts;
}
