import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Api } from '../app/context';
import { HttpError } from './errors';

const SELF = "'self'";
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export const securityHeaders = (publicUrl: string): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      workerSrc: [SELF, 'blob:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: publicUrl.startsWith('https:') && {
    includeSubDomains: false,
  },
});

/** Serves the built app, and its page at every address that a browser opens. */
export async function serveWebApp(api: Api, webDir: string) {
  const built = existsSync(join(webDir, 'index.html'));
  if (built) {
    await api.register(fastifyStatic, {
      root: webDir,
      cacheControl: false,
      acceptRanges: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path.slice(webDir.length))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
  }
  api.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      request.headers.accept?.includes('text/html');
    if (wantsPage && built) return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', 'Nothing is at this address');
  });
}
