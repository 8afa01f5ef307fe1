import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../app/context';
import { queuesByKey } from '../app/turns';
import { HttpError } from './errors';

const WRITES_AT_ONCE = 2;
/** More, since a video that is paused keeps its turn. */
const READS_AT_ONCE = 16;
/** No sign-in or form is larger, so none waits behind a shared address. */
const SMALL_BODY_BYTES = 16 * 1024;

function senderOf({ account, headers, ip, routeOptions }: FastifyRequest) {
  if (!routeOptions.config.public) return account.id;
  const mayBeLarge =
    headers['content-encoding'] ||
    headers['transfer-encoding'] ||
    Number(headers['content-length']) > SMALL_BODY_BYTES;
  return mayBeLarge ? ip : undefined;
}

const hungUp = () =>
  new HttpError(400, 'invalid_request', 'The connection was closed');

/**
 * Lets each account have a few requests to a route under way. The rest wait
 * with their bodies unread, so a thousand cost no more memory than a few.
 */
export function shareFairly(scope: Api) {
  const handling = new WeakMap<FastifyRequest, Promise<unknown>>();
  const markAnswered = new WeakMap<FastifyRequest, () => void>();
  const closed = new WeakSet<FastifyRequest>();

  // A handler that returns its reply never settles if the client has hung up.
  scope.addHook('onSend', (request, _reply, _payload, proceed) => {
    markAnswered.get(request)?.();
    proceed();
  });

  scope.addHook('onRoute', (route) => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    const inTurn = queuesByKey(isRead ? READS_AT_ONCE : WRITES_AT_ONCE);
    const oneByOne = queuesByKey(1);
    const { handler, onRequest = [] } = route;

    route.onRequest = [
      ...[onRequest].flat(),
      (request, reply, proceed) => {
        const sender = senderOf(request);
        if (!sender) return proceed();
        const over = finished(reply.raw)
          .catch(() => undefined)
          .then(() => closed.add(request));
        inTurn(sender, async () => {
          // Other accounts' requests come in between two of one account's.
          await oneByOne(sender, () => setImmediate());
          proceed(closed.has(request) ? hungUp() : undefined);
          await over;
          // Hanging up must not free the turn of work that goes on.
          await handling.get(request);
        }).catch(proceed);
      },
    ];

    route.handler = async function (request, reply) {
      if (closed.has(request)) throw hungUp();
      const sent = new Promise<void>((done) => markAnswered.set(request, done));
      const answer = Promise.resolve(handler.call(this, request, reply));
      handling.set(request, Promise.race([sent, Promise.allSettled([answer])]));
      return answer;
    };
  });
}
