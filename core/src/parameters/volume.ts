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

export const volumeUnit = (
  settings: Pick<Settings, 'unitSystem' | 'gallon'>,
) =>
  settings.unitSystem === 'metric' ? LITRES : GALLONS[settings.gallon ?? 'us'];
