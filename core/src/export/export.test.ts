import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { plan } from '../import/testing/importText';
import { readingFields } from '../import/toRecords';
import { createCatalogue } from '../parameters/catalogue';
import { storedValue } from '../parameters/exactValue';
import { RECORD_KINDS } from '../records/kinds';
import { judgeTank } from '../verdict/verdict';
import { buildReport } from './aiReport';
import { reportFile } from './aiText';
import { exportCsv } from './csv';
import { lastDays, selectRecords } from './history';

const timeZone = 'America/St_Johns';
const catalogue = createCatalogue([
  {
    key: 'custom:tds',
    label: 'TDS',
    canonicalUnit: 'ppm',
    defaultMin: 0,
    defaultMax: 5,
  },
  {
    key: 'custom:ca used',
    label: '=Ca used',
    canonicalUnit: 'ml',
    defaultMin: 0,
    defaultMax: 50,
  },
]);
const history = (readings, records = []) => ({
  tank: { id: 'tank', name: 'Display', volumeLiters: 300 },
  range: {},
  readings,
  records,
  names: new Map([
    ['tank', 'Display'],
    ['report', 'Triton'],
    ['mix', 'Alk mix'],
    ['probe', 'Apex'],
  ]),
  catalogue,
  timeZone,
});
const reading = (paramKey, value, rest = {}) => ({
  paramKey,
  value,
  takenAt: '2026-03-09T18:00:00.000Z',
  source: 'manual',
  ...rest,
});

