import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { apiErrorSchema } from '@reef/core/sync/protocol';

export const errorReplySchema = z.object({ error: apiErrorSchema });

/** Thrown anywhere under a route, it answers `{error: {code, message}}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** From the file system, SQLite and PostgreSQL. */
const NO_SPACE = new Set(['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', '53100']);

function explain(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation?.[0]) {
    const { instancePath, message } = error.validation[0];
    const field = instancePath.slice(1).replaceAll('/', '.');
    const place = field || error.validationContext;
    return new HttpError(400, 'invalid_request', `${place}: ${message}`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit =
      kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    const message = `This request is over the limit of ${limit}`;
    return new HttpError(413, 'too_large', message);
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'too_large' : 'invalid_request';
    return new HttpError(error.statusCode, code, error.message);
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  if (NO_SPACE.has(error.code) || /^SQLITE_IOERR/.test(error.code)) {
    return new HttpError(
      507,
      'storage_full',
      "The server's disk is full or can't be written, so this was not saved",
    );
  }
  return new HttpError(500, 'internal', 'The server failed. Try again later');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, headers } = explain(error, request);
  // Closing on a client that is still sending would hide the answer from it.
  request.raw.unpipe().resume();
  return reply
    .removeHeader('connection')
    .code(status)
    .headers(headers)
    .type('application/json')
    .send(JSON.stringify({ error: { code, message } }));
}
