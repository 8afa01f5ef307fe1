import { SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import {
  APP_ID,
  BOUGHT_AT,
  BUNDLE_ID,
  createAppStore,
  PRODUCT_ID,
} from '../testing/appStore';
import { readAppleNotice, readAppleReceipt } from './apple';
import { ReceiptRefused } from './statement';

const store = await createAppStore();
const trusting = ({ root }) => ({
  root,
  bundleId: BUNDLE_ID,
  productId: PRODUCT_ID,
  appId: APP_ID,
  allowSandbox: true,
});
const read = async (jws, trusted = store) =>
  readAppleReceipt(await jws, trusting(trusted));
const readNotice = async (jws) => readAppleNotice(await jws, trusting(store));

async function expectRefusal(reading, reason) {
  await expect(reading).rejects.toThrow(ReceiptRefused);
  await expect(reading).rejects.toThrow(reason);
}

describe('a signed transaction', () => {
  test('names the purchase, its date and its buyer', async () => {
    const receipt = store.transaction({
      originalTransactionId: '2000000123',
      appAccountToken: 'ABCDEF00-0000-4000-8000-000000000001',
      signedDate: BOUGHT_AT + 5,
      fieldOfTheFuture: true,
    });
    expect(await read(receipt)).toEqual({
      source: 'apple',
      key: '2000000123',
      state: 'active',
      purchasedAt: BOUGHT_AT,
      statedAt: BOUGHT_AT + 5,
      accountToken: 'abcdef00-0000-4000-8000-000000000001',
    });
  });

  test('tells of a refund and of the sandbox', async () => {
    const receipt = store.transaction({
      revocationDate: BOUGHT_AT,
      environment: 'Sandbox',
    });
    expect(await read(receipt)).toMatchObject({
      state: 'refunded',
      source: 'apple-sandbox',
    });
  });

  test.each([
    [{ bundleId: 'app.example.other' }, /another app/],
    [{ productId: 'coins' }, /not for the one-time/],
    [{ type: 'Consumable' }, /not for the one-time/],
    [{ type: 'Auto-Renewable Subscription' }, /not for the one-time/],
    [{ environment: 'Xcode' }, /environment/],
    [{ environment: 'LocalTesting' }, /environment/],
    [{ originalTransactionId: undefined }, /originalTransactionId/],
    [{ signedDate: undefined }, /signedDate/],
  ])('is refused with %o', (fields, reason) =>
    expectRefusal(read(store.transaction(fields)), reason),
  );
});

describe('the chain', () => {
  test.each([
    [{ leaf: { marker: null } }, /markers/],
    [{ intermediate: { marker: null } }, /markers/],
    [{ intermediate: { ca: false } }, /trusted Apple root/],
    [{ leaf: { to: BOUGHT_AT - 61_000 } }, /out of date/],
    [{ intermediate: { from: BOUGHT_AT + 61_000 } }, /out of date/],
    [{ root: { to: '2025-01-01' } }, /out of date/],
  ])('is refused with %o', async (flaws, reason) => {
    const flawed = await createAppStore(flaws);
    await expectRefusal(read(flawed.transaction(), flawed), reason);
  });

  test('is judged when it signed, with a minute of slack', async () => {
    const lapsed = await createAppStore({ leaf: { to: BOUGHT_AT - 59_000 } });
    expect((await read(lapsed.transaction(), lapsed)).state).toBe('active');
  });

  test('gains nothing from its own root, or from ours appended', async () => {
    const other = await createAppStore();
    const [leaf, intermediate] = other.x5c;
    for (const x5c of [
      other.x5c,
      [leaf, intermediate, store.x5c[2]],
      [leaf, store.x5c[1], store.x5c[2]],
    ])
      await expectRefusal(read(other.sign({}, { x5c })), /trusted Apple root/);
  });

  test.each([
    [undefined, /three certificates/],
    [store.x5c.slice(0, 2), /three certificates/],
    [[...store.x5c, store.x5c[2]], /three certificates/],
    [['a', 'b', 'c'], /can't be read/],
    ['text', /can't be read/],
  ])('must be three certificates (%#)', (x5c, reason) =>
    expectRefusal(read(store.sign({}, { x5c })), reason),
  );
});

describe('the signature', () => {
  test('covers the payload', async () => {
    const [header, , signature] = (await store.transaction()).split('.');
    const [, payload] = (await store.transaction()).split('.');
    await expectRefusal(
      read([header, payload, signature].join('.')),
      /signature is wrong/,
    );
  });

  test("must be ES256 by the leaf's key", async () => {
    const { x5c } = store;
    const other = await createAppStore();
    const symmetric = new SignJWT({})
      .setProtectedHeader({ alg: 'HS256', x5c })
      .sign(Buffer.from(x5c[0]));
    for (const jws of [other.sign({}, { x5c }), symmetric])
      await expectRefusal(read(jws), /signature is wrong/);
  });

  test.each(['text', 'a.b.c', 'e30.e30', '..'])('is absent from %s', (text) =>
    expectRefusal(read(text), /not a signed transaction/),
  );
});

describe('a notice', () => {
  test.each([
    ['REFUND', 'refunded'],
    ['REVOKE', 'refunded'],
    ['REFUND_REVERSED', 'active'],
    ['ONE_TIME_CHARGE', 'active'],
    ['TEST', undefined],
    ['REFUND_DECLINED', undefined],
    ['CONSUMPTION_REQUEST', undefined],
  ])('of type %s states %s', async (type, state) => {
    expect((await readNotice(store.notice(type)))?.state).toBe(state);
  });

  test('about another product, or about none, states nothing', async () => {
    const coins = store.notice('REFUND', { productId: 'coins' });
    const summary = store.sign({ notificationType: 'RENEWAL_EXTENSION' });
    expect(await readNotice(coins)).toBeUndefined();
    expect(await readNotice(summary)).toBeUndefined();
  });

  test.each([
    [{ bundleId: 'app.example.other' }, /another app/],
    [{ appAppleId: 9 }, /APPLE_APP_ID/],
    [{ signedTransactionInfo: undefined }, /no transaction/],
  ])('is refused with %o', (data, reason) =>
    expectRefusal(readNotice(store.notice('REFUND', {}, data)), reason),
  );

  test('does not vouch for the transaction inside it', async () => {
    const signedTransactionInfo = await (await createAppStore()).transaction();
    await expectRefusal(
      readNotice(store.notice('REFUND', {}, { signedTransactionInfo })),
      /trusted Apple root/,
    );
  });
});
