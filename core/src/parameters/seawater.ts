// The UNESCO 1983 equations (EOS-80 and PSS-78), reduced to 25 °C.
const PURE_WATER_DENSITY = 997.04642;
const STANDARD_CONDUCTIVITY = 53.07103;
const SALINITY_TERMS = [0.008, -0.1692, 25.3851, 14.0941, -7.0261, 2.7081];
const WARMTH_TERMS = [0.0005, -0.0056, -0.0066, -0.0375, 0.0636, -0.0144];
const WARMTH_AT_25 = 8.61031;

const polynomial = (terms: number[], x: number) =>
  terms.reduceRight((sum, term) => sum * x + term, 0);

/** Inverts by bisection, over a span far wider than any tank's. */
function invert(rising: (x: number) => number, y: number) {
  let low = -10;
  let high = 250;
  for (let step = 0; step < 56; step += 1) {
    const middle = (low + high) / 2;
    if (rising(middle) < y) low = middle;
    else high = middle;
  }
  return Number(high.toFixed(12)) + 0;
}

export const gravityOfSalinity = (ppt: number) =>
  1 +
  (0.7592294 * ppt -
    0.00420192 * ppt * Math.sqrt(Math.abs(ppt)) +
    0.00048314 * ppt ** 2) /
    PURE_WATER_DENSITY;

export const salinityOfGravity = (gravity: number) =>
  invert(gravityOfSalinity, gravity);

export function salinityOfConductivity(millisiemens: number) {
  if (millisiemens <= 0) return millisiemens;
  const x = Math.sqrt(millisiemens / STANDARD_CONDUCTIVITY);
  return (
    polynomial(SALINITY_TERMS, x) + WARMTH_AT_25 * polynomial(WARMTH_TERMS, x)
  );
}

export const conductivityOfSalinity = (ppt: number) =>
  invert(salinityOfConductivity, ppt);
