import * as z from 'zod';
import {
  calendarDate,
  instant,
  notes,
  parameterKey,
  recordId,
  requiredText,
  wholeNumberBetween,
} from './fields';
import { reminderTime } from './reminderTime';

const intervalDays = wholeNumberBetween(1, 365);

export const taskSchema = z
  .object({
    tankId: recordId,
    title: requiredText('a title', 80),
    category: requiredText('a category', 40),
    /** A Testing task with this is completed only by a test of it. */
    paramKey: parameterKey.optional(),
    scheduleType: z.enum([
      'weekly',
      'fortnightly',
      'monthly',
      'yearly',
      'every_n_days',
      'weekdays',
    ]),
    n: intervalDays.optional(),
    /** 0 is Sunday. */
    weekdays: z.array(wholeNumberBetween(0, 6)).max(7).optional(),
    /** The date that holds while no completion does. */
    anchorDate: calendarDate,
    nextDue: calendarDate,
    /** Equal to `nextDue` while that is only a copy of what a completion gives. */
    derivedDue: calendarDate.optional(),
    /** When the keeper last moved the date. Older completions don't count. */
    rescheduledAt: instant.optional(),
    remind: z.boolean(),
    remindAt: reminderTime.optional(),
  })
  .refine((task) => task.scheduleType !== 'every_n_days' || task.n, {
    path: ['n'],
    error: 'Enter the number of days',
  })
  .refine((task) => task.scheduleType !== 'weekdays' || task.weekdays?.length, {
    path: ['weekdays'],
    error: 'Choose at least one day',
  });

export const taskCompletionSchema = z.object({
  taskId: recordId,
  doneAt: instant,
  note: notes.default(''),
  /** The task's tank, so that the completion goes when the tank does. */
  tankId: recordId.optional(),
  /** The date where it was done, so that every time zone counts from it. */
  doneOn: calendarDate.optional(),
  /** The due date that it met. */
  wasDue: calendarDate.optional(),
  /** When it was entered, which back-dating leaves as it is. */
  loggedAt: instant.optional(),
});
