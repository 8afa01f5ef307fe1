import readXlsxFile from 'read-excel-file/universal';
import { DAY } from '../../time/zoned';
import { ImportRefusal } from '../ImportRefusal';
import { stepOf, type Pace } from '../pace';
import type { Cell, Sheet } from '../sheet';
import { unpackWorkbook } from './unpackWorkbook';

/** A time with no date is stored as a moment of the workbook's first day. */
const FIRST_REAL_YEAR = 1905;

/** A workbook can't tell midnight from no time, but its other cells can. */
function columnsWithTimes(data: unknown[][]) {
  const balance: number[] = [];
  for (const row of data) {
    row.forEach((value, column) => {
      if (!(value instanceof Date)) return;
      const hasTime = value.getTime() % DAY !== 0;
      balance[column] = (balance[column] ?? 0) + (hasTime ? 1 : -1);
    });
  }
  return balance.map((lead) => lead > 0);
}

function dateText(date: Date, columnHasTimes: boolean) {
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return '#DATE!';
  const iso = rounded.toISOString();
  if (rounded.getUTCFullYear() < FIRST_REAL_YEAR) return iso.slice(-13, -5);
  const hasTime = columnHasTimes || rounded.getTime() % DAY !== 0;
  return iso.slice(0, hasTime ? 19 : 10);
}

function toSheet(name: string, data: unknown[][]): Sheet {
  const timed = columnsWithTimes(data);
  const toCell = (value: unknown, column: number): Cell => {
    if (value instanceof Date) return dateText(value, timed[column] ?? false);
    return typeof value === 'number' ? value : String(value ?? '');
  };
  return { name, rows: data.map((row) => row.map(toCell)) };
}

export async function readWorkbook(bytes: Uint8Array, pace: Pace) {
  try {
    const unpacked = await unpackWorkbook(bytes, stepOf(pace, 0, 0.4));
    const sheets = await readXlsxFile(unpacked.buffer as ArrayBuffer);
    await pace(0.9);
    return sheets.map(({ sheet, data }) => toSheet(sheet, data));
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal(
      'The workbook is damaged or cut short. Open it in a spreadsheet and save it again.',
      { cause: error },
    );
  }
}
