import type { CustomDefinition } from '../parameters/catalogue';
import type { Unit } from '../parameters/unit';
import { forEachSlice, type Pace } from './pace';
import type { ColumnSummary, ImportPlan, UnitOption } from './plan';
import { cellText } from './sheet';
import { fileUnits } from './values/fileUnits';
import type { CellReading } from './values/CellReading';
import type { ReadingList } from './values/ReadingList';
import {
  isTaken,
  type LeftColumn,
  type TakenColumn,
} from './values/settleColumn';

type Tally = Pick<ColumnSummary, 'readings' | 'unusualRows'>;

const SMALLEST_TARGET = 0.001;

export const unitOption = ({ id, name }: Unit): UnitOption => ({ id, name });

function summaryOf(
  settled: TakenColumn | LeftColumn,
  tally: Tally,
): ColumnSummary {
  const { id, heading, sample } = settled.column;
  const examples = sample
    .cells()
    .slice(0, 3)
    .map((cell) => cellText(cell).slice(0, 20));
  const summary = { id, heading, examples, ...tally };
  if (!isTaken(settled)) return { ...summary, whyLeftOut: settled.whyLeftOut };
  const { parameter, unit, unitFrom, definition } = settled;
  const taken = {
    paramKey: parameter.key,
    label: parameter.label,
    unit: unitOption(unit),
    units: fileUnits(parameter).map(unitOption),
    isUnitInferred: unitFrom === 'figures' && parameter.units.length > 1,
    isNew: Boolean(definition),
  };
  return { ...summary, taken };
}

/** A file gives no target, so a new parameter's holds all that was measured. */
function widened(definition: CustomDefinition, value: number) {
  const { defaultMin, defaultMax } = definition;
  if (value * 2 >= defaultMin && value * 2 <= defaultMax) return definition;
  const twice = Number((value * 2).toPrecision(2));
  return {
    ...definition,
    defaultMin: Math.min(defaultMin, twice),
    defaultMax: Math.max(defaultMax, twice),
  };
}

export async function summarise(
  columns: (TakenColumn | LeftColumn)[],
  readings: ReadingList,
  pace: Pace,
): Promise<Pick<ImportPlan, 'columns' | 'tanks' | 'newParameters'>> {
  const tallies = columns.map((): Tally => ({ readings: 0, unusualRows: [] }));
  const tanks = new Set<string>();
  const definitions = new Map<string, CustomDefinition>();
  let lastTank: string | undefined | null = null;
  function count(reading: CellReading) {
    const { from, tank } = reading;
    const tally = tallies[columns.indexOf(from)]!;
    tally.readings += 1;
    if (reading.isUnusual) tally.unusualRows.push(reading.row);
    if (tank !== lastTank) tanks.add((lastTank = tank) ?? '');
    if (!from.definition) return;
    const { key } = from.definition;
    const soFar = definitions.get(key) ?? {
      ...from.definition,
      defaultMax: SMALLEST_TARGET,
    };
    definitions.set(key, widened(soFar, reading.value));
  }
  await forEachSlice(readings.length, pace, (start, end) => {
    for (let at = start; at < end; at += 1) count(readings.at(at));
  });
  return {
    columns: columns.map((each, at) => summaryOf(each, tallies[at]!)),
    tanks: [...tanks],
    newParameters: [...definitions.values()],
  };
}
