import { expect, test } from 'vitest';
import { intakeOf, surplusMl } from './intake';
import { dateRate, rateChanges, rateSpans, unrecordedRates } from './rates';
import { aDose, aPlan, aRate, day, onDay } from './testing/builders';

const missing = (plans, rates) =>
  unrecordedRates(plans, rates).map(({ rate }) => rate);

test('a plan that matches its newest rate, or never ran, needs no record', () => {
  const rates = [aRate({ startsAt: onDay(1) }), aRate({ mlPerDay: 20 })];
  expect(missing([aPlan({ pumped: true })], rates)).toEqual([]);
  expect(missing([aPlan({ active: false })], [])).toEqual([]);
});

test('a plan that lost `pumped` in an edit is still pumped', () => {
  expect(missing([aPlan()], [aRate()])).toEqual([]);
  expect(missing([aPlan({ mlPerDay: 36 })], [aRate()])).toMatchObject([
    { mlPerDay: 36, pumped: true },
  ]);
});

test('pausing, deleting or changing the product ends a rate', () => {
  const ended = { productId: 'product', mlPerDay: 0 };
  expect(missing([aPlan({ active: false })], [aRate()])).toMatchObject([ended]);
  expect(missing([], [aRate()])).toMatchObject([ended]);
  expect(missing([aPlan({ productId: 'other' })], [aRate()])).toMatchObject([
    ended,
    { productId: 'other', mlPerDay: 30 },
  ]);
});

test('a change made on a slow clock still comes last', () => {
  const [plans, rates] = [[aPlan({ mlPerDay: 20 })], [aRate()]];
  const added = dateRate(unrecordedRates(plans, rates)[0], day(-1));
  expect(missing(plans, [...rates, added])).toEqual([]);
});

test('a rate that two devices both recorded is one change', () => {
  const rates = [30, 36, 36].map((mlPerDay, at) =>
    aRate({ mlPerDay, startsAt: onDay(at) }),
  );
  expect(rateChanges(rateSpans(rates)).map(({ rate }) => rate.from)).toEqual([
    day(0),
    day(1),
  ]);
});

const dosing = (rates, doses) => ({
  products: [],
  rates: rateSpans(rates),
  doses,
});

test('what went in is the pump’s rates and the logged doses, never both', () => {
  const rates = [aRate({ pumped: false }), aRate({ startsAt: onDay(2) })];
  const doses = [
    aDose({ dosedAt: onDay(1) }),
    aDose({ dosedAt: onDay(3) }),
    aDose({ dosedAt: onDay(4), ml: 25, extra: true }),
    aDose({ dosedAt: onDay(4), productId: 'other' }),
  ];
  expect(intakeOf('product', dosing(rates, doses), day(0), day(5))).toEqual([
    { from: day(2), to: day(5), ml: 90 },
    { from: day(1), to: day(1), ml: 30 },
    { from: day(4), to: day(4), ml: 25 },
  ]);
});

test('only doses beyond the plan have raised the level since a test', () => {
  const byHand = [aRate({ pumped: false })];
  const daily = [1, 2, 3].map((days) => aDose({ dosedAt: onDay(days) }));
  const extra = aDose({ ml: 40, extra: true });
  const surplus = (rates, doses) =>
    surplusMl('product', dosing(rates, doses), day(0), day(3));
  expect(surplus(byHand, daily)).toBe(0);
  expect(surplus(byHand, [extra])).toBe(40);
  expect(surplus(byHand, [...daily, aDose({ ml: 347 })])).toBe(347);
  expect(surplus([], daily)).toBe(90);
  expect(surplus([aRate()], [extra])).toBe(40);
});
