import * as z from 'zod';
import { instant, recordId } from '@reef/core/records/fields';
import { RECORD_KINDS } from '@reef/core/records/kinds';
import { apiErrorSchema } from '../http/errors';

export const changeSchema = z.object({
  id: recordId,
  type: z.enum(RECORD_KINDS, 'Not a known record type'),
  updatedAt: instant,
  deleted: z.boolean().optional(),
  data: z
    .unknown()
    .optional()
    .describe('The schema named by `type`; absent from a delete marker'),
});

/** Changes are checked one by one, so that a bad one fails alone. */
export const pushSchema = z.object({
  changes: z.array(z.unknown().meta({ $ref: '#/components/schemas/Change' })),
});

export const pushReplySchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['applied', 'stale', 'rejected']),
      error: apiErrorSchema.optional(),
      current: changeSchema.optional(),
    }),
  ),
  cursors: z
    .object({ before: z.string(), after: z.string() })
    .optional()
    .describe('A device at `before` may move to `after` without pulling'),
});

export const pullReplySchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: instant,
  remaining: z.int().describe('At most this many changes follow the page'),
});
