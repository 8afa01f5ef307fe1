// A page is the items of a JSON list of changes, sealed under its number. With
// no brackets of their own, pages join into a reply without being parsed.
import type { Change } from '@reef/core/sync/protocol';
import type { Account } from '../app/context';

interface Page {
  number: number;
  sealed: Buffer;
}

const COMMA = Buffer.from(',');

const unseal = (account: Account, { number, sealed }: Page) =>
  account.key.unseal(sealed, `page ${number}`);

/** `items` is for a caller that already has the changes as JSON. */
export function sealChanges(
  account: Account,
  number: number,
  changes: Change[],
  items = JSON.stringify(changes).slice(1, -1),
) {
  const sealed = account.key.seal(items, `page ${number}`);
  return { sealed, count: changes.length, size: sealed.length };
}

export const openPage = (account: Account, page: Page) =>
  JSON.parse(`[${unseal(account, page).toString()}]`) as Change[];

/** The items of one JSON list that holds the changes of all these pages. */
export const joinPages = (account: Account, pages: Page[]) =>
  pages.flatMap((page) => [COMMA, unseal(account, page)]).slice(1);

export const sealSpan = (account: Account, number: number, times: number[]) =>
  times.length > 0
    ? account.key.sealJson(
        [Math.min(...times), Math.max(...times)],
        `span ${number}`,
      )
    : null;

export const openSpan = (account: Account, number: number, span: Buffer) =>
  account.key.unsealJson<[number, number]>(span, `span ${number}`);
