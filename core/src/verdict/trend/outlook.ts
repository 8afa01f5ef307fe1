import type { Parameter } from '../../parameters/catalogue';
import { rangeOf, type Target } from '../../parameters/targets';
import { DAY } from '../../time/zoned';
import { type Sample, SLACK, WEEK } from '../sample';

export interface Forecast {
  /** The side on which it leaves the range, and the target's bound there. */
  side: 'low' | 'high';
  limit: number;
  /** When the line meets the limit; never before the last test. */
  time: number;
  /** Counted from now. Below zero, it has probably crossed since the test. */
  days: number;
  /** It was already at the limit at the last test. */
  atLimit: boolean;
}

export interface Outlook {
  /** `leaving` and `worsening` are alerts. */
  outlook?: 'leaving' | 'worsening' | 'recovering';
  forecast?: Forecast;
}

export const ALERT_DAYS = 30;
const FORECAST_DAYS = 90;

export function outlookOf(
  { line, perWeek }: { line: [Sample, Sample]; perWeek: number },
  newest: number,
  parameter: Parameter,
  target: Target,
  now: number,
): Outlook {
  const range = rangeOf(newest, target);
  const side = perWeek > 0 ? 'high' : 'low';
  if (range !== 'in' && range !== side) return { outlook: 'recovering' };
  const cannotGetLow =
    parameter.ceilingOnly ||
    target.min === 0 ||
    target.min <= parameter.possible.min;
  if (side === 'low' && cannotGetLow) return {};
  if (range === side) return { outlook: 'worsening' };

  const limit = side === 'high' ? target.max : target.min;
  const weeks =
    Math.abs(limit - newest) < SLACK
      ? 0
      : Math.max(0, (limit - line[1].value) / perWeek);
  const time = line[1].time + weeks * WEEK;
  const days = (time - now) / DAY;
  if (days > FORECAST_DAYS) return {};
  return {
    outlook: days <= ALERT_DAYS ? 'leaving' : undefined,
    forecast: { side, limit, time, days, atLimit: weeks * WEEK < DAY },
  };
}
