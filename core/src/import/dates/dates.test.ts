import { expect, it } from 'vitest';
import { kindsOf, plan, rowsSkipped, timesOf } from '../testing/importText';

const log = (dates, heading = 'Date') =>
  [`${heading};Alk`, ...dates.map((date, at) => `${date};8.${at}`)].join('\n');

it.each([
  ['2026-03-09 7:30 PM', '2026-03-09T18:30'],
  ['2026-03-09 12:05 a.m.', '2026-03-08T23:05'],
  ['2026-03-09 7pm', '2026-03-09T18:00'],
  ['19.03.2026, 19.30 Uhr', '2026-03-19T18:30'],
  ['2026-03-09T19:30:00Z', '2026-03-09T19:30'],
  ['2026-03-09 19:30 +0530', '2026-03-09T14:00'],
  ['2026-03-09 19:30 EST', '2026-03-10T00:30'],
  ['Mon Mar 09 2026 19:30:00 GMT-0700 (PDT)', '2026-03-10T02:30'],
  ['9th of March 2026', '2026-03-09T11:00'],
  ['2026-05-09', '2026-05-09T10:00'],
  ['2026-03-29 02:30', '2026-03-29T01:30'],
  ['2025-10-26 02:30', '2025-10-26T00:30'],
  ['46090.75', '2026-03-09T17:00'],
  ['05/05/2026', '2026-05-05T10:00'],
])('reads %s in Berlin', async (date, instant) => {
  const result = await plan(log([date]), {}, { timeZone: 'Europe/Berlin' });
  expect([timesOf(result), result.questions]).toEqual([[instant], []]);
});

it('reports dates that are impossible, incomplete or in the future', async () => {
  const result = await plan(
    log([
      '2026-02-30',
      '9 Mar',
      '2026-06-02',
      '2026-06-01 10:00',
      '2026-03-09 25:00',
      '2026-03-09',
      '2026-03-10',
      '2026-03-11',
    ]),
  );
  expect(rowsSkipped(result)).toEqual([2, 3, 4, 5, 6]);
  expect(result.readings).toHaveLength(3);
});

it("dates today's untimed row at the start of the keeper's day until noon", async () => {
  const timeAt = async (now) =>
    timesOf(
      await plan(
        log(['2026-06-01']),
        {},
        { now: Date.parse(now), timeZone: 'Pacific/Auckland' },
      ),
    );
  expect(await timeAt('2026-06-01T07:50+12:00')).toEqual(['2026-05-31T12:00']);
  expect(await timeAt('2026-06-01T12:01+12:00')).toEqual(['2026-06-01T00:00']);
});

it('lets one date settle the whole column, whatever was answered', async () => {
  const result = await plan(log(['03/04/2026', '13/04/2026']), {
    dateOrder: 'mdy',
  });
  expect(timesOf(result)).toEqual(['2026-04-03T12:00', '2026-04-13T12:00']);
});

it('asks when the dates disagree, then reports the odd ones', async () => {
  const file = log(['13/03/2026', '03/14/2026']);
  expect((await plan(file)).questions[0].message).toContain('disagree');
  expect(rowsSkipped(await plan(file, { dateOrder: 'dmy' }))).toEqual([3]);
});

it('does not take a short year for a day', async () => {
  const file = log(['26-03-02', '26-03-09', '26-03-16']);
  expect((await plan(file)).questions).toMatchObject([
    { options: ['dmy', 'ymd'] },
  ]);
  expect(timesOf(await plan(file, { dateOrder: 'ymd' }))[0]).toBe(
    '2026-03-02T12:00',
  );
});

it('takes the order from the heading, or from full stops with decimal commas', async () => {
  const headed = await plan(log(['03/04/2026'], 'Date (MM/DD/YYYY)'));
  expect([timesOf(headed), headed.questions]).toEqual([
    ['2026-03-04T12:00'],
    [],
  ]);
  const german = await plan('Datum;KH\n03.04.2026;8,2');
  expect([timesOf(german), german.questions]).toEqual([
    ['2026-04-03T12:00'],
    [],
  ]);
  expect(kindsOf(await plan(log(['03.04.2026'])))).toEqual(['dateOrder']);
});

