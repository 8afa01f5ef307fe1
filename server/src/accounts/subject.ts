import {
  serverInfoSchema,
  userSchema,
  type ServerInfo,
} from '@reef/core/account/contract';
import type { Context, Subject } from '../app/context';
import { accountMigrations } from './tables';
import { describeUser } from './user';

const describeServer = (context: Context): ServerInfo =>
  Object.assign(
    { demo: context.config.demo, sendsMail: false },
    ...context.subjects.map((subject) => subject.describeServer?.(context)),
  );

export const accountsSubject: Subject = {
  name: 'accounts',
  migrations: accountMigrations,
  routes(api, context) {
    api.get(
      '/health',
      {
        config: { public: true },
        schema: {
          summary: 'Check that the server is up, and what it offers',
          response: { 200: serverInfoSchema },
        },
      },
      async () => describeServer(context),
    );
    api.get(
      '/account',
      {
        schema: {
          summary: 'Get the signed-in user',
          response: { 200: userSchema },
        },
      },
      (request) => describeUser(context, request.account),
    );
  },
};
