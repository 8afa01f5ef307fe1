import * as z from 'zod';
import { instant, recordId, wholeNumberBetween } from './fields';

/** What devices see of a link. Its credentials stay on the server. */
export const controllerLinkSchema = z.object({
  tankId: recordId,
  provider: z.string(),
  status: z.enum(['connected', 'error', 'expired']),
  intervalMinutes: wholeNumberBetween(15, 1440),
  lastSyncAt: instant.optional(),
  name: z.string().max(60).optional(),
});
