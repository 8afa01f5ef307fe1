import * as z from 'zod';
import { instant, recordId } from '../records/fields';
import {
  RECORD_KINDS,
  type RecordData,
  type RecordKind,
} from '../records/kinds';

export const changeSchema = z.object({
  id: recordId,
  type: z.enum(RECORD_KINDS, 'Not a known record type'),
  updatedAt: instant,
  deleted: z.boolean().optional(),
  data: z
    .unknown()
    .optional()
    .describe('The schema named by `type`; absent from a delete marker'),
  fieldStamps: z
    .record(z.string().max(200), z.int())
    .optional()
    .describe(
      'When each edited field was changed, in epoch milliseconds; `*` dates the rest',
    ),
});

/** One version of a record, or the marker that it was deleted. */
export interface Change<K extends RecordKind = RecordKind> extends z.output<
  typeof changeSchema
> {
  type: K;
  data?: RecordData<K>;
}

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
});

export type ApiError = z.output<typeof apiErrorSchema>;

/** Changes are checked one by one, so that a bad one fails alone. */
export const pushSchema = z.object({
  changes: z.array(z.unknown().meta({ $ref: '#/components/schemas/Change' })),
  since: z
    .string()
    .optional()
    .describe('Refuses the push if the account has changed past this cursor'),
});

/** The code of the refusal that `since` asks for. */
export const PULL_FIRST = 'pull_first';

// A reply's records were checked when they were pushed.
const storedChange = changeSchema as z.ZodType<Change>;

const pushResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'stale', 'rejected']),
  error: apiErrorSchema.optional(),
  current: storedChange
    .optional()
    .describe('The version that the server holds, if not the one pushed'),
});

export type PushResult = z.output<typeof pushResultSchema>;

export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  cursors: z
    .object({ before: z.string(), after: z.string() })
    .optional()
    .describe('A device at `before` may move to `after` without pulling'),
});

export type PushReply = z.output<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  changes: z.array(storedChange),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: instant,
  remaining: z.int().describe('At most this many changes follow the page'),
});

export type PullReply = z.output<typeof pullReplySchema>;
