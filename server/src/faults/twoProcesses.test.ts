import { afterAll, beforeAll, expect, test } from 'vitest';
import { edited, manyReadings, tankChange } from '../testing/changes';
import { buildCommandLine } from '../testing/commandLine';
import { storageForTest } from '../testing/forTest';

let cli;
beforeAll(() => void (cli = buildCommandLine()));
afterAll(() => cli.remove());

test('two processes on one database skip no change in a pull', async () => {
  // They also start together, on an empty database and with no key yet.
  const env = { ...(await storageForTest()).env, MASTER_KEY: '' };
  const servers = await Promise.all([cli.serve(env), cli.serve(env)]);
  const user = await servers[0].signUp();
  const tank = tankChange();
  const sent = new Map();

  async function write(device) {
    let previous = [];
    for (let turn = 0; turn < 25; turn += 1) {
      // Small pushes overtake large ones, unless the lock orders them.
      const fresh = manyReadings(tank.id, turn % 5 ? 2 : 200);
      const changes = [...fresh, ...previous.map((item) => edited(item))];
      await device.push(changes);
      for (const item of changes) sent.set(item.id, item);
      previous = fresh.slice(0, 1);
    }
  }
  let writing = true;
  const writers = Promise.all(
    [0, 1, 0, 1, 0, 1].map((index) => write(user.at(servers[index]))),
  ).finally(() => (writing = false));

  const received = new Map();
  for (let cursor = '', turn = 0, last = false; !last; turn += 1) {
    last = !writing;
    const page = await user.at(servers[turn % 2]).pull(cursor);
    for (const item of page.changes) received.set(item.id, item);
    cursor = page.cursor;
  }
  await writers;
  await Promise.all(servers.map((server) => server.stop()));
  expect(sent.size).toBe(6 * (5 * 200 + 20 * 2));
  expect(
    [...sent.values()].filter(
      ({ id, updatedAt }) => received.get(id)?.updatedAt !== updatedAt,
    ),
  ).toEqual([]);
});
