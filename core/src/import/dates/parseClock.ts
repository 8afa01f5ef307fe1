import { remember } from '../../remember';
import { DAY, HOUR, MINUTE } from '../../time/zoned';
import { cellText, type Cell } from '../sheet';

export interface ClockTime {
  sinceMidnight: number;
  /** Ahead of UTC, where the text says so. */
  offset?: number;
}

const CLOCK =
  /^(\d\d?)(?:[:.h]?(\d\d)(?:[:.]?(\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.?(?: ?m\.?)?|uhr|h|hrs)? ?(?:(z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?|([a-z]{3,4}))(?: ?[([][^)\]]*[)\]])?$/i;

/** Hours ahead of UTC. Names that two zones share (CST, IST) are not read. */
const ZONE_NAMES = new Map(
  Object.entries({
    bst: 1,
    cet: 1,
    mez: 1,
    cest: 2,
    mesz: 2,
    est: -5,
    edt: -4,
    cdt: -5,
    mst: -7,
    mdt: -6,
    pst: -8,
    pdt: -7,
    aest: 10,
    aedt: 11,
  }),
);

/** `19:30`, `7:30 PM`, `7pm`, `19.30`, `1930` and `18:30:00.5+01:00`. */
function readClock(text: string): ClockTime | undefined {
  const match = CLOCK.exec(text);
  if (!match) return undefined;
  const [, h, m, s, fraction, half, utc, sign, zoneH, zoneM, zoneName] = match;
  let hour = Number(h);
  const minute = m ? Number(m) : 0;
  const second = s ? Number(s) : 0;
  if (hour > 23 || minute > 59 || second > 59 || !(m ?? half)) return undefined;
  if (half) {
    const isAfternoon = half.toLowerCase() === 'p';
    if (hour > 12 && !isAfternoon) return undefined;
    hour = (hour % 12) + (isAfternoon ? 12 : 0);
  }
  const sinceMidnight =
    hour * HOUR +
    minute * MINUTE +
    second * 1000 +
    (fraction ? Number(fraction.slice(0, 3).padEnd(3, '0')) : 0);

  if (zoneName) {
    const hours = ZONE_NAMES.get(zoneName.toLowerCase());
    return hours ? { sinceMidnight, offset: hours * HOUR } : undefined;
  }
  if (!sign) return { sinceMidnight, offset: utc ? 0 : undefined };
  const size = Number(zoneH) * HOUR + Number(zoneM ?? 0) * MINUTE;
  if (size > 14 * HOUR) return undefined;
  return { sinceMidnight, offset: sign === '-' ? -size : size };
}

export const parseClock = remember(readClock);

/** The offset in a heading such as `Time (UTC)` or `Date, GMT-05:00`. */
export function offsetNamedIn(heading: string) {
  const [zone] = /(utc|gmt)( ?[+-]\d\d?:?(\d\d)?)?/i.exec(heading) ?? [];
  return zone ? readClock(`00:00 ${zone}`)?.offset : undefined;
}

/** A spreadsheet keeps a time as a fraction of a day. */
export const clockOfFraction = (fraction: number): ClockTime => ({
  sinceMidnight: Math.round((fraction * DAY) / 1000) * 1000,
});

function readTimeCell(cell: Cell) {
  const text = cellText(cell);
  if (
    /^0[.,](\d|\d{3,})$/.test(text) ||
    (typeof cell === 'number' && cell < 1)
  ) {
    return clockOfFraction(Number(text.replace(',', '.')));
  }
  const isHourAndMinute = typeof cell === 'number' && cell < 24;
  return parseClock(
    isHourAndMinute ? cell.toFixed(2) : text.replace(/\s+/g, ' '),
  );
}

export const parseTimeCell = remember(readTimeCell);
