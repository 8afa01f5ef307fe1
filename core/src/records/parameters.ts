import * as z from 'zod';
import { refusalMessage } from '../parameters/believable';
import { ANY_VALUE, builtInParameter } from '../parameters/catalogue';
import { isWithin } from '../parameters/targets';
import { canonicalUnitOf } from '../parameters/units';
import {
  calendarDate,
  finiteNumber,
  instant,
  notes,
  parameterKey,
  recordId,
  requiredText,
} from './fields';

const RANGE_ORDER = 'The maximum must be above the minimum';

export const parameterDefSchema = z
  .object({
    key: parameterKey,
    label: requiredText('a name', 40),
    canonicalUnit: z
      .string()
      .trim()
      .max(16, 'Use at most 16 characters')
      .default(''),
    defaultMin: finiteNumber,
    defaultMax: finiteNumber,
  })
  .refine((def) => def.defaultMin < def.defaultMax, {
    path: ['defaultMax'],
    error: RANGE_ORDER,
  });

export const tankTargetSchema = z
  .object({
    tankId: recordId,
    paramKey: parameterKey,
    min: finiteNumber,
    max: finiteNumber,
  })
  .refine((target) => target.min < target.max, {
    path: ['max'],
    error: RANGE_ORDER,
  });

/** One test is a tank's manual readings that share a time. */
export const readingSchema = z
  .object({
    tankId: recordId,
    paramKey: parameterKey,
    value: finiteNumber,
    takenAt: instant,
    source: z.enum(['manual', 'controller', 'icp']),
    controllerId: recordId.optional(),
    icpReportId: recordId.optional(),
    /** Names its test, whatever time that is moved to. */
    testId: recordId.optional(),
    /** The figure as typed, when that was not in the canonical unit. */
    entered: z
      .object({ value: finiteNumber, unit: z.string().max(32) })
      .optional(),
    belowDetection: z.boolean().optional(),
    note: notes.optional(),
  })
  .check(({ value: { paramKey, value }, issues }) => {
    const parameter = builtInParameter(paramKey);
    if (isWithin(value, parameter?.possible ?? ANY_VALUE)) return;
    issues.push({
      code: 'custom',
      path: ['value'],
      input: value,
      message: parameter
        ? refusalMessage(parameter, canonicalUnitOf(parameter))
        : 'Must be within a billion of zero',
    });
  });

export const icpReportSchema = z.object({
  tankId: recordId,
  lab: requiredText("the lab's name", 60),
  sampledAt: calendarDate,
  notes: notes.default(''),
});
