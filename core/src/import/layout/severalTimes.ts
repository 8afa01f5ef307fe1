// Rows such as `Date, Time, Alk, Time, pH`, whose values were not taken together.
import { indexesOf } from './header';
import type { Slot } from './log';
import type { Table } from './tables';

/** Further time columns, each with a parameter between it and the last. */
function laterTimeColumns(table: Table, first: number, until: number) {
  const times = indexesOf(table.roles, (role) => role === 'time').filter(
    (at) => at >= first && at < until,
  );
  return times.filter(
    (at, place) =>
      place > 0 && table.meanings.slice(times[place - 1], at).some(Boolean),
  );
}

/** Returns the function that finds the time column for a column of values. */
export function timeColumnFinder(table: Table, first: number, until: number) {
  const times = [first, ...laterTimeColumns(table, first, until)];
  // Times lead their values, unless the last one has no value after it.
  const lead = table.meanings.slice(times.at(-1)).some(Boolean);
  return ({ at }: Slot) =>
    (lead
      ? times.filter((time) => time < at).at(-1)
      : times.find((time) => time > at)) ?? first;
}
