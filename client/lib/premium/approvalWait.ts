import { DAY } from '@reef/core/time/zoned';

export interface ApprovalStorage {
  load(): Promise<number | undefined>;
  save(awaitedUntil: number): Promise<void>;
}

/**
 * Remembers an Ask to Buy, of which the store holds no transaction. The store
 * never reports a refusal either, so the wait lapses after a day.
 */
export function createApprovalWait(storage: ApprovalStorage) {
  let awaitedUntil: number | undefined;

  async function awaitUntil(time: number) {
    awaitedUntil = time;
    await storage.save(time).catch(() => {});
  }

  return {
    begin: () => awaitUntil(Date.now() + DAY),
    end: () => awaitUntil(0),
    isAwaited: async () =>
      Date.now() < (awaitedUntil ?? (await storage.load().catch(() => 0)) ?? 0),
  };
}
