// The server loses what it was sent, or a clock is wrong.
import { HOUR, MINUTE } from '@reef/core/time/zoned';
import { beforeEach, expect, test } from 'vitest';
import { reading, START } from '@/lib/store/testing/writes';
import { setUpHousehold } from './simulation/household';
import { aTank, aTask } from './simulation/samples';

const home = setUpHousehold();
let a, b, tankId;

beforeEach(async () => {
  ({ a, b } = home);
  tankId = await a.add('tank', aTank());
  await home.settle(a, b);
});

async function log(device, count) {
  await device.write(
    Array.from({ length: count }, (_, n) => reading(tankId, START + n)),
  );
  await device.sync();
}

const countOn = async ({ store }) => (await store.readings({ tankId })).length;
const nameOn = async (device) => (await device.get('tank', tankId)).name;

test.each([
  ['its own next entries', () => a],
  ["another device's entries", () => b],
])(
  'a snapshot put back is noticed, though %s outnumber what was lost',
  async (_, writer) => {
    await log(a, 5);
    await b.sync();
    const putBack = await home.server.backUp(home.account);
    await log(a, 5);
    await putBack({ isSnapshot: true });
    await log(writer(), 8);
    expect(await countOn(await home.settle(a, b))).toBe(18);
    expect(await a.store.restoreCount()).toBe(1);
    expect(await a.dropped()).toEqual([]);
  },
);

test('after a snapshot, a lost edit and a newer one are merged', async () => {
  const putBack = await home.server.backUp(home.account);
  await a.edit('tank', tankId, { name: 'Renamed' });
  await a.sync();
  await putBack({ isSnapshot: true });
  await b.edit('tank', tankId, { volumeLiters: 250 });
  expect(await (await home.settle(b, a)).get('tank', tankId)).toMatchObject({
    name: 'Renamed',
    volumeLiters: 250,
  });
});

test('an undo outlives its delete when another device sends that again after a restore', async () => {
  const id = await a.add('task', aTask(tankId));
  const witness = await home.settle(a, b);
  const restore = await home.server.backUp(home.account);
  const undo = await a.remove('task', id);
  await a.sync();
  await witness.sync();
  await restore();
  await a.write(undo);
  await b.edit('task', id, { title: 'Big change' });
  const after = await home.settle(b, witness, a);
  expect(await after.get('task', id)).toMatchObject({ tankId });
});

test('an import that another device writes into is sent once, and settled by its echo', async () => {
  await a.write(
    Array.from({ length: 5_000 }, (_, n) => reading(tankId, START + n)),
  );
  a.startRound();
  for (let step = 0; step < 2; step++) await a.deliver();
  await log(b, 1);
  let pushes = 1;
  for (let request; (request = await a.deliver());) {
    if (request.url === '/sync/push') pushes += 1;
  }
  expect(pushes).toBe(5);
  expect(await a.store.replica.counts()).toEqual({ pending: 0, failed: 0 });
  expect(await countOn(a)).toBe(5_001);
});

test('an edit lands at once after a server that ran 8 hours fast is corrected', async () => {
  home.server.clock.now += 8 * HOUR;
  await a.sync();
  await a.edit('tank', tankId, { name: 'While fast' });
  await home.settle(a, b);
  home.server.clock.now -= 8 * HOUR;

  await b.edit('tank', tankId, { name: 'Corrected' });
  b.startRound();
  let pushes = 0;
  for (let request; (request = await b.deliver());) {
    if (request.url === '/sync/push') pushes += 1;
  }
  expect(pushes).toBe(1);
  expect(await nameOn(await home.settle(a, b))).toBe('Corrected');
});

test.each([
  ['while the app is open', () => {}],
  ['while the app is closed', (device) => device.boot()],
])(
  'a later edit wins though the clock was set back an hour %s',
  async (_, meanwhile) => {
    await a.edit('tank', tankId, { name: 'Earlier' });
    await a.sync();
    b.clockError = -HOUR;
    meanwhile(b);
    await b.edit('tank', tankId, { name: 'Later' });
    expect(await nameOn(await home.settle(b, a))).toBe('Later');
  },
);

test('an earlier edit is not made to win by a clock that was set back', async () => {
  b.clockError = -HOUR;
  b.boot();
  await b.edit('tank', tankId, { name: 'Earlier' });
  await a.edit('tank', tankId, { name: 'Later' });
  expect(await nameOn(await home.settle(a, b))).toBe('Later');
});

test('a later edit wins though the clock was set back during a request', async () => {
  b.startRound();
  await b.deliver('replyDelayed');
  b.clockError = -HOUR;
  await b.sync();
  await a.edit('tank', tankId, { name: 'Earlier' });
  await b.edit('tank', tankId, { name: 'Later' });
  expect(await nameOn(await home.settle(a, b))).toBe('Later');
});

test.each([0, 2])(
  'correcting a clock redates no pulled field, from a device that is %i minutes fast',
  async (minutes) => {
    a.clockError = minutes * MINUTE;
    await a.edit('tank', tankId, { name: 'Pulled' });
    await home.settle(a, b);
    await a.edit('tank', tankId, { name: 'Newest' });
    home.server.clock.now += 10 * MINUTE;
    b.clockError = -HOUR;
    b.boot();
    await b.edit('tank', tankId, { volumeLiters: 250 });
    expect(await (await home.settle(a, b)).get('tank', tankId)).toMatchObject({
      name: 'Newest',
      volumeLiters: 250,
    });
  },
);
