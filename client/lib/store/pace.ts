const SLICE = 10_000;

export const letScreenRespond = () =>
  new Promise<void>((resolve) => setTimeout(resolve));

/** Works through a long list in slices, so that the screen keeps responding. */
export async function inSlices<T>(
  items: T[],
  work: (slice: T[]) => void | Promise<void>,
) {
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await letScreenRespond();
    await work(items.slice(start, start + SLICE));
  }
}
