import { expect, test } from 'vitest';
import * as z from 'zod';
import { LIMITS } from '../limits';
import { instant } from './fields';
import { RECORD_KINDS, RECORD_SCHEMAS } from './kinds';

const ID = '2625026a-b563-413b-89f8-3f9e097702ac';
const TIME = '2026-03-09T18:00:00Z';

/** An anchored pattern with no open-ended repeat, such as a UUID's. */
const isOfFixedLength = (pattern = '') =>
  /^\^.*\$$/.test(pattern) && !/[^\\][*+]|,\}/.test(pattern);

/** The paths in a JSON Schema at which a value can be of any size. */
function unbounded(node, path) {
  const options = node.anyOf ?? node.oneOf ?? node.allOf;
  if (options) return options.flatMap((option) => unbounded(option, path));
  if (node.enum || 'const' in node) return [];
  const unless = (isBounded) => (isBounded ? [] : [path]);
  if (node.type === 'string')
    return unless(node.maxLength || isOfFixedLength(node.pattern));
  if (node.type === 'array') {
    const items = [node.prefixItems ?? [], node.items || []].flat();
    return [
      ...unless(node.maxItems || !node.items),
      ...items.flatMap((item) => unbounded(item, `${path}[]`)),
    ];
  }
  if (node.propertyNames) {
    return [
      ...unless(node.maxProperties || node.propertyNames.enum),
      ...unbounded(node.propertyNames, `${path} key`),
      ...unbounded(node.additionalProperties, `${path} value`),
    ];
  }
  if (node.type === 'object') {
    return Object.entries(node.properties).flatMap(([name, field]) =>
      unbounded(field, `${path}.${name}`),
    );
  }
  return unless(['number', 'integer', 'boolean', 'null'].includes(node.type));
}

const unboundedIn = (schema, name) => unbounded(z.toJSONSchema(schema), name);

test.each(RECORD_KINDS)('every field and list of a %s has a bound', (kind) => {
  expect(unboundedIn(RECORD_SCHEMAS[kind], kind)).toEqual([]);
});

test('the walk finds each way to leave a bound out', () => {
  const careless = z.object({
    text: z.string().optional(),
    digits: z.string().regex(/^\d+$/),
    time: z.iso.datetime(),
    list: z.array(z.number()),
    nested: z.array(z.object({ text: z.string().nullable() })).max(2),
    table: z.record(z.string().max(1), z.number()),
    anything: z.unknown(),
  });
  expect(unboundedIn(careless, '')).toEqual([
    '.text',
    '.digits',
    '.time',
    '.list',
    '.nested[].text',
    '.table',
    '.anything',
  ]);
});

test('a time keeps its moment, and loses digits past the nanosecond', () => {
  expect(instant.parse(`2026-03-09T18:00:00.${'1'.repeat(9000)}+01:00`)).toBe(
    '2026-03-09T18:00:00.111111111+01:00',
  );
});

const parMap = (count, point) =>
  RECORD_SCHEMAS.parMap.safeParse({
    tankId: ID,
    mediaId: ID,
    createdAt: TIME,
    points: Array(count).fill(point),
  });

test('the largest PAR map that fits in a record is valid', () => {
  const point = { x: 0, y: 0, par: 0 };
  const most = LIMITS.recordBytes / `${JSON.stringify(point)},`.length;
  expect(parMap(Math.ceil(most), point).success).toBe(true);
});

test('a list that is too long is refused before its items are read', () => {
  expect(parMap(21_000, {}).error.issues).toMatchObject([
    { path: ['points'], message: 'A map holds at most 3,000 points' },
  ]);
});

test('settings hold units for at most 1,000 parameters', () => {
  const isValidWith = (length) =>
    RECORD_SCHEMAS.settings.safeParse({
      unitSystem: 'metric',
      summaryFrequency: 'off',
      units: Object.fromEntries(Array.from({ length }, (_, at) => [at, 'ppm'])),
    }).success;
  expect([1000, 1001].map(isValidWith)).toEqual([true, false]);
});
