import type * as z from 'zod';
import { LIMITS } from '@reef/core/limits';
import { RECORD_SCHEMAS, SERVER_OWNED_KINDS } from '@reef/core/records/kinds';
import type { ApiError, PushReply, PushResult } from '@reef/core/sync/protocol';
import { MINUTE } from '@reef/core/time/zoned';
import { withAccount } from '../accounts/withAccount';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { mergeVersions } from '../records/merge';
import { restamp, toVersion, type Version } from '../records/version';
import { formatCursor, readEpoch, readHead } from './cursor';
import { changeSchema } from './schemas';

const CLOCK_TOLERANCE_MS = 5 * MINUTE;

const TOO_LARGE: ApiError = {
  code: 'too_large',
  message: `One record may be at most ${LIMITS.recordBytes / 1024} KB`,
};

const SERVER_OWNED: ApiError = {
  code: 'server_owned',
  message: 'This type of record changes only through its own routes',
};

function invalid({ issues: [issue] }: z.ZodError, whole: string): ApiError {
  const field = issue?.path.join('.').slice(0, 100) || whole;
  return { code: 'invalid_record', message: `${field}: ${issue?.message}` };
}

function isTooLarge(data: unknown) {
  try {
    return Buffer.byteLength(JSON.stringify(data ?? null)) > LIMITS.recordBytes;
  } catch {
    // Nested too deeply for the stack, which takes more than the limit allows.
    return true;
  }
}

function check(raw: unknown): Version | ApiError {
  const head = changeSchema.safeParse(raw);
  if (!head.success) return invalid(head.error, 'change');
  const { id, type, deleted, data } = head.data;
  if (SERVER_OWNED_KINDS.includes(type)) return SERVER_OWNED;
  const updatedAt = head.data.updatedAt.endsWith('Z')
    ? head.data.updatedAt
    : new Date(head.data.updatedAt).toISOString();
  if (deleted) return toVersion({ id, type, updatedAt, deleted });
  if (isTooLarge(data)) return TOO_LARGE;
  const parsed = RECORD_SCHEMAS[type].safeParse(data);
  if (!parsed.success) return invalid(parsed.error, 'data');
  return toVersion({ id, type, updatedAt, data: parsed.data });
}

function idOf(raw: unknown) {
  const id = (raw as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : '';
}

export async function push(
  context: Context,
  account: Account,
  changes: unknown[],
): Promise<PushReply> {
  if (changes.length > LIMITS.pushChanges) {
    const limit = LIMITS.pushChanges.toLocaleString('en');
    const message = `One push may hold at most ${limit} changes`;
    throw new HttpError(413, 'too_large', message);
  }
  const now = context.now();
  const checked = changes.map(check);
  const isAhead = ({ stamp }: Version) => stamp > now + CLOCK_TOLERANCE_MS;
  const offers = checked
    .filter((item) => 'change' in item)
    .map((item) => (isAhead(item) ? restamp(item.change, now) : item));
  const epoch = await readEpoch(context);
  const { merged, cursors } = await withAccount(
    context,
    account,
    async (transaction) => {
      const cursor = async () =>
        formatCursor(epoch, await readHead(transaction, account));
      const before = await cursor();
      const merged = await mergeVersions(transaction, offers);
      return { merged, cursors: { before, after: await cursor() } };
    },
  );

  let next = 0;
  const results = checked.map((item, index): PushResult => {
    if ('code' in item) {
      return { id: idOf(changes[index]), status: 'rejected', error: item };
    }
    const offer = offers[next]!;
    const result = merged[next++]!;
    return offer !== item && result.status === 'applied'
      ? { current: offer.change, ...result }
      : result;
  });
  // Deleting a tank also deletes records that the results don't mention.
  const sweeps = offers.some(
    ({ change }) => change.type === 'tank' && change.deleted,
  );
  return sweeps ? { results } : { results, cursors };
}
