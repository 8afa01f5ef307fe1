import { required, type Migrations } from '../db/migrate';
import type { PurchaseSource } from './stores/statement';

declare module '../db/tables' {
  interface Tables {
    /** A row outlives its owner, so that a refunded receipt stays refunded. */
    purchases: {
      source: PurchaseSource;
      keyHash: string;
      accountId: string | null;
      purchasedAt: number;
      statedAt: number;
      refunded: 0 | 1;
      /** By the operator. No receipt undoes it. */
      withdrawn: 0 | 1;
    };
  }
}

export const premiumMigrations: Migrations = {
  async '001'(db) {
    await db.schema
      .createTable('purchases')
      .addColumn('source', 'text', required)
      .addColumn('keyHash', 'text', required)
      .addColumn('accountId', 'text', (column) =>
        column.references('accounts.id').onDelete('set null'),
      )
      .addColumn('purchasedAt', 'bigint', required)
      .addColumn('statedAt', 'bigint', required)
      .addColumn('refunded', 'integer', required)
      .addColumn('withdrawn', 'integer', required)
      .addPrimaryKeyConstraint('purchasesByKey', ['source', 'keyHash'])
      .execute();
    await db.schema
      .createIndex('purchasesByAccount')
      .on('purchases')
      .column('accountId')
      .execute();
  },
};
