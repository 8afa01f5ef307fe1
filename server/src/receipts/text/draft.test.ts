import { describe, expect, it } from 'vitest';
import { draftFromText } from './draft';

const read = (text) => draftFromText(text.replaceAll('|', '\n'), '2026-06-20');

it('reads a till receipt', () => {
  expect(
    read(`*** Welcome to Blue Lagoon Aquatics ***
      41 Harbor Road, Tampa, FL 33602
      03/04/2026 14:02
      Yellow tang 89.99
      Frozen mysis 7.50
      SUBTOTAL 97.49
      TAX 7.00% 6.82
      TOTAL $104.31
      CASH 120.00
      CHANGE 15.69
      Returns until 04/03/2026`),
  ).toEqual({
    vendor: 'Blue Lagoon Aquatics',
    date: '2026-03-04',
    amount: 104.31,
    currency: 'USD',
    category: 'livestock',
  });
});

it('gives no draft for words that are not a receipt', () => {
  expect(read('Feed the fish|Back on Monday')).toBeUndefined();
  expect(read('')).toBeUndefined();
});

describe('the total', () => {
  const total = (text) => read(`2026-03-09|${text}`).amount;

  it.each([
    ['Sub Total 40.00|Total tax 3.20|Total 43.20', 43.2],
    ['Total 43.20|Total tendered 50.00|Change 6.80', 43.2],
    ['Salt 43.20|Total 43.20|Cash 50.00', 43.2],
    ['Salt 43.20|Total 43.20|Total savings 5.00|Total VAT 7.20', 43.2],
    ['Subtotal 50.00|Discount -5.00|Shipping 9.00|Order total 54.00', 54],
    ['Subtotal 48.00|VAT 20% 8.00|Total inc. VAT 48.00', 48],
    ['Total 60.00|Gift card 20.00|Visa 40.00', 60],
    ['Total 60.00|Paid 60.00|Balance due 0.00', 60],
    ['Total 30.00|Tip 5.00|Total 35.00', 35],
    ['Total 30.00|Discount 15.00|Total 15.00', 15],
    ['Snail|2 @ 3.00|6.00|Salt 40.00|Total 46.00', 46],
    ['SUMME EUR 1.249,90|Bar 1.250,00|Rückgeld -0,10', 1249.9],
    ['Light 1,249.90|Amount due|$1,249.90', 1249.9],
    ['Subtotal 10.00|Tax 3.20|Total 43.20|Visa 43.20', 43.2],
    ['Total 900.00|Payments/Credits -200.00|Balance due 700.00', 900],
    ['Total HT 100,00|TVA 20,00|Net à payer 120,00', 120],
    ['Total 1’249.00|TWINT 1’249.00', 1249],
    ['Total 1,24,900.00|Card 1,24,900.00', 124900],
    ['Rampe 1 249,00|TOTAL 1 249,00 €|CB 1 249,00 €', 1249],
    ['Rampe 1 200,00|Sel 49,00|TOTAL 1 249,00 €', 1249],
    ['Light 1 200.00|Salt 1 49.00|TOTAL 249.00', 249],
    ['Salt R1 299.95|Test R249.95|TOTAL R1 549.90', 1549.9],
    ['Salt 30.00|Test 20.00|Goods 50.00|Tax 4.00|Total 54.00', 54],
    ['TOTAL 47.93|Rounding 0.02|Cash 50.00|Change 2.05', 47.93],
    [
      'Salt 55.99|TOTAL 55.99|Rounded total 56.00|Cash 60.00|Change 4.00',
      55.99,
    ],
    ['Salt 30.00|Test 20.00|Osszesen 50.00|Visa 50.00', 50],
    ['Salt 47.93|TOTAL 47.93|Total includes GST 4.36', 47.93],
    ['TOTAL £60.00|Rate Gross VAT|20% 60.00 10.00|Total 60.00 10.00', 60],
    ['TOTAL £60.00|Rate Net VAT|Total 50.00 10.00', 60],
    ['Salt 60.00|TOTAL £60.00|VAT summary|20% 10.00|Total 10.00', 60],
    ['TOTAL $39.99|Gift card 39.99|Balance 60.01', 39.99],
    ['TOTAL $900.00|Deposit 200.00|Balance due 700.00', 900],
    ['TOTAL $900.00|Amount paid -200.00|Balance due 700.00|Visa 700.00', 900],
    ['Salt 9.00|Total 9.00|No refunds after 30 days', 9],
  ])('of %s is %d', (text, amount) => expect(total(text)).toBe(amount));

  it.each([
    'Total 43.20',
    'Total 43.20|Cash 50.00',
    'Salt 43.20|Total 48.20',
    'Subtotal 40.00|Tax 3.20|Cash 50.00',
    'Subtotal 40.00|Tax 3.20|Total 48.20|Cash 50.00|Change 6.80',
    'Total|Cash 50.00',
    'Total 4320',
    'Total 900.00|Trade-in -200.00|Balance due 700.00|Visa 700.00',
    'Total 900.00|Prepaid 200.00|Balance due 700.00|Visa 700.00',
    'Salt 50.00|Salt 50.00|Visa 50.00|Amex 50.00',
    'Salt 50.00|Subtotal 50.00|Tax 4.00|Visa 54.00',
    'Tank 900.00|Subtotal 900.00|Deposit 200.00',
    'Light 1 200.00|Salt 1 49.00|TOTAL 2 249.00',
    'Pump 1 249.00|TOTAL 1 249.00|Visa 249.00',
    'Salt 45.00|Total 545.00|Visa 545.00',
    'Salt 50.00|Total 50.00|Visa 55.00',
    'Salt 50.00|Total 50.00|Tax 4.00|Gr@nd Tct@l 54.00',
    'Tank 900.00|Deposit -200.00|Balance due 700.00|Visa 700.00',
    'Tank 900.00|Deposit 200.00|Balance due 700.00|Visa 700.00',
    'Heater -45.00|TOTAL -$45.00|Visa -$45.00',
    'Heater 45.00-|TOTAL 45.00-',
    'Heater (45.00)|TOTAL ($45.00)',
    'Heater -45.00|TOTAL $45.00|Visa 45.00',
    'Heater 45.00|TOTAL $45.00|Refunded to Visa 45.00',
    '*** REFUND ***|Heater 45.00|TOTAL $45.00|Visa 45.00',
    'Credit note CN-204|Heater 45.00|TOTAL $45.00',
  ])('of %s is blank', (text) => expect(total(text)).toBeUndefined());
});

