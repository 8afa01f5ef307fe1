import { groupBy } from '../groupBy';
import type { Identified, RecordData } from '../records/kinds';
import { sumOf, TOLERANCE } from './amounts';
import { dailyMl } from './plans';
import { mlBetween, pumpedPart, type RateSpan } from './rates';

type Bottle = Identified<'bottle'>;
type Dose = RecordData<'doseLog'>;

/** One dose, or several from one bottle summed and dated by the first. */
export interface Draw {
  bottleId?: string;
  ml: number;
  at: number;
}

/** Everything that bears on the levels of bottles. */
export interface Stock<B extends Bottle = Bottle> {
  bottles: readonly B[];
  plans: readonly RecordData<'dosePlan'>[];
  rates: readonly RateSpan[];
  /** No sum may cross the time at which its bottle's level was set. */
  draws: readonly Draw[];
  /** The single doses since `dosesMatterFrom`. */
  doses: readonly Dose[];
}

const LOW_BOTTLE_DAYS = 7;

export interface BottleLevel<B extends Bottle = Bottle> {
  bottle: B;
  remainingMl: number;
  /** Taken by a pump, or by a dose that another bottle couldn't fill. */
  sharedMl: number;
  /** Unknown while the product has no active plan. */
  daysLeft?: number;
  low: boolean;
}

export const levelSetTime = (bottle: Bottle) =>
  bottle.levelSetAt ? Date.parse(bottle.levelSetAt) : 0;

export const drawOf = ({ bottleId, ml, dosedAt }: Dose): Draw => ({
  bottleId,
  ml,
  at: Date.parse(dosedAt),
});

/** What was logged from a bottle since its level was set, and since `from`. */
export function drawnMl(bottle: Bottle, draws: readonly Draw[], from = 0) {
  const since = Math.max(from, levelSetTime(bottle));
  return sumOf(
    draws.filter(({ bottleId, at }) => bottleId === bottle.id && at >= since),
  );
}

type Fill = Pick<BottleLevel, 'bottle' | 'remainingMl'>;

const fullness = ({ bottle, remainingMl }: Fill) =>
  remainingMl / bottle.capacityMl;

const bySetTime = (a: Fill, b: Fill) =>
  levelSetTime(a.bottle) - levelSetTime(b.bottle) ||
  a.bottle.id.localeCompare(b.bottle.id);

/** The open bottle is used up before a spare is started. */
const openFirst = (a: Fill, b: Fill) =>
  fullness(a) - fullness(b) || bySetTime(a, b);

/**
 * One product's bottles. Each gives the doses logged from it. What a pump takes,
 * and what a bottle was too empty to give, comes from those on hand at the time.
 */
function pour<B extends Bottle>(bottles: B[], stock: Stock<B>, now: number) {
  const isOfProduct = ({ productId }: { productId: string }) =>
    productId === bottles[0]!.productId;
  const rates = stock.rates.filter(isOfProduct);
  const pumps = rates.filter(({ pumped }) => pumped);
  const doses = stock.doses.filter(isOfProduct);
  const draws = doses.map(drawOf);
  const fills = bottles.map((bottle) => ({
    bottle,
    remainingMl: bottle.remainingMl - drawnMl(bottle, stock.draws),
    sharedMl: 0,
  }));
  const overdrawn = fills.filter(({ remainingMl }) => remainingMl < 0);
  const shortfallBy = (time: number) =>
    sumOf(
      overdrawn.map(({ bottle, remainingMl }) => ({
        ml: Math.max(0, -remainingMl - drawnMl(bottle, draws, time)),
      })),
    );
  const alsoLogged = doses
    .filter(({ bottleId }) => bottleId)
    .map((dose) => ({ ...drawOf(dose), ml: pumpedPart(dose, rates) }));

  const onHand = fills
    .filter(({ remainingMl }) => remainingMl > 0)
    .sort(bySetTime);
  onHand.forEach(({ bottle }, index) => {
    const next = onHand[index + 1];
    const from = levelSetTime(bottle);
    const to = next ? levelSetTime(next.bottle) : Infinity;
    const unlogged =
      mlBetween(pumps, from, Math.min(to, now)) -
      sumOf(alsoLogged.filter(({ at }) => at >= from && at < to));
    let owed = Math.max(0, unlogged) + shortfallBy(to) - shortfallBy(from);
    for (const fill of onHand.slice(0, index + 1).sort(openFirst)) {
      const taken = Math.min(owed, fill.remainingMl);
      fill.remainingMl -= taken;
      fill.sharedMl += taken;
      owed -= taken;
    }
  });
  return fills;
}

/**
 * A dose never rewrites its bottle, so doses logged on two offline devices
 * both count, and deleting one gives its volume back.
 */
export function bottleLevels<B extends Bottle>(stock: Stock<B>, now: number) {
  return [...groupBy(stock.bottles, ({ productId }) => productId).values()]
    .flatMap((bottles) => pour(bottles, stock, now))
    .map(({ bottle, sharedMl, remainingMl: left }): BottleLevel<B> => {
      const remainingMl =
        left > TOLERANCE ? Math.min(left, bottle.capacityMl) : 0;
      const level = { bottle, remainingMl, sharedMl };
      const perDay = dailyMl(bottle.productId, stock.plans);
      if (perDay === 0) return { ...level, low: false };
      const daysLeft = Math.floor(remainingMl / perDay + TOLERANCE);
      return { ...level, daysLeft, low: daysLeft < LOW_BOTTLE_DAYS };
    });
}

/**
 * Sums tell a level unless a pump or a shortfall is shared out, which depends
 * on when each dose was given. Bottles finished long ago are left to the sums.
 */
export function dosesMatterFrom(stock: Omit<Stock, 'doses'>, now: number) {
  const levels = bottleLevels({ ...stock, doses: [] }, now).sort(bySetTime);
  const starts = [...groupBy(levels, ({ bottle }) => bottle.productId)].flatMap(
    ([productId, own]) => {
      const isShared =
        stock.rates.some(
          (rate) => rate.pumped && rate.productId === productId,
        ) ||
        own.some(
          ({ bottle }) => drawnMl(bottle, stock.draws) > bottle.remainingMl,
        );
      const oldestLeft = own.findIndex(({ remainingMl }) => remainingMl > 0);
      const lastEmptied = (oldestLeft < 0 ? own.length : oldestLeft) - 1;
      return isShared
        ? [levelSetTime(own[Math.max(0, lastEmptied)]!.bottle)]
        : [];
    },
  );
  return starts.length > 0 ? Math.min(...starts) : undefined;
}

export const bottleInUse = (
  productId: string,
  levels: readonly BottleLevel[],
) =>
  levels
    .filter(
      ({ bottle, remainingMl }) =>
        bottle.productId === productId && remainingMl > 0,
    )
    .sort(openFirst)[0];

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

/**
 * The most that a dose can take from its bottle and the spares. `replaced` is
 * the dose as it was before an edit.
 */
export function availableMl(
  dose: Dose,
  levels: readonly BottleLevel[],
  replaced?: Dose,
) {
  const own = levels.filter(
    ({ bottle }) => bottle.productId === dose.productId,
  );
  const source = own.find(({ bottle }) => bottle.id === dose.bottleId)?.bottle;
  if (!source) return Infinity;
  if (Date.parse(dose.dosedAt) < levelSetTime(source)) return source.capacityMl;
  const givenBack = replaced?.bottleId
    ? Math.min(replaced.ml, source.capacityMl)
    : 0;
  return own.reduce((sum, { remainingMl }) => sum + remainingMl, givenBack);
}
