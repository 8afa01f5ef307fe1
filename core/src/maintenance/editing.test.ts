import { expect, test } from 'vitest';
import { taskSchema } from '../records/maintenance';
import { dueDate } from './dueDate';
import { settleDates, taskFormSchema } from './editing';
import { aTask } from './testing/arbitraries';

const CLOCK = { now: Date.parse('2026-03-03T12:00Z'), timeZone: 'UTC' };
const HISTORY = [{ taskId: 'task', doneAt: '2026-03-02T10:00:00Z' }];
const tankId = '00000000-0000-4000-8000-000000000001';

test('a new schedule counts from the newest completion', () => {
  const task = aTask({ scheduleType: 'monthly', nextDue: '2026-03-09' });
  expect(settleDates(task, 'kept', HISTORY, CLOCK)).toMatchObject({
    nextDue: '2026-04-02',
  });
});

test('a moved date outranks earlier completions', () => {
  const task = aTask({ nextDue: '2026-03-05' });
  const saved = { ...task, ...settleDates(task, 'moved', HISTORY, CLOCK) };
  expect(dueDate(saved, HISTORY, 'UTC')).toBe('2026-03-05');
});

test.each([
  [{ scheduleType: 'every_n_days' }, 'n'],
  [{ scheduleType: 'every_n_days', n: 366 }, 'n'],
  [{ scheduleType: 'weekdays', weekdays: [] }, 'weekdays'],
])('%j is refused beside %s', (schedule, field) => {
  const { error } = taskSchema.safeParse(aTask({ tankId, ...schedule }));
  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('a hidden field can’t block the form', () => {
  expect(taskFormSchema.parse(aTask({ tankId, n: NaN })).n).toBeUndefined();
});
