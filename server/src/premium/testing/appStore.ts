import 'reflect-metadata';
import { randomUUID, webcrypto, X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';
import { INTERMEDIATE_MARKER, LEAF_MARKER } from '../stores/appleSignature';

export const BUNDLE_ID = 'app.example.reef';
export const PRODUCT_ID = 'reef.premium';
export const APP_ID = 1234;
export const BOUGHT_AT = Date.parse('2026-03-09T18:00:00Z');

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issue(name, issuer, { ca, marker, from, to }) {
  const keys = await webcrypto.subtle.generateKey(ECDSA, true, [
    'sign',
    'verify',
  ]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(from ?? '2020-01-01'),
    notAfter: new Date(to ?? '2060-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ECDSA,
    extensions: [
      new x509.BasicConstraintsExtension(ca, undefined, true),
      ...(marker ? [new x509.Extension(marker, false, ASN1_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

/** A three-level chain with Apple's markers. `flaws` overrides any link. */
export async function createAppStore(flaws = {}) {
  const root = await issue('Root', null, { ca: true, ...flaws.root });
  const intermediate = await issue('Intermediate', root, {
    ca: true,
    marker: INTERMEDIATE_MARKER,
    ...flaws.intermediate,
  });
  const leaf = await issue('Leaf', intermediate, {
    ca: false,
    marker: LEAF_MARKER,
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );

  const sign = (payload, header = {}) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.keys.privateKey);

  const transaction = (fields = {}) =>
    sign({
      bundleId: BUNDLE_ID,
      productId: PRODUCT_ID,
      type: 'Non-Consumable',
      environment: 'Production',
      originalTransactionId: randomUUID(),
      transactionId: randomUUID(),
      originalPurchaseDate: BOUGHT_AT,
      purchaseDate: BOUGHT_AT,
      signedDate: BOUGHT_AT,
      ...fields,
    });

  const notice = async (notificationType, fields = {}, data = {}) =>
    sign({
      notificationType,
      notificationUUID: randomUUID(),
      signedDate: fields.signedDate ?? BOUGHT_AT,
      data: {
        bundleId: BUNDLE_ID,
        appAppleId: APP_ID,
        environment: fields.environment ?? 'Production',
        signedTransactionInfo: await transaction(fields),
        ...data,
      },
    });

  return {
    root: new X509Certificate(root.certificate.toString('pem')),
    x5c,
    sign,
    transaction,
    notice,
  };
}
