import type { RecordData } from '../records/kinds';
import { DEFAULT_REMINDER_TIME } from '../records/reminderTime';
import {
  HOUR,
  localDate,
  localInstant,
  shiftDate,
  type Clock,
} from '../time/zoned';
import { roundMl } from './amounts';

type Plan = RecordData<'dosePlan'>;

/** Doses by hand are spread over waking hours, not round the clock. */
const DOSING_HOURS = 12;

/** A dose measured a little short still counts as that dose. */
const SHORT_MEASURE = 0.05;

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

export function progressToday(
  plan: Plan,
  doses: readonly RecordData<'doseLog'>[],
  { now, timeZone }: Clock,
): PlanProgress {
  const today = localDate(now, timeZone);
  const from = localInstant(today, '00:00', timeZone);
  const to = localInstant(shiftDate(today, 1), '00:00', timeZone);
  const loggedMl = doses
    .filter(({ tankId, productId, dosedAt }) => {
      const time = Date.parse(dosedAt);
      const ofPlan = tankId === plan.tankId && productId === plan.productId;
      return ofPlan && time >= from && time < to;
    })
    .reduce((sum, dose) => sum + dose.ml, 0);
  const given = Math.floor(loggedMl / splitMl(plan) + SHORT_MEASURE);
  const openTimes =
    loggedMl >= plan.mlPerDay ? [] : doseTimes(plan).slice(given);
  const [next] = openTimes;
  const passed =
    next !== undefined && localInstant(today, next, timeZone) <= now;
  return { loggedMl, openTimes, due: plan.active && plan.reminder && passed };
}
