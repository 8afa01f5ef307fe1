import { expect, test } from 'vitest';
import { BOUGHT_AT, BUNDLE_ID, PRODUCT_ID } from '../testing/appStore';
import { createPlayStore } from '../testing/playStore';
import { readGoogleReceipt } from './google';

const store = createPlayStore();
const read = (proof) =>
  readGoogleReceipt(proof, {
    licenseKey: store.publicKey,
    packageName: BUNDLE_ID,
    productId: PRODUCT_ID,
  });

test('signed purchase data names the purchase and its buyer', async () => {
  const proof = store.purchase({
    purchaseToken: 'token',
    obfuscatedAccountId: 'ABC',
  });
  expect(await read(proof)).toMatchObject({
    source: 'google',
    key: 'token',
    state: 'active',
    purchasedAt: BOUGHT_AT,
    accountToken: 'abc',
  });
});

test.each([
  [4, 'pending'],
  [1, 'refunded'],
  [2, 'refunded'],
])('state %i is %s', async (purchaseState, state) => {
  expect((await read(store.purchase({ purchaseState }))).state).toBe(state);
});

const genuine = store.purchase();

test.each([
  ['one added space', { ...genuine, receipt: `${genuine.receipt} ` }, /wrong/],
  ['no signature', { ...genuine, signature: undefined }, /needs its signature/],
  ['a garbled signature', { ...genuine, signature: '!' }, /wrong/],
  ['another key', createPlayStore().purchase(), /wrong/],
  ['another app', store.purchase({ packageName: 'other' }), /another app/],
  ['another product', store.purchase({ productId: 'coins' }), /one-time/],
  ['an unknown state', store.purchase({ purchaseState: 3 }), /purchaseState/],
  ['no JSON', store.signed('text'), /not JSON/],
])('it is refused with %s', async (_flaw, proof, reason) => {
  await expect(read(proof)).rejects.toThrow(reason);
});
