import { describe, expect, it } from 'vitest';
import {
  fixture,
  kindsOf,
  linesOf,
  plan,
  rowsSkipped,
  timesOf,
  valuesOf,
} from './testing/importText';

const CLEAN = [
  '2026-03-02T12:00 alkalinity 8.4',
  '2026-03-02T12:00 calcium 430',
  '2026-03-02T12:00 nitrate 5',
  '2026-03-02T12:00 phosphate 0.04',
  '2026-03-09T12:00 alkalinity 8.1',
  '2026-03-09T12:00 calcium 425',
  '2026-03-09T12:00 nitrate 0',
  '2026-03-09T12:00 phosphate 0.06',
  '2026-03-16T12:00 alkalinity 7.9',
  '2026-03-16T12:00 nitrate 2.5',
  '2026-03-16T12:00 phosphate 0.05',
];

describe('the sample files', () => {
  it.each(['clean.csv', 'title-semicolons.csv'])('%s', async (name) => {
    const result = await plan(fixture(name));
    expect(linesOf(result)).toEqual(CLEAN);
    expect(result.readings[0].note).toBe('Water change');
    expect([result.questions, result.skipped]).toEqual([[], []]);
  });

  it('us-units.csv', async () => {
    const result = await plan(
      fixture('us-units.csv'),
      {},
      { timeZone: 'America/New_York' },
    );
    expect(result.readings).toHaveLength(10);
    expect(timesOf(result)[0]).toBe('2026-03-09T23:30');
    expect(valuesOf(result).slice(0, 5).sort()).toEqual([
      'alkalinity 8.4',
      'magnesium 1350',
      'phosphate 0.03066',
      'salinity 34.51',
      'temperature 25.6',
    ]);
    expect(result.columns[2].taken).toMatchObject({
      unit: { id: '°F' },
      unitFrom: 'figures',
    });
    expect(result.questions).toEqual([]);
    expect(result.skipped).toEqual([
      { row: 1, reason: expect.stringContaining('"Pump volts" is left out') },
      { row: 4, reason: 'The row has no date' },
    ]);
  });

  it('ambiguous-dates.csv', async () => {
    const file = fixture('ambiguous-dates.csv');
    expect(kindsOf(await plan(file))).toEqual(['dateOrder']);
    const dayFirst = await plan(file, { dateOrder: 'dmy' });
    expect(dayFirst.questions).toEqual([]);
    expect(timesOf(dayFirst)).toEqual(['2026-04-03T12:00', '2026-04-05T12:00']);
    expect(timesOf(await plan(file, { dateOrder: 'mdy' }))).toEqual([
      '2026-03-04T12:00',
      '2026-05-04T12:00',
    ]);
  });

  it('two-tanks.csv', async () => {
    const result = await plan(fixture('two-tanks.csv'));
    expect(result.tanks.sort()).toEqual(['Display', 'Frag']);
    expect(
      valuesOf(result)
        .map((each, at) => `${result.readings[at].tank} ${each}`)
        .sort(),
    ).toEqual([
      'Display alkalinity 8.4',
      'Frag alkalinity 7.7',
      'Frag iodine 0.06',
    ]);
  });

  it('tank-id.csv', async () => {
    const { readings, questions, skipped } = await plan(fixture('tank-id.csv'));
    expect(
      readings
        .map(({ tank }) => tank)
        .sort()
        .join(),
    ).toBe('A1,A1,A1,A1,B2,B2,B2,B2');
    expect([questions, skipped]).toEqual([[], []]);
  });

  it('unit-unfit.csv', async () => {
    const file = fixture('unit-unfit.csv');
    expect((await plan(file)).questions).toMatchObject([
      { kind: 'unit', options: [{ id: 'ppb N' }, { id: 'µg/L' }] },
    ]);
    const result = await plan(file, {
      columns: { nitrite: { paramKey: 'nitrite', unitId: 'µg/L' } },
    });
    expect([result.questions, result.skipped]).toEqual([[], []]);
    expect(valuesOf(result)).toHaveLength(10);
    expect(valuesOf(result)[0]).toBe('nitrite 0.0175');
  });

  it('no-year.csv', async () => {
    const file = fixture('no-year.csv');
    expect(kindsOf(await plan(file))).toEqual(['year']);
    expect([...new Set(timesOf(await plan(file, { year: 2026 })))]).toEqual([
      '2025-12-20T12:00',
      '2025-12-27T12:00',
      '2026-01-03T12:00',
    ]);
  });

  it('loose-typing.csv', async () => {
    const result = await plan(fixture('loose-typing.csv'));
    expect(timesOf(result)).toEqual(['2026-03-02T08:00', '2026-03-02T19:00']);
    expect(result.readings[0].note).toBe('"Spot" the goby is hiding');
    expect([result.questions, result.skipped]).toEqual([[], []]);
  });

  it('photometer.csv', async () => {
    const result = await plan(fixture('photometer.csv'));
    expect(linesOf(result)).toEqual([
      '2026-03-21T09:02 alkalinity 8.1',
      '2026-03-21T09:12 phosphate 0.07',
    ]);
    expect(result.skipped).toEqual([
      { row: 8, reason: expect.stringContaining('repeats row 7') },
      { row: 9, reason: expect.stringContaining('Under Range') },
    ]);
  });

  it('lab-by-row.csv', async () => {
    const file = fixture('lab-by-row.csv');
    expect(kindsOf(await plan(file))).toEqual(['sampleDate']);
    const result = await plan(file, { sampleDate: '2026-03-18' });
    expect(result.questions).toEqual([]);
    expect(linesOf(result)).toEqual([
      '2026-03-18T12:00 calcium 437',
      '2026-03-18T12:00 copper 0',
      '2026-03-18T12:00 iodine 0.048',
      '2026-03-18T12:00 phosphate 0.04',
    ]);
    expect(result.readings.filter((each) => each.belowDetection)).toMatchObject(
      [{ paramKey: 'copper', origin: { source: 'icp', name: 'Triton' } }],
    );
    expect(rowsSkipped(result)).toEqual([5]);
  });

  it('lab-by-column.csv', async () => {
    const file = fixture('lab-by-column.csv');
    const result = await plan(file);
    expect(result.questions).toEqual([]);
    expect(valuesOf(result).sort()).toEqual([
      'alkalinity 8.2',
      'calcium 418',
      'copper 0',
      'iodine 0.071',
      'iron 0.0012',
      'magnesium 1342',
      'phosphate 0.03',
      'potassium 405',
    ]);
    expect(result.readings.filter((each) => each.belowDetection)).toMatchObject(
      [{ paramKey: 'copper', origin: { source: 'icp', name: 'Fauna Marin' } }],
    );
    expect(new Set(timesOf(result))).toEqual(new Set(['2026-03-20T14:00']));
    const withTotals = `${file}Total;;418\n`;
    const corrected = await plan(withTotals, { sampleDate: '2026-03-15' });
    expect(new Set(timesOf(corrected))).toEqual(new Set(['2026-03-15T12:00']));
    expect(corrected.readings).toHaveLength(8);
  });
});

