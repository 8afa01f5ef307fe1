import { afterEach, beforeEach, expect, test } from 'vitest';
import { SETTINGS_ID } from '@reef/core/records/settings';
import { DAY, HOUR, localDate } from '@reef/core/time/zoned';
import { change, readingChange, tankChange } from '../../testing/changes';
import { startTestServer } from '../../testing/testServer';
import { finishSending } from '../mailer';
import { linkIn, startSmtpServer } from '../testing/smtpServer';
import { sendDueSummaries } from './send';

/** Early in both a week and a month. */
const A_TUESDAY = Date.parse('2099-06-02T12:00:00Z');

let smtp, server;
beforeEach(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ env: smtp.env });
  server.advanceClock(A_TUESDAY - server.now());
});
afterEach(async () => {
  await server.close();
  await smtp.close();
});

async function subscribe({
  confirmed = true,
  tank = tankChange(),
  ...settings
} = {}) {
  const user = await server.signUp();
  await user.push(tank ?? [], {
    ...change('settings', {
      unitSystem: 'metric',
      summaryFrequency: 'weekly',
      ...settings,
    }),
    id: SETTINGS_ID,
  });
  await finishSending(server.context);
  if (confirmed) await server.post(linkIn(smtp.mailTo(user.email)[0]));
  return user;
}

const summariesOf = ({ email }) => smtp.mailTo(email, /summary/);
async function wait(ms) {
  server.advanceClock(ms);
  await server.runJobs();
}

test("it covers every tank in the keeper's units, with names as text", async () => {
  const name = '<img src=x> & $1';
  const [display, frag] = [tankChange(name), tankChange('Frag')];
  const user = await subscribe({ tank: display, unitSystem: 'imperial' });
  const takenAt = new Date(server.now() - DAY).toISOString();
  const dueOn = localDate(server.now() - 2 * DAY, 'UTC');
  await user.push(
    frag,
    change('tankTarget', {
      tankId: display.id,
      paramKey: 'alkalinity',
      min: 7.5,
      max: 9,
    }),
    readingChange(display.id, { paramKey: 'alkalinity', value: 10.2, takenAt }),
    readingChange(frag.id, { paramKey: 'temperature', value: 25, takenAt }),
    readingChange(frag.id, {
      paramKey: 'potassium',
      value: 400,
      source: 'icp',
      takenAt,
    }),
    change('task', {
      tankId: frag.id,
      title: 'Change water',
      category: 'Water change',
      scheduleType: 'weekly',
      anchorDate: dueOn,
      nextDue: dueOn,
      remind: false,
    }),
  );

  const { body: preview } = await user.post('/summaries/preview');
  expect(summariesOf(user)).toEqual([]);
  await wait(0);
  const [mail] = summariesOf(user);
  expect(mail.subject).toBe('Your weekly reef summary: 1 alert');
  expect(mail.text).toContain(preview.text);
  expect(mail.text).toContain(
    `${name}\n- Alkalinity is high (yesterday): 10.2 dKH`,
  );
  expect(mail.text).toContain(
    'Frag\n- Change water: 2 days overdue.\n- Temperature (yesterday): 77 °F, in range.',
  );
  expect(mail.text).toContain('- Lab results: 1 value in range.');
  expect(mail.html).toContain('&lt;img src=x&gt; &amp; $1');
  expect(mail.html).not.toContain('<img');
});

