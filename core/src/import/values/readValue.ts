import {
  believableFigures,
  isPossible,
  isUsual,
  refusalMessage,
} from '../../parameters/believable';
import { numberCandidates } from '../../numbers/parseNumber';
import { storedValue, type StoredValue } from '../../parameters/exactValue';
import { canonicalUnitOf, findUnit } from '../../parameters/units';
import { builtInMeaning } from '../headings/meaning';
import { plainWords } from '../headings/words';
import type { Column, Taken } from '../layout/log';
import type { DecimalMark } from '../plan';
import { cellText, quoted, type Cell } from '../sheet';
import { fileUnits } from './fileUnits';
import { isGravityWithoutPoint } from './inferUnit';

export type Figure = StoredValue & { kind: 'figure' };

type CellValue =
  | Figure
  | { kind: 'belowDetection' }
  | { kind: 'ambiguous'; figures: number[] }
  | { kind: 'refused'; reason: string };

const LONG_FRACTION = /^\d+\.\d{4,}$/;
const LONGEST_VALUE = 60;
const BELOW_DETECTION =
  /^(<.*|≤.*|n\.? ?[dnu]\.?|bdl|---|not detect(ed|able)|undetect(ed|able))$/i;
const ERROR = /^(#[A-Z][A-Z/0]*[!?]?|Err:\d+)$/;
const FIGURE_AND_UNIT = /^([-−+]?[\d.,' ]*\d) ?([a-zµμ°º‰℃℉].*)$/i;

/** The mark that the file's unmistakable figures use, if they agree. */
export function findDecimalMark(columns: Column[]): DecimalMark | undefined {
  const texts = columns
    .filter(({ meaning }) => meaning)
    .flatMap(({ cells }) => cells)
    .filter((cell) => typeof cell === 'string');
  const marks = new Set(
    texts.flatMap(
      (text) => /^(?:0?([.,])\d+|\d+([.,])\d\d?)$/.exec(text)?.slice(1) ?? [],
    ),
  );
  if (marks.has('.') === marks.has(',')) return undefined;
  return marks.has('.') ? '.' : ',';
}

export type TakenColumn = Column & { taken: Taken };

function unitWritten(text: string, column: TakenColumn) {
  const { parameter, unit } = column.taken;
  if (plainWords(text) === plainWords(unit.id)) return unit;
  const element = column.meaning?.countedAs ?? '';
  const unitId = builtInMeaning(`${parameter.key} ${text} ${element}`)?.unitId;
  return fileUnits(parameter).find(({ id }) => id === unitId);
}

function figuresOf(text: string, { parameter, unit }: Taken, mark?: string) {
  const candidates = numberCandidates(text, true);
  if (candidates.length < 2) return candidates;
  const isSettled =
    candidates.filter((each) => isUsual(each, parameter, unit)).length === 1;
  if (isSettled || !mark) return believableFigures(text, parameter, unit);
  return text.includes(mark) ? candidates.slice(0, 1) : candidates.slice(1);
}

/** Keepers move between ppt and specific gravity, and neither mimics the other. */
function salinityUnit(figure: number, { parameter, unit }: Taken) {
  const gravity = findUnit(parameter, 'SG') ?? unit;
  if (figure > 1 && figure < 1.05) {
    return unit.id === 'g/cm³' ? unit : gravity;
  }
  const ppt = canonicalUnitOf(parameter);
  return unit === gravity && isUsual(figure, parameter, ppt) ? ppt : unit;
}

/** The same goes for °C and °F, except that a failed probe reports 85. */
const temperatureUnit = (figure: number, { parameter }: Taken) =>
  parameter.units.find(
    (each) => figure !== 85 && isUsual(figure, parameter, each),
  );

const refusal = (cell: Cell, why: string) =>
  ({ kind: 'refused', reason: `${quoted(cell)} ${why}` }) as const;

function readValue(
  cell: Cell,
  column: TakenColumn,
  mark?: DecimalMark,
): CellValue {
  let { taken } = column;
  const text = typeof cell === 'number' ? '' : cellText(cell).replace(/^'/, '');
  if (text.length > LONGEST_VALUE) return refusal(cell, 'is not a number');
  let figures =
    typeof cell === 'number' ? [cell] : figuresOf(text, taken, mark);
  if (figures.length === 0) {
    if (BELOW_DETECTION.test(text)) return { kind: 'belowDetection' };
    if (ERROR.test(text)) return refusal(cell, 'is a spreadsheet error');
    if (/^[>≥]/.test(text)) return refusal(cell, "is over the test's range");
    const [, digits = '', suffix = ''] = FIGURE_AND_UNIT.exec(text) ?? [];
    const unit = digits && unitWritten(suffix, column);
    if (!unit) return refusal(cell, 'is not a number');
    taken = { ...taken, unit, unitFrom: 'file' };
    figures = figuresOf(digits, taken, mark);
  }
  let [figure] = figures;
  if (figure === undefined) return refusal(cell, 'is not a number');
  if (figures.length > 1) return { kind: 'ambiguous', figures };

  const { parameter } = taken;
  let { unit } = taken;
  if (parameter.key === 'salinity' && unit.id !== 'µS/cm' && !column.isExact) {
    if (isGravityWithoutPoint(figure)) figure /= 1000;
    unit = salinityUnit(figure, taken);
  } else if (parameter.key === 'temperature' && taken.unitFrom === 'figures') {
    unit = temperatureUnit(figure, taken) ?? unit;
  }
  // A meter that is out of the water reads 0, which no conversion can take.
  const isDry = unit.id === 'SG' && figure < 1;
  if (isDry || !isPossible(figure, parameter, unit)) {
    const shown = findUnit(parameter, unit.id) ?? canonicalUnitOf(parameter);
    return refusal(cell, `is impossible: ${refusalMessage(parameter, shown)}`);
  }
  const { value, entered } = storedValue(figure, parameter, unit);
  const isShown = entered && parameter.units.includes(unit);
  return { kind: 'figure', value, entered: isShown ? entered : undefined };
}

/** A short figure's text as one integer, which a Map finds far sooner. Else 0. */
function packed(text: string) {
  let key = 0;
  for (let at = 0; at < text.length; at += 1) {
    // The codes from a comma to a nine.
    const code = text.charCodeAt(at) - 43;
    if (at > 5 || code < 1 || code > 14) return 0;
    key = key * 15 + code;
  }
  return key;
}

/** A log repeats few figures, but a probe's long ones are not worth remembering. */
export function valueReader(column: TakenColumn, mark?: DecimalMark) {
  const known = new Map<number, CellValue>();
  return (cell: Cell) => {
    if (typeof cell !== 'string') return readValue(cell, column, mark);
    const key = packed(cell);
    if (!key)
      return readValue(LONG_FRACTION.test(cell) ? +cell : cell, column, mark);
    let value = known.get(key);
    if (!value) known.set(key, (value = readValue(cell, column, mark)));
    return value;
  };
}
