import type { Access } from '@reef/core/controllers/contract';
import type { RecordData } from '@reef/core/records/kinds';
import { MINUTE } from '@reef/core/time/zoned';
import type { Account, AccountTransaction, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { getRecord } from '../records/read';
import { writeRecords } from '../records/write';
import type { Progress } from './progress';
import type { Session } from './providers/provider';

export interface Secrets {
  access: Access;
  session: Session;
  progress: Record<string, Progress>;
}

export interface Link {
  id: string;
  revision: number;
  record: RecordData<'controllerLink'>;
  secrets: Secrets;
}

const labelOf = (id: string) => `controller ${id}`;

export async function loadLink(
  context: Context,
  account: Account,
  id: string,
): Promise<Link> {
  const row = await context.db
    .selectFrom('controllerSecrets')
    .select(['sealed', 'revision'])
    .where((is) => is.and({ id, accountId: account.id }))
    .executeTakeFirst();
  const record = await getRecord(context, account, 'controllerLink', id);
  if (!row || !record) {
    throw new HttpError(404, 'not_found', 'There is no such controller');
  }
  const secrets = account.key.unsealJson<Secrets>(row.sealed, labelOf(id));
  return { id, revision: row.revision, record, secrets };
}

export const linksOf = ({ db }: Context, account: Account) =>
  db
    .selectFrom('controllerSecrets')
    .select(['id', 'dueAt'])
    .where('accountId', '=', account.id)
    .execute();

export async function saveLink(
  transaction: AccountTransaction,
  { id, revision, record, secrets }: Link,
) {
  const { db, account, now } = transaction;
  const row = {
    sealed: account.key.sealJson(secrets, labelOf(id)),
    revision: revision + 1,
    dueAt:
      record.status === 'expired'
        ? null
        : now() + record.intervalMinutes * MINUTE,
  };
  await db
    .insertInto('controllerSecrets')
    .values({ id, accountId: account.id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  // Devices get the part of a sign-in that is no secret, to offer it again.
  const { address, user } = {
    address: undefined,
    user: undefined,
    ...secrets.access,
  };
  await writeRecords(transaction, account, [
    { kind: 'controllerLink', id, data: { ...record, address, user } },
  ]);
}

export async function forgetSecrets(
  { db, account }: AccountTransaction,
  ids: string[],
) {
  await db
    .deleteFrom('controllerSecrets')
    .where('accountId', '=', account.id)
    .where('id', 'in', ids)
    .execute();
}
