import type { LookupAddress } from 'node:dns';
import type { LookupFunction } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { Client, errors } from 'undici';
import * as z from 'zod';
import { allowedAddresses, type Network, type Resolver } from './addressRule';
import { parseInPieces } from '../http/parseInPieces';
import { ControllerFailure } from './failure';

export interface LineRules {
  networks: readonly Network[];
  resolve?: Resolver;
  /** For all the requests of one visit together. */
  timeLimitMs?: number;
  replyBytes?: number;
}

export interface Reply {
  status: number;
  cookies: string[];
  text: string;
}

/** Sends a GET, or a POST when there is a body, to a path of one controller. */
export type Line = (
  path: string,
  request: { headers?: Record<string, string>; body?: object },
) => Promise<Reply>;

const MB = 1024 * 1024;

/** The socket gets the addresses that were judged, never a second look-up. */
const pinnedTo =
  (addresses: LookupAddress[]): LookupFunction =>
  (_hostname, _options, answer) =>
    answer(null, addresses);

/** Every call to a controller passes through here. */
export async function withLine<T>(
  address: string,
  { networks, resolve, timeLimitMs = 45_000, replyBytes = 8 * MB }: LineRules,
  visit: (line: Line) => Promise<T>,
) {
  const url = new URL(address);
  const signal = AbortSignal.timeout(timeLimitMs);
  const lookup = pinnedTo(await allowedAddresses(url, networks, resolve));
  const client = new Client(url.origin, {
    connect: { lookup, autoSelectFamily: true, timeout: 8_000 },
    maxResponseSize: replyBytes,
  });

  function explain(error: unknown) {
    if (signal.aborted) {
      return `The controller did not finish answering within ${timeLimitMs / 1000} seconds.`;
    }
    if (error instanceof errors.ResponseExceededMaxSizeError) {
      return `The controller's answer is over the limit of ${replyBytes / MB} MB.`;
    }
    const { code } = error as NodeJS.ErrnoException;
    return /CERT/.test(String(code))
      ? `The certificate of ${url.host} is not trusted (${code}).`
      : `The server can't reach ${url.host}. Check the address, and that the controller is on.`;
  }

  const send: Line = async (path, { headers, body }) => {
    const reply = await client.request({
      path: url.pathname.replace(/\/$/, '') + path,
      method: body ? 'POST' : 'GET',
      headers: { ...headers, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      signal,
    });
    // `text()` hides why a body was cut short; the stream tells.
    const chunks: Buffer[] = await reply.body.toArray();
    return {
      status: reply.statusCode,
      cookies: [reply.headers['set-cookie'] ?? []].flat(),
      text: Buffer.concat(chunks).toString(),
    };
  };

  try {
    return await visit((path, request) =>
      send(path, request).catch((error: unknown) => {
        throw new ControllerFailure(explain(error));
      }),
    );
  } finally {
    await client.destroy();
  }
}

const ITEMS_AT_ONCE = 2_000;

/** Unlike `z.array`, it lets other requests in, and ends at the first faults. */
export const longList = <T>(item: z.ZodType<T>) => {
  const some = z.array(item);
  return z.custom<unknown[]>(Array.isArray).transform(async (items) => {
    const parsed: T[] = [];
    for (let at = 0; at < items.length; at += ITEMS_AT_ONCE) {
      if (at > 0) await setImmediate();
      parsed.push(...some.parse(items.slice(at, at + ITEMS_AT_ONCE)));
    }
    return parsed;
  });
};

/** No failure repeats the reply, so an address can't be used to read a page. */
export async function readReply<T>(
  reply: Reply,
  schema: z.ZodType<T>,
  from: string,
) {
  if (reply.status >= 300 && reply.status < 400) {
    throw new ControllerFailure(
      'That address redirects to another, and redirects are not followed. Enter the final address, which may start with https://.',
    );
  }
  if (reply.status !== 200) {
    throw new ControllerFailure(
      `The controller answered with HTTP ${reply.status}. Check that ${from} is running at that address.`,
    );
  }
  try {
    return await schema.parseAsync(await parseInPieces(reply.text));
  } catch {
    throw new ControllerFailure(
      `The answer from that address is not what ${from} sends. Check the address and the kind of controller.`,
    );
  }
}
