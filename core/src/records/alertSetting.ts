import * as z from 'zod';
import { finiteNumber, instant, parameterKey, recordId } from './fields';

export const MOST_SEEN = 20;

/** The result that an alert rested on when the keeper marked it as seen. */
const seenResult = z.object({
  source: z.enum(['manual', 'controller', 'icp']),
  controllerId: recordId.optional(),
  takenAt: instant,
  value: finiteNumber,
  range: z.enum(['low', 'in', 'high']),
});

export type SeenResult = z.output<typeof seenResult>;

/** What the keeper has said about the alerts of one parameter in one tank. */
export const alertSettingSchema = z.object({
  tankId: recordId,
  paramKey: parameterKey,
  /** Tracked unless false. */
  tracked: z.boolean().optional(),
  /** At most one for each series. */
  seen: z.array(seenResult).max(MOST_SEEN).optional(),
});
