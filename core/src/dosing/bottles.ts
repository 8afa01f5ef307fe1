import type { Identified, RecordData } from '../records/kinds';
import { TOLERANCE } from './amounts';

type Bottle = Identified<'bottle'>;

/** One dose, or several from one bottle summed and dated by the first. */
export type Draw = Pick<RecordData<'doseLog'>, 'bottleId' | 'ml' | 'dosedAt'>;

const LOW_BOTTLE_DAYS = 7;

export interface BottleLevel<B extends Bottle = Bottle> {
  bottle: B;
  remainingMl: number;
  /** Unknown while the product has no active plan. */
  daysLeft?: number;
  low: boolean;
}

export const levelSetTime = (bottle: Bottle) =>
  bottle.levelSetAt ? Date.parse(bottle.levelSetAt) : 0;

/** Over every tank, since they all draw on the same bottle. */
export const dailyMl = (
  productId: string,
  plans: readonly RecordData<'dosePlan'>[],
) =>
  plans
    .filter((plan) => plan.active && plan.productId === productId)
    .reduce((sum, plan) => sum + plan.mlPerDay, 0);

/**
 * A dose never rewrites its bottle, so doses logged on two offline devices
 * both count, and deleting one gives its volume back.
 */
export function bottleLevel<B extends Bottle>(
  bottle: B,
  draws: readonly Draw[],
  plans: readonly RecordData<'dosePlan'>[],
): BottleLevel<B> {
  const since = levelSetTime(bottle);
  const drawn = draws
    .filter((d) => d.bottleId === bottle.id && Date.parse(d.dosedAt) >= since)
    .reduce((sum, dose) => sum + dose.ml, 0);
  const left = bottle.remainingMl - drawn;
  const remainingMl = left > TOLERANCE ? left : 0;
  const perDay = dailyMl(bottle.productId, plans);
  if (perDay === 0) return { bottle, remainingMl, low: false };
  const daysLeft = Math.floor(remainingMl / perDay + TOLERANCE);
  return { bottle, remainingMl, daysLeft, low: daysLeft < LOW_BOTTLE_DAYS };
}

/** The open bottle is used up before a spare is started. */
export function bottleInUse(productId: string, levels: readonly BottleLevel[]) {
  const emptiestFirst = levels
    .filter(({ bottle }) => bottle.productId === productId)
    .sort((a, b) => a.remainingMl - b.remainingMl);
  return emptiestFirst.find((level) => level.remainingMl > 0);
}

/** An empty bottle asks for attention only until another takes its place. */
export const isReplaced = (
  { bottle, remainingMl }: BottleLevel,
  levels: readonly BottleLevel[],
) =>
  remainingMl === 0 &&
  levels.some(
    (other) =>
      other.bottle.productId === bottle.productId &&
      (other.remainingMl > 0 ||
        levelSetTime(other.bottle) > levelSetTime(bottle)),
  );
