import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { LIMITS } from '@reef/core/limits';
import {
  pullReplySchema,
  pushReplySchema,
  pushSchema,
} from '@reef/core/sync/protocol';
import { MINUTE } from '@reef/core/time/zoned';
import type { Subject } from '../app/context';
import { emptyWriteAheadLog } from '../db/sqlite';
import { resumeSweeps, sweepAccount } from '../records/sweeps';
import { recordMigrations } from '../records/tables';
import { pull } from './pull';
import { push } from './push';

/** Skips the reply schema, which would check every record a second time. */
const sendJson = (reply: FastifyReply, json: string | Buffer) =>
  reply.type('application/json; charset=utf-8').send(json);

export const syncSubject: Subject = {
  name: 'sync',
  migrations: recordMigrations,
  jobs: [
    { name: 'resume sweeps', everyMs: MINUTE, run: resumeSweeps },
    {
      name: 'erase replaced pages',
      everyMs: 10 * MINUTE,
      async run({ config, db }) {
        if (!config.databaseUrl) await emptyWriteAheadLog(db);
      },
    },
  ],
  routes(api, context) {
    api.post(
      '/sync/push',
      {
        bodyLimit: LIMITS.pushBytes,
        schema: {
          summary: 'Send queued changes',
          body: pushSchema,
          response: { 200: pushReplySchema },
        },
      },
      async ({ account, body }, reply) => {
        const answer = await push(context, account, body);
        return sendJson(reply, JSON.stringify(answer));
      },
    );
    api.get(
      '/sync/pull',
      {
        schema: {
          summary: 'Get the next page of changes',
          querystring: z.object({ since: z.string().optional() }),
          response: { 200: pullReplySchema },
        },
      },
      async ({ account, query }, reply) =>
        sendJson(reply, await pull(context, account, query.since)),
    );
  },
  onAccountWiped: sweepAccount,
};
