import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { serverForTest, storageForTest } from '../testing/forTest';

const SCRIPT = `index-${'0f'.repeat(16)}.js`;
const PAGE = '<!doctype html><title>Reef</title>';
const html = { accept: 'text/html' };

async function serverWithApp(env = {}) {
  const { folder } = await storageForTest({ embedded: true });
  const WEB_DIR = join(folder, 'web');
  mkdirSync(WEB_DIR);
  writeFileSync(join(WEB_DIR, 'index.html'), PAGE);
  writeFileSync(join(WEB_DIR, SCRIPT), 'void 0;'.repeat(1000));
  return serverForTest({ env: { WEB_DIR, ...env } });
}

test("every screen's address gets the page, and anything else an error", async () => {
  const server = await serverWithApp();
  for (const path of ['/', '/tanks/7/chart?days=30']) {
    const { status, body, headers } = await server.get(path, html);
    expect([status, body]).toEqual([200, PAGE]);
    expect(headers.get('cache-control')).toBe('no-cache');
  }
  const missing = await server.get('/missing.js');
  expect([missing.status, missing.body.error.code]).toEqual([404, 'not_found']);
  expect((await server.get('/sync/pull', html)).status).toBe(401);
});

test('hashed files are compressed and kept, and answers of the API never', async () => {
  const server = await serverWithApp();
  const { headers } = await server.get(`/${SCRIPT}`);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await server.get('/health')).headers.get('cache-control')).toBe(
    'no-store',
  );
});

test('plain http is forced to https only when the public address is https', async () => {
  const server = await serverWithApp();
  const { headers } = await server.get('/', html);
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self'",
  );
  expect(headers.get('content-security-policy')).not.toContain('upgrade');
  expect(headers.has('strict-transport-security')).toBe(false);
  await server.restart({ PUBLIC_URL: 'https://reef.example.com' });
  expect((await server.get('/')).headers.has('strict-transport-security')).toBe(
    true,
  );
});
