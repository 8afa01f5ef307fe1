import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { BOUGHT_AT, BUNDLE_ID, PRODUCT_ID } from './appStore';

export function createPlayStore() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });

  const signed = (receipt) => ({
    store: 'google',
    receipt,
    signature: sign('sha1', Buffer.from(receipt), privateKey).toString(
      'base64',
    ),
  });

  const purchase = (fields = {}) =>
    signed(
      JSON.stringify({
        packageName: BUNDLE_ID,
        productId: PRODUCT_ID,
        purchaseToken: randomUUID(),
        purchaseTime: BOUGHT_AT,
        purchaseState: 0,
        ...fields,
      }),
    );

  return { publicKey, signed, purchase };
}
