import { expect, test } from 'vitest';
import { searchParameters } from './search';
import { catalogue } from './testing/lookUp';
import {
  draftedRows,
  matchedRow,
  readingChanges,
  readRow,
  rowOfReading,
} from './valueRows';

const TEST = {
  tankId: 'tank',
  takenAt: '2026-03-09T18:00:00.000Z',
  source: 'manual',
};
const row = (paramKey, text, unitId, more?) => ({
  paramKey,
  text,
  unitId,
  ...more,
});
const rowsOf = (readings) =>
  readings.map((each) => rowOfReading(each, catalogue.get(each.paramKey)));

const SAVED = [
  { ...TEST, id: 'a', paramKey: 'alkalinity', value: 8.123456789012 },
  {
    ...TEST,
    id: 't',
    paramKey: 'temperature',
    value: 25.6,
    entered: { value: 78, unit: '°F' },
  },
];

test('zero is saved and a blank is not', () => {
  const rows = [row('nitrate', '0', 'ppm'), row('calcium', ' ', 'ppm')];
  expect(readingChanges(rows, TEST, catalogue)).toEqual({
    save: [{ data: { ...TEST, paramKey: 'nitrate', value: 0 } }],
    remove: [],
  });
});

test('an unusual value is saved only once confirmed, an impossible one never', () => {
  const saving = (text, confirmed) => () =>
    readingChanges(
      [row('alkalinity', text, 'dKH', { confirmed })],
      TEST,
      catalogue,
    );
  expect(saving('15', false)).toThrow('Check the value for Alkalinity');
  expect(saving('15', true)().save[0].data.value).toBe(15);
  expect(saving('83', true)).toThrow('Check the value for Alkalinity');
});

test('saving an untouched test writes nothing', () => {
  expect(readingChanges(rowsOf(SAVED), TEST, catalogue, SAVED)).toEqual({
    save: [],
    remove: [],
  });
});

test('moving a test leaves its values exactly as they were', () => {
  const takenAt = '2026-03-08T18:00:00.000Z';
  const { save } = readingChanges(
    rowsOf(SAVED),
    { ...TEST, takenAt },
    catalogue,
    SAVED,
  );
  expect(save).toEqual(
    SAVED.map(({ id, ...data }) => ({ id, data: { ...data, takenAt } })),
  );
});

test('clearing a value removes it, and retyping in °C drops the old °F figure', () => {
  const [alkalinity, temperature] = rowsOf(SAVED);
  const rows = [
    { ...alkalinity, text: '' },
    { ...temperature, text: '25', unitId: '°C' },
  ];
  expect(readingChanges(rows, TEST, catalogue, SAVED)).toEqual({
    save: [{ id: 't', data: { ...TEST, paramKey: 'temperature', value: 25 } }],
    remove: ['a'],
  });
});

test.each(['ND', 'n', 'n.d.', 'n.n.', '---', '<0.5', '.00'])(
  '%s in a lab report is not detected',
  (text) => {
    const { save } = readingChanges(
      [row('copper', text, 'µg/L')],
      { ...TEST, source: 'icp' },
      catalogue,
    );
    expect(save[0].data).toMatchObject({ value: 0, belowDetection: true });
  },
);

test('"not measured" is not taken for "not detected"', () => {
  expect(
    readRow(row('copper', 'n.b.', 'µg/L'), catalogue.get('copper'), true)
      .status,
  ).toBe('refused');
});

test('a draft loses the row of a custom parameter that was deleted', () => {
  const typed = [row('custom:gone', '4', ''), row('calcium', '430', 'ppm')];
  expect(draftedRows([], typed, catalogue)).toEqual([typed[1]]);
});

test('a drafted row edits the reading that has since arrived, unless it is blank', () => {
  const drafting = (text) =>
    draftedRows(rowsOf(SAVED), [row('temperature', text, '°C')], catalogue);
  expect(drafting('25')).toMatchObject([
    { readingId: 'a' },
    { readingId: 't', text: '25' },
  ]);
  expect(drafting('')).toEqual(rowsOf(SAVED));
});

const searching = (query, typed) =>
  matchedRow(typed, searchParameters(catalogue.all, query)[0], true);

test("a lab's 0.04 mg/L phosphorus is 0.123 ppm phosphate", () => {
  const found = searching('phosphorus', row('phosphate', '', 'ppm'));
  const { save } = readingChanges(
    [{ ...found, text: '0.04' }],
    { ...TEST, source: 'icp' },
    catalogue,
  );
  expect(save[0].data.value).toBeCloseTo(0.123, 3);
});

test('a row keeps its value when a search changes its measure', () => {
  expect(searching('phosphate', row('phosphate', '0.04', 'ppm P'))).toEqual(
    row('phosphate', '0.123', 'ppm'),
  );
});
