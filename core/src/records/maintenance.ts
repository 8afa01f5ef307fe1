import * as z from 'zod';
import {
  calendarDate,
  instant,
  notes,
  recordId,
  requiredText,
  wholeNumberBetween,
} from './fields';

export const taskSchema = z.object({
  tankId: recordId,
  title: requiredText('a title', 80),
  category: requiredText('a category', 40),
  scheduleType: z.enum([
    'weekly',
    'fortnightly',
    'monthly',
    'yearly',
    'every_n_days',
    'weekdays',
  ]),
  n: wholeNumberBetween(1, 365).optional(),
  /** 0 is Sunday. */
  weekdays: z.array(wholeNumberBetween(0, 6)).max(7).optional(),
  anchorDate: calendarDate,
  nextDue: calendarDate,
  remind: z.boolean(),
});

export const taskCompletionSchema = z.object({
  taskId: recordId,
  doneAt: instant,
  note: notes.default(''),
  /** The task's tank, so that the completion goes when the tank does. */
  tankId: recordId.optional(),
});
