import { DAY } from '../../time/zoned';
import { cellText, type Cell } from '../sheet';
import { clockOfFraction, parseClock, type ClockTime } from './parseClock';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface WrittenDate {
  parts: readonly [number, number, number];
  /** Absent where the text alone can't say, as in `03/04/2026`. */
  order?: DateOrder;
  clock?: ClockTime;
}

const EARLIEST_YEAR = 1970;
const SPREADSHEET_DAY_OF_1970 = 25569;

/** Ends where the time starts. Captures would cost more than the rest of a row. */
const NUMERIC =
  /\d{1,4}(?:[-/. ]|\. )\d\d?(?:[-/. ]|\. )\d{1,4}\.?(?:$|(?:T|,? (?:at |[-•] )?)(?=.))/iy;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T _-]?(\d{4}.*))?$/i;
const WEEKDAY =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|[a-z]+tag|mittwoch)\b\.?,? ?/i;
const DAY_THEN_MONTH =
  /^(\d\d?|\d{4})(?:st|nd|rd|th|er)?[-/. ]*(?:of |de )?([a-zà-û]{3,10})[-/., ]*(?:de )?'?(\d{4}|\d\d?)(?:,? (?:at |[-•] )?(.+))?$/i;
const MONTH_THEN_DAY =
  /^([a-zà-û]{3,10})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+'?(\d{4}|\d\d)(?:,? (?:at |[-•] )?(.+))?$/i;

/** In English, German, French, Spanish, Italian and Dutch. */
const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^(feb|f[eé]v)/,
  /^(mar|mär|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott)/,
  /^nov/,
  /^(dec|dez|déc|dic)/,
];

const monthNumber = (name = '') =>
  MONTHS.findIndex((month) => month.test(name.toLowerCase())) + 1;

function written(
  parts: WrittenDate['parts'],
  order: DateOrder | undefined,
  time: string | undefined,
): WrittenDate | undefined {
  const clock = time ? parseClock(time) : undefined;
  return time && !clock ? undefined : { parts, order, clock };
}

/** The first three runs of digits. */
function numbersOf(text: string) {
  const parts: [number, number, number] = [0, 0, 0];
  for (let part = 0, at = 0, isInRun = false; part < 3; at += 1) {
    const digit = at < text.length ? text.charCodeAt(at) - 48 : -1;
    const isDigit = digit >= 0 && digit <= 9;
    if (isDigit) parts[part] = parts[part]! * 10 + digit;
    else if (isInRun) part += 1;
    isInRun = isDigit;
  }
  return parts;
}

function parseNumeric(text: string) {
  NUMERIC.lastIndex = 0;
  if (NUMERIC.test(text)) {
    const parts = numbersOf(text);
    const time = text.slice(NUMERIC.lastIndex);
    return written(parts, parts[0] > 99 ? 'ymd' : undefined, time);
  }
  const [, year, month, day, time] = COMPACT.exec(text) ?? [];
  if (!year) return undefined;
  return written([Number(year), Number(month), Number(day)], 'ymd', time);
}

function parseWorded(text: string) {
  const dayFirst = DAY_THEN_MONTH.exec(text);
  const [, first, second, last, time] =
    dayFirst ?? MONTH_THEN_DAY.exec(text) ?? [];
  const month = monthNumber(dayFirst ? second : first);
  if (month === 0) return undefined;
  const lead = Number(dayFirst ? first : second);
  return written([lead, month, Number(last)], lead > 99 ? 'ymd' : 'dmy', time);
}

function dateOfTime(time: number, clock?: ClockTime): WrittenDate {
  const date = new Date(time);
  return {
    parts: [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()],
    order: 'ymd',
    clock,
  };
}

/** A spreadsheet's day number (1990 to 2090), or Unix seconds or milliseconds. */
function parseCount(text: string) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const days = Number(text.replace(',', '.'));
    if (days < 32874 || days > 69400) return undefined;
    return dateOfTime(
      (Math.floor(days) - SPREADSHEET_DAY_OF_1970) * DAY,
      days % 1 ? clockOfFraction(days % 1) : undefined,
    );
  }
  if (!/^1\d{9}(\d{3}|\.\d+)?$/.test(text)) return undefined;
  const time = Math.round(Number(text) * (Number(text) < 1e11 ? 1000 : 1));
  return dateOfTime(time, { sinceMidnight: time % DAY, offset: 0 });
}

/** A bare count is a date only under a heading that says so. */
export function parseDate(cell: Cell, countsAreDates = false) {
  const raw = cellText(cell);
  if (raw.length > 80) return undefined;
  const usual = parseNumeric(raw);
  if (usual) return usual;
  const text = raw.replace(/\s+/g, ' ').replace(/^'/, '').replace(WEEKDAY, '');
  return (
    parseNumeric(text) ??
    parseWorded(text) ??
    (countsAreDates ? parseCount(text) : undefined)
  );
}

const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Midnight of the date as if it were UTC, or NaN if there is no such date. */
export function dayOf({ parts }: WrittenDate, order: DateOrder) {
  let year = parts[order === 'ymd' ? 0 : 2];
  const month = parts[order === 'mdy' ? 0 : 1];
  const day = parts[order === 'dmy' ? 0 : order === 'mdy' ? 1 : 2];
  if (year < 100) year += year < EARLIEST_YEAR % 100 ? 2000 : 1900;
  const leapDay = month === 2 && year % 4 === 0 ? 1 : 0;
  const lastDay = (DAYS_IN_MONTH[month - 1] ?? 0) + leapDay;
  if (year < EARLIEST_YEAR || day < 1 || day > lastDay) return NaN;
  return Date.UTC(year, month - 1, day);
}
