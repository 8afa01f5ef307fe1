import * as z from 'zod';
import { TANK_KINDS } from '../parameters/tankKinds';
import { instant, positiveNumber, recordId, requiredText } from './fields';

export const tankSchema = z.object({
  name: requiredText('a name', 60),
  volumeLiters: positiveNumber,
  coverMediaId: recordId.optional(),
  createdAt: instant,
  kind: z.enum(TANK_KINDS).optional(),
  /** When it last became another kind of tank. */
  kindSince: instant.optional(),
});
