import { expect, test } from 'vitest';
import { serverForTest } from '../testing/forTest';
import { describeApi } from './describeApi';

test('every route is described, and refuses strangers unless it says it is public', async () => {
  const server = await serverForTest();
  const { paths } = await describeApi(server.context);
  expect(paths['/sync/push'].post.requestBody).toBeDefined();
  expect(paths['/auth/login'].post.security).toEqual([]);
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { summary, security }] of Object.entries(operations)) {
      expect(summary, `${method} ${path}`).toBeTruthy();
      if (security) continue;
      const { status } = await server.send(
        method.toUpperCase(),
        path.replace(/[{}]/g, ''),
      );
      expect(status, `${method} ${path}`).toBe(401);
    }
  }
});
