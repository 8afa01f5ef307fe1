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
    for (let at = start; at < end; at += 1) visit(items[at] as T, at);
    await pace(end / items.length);
  }
}
