import {
  believableFigures,
  isPossible,
  isUsual,
  refusalMessage,
} from '../../parameters/believable';
import { numberCandidates } from '../../numbers/parseNumber';
import { storedValue, type StoredValue } from '../../parameters/exactValue';
import type { Parameter } from '../../parameters/parameter';
import { isWithin } from '../../parameters/targets';
import type { Unit } from '../../parameters/unit';
import { canonicalUnitOf, findUnit } from '../../parameters/units';
import { builtInMeaning } from '../headings/meaning';
import { plainWords } from '../headings/words';
import type { Column } from '../layout/log';
import type { DecimalMark } from '../plan';
import { cellText, quoted, type Cell } from '../sheet';
import { fileUnits } from './fileUnits';
import { isGravityWithoutPoint } from './inferUnit';
import type { TakenColumn } from './settleColumn';

export interface Figure extends StoredValue {
  kind: 'figure';
  isUsual: boolean;
}

type CellValue =
  | Figure
  | { kind: 'belowDetection' }
  | { kind: 'ambiguous'; figures: number[] }
  | { kind: 'refused'; reason: string };

const LONGEST_VALUE = 60;
const BELOW_DETECTION =
  /^(<.*|≤.*|n\.? ?[dnu]\.?|bdl|---|not detect(ed|able)|undetect(ed|able))$/i;
const SPREADSHEET_ERROR = /^(#[A-Z][A-Z/0]*[!?]?|Err:\d+)$/;
const FIGURE_AND_UNIT = /^([-−+]?[\d.,' ]*\d) ?([a-zµμ°º‰℃℉].*)$/i;

/** The mark that the file's unmistakable figures use, if they agree. */
export function findDecimalMark(columns: Column[]): DecimalMark | undefined {
  const texts = columns
    .filter(({ meaning }) => meaning)
    .flatMap(({ sample }) => sample.cells())
    .filter((cell) => typeof cell === 'string');
  const marks = new Set(
    texts.flatMap(
      (text) => /^(?:0?([.,])\d+|\d+([.,])\d\d?)$/.exec(text)?.slice(1) ?? [],
    ),
  );
  if (marks.has('.') === marks.has(',')) return undefined;
  return marks.has('.') ? '.' : ',';
}

function unitWritten(text: string, { parameter, unit, column }: TakenColumn) {
  if (plainWords(text) === plainWords(unit.id)) return unit;
  const element = column.meaning?.countedAs ?? '';
  const unitId = builtInMeaning(`${parameter.key} ${text} ${element}`)?.unitId;
  return fileUnits(parameter).find(({ id }) => id === unitId);
}

function figuresOf(
  text: string,
  parameter: Parameter,
  unit: Unit,
  mark: DecimalMark | undefined,
) {
  const candidates = numberCandidates(text, true);
  if (candidates.length < 2) return candidates;
  const isSettled =
    candidates.filter((each) => isUsual(each, parameter, unit)).length === 1;
  if (isSettled || !mark) return believableFigures(text, parameter, unit);
  return text.includes(mark) ? candidates.slice(0, 1) : candidates.slice(1);
}

/** Keepers move between ppt and specific gravity, and neither mimics the other. */
function salinityUnit(figure: number, { parameter, unit }: TakenColumn) {
  const gravity = findUnit(parameter, 'SG') ?? unit;
  if (figure > 1 && figure < 1.05) {
    return unit.id === 'g/cm³' ? unit : gravity;
  }
  const ppt = canonicalUnitOf(parameter);
  return unit === gravity && isUsual(figure, parameter, ppt) ? ppt : unit;
}

/** The same goes for °C and °F, except that a failed probe reports 85. */
const temperatureUnit = (figure: number, { parameter, unit }: TakenColumn) =>
  parameter.units.find(
    (each) => figure !== 85 && isUsual(figure, parameter, each),
  ) ?? unit;

export function figureValue(
  figure: number,
  parameter: Parameter,
  unit: Unit,
): Figure {
  const { value, entered } = storedValue(figure, parameter, unit);
  const isShown = entered && parameter.units.includes(unit);
  return {
    kind: 'figure',
    value,
    entered: isShown ? entered : undefined,
    isUsual: isWithin(value, parameter.usual),
  };
}

export function readValue(
  cell: Cell,
  taken: TakenColumn,
  mark: DecimalMark | undefined,
): CellValue {
  const { parameter } = taken;
  const refuse = (why: string) =>
    ({ kind: 'refused', reason: `${quoted(cell)} ${why}` }) as const;
  let text = cellText(cell).replace(/^'/, '');
  let { unit } = taken;
  if (text.length > LONGEST_VALUE) return refuse('is not a number');
  if (BELOW_DETECTION.test(text)) return { kind: 'belowDetection' };
  if (SPREADSHEET_ERROR.test(text)) return refuse('is a spreadsheet error');
  if (/^[>≥]/.test(text)) return refuse("is over the test's range");

  let figures =
    typeof cell === 'number' ? [cell] : figuresOf(text, parameter, unit, mark);
  const isUnitOpen = taken.unitFrom === 'figures' && figures.length > 0;
  if (figures.length === 0) {
    const [, digits, suffix = ''] = FIGURE_AND_UNIT.exec(text) ?? [];
    const written = digits && unitWritten(suffix, taken);
    if (!written) return refuse('is not a number');
    [text, unit] = [digits, written];
    figures = figuresOf(text, parameter, unit, mark);
  }
  let [figure] = figures;
  if (figure === undefined) return refuse('is not a number');
  if (figures.length > 1) return { kind: 'ambiguous', figures };

  if (
    parameter.key === 'salinity' &&
    unit.id !== 'µS/cm' &&
    !taken.column.isExact
  ) {
    if (isGravityWithoutPoint(figure)) figure /= 1000;
    unit = salinityUnit(figure, { ...taken, unit });
  }
  if (parameter.key === 'temperature' && isUnitOpen) {
    unit = temperatureUnit(figure, taken);
  }
  // A meter that is out of the water reads 0, which no conversion can take.
  if (
    !isPossible(figure, parameter, unit) ||
    (unit.id === 'SG' && figure < 1)
  ) {
    const shown = findUnit(parameter, unit.id) ?? canonicalUnitOf(parameter);
    return refuse(`is impossible: ${refusalMessage(parameter, shown)}`);
  }
  return figureValue(figure, parameter, unit);
}
