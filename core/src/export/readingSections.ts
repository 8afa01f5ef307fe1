import { exactValue } from '../parameters/exactValue';
import { displayUnit, type UnitSettings } from '../parameters/units';
import type { Identified } from '../records/kinds';
import type { History } from './history';
import { inUnit } from './reportFigures';
import { originName, type Table, type Value } from './tables';

export interface ReportSection extends Table {
  key: string;
  title: string;
}

/** Tests and lab results one by one, and controllers by the day. */
export function readingSections(
  readings: Identified<'reading'>[],
  { catalogue, names }: History,
  settings: UnitSettings,
  writeTime: (instant: string) => string,
): ReportSection[] {
  const tests: Value[][] = [];
  const days = new Map<
    string,
    { labels: Value[]; values: number[]; show: (value: number) => number }
  >();
  for (const reading of readings) {
    const parameter = catalogue.get(reading.paramKey);
    const unit = displayUnit(parameter, settings);
    const show = (canonical: number) => inUnit(canonical, unit);
    const time = writeTime(reading.takenAt);
    const origin = originName(reading, names);
    if (reading.source !== 'controller') {
      const { source, belowDetection, note } = reading;
      const value = show(exactValue(reading));
      tests.push([
        time,
        parameter.label,
        value,
        unit.id,
        source,
        origin,
        belowDetection,
        note,
      ]);
      continue;
    }
    const labels = [time.slice(0, 10), parameter.label, unit.id, origin];
    const key = [...labels, reading.controllerId].join();
    const day = days.get(key) ?? { labels, values: [], show };
    days.set(key, day);
    day.values.push(exactValue(reading));
  }
  const daily = [...days.values()].map(({ labels, values, show }) => [
    ...labels,
    values.length,
    show(values.reduce((low, value) => Math.min(low, value))),
    show(values.reduce((sum, value) => sum + value) / values.length),
    show(values.reduce((high, value) => Math.max(high, value))),
  ]);
  return [
    {
      key: 'readings',
      title: 'Tests and lab results',
      fields: [
        'date',
        'parameter',
        'value',
        'unit',
        'source',
        'lab',
        'notDetected',
        'note',
      ],
      rows: tests,
    },
    {
      key: 'controllerDays',
      title: 'Controller readings by day',
      fields: [
        'date',
        'parameter',
        'unit',
        'controller',
        'count',
        'low',
        'mean',
        'high',
      ],
      rows: daily,
    },
  ];
}
