import ipaddr from 'ipaddr.js';
import type { Context } from '../app/context';
import { HttpError } from '../http/errors';

/** Counted in the database, so it holds across processes and restarts. */
export interface RateLimit {
  /** What is counted and for whom. Only a keyed hash of it is stored. */
  key: string;
  max: number;
  windowMs: number;
}

const storedKey = ({ masterKey }: Context, limit: RateLimit) =>
  masterKey.derive(`rate limit ${limit.key}`).toString('base64url');

function tooMany({ now }: Context, resetsAt: number) {
  const seconds = Math.max(1, Math.ceil((resetsAt - now()) / 1000));
  const minutes = Math.ceil(seconds / 60);
  return new HttpError(
    429,
    'too_many_attempts',
    `Too many attempts. Try again in ${minutes} minute${minutes > 1 ? 's' : ''}`,
    { 'retry-after': String(seconds) },
  );
}

export async function countAttempt(context: Context, limit: RateLimit) {
  const key = storedKey(context, limit);
  await context.db
    .deleteFrom('rateLimits')
    .where('key', '=', key)
    .where('resetsAt', '<=', context.now())
    .execute();
  return context.db
    .insertInto('rateLimits')
    .values({ key, count: 1, resetsAt: context.now() + limit.windowMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((row) => ({ count: row('rateLimits.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Counts one attempt, and answers 429 when that is one too many. */
export async function spendAttempt(context: Context, limit: RateLimit) {
  const { count, resetsAt } = await countAttempt(context, limit);
  if (count > limit.max) throw tooMany(context, resetsAt);
}

export async function refuseIfSpent(context: Context, limit: RateLimit) {
  const spent = await context.db
    .selectFrom('rateLimits')
    .select('resetsAt')
    .where('key', '=', storedKey(context, limit))
    .where('count', '>=', limit.max)
    .where('resetsAt', '>', context.now())
    .executeTakeFirst();
  if (spent) throw tooMany(context, spent.resetsAt);
}

/**
 * Who a per-address limit applies to: an IPv4 address or an IPv6 /64. A local
 * address has none, since it may be a proxy with every user behind it.
 */
export function publicNetworkOf(ip: string): string | undefined {
  if (!ipaddr.isValid(ip)) return undefined;
  const address = ipaddr.process(ip);
  if (['loopback', 'private', 'uniqueLocal'].includes(address.range())) {
    return undefined;
  }
  return address.toByteArray().slice(0, 8).join('.');
}
