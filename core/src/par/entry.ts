import * as z from 'zod';
import { formatNumber } from '../numbers/formatNumber';
import { nonNegativeNumber } from '../records/fields';
import { parMapSchema } from '../records/media';

/** Noon sun gives about 2,000, so more than this is a slip of the finger. */
const MOST_PAR = 5_000;

const MOST_POINTS = 100;

export const parEntrySchema = z.object({
  par: nonNegativeNumber.max(MOST_PAR, 'Enter at most 5,000'),
});

export const parMapFormSchema = parMapSchema.extend({
  mediaId: z.guid('Add a photo of the tank'),
  points: parMapSchema.shape.points
    .min(1, 'Tap the photo to add at least one reading')
    .max(MOST_POINTS, `A map holds at most ${MOST_POINTS} readings`),
});

export const parText = (par: number) => formatNumber(par, 1);
