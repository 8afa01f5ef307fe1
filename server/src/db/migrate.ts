import {
  Migrator,
  type ColumnDefinitionBuilder,
  type Kysely,
  type Migration,
} from 'kysely';
import { OperatorError } from '../app/operatorError';
import type { Database } from './tables';

export type Engine = 'sqlite' | 'postgres';

/**
 * Steps by number: every subject's `001` runs before any `002`, and `000` makes
 * the tables that others refer to. A released step never changes.
 */
export type Migrations = Record<
  string,
  (db: Kysely<unknown>, engine: Engine) => Promise<void>
>;

export const binaryType = (engine: Engine) =>
  engine === 'postgres' ? 'bytea' : 'blob';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** For a text column of account ids whose rows go when the account does. */
export const ownedByAccount = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('accounts.id').onDelete('cascade');

const base: Migrations = {
  async '000'(db) {
    await db.schema
      .createTable('meta')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', required)
      .execute();
    await db.schema
      .createTable('jobs')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('dueAt', 'bigint', required)
      .execute();
  },
};

export async function migrate(
  db: Database,
  engine: Engine,
  subjects: readonly { name: string; migrations?: Migrations }[],
  beforeUpgrade: () => Promise<void>,
) {
  const steps: Record<string, Migration> = {};
  for (const subject of [{ name: 'base', migrations: base }, ...subjects]) {
    for (const [step, run] of Object.entries(subject.migrations ?? {})) {
      steps[`${step}/${subject.name}`] = { up: (on) => run(on, engine) };
    }
  }
  const migrator = new Migrator({
    db,
    allowUnorderedMigrations: true,
    provider: { getMigrations: async () => steps },
  });
  const known = await migrator.getMigrations();
  const done = known.filter(({ executedAt }) => executedAt).length;
  if (done > 0 && done < known.length) await beforeUpgrade();
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new OperatorError(
      'A newer version has upgraded this database. Run that version, or put back a copy from before the upgrade.',
    );
  }
  if (error) {
    throw new OperatorError(
      `Can't bring the database up to date: ${(error as Error).message}`,
    );
  }
}
