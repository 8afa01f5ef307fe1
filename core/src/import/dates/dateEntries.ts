import { MINUTE } from '../../time/zoned';
import { zoneOffsets } from '../../time/zoneOffsets';
import { holdsValue } from '../layout/entries';
import { report, type LogEntry, type Log, type Problem } from '../layout/log';
import { forEachPaced } from '../pace';
import { isBlank, quoted, type Cell } from '../sheet';
import { OrderEvidence } from './dateOrder';
import { supplyYears, type Waiting } from './missingYears';
import { ANY_TIME, offsetNamedIn, parseTimeCell } from './parseClock';
import { dayOf, parseDate, type DateOrder } from './parseDate';
import { flagSwappedDates } from './swappedDates';

/** A meter's clock may run a little ahead. */
const CLOCK_SLACK = 5 * MINUTE;

const NO_DATE: Problem = { code: 'noDate', reason: 'The row has no date' };
const INCOMPLETE = 'is not a date with a day, month and year';

/** The keeper dates one lab report or one undated test. More need a date column. */
function dateLoneSample({ entries, columns, dating, answers, ask }: Log) {
  const holdsReadings = (entry: LogEntry) =>
    entry.slots.some(
      ({ column, at }) => column.taken && holdsValue(entry.cells[at], entry),
    );
  const first = entries.find(holdsReadings);
  if (!first) return;
  const { date: written } = first;
  const isOfReport = ({ date, origin }: LogEntry) =>
    date === written && origin?.source === 'icp';
  // A row of totals under a dated report is reported like any undated row.
  const isApart = (entry: LogEntry) =>
    !holdsReadings(entry) || !parseDate(entry.date, true);
  const isOneSample = isOfReport(first)
    ? entries.every((entry) => isOfReport(entry) || isApart(entry))
    : !dating &&
      [...columns.values()].every(({ taken, count }) => !taken || count < 2);
  const isDated = !isBlank(written);
  if (isOneSample) {
    const message = `On what date was the sample taken? ${isDated ? "A lab's date is often a later one." : 'The file has no sample date.'}`;
    ask({ kind: 'sampleDate', message }, isDated || answers.sampleDate);
  } else if (!dating) {
    const message =
      'No date column was found. Set a column as the date, or add one named Date, with a day, month and year in each row.';
    ask({ kind: 'dateColumn', message });
  }
  if (!isOneSample || !answers.sampleDate) return;
  for (const entry of entries.filter(({ date }) => date === written)) {
    Object.assign(entry, { date: answers.sampleDate, time: undefined });
  }
}

/** Gives each entry its instant, or the problem that keeps it from having one. */
export async function dateEntries(log: Log, hasDecimalCommas: boolean) {
  const { entries, dating, now } = log;
  dateLoneSample(log);
  const zone = zoneOffsets(log.timeZone);
  const statedOffset = offsetNamedIn(dating?.headings ?? '');

  function refuse(entry: LogEntry, code: Problem['code'], why: string) {
    entry.problem ??= { code, reason: `${quoted(entry.date)} ${why}` };
  }

  function clockOf({ entry, date }: Waiting) {
    if (isBlank(entry.time)) return date.clock;
    const clock = parseTimeCell(entry.time) ?? parseDate(entry.time)?.clock;
    if (!clock && !date.clock && !entry.problem) {
      const reason = `${quoted(entry.time)} is not a time, so only the row's date is used`;
      report(log.remarks, entry, reason);
    }
    return clock?.span ? (date.clock ?? clock) : (clock ?? date.clock);
  }

  function settle(row: Waiting, order: DateOrder) {
    const { entry, date } = row;
    if (date.hasNoYear) return refuse(entry, 'badDate', INCOMPLETE);
    const day = (entry.day = dayOf(date, date.order ?? order));
    if (Number.isNaN(day))
      return refuse(entry, 'badDate', 'is not a possible date');
    entry.clock = clockOf(row) ?? ANY_TIME;
    const {
      sinceMidnight,
      span,
      offset = span ? undefined : statedOffset,
    } = entry.clock;
    if (offset !== entry.clock.offset) entry.clock = { sinceMidnight, offset };
    const time = day + sinceMidnight;
    entry.takenAt = offset === undefined ? zone.instantOf(time) : time - offset;
    // An hour that is only assumed must not outrank a test made later today.
    if (span && entry.takenAt > now)
      entry.takenAt = zone.instantOf(day + span[0]);
    if (entry.takenAt > now + CLOCK_SLACK)
      refuse(entry, 'future', 'is in the future');
  }

  // A date such as 03/04/2026 waits for what the others say about the order.
  const evidence = new OrderEvidence();
  const waiting: Waiting[] = [];
  let hasSpreadsheetDates = false;
  let lastCell: Cell;
  let date: Waiting['date'] | undefined;
  await forEachPaced(entries, log.step(0.3, 0.4), (entry) => {
    if (entry.date !== lastCell) {
      date = parseDate((lastCell = entry.date), dating?.isNamed);
      if (date && !date.order) evidence.add(date, lastCell);
      hasSpreadsheetDates ||= date?.order === 'ymd';
    }
    if (isBlank(entry.date)) entry.problem ??= NO_DATE;
    else if (!date) refuse(entry, 'badDate', INCOMPLETE);
    else if (!date.order || date.hasNoYear) waiting.push({ entry, date });
    else settle({ entry, date }, date.order);
  });

  const order = evidence.settle(log, hasDecimalCommas);
  const yearless = waiting.filter(({ date }) => date.hasNoYear);
  // Among full dates, the odd one with no year is a slip, and is reported.
  const dated = entries.filter(({ problem }) => !problem);
  if (yearless.length * 3 >= dated.length) supplyYears(yearless, order, log);
  await forEachPaced(waiting, log.step(0.4, 0.5), (row) => settle(row, order));
  const isMixed = waiting.length > yearless.length && hasSpreadsheetDates;
  if (isMixed && !evidence.ambiguous) flagSwappedDates(entries);
}
