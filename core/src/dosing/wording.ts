import { formatNumber } from '../numbers/formatNumber';
import { withUnit } from '../parameters/format';
import { changeInUnit, type Unit } from '../parameters/units';
import type { RecordData } from '../records/kinds';
import { counted } from '../verdict/wording';
import { formatMl, roundMl } from './amounts';
import type { BottleLevel } from './bottles';
import { outsizeShare } from './guidedDose';
import { splitMl } from './plans';

export const PRODUCT_TYPE_NAMES: Record<RecordData<'product'>['type'], string> =
  {
    two_part: 'Two-part',
    all_in_one: 'All-in-one',
    kalk: 'Kalkwasser',
    trace: 'Trace elements',
    supplement: 'Supplement',
    custom: 'Custom',
  };

export const describeRate = ({
  mlPerDay,
  pumped,
}: Pick<RecordData<'dosePlan'>, 'mlPerDay' | 'pumped'>) =>
  mlPerDay === 0
    ? 'Stopped'
    : `${formatMl(mlPerDay)} a day${pumped ? ' by pump' : ''}`;

export function describePlan(plan: RecordData<'dosePlan'>) {
  const daily = describeRate(plan);
  if (plan.pumped) return daily;
  return plan.splits === 1
    ? daily
    : `${daily} · ${plan.splits} × ${formatMl(splitMl(plan))}`;
}

export function describeSupply({ remainingMl, daysLeft }: BottleLevel) {
  if (remainingMl === 0) return 'Empty';
  if (daysLeft === undefined) return 'No active plan';
  return daysLeft === 0
    ? 'Under a day left'
    : `${counted(daysLeft, 'day')} left`;
}

/** A change in level around `near`, finely enough for a day's dose. */
export const describeRise = (
  change: number,
  near: number,
  unit: Unit,
  decimals = unit.decimals + 2,
) => withUnit(formatNumber(changeInUnit(change, near, unit), decimals), unit);

export function describeOutsize(ml: number, volumeLiters: number) {
  const share = outsizeShare(ml, volumeLiters);
  return share === undefined
    ? undefined
    : `${formatMl(ml)} is ${formatNumber(share * 100, 1)}% of the tank's water.`;
}

/** Why a dose may be mistyped. `onHandMl` is what its product's bottles hold. */
export const doseDoubts = (
  ml: number,
  volumeLiters: number,
  onHandMl = Infinity,
) =>
  [
    roundMl(ml) > roundMl(onHandMl) &&
      `Only ${formatMl(onHandMl)} of it is left.`,
    describeOutsize(ml, volumeLiters),
  ]
    .filter(Boolean)
    .join(' ');
