import { derivedId, targetId } from '@reef/core/records/ids';
import { DAY } from '@reef/core/time/zoned';
import { expect } from 'vitest';
import { iso, reading, START, tank } from '@/lib/store/testing/writes';
import { createDevice } from './device';
import { createHistory, MARK } from './history';
import { DEVICES } from './schedule';

async function recordsOn({ store }) {
  const kinds = Object.keys(MARK);
  const lists = await Promise.all(kinds.map((kind) => store.list(kind)));
  return kinds
    .flatMap((kind, index) =>
      lists[index].map(({ id, sync, ...data }) => ({ kind, id, sync, data })),
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function queuedVersion({ store }, id) {
  for await (const changes of store.replica.pending()) {
    const found = changes.find((change) => change.id === id);
    if (found) return found;
  }
}

async function finishRound(device) {
  device.startRound();
  while (await device.deliver());
}

/** Plays one schedule on a new account, heals the network and checks the end. */
export async function play(server, schedule, sabotage?) {
  server.clock.now = START;
  const account = await server.createAccount();
  const newDevice = () => createDevice(server, account, sabotage);
  const devices = await Promise.all(Array.from({ length: DEVICES }, newDevice));
  const history = createHistory();
  const sent = [];
  let restore = await server.backUp(account);
  let count = 0;
  const nextMark = () => 9 + ++count / 1_000;

  async function write(device, { kind, id, data }) {
    const before = await device.store.get(kind, id);
    const mark = data && nextMark();
    const entry = data
      ? { data: { ...data, [MARK[kind]]: mark } }
      : { deleted: true };
    const failure = await device.store
      .write([{ kind, id, ...entry }])
      .catch((error) => error);
    const queued = await queuedVersion(device, id);
    const isQueued = queued && queued.data?.[MARK[kind]] === mark;
    if (failure) expect(failure.message).toContain('The app was killed');
    else expect(isQueued, 'a saved write is in the queue').toBe(true);
    if (!isQueued) return;
    history.add({
      kind,
      id,
      mark,
      device,
      tankId: kind === 'tank' ? id : (data ?? before).tankId,
      saw: before?.[MARK[kind]],
      stamp: Date.parse(queued.updatedAt),
      at: server.clock.now,
    });
  }

  /** Writes what `make` makes of one of the records that the device shows. */
  const on =
    (isWanted, make) =>
    async ({ device, pick }) => {
      const records = (await recordsOn(device)).filter(({ kind }) =>
        isWanted(kind),
      );
      const record = records[pick % records.length];
      if (record) await write(device, make(record, pick));
    };
  const isTank = (kind) => kind === 'tank';
  const removal = ({ kind, id }) => ({ kind, id });

  const actions = {
    addTank: ({ device }) => write(device, tank('Reef', derivedId(count))),
    addReading: on(isTank, ({ id }) =>
      reading(id, START, {}, derivedId(count)),
    ),
    setTarget: on(isTank, ({ id }) => ({
      kind: 'tankTarget',
      id: targetId(id, 'alkalinity'),
      data: { tankId: id, paramKey: 'alkalinity', min: 7 },
    })),
    edit: on(Boolean, (record, pick) => ({
      ...record,
      data: { ...record.data, takenAt: iso(START - pick * DAY) },
    })),
    remove: on((kind) => !isTank(kind), removal),
    removeTank: on(isTank, removal),
    async network({ device, fate, pick }) {
      device.startRound();
      const request = await device.deliver(fate, pick);
      if (request?.url === '/sync/push') sent.push(request);
    },
    sync: ({ device }) => finishRound(device),
    repeatOldRequest: ({ pick }) =>
      sent.length && server.answer(sent[pick % sent.length]),
    wait: ({ ms }) => (server.clock.now += ms),
    setClock: ({ device, error }) => (device.clockError = error),
    restart: ({ device }) => device.boot(),
    dieAtNextCommit: ({ device, when }) => (device.dies = when),
    backUp: async () => (restore = await server.backUp(account)),
    restore: () => restore().then(history.noteRestore),
  };

  await actions.addTank({ device: devices[0] });
  await actions.addReading({ device: devices[0], pick: 0 });
  for (const device of devices) await finishRound(device);
  for (const step of schedule) {
    await actions[step.action]({ ...step, device: devices[step.device] });
  }

  // The passes end the rounds under way, send, send again, and bring all to all.
  for (const device of devices) device.dies = undefined;
  for (let pass = 0; pass < 4; pass++) {
    for (const device of devices) await finishRound(device);
  }
  const newcomer = await newDevice();
  await finishRound(newcomer);

  const records = await recordsOn(newcomer);
  for (const device of devices) {
    expect([device.error, device.wasSignedOut]).toEqual([undefined, undefined]);
    expect(await device.store.replica.counts()).toEqual({
      pending: 0,
      failed: 0,
    });
    expect(await recordsOn(device)).toEqual(records);
  }
  history.check(
    new Map(records.map(({ kind, id, data }) => [id, data[MARK[kind]]])),
  );
}
