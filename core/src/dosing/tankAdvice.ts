import type { Identified } from '../records/kinds';
import { DAY } from '../time/zoned';
import type { SeriesVerdict, Verdict } from '../verdict/verdict';
import { type Advice, adviseDose } from './advice/advice';
import type { NoAdvice } from './advice/evidence';
import { riseFrom } from './guidedDose';
import { type Dosing, intakeOf, recordedFrom } from './intake';
import { dailyMl } from './plans';
import { rateChanges } from './rates';
import { isBalanced, moves, strengthFor } from './strength';

type Product = Identified<'product'>;

export interface TankDosing extends Dosing {
  plans: readonly Identified<'dosePlan'>[];
}

interface Advised {
  product: Product;
  strength: number;
  presentMl: number;
  /** The other products that were counted. */
  others: Product[];
}

type Question =
  | { outcome: 'ask'; missing: 'product' }
  | { outcome: 'ask'; missing: 'link' | 'strength' | 'plan'; product: Product }
  /** Calcium from a product that is dosed by alkalinity. */
  | { outcome: 'follows'; product: Product };

export type TankAdvice = Question | ((Advice | NoAdvice) & Advised);

/** Nearly every reef doses these, so what is missing is worth asking for. */
const USUALLY_DOSED = ['alkalinity', 'calcium', 'magnesium'];

/** A tank doesn't use these up, whatever moves them. */
const NOT_CONSUMED = ['ph', 'orp', 'temperature', 'salinity'];

/** So many doses in so many days, with no plan, are a routine. */
const HABIT = { doses: 4, days: 14 };

const isHabit = ({ id }: Product, { doses, rates }: Dosing, now: number) =>
  !rates.some(({ productId }) => productId === id) &&
  doses.filter(
    ({ productId, extra, dosedAt }) =>
      productId === id &&
      !extra &&
      now - Date.parse(dosedAt) < HABIT.days * DAY,
  ).length >= HABIT.doses;

/** A product that moves the parameter, as this tank uses it. */
interface Source {
  product: Product;
  /** 0 where it isn't known. */
  strength: number;
  presentMl: number;
  isUsed: boolean;
}

const preference = ({ product, strength, presentMl, isUsed }: Source) =>
  [
    presentMl > 0,
    isUsed,
    // Evaporation limits kalkwasser, so it is the other product that is adjusted.
    product.type !== 'kalk',
    presentMl * strength,
    strength > 0,
  ].map(Number);

const preferredFirst = (a: Source, b: Source) =>
  preference(b)
    .map((mark, at) => mark - preference(a)[at]!)
    .find(Boolean) ?? a.product.name.localeCompare(b.product.name);

interface Facts {
  verdict: Verdict;
  dosing: TankDosing;
  /** The products that have gone into the tank since `start`, or are planned to. */
  used: Source[];
  volumeLiters: number;
  start: number;
  now: number;
}

/** The first thing that the keeper has yet to tell. `chosen` is the product to adjust. */
function questionFor(
  chosen: Source | undefined,
  { dosing, used, now }: Facts,
): Question | undefined {
  const unlinked = dosing.products.find(
    ({ id, type, paramKey }) =>
      type === 'two_part' && !paramKey && dailyMl(id, dosing.plans) > 0,
  );
  if (unlinked && !chosen?.presentMl)
    return { outcome: 'ask', missing: 'link', product: unlinked };
  if (!chosen) {
    return used[0]
      ? { outcome: 'follows', product: used[0].product }
      : { outcome: 'ask', missing: 'product' };
  }
  const unknown = [chosen, ...used].find(({ strength }) => !strength);
  if (unknown)
    return { outcome: 'ask', missing: 'strength', product: unknown.product };
  const habit = used.find(
    ({ product, presentMl }) => !presentMl && isHabit(product, dosing, now),
  );
  return habit && { outcome: 'ask', missing: 'plan', product: habit.product };
}

function adviseOn(
  chosen: Source,
  series: SeriesVerdict,
  facts: Facts,
): TankAdvice {
  const { verdict, dosing, used, volumeLiters, start, now } = facts;
  const others = used.filter((source) => source !== chosen);
  const advised = { ...chosen, others: others.map(({ product }) => product) };
  let from = start;
  for (const { product } of used.filter(({ presentMl }) => presentMl > 0)) {
    const time = recordedFrom(product.id, dosing, start, now);
    if (time === undefined) {
      return {
        ...advised,
        product,
        outcome: 'wait',
        reason: 'unrecorded',
        recordedShare: 0,
      };
    }
    from = Math.max(from, time);
  }

  const isUsed = ({ productId }: { productId: string }) =>
    used.some(({ product }) => product.id === productId);
  const changes = rateChanges(dosing.rates.filter(isUsed)).filter(
    ({ rate, before }) => rate.mlPerDay !== before?.mlPerDay,
  );
  const advice = adviseDose({
    series,
    parameter: verdict.parameter,
    target: verdict.target,
    volumeLiters,
    now,
    effectPerMlPer100L: chosen.strength,
    mlPerDay: chosen.presentMl,
    changedAt: changes.at(-1)?.rate.from,
    correctedAt: Math.max(
      ...dosing.doses
        .filter((dose) => dose.extra && isUsed(dose))
        .map(({ dosedAt }) => Date.parse(dosedAt)),
    ),
    otherRisePerDay: others.reduce(
      (sum, { presentMl, strength }) =>
        sum + riseFrom(presentMl, strength, volumeLiters),
      0,
    ),
    intake: used.flatMap(({ product, strength }) =>
      intakeOf(product.id, dosing, from, now).map((intake) => ({
        ...intake,
        effectPerMlPer100L: strength,
      })),
    ),
  });
  return { ...advised, ...advice };
}

/** Advice for one parameter of a tank, or what it waits for. Often there is nothing to say. */
export function adviseTank(
  verdict: Verdict,
  dosing: TankDosing,
  volumeLiters: number,
  now: number,
): TankAdvice | undefined {
  const { parameter, headline: series, trend, range } = verdict;
  const { key } = parameter;
  if (!series || parameter.ceilingOnly || NOT_CONSUMED.includes(key))
    return undefined;

  const start = (series.history[0]?.time ?? now) - DAY;
  const sources = dosing.products
    .filter((product) => moves(product, key))
    .map((product): Source => {
      const presentMl = dailyMl(product.id, dosing.plans);
      const isUsed =
        presentMl > 0 || intakeOf(product.id, dosing, start, now).length > 0;
      return {
        product,
        presentMl,
        isUsed,
        strength: strengthFor(product, key) ?? 0,
      };
    })
    .sort(preferredFirst);
  const chosen = sources.find(
    ({ product }) => key !== 'calcium' || !isBalanced(product),
  );
  const isWanting =
    trend?.direction === 'falling' ? range !== 'high' : range === 'low';
  if (!chosen?.presentMl && !isWanting) return undefined;

  const used = sources.filter(({ isUsed }) => isUsed);
  const facts = { verdict, dosing, used, volumeLiters, start, now };
  const question = questionFor(chosen, facts);
  if (question || !chosen)
    return USUALLY_DOSED.includes(key) ? question : undefined;
  const advice = adviseOn(chosen, series, facts);
  return advice.outcome === 'keep' && !chosen.presentMl ? undefined : advice;
}
