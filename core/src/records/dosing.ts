import * as z from 'zod';
import {
  instant,
  nonNegativeNumber,
  parameterKey,
  positiveNumber,
  recordId,
  requiredText,
  wholeNumberBetween,
} from './fields';
import { reminderTime } from './reminderTime';

const productId = z.guid('Choose a product');

export const productSchema = z.object({
  name: requiredText('a name', 60),
  type: z.enum(
    ['two_part', 'all_in_one', 'kalk', 'trace', 'supplement', 'custom'],
    'Choose a type',
  ),
  paramKey: parameterKey.optional(),
  effectPerMlPer100L: positiveNumber.optional(),
});

export const dosePlanSchema = z.object({
  tankId: recordId,
  productId,
  mlPerDay: positiveNumber,
  splits: wholeNumberBetween(1, 24),
  reminder: z.boolean(),
  /** The time of the day's first dose. */
  remindAt: reminderTime.optional(),
  active: z.boolean(),
});

export const bottleSchema = z.object({
  productId,
  capacityMl: positiveNumber,
  /** The level last set. Doses logged since `levelSetAt` come off it. */
  remainingMl: nonNegativeNumber,
  levelSetAt: instant.optional(),
});

export const doseLogSchema = z.object({
  tankId: recordId,
  productId,
  ml: positiveNumber,
  dosedAt: instant,
  bottleId: recordId.optional(),
});
