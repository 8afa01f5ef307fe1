export type Spot = readonly [x: number, y: number];

const at = ([x, y]: Spot) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** SVG outlines around a spot, so that one path can hold any number of marks. */
export const SHAPES = {
  dot: (spot: Spot) =>
    `M${at(spot)}m-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0`,
  diamond: (spot: Spot) => `M${at(spot)}m0 -6l6 6l-6 6l-6 -6z`,
  up: (spot: Spot) => `M${at(spot)}m0 -6l5.5 10h-11z`,
  down: (spot: Spot) => `M${at(spot)}m0 6l5.5 -10h-11z`,
  flag: (spot: Spot) => `M${at(spot)}m-1 -6l9 4l-7.5 3.5v5h-1.5z`,
  square: (spot: Spot) => `M${at(spot)}m-3 -3h6v6h-6z`,
  line: (spot: Spot) => `M${at(spot)}m-7 -1h14v2.5h-14z`,
  dashes: (spot: Spot) => `M${at(spot)}m-7 -1h5v2h-5zm9 0h5v2h-5z`,
  band: (spot: Spot) => `M${at(spot)}m-7 -5h14v10h-14z`,
};

export type Shape = keyof typeof SHAPES;

export const pathThrough = (spots: readonly Spot[]) =>
  `M${spots.map(at).join('L')}`;
