import { LIMITS } from '@reef/core/limits';
import {
  RECORD_SCHEMAS,
  SERVER_OWNED_KINDS,
  type RecordData,
  type RecordKind,
} from '@reef/core/records/kinds';
import { applyEdit } from '@reef/core/sync/parts';
import type { Change } from '@reef/core/sync/protocol';
import { edit } from '@reef/core/sync/versions';
import { withAccount } from '../accounts/withAccount';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { findHeaders, readChanges } from './recordTable';
import { mergeVersions } from './merge';
import { toVersion } from './version';

export type RecordWrite = {
  [K in RecordKind]:
    | { kind: K; id: string; data: RecordData<K> }
    | { kind: K; id: string; deleted: true };
}[RecordKind];

function versionOf(write: RecordWrite, stamp: number, held?: Change) {
  const { id, kind: type } = write;
  const head = { id, type, updatedAt: new Date(stamp).toISOString() };
  if (!('data' in write)) return toVersion({ ...head, deleted: true });
  const data = RECORD_SCHEMAS[type].parse(write.data);
  // Dated as a device's edit is, so that devices can merge it with theirs.
  return toVersion(
    held?.data && held.type === type && !SERVER_OWNED_KINDS.includes(type)
      ? edit(held, applyEdit(type, held.data, data), stamp)
      : { ...head, data },
  );
}

/**
 * Writes as the server, all or nothing, over whatever is stored. With `onlyNew`
 * an id that was ever stored is skipped, so a deleted record stays deleted.
 * Returns how many were written; none are for a deleted tank.
 */
export const writeRecords = (
  context: Context,
  account: Account,
  writes: RecordWrite[],
  { onlyNew = false } = {},
): Promise<number> =>
  withAccount(context, account, async (transaction) => {
    let written = 0;
    for (let at = 0; at < writes.length; at += LIMITS.pushChanges) {
      const batch = new Map(
        writes
          .slice(at, at + LIMITS.pushChanges)
          .map((write) => [write.id.toLowerCase(), write]),
      );
      const headers = await findHeaders(transaction, account, [
        ...batch.keys(),
      ]);
      const replaced = onlyNew ? [] : headers.keys();
      const before = await readChanges(transaction, account, replaced, headers);
      const versions = [...batch].flatMap(([key, write]) => {
        const held = headers.get(key);
        if (held && onlyNew) return [];
        return versionOf(
          write,
          Math.max(context.now(), (held?.stamp ?? 0) + 1),
          before.get(key),
        );
      });
      for (const { status, error } of await mergeVersions(
        transaction,
        versions,
      )) {
        if (error) throw new HttpError(409, error.code, error.message);
        if (status === 'applied') written += 1;
      }
    }
    return written;
  });
