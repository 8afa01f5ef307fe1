import * as z from 'zod';
import {
  instant,
  nonNegativeNumber,
  recordId,
  wholeNumberBetween,
} from './fields';

export const mediaSchema = z.object({
  tankId: recordId.optional(),
  livestockId: recordId.optional(),
  /** A receipt: it goes with its expense, and is not among the photos. */
  expenseId: recordId.optional(),
  kind: z.enum(['photo', 'video']),
  storagePath: z.string().max(200),
  corrected: z.boolean(),
  correctionStrength: wholeNumberBetween(0, 100).optional(),
  createdAt: instant.optional(),
  /** From the file, or as the keeper has set it. */
  takenAt: instant.optional(),
});

const fraction = z.number().min(0).max(1);

/** More than fit in one record, so that no map that was ever stored fails. */
const MOST_POINTS = 3_000;

export const parMapSchema = z.object({
  tankId: recordId,
  mediaId: recordId,
  points: z
    .array(z.object({ x: fraction, y: fraction, par: nonNegativeNumber }))
    .max(MOST_POINTS, 'A map holds at most 3,000 points'),
  createdAt: instant,
});
