import { formatRange, formatReading, withUnit } from '../parameters/format';
import type { Unit } from '../parameters/units';
import type { Alert } from './alerts';
import { describeDrift } from './wording';

export function describeAlert(
  { kind, verdict: { parameter, target }, series }: Alert,
  unit: Unit,
) {
  const { newest, range, drift } = series;
  const value = withUnit(formatReading(newest, unit), unit);
  const trend =
    drift && drift.direction !== 'steady'
      ? ` ${describeDrift(drift, newest.source, target, unit)}`
      : '';
  const state = {
    outOfRange: `is ${range}`,
    wasOutOfRange: `was ${range}`,
    drift: `is ${drift?.direction}`,
    possibleDrift: `may be ${drift?.direction}`,
  }[kind];
  return {
    title: `${parameter.label} ${state}`,
    detail:
      range === 'in'
        ? `${value}, in range.${trend}`
        : `${value}; the target is ${formatRange(target, unit)}.${trend}`,
  };
}
