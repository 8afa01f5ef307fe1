import type { SummaryFrequency } from '@reef/core/mail/contract';
import { type Clock, HOUR, localDate, shiftDate } from '@reef/core/time/zoned';

const MORNING = 7 * HOUR;

/** Names the week or month, which turns on the morning of Monday or the 1st. */
export function periodOf(
  frequency: SummaryFrequency,
  { now, timeZone }: Clock,
) {
  const date = localDate(now - MORNING, timeZone);
  if (frequency === 'monthly') return date.slice(0, 7);
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return shiftDate(date, -daysSinceMonday);
}
