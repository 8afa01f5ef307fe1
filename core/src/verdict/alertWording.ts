import { formatRange } from '../parameters/format';
import type { Unit } from '../parameters/units';
import type { Clock } from '../time/zoned';
import { type Alert, isSuddenAlert } from './alerts';
import { describeCourse } from './trendWording';
import {
  counted,
  describeAge,
  describeTimeOut,
  newestText,
  sentences,
  standingOf,
} from './wording';

export function alertTitle(alert: Alert) {
  const { kind, verdict, series } = alert;
  if (kind === 'noNutrients') return 'Nitrate and phosphate are both at zero';
  const { label } = verdict.parameter;
  const { range, trend, sudden, stale } = series;
  const standing = standingOf(series);
  if (stale) return `${label} ${standing}`;
  if (sudden && isSuddenAlert(alert)) {
    const moved = `${label} ${sudden.odd.value < sudden.before.value ? 'dropped' : 'jumped'}`;
    return range === 'in'
      ? `${moved} suddenly`
      : `${moved}, and is ${standing}`;
  }
  if (range === 'in') return `${label} is ${trend?.direction}`;
  const course =
    trend?.outlook === 'recovering' ? 'recovering' : trend?.direction;
  return `${label} is ${standing}${trend?.outlook ? `, and ${course}` : ''}`;
}

function alertDetail(alert: Alert, unit: Unit, clock: Clock) {
  const { kind, verdict, series } = alert;
  if (kind === 'noNutrients')
    return 'With neither, corals can starve and dinoflagellates take hold. Retest, then feed more or remove less.';
  const value = newestText(alert, unit);
  return sentences(
    series.range === 'in'
      ? `${value}, in range.`
      : `${value}; the target is ${formatRange(verdict.target, unit)}.`,
    describeTimeOut(series),
    describeCourse(alert, unit, clock, { onlyNews: true }),
  );
}

export const describeAlert = (alert: Alert, unit: Unit, clock: Clock) => ({
  title: alertTitle(alert),
  detail: alertDetail(alert, unit, clock),
});

/** Lab results that are out of range, as one row. There must be some. */
export function describeLabAlerts(lab: readonly Alert[], clock: Clock) {
  const names = lab.map(
    ({ verdict, series }) => `${verdict.parameter.label} ${series.range}`,
  );
  const sampledAt = lab
    .map(({ series }) => series.newest.takenAt)
    .reduce((a, b) => (Date.parse(a) > Date.parse(b) ? a : b));
  return {
    title: `${counted(lab.length, 'lab result')} out of range`,
    detail: `${names.join(', ')}. Sampled ${describeAge(sampledAt, clock)}.`,
  };
}
