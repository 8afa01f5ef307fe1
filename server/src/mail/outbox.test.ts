import { expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@reef/core/time/zoned';
import { serverForTest } from '../testing/forTest';
import { finishSending } from './mailer';
import { linkIn, startSmtpServer } from './testing/smtpServer';

async function refusedReset(refusals) {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const server = await serverForTest({ env: smtp.env });
  const user = await server.signUp();
  await finishSending(server.context);
  Object.assign(smtp.refusals, refusals);
  await server.post('/auth/forgot-password', { email: user.email });
  await finishSending(server.context);
  return {
    server,
    user,
    recover: () =>
      Object.keys(refusals).forEach((key) => delete smtp.refusals[key]),
    async resetsAfter(ms) {
      server.advanceClock(ms);
      await server.runJobs();
      return smtp.mailTo(user.email, /Reset/);
    },
  };
}

test.each([{ connection: 421 }, { message: 451 }])(
  'mail deferred with %o arrives once, after a restart, with a link that works',
  async (refusals) => {
    const { server, recover, resetsAfter } = await refusedReset(refusals);
    expect(await resetsAfter(MINUTE)).toEqual([]);
    await server.restart();
    recover();
    const [mail] = await resetsAfter(2 * HOUR);
    expect((await server.get(linkIn(mail))).status).toBe(200);
    expect(await resetsAfter(2 * HOUR)).toHaveLength(1);
  },
);

test('mail that is refused for good is not tried again', async () => {
  const { recover, resetsAfter } = await refusedReset({ message: 550 });
  recover();
  expect(await resetsAfter(HOUR)).toEqual([]);
});

test('mail is given up after a day', async () => {
  const { recover, resetsAfter } = await refusedReset({ connection: 421 });
  await resetsAfter(DAY);
  recover();
  expect(await resetsAfter(DAY)).toEqual([]);
});

test('a waiting link does not go to an address that was replaced', async () => {
  const { server, user, recover, resetsAfter } = await refusedReset({
    connection: 421,
  });
  await user.post('/account/email', {
    email: 'new@example.com',
    password: user.password,
  });
  await finishSending(server.context);
  recover();
  expect(await resetsAfter(HOUR)).toEqual([]);
});
