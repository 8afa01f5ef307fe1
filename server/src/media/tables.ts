import type { Generated } from 'kysely';
import {
  binaryType,
  ownedByAccount,
  required,
  type Migrations,
} from '../db/migrate';

declare module '../db/tables' {
  interface Tables {
    mediaFiles: {
      accountId: string;
      id: string;
      bytes: number;
      /** 0 for those that version 0.1 stored. */
      thumbnailBytes: Generated<number>;
      /** The item's `Description`, under the account's key. */
      sealed: Buffer;
    };
  }
}

export const mediaMigrations: Migrations = {
  async '001'(db, engine) {
    await db.schema
      .createTable('mediaFiles')
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('id', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('sealed', binaryType(engine), required)
      .addPrimaryKeyConstraint('mediaFilesKey', ['accountId', 'id'])
      .execute();
  },
  '002': (db) =>
    db.schema
      .alterTable('mediaFiles')
      .addColumn('thumbnailBytes', 'integer', (column) =>
        column.notNull().defaultTo(0),
      )
      .execute(),
};
