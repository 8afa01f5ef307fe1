import { sql } from 'kysely';
import type { Context } from '../app/context';

/**
 * A list of lists as a table, sent as one parameter: binding a push's thousands
 * of values one by one takes longer than storing them. Each starts with a UUID.
 */
export function keyRows({ config }: Context, rows: [string, ...number[]][]) {
  const json = JSON.stringify(rows);
  const [table, id] = config.databaseUrl
    ? [
        sql`json_array_elements(${json}::json)`,
        sql`uuid_send((value ->> 0)::uuid)`,
      ]
    : [sql`jsonb_each(${json})`, sql`unhex(value ->> 0, '-')`];
  return {
    table: table.as('given'),
    id: id.$castTo<Buffer>().as('key'),
    number: (index: number) =>
      sql<number>`cast(value ->> ${sql.lit(index)} as bigint)`.as(
        `number${index}`,
      ),
  };
}
