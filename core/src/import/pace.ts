/** Awaited between slices of long work, so that a screen can stay alive. */
export type Pace = (fractionDone: number) => Promise<void> | void;

export const flatOut: Pace = () => undefined;

const SLICE = 4000;

/** The pace of a step that takes the work from one fraction to another. */
export const stepOf =
  (pace: Pace, from: number, to: number): Pace =>
  (fraction) =>
    pace(from + fraction * (to - from));

export async function forEachPaced<T>(
  items: readonly T[],
  pace: Pace,
  visit: (item: T, index: number) => void,
) {
  for (let start = 0; start < items.length; start += SLICE) {
    const end = Math.min(items.length, start + SLICE);
    visitSlice(items, start, end, visit);
    await pace(end / items.length);
  }
}

function visitSlice<T>(
  items: readonly T[],
  start: number,
  end: number,
  visit: (item: T, index: number) => void,
) {
  for (let index = start; index < end; index += 1) {
    visit(items[index] as T, index);
  }
}
