import type { ChartPoint } from '@reef/core/charts/points';
import {
  formatReading,
  formatValue,
  withUnit,
} from '@reef/core/parameters/format';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import type { Unit } from '@reef/core/parameters/units';
import { counted } from '@reef/core/verdict/wording';
import { format } from 'date-fns/format';

export function describePoint(
  { time, value, low, high, count, reading }: ChartPoint,
  source: string,
  target: Target,
  unit: Unit,
) {
  if (!reading) {
    return {
      value: `${withUnit(`${formatValue(low, unit)} to ${formatValue(high, unit)}`, unit)}, mean ${formatValue(value, unit)}`,
      context: `${format(time, 'd MMM yyyy')} · ${source} · ${counted(count, 'reading')}`,
    };
  }
  const range = rangeOf(value, target);
  const when = format(
    time,
    reading.source === 'icp' ? 'd MMM yyyy' : 'd MMM yyyy, HH:mm',
  );
  return {
    value: `${withUnit(formatReading(reading, unit), unit)}${range === 'in' ? '' : `, ${range}`}`,
    context: [when, source, reading.note].filter(Boolean).join(' · '),
  };
}
