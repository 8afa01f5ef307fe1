import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '../time/zoned';
import { agendaOf, completionsMatterFrom, dueDate } from './agenda';
import { dueAfterRevising, markDone } from './completing';
import { dueAfter } from './schedule';
import {
  aTask,
  clocks,
  schedules,
  SEEDED,
  timeZones,
  wallClock,
} from './testing/arbitraries';

function complete(task, clock, id = 'done') {
  const { completion, nextDue } = markDone(
    { task, dueOn: task.nextDue },
    clock,
  );
  return { task: { ...task, nextDue }, completion: { ...completion, id } };
}

const utc = (time) => ({ now: Date.parse(time), timeZone: 'UTC' });

test('today is the local date, and overdue tasks are due', () => {
  const tasks = ['2026-03-03', '2026-03-02', '2026-02-20'].map((nextDue) =>
    aTask({ id: nextDue, nextDue }),
  );
  const { due, upcoming } = agendaOf(tasks, [], {
    now: Date.parse('2026-03-03T04:00Z'),
    timeZone: 'America/Los_Angeles',
  });
  expect(due.map((item) => item.daysAway)).toEqual([-10, 0]);
  expect(upcoming.map((item) => item.dueOn)).toEqual(['2026-03-03']);
});

test('Done takes a task off the due list, and undo puts it back', () => {
  fc.assert(
    fc.property(schedules, clocks, (schedule, clock) => {
      const before = aTask(schedule);
      const { task, completion } = complete(before, clock);
      const today = wallClock(clock.now, clock.timeZone).slice(0, 10);
      expect(task.nextDue).toBe(dueAfter(schedule, today));
      expect(agendaOf([task], [completion], clock).due).toEqual([]);
      expect(
        dueAfterRevising(task, [completion], { removed: completion }, 'UTC'),
      ).toBe(before.nextDue);
    }),
    SEEDED,
  );
});

test('two offline devices agree on the newest completion, whichever task wins', () => {
  fc.assert(
    fc.property(
      schedules,
      clocks,
      fc.integer({ min: 1, max: 20 * DAY }),
      timeZones,
      timeZones,
      (schedule, clock, gap, secondZone, readerZone) => {
        const shared = aTask(schedule);
        const early = complete(shared, clock, 'early');
        const late = complete(
          shared,
          { now: clock.now + gap, timeZone: secondZone },
          'late',
        );
        const renamed = { ...shared, title: 'Renamed offline' };
        const both = [early.completion, late.completion];
        for (const winner of [early.task, late.task, renamed]) {
          for (const completions of [both, both.toReversed()]) {
            expect(dueDate(winner, completions, readerZone)).toBe(
              late.task.nextDue,
            );
          }
        }
        expect(
          dueAfterRevising(
            late.task,
            both,
            { removed: late.completion },
            readerZone,
          ),
        ).toBe(early.task.nextDue);
      },
    ),
    SEEDED,
  );
});

test('leaving out old completions never changes what is due', () => {
  fc.assert(
    fc.property(
      schedules,
      clocks,
      fc.nat(400 * DAY),
      timeZones,
      (schedule, clock, age, timeZone) => {
        const task = aTask(schedule);
        const { completion } = complete(task, {
          now: clock.now - age,
          timeZone,
        });
        const from = completionsMatterFrom([task], clock.now);
        const loaded = clock.now - age >= from ? [completion] : [];
        expect(agendaOf([task], loaded, clock).due).toHaveLength(
          agendaOf([task], [completion], clock).due.length,
        );
      },
    ),
    SEEDED,
  );
});

test('a date moved by hand stands until the next completion', () => {
  const first = complete(aTask(), utc('2026-03-02T10:00Z'), 'first');
  const moved = {
    ...first.task,
    nextDue: '2026-03-04',
    rescheduledAt: '2026-03-03T10:00:00Z',
  };
  const history = [first.completion];
  expect(dueDate(moved, history, 'UTC')).toBe('2026-03-04');
  expect(
    dueAfterRevising(moved, history, { removed: first.completion }, 'UTC'),
  ).toBe('2026-03-04');

  const second = complete(moved, utc('2026-03-05T10:00Z'), 'second');
  expect(dueDate(moved, [...history, second.completion], 'UTC')).toBe(
    '2026-03-12',
  );
});

test('back-dating the newest completion moves the next date with it', () => {
  const { task, completion } = complete(aTask(), utc('2026-03-05T10:00Z'));
  const added = {
    ...completion,
    doneAt: '2026-03-02T10:00:00Z',
    doneOn: '2026-03-02',
  };
  expect(
    dueAfterRevising(task, [completion], { removed: completion, added }, 'UTC'),
  ).toBe('2026-03-09');
});
