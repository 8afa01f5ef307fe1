// Rows such as `Date, Time, Alk, Time, pH`, whose values were not taken together.
import { indexesOf } from './header';
import type { Table } from './tables';

/** Further time columns, each with a parameter between it and the last. */
export function laterTimeColumns(table: Table, first: number, until: number) {
  const times = indexesOf(table.roles, (role) => role === 'time').filter(
    (at) => at >= first && at < until,
  );
  return times.filter(
    (at, place) =>
      place > 0 && table.meanings.slice(times[place - 1], at).some(Boolean),
  );
}

/** Times lead their values, unless the last one has no value after it. */
export function timeBeside({ meanings }: Table, at: number, times: number[]) {
  const lead = meanings.slice(times.at(-1)).some(Boolean);
  const beside = lead
    ? times.filter((time) => time < at).at(-1)
    : times.find((time) => time > at);
  return beside ?? times[0]!;
}
