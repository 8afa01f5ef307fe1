import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { emailSchema } from '@reef/core/account/contract';
import type { StoreName } from '@reef/core/premium/contract';
import type { Account, Context } from '../app/context';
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

const emailList = z
  .string()
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[\s,;]/)
      .filter(Boolean),
  )
  .refine(
    (list) =>
      list.length > 0 &&
      list.every((one) => emailSchema.safeParse(one).success),
    'Must be e-mail addresses, separated by commas',
  );

export const premiumSettings = defineSettings({
  PREMIUM_PRODUCT_ID: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_APP_ID: z.coerce.number("Must be the app's numeric id").optional(),
  APPLE_ROOT_CERT: loaded(
    (path) => new X509Certificate(readFileSync(path)),
    'Must be the path of a DER or PEM certificate',
  ),
  APPLE_ALLOW_SANDBOX: z.stringbool('Must be true or false').default(false),
  APPLE_SANDBOX_ACCOUNTS: emailList.optional(),
  APPLE_STORE_URL: z
    .url({ protocol: /^https$/, error: 'Must be an https:// address' })
    .optional(),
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

export function maySandbox(context: Context, { email }: Account) {
  const { APPLE_ALLOW_SANDBOX: isOn, APPLE_SANDBOX_ACCOUNTS: named } =
    premiumSettings(context);
  return isOn && (named?.includes(email) ?? true);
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
  const { PREMIUM_PRODUCT_ID, APPLE_STORE_URL: storeUrl } =
    premiumSettings(context);
  return {
    stores,
    storeUrl,
    productId: PREMIUM_PRODUCT_ID ?? (demo ? 'premium' : null),
  };
}
