import * as z from 'zod';
import { instant, positiveNumber, recordId, requiredText } from './fields';

export const tankSchema = z.object({
  name: requiredText('a name', 60),
  volumeLiters: positiveNumber,
  coverMediaId: recordId.optional(),
  createdAt: instant,
});
