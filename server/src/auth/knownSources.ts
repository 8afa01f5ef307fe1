import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Account, Context } from '../app/context';
import { randomToken } from '../crypto/tokens';
import { cookieOptions } from './cookies';
import { publicNetworkOf } from './rateLimit';

const DEVICE_COOKIE = 'reef_device';
const COOKIE_SECONDS = 60 * 60;
const KEPT_OF_EACH_KIND = 20;

/** Where a request comes from. */
export interface Source {
  ip: string;
  deviceIds: string[];
}

export const sourceOf = (
  { ip, cookies }: FastifyRequest,
  deviceId?: string,
): Source => ({
  ip,
  deviceIds: [deviceId, cookies[DEVICE_COOKIE]].filter(
    (id) => id !== undefined,
  ),
});

function marksOf({ masterKey }: Context, account: Account, source: Source) {
  const network = publicNetworkOf(source.ip);
  const mark = (kind: 'device' | 'network', name: string) => ({
    kind,
    hash: masterKey
      .derive(`known ${kind} ${account.id} ${name}`)
      .toString('base64url'),
  });
  return [
    ...source.deviceIds.map((id) => mark('device', id)),
    ...(network ? [mark('network', network)] : []),
  ];
}

/** The device, or else the public address, if the owner has got in from it. */
export async function findKnownSource(
  context: Context,
  account: Account,
  source: Source,
) {
  const known = await context.db
    .selectFrom('knownSources')
    .select('hash')
    .where('accountId', '=', account.id)
    .execute();
  return marksOf(context, account, source).find((mark) =>
    known.some(({ hash }) => hash === mark.hash),
  );
}

export async function rememberSource(
  context: Context,
  account: Account,
  source: Source,
) {
  const { db, now } = context;
  const accountId = account.id;
  for (const { kind, hash } of marksOf(context, account, source)) {
    await db
      .insertInto('knownSources')
      .values({ accountId, kind, hash, seenAt: now() })
      .onConflict((conflict) =>
        conflict.columns(['accountId', 'hash']).doUpdateSet({ seenAt: now() }),
      )
      .execute();
    const newest = db
      .selectFrom('knownSources')
      .select('hash')
      .where((is) => is.and({ accountId, kind }))
      .orderBy('seenAt', 'desc')
      .limit(KEPT_OF_EACH_KIND);
    await db
      .deleteFrom('knownSources')
      .where((is) => is.and({ accountId, kind }))
      .where('hash', 'not in', newest)
      .execute();
  }
}

/** For a page outside the app, whose visitor has proved to be the owner. */
export function rememberBrowser(
  context: Context,
  account: Account,
  reply: FastifyReply,
) {
  const deviceId = randomToken();
  reply.setCookie(DEVICE_COOKIE, deviceId, {
    ...cookieOptions(context, reply),
    maxAge: COOKIE_SECONDS,
  });
  return rememberSource(context, account, {
    ip: reply.request.ip,
    deviceIds: [deviceId],
  });
}
