import type { LogEntry } from '../layout/log';
import { quoted } from '../sheet';
import { parseDate } from './parseDate';

/** How many neighbours go against the way that most of the days run. */
function disorder(days: number[]) {
  const steps = days.slice(1).map((day, at) => day - (days[at] ?? day));
  const count = (sign: number) =>
    steps.filter((step) => Math.sign(step) === sign).length;
  return Math.min(count(1), count(-1));
}

/**
 * A spreadsheet set to the other order takes 02/01 for 1 February, and leaves
 * 16/01 as text. Where swapping back would sort the log, such rows are left out.
 */
export function flagSwappedDates(entries: LogEntry[]) {
  const suspects: LogEntry[] = [];
  const asRead: number[] = [];
  const swapped: number[] = [];
  for (const entry of entries) {
    const date = parseDate(entry.date);
    const { day } = entry;
    if (!date || !day) continue;
    asRead.push(day);
    const [year, month, dayOfMonth] = date.parts;
    if (date.order !== 'ymd') swapped.push(day);
    else if (dayOfMonth > 12) return;
    else {
      swapped.push(Date.UTC(year, dayOfMonth - 1, month));
      if (month !== dayOfMonth) suspects.push(entry);
    }
  }
  if (disorder(swapped) >= disorder(asRead)) return;
  for (const entry of suspects) {
    const reason = `The spreadsheet seems to have swapped the day and month of ${quoted(entry.date)}, as it took only some dates for dates. Correct it there`;
    entry.problem = { code: 'badDate', reason };
  }
}
