import { groupBy } from '@reef/core/groupBy';
import { exactValue } from '@reef/core/parameters/exactValue';
import type { RecordData } from '@reef/core/records/kinds';
import { DAY } from '@reef/core/time/zoned';
import type { DaySummary, TimeSpan } from '../recordStore';
import { blocksBetween, readBlocks, total, type Block } from './blocks';
import { dataOf, dayNumber, type Row, type Partition } from './rows';
import type { Transaction } from './transaction';

/** What is derived from a partition of readings, and saved with every change to it. */
export interface Head {
  count: number;
  firstAt: number;
  newest: Row;
}

const PAGE_SPAN = 128 * DAY;

export const headKey = (partition: Partition) => `head/${partition.number}`;

const pageKey = (partition: Partition, time: number) =>
  `days/${partition.number}/${Math.floor(time / PAGE_SPAN)}`;

function pageKeys(
  partition: Partition,
  head: Head | undefined,
  span: TimeSpan = {},
) {
  if (!head) return [];
  const first = Math.max(head.firstAt, span.from ?? -Infinity);
  const last = Math.min(head.newest.at, span.to ?? Infinity);
  const keys = [];
  const start = Math.floor(first / PAGE_SPAN) * PAGE_SPAN;
  for (let time = start; time <= last; time += PAGE_SPAN) {
    keys.push(pageKey(partition, time));
  }
  return keys;
}

function summarise(day: number, partition: Partition, rows: Row[]): DaySummary {
  let [low, sum, high] = [Infinity, 0, -Infinity];
  for (const row of rows) {
    const value = exactValue(
      dataOf({ partition, row }) as RecordData<'reading'>,
    );
    low = Math.min(low, value);
    high = Math.max(high, value);
    sum += value;
  }
  return { day, count: rows.length, low, mean: sum / rows.length, high };
}

export async function updateHead(
  tx: Transaction,
  partition: Partition,
  blocks: Block[],
) {
  const [rows] = await readBlocks(tx, blocks.slice(-1));
  const head: Head | undefined = rows && {
    count: total(blocks, 'count'),
    firstAt: blocks[0]!.at,
    newest: rows[rows.length - 1]!,
  };
  tx.set(headKey(partition), head);
}

/** Rebuilds the summaries of the days that begin at the given times. */
export async function updateDays(
  tx: Transaction,
  partition: Partition,
  blocks: Block[],
  days: Set<number>,
) {
  const holders = new Set(
    [...days].flatMap((day) => blocksBetween(blocks, day, day + DAY)),
  );
  const rows = (await readBlocks(tx, [...holders])).flat();
  const rowsByDay = groupBy(rows, ({ at }) => dayNumber(at) * DAY);
  const pages = [...groupBy(days, (day) => pageKey(partition, day))];
  const stored = await tx.getMany<DaySummary[]>(pages.map(([key]) => key));

  pages.forEach(([key, pageDays], index) => {
    const page = (stored[index] ?? []).filter(({ day }) => !days.has(day));
    for (const day of pageDays) {
      const dayRows = rowsByDay.get(day);
      if (dayRows) page.push(summarise(day, partition, dayRows));
    }
    page.sort((a, b) => a.day - b.day);
    tx.set(key, page.length > 0 ? page : undefined);
  });
}

/** Every day that overlaps the span, oldest first. */
export async function readDays(
  tx: Transaction,
  partition: Partition,
  span: TimeSpan,
) {
  const { from = -Infinity, to = Infinity } = span;
  const head = await tx.get<Head>(headKey(partition));
  const start = dayNumber(from) * DAY;
  const keys = pageKeys(partition, head, { from: start, to });
  return (await tx.getMany<DaySummary[]>(keys))
    .flatMap((page) => page ?? [])
    .filter(({ day }) => day >= start && day < to);
}

export async function dropSeries(tx: Transaction, partition: Partition) {
  const head = await tx.get<Head>(headKey(partition));
  for (const key of pageKeys(partition, head)) tx.set(key, undefined);
  tx.set(headKey(partition), undefined);
}
