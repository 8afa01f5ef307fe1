import { expect } from 'vitest';
import { START } from '@/lib/store/testing/writes';
import { createDevice } from './device';
import { createHistory } from './history';
import { keeperActions, recordsOn } from './keeper';
import { DEVICES } from './schedule';

const OPENING = [
  'addTank',
  'addTank',
  'addReading',
  'addTask',
  'completeTask',
  'addExpense',
  'addReceipt',
];

/** Plays one schedule on a new account, heals the network and checks the end. */
export async function play(server, schedule, sabotage?) {
  server.clock.now = START;
  const account = await server.createAccount();
  const newDevice = () => createDevice(server, account, sabotage);
  const devices = await Promise.all(Array.from({ length: DEVICES }, newDevice));
  const history = createHistory(server.clock);
  const sent = [];
  let restore = await server.backUp(account);

  const actions = {
    ...keeperActions(history, devices[0]),
    async network({ device, fate, pick }) {
      device.startRound();
      const request = await device.deliver(fate, pick);
      if (request?.url === '/sync/push') sent.push(request);
    },
    sync: ({ device }) => device.sync(),
    repeatOldRequest: ({ pick }) =>
      sent.length && server.answer(sent[pick % sent.length]),
    wait: ({ ms }) => (server.clock.now += ms),
    setClock({ device, error }) {
      device.clockError = error;
      device.hadWrongClock ||= error !== 0;
    },
    restart: ({ device }) => device.boot(),
    dieAtNextCommit: ({ device, when }) => (device.dies = when),
    backUp: async () => (restore = await server.backUp(account)),
    restore: (step) => restore(step).then(history.noteRestore),
  };

  for (const action of OPENING)
    await actions[action]({ device: devices[0], pick: 0 });
  for (const device of devices) await device.sync();
  for (const step of schedule) {
    server.clock.now += 10;
    await actions[step.action]({ ...step, device: devices[step.device] });
  }

  // The passes end the rounds under way, send, send again, and bring all to all.
  for (const device of devices) device.dies = undefined;
  for (let pass = 0; pass < 4; pass++) {
    for (const device of devices) await device.sync();
  }
  const newcomer = await newDevice();
  await newcomer.sync();

  const records = await recordsOn(newcomer);
  for (const device of devices) {
    expect([device.error, device.wasSignedOut]).toEqual([undefined, undefined]);
    expect(await device.store.replica.counts()).toEqual({
      pending: 0,
      failed: 0,
    });
    expect(await recordsOn(device)).toEqual(records);
  }
  history.check(records);
}
