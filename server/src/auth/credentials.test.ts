import { afterAll, describe, expect, test } from 'vitest';
import { DAY } from '@reef/core/time/zoned';
import { restartGracePeriods } from '../deletion/deletions';
import { finishSending } from '../mail/mailer';
import { linkIn, startSmtpServer } from '../mail/testing/smtpServer';
import { startTestServer } from '../testing/testServer';

const smtp = await startSmtpServer();
const server = await startTestServer({ env: smtp.env });
afterAll(async () => {
  await server.close();
  await smtp.close();
});

const newPassword = 'a brand new password';
const login = ({ email, password }, more = {}) =>
  server.post('/auth/login', { email, password, ...more });
const refresh = ({ refreshToken }) =>
  server.post('/auth/refresh', { refreshToken });

async function mailTo(email, subject?) {
  await finishSending(server.context);
  return smtp.mailTo(email, subject);
}

async function resetLink({ email }) {
  await server.post('/auth/forgot-password', { email });
  return linkIn((await mailTo(email, /Reset/)).at(-1));
}

describe('changing the password', () => {
  test('keeps this device, and ends the others and any reset link', async () => {
    const user = await server.signUp();
    const other = (await login(user)).body;
    const link = await resetLink(user);
    const { password } = user;
    expect(
      (await user.post('/account/password', { password, newPassword })).status,
    ).toBe(200);

    expect((await refresh(user.session)).status).toBe(200);
    expect((await refresh(other)).body).toMatchObject({
      error: { code: 'session_ended' },
      ended: { reason: 'password_changed' },
    });
    expect((await server.get(link)).status).toBe(410);
    expect((await login(user)).status).toBe(401);
    expect((await login(user, { password: newPassword })).status).toBe(200);
    expect(await mailTo(user.email, /password was changed/)).toHaveLength(1);
  });

  test('needs the old one, as changing the address does', async () => {
    const user = await server.signUp();
    const body = { password: 'wrong', newPassword, email: 'new@example.com' };
    for (const path of ['/account/password', '/account/email'])
      expect((await user.post(path, body)).body.error.code).toBe(
        'wrong_password',
      );
    expect((await login(user)).status).toBe(200);
  });
});

describe('changing the address', () => {
  const change = (user, email) =>
    user.post('/account/email', { email, password: user.password });

  test('a mistyped one is mended, and keeps no way into the account', async () => {
    const user = await server.signUp('keper@example.com');
    const links = [
      linkIn((await mailTo(user.email))[0]),
      await resetLink(user),
    ];
    const { body } = await change(user, ' Keeper@Example.com');
    expect(body).toMatchObject({ id: user.id, email: 'keeper@example.com' });

    for (const link of links) expect((await server.get(link)).status).toBe(410);
    expect(await mailTo(user.email, /was changed/)).toEqual([]);
    expect((await login(user)).status).toBe(401);
    expect((await login(user, { email: body.email })).body.storeKey).toBe(
      user.session.storeKey,
    );
    await server.post(linkIn((await mailTo(body.email, /Confirm/))[0]));
    expect((await user.get('/account')).body.emailConfirmed).toBe(true);
  });

  test('a confirmed one is told, and the new one starts unconfirmed', async () => {
    const user = await server.signUp();
    await server.post(linkIn((await mailTo(user.email))[0]));
    expect((await change(user, user.email)).body.emailConfirmed).toBe(true);
    expect((await change(user, 'moved@example.com')).body.emailConfirmed).toBe(
      false,
    );
    const [notice] = await mailTo(user.email, /was changed/);
    expect(notice.text).toContain('moved@example.com');
  });

  test("another account's is refused", async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    expect((await change(user, other.email)).body.error.code).toBe(
      'email_taken',
    );
    expect((await user.get('/account')).body.email).toBe(user.email);
  });
});

test("signing out leaves another account's cookie alone", async () => {
  const [leaving, staying] = [await server.signUp(), await server.signUp()];
  const remembered = await login(staying, { remember: true });
  const headers = {
    cookie: remembered.headers.get('set-cookie').split(';')[0],
  };
  const out = await server.post(
    '/auth/logout',
    { userId: leaving.id },
    headers,
  );
  expect(out.headers.has('set-cookie')).toBe(false);
  expect((await refresh(remembered.body)).status).toBe(200);

  const { refreshToken } = staying.session;
  await server.post(
    '/auth/logout',
    { userId: staying.id, refreshToken },
    headers,
  );
  expect((await refresh(remembered.body)).status).toBe(401);
  expect((await refresh(staying.session)).status).toBe(401);
});

test('a deletion is mailed at the request and the wipe, and other devices learn of each', async () => {
  const user = await server.signUp();
  const other = (await login(user)).body;
  const ending = async (session) => (await refresh(session)).body.ended;
  const askToDelete = () =>
    user.delete('/account', { password: user.password });

  const { wipeAt } = (await askToDelete()).body;
  expect(await ending(other)).toEqual({ reason: 'account_deleted', wipeAt });
  const [request] = await mailTo(user.email, /will be wiped/);
  expect(request.text).toContain(new Date(wipeAt).toUTCString());

  // As the first start on a backup does.
  await restartGracePeriods(server.context);
  await server.runJobs();
  expect(await mailTo(user.email, /will be wiped/)).toHaveLength(2);

  await user.signIn();
  await user.post('/account/keep');
  expect(await ending(other)).toEqual({ reason: 'account_kept' });

  await askToDelete();
  await user.signIn();
  server.advanceClock(7 * DAY);
  await server.runJobs();
  expect(await ending(other)).toEqual({ reason: 'account_wiped' });
  expect(await ending(user.session)).toEqual({ reason: 'account_wiped' });
  expect(await mailTo(user.email, /has been wiped/)).toHaveLength(1);
});
