import { formatNumber } from '../numbers/formatNumber';
import { formatValue, withUnit } from '../parameters/format';
import { changeInUnit, type Unit } from '../parameters/units';
import { dateText } from '../time/dateText';
import { counted } from '../verdict/wording';
import { type Advice, LARGEST_CHANGE } from './advice/advice';
import { formatMl, roundMl } from './amounts';
import { describeRise } from './wording';
import type { TankAdvice } from './tankAdvice';

export type GivenAdvice = Extract<TankAdvice, Advice>;

/** Two digits are all that tests can tell of a day's use. */
function daily(change: number, near: number, unit: Unit) {
  const figure = Number(
    changeInUnit(Math.abs(change), near, unit).toPrecision(2),
  );
  return `${withUnit(formatNumber(figure, 6), unit)} a day`;
}

export const describeUse = (
  { working: { usePerDay, aim } }: Advice,
  unit: Unit,
) =>
  usePerDay > 0
    ? `The tank uses about ${daily(usePerDay, aim, unit)}.`
    : 'The level holds or rises without this dose.';

export function describeStep({
  outcome,
  product,
  presentMl,
  mlPerDay,
}: GivenAdvice) {
  const dose = `${formatMl(mlPerDay)} a day.`;
  if (outcome === 'keep') return `Keep ${product.name} at ${dose}`;
  if (presentMl === 0) return `Start ${product.name} at ${dose}`;
  return `${outcome === 'raise' ? 'Raise' : 'Lower'} ${product.name} from ${roundMl(presentMl)} to ${dose}`;
}

/** What the advice rests on or stops short of, where the keeper should know. */
export function describeCaution({ presentMl, limited }: GivenAdvice) {
  if (presentMl === 0)
    return 'No plan for it is running. If you already dose it, add that plan first.';
  return limited
    ? `One change is at most ${LARGEST_CHANGE * 100}%, so more may follow.`
    : undefined;
}

/** Why there is no figure, and what would bring one. */
export function describeWait(
  advice: Exclude<TankAdvice, Advice>,
  label: string,
) {
  if (advice.outcome === 'ask' && advice.missing === 'product') {
    return `Add the product that you dose for ${label}, and its plan, to get advice.`;
  }
  const { name } = advice.product;
  if (advice.outcome === 'follows') {
    return `${name} raises calcium with alkalinity, so dose it by alkalinity. Correct calcium alone with a calcium product.`;
  }
  if (advice.outcome === 'ask') {
    return {
      link: `What does ${name} raise? Link it to its parameter to get advice.`,
      strength: `How strong is ${name}? Type it from its label to get advice.`,
      plan: `How much ${name} do you dose a day? Add its plan to get advice.`,
    }[advice.missing];
  }
  switch (advice.reason) {
    case 'stale':
      return `The last test is too old to dose by. Test ${label} again.`;
    case 'sudden':
      return 'The last test could be a slip. Retest before you change the dose.';
    case 'fewTests':
      return `Advice needs ${counted(advice.needed, 'more test')}, about a week apart, while your dosing is on record.`;
    case 'changed':
      return `The dosing has just changed. Keep to it, and test on ${dateText(advice.retestAt)} to see what it did.`;
    case 'unrecorded':
      return `Too little ${name} is logged to tell what went in. Log each dose, or mark its plan as dosed by a pump.`;
  }
}

/** The steps to the advice, in the keeper's own numbers. */
export function adviceWorking(advice: GivenAdvice, volume: string, unit: Unit) {
  const { product, others, presentMl, mlPerDay, working } = advice;
  const { first, last, count, aim, level, risePerDay, usePerDay } = working;
  const value = (canonical: number) =>
    withUnit(formatValue(canonical, unit), unit);
  const net = risePerDay - usePerDay;
  return {
    'What goes in': [
      `1 ml of ${product.name} raises 100 L by ${describeRise(advice.strength, aim, unit, 6)}, and the tank holds ${volume}.`,
      others.length > 0 &&
        `Also counted: ${others.map(({ name }) => name).join(', ')}.`,
      risePerDay > 0
        ? `So your dosing adds ${daily(risePerDay, aim, unit)}.`
        : 'Nothing is dosed daily now.',
    ],
    'What the tank uses': [
      `From ${dateText(first.time)} to ${dateText(last.time)}, ${count} results went from ${value(first.value)} to ${value(last.value)}. Allowing for their scatter, the level is about ${value(level)}. On the present dose it now ${net < 0 ? 'falls' : 'rises'} ${daily(net, aim, unit)}.`,
      `Use is what goes in, less the change in level. ${describeUse(advice, unit)}`,
    ],
    'The dose': [
      `${formatMl(working.holdingMl)} a day would hold the level where it is.`,
      mlPerDay === presentMl
        ? 'The present dose is close enough that a change would only chase the scatter.'
        : `${formatMl(mlPerDay)} a day also makes for ${value(aim)}, the middle of your range, over about three weeks.`,
      describeCaution(advice),
    ],
  };
}
