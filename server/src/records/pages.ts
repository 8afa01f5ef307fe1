import type { Insertable } from 'kysely';
import type { Change } from '@reef/core/sync/protocol';
import type { Account, AccountTransaction, Context } from '../app/context';
import type { Tables } from '../db/tables';
import { keyOfJson, timeOf, type Version } from './version';

/**
 * Sealing a page costs little more than sealing one record, and a pull sends
 * it without parsing. These bound what one edit has to seal again.
 */
const PAGE_CHANGES = 250;
const PAGE_CHARACTERS = 64 * 1024;

/** JSON never holds a bare line break, so pages split without parsing. */
export const SEPARATOR = ',\n';

interface Page {
  number: number;
  sealed: Buffer;
}

export const openPage = (account: Account, page: Page) =>
  account.key.unseal(page.sealed, `page ${page.number}`);

export const openSpan = (account: Account, number: number, span: Buffer) =>
  account.key.unsealJson<[number, number]>(span, `span ${number}`);

export function sealLines(account: Account, number: number, lines: string[]) {
  const sealed = account.key.seal(lines.join(SEPARATOR), `page ${number}`);
  return { sealed, count: lines.length, size: sealed.length };
}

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
    last.characters += version.json.length;
  }
  return pages;
}

export function sealPage(
  { account, now }: AccountTransaction,
  number: number,
  page: Version[],
): Insertable<Tables['recordPages']> {
  const { change, tankId } = page[0]!;
  const times = page.flatMap((version) => timeOf(version.change) ?? []);
  const span = [Math.min(...times), Math.max(...times)];
  return {
    account: account.number,
    number,
    sequence: number,
    kind: change.type,
    tankId,
    deleted: change.deleted ? 1 : 0,
    swept: 0,
    horizon: Math.max(now(), ...times),
    span: times.length ? account.key.sealJson(span, `span ${number}`) : null,
    ...sealLines(
      account,
      number,
      page.map((version) => version.json),
    ),
  };
}

/** Each change of these pages as JSON; none for a page that has since gone. */
export async function readLines(
  { db }: Context,
  account: Account,
  ...numbers: number[]
): Promise<string[]> {
  const pages = await db
    .selectFrom('recordPages')
    .select(['number', 'sealed'])
    .where('account', '=', account.number)
    .where('number', 'in', numbers)
    .orderBy('number')
    .execute();
  return pages.flatMap((page) =>
    openPage(account, page).toString().split(SEPARATOR),
  );
}

export const parseLine = (line: string) => JSON.parse(line) as Change;

/** Seals a page again without the versions that were replaced. */
export async function dropFromPage(
  transaction: AccountTransaction,
  number: number,
  keys: Set<string>,
) {
  const { db, account } = transaction;
  const lines = await readLines(transaction, account, number);
  const kept = lines.filter((line) => !keys.has(keyOfJson(line)));
  const page = { account: account.number, number };
  await (kept.length
    ? db
        .updateTable('recordPages')
        .set(sealLines(account, number, kept))
        .where((is) => is.and(page))
        .execute()
    : db
        .deleteFrom('recordPages')
        .where((is) => is.and(page))
        .execute());
}
