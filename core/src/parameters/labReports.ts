import type { Identified } from '../records/kinds';
import { DEFAULT_SETTINGS } from '../records/settings';
import { type Clock, localInstant } from '../time/zoned';
import { type Catalogue, inCatalogueOrder } from './catalogue';
import { exactValue } from './exactValue';
import type { Parameter } from './parameter';
import { rangeOf, type RangeStatus, type Target } from './targets';
import { displayUnit, findUnit, type UnitSettings } from './units';

type Reading = Identified<'reading'>;

export const LAB_SECTIONS = {
  major: 'Major elements',
  trace: 'Trace elements',
  pollutant: 'Pollutants',
  other: 'Nutrients and the rest',
} as const;

type LabSection = keyof typeof LAB_SECTIONS;

export const labSectionOf = (parameter: Parameter): LabSection =>
  parameter.labSection ?? 'other';

const ALSO_REPORTED = ['alkalinity', 'nitrate', 'phosphate', 'salinity'];

/** The lines of a blank report. */
export const labParameters = (catalogue: Catalogue) =>
  catalogue.all.filter(
    ({ key, labSection }) => labSection || ALSO_REPORTED.includes(key),
  );

/**
 * The unit that the parameter is shown in, unless the lab measured something
 * else last time, such as phosphorus.
 */
export function labUnit(
  parameter: Parameter,
  previous: Reading | undefined,
  settings: UnitSettings = DEFAULT_SETTINGS,
) {
  const printed = findUnit(parameter, previous?.entered?.unit);
  return printed?.kitOnly ? printed : displayUnit(parameter, settings);
}

/** A sample has only a date: midday, unless that is still to come. */
export const sampleTime = (sampledAt: string, { now, timeZone }: Clock) =>
  Math.min(now, localInstant(sampledAt, '12:00', timeZone));

export const newestSampleFirst = (
  a: Identified<'icpReport'>,
  b: Identified<'icpReport'>,
) => b.sampledAt.localeCompare(a.sampledAt) || b.id.localeCompare(a.id);

export interface LabLine<R = Reading> {
  parameter: Parameter;
  reading: R;
  target: Target;
  range: RangeStatus;
}

/** How far outside its target a value lies, in widths of that target. */
function excess({ reading, target: { min, max }, range }: LabLine) {
  const value = exactValue(reading);
  return range === 'in' ? 0 : Math.max(min - value, value - max) / (max - min);
}

export const labLine = <R extends Reading>(
  reading: R,
  parameter: Parameter,
  target: Target,
): LabLine<R> => ({
  parameter,
  reading,
  target,
  range: parameter.isUnknown ? 'in' : rangeOf(exactValue(reading), target),
});

export const furthestOutFirst = (a: LabLine, b: LabLine) =>
  excess(b) - excess(a);

/** The furthest out of range first, then in the catalogue's order. */
export const labLines = <R extends Reading>(
  readings: R[],
  catalogue: Catalogue,
  targetOf: (parameter: Parameter) => Target,
) =>
  inCatalogueOrder(readings, catalogue)
    .map((reading) => {
      const parameter = catalogue.get(reading.paramKey);
      return labLine(reading, parameter, targetOf(parameter));
    })
    .sort(furthestOutFirst);
