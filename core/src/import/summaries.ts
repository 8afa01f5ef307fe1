import type { CustomDefinition } from '../parameters/catalogue';
import type { Unit } from '../parameters/unit';
import type { ColumnSummary, ImportPlan, UnitOption } from './plan';
import { cellText } from './sheet';
import { fileUnits } from './values/fileUnits';
import type { Candidate } from './values/readColumn';
import {
  isTaken,
  type LeftColumn,
  type TakenColumn,
} from './values/settleColumn';

interface Tally {
  count: number;
  low: number;
  high: number;
}

export const unitOption = ({ id, name }: Unit): UnitOption => ({ id, name });

function summaryOf(
  settled: TakenColumn | LeftColumn,
  readings: number,
): ColumnSummary {
  const { id, heading, cells } = settled.column;
  const examples = cells.slice(0, 3).map((cell) => cellText(cell).slice(0, 20));
  const summary = { id, heading, examples, readings };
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
function widened(definition: CustomDefinition, { low, high }: Tally) {
  const twice = (figure: number) => Number((figure * 2).toPrecision(2));
  return {
    ...definition,
    defaultMin: Math.min(0, twice(low)),
    defaultMax: high > 0 ? twice(high) : 0.001,
  };
}

export function summarise(
  columns: (TakenColumn | LeftColumn)[],
  readings: Candidate[],
): Pick<ImportPlan, 'columns' | 'tanks' | 'newParameters'> {
  const tallies = new Map<TakenColumn | LeftColumn, Tally>();
  const tanks = new Set<string>();
  for (const { from, value, tank } of readings) {
    let tally = tallies.get(from);
    if (!tally) tallies.set(from, (tally = { count: 0, low: 0, high: 0 }));
    tally.count += 1;
    if (value < tally.low) tally.low = value;
    if (value > tally.high) tally.high = value;
    tanks.add(tank ?? '');
  }
  const definitions = new Map<string, CustomDefinition>();
  for (const [settled, tally] of tallies) {
    if (!isTaken(settled) || !settled.definition) continue;
    definitions.set(settled.definition.key, widened(settled.definition, tally));
  }
  return {
    columns: columns.map((each) =>
      summaryOf(each, tallies.get(each)?.count ?? 0),
    ),
    tanks: [...tanks],
    newParameters: [...definitions.values()],
  };
}
