import {
  binaryType,
  ownedByAccount,
  required,
  type Migrations,
} from '../db/migrate';

export type LinkPurpose = 'reset' | 'confirm' | 'unsubscribe';

declare module '../db/tables' {
  interface Tables {
    mailLinks: {
      tokenHash: string;
      accountId: string;
      /** `answered` marks a form that was sent, so that a repeat is known. */
      purpose: LinkPurpose | 'answered';
      expiresAt: number;
    };
    outbox: {
      id: string;
      /** Null unless the letter's link needs the account. */
      accountId: string | null;
      sealed: Buffer;
      queuedAt: number;
      dueAt: number;
    };
    confirmedAddresses: { accountId: string };
    summariesSent: { accountId: string; period: string };
  }
}

export const mailMigrations: Migrations = {
  async '001'(db) {
    await db.schema
      .createTable('mailLinks')
      .addColumn('tokenHash', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('purpose', 'text', required)
      .addColumn('expiresAt', 'bigint', required)
      .execute();
    await db.schema
      .createTable('confirmedAddresses')
      .addColumn('accountId', 'text', (column) =>
        ownedByAccount(column).primaryKey(),
      )
      .execute();
    await db.schema
      .createTable('summariesSent')
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('period', 'text', required)
      .addPrimaryKeyConstraint('summariesByPeriod', ['accountId', 'period'])
      .execute();
  },
  '002': (db, engine) =>
    db.schema
      .createTable('outbox')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', (column) =>
        column.references('accounts.id').onDelete('cascade'),
      )
      .addColumn('sealed', binaryType(engine), required)
      .addColumn('queuedAt', 'bigint', required)
      .addColumn('dueAt', 'bigint', required)
      .execute(),
};
