import { describe, expect, it } from 'vitest';
import { LEAVE_OUT } from '../plan';
import { kindsOf, linesOf, plan, timesOf } from '../testing/importText';

/** Two rows on each of two dates, with these cells under the heading. */
const twiceADay = (heading, ...cells) =>
  [
    `Date,${heading},Alk,Ca`,
    ...cells.map((cell, at) => `2026-03-0${1 + (at >> 1)},${cell},8.${at},420`),
  ].join('\n');

describe('a column that tells apart rows of one date', () => {
  it.each([
    ['Vasca', 'Sala', 'Talee'],
    ['水槽', 'メイン', 'サブ'],
    ['Source', 'DT', 'QT'],
    ['Name', 'Big', 'Small'],
    ['Unit', '1', '2'],
    ['', 'A', 'B'],
  ])('is asked about under %j', async (heading, a, b) => {
    const file = twiceADay(heading, a, b, a, b);
    const { questions } = await plan(file);
    expect(questions).toMatchObject([{ kind: 'tankColumn' }]);
    const answer = (choice) =>
      plan(file, { columns: { [questions[0].columnId]: choice } });

    const apart = await answer({ role: 'tank' });
    expect([apart.tanks, apart.questions, apart.skipped]).toEqual([
      [a, b],
      [],
      [],
    ]);
    expect(apart.readings).toHaveLength(8);
    const together = await answer({ paramKey: LEAVE_OUT });
    expect([together.tanks, together.questions]).toEqual([[''], []]);
  });

  it.each([
    'Date,Bak,Parameter,Value\n2026-03-01,A,Alk,8\n2026-03-01,B,Alk,7',
    'Date,Time,Bak,Alk\n2026-03-01,09:00,A,8\n2026-03-02,09:00,A,8\n2026-03-03,09:00,A,8\n2026-03-03,09:10,B,7',
    'Date,System,Bak,Alk\n2026-03-01,East,A,8\n2026-03-01,East,B,7',
    'Date,Bak,Alk\n2026-03-01,,8\n2026-03-01,frag,7\n2026-03-02,,8\n2026-03-02,frag,7',
  ])('is asked about in %j', async (file) => {
    expect((await plan(file)).questions).toMatchObject([{ columnId: 'bak' }]);
  });

  it.each([
    twiceADay('Tested by', 'JS', 'MK', 'JS', 'MK'),
    twiceADay('Diario', 'fed', 'new salt', 'cloudy', 'dosed'),
    twiceADay('Volts', '24.1', '24.3', '24.1', '24.3'),
    'Date,Quem,Alk\n2026-03-01,JS,8\n2026-03-02,MK,8\n2026-03-03,JS,8\n2026-03-03,MK,8.1',
    'Date,Kit,Parameter,Value\n2026-03-01,Hanna,Alk,8\n2026-03-01,Salifert,Ca,420',
  ])('is only listed as left out in %j', async (file) => {
    const { questions, skipped } = await plan(file);
    expect(questions).toEqual([]);
    expect(skipped[0]).toMatchObject({
      row: 1,
      reason: expect.stringContaining('is left out'),
    });
  });
});

it.each([
  'Date,Display Alk,Display Ca,Frag_Alk,NO3 (Frag)\n2026-03-01,8.2,420,7.1,5',
  ',Display,,Frag,\nDate,Alk,Ca,Alk,NO3\n2026-03-01,8.2,420,7.1,5',
  'Display,,,,Frag,,\nDate,Alk,Ca,,Date,Alk,NO3\n2026-03-01,8.2,420,,2026-03-01,7.1,5',
])('keeps apart the tanks named in or over headings', async (file) => {
  const { readings, skipped } = await plan(file);
  expect(readings.map(({ tank, value }) => `${tank} ${value}`)).toEqual([
    'Display 8.2',
    'Display 420',
    'Frag 7.1',
    'Frag 5',
  ]);
  expect(skipped).toEqual([]);
});

it('lets the keeper set the date, the time and a note', async () => {
  const file =
    'Date,Giorno,Alk,Quando,Diario\n2026-04-01,46083,8.2,1930,Fed\n2026-04-01,46084,8.1,0700,';
  const result = await plan(file, {
    columns: {
      giorno: { role: 'date' },
      quando: { role: 'time' },
      diario: { role: 'note' },
    },
  });
  expect(timesOf(result)).toEqual(['2026-03-02T19:30', '2026-03-03T07:00']);
  expect(result.readings[0].note).toBe('Fed');
  expect(result.skipped).toMatchObject([
    { reason: expect.stringContaining('"Date" is left out') },
  ]);
});

it('lets the keeper unset a tank or the date', async () => {
  const file = 'Date,Location,Alk\n2026-03-01,Sump,8.2\n2026-03-02,Display,8.1';
  const without = (id) =>
    plan(file, { columns: { [id]: { paramKey: LEAVE_OUT } } });
  expect((await without('location')).tanks).toEqual(['']);
  expect(kindsOf(await without('date'))).toEqual(['dateColumn']);
});

it.each([
  'ID,Date,Method,Alk,Colour,Result,Unit\n7,2026-03-01,Titration,8.2,Blue,Good,A',
  'ID,Date,Parameter,Value,Temp,Kit,Time,Time\n7,2026-03-01,Alk,8.2,25,Hanna,08:00,',
])('lists every column that holds data: %j', async (file) => {
  const [headings, cells] = file.split('\n').map((line) => line.split(','));
  const { columns, skipped } = await plan(file);
  expect(columns.map(({ heading }) => heading)).toEqual(
    expect.arrayContaining(headings.filter((_, at) => cells[at])),
  );
  expect(skipped).toHaveLength(
    columns.filter(({ role, taken }) => !role && !taken).length,
  );
});

it.each([
  'Date,Notes,Alk,Other notes\n2026-03-01,Fed,8.2,New salt',
  'Parameter,46082\nAlk,8.2\nNotes,Fed; New salt',
  'Parameter,2026-03-01\nAlk,8.2\nNotes,Fed\nComments,New salt',
  ',Unit,2026-03-01\nNotes,,Fed\nAlk,dKH,8.2\nNotes 2,,New salt',
  'Date,Time,pH,Time,Alk,Notes\n2026-03-01,,,12:00,8.2,Fed; New salt',
])('keeps every note, and counts none as left out: %j', async (file) => {
  const result = await plan(file);
  expect(linesOf(result)).toEqual(['2026-03-01T12:00 alkalinity 8.2']);
  expect([result.readings[0].note, result.skipped]).toEqual([
    'Fed; New salt',
    [],
  ]);
});

it("finds the parameters' names under a form's question", async () => {
  const result = await plan(
    'Timestamp,What did you test?,Reading\n2026-03-01,Alkalinity,8.2',
  );
  expect(linesOf(result)).toEqual(['2026-03-01T12:00 alkalinity 8.2']);
});

it('reads a ditto mark as the date above', async () => {
  const result = await plan('Date,Alk,Ca\n2026-03-01,8.2,\n",,420');
  expect(timesOf(result)).toEqual(['2026-03-01T12:00', '2026-03-01T12:00']);
});
