import { formatRange, formatReading, withUnit } from '../parameters/format';
import type { Unit } from '../parameters/units';
import type { Alert } from './alerts';
import { describeDrift } from './wording';

export function alertTitle({ kind, verdict, series: { range, drift } }: Alert) {
  const state = {
    outOfRange: `is ${range}`,
    wasOutOfRange: `was ${range}`,
    drift: `is ${drift?.direction}`,
    possibleDrift: `may be ${drift?.direction}`,
  }[kind];
  return `${verdict.parameter.label} ${state}`;
}

export function describeAlert(alert: Alert, unit: Unit) {
  const { target } = alert.verdict;
  const { newest, range, drift } = alert.series;
  const value = withUnit(formatReading(newest, unit), unit);
  const trend =
    drift && drift.direction !== 'steady'
      ? ` ${describeDrift(drift, newest.source, target, unit)}`
      : '';
  return {
    title: alertTitle(alert),
    detail:
      range === 'in'
        ? `${value}, in range.${trend}`
        : `${value}; the target is ${formatRange(target, unit)}.${trend}`,
  };
}
