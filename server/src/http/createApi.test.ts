import { expect, test } from 'vitest';
import { serverForTest } from '../testing/forTest';

test('a request that is labelled JSON needs a body only if its route does', async () => {
  const user = await (await serverForTest()).signUp();
  const post = (path) =>
    user.post(path, undefined, { 'content-type': 'application/json' });
  expect((await post('/summaries/preview')).status).toBe(200);
  expect((await post('/sync/push')).status).toBe(400);
});
