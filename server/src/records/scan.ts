import { setImmediate } from 'node:timers/promises';
import type { Identified, RecordKind } from '@reef/core/records/kinds';
import type { Account, Context } from '../app/context';
import { openSpan } from './pageCodec';
import { readPages } from './pages';
import { identify } from './read';
import { timeOf } from './version';

/** `from` is in epoch milliseconds, for the timed kinds. */
interface Scan {
  tankId?: string;
  from?: number;
  mostBytes: number;
}

const PAGES_AT_ONCE = 500;
/** What is unsealed and parsed before other requests get their turn. */
const STEP_BYTES = 256 * 1024;

async function* latestPages(
  { db }: Context,
  account: Account,
  kind: RecordKind,
  { tankId, from = 0 }: Scan,
) {
  let all = db
    .selectFrom('recordPages')
    .select(['number', 'horizon', 'size', 'span'])
    .where((is) => is.and({ account: account.number, kind, deleted: 0 }))
    .where('horizon', '>=', Math.max(0, Math.floor(from)))
    .orderBy('horizon', 'desc')
    .orderBy('number', 'desc')
    .limit(PAGES_AT_ONCE);
  if (tankId) all = all.where('tankId', '=', tankId.toLowerCase());
  let pages = await all.execute();
  yield* pages;
  while (pages.length === PAGES_AT_ONCE) {
    await setImmediate();
    const { horizon, number } = pages.at(-1)!;
    pages = await all
      .where('horizon', '<=', horizon)
      .where((is) => is('horizon', '<', horizon).or('number', '<', number))
      .execute();
    yield* pages;
  }
}

/**
 * Records in small batches, the latest written first, until `mostBytes` have
 * been read. Only one batch is held, however much the account stores.
 */
export async function* scanRecords<K extends RecordKind>(
  context: Context,
  account: Account,
  kind: K,
  scan: Scan,
): AsyncGenerator<Identified<K>[]> {
  const { from = -Infinity, mostBytes } = scan;
  async function read(numbers: number[]) {
    await setImmediate();
    return (await readPages(context, account, ...numbers))
      .filter((change) => !change.deleted && (timeOf(change) ?? from) >= from)
      .map((change) => identify<K>(change))
      .reverse();
  }

  let step: number[] = [];
  let [stepBytes, bytes] = [0, 0];
  for await (const page of latestPages(context, account, kind, scan)) {
    const { number, size, span } = page;
    if (span && openSpan(account, number, span)[1] < from) continue;
    step.push(number);
    stepBytes += size;
    bytes += size;
    if (bytes >= mostBytes) break;
    if (stepBytes < STEP_BYTES) continue;
    yield read(step);
    [step, stepBytes] = [[], 0];
  }
  if (step.length > 0) yield read(step);
}

const LIST_BYTES = 8 * 1024 * 1024;

/** At most `most` records, the latest written first. */
export async function latestRecords<K extends RecordKind>(
  context: Context,
  account: Account,
  kind: K,
  { most, ...query }: Omit<Scan, 'mostBytes'> & { most: number },
) {
  const found: Identified<K>[] = [];
  const scan = { ...query, mostBytes: LIST_BYTES };
  for await (const batch of scanRecords(context, account, kind, scan)) {
    if (found.push(...batch) >= most) break;
  }
  return found.slice(0, most);
}