describe('CSV', () => {
  it('writes a row per reading, with its offset and the unit it was made in', async () => {
    const { content } = await exportCsv(
      history([
        reading('orp', -120, { note: '-5 since\nMonday' }),
        reading('temperature', 25.6, { entered: { value: 78, unit: '°F' } }),
        reading('copper', 0, {
          source: 'icp',
          icpReportId: 'report',
          belowDetection: true,
        }),
      ]),
    );
    expect(content.split('\r\n')).toEqual([
      '\ufeffDate,Parameter,Value,Unit,Source,Lab or controller,Not detected,Note',
      `2026-03-09T15:30:00-02:30,ORP,-120,mV,manual,,,"'-5 since\nMonday"`,
      '2026-03-09T15:30:00-02:30,Temperature,78,°F,manual,,,',
      '2026-03-09T15:30:00-02:30,Copper,0,ppm,icp,Triton,yes,',
      '',
    ]);
  });

  it('gives back every parameter in every unit when imported', async () => {
    const readings = catalogue.all.flatMap((parameter) =>
      parameter.units.flatMap((unit) =>
        [parameter.min, parameter.max * 1.013].map((value) =>
          reading(
            parameter.key,
            0,
            storedValue(unit.fromCanonical(value), parameter, unit),
          ),
        ),
      ),
    );
    readings.push(
      reading('salinity', 1.02),
      reading('calcium', 1.35),
      reading('nitrate', 1.125),
      reading('custom:tds', 1.125),
    );
    readings.forEach(
      (each, at) => (each.takenAt = new Date(1.7e12 + at * 1001).toISOString()),
    );
    const result = await plan(
      (await exportCsv(history(readings))).content,
      {},
      { catalogue },
    );
    expect([result.questions, result.skipped]).toEqual([[], []]);
    expect(result.readings.map(readingFields)).toEqual(readings);
  });

  it('brings custom parameters into an account that lacks them', async () => {
    const { content } = await exportCsv(history([reading('custom:tds', 3)]));
    const { newParameters, readings } = await plan(content);
    expect(newParameters).toMatchObject([
      { key: 'custom:tds', label: 'TDS', canonicalUnit: 'ppm' },
    ]);
    expect(readings).toMatchObject([{ paramKey: 'custom:tds', value: 3 }]);
  });

  it('never lets a note become a formula, and restores it on import', async () => {
    const note = fc
      .string({ unit: fc.constantFrom(...`=+-@'"\n\t ,;a1`), minLength: 1 })
      .filter((text) => text === text.trim());
    await fc.assert(
      fc.asyncProperty(note, async (note) => {
        const { content } = await exportCsv(
          history([reading('ph', 8.1, { note })]),
        );
        expect(Papa.parse(content, { delimiter: ',' }).data[1][7]).not.toMatch(
          /^\s*[=+\-@]/,
        );
        expect((await plan(content)).readings[0].note).toBe(note);
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  it('has a file for every kind of record, with names in place of ids', async () => {
    const dose = {
      id: 'd',
      tankId: 'tank',
      productId: 'mix',
      ml: 30,
      dosedAt: '2026-01-05T12:00:00Z',
    };
    const kinds = RECORD_KINDS.filter((kind) => kind !== 'reading');
    const { content } = await exportCsv(
      history(
        [],
        kinds.map((kind) => [kind, kind === 'doseLog' ? [dose] : []]),
      ),
    );
    const files = unzipSync(content);
    expect(Object.keys(files)).toHaveLength(RECORD_KINDS.length);
    expect(
      Papa.parse(strFromU8(files['Doses.csv']), { header: true }).data[0],
    ).toMatchObject({
      Tank: 'Display',
      Product: 'Alk mix',
      Ml: '30',
      'Dosed at': '2026-01-05T08:30:00-03:30',
    });
  });
});

it("selects a tank's events by local date, and those of no tank", () => {
  const records = [
    { id: 'last', tankId: 'tank', date: '2026-03-31' },
    { id: 'shared', date: '2026-03-01' },
    { id: 'early', tankId: 'tank', date: '2026-02-28' },
    { id: 'elsewhere', tankId: 'frag', date: '2026-03-05' },
  ];
  const range = { from: '2026-03-01', to: '2026-03-31' };
  expect(
    selectRecords('expense', records, 'tank', range, timeZone).map(
      ({ id }) => id,
    ),
  ).toEqual(['shared', 'last']);
});

it('exports the journal of the dates, and every rate in order', async () => {
  const at = (day) => `2026-${day}T15:00:00Z`;
  const rate = (day, mlPerDay) => ({
    tankId: 'tank',
    productId: 'mix',
    startsAt: at(day),
    mlPerDay,
  });
  const note = (day, text) => ({ tankId: 'tank', notedAt: at(day), text });
  const chosen = Object.entries({
    doseRate: [rate('03-09', 36), rate('01-05', 30)],
    journalNote: [note('03-09', 'Started GFO'), note('01-05', 'New lights')],
  }).map(([kind, all]) => [
    kind,
    selectRecords(kind, all, 'tank', { from: '2026-03-01' }, timeZone),
  ]);
  const files = unzipSync(
    (await exportCsv(history(undefined, chosen))).content,
  );
  const rowsOf = (name) =>
    Papa.parse(strFromU8(files[name]).trim(), { header: true }).data;
  expect(rowsOf('Dose rates.csv')).toMatchObject([
    { Product: 'Alk mix', 'Ml per day': '30' },
    { 'Starts at': '2026-03-09T12:30:00-02:30', 'Ml per day': '36' },
  ]);
  expect(rowsOf('Journal notes.csv')).toMatchObject([{ Text: 'Started GFO' }]);
});

it('counts today among the last 30 days', () => {
  expect(
    lastDays(30, { now: Date.parse('2026-03-31T01:00Z'), timeZone }),
  ).toEqual({ from: '2026-03-01', to: '2026-03-30' });
});

describe('the report for AI tools', () => {
  const probe = { source: 'controller', controllerId: 'probe' };
  const readings = [
    reading('temperature', 25.6, {
      entered: { value: 78, unit: '°F' },
      note: 'a | b\n# c',
    }),
    reading('ph', 8, probe),
    reading('ph', 8.2, { ...probe, takenAt: '2026-03-10T01:00:00Z' }),
  ];
  const clock = { now: Date.parse('2026-03-10T12:00Z'), timeZone };
  const link = {
    id: 'probe',
    tankId: 'tank',
    provider: 'reef-pi',
    address: 'http://reef.example',
  };
  const report = buildReport(
    history(readings, [['controllerLink', [link]]]),
    judgeTank(readings, catalogue, (parameter) => parameter, clock),
    { unitSystem: 'imperial' },
    clock.now,
  );

  it("gives targets and values in the keeper's units, and probes by day", () => {
    const { records } = JSON.parse(reportFile(report, 'json').content);
    expect(records.status[0]).toMatchObject({
      unit: '°F',
      targetMin: 75.2,
      targetMax: 80.6,
      latest: 78,
      range: 'in',
      drift: 'unknown',
    });
    expect(records.controllerDays).toEqual([
      {
        date: '2026-03-09',
        parameter: 'pH',
        unit: 'pH',
        controller: 'Apex',
        count: 2,
        low: 8,
        mean: 8.1,
        high: 8.2,
      },
    ]);
  });

  const imperialReport = (readings, records, format) =>
    reportFile(
      buildReport(
        history(readings, records),
        judgeTank(readings, catalogue, (parameter) => parameter, clock),
        { unitSystem: 'imperial' },
        clock.now,
      ),
      format,
    ).content;

  it("gives the volume and the targets in the keeper's units", () => {
    const target = { paramKey: 'temperature', min: 25, max: 26.666667 };
    const tank = { name: 'Display', volumeLiters: 300 };
    const text = imperialReport(
      [],
      [
        ['tankTarget', [target]],
        ['tank', [tank]],
      ],
      'markdown',
    );
    expect(text).toContain('Volume: 79.3 US gal');
    expect(text).toContain('| Temperature | °F | 77 | 80 |');
    expect(text).toContain('| Display | 79.3 | US gal |');
  });

  it('prints no long fraction and no id', () => {
    const id = crypto.randomUUID();
    const dose = { id, productId: 'mix', bottleId: id, ml: 100 / 3 };
    const tests = [8.4, 8.3, 7.9].map((value, at) =>
      reading('alkalinity', value / 1.003, {
        takenAt: `2026-03-0${1 + at * at * 2}T18:00:00Z`,
      }),
    );
    for (const format of ['markdown', 'json']) {
      const text = imperialReport(tests, [['doseLog', [dose]]], format);
      expect(text).toContain('33.333');
      expect(text).not.toMatch(new RegExp(`\\.\\d{4}|${id}`));
    }
  });

  it("warns of a low test that a probe's newer reading would hide", () => {
    const series = [
      reading('salinity', 32.5),
      reading('salinity', 35, { ...probe, takenAt: '2026-03-10T01:00:00Z' }),
    ];
    const { records } = JSON.parse(imperialReport(series, [], 'json'));
    expect(records.status).toMatchObject([{ range: 'in' }]);
    expect(records.warnings).toMatchObject([
      { source: 'Test', warning: expect.stringContaining('32.5') },
    ]);
  });

  it('gives the trend, and no warning about what is not tracked', () => {
    const now = Date.parse('2026-03-09T19:00:00Z');
    const readings = [7.8, 8, 8.3, 8.5, 8.8, 9]
      .map((value, week) =>
        reading('alkalinity', value, {
          takenAt: new Date(now - week * 7 * 86_400_000).toISOString(),
        }),
      )
      .concat(reading('ph', 7.2));
    const verdicts = judgeTank(readings, catalogue, (each) => each, {
      now,
      timeZone,
    });
    const { content } = reportFile(
      buildReport(history([]), verdicts, { unitSystem: 'metric' }, now, [
        { paramKey: 'ph', tracked: false },
      ]),
      'json',
    );
    const { status, warnings } = JSON.parse(content).records;
    expect(status[0]).toMatchObject({
      trend: 'falling',
      trendPerWeek: expect.closeTo(-0.24, 1),
      trendSince: expect.stringMatching(/^2026-02-02/),
      sudden: false,
    });
    expect(warnings).toMatchObject([{ parameter: 'Alkalinity' }]);
  });

  it("keeps a note in its cell, and a controller's address out", () => {
    const { content } = reportFile(report, 'markdown');
    expect(content).toContain(
      '| Temperature | 78 | °F | manual | a \\| b # c |',
    );
    expect(content).toContain('reef-pi');
    expect(content).not.toContain('reef.example');
  });
});