it('honours a heading that says UTC', async () => {
  const file = log(['2026-03-09 18:00'], 'timestamp_utc');
  expect(timesOf(await plan(file, {}, { timeZone: 'Asia/Tokyo' }))).toEqual([
    '2026-03-09T18:00',
  ]);
});

it('dates a row at noon when its time is unreadable, and says so apart', async () => {
  const result = await plan('Date,Time,Alk\n2026-03-09,late,8.2');
  expect([timesOf(result), result.skipped]).toEqual([['2026-03-09T12:00'], []]);
  expect(result.remarks).toMatchObject([{ row: 2 }]);
});

it.each([
  'Date,Time,Alk\n2026-03-09,PM,8.2\n2026-03-09,AM,8.2',
  'Date,Alk,Session\n2026-03-09,8.2,Evening\n2026-03-09,8.2,Morning',
  'Date,AM/PM,Alk\n2026-03-09,am,8.2\n,pm,8.2',
  'Date,Alk\n2026-03-09 morning,8.2\n2026-03-09 evening,8.2',
  'Date,Alk AM,Alk PM\n2026-03-09,8.2,8.2',
  'Date,Alk,\n,AM,PM\n2026-03-09,8.2,8.2',
])('keeps equal values of two parts of a day: %j', async (file) => {
  const result = await plan(file);
  expect(timesOf(result)).toEqual([
    '2026-03-09T08:00',
    expect.stringMatching(/^2026-03-09T1[89]/),
  ]);
  expect([result.questions, result.skipped]).toEqual([[], []]);
});

it("takes this morning's row at once, and not this evening's", async () => {
  const result = await plan(
    'Date,Time,Alk\n2026-06-01,morning,8.2\n2026-06-01,evening,8.1',
    {},
    { now: Date.parse('2026-06-01T07:00Z') },
  );
  expect([timesOf(result), rowsSkipped(result)]).toEqual([
    ['2026-06-01T00:00'],
    [3],
  ]);
});

it('lets a date cover the timed rows below it, and no others', async () => {
  const result = await plan(
    [
      'Date,Time,pH',
      '2026-03-09,08:00,7.9',
      ',14:00,8.1',
      ',20:00,8.2',
      ',08:00,7.8',
      '2026-03-11,08:00,7.9',
      ',,8.0',
      ',20:00,8.3',
    ].join('\n'),
  );
  expect(timesOf(result)).toEqual([
    '2026-03-09T08:00',
    '2026-03-09T14:00',
    '2026-03-09T20:00',
    '2026-03-11T08:00',
  ]);
  expect(rowsSkipped(result)).toEqual([5, 7, 8]);
});

it.each([
  [
    ['20-Dec', '5-Jan'],
    ['2025-12-20', '2026-01-05'],
  ],
  [
    ['Jan 5', 'Dec 20'],
    ['2026-12-20', '2027-01-05'],
  ],
  [
    ['20.12.', '5.1. 18:00'],
    ['2025-12-20', '2026-01-05'],
  ],
  [
    ['3/20', '6/1', '1/15', '1/14', '2/1'],
    ['2025-03-20', '2025-06-01', '2026-01-14', '2026-01-15', '2026-02-01'],
  ],
])('asks once for the year of %j', async (dates, days) => {
  const later = { now: Date.parse('2027-06-01') };
  expect(kindsOf(await plan(log(dates), {}, later))).toEqual(['year']);
  const result = await plan(log(dates), { year: 2026 }, later);
  expect(result.questions).toEqual([]);
  expect(timesOf(result).map((time) => time.slice(0, 10))).toEqual(days);
});

it("counts each tank's years back by itself", async () => {
  const result = await plan(
    'Tank,Date,Alk\nA,20 Dec,8\nA,5 Jan,8\nB,20 Dec,7\nB,5 Jan,7',
    { year: 2026 },
  );
  expect(new Set(timesOf(result))).toEqual(
    new Set(['2025-12-20T12:00', '2026-01-05T12:00']),
  );
});

it('never redates a log with a sample date', async () => {
  const result = await plan(log(['2026-03-09', '']), {
    sampleDate: '2026-01-01',
  });
  expect(timesOf(result)).toEqual(['2026-03-09T12:00']);
});
