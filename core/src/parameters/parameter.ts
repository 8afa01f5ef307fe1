import type { Unit } from './unit';

export interface Bounds {
  min: number;
  max: number;
}

/** A name that also says what unit its figure is in. */
export interface Measure {
  label: string;
  /** In lower case. */
  aliases: string[];
  unitId: string;
  /** Where labs print it in another unit than kits do. */
  labUnitId?: string;
}

/** All figures are in the canonical unit. `min` and `max` are the default target. */
export interface Parameter extends Bounds {
  key: string;
  label: string;
  /** What keepers write in a notebook: Alk, Ca, NO₃. */
  shortLabel: string;
  /** Plain-text formula or element symbol: NO3, Fe. */
  symbol?: string;
  /** Other names that it is searched by, in lower case. */
  aliases: string[];
  measures?: Measure[];
  group: 'water' | 'lab' | 'custom';
  /** Where a lab report prints it. */
  labSection?: 'major' | 'trace' | 'pollutant';
  canonicalUnit: string;
  units: readonly [Unit, ...Unit[]];
  /** Without it, the first unit is the default. */
  defaultUnitId?: string;
  /** Only too much is a worry, so a fall is good news. */
  ceilingOnly: boolean;
  /** A value outside these is refused. */
  possible: Bounds;
  /** A value outside these needs the keeper's confirmation. */
  usual: Bounds;
  /** The smallest change between hobby tests that is worth an alert. */
  noiseFloor: number;
  staleDays: number;
  /** Its definition is missing, so its range is made up and judges nothing. */
  isUnknown?: boolean;
}

export const bounds = (min: number, max: number): Bounds => ({ min, max });
