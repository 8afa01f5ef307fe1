import { isUsual } from '../../parameters/believable';
import { remember } from '../../remember';
import type { DecimalMark } from '../plan';
import type { Cell } from '../sheet';
import { figureValue, readValue, type Figure } from './readValue';
import type { TakenColumn } from './settleColumn';

const [ZERO, POINT, COMMA] = [48, 46, 44];
/** This many digits, and their power of ten, are exact as doubles. */
const LONGEST = 15;
const RECENT_SLOTS = 1021;

/**
 * The figure of a cell that is digits with one decimal mark at most. It is NaN
 * for any other cell, and where the mark might be grouping thousands.
 */
function plainFigure(cell: Cell, { parameter, unit }: TakenColumn) {
  if (typeof cell === 'number') return cell;
  if (!cell || cell.length > LONGEST) return NaN;
  let digits = 0;
  let scale = 0;
  for (let at = 0; at < cell.length; at += 1) {
    const code = cell.charCodeAt(at);
    if (code >= ZERO && code <= ZERO + 9) {
      digits = digits * 10 + (code - ZERO);
      scale *= 10;
    } else if ((code === POINT || code === COMMA) && scale === 0 && at > 0) {
      scale = 1;
    } else {
      return NaN;
    }
  }
  const mayBeGrouped = scale === 1000 && digits >= 1000;
  if (mayBeGrouped && isUsual(digits, parameter, unit)) return NaN;
  return digits / (scale || 1);
}

/**
 * Reads a column's cells as `readValue` does, but far sooner for nearly all of
 * them: a plain figure that is usual in the column's unit leaves nothing to judge.
 */
export function valueReader(taken: TakenColumn, mark: DecimalMark | undefined) {
  const { parameter, unit } = taken;
  const judged = remember((cell: Cell) => readValue(cell, taken, mark));
  // A log repeats few figures, and readings that share a value save memory.
  const recentFigures = new Float64Array(RECENT_SLOTS).fill(NaN);
  const recentValues = new Array<Figure>(RECENT_SLOTS);

  return (cell: Cell) => {
    const figure = plainFigure(cell, taken);
    if (!(figure >= 0)) return judged(cell);
    const slot = ((figure * 10_000 + 0.5) >>> 0) % RECENT_SLOTS;
    if (recentFigures[slot] !== figure) {
      recentFigures[slot] = figure;
      recentValues[slot] = figureValue(figure, parameter, unit);
    }
    const read = recentValues[slot];
    return read?.isUsual ? read : judged(cell);
  };
}
