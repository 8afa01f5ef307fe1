import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { StoreName } from '@reef/core/premium/contract';
import type { Context } from '../app/context';
import { defineSettings } from '../config/settings';
import type { AppleSettings } from './stores/apple';
import type { GoogleSettings } from './stores/google';

const loaded = <T>(load: (text: string) => T, rule: string) =>
  z
    .string()
    .transform((text, check) => {
      try {
        return load(text);
      } catch (error) {
        check.addIssue(`${rule} (${(error as Error).message})`);
        return z.NEVER;
      }
    })
    .optional();

export const premiumSettings = defineSettings({
  PREMIUM_PRODUCT_ID: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_APP_ID: z.coerce.number("Must be the app's numeric id").optional(),
  APPLE_ROOT_CERT: loaded(
    (path) => new X509Certificate(readFileSync(path)),
    'Must be the path of a DER or PEM certificate',
  ),
  APPLE_ALLOW_SANDBOX: z.stringbool('Must be true or false').default(false),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_LICENSE_KEY: loaded(
    (key) =>
      createPublicKey({ key, encoding: 'base64', format: 'der', type: 'spki' }),
    'Must be the base64 licence key from Play Console',
  ),
});

export function appleSettings(context: Context): AppleSettings | undefined {
  const {
    APPLE_ROOT_CERT: root,
    APPLE_BUNDLE_ID: bundleId,
    PREMIUM_PRODUCT_ID: productId,
    APPLE_APP_ID: appId,
    APPLE_ALLOW_SANDBOX: allowSandbox,
  } = premiumSettings(context);
  if (!root || !bundleId || !productId) return undefined;
  return { root, bundleId, productId, appId, allowSandbox };
}

export function googleSettings(context: Context): GoogleSettings | undefined {
  const {
    GOOGLE_LICENSE_KEY: licenseKey,
    GOOGLE_PACKAGE_NAME: packageName,
    PREMIUM_PRODUCT_ID: productId,
  } = premiumSettings(context);
  if (!licenseKey || !packageName || !productId) return undefined;
  return { licenseKey, packageName, productId };
}

export function describeShop(context: Context) {
  const { demo } = context.config;
  const stores: StoreName[] = [];
  if (appleSettings(context)) stores.push('apple');
  if (googleSettings(context)) stores.push('google');
  if (demo) stores.push('local');
  const { PREMIUM_PRODUCT_ID } = premiumSettings(context);
  return { stores, productId: PREMIUM_PRODUCT_ID ?? (demo ? 'premium' : null) };
}
