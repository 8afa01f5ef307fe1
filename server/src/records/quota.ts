import { LIMITS } from '@reef/core/limits';
import type { ApiError } from '@reef/core/sync/protocol';
import type { Version } from './version';

/** Past the limit there is this much room left for edits. */
const EDIT_ROOM_BYTES = 64 * 1024 * 1024;

const full = (limit: string): ApiError => ({
  code: 'account_full',
  message: `An account holds at most ${limit}, deleted ones included`,
});

const TOO_MANY = full(`${LIMITS.accountRecords / 1e6} million records`);
const TOO_BIG = full(`${LIMITS.accountRecordBytes / 1024 ** 3} GB of records`);

/** Admits the versions of one push in turn, or says why one doesn't fit. */
export function createQuota(usage: {
  recordCount: number;
  recordBytes: number;
}) {
  let { recordCount, recordBytes } = usage;
  return ({ change, size }: Version, isNew: boolean) => {
    if (!isNew && change.deleted) return undefined;
    if (isNew && recordCount >= LIMITS.accountRecords) return TOO_MANY;
    const room = isNew ? 0 : EDIT_ROOM_BYTES;
    if (recordBytes >= LIMITS.accountRecordBytes + room) return TOO_BIG;
    recordCount += Number(isNew);
    recordBytes += size;
    return undefined;
  };
}
