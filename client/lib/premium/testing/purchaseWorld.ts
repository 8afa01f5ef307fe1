import { AxiosError } from 'axios';
import { createLocalBilling } from '../billing/localBilling';
import { startPurchaseFlow } from '../purchaseFlow';

/** What outlives the app: the store, the server and the device's disk. */
export function createPurchaseWorld() {
  const store = createLocalBilling();
  const server = {
    reachable: true,
    verdict: 'granted',
    premium: false,
    stores: ['local'],
  };
  const disk = { receipts: [], user: { id: 'keeper', premium: false } };
  /** Every call that reached the world, in order. */
  const steps = [];

  const account = () => ({ id: 'keeper', premium: server.premium });
  const reach = () => {
    if (!server.reachable) throw new AxiosError('Network Error');
  };

  const effects = {
    charge: store.purchase,
    finish: store.finish,
    load: async () => disk.receipts,
    store: async (receipts) => void (disk.receipts = receipts),
    saveUser: async (user) => void (disk.user = user),
    async offer() {
      reach();
      return { user: account(), productId: 'premium', stores: server.stores };
    },
    async post() {
      reach();
      server.premium = server.verdict === 'granted';
      return { verdict: server.verdict, user: account() };
    },
  };

  /** The app dies at moment `killAt`; each call has one before and after it. */
  function launch({ killAt = Infinity, billing = {} } = {}) {
    let moment = 0;
    let die;
    const killed = new Promise((resolve) => (die = resolve));
    const tick = async () => {
      if (moment++ < killAt) return;
      die('killed');
      await new Promise(() => {});
    };
    const call =
      (name) =>
      async (...args) => {
        await tick();
        steps.push(name);
        const result = await effects[name](...args);
        await tick();
        return result;
      };
    const flow = startPurchaseFlow({
      billing: billing && {
        ...store,
        purchase: call('charge'),
        finish: call('finish'),
        ...billing,
      },
      storage: { load: call('load'), save: call('store') },
      approvalStorage: {
        load: async () => disk.awaitedUntil,
        save: async (until) => void (disk.awaitedUntil = until),
      },
      verify: call('post'),
      fetchOffer: call('offer'),
      saveUser: call('saveUser'),
      currentUser: () => disk.user,
    });
    return { ...flow, killed, phase: () => flow.state.getState().phase };
  }

  return {
    store,
    server,
    disk,
    effects,
    steps,
    launch,
    count: (name) => steps.filter((step) => step === name).length,
    isFinished: async () => (await store.listPurchases())[0]?.finished,
  };
}
