import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@reef/core/records/kinds';
import { MINUTE } from '@reef/core/time/zoned';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { planRemoval } from '@/lib/records/removal';
import { iso, START } from '@/lib/store/testing/writes';
import { push } from '../../server/src/sync/push';
import { createDevice } from './device';
import { startSimulatedServer } from './server';

/** A device with the keeper's verbs. Each takes a minute, and none syncs. */
async function createKeeperDevice(server, account) {
  const device = await createDevice(server, account);
  const write = (writes) => {
    server.clock.now += MINUTE;
    return device.store.write(writes);
  };
  return Object.assign(device, {
    write,
    get: (kind, id) => device.store.get(kind, id),
    async add(kind, data, id = randomUUID()) {
      await write([{ kind, id, data }]);
      return id;
    },
    async edit(kind, id, fields) {
      const data = { ...(await device.store.get(kind, id)), ...fields };
      await write([{ kind, id, data }]);
    },
    async remove(kind, id) {
      const { writes, undo } = await planRemoval(device.store, kind, id);
      await write(writes);
      return undo;
    },
    dropped: async () =>
      (await device.store.dropped()).latest.map(({ change, cause }) => [
        change.id,
        cause,
      ]),
  });
}

/** Gives each test a new account with two devices, on the real server. */
export function setUpHousehold() {
  const home = {
    newDevice: () => createKeeperDevice(home.server, home.account),
    /** Pushes a whole record, stamped now, with none of the protocol's options. */
    async pushAsReleased(change) {
      const updatedAt = iso((home.server.clock.now += MINUTE));
      const changes = [{ ...change, updatedAt }];
      const { results } = await push(home.server.context, home.account, {
        changes,
      });
      expect(results[0].status).toBe('applied');
    },
    /** Syncs in this order until all agree, and returns a device that starts afresh. */
    async settle(...devices) {
      for (const device of [...devices, ...devices]) await device.sync();
      const newcomer = await home.newDevice();
      await newcomer.sync();
      for (const device of devices) {
        expect(device.error).toBeUndefined();
        expect(await device.store.replica.counts()).toEqual({
          pending: 0,
          failed: 0,
        });
        expect(await everythingOn(device)).toEqual(
          await everythingOn(newcomer),
        );
      }
      return newcomer;
    },
  };
  beforeAll(async () => void (home.server = await startSimulatedServer()));
  afterAll(() => home.server.close());
  beforeEach(async () => {
    home.server.clock.now = START;
    home.account = await home.server.createAccount();
    [home.a, home.b] = [await home.newDevice(), await home.newDevice()];
  });
  return home;
}

const everythingOn = ({ store }) =>
  Promise.all(RECORD_KINDS.map((kind) => store.list(kind)));

/** For `describe.each`: the outcome must not depend on who is online first. */
export const SYNC_ORDERS = [
  ['A', ({ a, b }) => [a, b]],
  ['B', ({ a, b }) => [b, a]],
];
