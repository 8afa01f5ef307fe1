export interface Point {
  x: number;
  y: number;
}

/** The radius is under half a touch target, so a neighbour stays in reach. */
export const DOUBLE_TAP = { ms: 500, radius: 20 };
