import { roundTo } from '../numbers/formatNumber';
import { dateText } from '../time/dateText';
import { type Catalogue, inCatalogueOrder } from './catalogue';
import { formatDifference } from './difference';
import { exactValue, type Measured } from './exactValue';
import type { Parameter } from './parameter';
import { isWithin, type Target } from './targets';
import { displayUnit, type UnitSettings } from './units';

type Result = Measured & { takenAt: string };

/** One result of a test, beside the one before it. */
export interface TestChange {
  parameter: Parameter;
  reading: Result;
  previous?: Result;
  /** A later test of this parameter was already there. */
  isBackfill: boolean;
  /** In steps of what a kit can tell apart. */
  size: number;
}

const MOST_NAMED = 3;

/** `lastOf` gives each parameter's newest test from before this one was saved. */
export const testChanges = (
  readings: Result[],
  lastOf: (paramKey: string) => Result | undefined,
  catalogue: Catalogue,
) =>
  inCatalogueOrder(readings, catalogue).map((reading): TestChange => {
    const parameter = catalogue.get(reading.paramKey);
    const last = lastOf(reading.paramKey);
    const isBackfill =
      !!last && Date.parse(last.takenAt) > Date.parse(reading.takenAt);
    const previous = isBackfill ? undefined : last;
    const step = parameter.noiseFloor || (parameter.max - parameter.min) / 5;
    const moved = previous
      ? Math.abs(exactValue(reading) - exactValue(previous))
      : 0;
    return {
      parameter,
      reading,
      previous,
      isBackfill,
      size: roundTo(moved / step, 6),
    };
  });

/** One line for a test that needs no attention. */
export function describeQuietTest(
  changes: TestChange[],
  targetOf: (parameter: Parameter) => Target,
  settings: UnitSettings,
) {
  const isInRange = changes.every(({ parameter, reading }) =>
    isWithin(exactValue(reading), targetOf(parameter)),
  );
  const old = changes.find(({ isBackfill }) => isBackfill);
  if (old) return `Test saved for ${dateText(old.reading.takenAt)}`;

  const moves = [...changes]
    .sort((a, b) => b.size - a.size)
    .flatMap(({ parameter, reading, previous, size }) =>
      previous && size >= 1
        ? `${parameter.shortLabel} ${formatDifference(previous, reading, displayUnit(parameter, settings))}`
        : [],
    );
  const isCompared = changes.some(({ previous }) => previous);
  return [
    'Test saved',
    isInRange && 'All in range',
    moves.slice(0, MOST_NAMED).join(', ') ||
      (isCompared && 'Much as last time'),
  ]
    .filter(Boolean)
    .join('. ');
}
