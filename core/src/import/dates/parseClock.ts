import { remember } from '../../remember';
import { DAY, HOUR, MINUTE } from '../../time/zoned';
import { cellText, type Cell } from '../sheet';

export interface ClockTime {
  sinceMidnight: number;
  /** Ahead of UTC, where the text says so. */
  offset?: number;
  /** The part of the day that it stands for, where no exact time is given. */
  span?: readonly [from: number, to: number];
}

const around = (hour: number, from: number, to: number): ClockTime => ({
  sinceMidnight: hour * HOUR,
  span: [from * HOUR, to * HOUR],
});

export const ANY_TIME = around(12, 0, 24);

const PARTS_OF_DAY: [RegExp, ClockTime][] = [
  [/^(a\.? ?m\.?|morning|morgens?|früh|matin|mañana)$/i, around(8, 0, 12)],
  [/^(noon|midday|lunch(time)?|mittags?|midi)$/i, around(12, 11, 14)],
  [/^(afternoon|nachmittags?|tarde)$/i, around(15, 12, 18)],
  [/^p\.? ?m\.?$/i, around(18, 12, 24)],
  [/^(evening|abends?|soir)$/i, around(19, 16, 24)],
  [/^(night|nachts?|noche)$/i, around(22, 18, 24)],
];

export const partOfDay = (text: string) =>
  PARTS_OF_DAY.find(([words]) => words.test(text))?.[1];

const CLOCK =
  /^(\d\d?)(?:[:.h]?(\d\d)(?:[:.]?(\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.?(?: ?m\.?)?|uhr|h|hrs)? ?(?:(z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?|([a-z]{3,4}))(?: ?[([][^)\]]*[)\]])?$/i;

/** Hours ahead of UTC. Names that two zones share (CST, IST) are not read. */
const ZONE_HOURS = [
  [/^(bst|cet|mez)$/i, 1],
  [/^(cest|mesz)$/i, 2],
  [/^edt$/i, -4],
  [/^(est|cdt)$/i, -5],
  [/^mdt$/i, -6],
  [/^(mst|pdt)$/i, -7],
  [/^pst$/i, -8],
  [/^aest$/i, 10],
  [/^aedt$/i, 11],
] as const;

/** `19:30`, `7:30 PM`, `7pm`, `19.30`, `1930`, `18:30:00.5+01:00` and `evening`. */
function readClock(text: string): ClockTime | undefined {
  const match = CLOCK.exec(text);
  if (!match) return partOfDay(text);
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
    const hours = ZONE_HOURS.find(([names]) => names.test(zoneName))?.[1];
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
