import { bounds, type Parameter } from './parameter';
import { microgramsPerLitre, ppm } from './unit';

const SPELLINGS: Record<string, string[]> = {
  aluminium: ['aluminum'],
  chloride: ['chlorine'],
  fluoride: ['fluorine'],
  silicon: ['silicate'],
  sulphur: ['sulfur'],
};

function element(label: string, symbol: string, min: number, max: number) {
  const key = label.toLowerCase();
  return {
    key,
    label,
    shortLabel: symbol,
    symbol,
    aliases: SPELLINGS[key] ?? [],
    group: 'lab',
    canonicalUnit: 'ppm',
    min,
    max,
    ceilingOnly: min === 0,
    noiseFloor: (max - min) / 4,
    staleDays: 120,
  } satisfies Partial<Parameter>;
}

/** The target is in mg/L. */
const major = (
  label: string,
  symbol: string,
  min: number,
  max: number,
  decimals = 0,
): Parameter => ({
  ...element(label, symbol, min, max),
  labSection: 'major',
  units: [ppm(decimals, { label: 'mg/L' })],
  possible: bounds(0, max * 20),
  usual: bounds(min / 4, max * 2),
});

/** The target is in µg/L. */
const trace = (
  label: string,
  symbol: string,
  min: number,
  max: number,
): Parameter => ({
  ...element(label, symbol, min / 1000, max / 1000),
  labSection: 'trace',
  units: [
    microgramsPerLitre(max < 50 ? 2 : 0),
    ppm(max < 50 ? 5 : 3, { label: 'mg/L', dropsZeros: true }),
  ],
  possible: bounds(0, 100),
  usual: bounds(0, (max * 20) / 1000),
});

const pollutant = (label: string, symbol: string, max: number): Parameter => ({
  ...trace(label, symbol, 0, max),
  labSection: 'pollutant',
});

/** What only a lab measures. Its phosphorus is stored as phosphate. */
export const LAB_ELEMENTS = [
  major('Chloride', 'Cl', 17550, 21450),
  major('Sodium', 'Na', 10000, 11200),
  major('Sulphur', 'S', 850, 980),
  major('Bromine', 'Br', 55, 75),
  major('Fluoride', 'F', 1.17, 1.43, 2),
  trace('Silicon', 'Si', 0, 200),
  trace('Lithium', 'Li', 180, 350),
  trace('Molybdenum', 'Mo', 10, 20),
  trace('Barium', 'Ba', 4, 20),
  trace('Nickel', 'Ni', 3, 6),
  trace('Vanadium', 'V', 2, 10),
  trace('Zinc', 'Zn', 3, 8),
  trace('Manganese', 'Mn', 0, 5),
  trace('Iron', 'Fe', 0, 2.5),
  trace('Chromium', 'Cr', 0, 1),
  trace('Cobalt', 'Co', 0, 1),
  trace('Copper', 'Cu', 0, 6),
  trace('Selenium', 'Se', 0, 5),
  pollutant('Aluminium', 'Al', 30),
  pollutant('Antimony', 'Sb', 10),
  pollutant('Arsenic', 'As', 1),
  pollutant('Beryllium', 'Be', 0.5),
  pollutant('Cadmium', 'Cd', 1),
  pollutant('Lanthanum', 'La', 10),
  pollutant('Lead', 'Pb', 1),
  pollutant('Mercury', 'Hg', 1),
  pollutant('Scandium', 'Sc', 1),
  pollutant('Silver', 'Ag', 10),
  pollutant('Tin', 'Sn', 10),
  pollutant('Titanium', 'Ti', 3.5),
  pollutant('Tungsten', 'W', 30),
  pollutant('Zirconium', 'Zr', 1),
];
