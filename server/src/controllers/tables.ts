import {
  binaryType,
  ownedByAccount,
  required,
  type Migrations,
} from '../db/migrate';

declare module '../db/tables' {
  interface Tables {
    /** The part of each `controllerLink` record that never leaves the server. */
    controllerSecrets: {
      id: string;
      accountId: string;
      sealed: Buffer;
      /** Counts the saves, so that a slow refresh can't undo a later one. */
      revision: number;
      /** Null while the credentials are refused. */
      dueAt: number | null;
    };
    removedControllers: {
      id: string;
      accountId: string;
      tankId: string;
      removedAt: number;
      sealed: Buffer;
    };
  }
}

export const controllerMigrations: Migrations = {
  async '001'(db, engine) {
    await db.schema
      .createTable('controllerSecrets')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('sealed', binaryType(engine), required)
      .addColumn('revision', 'integer', required)
      .addColumn('dueAt', 'bigint')
      .execute();
    for (const column of ['accountId', 'dueAt']) {
      await db.schema
        .createIndex(`controllerSecrets_${column}`)
        .on('controllerSecrets')
        .column(column)
        .execute();
    }
  },
  async '002'(db, engine) {
    await db.schema
      .createTable('removedControllers')
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('id', 'text', required)
      .addColumn('tankId', 'text', required)
      .addColumn('removedAt', 'bigint', required)
      .addColumn('sealed', binaryType(engine), required)
      .addPrimaryKeyConstraint('removedControllersKey', ['accountId', 'id'])
      .execute();
  },
};
