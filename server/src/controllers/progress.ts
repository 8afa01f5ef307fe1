import type { Feed } from '@reef/core/controllers/contract';
import { changedFeeds } from '@reef/core/controllers/feeds';
import { controllerReadingId } from '@reef/core/records/ids';
import { DAY } from '@reef/core/time/zoned';
import type { Account, Context } from '../app/context';
import { scanRecords } from '../records/scan';
import { writeRecords } from '../records/write';

/** How far one parameter has been read. Times are in epoch milliseconds. */
export interface Progress {
  seenUntil: number;
  storedUntil: number;
  /** The last credible value, as the sensor sent it. */
  lastValue?: number;
  /** Readings up to this time came from earlier sensors. */
  sensorFrom?: number;
  /** How often the readings were replaced. A deleted one keeps its id. */
  replacements?: number;
}

/** How far back a sensor is read: as much as reef-pi keeps. */
export const CATCH_UP = 30 * DAY;

export const NOT_STARTED: Progress = { seenUntil: 0, storedUntil: 0 };

export const readingId = (
  linkId: string,
  paramKey: string,
  time: number,
  { replacements }: Progress,
) =>
  controllerReadingId(
    replacements ? `${linkId} ${replacements}` : linkId,
    paramKey,
    time,
  );

/**
 * A new sensor or unit carries on from the last stored reading, so what the
 * old one had skipped is read again. One that replaces it starts where it did.
 */
export function progressAfter(
  before: { feeds?: Feed[]; progress: Record<string, Progress> },
  feeds: Feed[],
  replaced: string[] = [],
) {
  const progress = { ...before.progress };
  const changed = changedFeeds(feeds, before.feeds).map((f) => f.paramKey);
  for (const paramKey of new Set([...changed, ...replaced])) {
    const old = progress[paramKey];
    if (!old) continue;
    const isReplaced = replaced.includes(paramKey);
    const from = isReplaced ? (old.sensorFrom ?? 0) : old.storedUntil;
    progress[paramKey] = {
      seenUntil: from,
      storedUntil: from,
      sensorFrom: from,
      replacements: (old.replacements ?? 0) + Number(isReplaced),
    };
  }
  return progress;
}

/** In short steps, as a sensor may have been read for years. */
export async function deleteReplacedReadings(
  context: Context,
  account: Account,
  { id: linkId, tankId }: { id: string; tankId: string },
  paramKey: string,
  progress: Progress,
) {
  for await (const batch of scanRecords(context, account, 'reading', {
    tankId,
    from: (progress.sensorFrom ?? 0) + 1,
    mostBytes: Infinity,
  })) {
    const replaced = batch.filter(
      (reading) =>
        reading.controllerId === linkId &&
        reading.paramKey === paramKey &&
        reading.id !==
          readingId(linkId, paramKey, Date.parse(reading.takenAt), progress),
    );
    if (replaced.length === 0) continue;
    await writeRecords(
      context,
      account,
      replaced.map(({ id }) => ({ kind: 'reading', id, deleted: true })),
    );
  }
}
