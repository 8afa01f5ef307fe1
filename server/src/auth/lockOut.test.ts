import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE } from '@reef/core/time/zoned';
import { createLink } from '../mail/links';
import { serverForTest } from '../testing/forTest';
import { countAttempt } from './rateLimit';

const from = (address) => ({ 'x-forwarded-for': address });

async function setUp(options?) {
  const server = await serverForTest(options);
  const { email, password, ...user } = await server.signUp();
  const login = async (fields = {}, headers?) =>
    (await server.post('/auth/login', { email, password, ...fields }, headers))
      .status;
  async function guess(count, headersOf = (_index) => ({}), fields = {}) {
    for (let index = 0; index < count; index++)
      await login({ password: 'a guess', ...fields }, headersOf(index));
  }
  return { server, user, login, guess };
}

/** Spares the test hundreds of password hashes. */
async function useUp(server, key, count) {
  for (let used = 0; used < count; used++)
    await countAttempt(server.context, {
      key,
      max: count,
      windowMs: 15 * MINUTE,
    });
}

test('behind a proxy that hides addresses, a known device still gets in', async () => {
  const { login, guess } = await setUp();
  const deviceId = randomUUID();
  await login({ deviceId });
  await guess(10);
  expect(await login()).toBe(429);
  expect(await login({ deviceId: randomUUID() })).toBe(429);
  expect(await login({ deviceId })).toBe(200);
});

test('a device becomes known by a refresh too, and its own guesses run out', async () => {
  const { server, user, login, guess } = await setUp();
  const deviceId = randomUUID();
  await server.post('/auth/refresh', { ...user.session, deviceId });
  await guess(10, undefined, { deviceId });
  expect(await login({ deviceId })).toBe(429);
  expect(await login()).toBe(200);
});

test('a device is known only to the account that it signed in to', async () => {
  const { server, login, guess } = await setUp();
  const { email } = await server.signUp();
  const deviceId = randomUUID();
  expect(await login({ email, deviceId })).toBe(200);
  await guess(10);
  expect(await login({ deviceId })).toBe(429);
});

test('a known address gets in after guesses from thirty others', async () => {
  const { login, guess } = await setUp();
  await login({}, from('203.0.113.7'));
  await guess(30, (index) => from(`198.51.100.${index}`));
  expect(await login({}, from('203.0.113.8'))).toBe(429);
  expect(await login({}, from('203.0.113.7'))).toBe(200);
});

test('twenty addresses are remembered, and they push out no device', async () => {
  const { server, login } = await setUp();
  await login({ deviceId: randomUUID() });
  for (let index = 0; index < 22; index++)
    await login({}, from(`203.0.113.${index}`));
  const rows = await server.context.db
    .selectFrom('knownSources')
    .select('kind')
    .execute();
  expect(rows.map(({ kind }) => kind).sort()).toEqual([
    'device',
    ...Array(20).fill('network'),
  ]);
});

test('the browser that used a reset link gets in while the guessing goes on', async () => {
  const { server, user, login, guess } = await setUp();
  const link = await createLink(server.context, user.account, 'reset');
  const password = 'a brand new password';
  const done = await server.post(
    link.slice(server.url.length),
    new URLSearchParams({ password }),
  );
  await guess(10);
  expect(await login({ password })).toBe(429);
  const cookie = done.headers.get('set-cookie').split(';')[0];
  expect(await login({ password }, { cookie })).toBe(200);
});

test('password spraying has a ceiling, whatever addresses it shows', async () => {
  const { server, login } = await setUp();
  const deviceId = randomUUID();
  await login({ deviceId });
  await useUp(server, 'sign-in from anywhere', 999);
  expect(await login({ email: 'a@example.com' })).toBe(401);
  expect(await login({ email: 'b@example.com' })).toBe(429);
  expect(await login({ email: 'c@example.com' }, from('203.0.113.1'))).toBe(
    429,
  );
  expect(await login({ deviceId })).toBe(200);
});

test('sign-ups have a ceiling without a forwarded address', async () => {
  const { server } = await setUp();
  await useUp(server, 'sign-up from anywhere', 498);
  await server.signUp();
  await expect(server.signUp()).rejects.toThrow('too_many_attempts');
  server.advanceClock(15 * MINUTE);
  await server.signUp();
});

test('SIGNUPS=closed refuses new accounts, says so, and lets the others in', async () => {
  const { server, login } = await setUp();
  expect((await server.get('/health')).body.signUpsClosed).toBe(false);
  await server.restart({ SIGNUPS: 'closed' });
  expect((await server.get('/health')).body.signUpsClosed).toBe(true);
  await expect(server.signUp()).rejects.toThrow('signups_closed');
  expect(await login()).toBe(200);
  await expect(serverForTest({ env: { SIGNUPS: 'no' } })).rejects.toThrow(
    'SIGNUPS: Must be open or closed',
  );
});