describe('the date', () => {
  const date = (text) => read(`${text}|Total 9.00|Card 9.00`).date;

  it.each([
    ['9 March 2026', '2026-03-09'],
    ['Mar 9, 2026 10:15', '2026-03-09'],
    ['09-MAR-26', '2026-03-09'],
    ['09.03.2026', '2026-03-09'],
    ['25/03/26', '2026-03-25'],
    ['03/04/2026|Salt £9.00', '2026-04-03'],
    ['03/11/2026', '2026-03-11'],
    ['Valid until 2026-05-01|2026-03-09', '2026-03-09'],
  ])('in %s is %s', (text, day) => expect(date(text)).toBe(day));

  it.each(['03/04/2026', '2026-02-30', '2028-03-09', 'March 9 10:15'])(
    'in %s is blank',
    (text) => expect(date(text)).toBeUndefined(),
  );
});

it.each([
  ['Total £9.00', 'GBP'],
  ['Total 9,00 €', 'EUR'],
  ['ABN 12 345 678 901|Total $9.00', 'AUD'],
  ['HST 1.04|Total $9.00', 'CAD'],
  ['Total $9.00', undefined],
])('the currency of %s is %s', (text, currency) =>
  expect(read(`2026-03-09|${text}`).currency).toBe(currency),
);

it.each([
  ['Coral food 19.00|Snail 3.00', 'food'],
  ['Calcium test kit 19.00', 'maintenance'],
  ['Dosing pump 99.00|Kalkwasser 12.00', 'equipment'],
  ['Coral Corner|Sticker 2.00', undefined],
])('the category of %s is %s', (text, category) =>
  expect(read(`2026-03-09|${text}`).category).toBe(category),
);

it('never takes an address or a title for the shop', () => {
  expect(read('TAX INVOICE|Reef Hut|2026-03-09').vendor).toBe('Reef Hut');
  expect(read('12 High Street|Leeds|2026-03-09').vendor).toBeUndefined();
});
