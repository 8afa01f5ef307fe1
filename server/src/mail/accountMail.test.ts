import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR } from '@reef/core/time/zoned';
import { tankChange } from '../testing/changes';
import { serverForTest } from '../testing/forTest';
import { startTestServer } from '../testing/testServer';
import { checkLinkAddress, finishSending } from './mailer';
import { linkIn, startSmtpServer } from './testing/smtpServer';

const smtp = await startSmtpServer();
const server = await startTestServer({ env: smtp.env });
afterAll(async () => {
  await server.close();
  await smtp.close();
});

const NEW_PASSWORD = 'a brand new password';
const forgot = (email, on = server) =>
  on.post('/auth/forgot-password', { email });
const choose = (link, password = NEW_PASSWORD) =>
  server.post(link, new URLSearchParams({ password }));
const signInStatus = async ({ email }, password) =>
  (await server.post('/auth/login', { email, password })).status;

async function newestLink({ email }, subject) {
  await finishSending(server.context);
  return linkIn(smtp.mailTo(email, subject).at(-1));
}

async function resetLink(user) {
  await forgot(user.email);
  return newestLink(user, /Reset/);
}

describe('confirming an address', () => {
  test("takes a press on the link's page, not just a visit", async () => {
    const user = await server.signUp();
    const link = await newestLink(user, /Confirm/);
    expect((await server.get(link)).body).toContain(user.email);
    expect((await user.get('/account')).body.emailConfirmed).toBe(false);
    await server.post(link);
    expect((await user.get('/account')).body.emailConfirmed).toBe(true);
  });

  test('the link can be sent again, and a failure to send is told', async () => {
    const user = await server.signUp();
    await finishSending(server.context);
    expect((await user.post('/account/confirmation')).status).toBe(202);
    expect(smtp.mailTo(user.email)).toHaveLength(2);
    smtp.refusals.message = 554;
    onTestFinished(() => void delete smtp.refusals.message);
    const { body } = await user.post('/account/confirmation');
    expect(body.error.code).toBe('mail_failed');
  });
});

describe('resetting a password', () => {
  test('changes it, signs out everywhere and keeps the records', async () => {
    const user = await server.signUp();
    await user.push(tankChange());
    expect((await choose(await resetLink(user))).status).toBe(200);
    expect((await user.get('/account')).status).toBe(401);
    expect(await signInStatus(user, user.password)).toBe(401);
    const { body } = await server.post('/auth/login', {
      email: user.email,
      password: NEW_PASSWORD,
    });
    expect(body.storeKey).toBe(user.session.storeKey);
    Object.assign(user.session, body);
    expect((await user.pull()).changes).toHaveLength(1);
  });

  test('lets in at once an owner whose guesses had run out', async () => {
    const user = await server.signUp();
    for (let guess = 0; guess < 10; guess++) await signInStatus(user, 'wrong');
    expect(await signInStatus(user, user.password)).toBe(429);
    await choose(await resetLink(user));
    expect(await signInStatus(user, NEW_PASSWORD)).toBe(200);
  });

  test('works once, also in a race, and ends the earlier links', async () => {
    const user = await server.signUp();
    const [earlier, link] = [await resetLink(user), await resetLink(user)];
    const replies = await Promise.all([
      choose(link),
      choose(link, 'another password'),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect((await choose(earlier)).status).toBe(410);
  });

  test('a double tap is told that the password changed', async () => {
    const link = await resetLink(await server.signUp());
    const replies = [
      ...(await Promise.all([choose(link), choose(link)])),
      await choose(link),
    ];
    for (const { body } of replies)
      expect(body).toContain('Your password is changed');
    expect((await server.get(link)).status).toBe(410);
  });

  test('a short password is explained and does not spend the link', async () => {
    const link = await resetLink(await server.signUp());
    expect((await choose(link, 'short')).body).toContain(
      '<div role="alert">Use at least 8',
    );
    expect((await choose(link)).status).toBe(200);
  });

  test('a link lapses after an hour, and no other kind will do', async () => {
    const user = await server.signUp();
    const link = await resetLink(user);
    const confirmation = await newestLink(user, /Confirm/);
    server.advanceClock(HOUR);
    for (const dead of [
      link,
      confirmation.replace('confirm', 'reset'),
      '/mail/reset',
    ])
      expect((await choose(dead)).status).toBe(410);
    expect(await signInStatus(user, user.password)).toBe(200);
  });

  test('answers alike for an unknown address, and limits both', async () => {
    const { email } = await server.signUp();
    for (const [address, sent] of [
      [email, 5],
      ['nobody@example.com', 0],
    ]) {
      const statuses = [];
      while (statuses.length < 6) statuses.push((await forgot(address)).status);
      await finishSending(server.context);
      expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
      expect(smtp.mailTo(address, /Reset/)).toHaveLength(sent);
    }
  });
});

describe('without PUBLIC_URL', () => {
  test.each([{ HOST: '192.0.2.1' }, { TRUST_PROXY: 'loopback' }])(
    '%o stops the start',
    async (more) => {
      await expect(
        startTestServer({ env: { ...smtp.env, ...more } }),
      ).rejects.toThrow('PUBLIC_URL: Needed');
    },
  );

  test('a server on loopback starts, and says where its links open', () => {
    const warn = vi.fn();
    checkLinkAddress({ ...server.context, log: { warn } });
    expect(warn).toHaveBeenCalledWith(
      expect.stringContaining('this machine only'),
    );
  });

  test('once it is set, links start with it', async () => {
    const PUBLIC_URL = 'https://reef.example.com';
    const proxied = await serverForTest({
      env: { ...smtp.env, TRUST_PROXY: 'loopback', PUBLIC_URL },
    });
    const { email } = await proxied.signUp();
    await finishSending(proxied.context);
    expect(smtp.mailTo(email)[0].text).toContain(`${PUBLIC_URL}/mail/confirm`);
  });
});

describe('without SMTP', () => {
  test('the server says that it sends no mail', async () => {
    const silent = await serverForTest();
    expect((await server.get('/health')).body.sendsMail).toBe(true);
    expect((await silent.get('/health')).body.sendsMail).toBe(false);
    const { body } = await forgot('keeper@example.com', silent);
    expect(body.error.code).toBe('mail_not_set_up');
  });

  test('the demo writes files, whatever SMTP_URL says', async () => {
    const demo = await serverForTest({ demo: true, env: smtp.env });
    await forgot('demo@example.com', demo);
    await finishSending(demo.context);
    const folder = join(demo.context.config.dataDir, 'mail');
    const [file] = await readdir(folder);
    const mail = await simpleParser(await readFile(join(folder, file)));
    expect((await demo.get(linkIn(mail))).status).toBe(200);
    expect(smtp.mailTo('demo@example.com')).toEqual([]);
  });

  test('half of the settings stops the start', async () => {
    const env = { SMTP_URL: smtp.env.SMTP_URL };
    await expect(startTestServer({ env })).rejects.toThrow('MAIL_FROM');
  });
});
