import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aDose, aPlan } from '../dosing/testing/builders';
import { agendaOf } from '../maintenance/agenda';
import {
  aTask,
  clocks,
  schedules,
  SEEDED,
  wallClock,
} from '../maintenance/testing/arbitraries';
import { MAX_PENDING, upcomingReminders } from './upcoming';

function remindersFor({ tasks = [], plans = [], doses = [] }, clock) {
  const { due, upcoming } = agendaOf(tasks, [], clock);
  return upcomingReminders(
    {
      tanks: [{ id: 'tank', name: 'Display' }],
      products: [{ id: 'product', name: 'Alk' }],
      tasks: [...due, ...upcoming],
      plans,
      doses,
    },
    clock,
  );
}

const NOON = { now: Date.parse('2026-03-02T12:00Z'), timeZone: 'UTC' };

const firstTwo = (reminders) =>
  reminders.slice(0, 2).map(({ at }) => new Date(at).toISOString());

test('Mondays at 20:00 in Los Angeles stay at 20:00 when the clocks change', () => {
  const task = aTask({
    scheduleType: 'weekdays',
    weekdays: [1],
    nextDue: '2026-03-02',
    remindAt: '20:00',
  });
  const clock = { ...NOON, timeZone: 'America/Los_Angeles' };
  expect(firstTwo(remindersFor({ tasks: [task] }, clock))).toEqual([
    '2026-03-03T04:00:00.000Z',
    '2026-03-10T03:00:00.000Z',
  ]);
});

test('an overdue task is recalled at its next hour', () => {
  expect(firstTwo(remindersFor({ tasks: [aTask()] }, NOON))).toEqual([
    '2026-03-03T09:00:00.000Z',
    '2026-03-10T09:00:00.000Z',
  ]);
});

test('a dose given early is not reminded of', () => {
  const reminders = remindersFor(
    { plans: [aPlan({ splits: 3 })], doses: [aDose({ ml: 20 })] },
    NOON,
  );
  expect(firstTwo(reminders)).toEqual([
    '2026-03-02T21:00:00.000Z',
    '2026-03-03T09:00:00.000Z',
  ]);
  expect(reminders[0]).toMatchObject({
    title: 'Dose Alk',
    body: '10 ml for Display',
  });
});

test('nothing is scheduled for what is off, paused or deleted', () => {
  const tasks = [aTask({ remind: false }), aTask({ tankId: 'gone' })];
  const plans = [{ reminder: false }, { active: false }, { productId: 'gone' }];
  expect(remindersFor({ tasks, plans: plans.map(aPlan) }, NOON)).toEqual([]);
});

test('hourly doses leave room for a task months away', () => {
  const reminders = remindersFor(
    {
      tasks: [aTask({ nextDue: '2026-09-01' })],
      plans: [aPlan({ splits: 24 })],
    },
    NOON,
  );
  expect(reminders).toHaveLength(MAX_PENDING);
  expect(reminders.at(-1).about).toBe('task');
});

test('reminders are ahead, distinct, within the limit and at their local hour', () => {
  fc.assert(
    fc.property(
      schedules,
      clocks,
      fc.constantFrom('04:00', '09:00', '20:15', '23:59'),
      (schedule, clock, remindAt) => {
        const nextDue = wallClock(clock.now, clock.timeZone).slice(0, 10);
        const tasks = [aTask({ ...schedule, nextDue, remindAt })];
        const times = remindersFor({ tasks }, clock).map(({ at }) => at);
        expect(new Set(times).size).toBe(MAX_PENDING);
        expect(times[0]).toBeGreaterThan(clock.now);
        for (const time of times.slice(0, 12)) {
          expect(wallClock(time, clock.timeZone).slice(11, 16)).toBe(remindAt);
        }
      },
    ),
    { ...SEEDED, numRuns: 150 },
  );
});

test('an hour that the clocks skip still gets its reminder that night', () => {
  const task = aTask({ nextDue: '2026-03-08', remindAt: '02:30' });
  const clock = { ...NOON, timeZone: 'America/Los_Angeles' };
  const [{ at }] = remindersFor({ tasks: [task] }, clock);
  expect(wallClock(at, clock.timeZone)).toMatch(/^2026-03-08 0[13]:30/);
});
