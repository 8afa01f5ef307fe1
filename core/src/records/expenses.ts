import * as z from 'zod';
import {
  calendarDate,
  currencyCode,
  nonNegativeNumber,
  optionalText,
  recordId,
} from './fields';

export const expenseSchema = z.object({
  tankId: recordId.optional(),
  category: z.enum(
    ['equipment', 'food', 'dosing', 'livestock', 'maintenance', 'other'],
    'Choose a category',
  ),
  amount: nonNegativeNumber,
  currency: currencyCode,
  date: calendarDate,
  vendor: optionalText(80),
  receiptMediaId: recordId.optional(),
});
