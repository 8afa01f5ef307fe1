import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { DAY, MINUTE } from '@reef/core/time/zoned';
import { setPassword } from '../accounts/passwords';
import { change } from '../testing/changes';
import { startTestServer } from '../testing/testServer';
import { revokeSessions } from './sessions';

let server, user;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (user = await server.signUp()));

const login = (fields = {}, headers?) =>
  server.post(
    '/auth/login',
    { email: user.email, password: user.password, ...fields },
    headers,
  );
const refresh = (refreshToken, headers?) =>
  server.post('/auth/refresh', { refreshToken }, headers);
const cookieOf = (reply) => ({
  cookie: reply.headers.get('set-cookie').split(';')[0],
});

describe('signing up and in', () => {
  test('both give the same user and store key, however the address is typed', async () => {
    const { body } = await login({ email: ` ${user.email.toUpperCase()} ` });
    expect(body.user).toEqual(user.session.user);
    expect(body.user).toMatchObject({
      email: user.email,
      premium: false,
      premiumPurchasedAt: null,
    });
    expect(body.storeKey).toBe(user.session.storeKey);
    expect(Buffer.from(body.storeKey, 'base64')).toHaveLength(32);
    expect((await server.signUp()).session.storeKey).not.toBe(body.storeKey);
  });

  test('an address has one account, even when asked for twice at once', async () => {
    const body = { email: 'twice@example.com', password: user.password };
    const replies = await Promise.all(
      [1, 2].map(() => server.post('/auth/signup', body)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('bad input is answered with the field and the rule', async () => {
    const reply = await server.post('/auth/signup', {
      email: 'a@example.com',
      password: 'short',
    });
    expect(reply.status).toBe(400);
    expect(reply.body).toEqual({
      error: {
        code: 'invalid_request',
        message: 'password: Use at least 8 characters',
      },
    });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await login({ password: 'not the password' });
    expect(wrong.status).toBe(401);
    expect((await login({ email: 'nobody@example.com' })).body).toEqual(
      wrong.body,
    );
  });

  test('a password is kept as Argon2id, and can be replaced', async () => {
    await setPassword(server.context, user.account, 'a new password');
    const row = await server.context.db
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect((await login()).status).toBe(401);
    expect((await login({ password: 'a new password' })).status).toBe(200);
  });

  test('the user shows the synced settings', async () => {
    const settings = { unitSystem: 'imperial', summaryFrequency: 'weekly' };
    await user.push(change('settings', settings));
    expect((await user.get('/account')).body).toMatchObject(settings);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    server.advanceClock(14 * MINUTE);
    expect((await user.get('/account')).status).toBe(200);
    server.advanceClock(MINUTE);
    expect((await user.get('/account')).status).toBe(401);
  });

  test('a refresh whose reply was lost can be repeated, days later', async () => {
    const first = user.session.refreshToken;
    const lost = await refresh(first);
    server.advanceClock(9 * DAY);
    const second = (await refresh(first)).body.refreshToken;
    expect(second).not.toBe(first);
    expect(second).toBe(lost.body.refreshToken);

    expect((await refresh(second)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  test('a session that is left for half a year ends, and is forgotten', async () => {
    server.advanceClock(181 * DAY);
    expect((await refresh(user.session.refreshToken)).status).toBe(401);
    await server.runJobs();
    expect(
      await server.context.db.selectFrom('sessions').selectAll().execute(),
    ).toEqual([]);
  });

  test('signing out ends that session alone', async () => {
    const other = (await login()).body;
    const { refreshToken } = user.session;
    expect((await server.post('/auth/logout', { refreshToken })).status).toBe(
      204,
    );
    expect((await user.get('/account')).status).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await refresh(other.refreshToken)).status).toBe(200);
  });

  test('revoking ends every session at once', async () => {
    const other = (await login()).body;
    await revokeSessions(server.context, user.account, 'password');
    expect((await user.get('/account')).status).toBe(401);
    expect((await refresh(other.refreshToken)).status).toBe(401);
  });

  test("one account's token can't be edited into another's", async () => {
    const [head, , signature] = user.session.accessToken.split('.');
    const claims = (await server.signUp()).session.accessToken.split('.')[1];
    const authorization = `Bearer ${head}.${claims}.${signature}`;
    expect((await server.get('/account', { authorization })).status).toBe(401);
  });
});

describe('keep me signed in', () => {
  test('there is no cookie unless it is asked for', async () => {
    expect((await login()).headers.has('set-cookie')).toBe(false);
    expect((await server.post('/auth/refresh', {})).status).toBe(401);
  });

  test('the cookie refreshes, until signing out clears it', async () => {
    const signedIn = await login({ remember: true });
    expect(signedIn.headers.get('set-cookie')).toMatch(
      /HttpOnly; SameSite=Strict/,
    );
    const refreshed = await refresh(undefined, cookieOf(signedIn));
    expect(refreshed.body.user.id).toBe(user.id);

    const out = await server.post('/auth/logout', {}, cookieOf(refreshed));
    expect(cookieOf(out).cookie).toBe('reef_session=');
    expect((await refresh(undefined, cookieOf(refreshed))).status).toBe(401);
  });

  test('a tab stays signed in while another rotates the cookie', async () => {
    let latest = await login({ remember: true });
    const held = latest.body.refreshToken;
    for (let turn = 0; turn < 3; turn += 1)
      latest = await refresh(undefined, cookieOf(latest));
    expect((await refresh(held, cookieOf(latest))).status).toBe(200);
  });

  test("a tab's own token beats another account's cookie", async () => {
    const cookie = cookieOf(await login({ remember: true }));
    const other = await server.signUp();
    const reply = await refresh(other.session.refreshToken, cookie);
    expect(reply.body.user.id).toBe(other.id);
    expect(reply.headers.has('set-cookie')).toBe(false);
  });

  test('it is Secure behind an https proxy', async () => {
    const reply = await login(
      { remember: true },
      { 'x-forwarded-proto': 'https' },
    );
    expect(reply.headers.get('set-cookie')).toContain('Secure');
  });
});

describe('rate limits', () => {
  const from = (address) => ({ 'x-forwarded-for': address });
  const statusesOf = async (count, send) =>
    (
      await Promise.all(
        Array.from({ length: count }, (_, index) => send(index)),
      )
    )
      .map(({ status }) => status)
      .sort();

  test('ten guesses, even at once, stop that guesser for 15 minutes', async () => {
    const guess = () => login({ password: 'a guess' }, from('203.0.113.7'));
    expect(await statusesOf(12, guess)).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);
    const refused = await login({}, from('203.0.113.7'));
    expect(refused.body.error.message).toBe(
      'Too many attempts. Try again in 15 minutes',
    );
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);

    expect((await login({}, from('198.51.100.2'))).status).toBe(200);
    server.advanceClock(15 * MINUTE);
    expect((await login({}, from('203.0.113.7'))).status).toBe(200);
  });

  test('guesses from many addresses are stopped too', async () => {
    const guess = (index) =>
      login({ password: 'a guess' }, from(`198.51.100.${index}`));
    expect((await statusesOf(31, guess)).slice(-2)).toEqual([401, 429]);
  });

  test('right passwords are not counted', async () => {
    expect(await statusesOf(12, () => login())).toEqual(Array(12).fill(200));
  });

  test('sign-ups are limited for a public address, sooner than on loopback', async () => {
    const signUp = (name, headers?) => (index) =>
      server.post(
        '/auth/signup',
        { email: `${name}${index}@example.com`, password: user.password },
        headers,
      );
    const outside = await statusesOf(31, signUp('far', from('203.0.113.9')));
    expect(outside.slice(-2)).toEqual([200, 429]);
    expect(await statusesOf(31, signUp('near'))).not.toContain(429);
  });
});
