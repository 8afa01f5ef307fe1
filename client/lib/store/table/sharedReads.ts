type Lock = (work: () => Promise<void>) => Promise<void>;

interface Batch<Table> {
  table: Promise<Table>;
  running: Promise<unknown>[];
}

/**
 * A screen asks for dozens of things at once. Reads that overlap share one hold
 * of the lock and one open table, so each value is fetched and decrypted once.
 */
export function createSharedReads<Table>(
  lock: Lock,
  open: () => Promise<Table>,
) {
  let joinable: Batch<Table> | undefined;

  function startBatch() {
    const running: Promise<unknown>[] = [];
    const end = () => {
      if (joinable?.running === running) joinable = undefined;
    };
    const table = new Promise<Table>((resolve, reject) => {
      lock(async () => {
        resolve(open());
        do await Promise.allSettled(running.splice(0));
        while (running.length > 0);
        end();
      }).catch((error: unknown) => {
        end();
        reject(error);
      });
    });
    return { table, running };
  }

  return {
    read<T>(work: (table: Table) => T | Promise<T>) {
      joinable ??= startBatch();
      const result = joinable.table.then(work);
      joinable.running.push(result);
      return result;
    },
    /** Call before asking for the lock to write, so that later reads follow it. */
    closeBatch() {
      joinable = undefined;
    },
  };
}
