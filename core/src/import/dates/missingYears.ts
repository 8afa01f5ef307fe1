import { groupBy } from '../../groupBy';
import { DAY, localDate } from '../../time/zoned';
import type { LogEntry, Log } from '../layout/log';
import { quoted } from '../sheet';
import { dayOf, type DateOrder, type WrittenDate } from './parseDate';

const YEAR = 366 * DAY;
/** Rows may be this far out of order without being of another year. */
const DISORDER = 90 * DAY;
const YEARS_OFFERED = 20;

export interface Waiting {
  entry: LogEntry;
  date: WrittenDate;
}

/** Asks for the last row's year, and counts the others back from it. */
export function supplyYears(rows: Waiting[], order: DateOrder, log: Log) {
  const dayIn = ({ date }: Waiting) => dayOf(date, date.order ?? order);
  const possible = rows.filter(dayIn);
  const last = possible.at(-1);
  if (!last) return;
  const thisYear = parseInt(localDate(log.now, log.timeZone));
  const options = [...Array(YEARS_OFFERED).keys()].map((ago) => thisYear - ago);
  const message = `The dates have no year. Which year is the last one, ${quoted(last.entry.date)}, in?`;
  log.ask({ kind: 'year', message, options }, log.answers.year);

  const turns = (step: number) => Math.round(step / YEAR);
  const runOf = ({ entry }: Waiting) =>
    [entry.tank, entry.slots[0]?.column.id].join();
  const lastDay = dayIn(last);
  // One tank's or one parameter's rows may follow all of another's.
  for (const run of groupBy(possible, runOf).values()) {
    const days = run.reverse().map(dayIn);
    const steps = days.map((day, at) => day - (days[at - 1] ?? lastDay));
    const ways = steps.map((step) => Math.sign(step - turns(step) * YEAR));
    const isNewestFirst = ways.reduce((sum, way) => sum + way) > 0;
    const lean = (isNewestFirst ? -1 : 1) * (YEAR / 2 - DISORDER);
    let year = log.answers.year ?? thisYear;
    run.forEach((row, at) => {
      year -= turns(steps[at]! + (at > 0 ? lean : 0));
      const { parts, order, clock } = row.date;
      row.date = { parts: [parts[0], parts[1], year], order, clock };
    });
  }
}
