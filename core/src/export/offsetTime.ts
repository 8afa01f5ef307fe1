import { MINUTE } from '../time/zoned';
import { zoneOffsets } from '../time/zoneOffsets';

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** Writes instants as local time with its offset: `2026-03-09T19:30:00+01:00`. */
export function offsetTimeWriter(timeZone: string) {
  const { offsetAt } = zoneOffsets(timeZone);
  return (instant: string) => {
    const time = Date.parse(instant);
    const minutes = Math.round(offsetAt(time) / MINUTE);
    const local = new Date(time + minutes * MINUTE).toISOString();
    const size = Math.abs(minutes);
    return `${local.replace(/(\.000)?Z$/, '')}${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
  };
}
