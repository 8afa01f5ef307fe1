import { expect, onTestFinished, test } from 'vitest';
import { tankChange, change } from '../../testing/changes';
import { buildCommandLine } from '../../testing/commandLine';
import { serverForTest } from '../../testing/forTest';
import { finishSending } from '../mailer';
import { linkIn, startSmtpServer } from '../testing/smtpServer';

test('two server processes on one database send each summary once', async () => {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const seeder = await serverForTest({ env: smtp.env });
  const users = await Promise.all([1, 2, 3, 4].map(() => seeder.signUp()));
  await finishSending(seeder.context);
  for (const user of users) {
    const settings = { unitSystem: 'metric', summaryFrequency: 'weekly' };
    await user.push(tankChange(), change('settings', settings));
    await seeder.post(linkIn(smtp.mailTo(user.email)[0]));
  }

  const commandLine = buildCommandLine();
  onTestFinished(commandLine.remove);
  const processes = await Promise.all(
    [1, 2].map(() => commandLine.serve(seeder.env)),
  );
  // Each starts its jobs at once, and finishes them before it exits.
  await Promise.all(processes.map((running) => running.stop()));
  expect(
    users.map(({ email }) => smtp.mailTo(email, /summary/).length),
  ).toEqual([1, 1, 1, 1]);
});
