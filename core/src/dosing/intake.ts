import type { Identified, RecordData } from '../records/kinds';
import { DAY } from '../time/zoned';
import type { Intake } from './advice/intake';
import { sumOf } from './amounts';
import { riseFrom } from './guidedDose';
import { mlBetween, pumpedPart, type RateSpan } from './rates';
import { strengthFor } from './strength';

type Dose = RecordData<'doseLog'>;

/** One tank's dosing, of every product. */
export interface Dosing {
  products: readonly Identified<'product'>[];
  rates: readonly RateSpan[];
  doses: readonly Dose[];
}

function between(productId: string, dosing: Dosing, from: number, to: number) {
  const rates = dosing.rates.filter((rate) => rate.productId === productId);
  const doses = dosing.doses
    .filter((dose) => dose.productId === productId)
    .map((dose) => ({
      at: Date.parse(dose.dosedAt),
      extra: dose.extra,
      ml: dose.ml - pumpedPart(dose, rates),
    }))
    .filter(({ at, ml }) => ml > 0 && at >= from && at <= to);
  return {
    doses,
    pumps: rates.filter(({ pumped }) => pumped),
    plannedByHandMl: mlBetween(
      rates.filter(({ pumped }) => !pumped),
      from,
      to,
    ),
  };
}

/** What went in of one product: pumped rates and logged doses, each millilitre once. */
export function intakeOf(
  productId: string,
  dosing: Dosing,
  from: number,
  to: number,
): Intake[] {
  const { doses, pumps } = between(productId, dosing, from, to);
  return [
    ...pumps
      .map((span) => ({
        from: Math.max(from, span.from),
        to: Math.min(to, span.to),
        ml: mlBetween([span], from, to),
      }))
      .filter(({ ml }) => ml > 0),
    ...doses.map(({ at, ml }) => ({ from: at, to: at, ml })),
  ];
}

/** What was dosed beyond the plan, which only replaces what the tank uses. */
export function surplusMl(
  productId: string,
  dosing: Dosing,
  from: number,
  to: number,
) {
  const { doses, plannedByHandMl } = between(productId, dosing, from, to);
  const routine = sumOf(doses.filter(({ extra }) => !extra));
  return sumOf(doses) - Math.min(routine, plannedByHandMl);
}

interface Reckoning {
  paramKey: string;
  volumeLiters: number;
  /** The product whose `strength` was typed. The others have their own. */
  productId: string;
  strength: number;
}

/** How far the doses since a test have raised its level, by every product. */
export function riseSince(dosing: Dosing, from: number, reckoning: Reckoning) {
  const { paramKey, volumeLiters, productId } = reckoning;
  const lastDose = Math.max(
    from,
    ...dosing.doses.map(({ dosedAt }) => Date.parse(dosedAt)),
  );
  return dosing.products.reduce((sum, product) => {
    const strength =
      product.id === productId
        ? reckoning.strength
        : strengthFor(product, paramKey);
    const ml = surplusMl(product.id, dosing, from, lastDose);
    return sum + riseFrom(ml, strength ?? 0, volumeLiters);
  }, 0);
}

/** Logs that come to less than this of a plan leave what went in unknown. */
const LOGGED = { days: 14, leastShare: 0.8, slackDays: 1.5 };

/**
 * The time, no earlier than `start`, from which a planned product is on record
 * without a break. It is undefined if the latest doses by hand aren't logged.
 */
export function recordedFrom(
  productId: string,
  dosing: Dosing,
  start: number,
  now: number,
) {
  const rates = dosing.rates.filter((rate) => rate.productId === productId);
  const byHand = rates.filter(
    ({ pumped, mlPerDay }) => !pumped && mlPerDay > 0,
  );
  const logs = between(productId, dosing, start, now).doses.filter(
    ({ extra }) => !extra,
  );
  const beginnings = [
    ...rates.map(({ from }) => from),
    ...logs.map(({ at }) => at),
  ];
  if (beginnings.length === 0) return undefined;

  for (let to = now; to === now || to - LOGGED.days * DAY >= start; to -= DAY) {
    const from = Math.max(start, to - LOGGED.days * DAY);
    const due = byHand.filter((rate) => rate.from < to && rate.to > from);
    const slack =
      LOGGED.slackDays * Math.max(0, ...due.map(({ mlPerDay }) => mlPerDay));
    const logged = sumOf(logs.filter(({ at }) => at >= from && at <= to));
    if (logged >= LOGGED.leastShare * mlBetween(due, from, to) - slack)
      continue;
    // Going back, a break first shows at the early end of the fortnight.
    const resumed =
      to < now ? logs.map(({ at }) => at).filter((at) => at >= from) : [];
    const time = Math.min(Math.max(...due.map((rate) => rate.to)), ...resumed);
    return time <= now ? time : undefined;
  }
  return Math.max(start, Math.min(...beginnings));
}
