import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';
import type { Config } from '../config/config';

/** A browser that reloads or closes a tab cuts its requests off. */
function isHangUp(logged: unknown) {
  const { err = logged } = Object(logged) as { err?: unknown };
  return err instanceof Error && /^premature close$/i.test(err.message);
}

export const createLog = (config: Config): FastifyBaseLogger =>
  pino(
    {
      level: config.logLevel,
      hooks: {
        logMethod(args, write) {
          if (!isHangUp(args[0])) write.apply(this, args);
        },
      },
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
