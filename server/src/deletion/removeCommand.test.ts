import { afterAll, expect, test } from 'vitest';
import { buildCommandLine } from '../testing/commandLine';
import { serverForTest } from '../testing/forTest';

const cli = buildCommandLine();
afterAll(cli.remove);

test('remove-account wipes only once the address is typed, and logs it', async () => {
  const server = await serverForTest();
  const [user, other] = [await server.signUp(), await server.signUp()];
  const env = { ...server.env, LOG_LEVEL: '' };
  const remove = (input, ...args) =>
    cli.run(['remove-account', ...args], env, input);

  for (const input of ['', 'y\n']) {
    const refused = await remove(input, user.email);
    expect(refused.code).not.toBe(0);
    expect(refused.stderr).toContain('nothing was wiped');
  }
  expect((await user.get('/account')).status).toBe(200);

  const { code, stderr } = await remove(`${user.email}\n`, user.email);
  expect(code).toBe(0);
  expect(stderr).toContain(
    `"accountId":"${user.id}","msg":"An account was wiped"`,
  );
  expect((await user.get('/account')).status).toBe(401);
  expect((await other.get('/account')).status).toBe(200);

  await remove('', other.email, '--yes');
  expect((await other.get('/account')).status).toBe(401);
  expect((await remove('', other.email)).stderr).toContain('No account has');
});
