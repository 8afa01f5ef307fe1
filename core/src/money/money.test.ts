import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expenseSchema } from '../records/expenses';
import { formatMoney, totalsByCurrency } from './amounts';
import { defaultCurrency } from './currencies';
import { exactAmount } from './exactAmount';
import { breakDown, byMonth } from './monthlyTotals';

const SEEDED = { seed: 6, numRuns: 300 };

const problemWith = (amount, currency) =>
  expenseSchema
    .superRefine(exactAmount('amount'))
    .safeParse({ category: 'food', date: '2026-03-09', amount, currency }).error
    ?.issues[0].message;

test.each([
  [12.345, 'USD', 'USD has at most 2 decimals'],
  [12.5, 'JPY', 'JPY has no decimals'],
  [1e10, 'USD', 'Enter at most 1,000,000,000'],
])('%d %s is refused', (amount, currency, message) => {
  expect(problemWith(amount, currency)).toBe(message);
});

test('any whole number of minor units is accepted', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom(['JPY', 1], ['EUR', 100], ['KWD', 1000]),
      (minor, [currency, scale]) => {
        expect(problemWith(minor / scale, currency)).toBeUndefined();
      },
    ),
    SEEDED,
  );
});

test('a total is the exact sum of its cents', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e8), { minLength: 1 }), (cents) => {
      const items = cents.map((c) => ({ amount: c / 100, currency: 'USD' }));
      expect(totalsByCurrency(items)).toEqual([
        { amount: cents.reduce((a, b) => a + b) / 100, currency: 'USD' },
      ]);
    }),
    SEEDED,
  );
});

test('different currencies are never added', () => {
  const expenses = [
    { category: 'food', amount: 0.1, currency: 'USD' },
    { category: 'food', amount: 0.2, currency: 'USD' },
    { category: 'livestock', amount: 0.9, currency: 'USD' },
    { category: 'food', amount: 0, currency: 'EUR' },
  ];
  expect(totalsByCurrency(expenses)).toEqual([
    { currency: 'EUR', amount: 0 },
    { currency: 'USD', amount: 1.2 },
  ]);
  expect(
    breakDown(expenses).map(({ categories }) =>
      categories.map(({ category, sum, share }) => [
        category,
        formatMoney(sum, 'en-US'),
        share,
      ]),
    ),
  ).toEqual([
    [['food', '€0.00', 0]],
    [
      ['livestock', '$0.90', 0.75],
      ['food', '$0.30', 0.25],
    ],
  ]);
});

test('the default currency is the chosen one, then the locale’s', () => {
  expect(defaultCurrency('CHF', { currencyCode: 'EUR' })).toBe('CHF');
  expect(defaultCurrency(undefined, { currencyCode: 'PLN' })).toBe('PLN');
  expect(defaultCurrency(undefined, { regionCode: 'GB' })).toBe('GBP');
  expect(defaultCurrency(undefined, { regionCode: null })).toBe('USD');
});

test('expenses are grouped by month, newest first', () => {
  const dates = ['2025-12-31', '2026-01-31', '2026-01-01'];
  expect(byMonth(dates.map((date) => ({ date })))).toEqual([
    {
      month: '2026-01',
      expenses: [{ date: '2026-01-31' }, { date: '2026-01-01' }],
    },
    { month: '2025-12', expenses: [{ date: '2025-12-31' }] },
  ]);
});
