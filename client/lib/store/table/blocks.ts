import { groupBy } from '@reef/core/groupBy';
import type { Sum } from '../recordStore';
import {
  byPosition,
  termsOf,
  type Position,
  type QueueCounts,
  type Row,
  type Partition,
} from './rows';
import type { Transaction } from './transaction';

const BLOCK_ROWS = 256;

/** A partition's directory lists these in order. The position is the first row's. */
export interface Block extends Position, QueueCounts {
  key: string;
  lastAt: number;
  count: number;
  /** By group, so that a total needs none of its rows. */
  sums?: Sum[];
}

interface Directory {
  blocksMade: number;
  blocks: Block[];
}

/** Puts a row at a position or, without one, empties the position. */
export interface Edit extends Position {
  row?: Row;
}

const directoryKey = (partition: Partition) => `directory/${partition.number}`;

export async function blocksOf(tx: Transaction, partition: Partition) {
  return (await tx.get<Directory>(directoryKey(partition)))?.blocks ?? [];
}

export async function readBlocks(tx: Transaction, blocks: Block[]) {
  return (await tx.getMany<Row[]>(blocks.map(({ key }) => key))) as Row[][];
}

/** How many blocks lead the list while `holds` is true of them. */
function countWhile(blocks: Block[], holds: (block: Block) => boolean) {
  let [low, high] = [0, blocks.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(blocks[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const blocksBetween = (blocks: Block[], from: number, to: number) =>
  blocks.slice(
    countWhile(blocks, ({ lastAt }) => lastAt < from),
    countWhile(blocks, ({ at }) => at < to),
  );

function sumsOf(partition: Partition, rows: Row[]) {
  const groups = [...groupBy(termsOf(partition, rows), ({ group }) => group)];
  if (groups.length === 0) return undefined;
  return groups.map(([, terms]) => ({
    ...terms[0]!,
    total: terms.reduce((sum, { total }) => sum + total, 0),
  }));
}

function describe(partition: Partition, key: string, rows: Row[]): Block {
  const queued = rows.filter((row) => row.queued);
  const failed = queued.filter((row) => row.queued?.error).length;
  const { at, id } = rows[0]!;
  const lastAt = rows[rows.length - 1]!.at;
  const pending = queued.length - failed;
  const sums = sumsOf(partition, rows);
  return { key, at, id, lastAt, count: rows.length, pending, failed, sums };
}

function merge(rows: Row[], edits: Edit[]) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const { id, at, row } of edits) {
    if (row) byId.set(id, row);
    else if (byId.get(id)?.at === at) byId.delete(id);
  }
  return [...byId.values()].sort(byPosition);
}

function evenPieces(rows: Row[]) {
  const count = Math.ceil(rows.length / BLOCK_ROWS);
  const edge = (index: number) => Math.floor((index * rows.length) / count);
  return Array.from({ length: count }, (_, index) =>
    rows.slice(edge(index), edge(index + 1)),
  );
}

/** Applies the edits in order, rewriting only the blocks that they touch. */
export async function editBlocks(
  tx: Transaction,
  partition: Partition,
  edits: Edit[],
) {
  const directory = await tx.get<Directory>(directoryKey(partition));
  const before = directory?.blocks ?? [];
  let blocksMade = directory?.blocksMade ?? 0;
  const homeOf = (edit: Edit) =>
    before[countWhile(before, (block) => byPosition(block, edit) <= 0) - 1] ??
    before[0];
  const touched = [...groupBy(edits, homeOf)];
  const keys = touched.map(
    ([block]) => block?.key ?? `block/${partition.number}/${blocksMade++}`,
  );
  const contents = await tx.getMany<Row[]>(keys);
  const blocks = new Map(before.map((block) => [block.key, block]));

  touched.forEach(([, blockEdits], index) => {
    const oldKey = keys[index]!;
    blocks.delete(oldKey);
    tx.set(oldKey, undefined);
    evenPieces(merge(contents[index] ?? [], blockEdits)).forEach((rows, n) => {
      const key =
        n === 0 ? oldKey : `block/${partition.number}/${blocksMade++}`;
      tx.set(key, rows);
      blocks.set(key, describe(partition, key, rows));
    });
  });

  const after = [...blocks.values()].sort(byPosition);
  tx.set(directoryKey(partition), { blocksMade, blocks: after });
  return after;
}

export async function dropBlocks(tx: Transaction, partition: Partition) {
  for (const { key } of await blocksOf(tx, partition)) tx.set(key, undefined);
  tx.set(directoryKey(partition), undefined);
}

export const total = (blocks: Block[], field: 'count' | keyof QueueCounts) =>
  blocks.reduce((sum, block) => sum + block[field], 0);
