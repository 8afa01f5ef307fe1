import type { Settings } from '../records/settings';
import { scaledUnit } from './unit';

const volume = (id: string, name: string, litres: number) =>
  scaledUnit(id, 1, 1, {
    name,
    dropsZeros: true,
    toCanonical: (amount) => amount * litres,
    fromCanonical: (amount) => amount / litres,
  });

const LITRES = volume('L', 'litres', 1);

const GALLONS = {
  us: volume('US gal', 'US gallons', 3.785411784),
  uk: volume('UK gal', 'UK gallons', 4.54609),
};

export const VOLUME_UNITS = [LITRES, GALLONS.us, GALLONS.uk];

export const volumeUnit = (
  settings: Pick<Settings, 'unitSystem' | 'gallon'>,
) =>
  settings.unitSystem === 'metric' ? LITRES : GALLONS[settings.gallon ?? 'us'];

/** The United States, its territories, and the few others that use °F. */
const IMPERIAL_REGIONS = 'US AS GU MP PR VI BS BZ KY LR PW'.split(' ');

export const regionalUnitSystem = (
  region: string | null,
): Settings['unitSystem'] =>
  IMPERIAL_REGIONS.includes(region ?? '') ? 'imperial' : 'metric';
