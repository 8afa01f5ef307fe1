import { sql } from 'kysely';
import type { RecordKind } from '@reef/core/records/kinds';
import {
  binaryType,
  ownedByAccount,
  required,
  type Migrations,
} from '../db/migrate';

declare module '../db/tables' {
  interface Tables {
    /** Changes of one kind and tank that were written and sealed together. */
    recordPages: {
      account: number;
      /** Its first `sequence`, which stays as its name. */
      number: number;
      /** Its place in a pull: the number of its last change. */
      sequence: number;
      kind: RecordKind;
      /** Empty for records without a tank. */
      tankId: string;
      deleted: 0 | 1;
      /** Gone with its tank: each stamp is 1 ms later than `records` says. */
      swept: 0 | 1;
      count: number;
      size: number;
      /** When it was written, or its latest record's time if that is later. */
      horizon: number;
      /** The sealed first and last times of its records, for timed kinds. */
      span: Buffer | null;
      sealed: Buffer;
    };
    /** Where the one stored version of each record is. */
    records: { account: number; id: Buffer; updatedAt: number; page: number };
    /** A random tag for each write, by the number of its last change. */
    commits: { account: number; sequence: number; tag: number };
    /** Deleted tanks that still have pages of records. */
    tankSweeps: { accountId: string; tankId: string };
    /** Wiped accounts that still have rows here. */
    accountSweeps: { account: number };
  }
}

export const recordMigrations: Migrations = {
  async '001'(db, engine) {
    const binary = binaryType(engine);
    await db.schema
      .createTable('recordPages')
      .addColumn('account', 'integer', required)
      .addColumn('number', 'bigint', required)
      .addColumn('sequence', 'bigint', required)
      .addColumn('kind', 'text', required)
      .addColumn('tankId', 'text', required)
      .addColumn('deleted', 'integer', required)
      .addColumn('swept', 'integer', required)
      .addColumn('count', 'integer', required)
      .addColumn('size', 'integer', required)
      .addColumn('horizon', 'bigint', required)
      .addColumn('span', binary)
      .addColumn('sealed', binary, required)
      .addPrimaryKeyConstraint('recordPagesKey', ['account', 'number'])
      .addUniqueConstraint('recordPagesOrder', ['account', 'sequence'])
      .execute();
    await db.schema
      .createIndex('recordPagesByKind')
      .on('recordPages')
      .columns(['account', 'kind', 'deleted', 'tankId', 'horizon'])
      .execute();
    await db.schema
      .createTable('records')
      .addColumn('account', 'integer', required)
      .addColumn('id', binary, required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('page', 'bigint', required)
      .addPrimaryKeyConstraint('recordsKey', ['account', 'id'])
      .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
      .execute();
  },
  async '002'(db) {
    await db.schema
      .createTable('tankSweeps')
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('tankId', 'text', required)
      .addPrimaryKeyConstraint('tankSweepsKey', ['accountId', 'tankId'])
      .execute();
    await db.schema
      .createTable('accountSweeps')
      .addColumn('account', 'integer', (column) => column.primaryKey())
      .execute();
  },
  async '003'(db, engine) {
    await db.schema
      .createTable('commits')
      .addColumn('account', 'integer', required)
      .addColumn('sequence', 'bigint', required)
      .addColumn('tag', 'bigint', required)
      .addPrimaryKeyConstraint('commitsKey', ['account', 'sequence'])
      .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
      .execute();
    await db.schema
      .createIndex('recordPagesByTime')
      .on('recordPages')
      .columns(['account', 'kind', 'deleted', 'horizon'])
      .execute();
    await db.schema
      .alterTable('accounts')
      .addColumn('recordBytes', 'bigint', (c) => c.notNull().defaultTo(0))
      .execute();
    const total = (column: string) =>
      sql`(select coalesce(sum(${sql.ref(column)}), 0) from "recordPages"
           where "account" = "accounts"."number")`;
    await sql`update "accounts" set "recordCount" = ${total('count')},
              "recordBytes" = ${total('size')}`.execute(db);
  },
};