test('it names a slow fall, folds the lab, and keeps to Seen and not tracked', async () => {
  const tank = tankChange();
  const user = await subscribe({ tank });
  const daysAgo = (days) => new Date(server.now() - days * DAY).toISOString();
  const tested = (paramKey, value, days, source = 'manual') =>
    readingChange(tank.id, { paramKey, value, source, takenAt: daysAgo(days) });
  const setting = (paramKey, data) =>
    change('alertSetting', { tankId: tank.id, paramKey, ...data });
  const phosphate = tested('phosphate', 0.3, 1);
  const { source, takenAt, value } = phosphate.data;
  await user.push(
    ...[7.8, 8, 8.3, 8.5, 8.8, 9].map((dkh, week) =>
      tested('alkalinity', dkh, 1 + 7 * week),
    ),
    phosphate,
    tested('ph', 7.2, 1),
    tested('copper', 0.5, 30, 'icp'),
    tested('iodine', 0.001, 30, 'icp'),
    setting('phosphate', { seen: [{ source, takenAt, value, range: 'high' }] }),
    setting('ph', { tracked: false }),
  );
  await wait(0);
  const [{ subject, text }] = summariesOf(user);
  expect(subject).toBe('Your weekly reef summary: 1 alert');
  expect(text.split('\n').filter((line) => line.startsWith('- '))).toEqual([
    expect.stringMatching(
      /^- Alkalinity is falling \(yesterday\): 7\.8 dKH, in range\. Falling .* below 7\.5 in about \d days\.$/,
    ),
    '- 2 lab results out of range: Iodine low, Copper high. Sampled 30 days ago.',
    expect.stringMatching(/^- Phosphate \(yesterday\): 0\.30? ppm, high\./),
  ]);
});

test('it is sent once in each period, across restarts', async () => {
  const users = [
    await subscribe(),
    await subscribe({ summaryFrequency: 'monthly' }),
  ];
  const counts = () => users.map((user) => summariesOf(user).length);
  await wait(0);
  await server.restart();
  await wait(5 * DAY);
  expect(counts()).toEqual([1, 1]);
  await wait(DAY);
  expect(counts()).toEqual([2, 1]);
  await wait(25 * DAY);
  expect(counts()).toEqual([3, 2]);
});

test('two servers on one database send it once, even if both run the job', async () => {
  const users = [await subscribe(), await subscribe(), await subscribe()];
  const twin = await startTestServer({ env: server.env });
  twin.advanceClock(server.now() - twin.now());
  await Promise.all(
    [server, twin].map(({ context }) => sendDueSummaries(context)),
  ).finally(twin.close);
  expect(users.map((user) => summariesOf(user).length)).toEqual([1, 1, 1]);
});

test('none goes to the unconfirmed, the unwilling, the tankless or the leaving', async () => {
  const leaving = await subscribe();
  await leaving.delete('/account', { password: leaving.password });
  const users = [
    leaving,
    await subscribe({ confirmed: false }),
    await subscribe({ summaryFrequency: 'off' }),
    await subscribe({ tank: null }),
    await subscribe(),
  ];
  await wait(0);
  expect(users.map((user) => summariesOf(user).length)).toEqual([
    0, 0, 0, 0, 1,
  ]);
});

test.each([
  [{ connection: 421 }, 1],
  [{ message: 451 }, 1],
  [{ message: 550 }, 0],
])('after the refusal %j, %i arrives later', async (refusal, count) => {
  const user = await subscribe();
  Object.assign(smtp.refusals, refusal);
  await wait(0);
  Object.assign(smtp.refusals, { connection: 0, message: 0 });
  await wait(HOUR);
  await wait(HOUR);
  expect(summariesOf(user)).toHaveLength(count);
});

test("one click unsubscribes, and reaches the keeper's devices", async () => {
  const user = await subscribe({ unitSystem: 'imperial' });
  await wait(0);
  const [mail] = summariesOf(user);
  const link = linkIn(mail);
  expect(mail.headers.get('list').unsubscribe.url).toBe(server.url + link);
  await server.post(
    link,
    new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  );
  const { changes } = await user.pull();
  expect(changes.find(({ id }) => id === SETTINGS_ID).data).toEqual({
    unitSystem: 'imperial',
    summaryFrequency: 'off',
  });
  await wait(7 * DAY);
  expect(summariesOf(user)).toHaveLength(1);
});
