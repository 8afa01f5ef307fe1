import {
  accessSchema,
  linkChangeSchema,
  newLinkSchema,
  refreshResultSchema,
  sensorSchema,
} from '@reef/core/controllers/contract';
import { recordId } from '@reef/core/records/fields';
import { MINUTE } from '@reef/core/time/zoned';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api, Context } from '../app/context';
import { spendAttempt } from '../auth/rateLimit';
import { requirePremium } from '../premium/gate';
import { addLink, changeLink, listSensors, removeLink } from './editing';
import { linksOf, loadLink } from './links';
import { refreshLink } from './refresh';

const params = z.object({ id: recordId.toLowerCase() });
const sensorsReply = { 200: z.object({ sensors: z.array(sensorSchema) }) };

export function controllerRoutes(api: Api, context: Context) {
  // These routes make the server call out, so one account can't do it freely.
  const onRequest = [
    requirePremium('controllerImport'),
    ({ account }: FastifyRequest) =>
      spendAttempt(context, {
        key: `controller visits ${account.id}`,
        max: 150,
        windowMs: 15 * MINUTE,
      }),
  ];

  api.post(
    '/controllers/sensors',
    {
      onRequest,
      schema: {
        summary:
          "Try an address and credentials, and list the controller's sensors",
        body: accessSchema,
        response: sensorsReply,
      },
    },
    async ({ body }) => ({ sensors: await listSensors(context, body) }),
  );

  api.post(
    '/controllers',
    {
      onRequest,
      schema: {
        summary: 'Link a controller to a tank, and read its history',
        body: newLinkSchema,
        response: { 200: refreshResultSchema.extend({ id: recordId }) },
      },
    },
    ({ account, body }) => addLink(context, account, body),
  );

  api.get(
    '/controllers/:id/sensors',
    {
      onRequest,
      schema: {
        summary: "List a linked controller's sensors",
        params,
        response: sensorsReply,
      },
    },
    async ({ account, params: { id } }) => {
      const { access, session } = (await loadLink(context, account, id))
        .secrets;
      return { sensors: await listSensors(context, access, session) };
    },
  );

  api.patch(
    '/controllers/:id',
    {
      onRequest,
      schema: {
        summary: "Change a link's name, interval, sensors or credentials",
        params,
        body: linkChangeSchema,
        response: { 200: refreshResultSchema },
      },
    },
    ({ account, params: { id }, body }) =>
      changeLink(context, account, id, body),
  );

  api.post(
    '/controllers/:id/refresh',
    {
      onRequest,
      schema: {
        summary: "Read a controller's new values now",
        params,
        response: { 200: refreshResultSchema },
      },
    },
    ({ account, params: { id } }) => refreshLink(context, account, id),
  );

  api.post(
    '/controllers/refresh',
    {
      onRequest,
      schema: {
        summary: 'Read every controller that is not expired',
        response: { 200: z.object({ results: z.array(refreshResultSchema) }) },
      },
    },
    async ({ account }) => {
      const refreshes = (await linksOf(context, account))
        .filter(({ dueAt }) => dueAt !== null)
        .map(({ id }) => refreshLink(context, account, id));
      return { results: await Promise.all(refreshes) };
    },
  );

  api.delete(
    '/controllers/:id',
    {
      schema: { summary: 'Remove a link and its credentials', params },
    },
    async ({ account, params: { id } }, reply) => {
      await removeLink(context, account, id);
      return reply.code(204).send();
    },
  );
}
