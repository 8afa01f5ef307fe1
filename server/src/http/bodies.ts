import { promisify } from 'node:util';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../app/context';
import { parseInPieces } from './parseInPieces';

/** The longest that comes without a sign-in is a notification from Apple. */
const PUBLIC_BODY_BYTES = 128 * 1024;

export function readBodies(api: Api) {
  // Many clients label every request as JSON, also one without a body.
  api.addHook('onRequest', async ({ headers }) => {
    const hasBody =
      Number(headers['content-length']) || headers['transfer-encoding'];
    if (!hasBody) delete headers['content-type'];
  });
  api.addHook('onRoute', (route) => {
    if (route.config?.public) route.bodyLimit ??= PUBLIC_BODY_BYTES;
  });
  // One odd key must not fail the other changes of a push.
  const parse = promisify(api.getDefaultJsonParser('remove', 'remove'));
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request: FastifyRequest, body: string) =>
      parseInPieces(body, (piece) => parse(request, piece)),
  );
}
