import { DAY } from '../../time/zoned';
import { cellText, type Cell } from '../sheet';
import { clockOfFraction, parseClock, type ClockTime } from './parseClock';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface WrittenDate {
  parts: readonly [number, number, number];
  /** Absent where the text alone can't say, as in `03/04/2026`. */
  order?: DateOrder;
  clock?: ClockTime;
  /** Its last part only stands in for the year. */
  hasNoYear?: boolean;
}

const EARLIEST_YEAR = 1970;
const SPREADSHEET_DAY_OF_1970 = 25569;

const NUMERIC =
  /^(\d{1,4})(?:[-/. ]|\. )(\d\d?)(?:[-/. ]|\. )(\d{1,4})\.?(?:(?:T|,? (?:at |[-•] )?)(.+))?$/i;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T _-]?(\d{4}.*))?$/i;
const WEEKDAY =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|[a-z]+tag|mittwoch)\b\.?,? ?/i;
const DAY_THEN_MONTH =
  /^(\d\d?|\d{4})(?:st|nd|rd|th|er)?[-/. ]*(?:of |de )?([a-zà-û]{3,10})[-/., ]*(?:de )?'?(\d{4}|\d\d?)(?:,? (?:at |[-•] )?(.+))?$/i;
const MONTH_THEN_DAY =
  /^([a-zà-û]{3,10})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+'?(\d{4}|\d\d)(?:,? (?:at |[-•] )?(.+))?$/i;
const DAY_AND_MONTH =
  /^(\d\d?[-/.]\d\d?|\d\d?(?:st|nd|rd|th|er)?[-/. ]*(?:of |de )?[a-zà-û]{3,10}|[a-zà-û]{3,10}[-/. ]*\d\d?(?:st|nd|rd|th)?)\.?(,? .+)?$/i;

/** In English, German, French, Spanish, Italian and Dutch. */
const MONTHS = [
  'january januar jänner janvier enero gennaio januari',
  'february februar février fevrier febrero febbraio februari',
  'march märz maerz mrz mars marzo maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio mei',
  'june juni juin junio giugno',
  'july juli juillet julio luglio',
  'august août aout agosto augustus',
  'september septembre septiembre settembre',
  'october oktober octobre octubre ottobre',
  'november novembre noviembre',
  'december dezember décembre decembre diciembre dicembre',
];

const monthNumber = (name = '?') =>
  MONTHS.findIndex((names) => ` ${names}`.includes(` ${name.toLowerCase()}`)) +
  1;

/** A title or a sheet's name, less any month, quarter or year in it. */
export const withoutPeriod = (name: string) =>
  name
    .replace(/^(week|kw)\b.*|\b(19|20)\d\d([-./]\d\d?){0,2}\b|\bq[1-4]\b/gi, '')
    .replace(
      /(?:^\d\d?\W*)?([a-zà-û]{3,})(?:\W*\d\d(?:\d\d)?\b)?/gi,
      (all, word: string) => (monthNumber(word) ? '' : all),
    )
    .replace(/^(\d\d?[-./]$)|^[\s_.,(-]+|[\s_.,()-]+$/g, '');

function written(
  parts: WrittenDate['parts'],
  order: DateOrder | undefined,
  time: string | undefined,
): WrittenDate | undefined {
  const clock = time ? parseClock(time) : undefined;
  return time && !clock ? undefined : { parts, order, clock };
}

function parseNumeric(text: string) {
  const [, first, second, last, time] =
    NUMERIC.exec(text) ?? COMPACT.exec(text) ?? [];
  if (!first) return undefined;
  const parts = [Number(first), Number(second), Number(last)] as const;
  return written(parts, parts[0] > 99 ? 'ymd' : undefined, time);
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

/** `5-Jan` and `1/5`, in a leap year for now. */
function parseYearless(text: string): WrittenDate | undefined {
  const [, dayAndMonth, time = ''] = DAY_AND_MONTH.exec(text) ?? [];
  const whole = `${dayAndMonth} 2000${time}`;
  const date = dayAndMonth && (parseNumeric(whole) ?? parseWorded(whole));
  return date ? { ...date, hasNoYear: true } : undefined;
}

function dateOfTime(time: number, clock?: ClockTime): WrittenDate {
  const date = new Date(time);
  const parts = [
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
  ] as const;
  return { parts, order: 'ymd', clock };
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

/** A bare count, `5.1` or `8-9` is a date only under a heading that says so. */
export function parseDate(cell: Cell, isHeadedDate = false) {
  const raw = cellText(cell);
  if (raw.length > 80) return undefined;
  const usual = parseNumeric(raw);
  if (usual) return usual;
  const text = raw.replace(/\s+/g, ' ').replace(/^'/, '').replace(WEEKDAY, '');
  return (
    parseNumeric(text) ??
    parseWorded(text) ??
    (isHeadedDate ? parseCount(text) : undefined) ??
    (isHeadedDate || /[a-z/]/i.test(text) ? parseYearless(text) : undefined)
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
