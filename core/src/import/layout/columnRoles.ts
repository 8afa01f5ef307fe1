import { partOfDay } from '../dates/parseClock';
import type { Role } from '../headings/roles';
import type { ColumnChoice } from '../plan';
import { cellText } from '../sheet';
import { calculatorColumns } from './doubts';
import { holdsDates, indexesOf, shareOf } from './header';
import { labOfHeadings } from './labs';
import type { Table } from './tables';

const SOURCES = /^(manual|controller|probe|apex|icp|lab)\b/i;

/**
 * The table with the keeper's choices in it, and with only the roles that will
 * be used, so that every other column is read or listed as left out.
 */
export function withSettledRoles(
  table: Table,
  choices: (ColumnChoice | undefined)[],
): Table {
  const { headings, meanings, sample, valueColumn } = table;
  const chosen = (role: Role) =>
    choices.findIndex((each) => each?.role === role);
  const found = choices[table.dateColumn ?? -1] ? undefined : table.dateColumn;
  const dateColumn = chosen('date') < 0 ? found : chosen('date');
  const holds = (at: number, test: (text: string) => unknown) =>
    shareOf(sample, at, (cell) => test(cellText(cell))) > 0.5;
  const calculator = calculatorColumns(table);
  const isTank = (at: number) =>
    table.roles[at] === 'tank' && !calculator.includes(at);
  const tanks = [...headings.keys()].filter(isTank);
  const isSecondBest = (at: number) =>
    /location|system|id$/i.test(headings[at]!);
  const tankAt = tanks.find((at) => !isSecondBest(at)) ?? tanks[0];

  // Tables that stand side by side each start at a date column of their own.
  let lastDate = dateColumn ?? 0;
  const startsTable = (at: number) =>
    chosen('date') < 0 &&
    meanings.slice(lastDate, at).some(Boolean) &&
    meanings.slice(at).some(Boolean) &&
    holdsDates(sample, at);

  function isUsed(role: Role, at: number) {
    if (calculator.includes(at)) return false;
    if (role === 'date') return startsTable(at) && (lastDate = at) > 0;
    if (role === 'time') return chosen('time') < 0;
    if (role === 'tank') return at === tankAt;
    if (role === 'labDetail') return labOfHeadings(headings);
    if (role === 'source') return holds(at, (text) => SOURCES.test(text));
    if (role === 'unit') return valueColumn !== undefined || meanings[at - 1];
    if (role === 'parameter') return valueColumn !== undefined;
    return role !== 'value';
  }

  const roles = choices.map((choice, at) => {
    if (at === dateColumn) return 'date';
    if (at === valueColumn) return 'value';
    const role = table.roles[at];
    return choice ? choice.role : role && isUsed(role, at) ? role : undefined;
  });
  const looksLikeTime = (at: number) => (text: string) =>
    partOfDay(text) ?? (roles[at - 1] === 'date' && /^\d\d?:\d\d/.test(text));
  const isFree = (at: number) =>
    !meanings[at] && !choices[at] && (roles[at] ?? 'halfOfDay') === 'halfOfDay';
  const timeAt = roles.findIndex(
    (_, at) => isFree(at) && holds(at, looksLikeTime(at)),
  );
  if (!roles.includes('time') && timeAt >= 0) roles[timeAt] = 'time';
  return {
    ...table,
    roles,
    dateColumn,
    meanings: meanings.map((each, at) => (roles[at] ? undefined : each)),
  };
}

/**
 * Returns the function that finds the date and time columns for a column of
 * values, as in `Date, Time, Alk, Time, pH`.
 */
export function momentFinder({ roles, meanings }: Table) {
  const dates = indexesOf(roles, (role) => role === 'date');
  const allTimes = indexesOf(roles, (role) => role === 'time');
  const dateOf = (at: number) =>
    dates.filter((date) => date < at).at(-1) ?? dates[0] ?? -1;
  return (at: number) => {
    const dateAt = dateOf(at);
    const own = allTimes.filter((time) => dateOf(time) === dateAt);
    const times = own.filter(
      (time, place) =>
        place === 0 || meanings.slice(own[place - 1], time).some(Boolean),
    );
    // Times lead their values, unless the last one has no value after it.
    const lead = meanings.slice(times.at(-1)).some(Boolean);
    const beside = lead
      ? times.filter((time) => time < at).at(-1)
      : times.find((time) => time > at);
    return { dateAt, timeAt: beside ?? times[0] ?? allTimes[0] ?? -1 };
  };
}
