import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';
import type { Config } from '../config/config';

export const createLog = (config: Config): FastifyBaseLogger =>
  pino(
    {
      level: config.logLevel,
      serializers: {
        // Drivers attach rows and requests to errors, and links hold tokens.
        err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({
          name,
          code,
          message,
          stack,
        }),
        req: (request) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
    },
    process.stderr,
  );
