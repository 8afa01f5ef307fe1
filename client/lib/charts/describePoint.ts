import type { ChartPoint } from '@reef/core/charts/points';
import type { JournalEntry } from '@reef/core/journal/entries';
import type { Parameter } from '@reef/core/parameters/catalogue';
import {
  formatMeasured,
  formatValue,
  withUnit,
} from '@reef/core/parameters/format';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import type { Unit } from '@reef/core/parameters/units';
import { dateText, momentText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';

export function describePoint(
  { time, value, low, high, count, reading }: ChartPoint,
  source: string,
  parameter: Parameter,
  target: Target,
  unit: Unit,
) {
  if (!reading) {
    return {
      value: `${withUnit(`${formatValue(low, unit)} to ${formatValue(high, unit)}`, unit)}, mean ${formatValue(value, unit)}`,
      context: `${dateText(time)} · ${source} · ${counted(count, 'reading')}`,
    };
  }
  const range = rangeOf(value, target);
  const when = reading.source === 'icp' ? dateText(time) : momentText(time);
  return {
    value: `${formatMeasured(reading, parameter, unit, target)}${range === 'in' ? '' : `, ${range}`}`,
    context: [when, source, reading.note].filter(Boolean).join(' · '),
  };
}

/** The readout for the journal's entries under a finger, if there are any. */
export function describeEntries([first, ...others]: readonly JournalEntry[]) {
  return (
    first && {
      value: first.text,
      context: [dateText(first.time), ...others.map(({ text }) => text)].join(
        ' · ',
      ),
    }
  );
}
