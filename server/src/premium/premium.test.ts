import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { wipeAccount } from '../accounts/accounts';
import { SUBJECTS } from '../app/subjects';
import { serverForTest } from '../testing/forTest';
import { startTestServer } from '../testing/testServer';
import { requirePremium } from './gate';
import { grantPremium, revokePremium } from './purchases';
import {
  APP_ID,
  BOUGHT_AT,
  BUNDLE_ID,
  createAppStore,
  PRODUCT_ID,
} from './testing/appStore';
import { createPlayStore } from './testing/playStore';

const apple = await createAppStore();
const google = createPlayStore();
const folder = await mkdtemp(join(tmpdir(), 'reef-root-'));
await writeFile(join(folder, 'root.cer'), apple.root.raw);
await writeFile(join(folder, 'root.pem'), apple.root.toString());

const env = {
  PREMIUM_PRODUCT_ID: PRODUCT_ID,
  APPLE_BUNDLE_ID: BUNDLE_ID,
  APPLE_APP_ID: String(APP_ID),
  APPLE_ROOT_CERT: join(folder, 'root.cer'),
  GOOGLE_PACKAGE_NAME: BUNDLE_ID,
  GOOGLE_LICENSE_KEY: google.publicKey
    .export({ format: 'der', type: 'spki' })
    .toString('base64'),
};
const gated = {
  name: 'gated',
  routes: (api) =>
    void api.post(
      '/gated',
      { onRequest: requirePremium('receiptScan') },
      () => ({}),
    ),
};
const server = await startTestServer({ env, subjects: [...SUBJECTS, gated] });
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const claim = async (user, fields) =>
  user.post('/premium/verify', {
    store: 'apple',
    receipt: await apple.transaction(fields),
  });
const notify = async (type, fields) =>
  server.post('/premium/apple-notifications', {
    signedPayload: await apple.notice(type, fields),
  });
const isPremium = async (user) => (await user.get('/account')).body.premium;
const refusal = ({ status, body }) => `${status} ${body.error?.code}`;
const saleTo = (user) => ({
  originalTransactionId: randomUUID(),
  appAccountToken: user?.id.toUpperCase(),
});
const later = (sale, ms) => ({ ...sale, signedDate: BOUGHT_AT + ms });
const refundOf = (sale, ms = 1) => ({
  ...later(sale, ms),
  revocationDate: BOUGHT_AT + ms,
});

describe('claiming', () => {
  test('grants Premium from the purchase date, and again when repeated', async () => {
    const user = await server.signUp();
    const sale = saleTo(user);
    const first = await claim(user, sale);
    expect(first.body).toMatchObject({
      id: user.id,
      premium: true,
      premiumPurchasedAt: '2026-03-09T18:00:00.000Z',
      premiumSource: 'apple',
    });
    expect((await claim(user, sale)).body).toEqual(first.body);
    expect((await claim(user, later(sale, 9))).body).toEqual(first.body);
    expect((await user.signIn()).user).toEqual(first.body);
  });

  test("refuses a purchase made for another account, even before that one's claim", async () => {
    const [buyer, other] = [await server.signUp(), await server.signUp()];
    const sale = saleTo(buyer);
    expect(refusal(await claim(other, sale))).toBe(
      '409 owned_by_another_account',
    );
    expect((await claim(buyer, sale)).status).toBe(200);
    expect((await claim(other, later(sale, 9))).status).toBe(409);
    expect(await isPremium(other)).toBe(false);
  });

  test('gives an unbound purchase one owner under concurrent claims', async () => {
    const users = await Promise.all(
      Array.from({ length: 6 }, () => server.signUp()),
    );
    const proof = { store: 'apple', receipt: await apple.transaction() };
    const replies = await Promise.all(
      users.map((user) => user.post('/premium/verify', proof)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 409, 409, 409, 409, 409,
    ]);
    expect(await Promise.all(users.map(isPremium))).toEqual(
      replies.map(({ status }) => status === 200),
    );
  });

  test("frees a wiped account's purchase, but not its refunded one", async () => {
    const [buyer, heir] = [await server.signUp(), await server.signUp()];
    const [kept, refunded] = [saleTo(buyer), saleTo(buyer)];
    await claim(buyer, kept);
    await notify('REFUND', refundOf(refunded));
    await wipeAccount(server.context, buyer.account);
    expect((await claim(heir, refunded)).status).toBe(422);
    expect((await claim(heir, kept)).status).toBe(200);
  });

  test('refuses a forged receipt, a local one and a signed-out caller', async () => {
    const user = await server.signUp();
    const forged = await (await createAppStore()).transaction();
    const post = async (store, receipt) =>
      refusal(await user.post('/premium/verify', { store, receipt }));
    expect(await post('apple', forged)).toBe('422 receipt_invalid');
    expect(await post('local', 'local')).toBe('422 store_not_set_up');
    expect((await claim(server, {})).status).toBe(401);
    expect(await isPremium(user)).toBe(false);
  });

  test('waits for a pending Google payment, and keeps its refund', async () => {
    const user = await server.signUp();
    const sale = { purchaseToken: randomUUID(), obfuscatedAccountId: user.id };
    const post = (purchaseState) =>
      user.post('/premium/verify', google.purchase({ ...sale, purchaseState }));
    expect((await post(4)).status).toBe(202);
    expect(await isPremium(user)).toBe(false);
    expect((await post(0)).body.premiumSource).toBe('google');
    expect(refusal(await post(2))).toBe('422 purchase_refunded');
    expect(refusal(await post(0))).toBe('422 purchase_refunded');
    expect(await isPremium(user)).toBe(false);
  });
});

