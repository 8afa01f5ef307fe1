interface Timing {
  firstRetryMs: number;
  longestRetryMs: number;
  /** How long after a success to run again unasked. */
  everyMs?: number;
}

/**
 * Runs `attempt`, one at a time, and again for as long as it answers false or
 * throws. Each wait is twice the last, and spread so that devices don't return
 * together after an outage.
 */
export function createRetryLoop(
  attempt: () => Promise<boolean>,
  { firstRetryMs, longestRetryMs, everyMs }: Timing,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let following: Promise<void> | undefined;
  let failures = 0;
  let isStopped = false;

  const backoff = () =>
    Math.min(firstRetryMs * 2 ** (failures - 1), longestRetryMs) *
    (0.75 + Math.random() / 4);

  async function runOnce() {
    clearTimeout(timer);
    failures = (await attempt().catch(() => false)) ? 0 : failures + 1;
    running = undefined;
    const wait = failures > 0 ? backoff() : everyMs;
    if (wait !== undefined && !isStopped) timer = setTimeout(run, wait);
  }

  /** Resolves after a whole attempt that began after the call. */
  function run(): Promise<void> {
    if (isStopped) return Promise.resolve();
    if (!running) return (running = runOnce());
    return (following ??= running.then(() => {
      following = undefined;
      return run();
    }));
  }

  return {
    run,
    /** Like `run`, but leaves a failing attempt to its own timer. */
    async runUnlessFailing() {
      await running;
      if (failures === 0) await run();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
