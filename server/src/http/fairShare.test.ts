import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { SUBJECTS } from '../app/subjects';
import { serverForTest } from '../testing/forTest';

/** A route that answers only when told to, and notes who reached it. */
async function withSlowRoute() {
  const arrived = [];
  const started = [];
  const routes = (api) =>
    void api.post(
      '/slow',
      { onRequest: async (incoming) => void arrived.push(incoming) },
      ({ account }) =>
        new Promise((finish) => started.push({ by: account.id, finish })),
    );
  const server = await serverForTest({
    subjects: [...SUBJECTS, { name: 'slow', routes }],
  });
  const [busy, other] = [await server.signUp(), await server.signUp()];
  const until = (list, length) =>
    vi.waitFor(() => expect(list).toHaveLength(length), 50_000);
  return { server, busy, other, arrived, started, until };
}

test("an account's third request waits, and another account's does not", async () => {
  const { busy, other, arrived, started, until } = await withSlowRoute();
  const replies = [1, 2, 3].map(() => busy.post('/slow'));
  await until(arrived, 3);
  replies.push(other.post('/slow'));
  await until(started, 3);
  expect(started.map(({ by }) => by)).toEqual([busy.id, busy.id, other.id]);
  expect((await busy.get('/account')).status).toBe(200);

  started[0].finish({});
  await until(started, 4);
  for (const { finish } of started) finish({});
  for (const reply of replies) expect((await reply).status).toBe(200);
});

test('hanging up keeps a turn until its work ends, and then frees it', async () => {
  const { server, busy, other, arrived, started, until } =
    await withSlowRoute();
  const headers = { authorization: `Bearer ${busy.session.accessToken}` };
  const senders = [1, 2, 3].map(() =>
    request(`${server.url}/slow`, { method: 'POST', headers })
      .on('error', () => {})
      .end(),
  );
  await until(arrived, 3);
  await until(started, 2);
  const closed = arrived.map(({ socket }) => once(socket, 'close'));
  for (const sender of senders) sender.destroy();
  await Promise.allSettled(closed);

  const replies = [busy.post('/slow')];
  await until(arrived, 4);
  replies.push(other.post('/slow'));
  await until(started, 3);
  expect(started[2].by).toBe(other.id);

  for (const { finish } of started) finish({});
  await until(started, 4);
  started[3].finish({});
  for (const reply of replies) expect((await reply).status).toBe(200);
});

test('past 200 waiting requests, the next is refused at once', async () => {
  const { busy } = await withSlowRoute();
  const replies = Array.from({ length: 203 }, () => busy.post('/slow'));
  const first = await Promise.any(replies);
  expect([first.status, first.headers.get('retry-after')]).toEqual([429, '5']);
});
