import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { HOUR, MINUTE } from '@reef/core/time/zoned';
import type { Api, Context } from '../app/context';
import { authenticate } from '../auth/accessTokens';
import { readBodies } from './bodies';
import { sendError } from './errors';
import { shareFairly } from './fairShare';
import { securityHeaders, serveWebApp } from './webApp';

/** `prepare` sees the server before it has routes, to list or describe them. */
export async function createApi(
  context: Context,
  prepare?: (api: Api) => unknown,
): Promise<Api> {
  const { config } = context;
  const api = Fastify({
    loggerInstance: context.log,
    trustProxy: config.trustProxy,
    // Long enough for the largest video on a slow line.
    requestTimeout: HOUR,
    // A device that vanished in mid-request gives its turn back.
    connectionTimeout: 5 * MINUTE,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.decorate('context', context);
  api.decorateRequest('account');
  readBodies(api);
  await prepare?.(api);
  await api.register(helmet, securityHeaders(config.publicUrl));
  await api.register(cookie);
  await api.register(compress, { encodings: ['gzip', 'identity'] });

  for (const subject of context.subjects) {
    await api.register(async (scope: Api) => {
      scope.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (request.routeOptions.config.public) return;
        request.account = await authenticate(
          context,
          request.headers.authorization,
        );
      });
      shareFairly(scope);
      await subject.routes?.(scope, context);
    });
  }
  await serveWebApp(api, config.webDir);
  return api;
}
