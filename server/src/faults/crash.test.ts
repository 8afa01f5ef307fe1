import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { edited, manyReadings, tankChange } from '../testing/changes';
import { buildCommandLine } from '../testing/commandLine';
import { storageForTest } from '../testing/forTest';

let cli;
beforeAll(() => void (cli = buildCommandLine()));
afterAll(() => cli.remove());

test(
  'killed during pushes 20 times, it loses no acknowledged write',
  { timeout: 300_000 },
  async () => {
    const { env } = await storageForTest();
    let server = await cli.serve(env);
    const user = await server.signUp();
    const tank = tankChange();
    await user.push(tank);
    const acknowledged = new Map();

    /** Each push adds readings and edits the last ones, which reseals pages. */
    async function pushUntilCutOff(device, onAnswer) {
      for (let previous = []; ;) {
        const fresh = manyReadings(tank.id, 100);
        const changes = [
          ...fresh,
          ...previous.slice(0, 20).map((item) => edited(item)),
        ];
        const reply = await device
          .post('/sync/push', { changes })
          .catch(() => undefined);
        if (!reply) return;
        expect(reply.status).toBe(200);
        for (const { id, updatedAt } of changes)
          acknowledged.set(id, updatedAt);
        previous = fresh;
        onAnswer();
      }
    }

    for (let kill = 0; kill < 20; kill += 1) {
      let pushers;
      await new Promise((answered) => {
        pushers = [1, 2, 3].map(() =>
          pushUntilCutOff(user.at(server), answered),
        );
      });
      await setTimeout(kill * 3);
      await server.stop('SIGKILL');
      await Promise.all(pushers);
      server = await cli.serve(env);
    }

    const { changes } = await user.at(server).pull();
    await server.stop();
    const stored = new Map(changes.map(({ id, updatedAt }) => [id, updatedAt]));
    expect(acknowledged.size).toBeGreaterThanOrEqual(2000);
    expect(
      [...acknowledged].filter(([id, at]) => !(stored.get(id) >= at)),
    ).toEqual([]);
    // No record twice, and no push in part.
    expect(stored.size).toBe(changes.length);
    expect(changes.length % 100).toBe(1);
  },
);
