import { randomUUID } from 'node:crypto';
import { createAccount } from '../../server/src/accounts/accounts';
import { closeContext, openContext } from '../../server/src/app/openContext';
import { SUBJECTS } from '../../server/src/app/subjects';
import { openSession } from '../../server/src/auth/sessions';
import { readConfig } from '../../server/src/config/config';
import { createApi } from '../../server/src/http/createApi';
import { createStorage } from '../../server/src/testing/storage';

const RECORD_TABLES = ['records', 'recordPages', 'commits'];

/** The real server on a clock that only the schedule moves. */
export async function startSimulatedServer() {
  const storage = await createStorage({ embedded: true });
  const clock = { now: 0 };
  const deletedIds = [];
  const watcher = {
    name: 'watcher',
    onRecordsDeleted: async (_, { ids }) => void deletedIds.push(...ids),
  };
  const context = await openContext(
    readConfig(storage.env),
    [...SUBJECTS, watcher],
    () => clock.now,
  );
  const api = await createApi(context);
  const { db } = context;

  async function answer({ method, url, params, headers, data }) {
    const response = await api.inject({
      method,
      url,
      query: params?.since ? params : {},
      headers: { ...headers },
      payload: data,
    });
    if (response.statusCode >= 500) throw new Error(response.body);
    return [response.statusCode, response.json()];
  }

  /**
   * What `backup` and `restore` do to one account's records, without files.
   * Putting back a snapshot differs in that the server is not told.
   */
  async function backUp({ number }) {
    const head = await db
      .selectFrom('accounts')
      .select(['sequence', 'recordCount', 'recordBytes'])
      .where('number', '=', number)
      .executeTakeFirstOrThrow();
    const tables = await Promise.all(
      RECORD_TABLES.map((table) =>
        db
          .selectFrom(table)
          .selectAll()
          .where('account', '=', number)
          .execute(),
      ),
    );
    return async function restore({ isSnapshot = false } = {}) {
      for (const [index, table] of RECORD_TABLES.entries()) {
        await db.deleteFrom(table).where('account', '=', number).execute();
        if (tables[index].length === 0) continue;
        await db.insertInto(table).values(tables[index]).execute();
      }
      await db
        .updateTable('accounts')
        .set(head)
        .where('number', '=', number)
        .execute();
      if (isSnapshot) return;
      await db.deleteFrom('meta').where('name', '=', 'epoch').execute();
    };
  }

  return {
    context,
    clock,
    /** What the server has told its subjects to clear up after, such as files. */
    deletedIds,
    answer,
    backUp,
    createAccount: () =>
      createAccount(context, {
        email: `${randomUUID()}@example.com`,
        password: 'coral-and-clownfish',
      }),
    openSession: (account) => openSession(context, account),
    async close() {
      await api.close();
      await closeContext(context);
      await storage.remove();
    },
  };
}
