import { expect, test } from 'vitest';
import { builtInParameter } from '../parameters/catalogue';
import { judgeParameter } from '../verdict/verdict';
import { describeStep, describeUse } from './adviceWording';
import { rateSpans } from './rates';
import { adviseTank } from './tankAdvice';
import { aDose, aPlan, aProduct, aRate, day, onDay } from './testing/builders';

const TODAY = 56;
const FALLING = [8.7, 8.6, 8.5, 8.3, 8.2, 8.1, 7.9, 7.8, 7.7];

/** Nine weekly tests of a 300 L tank, by default on a pumped 30 ml a day. */
function advise({
  key = 'alkalinity',
  values = FALLING,
  rates = [aRate()],
  ...dosing
} = {}) {
  const parameter = builtInParameter(key);
  const readings = values.map((value, week) => ({
    paramKey: key,
    source: 'manual',
    value,
    takenAt: onDay(week * 7),
  }));
  const verdict = judgeParameter(readings, parameter, parameter, {
    now: day(TODAY),
    timeZone: 'UTC',
  });
  const all = {
    products: [aProduct()],
    plans: [aPlan()],
    doses: [],
    rates: rateSpans(rates),
    ...dosing,
  };
  return adviseTank(verdict, all, 300, day(TODAY));
}

const daily = (from, to, fields = {}) =>
  Array.from({ length: to - from }, (_, at) =>
    aDose({ dosedAt: onDay(from + at), ...fields }),
  );
const BY_HAND = [aRate({ pumped: false })];

test('a pump, its logged doses, and both at once give the same advice', () => {
  const pumped = advise();
  const [dkh] = builtInParameter('alkalinity').units;
  expect(describeUse(pumped, dkh)).toBe('The tank uses about 0.55 dKH a day.');
  expect(describeStep(pumped)).toMatch(
    /^Raise Part B from 30 to 3[2-4](\.\d)? ml a day\.$/,
  );
  for (const rates of [BY_HAND, [aRate()]]) {
    expect(advise({ rates, doses: daily(0, TODAY) }).mlPerDay).toBeCloseTo(
      pumped.mlPerDay,
      0,
    );
  }
});

test('kalkwasser is counted, and the other product is the one adjusted', () => {
  const kalk = { productId: 'kalk', planId: 'kalk', mlPerDay: 2000 };
  const advice = advise({
    products: [
      aProduct({ id: 'kalk', type: 'kalk', effectPerMlPer100L: 0.00113 }),
      aProduct(),
    ],
    plans: [aPlan(kalk), aPlan()],
    rates: [aRate(kalk), aRate()],
  });
  expect(advice).toMatchObject({
    outcome: 'raise',
    product: { id: 'product' },
  });
  expect(advice.working.usePerDay).toBeCloseTo(1.3, 1);
});

test('calcium from an all-in-one product follows alkalinity', () => {
  const values = [450, 443, 436, 429, 422, 415, 410, 402, 396];
  const products = [aProduct({ type: 'all_in_one' })];
  expect(advise({ key: 'calcium', values, products }).outcome).toBe('follows');
});

test('it asks for just what is missing', () => {
  const none = { plans: [], rates: [] };
  expect(advise({ ...none, products: [] }).missing).toBe('product');
  expect(
    advise({ products: [aProduct({ paramKey: undefined })] }).missing,
  ).toBe('link');
  expect(
    advise({ products: [aProduct({ effectPerMlPer100L: undefined })] }).missing,
  ).toBe('strength');
  expect(advise({ ...none, doses: daily(40, TODAY) }).missing).toBe('plan');
  expect(advise({ rates: BY_HAND }).reason).toBe('unrecorded');
  expect(advise({ rates: BY_HAND, doses: daily(0, 45) }).reason).toBe(
    'unrecorded',
  );
  expect(advise({ rates: [aRate({ startsAt: onDay(50) })] }).reason).toBe(
    'fewTests',
  );
});

test('a correction since the last test is waited out', () => {
  const doses = [aDose({ ml: 20, extra: true, dosedAt: onDay(TODAY) })];
  expect(advise({ doses }).reason).toBe('changed');
});

test('it says nothing of a level tank that doses nothing', () => {
  const values = [8.2, 8.3, 8.2, 8.1, 8.2, 8.3, 8.2, 8.2, 8.2];
  expect(advise({ values, plans: [], rates: [] })).toBeUndefined();
  expect(advise({ values }).outcome).toBe('keep');
});

test.each([
  ['a holiday', BY_HAND, [...daily(0, 14), ...daily(28, TODAY)]],
  [
    'a pump that was marked late',
    [...BY_HAND, aRate({ startsAt: onDay(28) })],
    daily(0, 3),
  ],
  [
    'one old correction',
    [aRate({ startsAt: onDay(28) })],
    [aDose({ extra: true })],
  ],
])(
  'tests from before %s, with dosing unrecorded, are left out',
  (_, rates, doses) => {
    const { outcome, working } = advise({ rates, doses });
    expect([outcome, working.first.time]).toEqual(['raise', day(28)]);
    expect(working.usePerDay).toBeCloseTo(0.55, 1);
  },
);
