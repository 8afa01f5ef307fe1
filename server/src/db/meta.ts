import type { Database } from './tables';

type MetaName = 'keyCheck' | 'epoch' | 'copy';

export async function readMeta(db: Database, name: MetaName) {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

/** The stored value, which is `proposed` unless one was there already. */
export async function settleMeta(
  db: Database,
  name: MetaName,
  proposed: string,
): Promise<string> {
  const stored = await readMeta(db, name);
  if (stored) return stored;
  await db
    .insertInto('meta')
    .values({ name, value: proposed })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return settleMeta(db, name, proposed);
}

/** Whether there was a value. */
export async function removeMeta(db: Database, name: MetaName) {
  const { numDeletedRows } = await db
    .deleteFrom('meta')
    .where('name', '=', name)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