describe("Apple's notices", () => {
  test.each(['REFUND', 'REVOKE'])('%s ends Premium for good', async (type) => {
    const user = await server.signUp();
    const sale = saleTo(user);
    await claim(user, sale);
    expect((await notify(type, refundOf(sale, 0))).status).toBe(200);
    expect(refusal(await claim(user, sale))).toBe('422 purchase_refunded');
    expect((await user.get('/account')).body).toMatchObject({
      premium: false,
      premiumPurchasedAt: null,
    });
  });

  const orders = (items) =>
    items.length < 2
      ? [items]
      : items.flatMap((item, at) =>
          orders(items.toSpliced(at, 1)).map((rest) => [item, ...rest]),
        );

  test.each([
    [['claim', 'refund'], false],
    [['claim', 'refund', 'reversal'], true],
    [['claim', 'refund', 'reversal', 'secondRefund'], false],
  ])('%j give the same result in any order', async (names, premium) => {
    const user = await server.signUp();
    for (const order of orders(names)) {
      await server.context.db.deleteFrom('purchases').execute();
      const sale = saleTo(undefined);
      const events = {
        claim: () => claim(user, sale),
        refund: () => notify('REFUND', refundOf(sale, 1)),
        reversal: () => notify('REFUND_REVERSED', later(sale, 2)),
        secondRefund: () => notify('REFUND', refundOf(sale, 3)),
      };
      for (const name of order) await events[name]();
      expect(await isPremium(user), order.join()).toBe(premium);
    }
  });

  test('a charge grants Premium though the app never calls', async () => {
    const user = await server.signUp();
    await notify('ONE_TIME_CHARGE', saleTo(user));
    expect(await isPremium(user)).toBe(true);
  });

  test('a refund spares a purchase from the other store', async () => {
    const user = await server.signUp();
    const sale = saleTo(user);
    await claim(user, sale);
    await user.post('/premium/verify', google.purchase());
    await notify('REFUND', refundOf(sale));
    expect((await user.get('/account')).body.premiumSource).toBe('google');
  });

  test('buying again after a refund counts for the new buyer', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    const sale = saleTo(first);
    await notify('REFUND', refundOf(sale));
    const again = { ...later(sale, 2), appAccountToken: second.id };
    expect((await claim(second, again)).status).toBe(200);
    expect(await isPremium(first)).toBe(false);
  });

  test('a forged one changes nothing', async () => {
    const user = await server.signUp();
    const sale = saleTo(user);
    await claim(user, sale);
    const reply = await server.post('/premium/apple-notifications', {
      signedPayload: await (
        await createAppStore()
      ).notice('REFUND', refundOf(sale)),
    });
    expect(reply.status).toBe(422);
    expect(await isPremium(user)).toBe(true);
  });
});

