import type { Generated } from 'kysely';
import { binaryType, required, type Migrations } from '../db/migrate';

declare module '../db/tables' {
  interface Tables {
    accounts: {
      number: Generated<number>;
      id: string;
      email: string;
      passwordHash: string;
      wrappedKey: Buffer;
      createdAt: number;
      /** The number of the account's latest change. */
      sequence: Generated<number>;
      recordCount: Generated<number>;
      recordBytes: Generated<number>;
    };
  }
}

export const accountMigrations: Migrations = {
  async '000'(db, engine) {
    const postgres = engine === 'postgres';
    await db.schema
      .createTable('accounts')
      .addColumn('number', postgres ? 'serial' : 'integer', (column) =>
        postgres ? column.primaryKey() : column.primaryKey().autoIncrement(),
      )
      .addColumn('id', 'text', (column) => column.notNull().unique())
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('passwordHash', 'text', required)
      .addColumn('wrappedKey', binaryType(engine), required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('sequence', 'bigint', (c) => c.notNull().defaultTo(0))
      .addColumn('recordCount', 'integer', (c) => c.notNull().defaultTo(0))
      .execute();
  },
};
