import { calendarDate } from '@reef/core/records/fields';
import { shiftDate } from '@reef/core/time/zoned';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?<month>${MONTHS.join('|')})[a-z]*\\.?`;
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?<year>20\\d\\d|\\d\\d)(?![\\d:])';

const UNMISTAKABLE = [
  /\b(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)\b/,
  new RegExp(`\\b${DAY}[ -]?${MONTH}[ ,-]*${YEAR}`, 'i'),
  new RegExp(`\\b${MONTH} ?${DAY}[ ,]+${YEAR}`, 'i'),
  new RegExp(`\\b${DAY}\\.(?<month>\\d\\d?)\\.${YEAR}`),
];
const EITHER_ORDER = new RegExp(`\\b(\\d\\d?)[/-](\\d\\d?)[/-]${YEAR}`);

const NOT_THE_SALE = /return|expir|valid|until|warranty|due|best before/i;
const OLDEST_DAYS = 10 * 366;

function toDate(year = '', month = '', day = '') {
  const monthNumber = MONTHS.indexOf(month.toLowerCase()) + 1 || month;
  const parts = [monthNumber, day].map((part) => `${part}`.padStart(2, '0'));
  return [year.padStart(4, '20'), ...parts].join('-');
}

/** Every date that a line could mean. */
function readings(line: string, currency?: string) {
  const parts = UNMISTAKABLE.map((form) => form.exec(line)).find(Boolean);
  if (parts?.groups) {
    const { year, month, day } = parts.groups;
    return [toDate(year, month, day)];
  }
  const [, first, second, year] = EITHER_ORDER.exec(line) ?? [];
  if (!year) return [];
  const monthFirst = toDate(year, first, second);
  const dayFirst = toDate(year, second, first);
  // Canadian tills print both orders.
  if (!currency || currency === 'CAD') return [monthFirst, dayFirst];
  return [currency === 'USD' ? monthFirst : dayFirst];
}

/** The day of the sale. The currency tells whether day or month comes first. */
export function findDate(lines: string[], today: string, currency?: string) {
  const isPossible = (date: string) =>
    calendarDate.safeParse(date).success &&
    // It may be tomorrow already where the keeper is.
    date <= shiftDate(today, 1) &&
    date >= shiftDate(today, -OLDEST_DAYS);

  const dates = lines
    .filter((line) => !NOT_THE_SALE.test(line))
    .map((line) => [...new Set(readings(line, currency))].filter(isPossible))
    .find((possible) => possible.length > 0);
  return dates?.length === 1 ? dates[0] : undefined;
}
