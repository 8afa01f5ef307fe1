import * as z from 'zod';
import {
  calendarDate,
  optionalText,
  recordId,
  requiredText,
  wholeNumberBetween,
} from './fields';

export const equipmentSchema = z.object({
  tankId: recordId,
  name: requiredText('a name', 60),
  brand: optionalText(60),
  purchasedAt: calendarDate.optional(),
  lastServiceAt: calendarDate.optional(),
  serviceEveryDays: wholeNumberBetween(1, 3650).optional(),
});
