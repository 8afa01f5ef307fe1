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

const unitId = z.string().max(32);

/** “5 ml raises 100 US gal by 0.1 dKH”, in the units that it was typed in. */
export const strengthLabelSchema = z.object({
  ml: positiveNumber,
  volume: positiveNumber,
  volumeUnit: unitId,
  rise: positiveNumber,
  riseUnit: unitId,
});

export const productSchema = z.object({
  name: requiredText('a name', 60),
  type: z.enum(
    ['two_part', 'all_in_one', 'kalk', 'trace', 'supplement', 'custom'],
    'Choose a type',
  ),
  paramKey: parameterKey.optional(),
  effectPerMlPer100L: positiveNumber.optional(),
  /** How the strength was typed. It is ignored where the two disagree. */
  strengthLabel: strengthLabelSchema.optional(),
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
  /** A pump gives it, so it counts with no doses logged. */
  pumped: z.boolean().optional(),
});

/**
 * What a plan gave from a time on. Each is a record of its own, so that changes
 * on two offline devices both stay, and it outlives its plan.
 */
export const doseRateSchema = z.object({
  tankId: recordId,
  productId,
  planId: recordId,
  startsAt: instant,
  /** 0 once the plan is paused or deleted. */
  mlPerDay: nonNegativeNumber,
  pumped: z.boolean(),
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
  /** On top of the plan, such as a correction. */
  extra: z.boolean().optional(),
});