describe('settings', () => {
  test('a sandbox purchase is labelled, and counts only while allowed', async () => {
    const own = await serverForTest({
      env: { ...env, APPLE_ROOT_CERT: join(folder, 'root.pem') },
    });
    const user = await own.signUp();
    const sale = { ...saleTo(user), environment: 'Sandbox' };
    expect(refusal(await claim(user, sale))).toBe('422 sandbox_not_allowed');
    await own.restart({ APPLE_ALLOW_SANDBOX: 'true' });
    expect((await claim(user, sale)).body.premiumSource).toBe('apple-sandbox');
    await own.restart({ APPLE_ALLOW_SANDBOX: 'false' });
    expect(await isPremium(user)).toBe(false);
  });

  test('with accounts named, only their sandbox purchases count', async () => {
    const own = await serverForTest({
      env: { ...env, APPLE_ALLOW_SANDBOX: 'true' },
    });
    const [reviewer, early, late] = [
      await own.signUp(),
      await own.signUp(),
      await own.signUp(),
    ];
    const inSandbox = (user) => ({ ...saleTo(user), environment: 'Sandbox' });
    expect((await claim(early, inSandbox(early))).body.premium).toBe(true);

    const { email } = (await reviewer.get('/account')).body;
    const APPLE_SANDBOX_ACCOUNTS = `qa@example.com, ${email.toUpperCase()},`;
    await own.restart({ APPLE_SANDBOX_ACCOUNTS });
    await claim(reviewer, inSandbox(reviewer));
    expect(await isPremium(reviewer)).toBe(true);
    expect(await isPremium(early)).toBe(false);
    const refused = await claim(late, inSandbox(late));
    expect(refusal(refused)).toBe('422 sandbox_not_allowed');
    expect(refused.body.error.message).toContain('APPLE_SANDBOX_ACCOUNTS');
    const notice = await own.post('/premium/apple-notifications', {
      signedPayload: await apple.notice('ONE_TIME_CHARGE', inSandbox(late)),
    });
    expect(notice.status).toBe(200);
    expect(await isPremium(late)).toBe(false);
    expect((await claim(late, saleTo(late))).body.premiumSource).toBe('apple');

    await own.restart({ APPLE_SANDBOX_ACCOUNTS, APPLE_ALLOW_SANDBOX: 'false' });
    expect(await isPremium(reviewer)).toBe(false);
  });

  test('without them no store is offered or believed', async () => {
    const user = await (await serverForTest()).signUp();
    expect((await user.get('/premium/offer')).body.stores).toEqual([]);
    expect(refusal(await claim(user, {}))).toBe('422 store_not_set_up');
    const reply = await user.post('/premium/verify', google.purchase());
    expect(refusal(reply)).toBe('422 store_not_set_up');
  });

  test('with them both stores are offered', async () => {
    const user = await server.signUp();
    expect((await user.get('/premium/offer')).body).toMatchObject({
      productId: PRODUCT_ID,
      stores: ['apple', 'google'],
    });
  });

  test.each([
    'APPLE_ROOT_CERT',
    'GOOGLE_LICENSE_KEY',
    'APPLE_APP_ID',
    'APPLE_ALLOW_SANDBOX',
    'APPLE_SANDBOX_ACCOUNTS',
    'APPLE_STORE_URL',
  ])('a bad %s stops the start', async (name) => {
    await expect(
      startTestServer({ env: { [name]: 'nonsense' } }),
    ).rejects.toThrow(`${name}: Must be`);
  });

  test('the demo sells to everyone', async () => {
    const demo = await serverForTest({ demo: true });
    for (const user of [await demo.signUp(), await demo.signUp()]) {
      const reply = await user.post('/premium/verify', {
        store: 'local',
        receipt: 'local',
      });
      expect(reply.body).toMatchObject({
        premium: true,
        premiumSource: 'local',
      });
    }
  });
});

test('the gate answers 402 before the body, and follows grant and revoke', async () => {
  const user = await server.signUp();
  const broken = await user.post('/gated', '{', {
    'content-type': 'application/json',
  });
  expect(refusal(broken)).toBe('402 premium_required');
  for (const [change, status] of [
    [grantPremium, 200],
    [revokePremium, 402],
    [grantPremium, 200],
  ]) {
    await change(server.context, user.account);
    expect((await user.post('/gated', {})).status).toBe(status);
  }
});

test('no receipt undoes a revoke', async () => {
  const user = await server.signUp();
  const sale = saleTo(user);
  await claim(user, sale);
  await revokePremium(server.context, user.account);
  expect((await claim(user, later(sale, 9))).status).toBe(422);
  expect(await isPremium(user)).toBe(false);
});
