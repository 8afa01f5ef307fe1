import type { Catalogue } from '../parameters/catalogue';
import {
  TIME_FIELDS,
  type Identified,
  type RecordKind,
} from '../records/kinds';
import { localDate, localInstant, shiftDate, type Clock } from '../time/zoned';

/** Local dates, both included. An absent one leaves that end open. */
export interface DateRange {
  from?: string;
  to?: string;
}

/** Today and the days before it, `count` in all. */
export function lastDays(count: number, { now, timeZone }: Clock): DateRange {
  const today = localDate(now, timeZone);
  return { from: shiftDate(today, 1 - count), to: today };
}

export type OtherKind = Exclude<RecordKind, 'reading'>;

export type AnyRecord = { id: string } & Record<string, unknown>;

/** What the keeper chose to export. */
export interface History {
  tank: Identified<'tank'>;
  range: DateRange;
  /** Oldest first. Absent when readings were not chosen. */
  readings?: Identified<'reading'>[];
  records: [OtherKind, AnyRecord[]][];
  /** The names of tanks, products, labs and the like, by record id. */
  names: Map<string, string>;
  catalogue: Catalogue;
  timeZone: string;
}

const DATED_BY: Partial<Record<RecordKind, string>> = {
  ...TIME_FIELDS,
  icpReport: 'sampledAt',
};

export const spanOf = ({ from, to }: DateRange, timeZone: string) => ({
  from: from ? localInstant(from, '00:00', timeZone) : undefined,
  to: to ? localInstant(shiftDate(to, 1), '00:00', timeZone) : undefined,
});

export function nameOf({ name, title, lab, provider }: AnyRecord) {
  const found = name ?? title ?? lab ?? provider;
  return typeof found === 'string' ? found : undefined;
}

/**
 * A tank's records and those that belong to no tank, such as products. The
 * range applies to events; lists such as livestock are always whole.
 */
export function selectRecords(
  kind: OtherKind,
  records: AnyRecord[],
  tankId: string,
  range: DateRange,
  timeZone: string,
) {
  const owned = records.filter(
    (record) =>
      (kind === 'tank' ? record.id : (record.tankId ?? tankId)) === tankId,
  );
  const field = DATED_BY[kind];
  if (!field) {
    // An older rate may still hold within the range, so rates are a list too.
    const keyOf = (each: AnyRecord) =>
      nameOf(each) ?? String(each.startsAt ?? '');
    return owned.sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
  }
  const { from = -Infinity, to = Infinity } = spanOf(range, timeZone);
  const timeOf = (text: string) =>
    text.includes('T')
      ? Date.parse(text)
      : localInstant(text, '12:00', timeZone);
  return owned
    .map((record) => ({ record, time: timeOf(String(record[field])) }))
    .filter(({ time }) => time >= from && time < to)
    .sort((a, b) => a.time - b.time)
    .map(({ record }) => record);
}
