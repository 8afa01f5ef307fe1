import type { Kysely } from 'kysely';

/**
 * Each subject adds its own with `declare module '../db/tables'`. Times are
 * epoch milliseconds and flags are 0 or 1, as both engines agree on those.
 */
export interface Tables {
  meta: { name: string; value: string };
  jobs: { name: string; dueAt: number };
}

export type Database = Kysely<Tables>;
