import * as z from 'zod';
import {
  calendarDate,
  currencyCode,
  nonNegativeNumber,
  notes,
  optionalText,
  recordId,
  requiredText,
} from './fields';

export const livestockSchema = z.object({
  tankId: recordId,
  kind: z.enum(['fish', 'coral', 'invert']),
  name: requiredText('a name', 60),
  species: optionalText(80),
  acquiredAt: calendarDate.optional(),
  source: optionalText(80),
  price: nonNegativeNumber.optional(),
  currency: currencyCode.optional(),
  zone: optionalText(60),
  status: z.enum(['alive', 'lost', 'rehomed']),
  /** When it was lost or rehomed. */
  leftAt: calendarDate.optional(),
  coverMediaId: recordId.optional(),
  /** The main photo was removed, so no other photo stands in for it. */
  coverRemoved: z.boolean().optional(),
  careNotes: notes.default(''),
});
