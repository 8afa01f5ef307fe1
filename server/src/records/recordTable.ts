import { sql } from 'kysely';
import type { RecordKind } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import type { Account, AccountTransaction, Context } from '../app/context';
import { advanceHead, readUsage } from './history';
import { keyRows } from './keyRows';
import { dropFromPage, paginate, readPages, sealPage } from './pages';
import { keyOf, type Version } from './version';

/** What is known of a stored record without unsealing it. */
export interface Header {
  kind: RecordKind;
  stamp: number;
  deleted: boolean;
  tankId: string;
  page: number;
}

type HeadersByKey = Map<string, Header>;

const bytesToKey = (bytes: Buffer) =>
  bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export async function findHeaders(
  context: Context,
  account: Account,
  keys: string[],
): Promise<HeadersByKey> {
  if (!keys.length) return new Map();
  const { db } = context;
  const wanted = keyRows(
    context,
    keys.map((key) => [key]),
  );
  const rows = await db
    .selectFrom('records')
    .innerJoin('recordPages', (join) =>
      join
        .onRef('recordPages.account', '=', 'records.account')
        .onRef('recordPages.number', '=', 'records.page'),
    )
    .select(['id', 'updatedAt', 'page', 'kind', 'deleted', 'swept', 'tankId'])
    .where('records.account', '=', account.number)
    .where('id', 'in', db.selectFrom(wanted.table).select(wanted.id))
    .execute();
  return new Map(
    rows.map(({ id, kind, updatedAt, deleted, swept, tankId, page }) => [
      bytesToKey(id),
      { kind, stamp: updatedAt + swept, deleted: !!deleted, tankId, page },
    ]),
  );
}

function keysByPage(keys: Iterable<string>, headers: HeadersByKey) {
  const pages = new Map<number, Set<string>>();
  for (const key of keys) {
    const page = headers.get(key)?.page;
    if (page) pages.set(page, (pages.get(page) ?? new Set<string>()).add(key));
  }
  return pages;
}

export async function readChanges(
  context: Context,
  account: Account,
  keys: Iterable<string>,
  headers: HeadersByKey,
): Promise<Map<string, Change>> {
  const changes = new Map<string, Change>();
  for (const [page, wanted] of keysByPage(keys, headers)) {
    for (const change of await readPages(context, account, page)) {
      if (wanted.has(keyOf(change))) changes.set(keyOf(change), change);
    }
  }
  return changes;
}

export async function announceDeleted(
  transaction: AccountTransaction,
  kind: RecordKind,
  ids: string[],
) {
  for (const subject of transaction.subjects) {
    await subject.onRecordsDeleted?.(transaction, { kind, ids });
  }
}

/** Stores versions of distinct records in place of those in `headers`. */
export async function storeVersions(
  transaction: AccountTransaction,
  versions: Version[],
  headers: HeadersByKey,
) {
  if (!versions.length) return;
  const { db, account } = transaction;
  const keys = versions.map((version) => version.key);
  let bytes = 0;
  for (const [page, replaced] of keysByPage(keys, headers)) {
    bytes -= await dropFromPage(transaction, page, replaced);
  }

  let { sequence: last } = await readUsage(transaction);
  const pages = paginate(versions).map((page) => ({
    page,
    sequence: (last += page.length),
  }));
  const rows = pages.map(({ page, sequence }) =>
    sealPage(transaction, sequence, page),
  );
  await advanceHead(transaction, {
    changes: versions.length,
    records: keys.filter((key) => !headers.has(key)).length,
    bytes: rows.reduce((sum, { size }) => sum + size, bytes),
  });
  await db.insertInto('recordPages').values(rows).execute();
  const index = keyRows(
    transaction,
    pages.flatMap(({ page, sequence }) =>
      page.map(({ key, stamp }): [string, number, number] => [
        key,
        stamp,
        sequence,
      ]),
    ),
  );
  await db
    .insertInto('records')
    .columns(['account', 'id', 'updatedAt', 'page'])
    .expression(
      db
        .selectFrom(index.table)
        .select([
          sql`cast(${account.number} as integer)`.as('account'),
          index.id,
          index.number(1),
          index.number(2),
        ])
        // Without a condition, SQLite reads `on conflict` as a join's.
        .where(sql.lit(true))
        // In the index's order, each of its pages is visited once.
        .orderBy('key'),
    )
    .onConflict((conflict) =>
      conflict.columns(['account', 'id']).doUpdateSet((row) => ({
        updatedAt: row.ref('excluded.updatedAt'),
        page: row.ref('excluded.page'),
      })),
    )
    .execute();

  for (const { page } of pages) {
    const { type: kind, deleted } = page[0]!.change;
    if (deleted)
      await announceDeleted(
        transaction,
        kind,
        page.map(({ key }) => key),
      );
  }
}
