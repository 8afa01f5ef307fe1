import { TOLERANCE } from './amounts';

/** Rules of thumb for the most that a level should rise in one day. */
const DAILY_RISE: Partial<Record<string, number>> = {
  alkalinity: 1,
  calcium: 20,
  magnesium: 50,
  salinity: 1,
  temperature: 1,
  nitrate: 2,
  phosphate: 0.02,
  potassium: 10,
  strontium: 1,
  iodine: 0.02,
  ph: 0.2,
};

const SPS_ALKALINITY = { targetWidth: 1, dailyRise: 0.5 };

const PLAN_MULTIPLE = 3;

const ROUNDING = 0.02;

/** Even kalkwasser, the weakest thing dosed, corrects with about this much. */
const USUAL_SHARE_OF_TANK = 0.01;

/**
 * An alkalinity target as tight as the SPS preset's gets the SPS limit. With no
 * rule of thumb, a level should take at least a day to cross its target.
 */
export function dailyRiseLimit(
  paramKey: string,
  target: { min: number; max: number },
) {
  const width = target.max - target.min;
  const tight = width <= SPS_ALKALINITY.targetWidth + TOLERANCE;
  return paramKey === 'alkalinity' && tight
    ? SPS_ALKALINITY.dailyRise
    : (DAILY_RISE[paramKey] ?? width);
}

/** The change in level from so many millilitres. */
export const riseFrom = (
  ml: number,
  effectPerMlPer100L: number,
  volumeLiters: number,
) => (ml * effectPerMlPer100L * 100) / volumeLiters;

/** The dose as a share of the tank's water, when that is past belief. */
export function outsizeShare(ml: number, volumeLiters: number) {
  const share = ml / 1000 / volumeLiters;
  return share > USUAL_SHARE_OF_TANK + TOLERANCE ? share : undefined;
}

/** Levels are in the parameter's canonical unit. */
interface DoseQuestion {
  current: number;
  /** The rise from what was dosed after `current` was measured. */
  dosedSince?: number;
  target: number;
  volumeLiters: number;
  effectPerMlPer100L?: number;
  /** The product's active plans in this tank; 0 when it has none. */
  plannedMlPerDay: number;
  dailyLimit?: number;
}

interface Dose {
  outcome: 'dose';
  ml: number;
  rise: number;
  /** Over three times the daily plan. */
  overPlan: boolean;
  /** Set when the rise is too much for one day. */
  spread?: { days: number; mlPerDay: number; dailyLimit: number };
}

type DoseAnswer = Dose | { outcome: 'noStrength' | 'notNeeded' };

export function guidedDose(question: DoseQuestion): DoseAnswer {
  const { effectPerMlPer100L: effect, plannedMlPerDay, dailyLimit } = question;
  if (!effect || effect < 0) return { outcome: 'noStrength' };
  const rise = question.target - question.current - (question.dosedSince ?? 0);
  // A dose is logged rounded, which can leave a trace of the rise.
  if (rise <= TOLERANCE + ROUNDING * (question.dosedSince ?? 0))
    return { outcome: 'notNeeded' };

  const ml = (rise * (question.volumeLiters / 100)) / effect;
  const overPlan =
    plannedMlPerDay > 0 && ml > PLAN_MULTIPLE * plannedMlPerDay + TOLERANCE;
  if (!dailyLimit || rise <= dailyLimit + TOLERANCE) {
    return { outcome: 'dose', ml, rise, overPlan };
  }
  const days = Math.ceil(rise / dailyLimit - TOLERANCE);
  const spread = { days, mlPerDay: ml / days, dailyLimit };
  return { outcome: 'dose', ml, rise, overPlan, spread };
}
