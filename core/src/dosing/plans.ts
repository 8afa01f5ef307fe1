import type { Identified, RecordData } from '../records/kinds';
import { DEFAULT_REMINDER_TIME } from '../records/reminderTime';
import {
  HOUR,
  localDate,
  localInstant,
  shiftDate,
  type Clock,
} from '../time/zoned';
import { roundMl, sumOf } from './amounts';

type Plan = RecordData<'dosePlan'>;

/** Doses by hand are spread over waking hours, not round the clock. */
const DOSING_HOURS = 12;

/** A dose measured a little short still counts as that dose. */
const SHORT_MEASURE = 0.05;

/** Over all the active plans given, whatever their tanks. */
export const dailyMl = (productId: string, plans: readonly Plan[]) =>
  plans
    .filter((plan) => plan.active && plan.productId === productId)
    .reduce((sum, plan) => sum + plan.mlPerDay, 0);

export const isByHand = (plan: Plan) => plan.active && !plan.pumped;

type Dosed = Pick<Plan, 'tankId' | 'productId'>;

export const isSameDosing = (a: Dosed, b: Dosed) =>
  a.tankId === b.tankId && a.productId === b.productId;

export const splitMl = (plan: Pick<Plan, 'mlPerDay' | 'splits'>) =>
  roundMl(plan.mlPerDay / plan.splits);

/** The local `HH:mm` of each of a day's doses, earliest first. */
export function doseTimes({
  splits,
  remindAt = DEFAULT_REMINDER_TIME,
}: Pick<Plan, 'splits' | 'remindAt'>) {
  const first = Date.parse(`1970-01-01T${remindAt}Z`);
  const gap = (DOSING_HOURS * HOUR) / Math.max(1, splits - 1);
  return Array.from({ length: splits }, (_, index) =>
    new Date(first + index * gap).toISOString().slice(11, 16),
  ).sort();
}

interface PlanProgress {
  loggedMl: number;
  /** The times of today's doses that the log does not cover yet. */
  openTimes: string[];
  /** A reminder's time has passed without its dose. */
  due: boolean;
}

/** Plans for one product share its doses, which fill the day's times in order. */
function shareOf(
  plan: Identified<'dosePlan'>,
  plans: readonly Identified<'dosePlan'>[],
  ml: number,
) {
  const slots = plans
    .filter((each) => isByHand(each) && isSameDosing(each, plan))
    .flatMap((each) =>
      doseTimes(each).map((time) => ({ ...each, order: `${time} ${each.id}` })),
    )
    .sort((a, b) => a.order.localeCompare(b.order));
  if (slots.every(({ id }) => id === plan.id)) return ml;
  let [left, share] = [ml, 0];
  for (const slot of slots) {
    const taken = slot === slots.at(-1) ? left : Math.min(left, splitMl(slot));
    if (slot.id === plan.id) share += taken;
    left -= taken;
  }
  return share;
}

export function progressToday(
  plan: Identified<'dosePlan'>,
  {
    plans,
    doses,
  }: {
    plans: readonly Identified<'dosePlan'>[];
    doses: readonly RecordData<'doseLog'>[];
  },
  { now, timeZone }: Clock,
): PlanProgress {
  if (plan.pumped) return { loggedMl: 0, openTimes: [], due: false };
  const today = localDate(now, timeZone);
  const from = localInstant(today, '00:00', timeZone);
  const to = localInstant(shiftDate(today, 1), '00:00', timeZone);
  const routine = doses.filter((dose) => {
    const time = Date.parse(dose.dosedAt);
    return !dose.extra && isSameDosing(dose, plan) && time >= from && time < to;
  });
  const loggedMl = shareOf(plan, plans, sumOf(routine));
  const given = Math.floor(loggedMl / splitMl(plan) + SHORT_MEASURE);
  const openTimes =
    loggedMl >= plan.mlPerDay ? [] : doseTimes(plan).slice(given);
  const [next] = openTimes;
  const passed =
    next !== undefined && localInstant(today, next, timeZone) <= now;
  return { loggedMl, openTimes, due: plan.active && plan.reminder && passed };
}
