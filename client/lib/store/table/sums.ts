import type { SummedKind } from '@reef/core/records/kinds';
import { blocksOf, readBlocks, type Block } from './blocks';
import { partitionsFor } from './queries';
import type { RecordTable } from './recordTable';
import { termsOf } from './rows';

/** Opens only the blocks whose sum for a group may straddle its split time. */
export async function readSums(
  table: RecordTable,
  kind: SummedKind,
  splitTimes: Map<string, number>,
) {
  const directories = await Promise.all(
    partitionsFor(table, kind, {}).map((partition) =>
      blocksOf(table.tx, partition),
    ),
  );
  const straddles = ({ sums = [], lastAt }: Block) =>
    sums.some(({ group, at }) => {
      const split = splitTimes.get(group) ?? Infinity;
      return at < split && split <= lastAt;
    });
  const blocks = directories.flat();
  const opened = await readBlocks(table.tx, blocks.filter(straddles));
  return [
    ...blocks.flatMap((block) => (straddles(block) ? [] : (block.sums ?? []))),
    ...termsOf({ kind }, opened.flat()),
  ];
}
