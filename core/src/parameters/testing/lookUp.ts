import { createCatalogue } from '../catalogue';
import { findUnit } from '../units';

export const catalogue = createCatalogue();

/** A parameter and one of its units, as the last two arguments of most rules. */
export function measure(key, unitId?) {
  const parameter = catalogue.get(key);
  return [parameter, unitId ? findUnit(parameter, unitId) : parameter.units[0]];
}
