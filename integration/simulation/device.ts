import { create } from 'axios';
import { setImmediate as untilIdle } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { addBearer } from '@/lib/api/bearer';
import { fakeAdapter } from '@/lib/api/testing/fakeAdapter';
import { createTokenSource } from '@/lib/session/tokens';
import { createStampClock } from '@/lib/store/clock';
import { createStore } from '@/lib/store/createStore';
import { createMemoryStorage } from '@/lib/store/testing/memoryStorage';
import { syncRound } from '@/lib/sync/round';
import { createTransport } from '@/lib/sync/transport';

/**
 * The real store, token handling and sync engine. Requests wait in `wire` until
 * the schedule says what becomes of them.
 */
export async function createDevice(server, account, sabotage) {
  const disk = new Map();
  let refreshToken = await server.openSession(account);
  const now = () => server.clock.now + device.clockError;
  const device = { clockError: 0, wire: [], boot, startRound, deliver, sync };

  /** A cold start. Whatever the last run was doing is lost. */
  function boot() {
    const run = { isDead: false };
    device.kill?.();
    device.kill = () => (run.isDead = true);
    Object.assign(device, { wire: [], round: undefined, dies: undefined });

    const storage = createMemoryStorage(disk);
    const { commit } = storage;
    storage.commit = async (entries) => {
      if (!run.isDead && device.dies !== 'beforeCommit') await commit(entries);
      if (!run.isDead && device.dies) boot();
      if (run.isDead) throw new Error('The app was killed');
    };
    device.store = createStore(
      storage,
      createStampClock(now, () => server.clock.now),
    );

    const http = create({
      adapter: fakeAdapter(
        (request) =>
          new Promise(
            (settle) => run.isDead || device.wire.push({ request, settle }),
          ),
      ),
    });
    const tokens = createTokenSource({
      userId: account.id,
      async refresh() {
        const { data } = await http.post(
          '/auth/refresh',
          { refreshToken },
          { anonymous: true },
        );
        refreshToken = data.refreshToken;
        return data;
      },
      onRefused: () => (device.wasSignedOut = true),
    });
    addBearer(http, () => tokens);
    // Compressing on another thread would put the order out of the schedule's hands.
    device.transport = createTransport(http, undefined, gzipSync);
    sabotage?.(device.store.replica, device.transport);
  }

  function startRound() {
    if (device.round) return;
    const { store, transport } = device;
    const finish = (error) => {
      if (device.store === store)
        Object.assign(device, { round: undefined, error });
    };
    device.round = syncRound({ store, transport }).then(finish, finish);
  }

  /** Moves one request a step on, and returns it. */
  async function deliver(fate = 'answered', pick = 0) {
    await untilIdle();
    const call = device.wire[pick % device.wire.length];
    if (!call) return undefined;
    if (fate !== 'requestLost')
      call.reply ??= await server.answer(call.request);
    if (fate !== 'replyDelayed') {
      device.wire.splice(device.wire.indexOf(call), 1);
      call.settle(fate === 'answered' ? call.reply : undefined);
      await untilIdle();
    }
    return call.request;
  }

  async function sync() {
    startRound();
    while (await deliver());
  }

  boot();
  return device;
}
