import { findAccount } from '../accounts/accounts';
import { listen } from '../app/listen';
import { closeContext, openContext } from '../app/openContext';
import { SUBJECTS } from '../app/subjects';
import { readConfig } from '../config/config';
import { demoConfig, seedDemo } from '../demo/demo';
import { jobsOf, runIfDue } from '../jobs/jobs';
import { httpClient, signUpAt } from './client';
import { createStorage } from './storage';

/**
 * The real server in this process, on a loopback port with empty storage.
 * Timed jobs run only through `runJobs`. Pass one server's `env` to another to
 * have both on one database.
 */
export async function startTestServer({
  env: extraEnv = {},
  demo = false,
  embedded = false,
  subjects = SUBJECTS,
} = {}) {
  const storage = await createStorage({ embedded: embedded || demo });
  const env: Record<string, string> = { ...storage.env, ...extraEnv };
  let offset = 0;
  const now = () => Date.now() + offset;

  async function start() {
    const config = demo ? demoConfig(env, env.DATA_DIR) : readConfig(env);
    const context = await openContext(config, subjects, now);
    if (demo) await seedDemo(context);
    return { context, ...(await listen(context)) };
  }
  async function stop() {
    const closed = server.api.close();
    server.api.server.closeAllConnections();
    await closed;
    await closeContext(server.context);
  }

  const server = {
    ...(await start().catch(async (error) => {
      await storage.remove();
      throw error;
    })),
    ...httpClient(() => server.url),
    env,
    now,
    advanceClock: (ms: number) => void (offset += ms),
    async runJobs() {
      for (const job of jobsOf(server.context))
        await runIfDue(server.context, job);
    },
    async signUp(email?: string) {
      const user = await signUpAt(() => server.url, { email });
      const account = await findAccount(server.context, { id: user.id });
      return { ...user, account };
    },
    /** Same storage, new port, and any changed settings. */
    async restart(changedEnv = {}) {
      await stop();
      Object.assign(env, changedEnv);
      Object.assign(server, await start());
    },
    async close() {
      await stop();
      await storage.remove();
    },
  };
  return server;
}
