import { expect, test } from 'vitest';
import { numberCandidates } from './parseNumber';

test.each([
  ['8.2', [8.2]],
  ['8,2', [8.2]],
  [' 0 ', [0]],
  ['-0', [0]],
  ['.85', [0.85]],
  [',5', [0.5]],
  ['8.', [8]],
  ['−120', [-120]],
  ['+3', [3]],
  ['1.2e-3', [0.0012]],
  ['0,053', [0.053]],
  ['1.350', [1.35]],
  ['1,350', [1.35, 1350]],
  ['1350,125', [1350.125]],
  ['1,350.5', [1350.5]],
  ['1.350,5', [1350.5]],
  ['1\u00a0350,5', [1350.5]],
  ['1’350', [1350]],
  ['1,234,567', [1234567]],
  ['1.234.567', [1234567]],
])('%j can mean %j', (text, expected) => {
  expect(numberCandidates(text)).toEqual(expected);
});

test.each([
  '',
  ' ',
  '.',
  '-',
  'abc',
  '8..2',
  '8,2,1',
  '1,350,5',
  '8 2',
  '0x10',
  'Infinity',
  '1e999',
  '8.2 dKH',
])('%j is not a number', (text) => expect(numberCandidates(text)).toEqual([]));

test('a lone point groups thousands only when asked', () => {
  expect(numberCandidates('1.350', true)).toEqual([1.35, 1350]);
});
