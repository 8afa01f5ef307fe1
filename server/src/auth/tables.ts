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
    /** Kept so that a device can be told why its session ended. */
    revokedSessions: {
      id: string;
      /** Null once the account is wiped. */
      accountId: string | null;
      cause: 'password' | 'deletion';
      expiresAt: number;
    };
    knownSources: {
      accountId: string;
      kind: 'device' | 'network';
      hash: string;
      seenAt: number;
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
  async '002'(db) {
    await db.schema
      .createTable('revokedSessions')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', (column) =>
        column.references('accounts.id').onDelete('set null'),
      )
      .addColumn('cause', 'text', required)
      .addColumn('expiresAt', 'bigint', required)
      .execute();
    await db.schema
      .createTable('knownSources')
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('kind', 'text', required)
      .addColumn('hash', 'text', required)
      .addColumn('seenAt', 'bigint', required)
      .addPrimaryKeyConstraint('knownSourcesByAccount', ['accountId', 'hash'])
      .execute();
  },
};
