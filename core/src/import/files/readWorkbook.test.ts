import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { ALL_SHEETS } from '../plan';
import {
  kindsOf,
  linesOf,
  plan,
  timesOf,
  valuesOf,
} from '../testing/importText';
import { day, log, workbook } from '../testing/workbooks';
import { openFile } from './openFile';

const OVERVIEW = [['My tanks'], ['Tank', 'Alk', 'Ca'], ['Display', 8.4, 430]];

const SHEET = 'xl/worksheets/sheet1.xml';

async function withParts(changes) {
  const parts = unzipSync(await workbook({ Log: log(8.4) }));
  for (const [name, change] of Object.entries(changes)) {
    parts[name] = Buffer.from(change(Buffer.from(parts[name]).toString()));
  }
  return zipSync(parts);
}
const withSheetXml = (change) => withParts({ [SHEET]: change });

describe('workbooks', () => {
  it('finds the log behind an overview, and dates it at local noon', async () => {
    const file = await workbook({ Overview: OVERVIEW, Log: log(8.4) });
    const result = await plan(file, {}, { timeZone: 'America/Los_Angeles' });
    expect(result.sheet).toBe('Log');
    expect(linesOf(result)).toEqual([
      '2026-03-02T20:00 alkalinity 8.4',
      '2026-03-02T20:00 salinity 34.51',
    ]);
  });

  it('asks which sheet when each tank has one', async () => {
    const file = await workbook({
      Overview: OVERVIEW,
      Display: log(8.4),
      Frag: log(7.7),
    });
    expect((await plan(file)).questions).toMatchObject([
      { kind: 'sheet', options: ['Display', 'Frag'] },
    ]);
    const frag = await plan(file, { sheet: 'frag' });
    expect([kindsOf(frag), frag.readings[0].value]).toEqual([[], 7.7]);
    await expect(plan(file, { sheet: 'Nano' })).rejects.toThrow(
      'no sheet named "Nano"',
    );
  });

  const logOn = (date, alk) => [
    ['Date', 'Alk'],
    [date, alk],
  ];

  it.each([
    ['Jan', 'February'],
    ['2026-01', '2026-02'],
    ['Log Jan 26', 'Log Feb 26'],
    ['01 Januar', '02 Februar'],
  ])('reads the tabs %s and %s as one log', async (first, second) => {
    const result = await plan(
      await workbook({
        Overview: OVERVIEW,
        Dosing: logOn('2026-01-05', 12),
        [first]: logOn('2026-01-05', 8.4),
        [second]: [...logOn('2026-02-05', 8.1), ['2026-02-06', 'oops']],
      }),
    );
    expect([valuesOf(result), result.tanks, result.questions]).toEqual([
      ['alkalinity 8.4', 'alkalinity 8.1'],
      [''],
      [],
    ]);
    expect(result.skipped).toMatchObject([{ sheet: second, row: 3 }]);
  });

  it("dates a bare day by its tab's month", async () => {
    const file = await workbook({ Dec: logOn(30, 8.4), Jan: logOn(5, 8.1) });
    expect(kindsOf(await plan(file))).toEqual(['year']);
    expect(timesOf(await plan(file, { year: 2026 }))).toEqual([
      '2025-12-30T12:00',
      '2026-01-05T12:00',
    ]);
  });

  it.each([
    ['Main', 'Marine', ['Main', 'Marine']],
    ['Display Jan', 'Frag Jan', ['Display', 'Frag']],
    ['Tank 1', 'Tank 2', ['Tank 1', 'Tank 2']],
  ])('keeps the tabs %s and %s apart', async (first, second, tanks) => {
    const file = await workbook({ [first]: log(8.4), [second]: log(7.7) });
    expect(kindsOf(await plan(file))).toEqual(['sheet']);
    expect((await plan(file, { sheet: ALL_SHEETS })).tanks).toEqual(tanks);
  });

  it('lets a merged date or heading cover its rows, but not a merged figure', async () => {
    const down = (value) => ({ value, rowSpan: 2 });
    const result = await plan(
      await workbook({
        Log: [
          [down('Date'), down('Tank'), 'Alk', 'Ca'],
          [null, null, 'dKH', 'ppm'],
          [
            { ...day('2026-03-02T00:00'), rowSpan: 2 },
            'Display',
            8.4,
            down(430),
          ],
          [null, 'Frag', 7.7, null],
          [null, 'Nano', 7.1, null],
        ],
      }),
    );
    expect(linesOf(result)).toEqual([
      '2026-03-02T12:00 alkalinity 7.7',
      '2026-03-02T12:00 alkalinity 8.4',
      '2026-03-02T12:00 calcium 430',
    ]);
    expect(result.skipped).toEqual([{ row: 5, reason: 'The row has no date' }]);
  });

  it('reads inline and rich text, in rows with no addresses', async () => {
    const text = (...runs) =>
      `<c t="inlineStr"><is>${runs.map((run) => `<r><t>${run}</t></r>`).join('')}<rPh><t>x</t></rPh></is></c>`;
    const rows = `<row>${text('Da', 'te')}${text('Alk')}${text('Notes')}</row><row>${text('2026-03-02')}<c><v>8.4</v></c>${text('A &amp; B')}</row>`;
    const { readings } = await plan(
      await withSheetXml((xml) => xml.replace(/<row.*<\/row>/s, rows)),
    );
    expect(readings).toMatchObject([{ value: 8.4, note: 'A & B', row: 2 }]);
  });

  it('reads time cells, and midnight among times', async () => {
    const time = { value: 19.5 / 24, format: 'hh:mm' };
    const apart = await workbook({
      Log: [
        ['Date', 'Time', 'pH'],
        [day('2026-03-02T00:00'), time, 8.1],
      ],
    });
    expect(linesOf(await plan(apart))).toEqual(['2026-03-02T19:30 ph 8.1']);
    const times = ['2026-03-01T23:45', '2026-03-02T00:00', '2026-03-02T00:15'];
    const probe = await workbook({
      Log: [['Date', 'pH'], ...times.map((each) => [day(each), 8.1])],
    });
    expect(linesOf(await plan(probe))).toEqual(
      times.map((each) => `${each} ph 8.1`),
    );
  });

  it.each(['#DIV/0!', '#N/A'])(
    'reports a cell that holds %s',
    async (error) => {
      const file = await withSheetXml((xml) =>
        strToU8(xml.replace('><v>8.4</v>', ` t="e"><f>1/0</f><v>${error}</v>`)),
      );
      const result = await plan(file);
      expect(valuesOf(result)).toEqual(['salinity 34.51']);
      expect(result.skipped).toEqual([
        { row: 2, reason: `"Alk": "${error}" is a spreadsheet error` },
      ]);
    },
  );

  it.each(['1', 'true'])(
    'counts days from 1904 under date1904=%s',
    async (flag) => {
      const file = await withParts({
        'xl/workbook.xml': (xml) =>
          xml.replace(
            /<workbookPr[^>]*>|(?=<sheets>)/,
            `<workbookPr date1904="${flag}"/>`,
          ),
        [SHEET]: (xml) => xml.replace('46083', '44621'),
      });
      expect(timesOf(await plan(file))[0]).toBe('2026-03-02T12:00');
    },
  );

  it('reports a formula that was never worked out', async () => {
    const file = await withSheetXml((xml) =>
      xml.replace('<v>8.4</v>', '<f>3*2.8</f><v/>'),
    );
    expect((await plan(file)).skipped).toEqual([
      { row: 2, reason: '"Alk": "=3*2.8" is not a number' },
    ]);
  });

  it('reads the ISO dates of a strict workbook as local', async () => {
    const file = await withSheetXml((xml) =>
      xml.replace('><v>46083</v>', ' t="d"><v>2026-03-02T08:00:00</v>'),
    );
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const result = await plan(file, {}, { timeZone: 'Asia/Tokyo' }).finally(
      vi.unstubAllEnvs,
    );
    expect(timesOf(result)[0]).toBe('2026-03-01T23:00');
  });

  it('reads elements with a namespace prefix', async () => {
    const prefixed = (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:');
    const file = await withParts({
      [SHEET]: prefixed,
      'xl/sharedStrings.xml': prefixed,
    });
    expect(valuesOf(await plan(file))).toEqual([
      'alkalinity 8.4',
      'salinity 34.51',
    ]);
  });

  it('passes over a chart on a sheet of its own', async () => {
    const file = await withParts({
      'xl/workbook.xml': (xml) =>
        xml.replace(
          '<sheets>',
          '<sheets><sheet name="Chart" sheetId="9" r:id="chart"/>',
        ),
    });
    expect((await plan(file)).readings).toHaveLength(2);
  });

  it('reads a long sheet in runs, with a turn for the screen after each', async () => {
    const tests = Array.from({ length: 8000 }, (_, at) =>
      at % 100 === 50
        ? []
        : [
            `${new Date(1.7e12 + at * 60_000).toISOString()}`,
            8.2,
            `<note r="${at}"> µ`,
          ],
    );
    const file = await workbook({ Log: [['Date', 'Alk', 'Notes'], ...tests] });
    const turns = [];
    const [{ rows }] = await openFile(file, (done) => void turns.push(done));
    expect(rows.slice(1)).toEqual(
      tests.map((row) => (row.length > 0 ? row : ['', '', ''])),
    );
    const steps = turns.map((done, at) => done - (turns[at - 1] ?? 0));
    expect(Math.max(...steps)).toBeLessThan(0.2);
    expect(turns.at(-1)).toBeCloseTo(1);
  });

  it('refuses one that unpacks too far, whether or not it admits to it', async () => {
    const bomb = await withSheetXml(() => new Uint8Array(101 * 2 ** 20));
    await expect(plan(bomb)).rejects.toThrow('limit of 100 MB');

    const lying = Buffer.from(bomb);
    const size = Buffer.alloc(4);
    size.writeUInt32LE(101 * 2 ** 20);
    for (let at; (at = lying.indexOf(size)) >= 0;)
      lying.writeUInt32LE(1000, at);
    await expect(plan(lying)).rejects.toThrow('limit of 100 MB');
  });

  it.each([
    [
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
      '10 million cells',
    ],
    ['<row r="99999999999"></row>', 'damaged'],
  ])('refuses the far-off row %s', async (row, message) => {
    const file = await withSheetXml((xml) =>
      strToU8(xml.replace('</sheetData>', `${row}</sheetData>`)),
    );
    await expect(plan(file)).rejects.toThrow(message);
  });
});
