import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import {
  deviceIdSchema,
  sessionEndSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  type Session,
} from '@reef/core/account/contract';
import { recordId } from '@reef/core/records/fields';
import { describeUser } from '../accounts/user';
import type { Api, Context } from '../app/context';
import { errorReplySchema, HttpError } from '../http/errors';
import { issueAccessToken } from './accessTokens';
import { cookieOptions } from './cookies';
import { rememberSource, type Source, sourceOf } from './knownSources';
import { explainSessionEnd } from './sessionEnd';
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
const refusalSchema = errorReplySchema.extend({
  ended: sessionEndSchema.optional(),
});
const tokenSchema = z.object({ refreshToken: z.string().max(200).optional() });

const SESSION_ENDED = {
  code: 'session_ended',
  message: 'Your session has ended. Sign in again',
};

/** The cookie wins for its own session, since another tab may have rotated it. */
function presentedToken(request: FastifyRequest, fromBody?: string) {
  const cookie = request.cookies[COOKIE];
  const remembered =
    !!cookie && (!fromBody || sessionIdOf(fromBody) === sessionIdOf(cookie));
  return { token: (remembered ? cookie : fromBody) ?? '', remembered };
}

export function authRoutes(api: Api, context: Context) {
  const clearCookie = (reply: FastifyReply) =>
    reply.clearCookie(COOKIE, cookieOptions(context, reply));

  async function answer(
    reply: FastifyReply,
    refreshToken: string,
    source: Source,
    remember?: boolean,
  ): Promise<Session> {
    const sessionId = sessionIdOf(refreshToken);
    const account = await findSessionAccount(context, sessionId);
    if (!account)
      throw new HttpError(401, SESSION_ENDED.code, SESSION_ENDED.message);
    await rememberSource(context, account, source);
    if (remember) {
      reply.setCookie(COOKIE, refreshToken, {
        ...cookieOptions(context, reply),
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
        const { remember, deviceId } = request.body;
        const source = sourceOf(request, deviceId);
        const account = await enter(context, request.body, source);
        // Or a reload would bring back whoever this browser remembered before.
        if (!remember && request.cookies[COOKIE]) clearCookie(reply);
        return answer(
          reply,
          await openSession(context, account),
          source,
          remember,
        );
      },
    );
  }

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Trade a refresh token, or the cookie, for new tokens',
        body: tokenSchema.extend({ deviceId: deviceIdSchema }).nullish(),
        response: { ...response, 401: refusalSchema },
      },
    },
    async (request, reply) => {
      const { token, remembered } = presentedToken(
        request,
        request.body?.refreshToken,
      );
      const next = await rotateSession(context, token);
      const source = sourceOf(request, request.body?.deviceId);
      if (next) return answer(reply, next, source, remembered);
      const ended = await explainSessionEnd(context, sessionIdOf(token));
      return reply.code(401).send({ error: SESSION_ENDED, ended });
    },
  );

  api.post(
    '/auth/logout',
    {
      config,
      schema: {
        summary: 'End a session',
        body: tokenSchema.extend({ userId: recordId.optional() }).nullish(),
      },
    },
    async (request, reply) => {
      const { refreshToken = '', userId } = request.body ?? {};
      const cookie = request.cookies[COOKIE] ?? '';
      // Another tab may have put a different account's cookie in place.
      const owner = await findSessionAccount(context, sessionIdOf(cookie));
      const endsCookie =
        userId && owner
          ? owner.id === userId
          : presentedToken(request, refreshToken).remembered;
      await closeSession(context, refreshToken);
      if (endsCookie) {
        await closeSession(context, cookie);
        clearCookie(reply);
      }
      return reply.code(204).send();
    },
  );
}
