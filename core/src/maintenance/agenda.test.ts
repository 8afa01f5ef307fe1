import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agendaOf } from './agenda';
import { newCompletion } from './completing';
import { aTask, clocks, schedules, SEEDED } from './testing/arbitraries';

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

test('Done takes a task off the due list', () => {
  fc.assert(
    fc.property(schedules, clocks, (schedule, clock) => {
      const task = aTask(schedule);
      const completion = newCompletion(task, [], clock);
      expect(agendaOf([task], [], clock).due).toHaveLength(1);
      expect(agendaOf([task], [completion], clock).due).toEqual([]);
    }),
    SEEDED,
  );
});
