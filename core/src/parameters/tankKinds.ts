import { type Bounds, bounds, type Parameter } from './parameter';
import { isSameTarget, type Target, targetFor } from './targets';

export const TANK_KINDS = [
  'mixed',
  'sps',
  'soft',
  'fishOnly',
  'cycling',
] as const;

export type TankKind = (typeof TANK_KINDS)[number];

interface KindFacts {
  label: string;
  /** The first rows of a test, in order. */
  starterKeys: string[];
  /** Where they differ from the defaults, which are a mixed reef's. */
  targets: Partial<Record<string, Bounds>>;
}

const REEF_KEYS = [
  'alkalinity',
  'calcium',
  'magnesium',
  'nitrate',
  'phosphate',
  'salinity',
  'temperature',
];

export const CYCLE_KEYS = ['ammonia', 'nitrite', 'nitrate'];

export const KIND_FACTS: Record<TankKind, KindFacts> = {
  mixed: { label: 'Mixed reef', starterKeys: REEF_KEYS, targets: {} },
  sps: {
    label: 'SPS',
    starterKeys: REEF_KEYS,
    targets: {
      alkalinity: bounds(7.5, 8.5),
      magnesium: bounds(1280, 1400),
      nitrate: bounds(2, 10),
      phosphate: bounds(0.02, 0.08),
      salinity: bounds(34, 36),
      temperature: bounds(25, 26.7),
      ph: bounds(7.9, 8.4),
    },
  },
  soft: {
    label: 'Soft or LPS',
    starterKeys: REEF_KEYS.filter((key) => key !== 'magnesium'),
    targets: {
      alkalinity: bounds(7.5, 10),
      calcium: bounds(380, 450),
      nitrate: bounds(2, 20),
      phosphate: bounds(0.02, 0.15),
    },
  },
  fishOnly: {
    label: 'Fish only',
    starterKeys: ['nitrate', 'salinity', 'temperature', 'ph', 'ammonia'],
    targets: {
      alkalinity: bounds(7, 12),
      calcium: bounds(350, 500),
      magnesium: bounds(1100, 1500),
      nitrate: bounds(0, 40),
      phosphate: bounds(0, 1),
      salinity: bounds(28, 36),
    },
  },
  cycling: {
    label: 'Cycling',
    starterKeys: [...CYCLE_KEYS, 'salinity', 'temperature'],
    targets: {
      alkalinity: bounds(7, 12),
      nitrate: bounds(0, 40),
      phosphate: bounds(0, 1),
    },
  },
};

export const presetTarget = (parameter: Parameter, kind: TankKind = 'mixed') =>
  KIND_FACTS[kind].targets[parameter.key] ?? targetFor(parameter, []);

/** The new kind's targets, except where the keeper has set their own. */
export const targetsForKind = (
  parameters: Parameter[],
  targetOf: (parameter: Parameter) => Target,
  from: TankKind | undefined,
  to: TankKind | undefined,
) =>
  (from === to ? [] : parameters)
    .filter((each) =>
      [each, presetTarget(each, from)].some((preset) =>
        isSameTarget(targetOf(each), preset),
      ),
    )
    .map((each): [Parameter, Target] => [each, presetTarget(each, to)]);
