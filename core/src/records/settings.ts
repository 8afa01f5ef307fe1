import * as z from 'zod';
import { isTimeZone } from '../time/zoned';
import { currencyCode, parameterKey } from './fields';
import { derivedId } from './ids';

/** An account has one settings record, under this id on every device. */
export const SETTINGS_ID = derivedId('settings');

const MOST_UNITS = 1_000;

const unitIds = z
  .record(parameterKey, z.string().max(32))
  .refine(
    (ids) => Object.keys(ids).length <= MOST_UNITS,
    'Choose units for at most 1,000 parameters',
  )
  .meta({ maxProperties: MOST_UNITS });

export const settingsSchema = z.object({
  unitSystem: z.enum(['metric', 'imperial']),
  summaryFrequency: z.enum(['off', 'weekly', 'monthly']),
  gallon: z.enum(['us', 'uk']).optional(),
  /** Unit ids by parameter key, where the keeper differs from the system. */
  units: unitIds.optional(),
  /** The unit that each kit shows, where it is not the one to display. */
  entryUnits: unitIds.optional(),
  /** On unless false. */
  reminders: z.boolean().optional(),
  currency: currencyCode.optional(),
  /** Lets the server date summaries as the keeper's devices do. */
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'Unknown time zone')
    .optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  summaryFrequency: 'off',
};
