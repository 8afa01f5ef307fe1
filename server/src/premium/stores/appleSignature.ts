import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { MINUTE } from '@reef/core/time/zoned';
import { orRefuse, refuseUnless } from './statement';

/** Apple's root signs much else; these mark the App Store's own signers. */
export const LEAF_MARKER = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';

const CLOCK_SLACK = MINUTE;

const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  subject.issuer === issuer.subject && subject.verify(issuer.publicKey);

const hasMarker = (certificate: X509Certificate, oid: string) =>
  new ParsedCertificate(certificate.raw).getExtension(oid) !== null;

const isInDate = ({ validFrom, validTo }: X509Certificate, time: number) =>
  Date.parse(validFrom) - CLOCK_SLACK <= time &&
  time <= Date.parse(validTo) + CLOCK_SLACK;

function checkAppleChain(
  leaf: X509Certificate,
  intermediate: X509Certificate,
  root: X509Certificate,
  time: number,
) {
  refuseUnless(
    intermediate.ca &&
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate),
    "The receipt's certificates don't lead to the trusted Apple root.",
  );
  refuseUnless(
    hasMarker(leaf, LEAF_MARKER) &&
      hasMarker(intermediate, INTERMEDIATE_MARKER),
    "The receipt's certificates lack the App Store's markers.",
  );
  refuseUnless(
    [leaf, intermediate, root].every((link) => isInDate(link, time)),
    'A certificate was out of date when the receipt was signed.',
  );
}

/** The payload of a JWS that the App Store signed, with no other rule applied. */
export async function verifyAppleSignature(
  jws: string,
  root: X509Certificate,
  now = Date.now(),
) {
  const { x5c, payload } = await orRefuse(
    'The receipt is not a signed transaction.',
    () => ({ x5c: decodeProtectedHeader(jws).x5c, payload: decodeJwt(jws) }),
  );
  // The third is the sender's idea of the root, which earns no trust.
  const [leaf, intermediate, ...rest] = await orRefuse(
    "The receipt's certificates can't be read.",
    () =>
      (x5c ?? []).map((der) => new X509Certificate(Buffer.from(der, 'base64'))),
  );
  refuseUnless(
    leaf && intermediate && rest.length === 1,
    'The receipt must carry three certificates.',
  );
  const { signedDate } = payload;
  const signedAt = typeof signedDate === 'number' ? signedDate : now;
  checkAppleChain(leaf, intermediate, root, signedAt);
  await orRefuse("The receipt's signature is wrong.", () =>
    compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] }),
  );
  return payload;
}
