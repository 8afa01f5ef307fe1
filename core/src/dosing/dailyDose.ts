import { groupBy } from '../groupBy';
import { localDate, localInstant, shiftDate } from '../time/zoned';
import { sumOf } from './amounts';
import type { Dosing } from './intake';
import { ratesAt, totalPerDay } from './rates';

export interface DoseStep {
  from: number;
  to: number;
  mlPerDay: number;
}

/**
 * One product's daily dose as level steps, oldest first: the plan's rate, and
 * on days with no plan what was logged. Nothing dosed is no step.
 */
export function doseSteps(
  productId: string,
  dosing: Dosing,
  span: { from: number; to: number },
  timeZone: string,
) {
  const rates = dosing.rates.filter((rate) => rate.productId === productId);
  const unplanned = dosing.doses.filter(
    (dose) =>
      dose.productId === productId &&
      !dose.extra &&
      ratesAt(rates, Date.parse(dose.dosedAt)).length === 0,
  );
  const days = [
    ...groupBy(unplanned, ({ dosedAt }) =>
      localDate(Date.parse(dosedAt), timeZone),
    ),
  ].map(([date, doses]): DoseStep => ({
    from: localInstant(date, '00:00', timeZone),
    to: localInstant(shiftDate(date, 1), '00:00', timeZone),
    mlPerDay: sumOf(doses),
  }));
  const edges = [
    ...new Set([span, ...rates, ...days].flatMap(({ from, to }) => [from, to])),
  ]
    .filter((time) => time >= span.from && time <= span.to)
    .sort((a, b) => a - b);

  const steps: DoseStep[] = [];
  edges.slice(0, -1).forEach((from, at) => {
    const mlPerDay =
      totalPerDay(ratesAt(rates, from)) ||
      days.find((day) => day.from <= from && from < day.to)?.mlPerDay;
    if (!mlPerDay) return;
    const [last, to] = [steps.at(-1), edges[at + 1]!];
    if (last?.to === from && last.mlPerDay === mlPerDay) last.to = to;
    else steps.push({ from, to, mlPerDay });
  });
  return steps;
}
