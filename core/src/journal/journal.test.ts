import { expect, test } from 'vitest';
import { doseSteps } from '../dosing/dailyDose';
import { rateSpans } from '../dosing/rates';
import { aDose, aProduct, aRate, day, onDay } from '../dosing/testing/builders';
import { aTask } from '../maintenance/testing/arbitraries';
import { recordedAround } from './aroundStart';
import { bearsOn, journalOf } from './entries';

const journal = ({ rates = [], ...records }) =>
  journalOf(
    {
      products: [aProduct()],
      tasks: [
        aTask({ title: 'Change 30 L' }),
        aTask({ id: 'socks', category: 'Filter swap' }),
      ],
      rates: rateSpans(rates),
      ...{ doses: [], notes: [], tests: [], completions: [], livestock: [] },
      ...records,
    },
    { from: day(0), to: day(100) },
    'UTC',
  );

const texts = (entries) => entries.map(({ text }) => text);
const note = (days, text) => ({ id: text, notedAt: onDay(days), text });
const done = (days, taskId = 'task') => ({
  taskId,
  doneAt: onDay(days),
  note: '',
});

test('the journal tells each kind of event once, newest first', () => {
  const entries = journal({
    notes: [note(1, 'Started GFO'), note(-1, 'Before the span')],
    tests: ['alkalinity', 'calcium'].map((paramKey) => ({
      paramKey,
      takenAt: onDay(2),
      note: 'New kit',
    })),
    rates: [
      aRate({ startsAt: onDay(-9) }),
      aRate({ startsAt: onDay(3), mlPerDay: 36 }),
      aRate({ startsAt: onDay(9), mlPerDay: 0 }),
    ],
    doses: [
      aDose({ dosedAt: onDay(4) }),
      aDose({ dosedAt: onDay(4), ml: 20, extra: true }),
    ],
    completions: [done(5), done(5, 'socks')],
    livestock: [
      {
        name: 'Goby',
        status: 'lost',
        acquiredAt: '2026-03-07',
        leftAt: '2026-03-09',
      },
    ],
  });
  expect(texts(entries)).toEqual([
    'Part B stopped',
    'Goby lost',
    'Goby arrived',
    'Change 30 L',
    '20 ml of Part B, once',
    'Part B raised from 30 ml to 36 ml a day',
    'New kit',
    'Started GFO',
  ]);
});

test('a dose change belongs to the parameters that its product moves', () => {
  const isOnCalcium = (product) =>
    bearsOn(
      journal({ products: [aProduct(product)], rates: [aRate()] })[0],
      'calcium',
    );
  expect(
    [{}, { type: 'kalk' }, { paramKey: undefined }].map(isOnCalcium),
  ).toEqual([false, true, true]);
});

test('a trend’s start is told by what is near it and out of the routine', () => {
  const around = (records) =>
    texts(recordedAround(journal(records), 'phosphate', day(50)));
  const notes = [note(46, 'Started GFO'), note(70, 'New light')];
  expect(around({ notes, completions: [done(42), done(49)] })).toEqual([
    'Started GFO',
  ]);
  expect(around({ completions: [done(49)] })).toEqual(['Change 30 L']);
});

test('the daily dose steps with the plan, and with the log where there is none', () => {
  const rates = rateSpans([
    aRate({ startsAt: onDay(10) }),
    aRate({ startsAt: onDay(20), mlPerDay: 36 }),
  ]);
  const doses = [1, 2, 2.1, 15].map((days) =>
    aDose({ dosedAt: onDay(days), ml: 10 }),
  );
  const midnight = (days) => day(days - 1 / 3);
  expect(
    doseSteps(
      'product',
      { rates, doses },
      { from: day(0), to: day(30) },
      'UTC',
    ),
  ).toEqual([
    { from: midnight(1), to: midnight(2), mlPerDay: 10 },
    { from: midnight(2), to: midnight(3), mlPerDay: 20 },
    { from: day(10), to: day(20), mlPerDay: 30 },
    { from: day(20), to: day(30), mlPerDay: 36 },
  ]);
});
