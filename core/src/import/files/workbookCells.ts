import { DAY } from '../../time/zoned';
import { forEachPaced, type Pace } from '../pace';
import type { Cell, Row } from '../sheet';

/** A time with no date is stored as a moment of the workbook's first day. */
const FIRST_REAL_YEAR = 1905;

function dateText(date: Date, columnHasTimes: boolean) {
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return '#DATE!';
  const iso = rounded.toISOString();
  if (rounded.getUTCFullYear() < FIRST_REAL_YEAR) return iso.slice(-13, -5);
  const hasTime = columnHasTimes || rounded.getTime() % DAY !== 0;
  return iso.slice(0, hasTime ? 19 : 10);
}

/** A sheet's values as rows of one width, with its dates as ISO text. */
export async function toRows(data: (unknown[] | undefined)[], pace: Pace) {
  // A workbook can't tell midnight from no time, but a column's other cells can.
  const timesLead: number[] = [];
  let width = 0;
  await forEachPaced(data, pace, (values = []) => {
    width = Math.max(width, values.length);
    values.forEach((value, column) => {
      if (!(value instanceof Date)) return;
      const hasTime = value.getTime() % DAY !== 0;
      timesLead[column] = (timesLead[column] ?? 0) + (hasTime ? 1 : -1);
    });
  });

  function toCell(value: unknown, column: number): Cell {
    if (value instanceof Date) {
      return dateText(value, (timesLead[column] ?? 0) > 0);
    }
    return typeof value === 'number' ? value : String(value ?? '');
  }
  const blank: Row = Array.from({ length: width }, () => '');
  const rows: Row[] = [];
  await forEachPaced(data, pace, (values) =>
    rows.push(values ? blank.map((_, at) => toCell(values[at], at)) : blank),
  );
  return rows;
}
