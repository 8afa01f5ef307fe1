import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import {
  sessionSchema,
  signInSchema,
  signUpSchema,
  type Session,
} from '@reef/core/account/contract';
import { describeUser } from '../accounts/user';
import type { Api, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { issueAccessToken } from './accessTokens';
import {
  closeSession,
  findSessionAccount,
  openSession,
  rotateSession,
  SESSION_MS,
  sessionIdOf,
} from './sessions';
import { signIn, signUp } from './signIn';

const COOKIE = 'reef_session';
const config = { public: true };
const response = { 200: sessionSchema };
const tokenBody = z
  .object({ refreshToken: z.string().max(200).optional() })
  .nullish();

const sessionEnded = () =>
  new HttpError(401, 'session_ended', 'Your session has ended. Sign in again');

/** The cookie wins for its own session, since another tab may have rotated it. */
function presentedToken(request: FastifyRequest, fromBody?: string) {
  const cookie = request.cookies[COOKIE];
  const remembered =
    !!cookie && (!fromBody || sessionIdOf(fromBody) === sessionIdOf(cookie));
  return { token: (remembered ? cookie : fromBody) ?? '', remembered };
}

export function authRoutes(api: Api, context: Context) {
  const cookieOptions = ({ request }: FastifyReply) =>
    ({
      path: '/auth',
      httpOnly: true,
      sameSite: 'strict',
      secure:
        request.protocol === 'https' ||
        context.config.publicUrl.startsWith('https:'),
    }) as const;

  async function answer(
    reply: FastifyReply,
    refreshToken: string,
    remember?: boolean,
  ): Promise<Session> {
    const sessionId = sessionIdOf(refreshToken);
    const account = await findSessionAccount(context, sessionId);
    if (!account) throw sessionEnded();
    if (remember) {
      reply.setCookie(COOKIE, refreshToken, {
        ...cookieOptions(reply),
        maxAge: SESSION_MS / 1000,
      });
    }
    return {
      accessToken: await issueAccessToken(context, account, sessionId),
      refreshToken,
      storeKey: account.key.derive('browser store').toString('base64'),
      user: await describeUser(context, account),
    };
  }

  for (const [url, summary, body, enter] of [
    ['/auth/signup', 'Create an account', signUpSchema, signUp],
    ['/auth/login', 'Sign in', signInSchema, signIn],
  ] as const) {
    api.post(
      url,
      { config, schema: { summary, body, response } },
      async (request, reply) => {
        const account = await enter(context, request.body, request.ip);
        const { remember } = request.body;
        // Or a reload would bring back whoever this browser remembered before.
        if (!remember && request.cookies[COOKIE]) {
          reply.clearCookie(COOKIE, cookieOptions(reply));
        }
        return answer(reply, await openSession(context, account), remember);
      },
    );
  }

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Trade a refresh token, or the cookie, for new tokens',
        body: tokenBody,
        response,
      },
    },
    async (request, reply) => {
      const { token, remembered } = presentedToken(
        request,
        request.body?.refreshToken,
      );
      const next = await rotateSession(context, token);
      if (!next) throw sessionEnded();
      return answer(reply, next, remembered);
    },
  );

  api.post(
    '/auth/logout',
    { config, schema: { summary: 'End a session', body: tokenBody } },
    async (request, reply) => {
      const { token, remembered } = presentedToken(
        request,
        request.body?.refreshToken,
      );
      await closeSession(context, token);
      if (remembered) reply.clearCookie(COOKIE, cookieOptions(reply));
      return reply.code(204).send();
    },
  );
}
