import type { RecordData } from '../records/kinds';
import { counted } from '../verdict/wording';
import { formatMl } from './amounts';
import type { BottleLevel } from './bottles';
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

export function describePlan(plan: RecordData<'dosePlan'>) {
  const daily = `${formatMl(plan.mlPerDay)} a day`;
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
