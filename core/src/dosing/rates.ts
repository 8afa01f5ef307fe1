import { groupBy } from '../groupBy';
import type { Identified, RecordData } from '../records/kinds';
import { DAY } from '../time/zoned';
import { isSameDosing } from './plans';

type Plan = Identified<'dosePlan'>;
export type Rate = RecordData<'doseRate'>;

/** A rate with the time at which the next took over, or Infinity. */
export type RateSpan<R extends Rate = Rate> = R & { from: number; to: number };

/** A plan that is given another product ends one line of rates and starts another. */
const lineOf = ({ planId, tankId, productId }: Omit<Rate, 'startsAt'>) =>
  `${planId} ${tankId} ${productId}`;

const isSameRate = (a: Omit<Rate, 'startsAt'>, b: Omit<Rate, 'startsAt'>) =>
  a.mlPerDay === b.mlPerDay && (a.mlPerDay === 0 || a.pumped === b.pumped);

/** Each plan's rates in turn, oldest first. */
export function rateSpans<R extends Rate>(rates: readonly R[]): RateSpan<R>[] {
  const dated = rates
    .map((rate) => ({ ...rate, from: Date.parse(rate.startsAt) }))
    .sort((a, b) => a.from - b.from || a.mlPerDay - b.mlPerDay);
  return [...groupBy(dated, lineOf).values()]
    .flatMap((line) =>
      line.map((rate, at) => ({ ...rate, to: line[at + 1]?.from ?? Infinity })),
    )
    .sort((a, b) => a.from - b.from);
}

export interface UnrecordedRate {
  rate: Omit<Rate, 'startsAt'>;
  /** The start of its plan's newest rate. A plan with no rates has none. */
  after?: number;
}

/**
 * Where the plans differ from their newest rates. A client that knows nothing
 * of rates changes only the plan, and drops its `pumped`.
 */
export function unrecordedRates(
  plans: readonly Plan[],
  rates: readonly Rate[],
) {
  const newest = rateSpans(rates).filter(({ to }) => to === Infinity);
  const lastOf = new Map(newest.map((rate) => [rate.planId, rate]));
  const held = new Map(newest.map((rate) => [lineOf(rate), rate]));
  const wanted = new Map<string, Omit<Rate, 'startsAt'>>();
  for (const [line, { planId, tankId, productId, pumped }] of held) {
    wanted.set(line, { planId, tankId, productId, pumped, mlPerDay: 0 });
  }
  for (const { id: planId, tankId, productId, ...plan } of plans) {
    const rate = {
      planId,
      tankId,
      productId,
      mlPerDay: plan.active ? plan.mlPerDay : 0,
      pumped: plan.pumped ?? lastOf.get(planId)?.pumped ?? false,
    };
    wanted.set(lineOf(rate), rate);
  }
  return [...wanted].flatMap(([line, rate]): UnrecordedRate[] =>
    isSameRate(held.get(line) ?? { ...rate, mlPerDay: 0 }, rate)
      ? []
      : [{ rate, after: lastOf.get(rate.planId)?.from }],
  );
}

/** It follows the plan's newest rate, even one from a clock that was ahead. */
export const dateRate = (
  { rate, after = -Infinity }: UnrecordedRate,
  time: number,
): Rate => ({
  ...rate,
  startsAt: new Date(Math.max(time, after + 1)).toISOString(),
});

export const ratesAt = <S extends RateSpan>(
  spans: readonly S[],
  time: number,
) =>
  spans.filter(
    ({ from, to, mlPerDay }) => mlPerDay > 0 && from <= time && time < to,
  );

export const totalPerDay = (spans: readonly RateSpan[]) =>
  spans.reduce((sum, { mlPerDay }) => sum + mlPerDay, 0);

/** What the rates come to between two times. */
export const mlBetween = (
  spans: readonly RateSpan[],
  from: number,
  to: number,
) =>
  spans.reduce((sum, span) => {
    const time = Math.min(to, span.to) - Math.max(from, span.from);
    return sum + (Math.max(0, time) / DAY) * span.mlPerDay;
  }, 0);

/** How much of a logged dose only records what a pump gave that day. */
export function pumpedPart(
  dose: RecordData<'doseLog'>,
  spans: readonly RateSpan[],
) {
  if (dose.extra) return 0;
  const running = ratesAt(spans, Date.parse(dose.dosedAt)).filter((span) =>
    isSameDosing(span, dose),
  );
  return running.every(({ pumped }) => pumped)
    ? Math.min(dose.ml, totalPerDay(running))
    : 0;
}

export interface RateChange<R extends Rate = Rate> {
  rate: RateSpan<R>;
  before?: RateSpan<R>;
}

/** Oldest first, without the repeats that two devices can record. */
export function rateChanges<R extends Rate>(spans: readonly RateSpan<R>[]) {
  return [...groupBy(spans, lineOf).values()]
    .flatMap((line) =>
      line.map((rate, at): RateChange<R> => ({ rate, before: line[at - 1] })),
    )
    .filter(({ rate, before }) =>
      before ? !isSameRate(before, rate) : rate.mlPerDay > 0,
    )
    .sort((a, b) => a.rate.from - b.rate.from);
}

/**
 * The times between which a rate can start. It may be moved back over `alike`,
 * the rates just before it that give the same amount, and then replaces them.
 */
export function roomToRedate<S extends RateSpan>(rate: S, spans: readonly S[]) {
  const earlier = spans.filter(
    (span) => lineOf(span) === lineOf(rate) && span.from < rate.from,
  );
  const after = Math.max(
    ...earlier
      .filter(({ mlPerDay }) => mlPerDay !== rate.mlPerDay)
      .map(({ from }) => from),
  );
  return {
    after,
    before: rate.to,
    alike: earlier.filter(({ from }) => from > after),
  };
}