describe('clean.csv saved another way', () => {
  const clean = fixture('clean.csv').toString();
  const [header, ...rows] = clean.trim().split('\n');
  const dated = (spell) =>
    clean.replace(/2026-03-(\d\d)/g, (_, day) => spell(day));

  it.each(
    Object.entries({
      semicolons: clean.replaceAll(',', ';'),
      'decimal commas': clean.replaceAll(',', ';').replaceAll('.', ','),
      'quoted decimal commas': clean.replace(/(\d+)\.(\d+)/g, '"$1,$2"'),
      tabs: clean.replaceAll(',', '\t'),
      pipes: clean.replaceAll(',', '|'),
      'a separator hint': `sep=;\n${clean.replaceAll(',', ';')}`,
      'padded cells': clean.replaceAll(',', ' , '),
      'upper case': clean.toUpperCase(),
      'lower case': clean.toLowerCase(),
      CRLF: clean.replaceAll('\n', '\r\n'),
      CR: clean.replaceAll('\n', '\r'),
      'mixed line ends': clean.replace('\n', '\r\n'),
      'blank rows': `\n\n${clean.replaceAll('\n', '\n,,,,,\n\n')}`,
      'title rows': `Alkalinity\nMy reef; 300 L, mixed\nDate:,2026-03-20\n\n${clean}`,
      'a summary on top': `,Alk,Ca\nTarget,8.3,430\n\n${clean}`,
      'a footer': `${clean}Average,8.1,427,2.5,0.05,\n`,
      'an empty first column': clean.replace(/^(?=.)/gm, ','),
      'trailing commas': `${header}\n${rows.join(',\n')},`,
      'a comma in a note': clean.replace('Water change', 'Water change, 20 L'),
      'a meaningless date heading': clean.replace('Date', 'Column1'),
      'no date heading': clean.replace('Date', ''),
      'newest first': [header, ...rows.toReversed()].join('\n'),
      'repeated headings': [header, rows[0], header, rows[1], rows[2]].join(
        '\n',
      ),
      'units on their own row': [
        'Date,Alk,Ca,NO3,PO4,Notes',
        ',dKH,ppm,mg/L,ppm,',
        ...rows,
      ].join('\n'),
      'a lone full stop': clean.replace('7.9,,', '7.9,.,'),
      'units in the cells': clean.replace('8.4,430', '8.4 dKH,430ppm'),
      YYYYMMDD: dated((day) => `202603${day}`),
      'year first with slashes': dated((day) => `2026/3/${Number(day)}`),
      'day first': dated((day) => `${day}/03/2026`),
      'month first': dated((day) => `3/${Number(day)}/26`),
      'a short month': dated((day) => `${day}-Mar-26`),
      'a long month': dated((day) => `"Monday, March ${Number(day)}, 2026"`),
      'a German month': dated((day) => `${Number(day)}. März 2026`),
      'day numbers': dated((day) => 46081 + Number(day)),
      'Unix time': dated((day) => Date.parse(`2026-03-${day}T12:00Z`) / 1000),
      offsets: dated((day) => `2026-03-${day}T07:00:00-05:00`),
    }),
  )('%s', async (_, text) => {
    const result = await plan(text);
    expect(result.questions).toEqual([]);
    expect(linesOf(result)).toEqual(CLEAN);
  });
});
