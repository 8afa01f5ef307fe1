import { expect, test } from 'vitest';
import { labLines, labUnit, sampleTime } from './labReports';
import { catalogue } from './testing/lookUp';

const results = (values) =>
  Object.entries(values).map(([paramKey, value]) => ({ paramKey, value }));

test('the worst excess comes first', () => {
  const lines = labLines(
    results({ iron: 0.001, calcium: 460, tin: 0.05, potassium: 400 }),
    catalogue,
    (parameter) => parameter,
  );
  expect(lines.map(({ parameter, range }) => [parameter.key, range])).toEqual([
    ['tin', 'high'],
    ['calcium', 'high'],
    ['potassium', 'in'],
    ['iron', 'in'],
  ]);
});

test('a row is in the unit that its parameter is shown in', () => {
  const iodine = catalogue.get('iodine');
  expect(labUnit(iodine, { value: 0.07 }).id).toBe('µg/L');
  const settings = { unitSystem: 'metric', units: { iodine: 'ppm' } };
  expect(labUnit(iodine, undefined, settings).id).toBe('ppm');
});

test('a lab that reported phosphorus is expected to again', () => {
  const previous = { entered: { value: 0.04, unit: 'ppm P' } };
  expect(labUnit(catalogue.get('phosphate'), previous).id).toBe('ppm P');
});

test('a sample is dated at local midday, but never in the future', () => {
  const clock = {
    now: Date.parse('2026-03-09T16:00:00Z'),
    timeZone: 'America/Los_Angeles',
  };
  expect(sampleTime('2026-03-01', clock)).toBe(
    Date.parse('2026-03-01T20:00:00Z'),
  );
  expect(sampleTime('2026-03-09', clock)).toBe(clock.now);
});
