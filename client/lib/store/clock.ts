import { MINUTE } from '@reef/core/time/zoned';
import type { Transaction } from './table/transaction';

const OFFSET_KEY = 'sync/clockOffset';
const MARKS_KEY = 'sync/clockMarks';

/** Less than this is a clock being trimmed, not set back. */
const JUMP_MS = 2_000;

interface Marks {
  /** A time that is known to have passed. */
  latest?: number;
  /** Stamps from here on were made after the clock was set back. */
  doubtedFrom?: number;
}

export const readClockOffset = async (tx: Transaction) =>
  (await tx.get<number>(OFFSET_KEY)) ?? 0;

const readMarks = async (tx: Transaction) =>
  (await tx.get<Marks>(MARKS_KEY)) ?? {};

export type StampClock = ReturnType<typeof createStampClock>;

/**
 * The server's time as far as the device can tell. Only the server turns it
 * back. `uptime` can't be set, but may pause while the device sleeps.
 */
export function createStampClock(wall: () => number, uptime: () => number) {
  let last: { time: number; uptime: number; offset: number } | undefined;

  async function read(tx: Transaction) {
    const marks = await readMarks(tx);
    let offset = await readClockOffset(tx);
    const { latest = -Infinity } = marks;
    const expected =
      last?.offset === offset ? last.time + uptime() - last.uptime : latest;
    const jump = Math.round(Math.max(expected, latest + 1) - (wall() + offset));
    if (jump > JUMP_MS) {
      offset += jump;
      tx.set(OFFSET_KEY, offset);
      tx.set(MARKS_KEY, { doubtedFrom: wall() + offset, ...marks });
    }
    last = { time: wall() + offset, uptime: uptime(), offset };
    return Math.max(last.time, latest);
  }

  return {
    wall,
    read,

    /** The time for a write or a pulled page, which nothing later will fall behind. */
    async stamp(tx: Transaction) {
      const latest = await read(tx);
      tx.set(MARKS_KEY, { ...(await readMarks(tx)), latest });
      return latest;
    },

    /**
     * Takes the server's word, within `margin` of network delay. If stamps were
     * made too early meanwhile, it returns the function that corrects one.
     */
    async set(tx: Transaction, offset: number, margin: number) {
      const { latest = 0, doubtedFrom } = await readMarks(tx);
      const lag = offset - (await readClockOffset(tx));
      if (Math.abs(lag) > margin) tx.set(OFFSET_KEY, offset);
      const kept = await readClockOffset(tx);
      const time = wall() + kept;
      last = { time, uptime: uptime(), offset: kept };
      if (doubtedFrom || latest > time || time - latest > MINUTE) {
        tx.set(MARKS_KEY, { latest: time });
      }
      if (!doubtedFrom || lag <= margin) return undefined;
      return (stamp: number) =>
        stamp < doubtedFrom
          ? stamp
          : Math.max(stamp, Math.min(stamp + lag, time));
    },
  };
}
