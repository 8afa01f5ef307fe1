import type { Identified, RecordData } from '../records/kinds';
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

/** Millilitres that went in evenly between two times. A logged dose takes no time. */
export interface Intake {
  from: number;
  to: number;
  ml: number;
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

/** The logged doses that were the plan's, beside what it asked for by hand. */
export function routineMl(
  productId: string,
  dosing: Dosing,
  from: number,
  to: number,
) {
  const { doses, plannedByHandMl } = between(productId, dosing, from, to);
  return {
    logged: sumOf(doses.filter(({ extra }) => !extra)),
    planned: plannedByHandMl,
  };
}

/** What was dosed beyond the plan, which only replaces what the tank uses. */
export function surplusMl(
  productId: string,
  dosing: Dosing,
  from: number,
  to: number,
) {
  const { doses } = between(productId, dosing, from, to);
  const { logged, planned } = routineMl(productId, dosing, from, to);
  return sumOf(doses) - Math.min(logged, planned);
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
