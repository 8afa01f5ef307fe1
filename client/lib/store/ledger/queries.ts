import type { RecordKind } from '@reef/core/records/kinds';
import type { ListQuery, Saved, SeriesHead, SeriesKey } from '../recordStore';
import { blocksBetween, blocksOf, readBlocks, type Block } from './blocks';
import type { Ledger } from './ledger';
import { byPosition, dataOf, type Entry, type Shelf } from './rows';
import { headKey, type Head } from './series';

const SHARED_FIELDS = ['tankId', 'paramKey', 'source', 'controllerId'] as const;

type Filter = ListQuery & Partial<SeriesKey>;

export function savedOf<K extends RecordKind>(entry: Entry) {
  const { id, queued } = entry.row;
  const sync = queued ? (queued.error ? 'failed' : 'pending') : 'synced';
  return Object.assign(dataOf(entry), { id, sync }) as unknown as Saved<K>;
}

export const shelvesFor = (ledger: Ledger, kind: RecordKind, filter: Filter) =>
  ledger.shelves.filter(
    ({ shared, ...shelf }) =>
      shelf.kind === kind &&
      shared &&
      SHARED_FIELDS.every(
        (field) =>
          filter[field] === undefined || filter[field] === shared[field],
      ),
  );

/** Reads blocks from the newest back, and only as far as the limit needs. */
export async function newestFirst(
  ledger: Ledger,
  shelves: Shelf[],
  { from = -Infinity, to = Infinity, limit = Infinity }: ListQuery,
) {
  const directories = await Promise.all(
    shelves.map((shelf) => blocksOf(ledger.tx, shelf)),
  );
  const candidates = shelves.flatMap((shelf, index) =>
    blocksBetween(directories[index]!, from, to).map((block) => ({
      shelf,
      block,
    })),
  );
  const horizon = timeCovering(
    candidates.map(({ block }) => block).filter(({ lastAt }) => lastAt < to),
    limit,
  );
  const needed = candidates.filter(({ block }) => block.lastAt >= horizon);
  const contents = await readBlocks(
    ledger.tx,
    needed.map(({ block }) => block),
  );
  const earliest = Math.max(from, horizon);
  return needed
    .flatMap(({ shelf }, index) =>
      contents[index]!.filter(({ at }) => at >= earliest && at < to).map(
        (row): Entry => ({ shelf, row }),
      ),
    )
    .sort((a, b) => byPosition(b.row, a.row))
    .slice(0, limit);
}

/** A time from which the blocks are sure to hold `count` rows. */
function timeCovering(blocks: Block[], count: number) {
  let covered = 0;
  for (const block of blocks.sort((a, b) => b.at - a.at)) {
    covered += block.count;
    if (covered >= count) return block.at;
  }
  return -Infinity;
}

export async function readHeads(ledger: Ledger, tankId: string) {
  const shelves = shelvesFor(ledger, 'reading', { tankId });
  const heads = await ledger.tx.getMany<Head>(shelves.map(headKey));
  return shelves.flatMap((shelf, index): SeriesHead[] => {
    const head = heads[index];
    if (!head) return [];
    const { tankId: _, ...series } = shelf.shared!;
    const newest = savedOf<'reading'>({ shelf, row: head.newest });
    return [{ ...(series as SeriesKey), ...head, newest }];
  });
}

/** The shelf's rows that the server has yet to accept. */
export async function queuedEntries(
  ledger: Ledger,
  shelf: Shelf,
  isWanted: (block: Block) => boolean,
) {
  const blocks = (await blocksOf(ledger.tx, shelf)).filter(isWanted);
  return (await readBlocks(ledger.tx, blocks))
    .flat()
    .filter((row) => row.queued)
    .map((row): Entry => ({ shelf, row }));
}
