import { groupBy } from '@reef/core/groupBy';
import { DAY } from '@reef/core/time/zoned';
import { blocksBetween, blocksOf, readBlocks } from './blocks';
import type { Pointer } from './idIndex';
import type { Partition, StoredRecord } from './rows';
import type { Transaction } from './transaction';

/** The records that are where these pointers say, by id. */
export async function followPointers(
  { tx, partitions }: { tx: Transaction; partitions: Partition[] },
  pointers: Pointer[],
) {
  const found = new Map<string, StoredRecord>();
  const byPartition = groupBy(pointers, (pointer) => pointer.partition);
  for (const partition of partitions) {
    const wantedHere = byPartition.get(partition.number);
    if (!wantedHere) continue;
    const blocks = await blocksOf(tx, partition);
    const holders = [...new Set(wantedHere.map(({ day }) => day))].flatMap(
      (day) => blocksBetween(blocks, day * DAY, (day + 1) * DAY),
    );
    const wanted = new Set(wantedHere.map(({ id }) => id));
    for (const rows of await readBlocks(tx, [...new Set(holders)])) {
      for (const row of rows) {
        if (wanted.has(row.id)) found.set(row.id, { partition, row });
      }
    }
  }
  return found;
}
