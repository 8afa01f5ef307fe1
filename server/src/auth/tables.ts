import { ownedByAccount, required, type Migrations } from '../db/migrate';

declare module '../db/tables' {
  interface Tables {
    sessions: {
      id: string;
      accountId: string;
      tokenHash: string;
      /** Stays valid until the next token is used, in case a reply was lost. */
      previousHash: string | null;
      expiresAt: number;
    };
    rateLimits: { key: string; count: number; resetsAt: number };
  }
}

export const authMigrations: Migrations = {
  async '001'(db) {
    await db.schema
      .createTable('sessions')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('tokenHash', 'text', required)
      .addColumn('previousHash', 'text')
      .addColumn('expiresAt', 'bigint', required)
      .execute();
    await db.schema
      .createIndex('sessionsByAccount')
      .on('sessions')
      .column('accountId')
      .execute();
    await db.schema
      .createTable('rateLimits')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('count', 'integer', required)
      .addColumn('resetsAt', 'bigint', required)
      .execute();
  },
};
