import type { Insertable } from 'kysely';
import type { Change } from '@reef/core/sync/protocol';
import type { Account, AccountTransaction, Context } from '../app/context';
import type { Tables } from '../db/tables';
import { openPage, sealChanges, sealSpan } from './pageCodec';
import { keyOf, timeOf, type Version } from './version';

/**
 * Sealing a page costs little more than sealing one record, and a pull sends
 * it without parsing. These bound what one edit has to seal again.
 */
const PAGE_CHANGES = 250;
const PAGE_CHARACTERS = 64 * 1024;

/** Splits versions into pages, each of one kind and tank. */
export function paginate(versions: Iterable<Version>): Version[][] {
  const pages: Version[][] = [];
  const open = new Map<string, { page: Version[]; characters: number }>();
  for (const version of versions) {
    const { type, deleted } = version.change;
    const group = (deleted ? '-' : '') + type + version.tankId;
    let last = open.get(group);
    if (
      !last ||
      last.page.length >= PAGE_CHANGES ||
      last.characters >= PAGE_CHARACTERS
    ) {
      open.set(group, (last = { page: [], characters: 0 }));
      pages.push(last.page);
    }
    last.page.push(version);
    last.characters += version.size;
  }
  return pages;
}

export function sealPage(
  { account, now }: AccountTransaction,
  number: number,
  page: Version[],
) {
  const { change, tankId } = page[0]!;
  const times = page
    .map(({ change }) => timeOf(change))
    .filter((time) => time !== undefined);
  return {
    account: account.number,
    number,
    sequence: number,
    kind: change.type,
    tankId,
    deleted: change.deleted ? 1 : 0,
    swept: 0,
    horizon: Math.max(now(), ...times),
    span: sealSpan(account, number, times),
    ...sealChanges(
      account,
      number,
      page.map((version) => version.change),
      page.every(({ json }) => json)
        ? page.map(({ json }) => json).join()
        : undefined,
    ),
  } satisfies Insertable<Tables['recordPages']>;
}

/** The changes of these pages; none for a page that has since gone. */
export async function readPages(
  { db }: Context,
  account: Account,
  ...numbers: number[]
): Promise<Change[]> {
  const pages = await db
    .selectFrom('recordPages')
    .select(['number', 'sealed'])
    .where('account', '=', account.number)
    .where('number', 'in', numbers)
    .orderBy('number')
    .execute();
  return pages.flatMap((page) => openPage(account, page));
}

/** Seals a page again without the replaced versions, and returns the bytes freed. */
export async function dropFromPage(
  { db, account }: AccountTransaction,
  number: number,
  keys: Set<string>,
) {
  const where = { account: account.number, number };
  const page = await db
    .selectFrom('recordPages')
    .select(['number', 'sealed', 'count'])
    .where((is) => is.and(where))
    .executeTakeFirstOrThrow();
  if (page.count === keys.size) {
    await db
      .deleteFrom('recordPages')
      .where((is) => is.and(where))
      .execute();
    return page.sealed.length;
  }
  const kept = openPage(account, page).filter((one) => !keys.has(keyOf(one)));
  const smaller = sealChanges(account, number, kept);
  await db
    .updateTable('recordPages')
    .set(smaller)
    .where((is) => is.and(where))
    .execute();
  return page.sealed.length - smaller.size;
}
