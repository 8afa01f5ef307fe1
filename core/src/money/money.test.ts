import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, formatTotals, totalsByCurrency } from './amounts';
import { defaultCurrency } from './currencies';
import { amountText, readAmount, typedCurrency } from './entry';
import { breakDown, shiftMonth } from './monthlyTotals';

const SEEDED = { seed: 6, numRuns: 300 };

describe('reading a typed amount', () => {
  test.each([
    ['8,2', 'EUR', 'en-US', 8.2],
    ['8.2', 'EUR', 'de-DE', 8.2],
    ['0', 'USD', 'en-US', 0],
    ['.5', 'USD', 'en-US', 0.5],
    ['1,350', 'USD', 'en-US', 1350],
    ['1.350', 'EUR', 'de-DE', 1350],
    ['1,350.50', 'USD', 'de-DE', 1350.5],
    ['1.350,50', 'EUR', 'en-US', 1350.5],
    ['1 350,50', 'EUR', 'fr-FR', 1350.5],
    ['12,800', 'JPY', 'ja-JP', 12800],
    ['1,350', 'KWD', 'en-US', 1.35],
  ])('%s %s in %s is %d', (text, currency, locale, amount) => {
    expect(readAmount(text, currency, locale)).toEqual({ amount });
  });

  test.each([
    ['', 'USD', 'Enter an amount'],
    ['-4', 'USD', "Can't be below 0"],
    ['12.345', 'USD', 'USD has at most 2 decimals'],
    ['0,125', 'USD', 'USD has at most 2 decimals'],
    ['12.5', 'JPY', 'JPY has no decimals'],
    ['ten', 'USD', 'Enter an amount such as 24.99'],
    ['1.2.3', 'USD', 'Enter an amount such as 24.99'],
    ['.', 'USD', 'Enter an amount such as 24.99'],
    ['99999999999', 'USD', 'Enter at most 1,000,000,000'],
  ])('"%s" %s is refused', (text, currency, error) => {
    expect(readAmount(text, currency, 'en-US')).toEqual({ error });
  });

  test('an edit form gives back the amount it was given', () => {
    fc.assert(
      fc.property(
        fc.nat(1e9),
        fc.constantFrom(['JPY', 1], ['EUR', 100], ['KWD', 1000]),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
        (minor, [currency, scale], locale) => {
          const amount = minor / scale;
          const text = amountText({ amount, currency });
          expect(readAmount(text, currency, locale)).toEqual({ amount });
        },
      ),
      SEEDED,
    );
  });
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
  expect(formatTotals(expenses, 'en-US')).toBe('€0.00 + $1.20');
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

test('a typed currency must be one in use', () => {
  expect(typedCurrency.parse(' eur ')).toBe('EUR');
  expect(typedCurrency.safeParse('EUE').success).toBe(false);
});

test('months step across a year’s end', () => {
  expect(shiftMonth('2026-12', 1)).toBe('2027-01');
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});
