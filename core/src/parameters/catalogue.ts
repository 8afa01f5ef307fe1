import { LAB_ELEMENTS } from './labElements';
import { bounds, type Parameter } from './parameter';
import { scaledUnit } from './unit';
import { WATER_PARAMETERS } from './waterParameters';

export type { Parameter };

export interface Catalogue {
  /** Water parameters, then the keeper's own, then lab elements. */
  all: Parameter[];
  /** Never fails: an unknown key gets a plain entry. */
  get(key: string): Parameter;
}

/** The fields of a `parameterDef` record. */
export interface CustomDefinition {
  key: string;
  label: string;
  canonicalUnit: string;
  defaultMin: number;
  defaultMax: number;
}

export const CUSTOM_KEY_PREFIX = 'custom:';

/** The limits of every parameter that has none of its own. */
export const ANY_VALUE = bounds(-1e9, 1e9);

const BUILT_IN = new Map(
  [...WATER_PARAMETERS, ...LAB_ELEMENTS].map((each) => [each.key, each]),
);

export const builtInParameter = (key: string) => BUILT_IN.get(key);

function customParameter(definition: CustomDefinition): Parameter {
  const { key, label, canonicalUnit, defaultMin, defaultMax } = definition;
  const magnitude = Math.floor(Math.log10(defaultMax - defaultMin));
  const decimals = Math.min(6, Math.max(0, 1 - magnitude));
  return {
    key,
    label,
    shortLabel: label,
    aliases: [],
    group: 'custom',
    canonicalUnit,
    units: [scaledUnit(canonicalUnit, decimals, 1, { dropsZeros: true })],
    min: defaultMin,
    max: defaultMax,
    ceilingOnly: false,
    possible: ANY_VALUE,
    usual: ANY_VALUE,
    noiseFloor: 0,
    staleDays: 35,
  };
}

/** Stands in while a custom parameter's definition has yet to sync. */
const unknownParameter = (key: string): Parameter => ({
  ...customParameter({
    key,
    label: key.replace(CUSTOM_KEY_PREFIX, ''),
    canonicalUnit: '',
    defaultMin: 0,
    defaultMax: 1,
  }),
  isUnknown: true,
});

export function createCatalogue(
  customDefs: readonly CustomDefinition[] = [],
): Catalogue {
  const custom = new Map(
    customDefs
      .filter(({ key }) => !BUILT_IN.has(key))
      .sort((a, b) => a.label.localeCompare(b.label))
      .map((definition) => [definition.key, customParameter(definition)]),
  );
  return {
    all: [...WATER_PARAMETERS, ...custom.values(), ...LAB_ELEMENTS],
    get: (key) => BUILT_IN.get(key) ?? custom.get(key) ?? unknownParameter(key),
  };
}

/** Sorts anything that names a parameter as the catalogue does. */
export function inCatalogueOrder<T extends { paramKey: string }>(
  items: readonly T[],
  { all }: Catalogue,
) {
  const place = ({ paramKey }: T) => {
    const index = all.findIndex(({ key }) => key === paramKey);
    return index < 0 ? all.length : index;
  };
  return [...items].sort((a, b) => place(a) - place(b));
}
