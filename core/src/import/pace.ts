/** Awaited between slices of long work, so that a screen can stay alive. */
export type Pace = (fractionDone: number) => Promise<void> | void;

export const flatOut: Pace = () => undefined;

const SLICE = 4000;

/** The pace of a step that takes the work from one fraction to another. */
export const stepOf =
  (pace: Pace, from: number, to: number): Pace =>
  (fraction) =>
    pace(from + fraction * (to - from));

/** Hands `work` the bounds of one slice after another. */
export async function forEachSlice(
  length: number,
  pace: Pace,
  work: (start: number, end: number) => void,
) {
  for (let start = 0; start < length; start += SLICE) {
    const end = Math.min(length, start + SLICE);
    work(start, end);
    await pace(end / length);
  }
}

export const forEachPaced = <T>(
  items: readonly T[],
  pace: Pace,
  visit: (item: T, index: number) => void,
) =>
  forEachSlice(items.length, pace, (start, end) => {
    for (let at = start; at < end; at += 1) visit(items[at] as T, at);
  });
