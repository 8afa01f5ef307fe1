import { create } from 'axios';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createStore } from '@/lib/store/createStore';
import { createMemoryStorage } from '@/lib/store/testing/memoryStorage';
import { reading, removal, START, tank } from '@/lib/store/testing/writes';
import { syncRound } from '@/lib/sync/round';
import { createTransport } from '@/lib/sync/transport';
import { buildCommandLine } from '../server/src/testing/commandLine';
import { serverForTest, storageForTest } from '../server/src/testing/forTest';

const PASSPHRASE = 'four tangs in a row\n';
const newDevice = () => createStore(createMemoryStorage());

test('after a restore from an older backup, devices send back what the server lacks', async () => {
  const cli = buildCommandLine();
  onTestFinished(cli.remove);
  let server = await serverForTest({ embedded: true });
  const { session } = await server.signUp();
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  const sync = (store) =>
    syncRound({
      store,
      transport: createTransport(
        create({ baseURL: server.url, headers, proxy: false }),
      ),
    });

  const [phone, laptop] = [newDevice(), newDevice()];
  const [display, frag] = [tank(), tank('Frag')];
  const mistake = reading(display.id, START, { value: 1 });
  await phone.write([display, frag, mistake, reading(frag.id)]);
  await sync(phone);
  await sync(laptop);
  const { folder, env } = await storageForTest({ embedded: true });
  const backup = join(folder, 'backup');
  expect((await cli.run(['backup', backup], server.env, PASSPHRASE)).code).toBe(
    0,
  );

  const later = Array.from({ length: 2_500 }, (_, n) =>
    reading(display.id, START + n),
  );
  await phone.write([...later, removal(mistake), removal(frag)]);
  await sync(phone);
  await laptop.write([tank('Renamed', display.id)]);
  await sync(laptop);

  const empty = { ...env, MASTER_KEY: '' };
  expect((await cli.run(['restore', backup], empty, PASSPHRASE)).code).toBe(0);
  server = await serverForTest({ env: empty });
  const newcomer = newDevice();
  await sync(newcomer);
  expect(await newcomer.list('tank')).toHaveLength(2);

  for (const device of [phone, laptop, phone, newcomer]) await sync(device);
  for (const device of [phone, laptop, newcomer]) {
    expect(await device.list('tank')).toMatchObject([{ name: 'Renamed' }]);
    expect(await device.readings({ tankId: display.id })).toHaveLength(2_500);
    expect(await device.get('reading', mistake.id)).toBeUndefined();
    expect(await device.replica.counts()).toEqual({ pending: 0, failed: 0 });
  }
});
