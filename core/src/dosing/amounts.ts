export const TOLERANCE = 1e-9;

/** Trace doses need hundredths; a large dose is measured to a tenth. */
export const roundMl = (ml: number) => {
  if (ml < 1) return Number(ml.toPrecision(2));
  return Number(ml.toFixed(ml < 10 ? 2 : 1));
};

export const formatMl = (ml: number) => `${roundMl(ml)} ml`;

export const sumOf = (amounts: readonly { ml: number }[]) =>
  amounts.reduce((sum, { ml }) => sum + ml, 0);
