import { momentText } from '@reef/core/time/dateText';
import { clockCorrection, HOUR } from '@reef/core/time/zoned';
import { useClock } from '@/hooks/clock';
import { Notice } from '../Notice';

const WORTH_SAYING = HOUR / 4;

/** The correction may be out of date, so the keeper sees the time that it gives. */
export function ClockNotice() {
  const { now } = useClock();
  if (Math.abs(clockCorrection()) < WORTH_SAYING) return null;
  return (
    <Notice
      tone="warn"
      message={`This device's clock differs from the server's, so now is taken to be ${momentText(now)}.`}
    />
  );
}
