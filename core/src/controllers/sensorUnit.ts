import type { Parameter } from '../parameters/parameter';

const OTHER_NAMES: Record<string, string> = {
  'mg/l': 'ppm',
  psu: 'ppt',
  kh: 'dkh',
};

/** Integrations write `dKh`, `°dKH` or `ºC`, and one space for no unit. */
function plain(label: string) {
  const spelling = label.replace(/[°º\s]/g, '').toLowerCase();
  return OTHER_NAMES[spelling] ?? spelling;
}

/** The parameter's unit that a controller's label names, if it names one. */
export const sensorUnit = (parameter: Parameter, label: string) =>
  parameter.units.find((unit) => plain(unit.id) === plain(label));
