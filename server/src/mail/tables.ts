import { ownedByAccount, required, type Migrations } from '../db/migrate';

export type LinkPurpose = 'reset' | 'confirm' | 'unsubscribe';

declare module '../db/tables' {
  interface Tables {
    mailLinks: {
      tokenHash: string;
      accountId: string;
      purpose: LinkPurpose;
      expiresAt: number;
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
};
