import { expect, test } from 'vitest';
import { parseInPieces } from './parseInPieces';

const awkward = { 'a"],': ['\\', '\\"},{', '🐠:', null], 7: { b: [[], {}] } };
const list = Array.from({ length: 12_000 }, (_, at) => ({ ...awkward, at }));
const listText = JSON.stringify(list);
const spaces = ' '.repeat(600_000);

test.each([
  ['a list', listText],
  ['long fields', JSON.stringify({ a: 1, 'b":': list, 0: [1, list, 2], c: 3 })],
  ['indented text', JSON.stringify({ list }, null, 2)],
  ['a long string', JSON.stringify([listText, 1])],
  ['a repeated key', `{"a":${listText},"b":1,"a":2}`],
  ['a key named __proto__', `{"__proto__":${listText}}`],
  ['an empty list', `[${spaces}]`],
])('%s comes out as from JSON.parse', async (_, text) => {
  const parsed = JSON.stringify(await parseInPieces(text));
  expect(parsed === JSON.stringify(JSON.parse(text))).toBe(true);
});

test('no long text is parsed at once, and other work runs between pieces', async () => {
  let [longest, sinceTurn] = [0, 0];
  await parseInPieces(`{"changes":[[${'{},'.repeat(5e5)}{}]]}`, (piece) => {
    longest = Math.max(longest, (sinceTurn += piece.length));
    setImmediate(() => (sinceTurn = 0));
    return JSON.parse(piece);
  });
  expect(longest).toBeGreaterThan(0);
  expect(longest).toBeLessThan(300_000);
});

test.each([
  '[LIST,]',
  '[,LIST]',
  '[LIST,,1]',
  '[LIST 1]',
  '[LIST}',
  '[LIST]]',
  '[LIST,"]',
  'LIST,LIST',
  '{LIST}',
  '{"a" LIST}',
  '{a:LIST}',
  '{"a":LIST "b":1}',
])('%s is refused', async (shape) => {
  await expect(
    parseInPieces(shape.replaceAll('LIST', listText)),
  ).rejects.toThrow(/JSON/);
});

test('a long value that is very deep or very wide is refused', async () => {
  const deep = '['.repeat(300_000) + ']'.repeat(300_000);
  await expect(parseInPieces(deep)).rejects.toThrow('8 levels deep');
  const wide = JSON.stringify({ ...list });
  await expect(parseInPieces(wide)).rejects.toThrow('over 10,000 fields');
});
