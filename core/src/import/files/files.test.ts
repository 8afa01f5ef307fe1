import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { LIMITS } from '../../limits';
import { readingSchema } from '../../records/parameters';
import { ImportRefusal } from '../ImportRefusal';
import { fixture, plan, seeded } from '../testing/importText';
import { log, workbook } from '../testing/workbooks';
import { readingFields } from '../toRecords';

it.each([
  ['nothing', '', 'empty'],
  ['separators alone', ',,\n,,\n', 'empty'],
  [
    'Latin-1',
    Buffer.from('Date,Temp °C\n2026-03-02,25', 'latin1'),
    'CSV UTF-8 or xlsx',
  ],
  [
    'UTF-16',
    Buffer.from('Date,Alk\n2026-03-02,8', 'utf16le'),
    'CSV UTF-8 or xlsx',
  ],
  ['a PDF', '%PDF-1.7\n', 'PDF'],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), '.xls'],
  ['another zip', zipSync({ 'log.csv': strToU8('a') }), 'zip archive'],
  [
    'half a zip',
    zipSync({ 'xl/workbook.xml': strToU8('a') }).slice(0, 40),
    'damaged',
  ],
  ['prose', 'Dear diary\nThe tank is fine', 'No row of headings'],
  ['one endless row', `Date,Alk\n${','.repeat(2 ** 20)}`, 'Row 2'],
  ['endless blank rows', `Date,Alk${'\n'.repeat(2 ** 21)}`, 'more rows'],
  ['too many bytes', new Uint8Array(LIMITS.importBytes + 1), '20 MB'],
  [
    'too many readings',
    `Date,pH,KH,NO3,NO2,PO4\n${'20260302,8,8,1,0,0\n'.repeat(100_001)}`,
    '500,000',
  ],
])('refuses %s', async (_, file, message) => {
  await expect(plan(file)).rejects.toThrow(message);
});

it.each([
  ['"Spot" is hiding', 'fed "a lot"'],
  ['"new light', ''],
  ['"Spot is hiding', 'the coral grew 2"'],
])('keeps the stray quotes of %j and %j', async (first, last) => {
  const { readings, skipped } = await plan(
    `Date,Alk,Notes\n2026-03-02,8,${first}\n2026-03-03,8,${last}\n2026-03-04,8,"a, b"`,
  );
  expect(readings.map(({ note = '' }) => note)).toEqual([first, last, 'a, b']);
  expect(skipped).toEqual([]);
});

it('reads quoted line breaks wherever a chunk ends', async () => {
  const rows = Array.from(
    { length: 20_000 },
    (_, at) =>
      `${new Date(1.7e12 + at * 60_000).toISOString()},8.2,"a ""b""\nc, ${at}"`,
  );
  const { readings, skipped } = await plan(
    ['Date,Alk,Notes', ...rows].join('\r\n'),
  );
  expect([readings.length, skipped]).toEqual([20_000, []]);
  expect(readings.every(({ note }, at) => note === `a "b"\nc, ${at}`)).toBe(
    true,
  );
});

it('answers damaged files with a refusal or with readings that can be saved', async () => {
  const random = seeded(11);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const originals = [
    ...[
      'clean',
      'us-units',
      'two-tanks',
      'photometer',
      'lab-by-row',
      'lab-by-column',
    ].map((name) => fixture(`${name}.csv`)),
    Buffer.from(await workbook({ Log: log(8.4) })),
  ];
  const junk = [
    '"',
    ',',
    ';',
    '\n',
    '\t',
    '-',
    '9e999',
    '99999999',
    '__proto__',
    '<',
    '0',
    '😀',
    'Date',
    'Value',
    '/13/',
    '\0',
    '',
  ];
  const outcomes = { read: 0, refused: 0 };
  for (let round = 0; round < 3000; round += 1) {
    let file = pick(originals);
    for (let edits = 1 + random() * 4; edits >= 1; edits -= 1) {
      const at = Math.floor(random() * file.length);
      file = Buffer.concat([
        file.subarray(0, at),
        Buffer.from(pick(junk)),
        file.subarray(at + Math.floor(random() * 6)),
      ]);
    }
    const result = await plan(file, { sampleDate: '2026-03-18' }).catch(
      (error) => {
        expect(error, file.toString()).toBeInstanceOf(ImportRefusal);
      },
    );
    outcomes[result ? 'read' : 'refused'] += 1;
    for (const reading of result?.readings ?? []) {
      readingSchema.parse({
        ...readingFields(reading),
        tankId: crypto.randomUUID(),
      });
    }
  }
  expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(500);
});
