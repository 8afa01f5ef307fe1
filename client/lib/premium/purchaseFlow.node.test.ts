import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createPurchaseWorld } from './testing/purchaseWorld';

let world;
beforeEach(() => {
  vi.useFakeTimers();
  world = createPurchaseWorld();
});
afterEach(() => vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(0);
const failOnce = (name) => {
  const works = world.effects[name];
  world.effects[name] = vi.fn(works).mockRejectedValueOnce(new Error('Failed'));
};

async function expectDelivered() {
  expect(world.server.premium).toBe(true);
  expect(world.disk.user.premium).toBe(true);
  expect(await world.isFinished()).toBe(true);
  expect(world.disk.receipts).toEqual([]);
}

describe('a purchase', () => {
  test("shows the store's price, then stores, posts and only then finishes", async () => {
    const app = world.launch();
    await app.open();
    expect(app.state.getState()).toEqual({
      phase: 'ready',
      product: { id: 'premium', price: '$19.99' },
    });
    const phases = [];
    app.state.subscribe(({ phase }) => phases.push(phase));
    await app.buy();
    expect([...new Set(phases)]).toEqual(['buying', 'verifying', 'granted']);
    expect(world.steps.slice(world.steps.indexOf('charge'))).toEqual(
      'charge load store post saveUser finish store'.split(' '),
    );
    await expectDelivered();
  });

  test('is bound to the account', async () => {
    const purchase = vi.fn(world.store.purchase);
    await world.launch({ billing: { purchase } }).buy();
    expect(purchase).toHaveBeenCalledWith('premium', 'keeper');
  });

  test('is made once on a double tap', async () => {
    const app = world.launch();
    await Promise.all([app.buy(), app.buy(), app.restore()]);
    expect(world.count('charge')).toBe(1);
  });

  test.each([
    ['Premium was bought elsewhere', { premium: true }, 'granted'],
    ['the server is out of reach', { reachable: false }, 'offline'],
    ["the server can't verify this store", { stores: [] }, 'notSold'],
  ])('charges nothing when %s', async (_reason, server, phase) => {
    Object.assign(world.server, server);
    const app = world.launch();
    await app.buy();
    expect(app.phase()).toBe(phase);
    expect(world.count('charge')).toBe(0);
  });

  test.each([
    ['soldElsewhere', null, ['apple']],
    ['notSold', null, ['google']],
    ['unavailable', { getProduct: async () => undefined }, ['local']],
  ])('is %s without a store or a product', async (phase, billing, stores) => {
    world.server.stores = stores;
    const app = world.launch({ billing });
    await app.open();
    expect(app.phase()).toBe(phase);
  });

  test('goes through on a full disk', async () => {
    world.effects.store = () => Promise.reject(new Error('Disk full'));
    await world.launch().buy();
    await expectDelivered();
  });

  test('that the server refuses stays open, and counts once it is mended', async () => {
    world.server.verdict = 'invalid';
    const app = world.launch();
    await app.buy();
    expect(app.phase()).toBe('invalid');
    expect(await world.isFinished()).toBe(false);
    world.server.verdict = 'granted';
    await world.launch().catchUp();
    await expectDelivered();
  });
});

describe('reopening the sheet', () => {
  async function phaseOf(app, visit = 'open') {
    await app[visit]();
    return app.phase();
  }

  test.each(['pending', 'invalid', 'otherAccount'])(
    'offers no second charge after the verdict %s, even after a restart',
    async (verdict) => {
      world.server.verdict = verdict;
      const app = world.launch();
      await app.buy();
      expect(await phaseOf(app)).toBe(verdict);
      expect(await phaseOf(world.launch())).toBe(verdict);
      world.store.answerWith('cancelled');
      expect(await phaseOf(app, 'restore')).toBe(verdict);
    },
  );

  test('offers the purchase again after a refund', async () => {
    world.server.verdict = 'refunded';
    await world.launch().buy();
    expect(await phaseOf(world.launch())).toBe('ready');
  });

  test('waits a day for an Ask to Buy, through a restart and a restore', async () => {
    world.store.answerWith('pending');
    await world.launch().buy();
    await vi.advanceTimersByTimeAsync(23 * 3_600_000);
    expect(await phaseOf(world.launch())).toBe('pending');
    expect(await phaseOf(world.launch(), 'restore')).toBe('pending');
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(await phaseOf(world.launch())).toBe('ready');
  });

  test('tells a failing server from a lost connection, and notices its return', async () => {
    failOnce('offer');
    const app = world.launch();
    expect(await phaseOf(app)).toBe('serverTrouble');
    expect(await phaseOf(app, 'recheck')).toBe('ready');
  });
});

describe('killing the app', () => {
  const isKilled = async (app, work) =>
    (await Promise.race([work, app.killed])) === 'killed';

  test('at any moment of a purchase, and again of its recovery, ends in Premium', async () => {
    const diedAfter = new Set();
    for (let first = 0, survived = false; !survived; first++)
      for (let second = 0, recovered = false; !recovered; second++) {
        world = createPurchaseWorld();
        const buyer = world.launch({ killAt: first });
        survived = !(await isKilled(buyer, buyer.buy()));
        if (world.count('charge') === 0) break;
        diedAfter.add(world.steps.at(-1));
        if (await world.isFinished())
          expect(world.disk.user.premium).toBe(true);

        const relaunch = world.launch({ killAt: second });
        recovered = !(await isKilled(relaunch, relaunch.catchUp()));
        if (!recovered) await world.launch().catchUp();
        await expectDelivered();
        expect(world.count('charge')).toBe(1);
      }
    expect([...diedAfter]).toEqual(
      'charge load store post saveUser finish'.split(' '),
    );
  });

  test('leaves a stored receipt that needs no help from the store', async () => {
    failOnce('post');
    const app = world.launch();
    await app.buy();
    app.stop();
    const listPurchases = () => Promise.reject(new Error('Unavailable'));
    await world.launch({ billing: { listPurchases } }).catchUp();
    await expectDelivered();
  });
});

describe('known ways to lose a purchase', () => {
  test('the connection drops after the charge', async () => {
    const app = world.launch({
      billing: {
        purchase() {
          world.server.reachable = false;
          return world.store.purchase();
        },
      },
    });
    await app.buy();
    await vi.advanceTimersByTimeAsync(45_000);
    expect(app.phase()).toBe('unanswered');
    expect(world.count('post')).toBe(5);
    expect(world.disk.receipts).toHaveLength(1);
    expect(await world.isFinished()).toBe(false);

    world.server.reachable = true;
    await vi.advanceTimersByTimeAsync(60_000);
    expect(app.phase()).toBe('granted');
    await expectDelivered();
    expect(vi.getTimerCount()).toBe(0);
  });

  test('Ask to Buy waits with no transaction, then is approved', async () => {
    world.store.answerWith('pending');
    const app = world.launch();
    await app.buy();
    expect(app.phase()).toBe('pending');
    expect(world.count('post')).toBe(0);
    world.store.approve();
    await settle();
    expect(app.phase()).toBe('granted');
    await expectDelivered();
  });

  test('a pending payment grants nothing until it completes', async () => {
    world.server.verdict = 'pending';
    const app = world.launch();
    await app.buy();
    expect(app.phase()).toBe('pending');
    expect(world.disk.user.premium).toBe(false);
    expect(await world.isFinished()).toBe(false);
    world.server.verdict = 'granted';
    await app.catchUp();
    await expectDelivered();
  });

  test('the store misses the finish, which is retried', async () => {
    failOnce('finish');
    const app = world.launch();
    await app.buy();
    expect(app.phase()).toBe('granted');
    expect(world.disk.receipts).toHaveLength(1);
    await vi.runAllTimersAsync();
    await expectDelivered();
  });

  test.each(['granted', 'refunded', 'otherAccount'])(
    '"already owned" restores and reports the verdict: %s',
    async (verdict) => {
      world.store.answerWith('alreadyOwned');
      world.server.verdict = verdict;
      const app = world.launch();
      await app.buy();
      expect(app.phase()).toBe(verdict);
      expect(await world.isFinished()).toBe(verdict !== 'otherAccount');
    },
  );

  test.each(['cancelled', 'declined', 'unavailable'])(
    'a purchase that ends as %s can be tried again',
    async (outcome) => {
      world.store.answerWith(outcome);
      const app = world.launch();
      await app.buy();
      expect(app.phase()).toBe(outcome);
      expect(world.disk.user.premium).toBe(false);
      world.store.answerWith('purchased');
      await app.buy();
      await expectDelivered();
    },
  );

  test('the phone still lists a refunded purchase', async () => {
    const app = world.launch();
    await app.buy();
    world.server.verdict = 'refunded';
    world.store.approve();
    await settle();
    await app.catchUp();
    expect(world.disk.user.premium).toBe(false);
  });

  test('a payment completes outside the app, with no sheet open', async () => {
    world.launch();
    world.store.approve();
    await settle();
    await expectDelivered();
  });

  test('a purchase arrives while signed out', async () => {
    world.launch().stop();
    world.store.approve();
    await settle();
    expect(await world.isFinished()).toBe(false);
    await world.launch().catchUp();
    await expectDelivered();
  });

  test('restoring offline is not reported as a cancel', async () => {
    world.server.reachable = false;
    world.store.answerWith('cancelled');
    const app = world.launch();
    await app.restore();
    expect(app.phase()).toBe('offline');
  });

  test('a finished purchase can still be restored', async () => {
    await world.launch().buy();
    world.server.premium = false;
    await world.launch().restore();
    await expectDelivered();
    expect(world.count('charge')).toBe(1);
  });
});

test('restoring with no purchase says so', async () => {
  const app = world.launch();
  await app.restore();
  expect(app.phase()).toBe('nothingToRestore');
});

test('a delivered purchase is not posted at each launch, and holds offline', async () => {
  await world.launch().buy();
  world.server.reachable = false;
  const app = world.launch();
  await app.catchUp();
  await app.recheck();
  expect(world.count('post')).toBe(1);
  expect(world.disk.user.premium).toBe(true);
});
