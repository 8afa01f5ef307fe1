import { DAY, HOUR, localDate, MINUTE, type Clock } from '../../time/zoned';
import { zoneOffsets } from '../../time/zoneOffsets';
import type { Entry, Log } from '../layout/log';
import { forEachPaced, stepOf, type Pace } from '../pace';
import type { Answers, Question, Skipped } from '../plan';
import { cellText, isBlank, quoted, type Cell } from '../sheet';
import { OrderEvidence } from './dateOrder';
import { parseTimeCell } from './parseClock';
import {
  dayOf,
  parseDate,
  type DateOrder,
  type WrittenDate,
} from './parseDate';
import { flagSwappedDates } from './swappedDates';

const NOON = 12 * HOUR;
/** A meter's clock may run a little ahead. */
const CLOCK_SLACK = 5 * MINUTE;

type OrderQuestion = Extract<Question, { kind: 'dateOrder' }>;

interface Dating {
  /** Set when the file does not settle the order, answered or not. */
  orderQuestion?: OrderQuestion;
  skipped: Skipped[];
}

const unreadable = (cell: Cell) =>
  isBlank(cell)
    ? 'The row has no date'
    : `${quoted(cell)} is not a date with a day, month and year`;

function orderQuestion(
  evidence: OrderEvidence,
  options: DateOrder[],
): OrderQuestion {
  const { proof, ambiguous } = evidence;
  const example = quoted(ambiguous ?? proof.dmy ?? proof.mdy);
  let message = `Does the day or the month come first in dates such as ${example}?`;
  if (proof.dmy && proof.mdy) {
    message = `The dates disagree: ${quoted(proof.dmy)} has the day first and ${quoted(proof.mdy)} the month. Does the day or the month come first?`;
  } else if (options.includes('ymd')) {
    message = `Does the day, the month or the year come first in dates such as ${example}?`;
  }
  return { kind: 'dateOrder', message, options };
}

function openOrders(
  evidence: OrderEvidence,
  log: Log,
  hasDecimalCommas: boolean,
  now: number,
): DateOrder[] {
  const open = evidence.openOrders(now);
  const { proof, ambiguous = '' } = evidence;
  if (log.statedOrder && open.includes(log.statedOrder)) {
    return [log.statedOrder];
  }
  // No country that writes 8,4 and 02.03.2026 puts the month first.
  const isContinental = hasDecimalCommas && /^\d+\.\d+\./.test(ambiguous);
  return isContinental && !proof.mdy
    ? open.filter((order) => order !== 'mdy')
    : open;
}

/** Gives each entry its instant, or the problem that keeps it from having one. */
export async function dateEntries(
  log: Log,
  hasDecimalCommas: boolean,
  answers: Answers,
  { now, timeZone }: Clock,
  pace: Pace,
): Promise<Dating> {
  const { sampleDate } = answers;
  const givenDate = log.isOneSample ? parseDate(sampleDate) : undefined;
  const zone = zoneOffsets(timeZone);
  const today = Date.parse(localDate(now, timeZone));
  const skipped: Skipped[] = [];

  function clockOf(entry: Entry, date: WrittenDate) {
    if (givenDate || isBlank(entry.time)) return date.clock;
    const clock = parseTimeCell(entry.time) ?? parseDate(entry.time)?.clock;
    if (!clock && !date.clock) {
      const reason = `${quoted(entry.time)} is not a time, so the row is dated at noon`;
      skipped.push({ row: entry.row, reason });
    }
    return clock ?? date.clock;
  }

  function problemDating(entry: Entry, date: WrittenDate, order: DateOrder) {
    const text = givenDate ? sampleDate : entry.date;
    const day = dayOf(date, order);
    if (Number.isNaN(day)) return `${quoted(text)} is not a possible date`;
    if (day > today + 2 * DAY) return `${quoted(text)} is in the future`;

    const clock = clockOf(entry, date);
    const wallTime = day + (clock?.sinceMidnight ?? NOON);
    const offset = clock && (clock.offset ?? log.statedOffset);
    entry.takenAt =
      offset === undefined ? zone.instantOf(wallTime) : wallTime - offset;
    const isFuture = clock ? entry.takenAt > now + CLOCK_SLACK : day > today;
    return isFuture ? `${quoted(text)} is in the future` : undefined;
  }

  // A date such as 03/04/2026 waits for what the others say about the order.
  const evidence = new OrderEvidence();
  const waiting: { entry: Entry; date: WrittenDate }[] = [];
  let hasSpreadsheetDates = false;
  let lastCell: Cell;
  let date = givenDate;
  await forEachPaced(log.entries, stepOf(pace, 0, 0.6), (entry) => {
    if (!givenDate && entry.date !== lastCell) {
      date = parseDate((lastCell = entry.date), log.countsAreDates);
      if (date && !date.order) evidence.add(date, cellText(lastCell));
      hasSpreadsheetDates ||= date?.order === 'ymd';
    }
    if (!date) entry.problem ??= unreadable(entry.date);
    else if (!date.order) waiting.push({ entry, date });
    else entry.problem ??= problemDating(entry, date, date.order);
  });

  const open = openOrders(evidence, log, hasDecimalCommas, now);
  const order =
    open.find((each) => each === answers.dateOrder) ?? open[0] ?? 'dmy';
  await forEachPaced(waiting, stepOf(pace, 0.6, 1), ({ entry, date }) => {
    entry.problem ??= problemDating(entry, date, order);
  });
  const isMixed = waiting.length > 0 && hasSpreadsheetDates;
  if (isMixed && !evidence.ambiguous) flagSwappedDates(log.entries, order);
  return {
    orderQuestion: open.length > 1 ? orderQuestion(evidence, open) : undefined,
    skipped,
  };
}
