import * as z from 'zod';
import { feedSchema, linkStatus, MOST_FEEDS } from '../controllers/contract';
import { instant, recordId, wholeNumberBetween } from './fields';

/** What devices see of a link. Its password or token stays on the server. */
export const controllerLinkSchema = z.object({
  tankId: recordId,
  provider: z.string().max(40),
  status: linkStatus,
  intervalMinutes: wholeNumberBetween(15, 1440),
  /** The last time that the controller was read. */
  lastSyncAt: instant.optional(),
  name: z.string().max(60).optional(),
  address: z.string().max(255).optional(),
  user: z.string().max(100).optional(),
  feeds: z.array(feedSchema).max(MOST_FEEDS).optional(),
  /** Why the status is not `connected`, in words for the keeper. */
  problem: z.string().max(1000).optional(),
  /** Impossible values in the last refresh that brought anything new. */
  skipped: z.int().optional(),
});
