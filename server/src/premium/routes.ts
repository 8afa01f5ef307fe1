import * as z from 'zod';
import { userSchema } from '@reef/core/account/contract';
import {
  offerSchema,
  type Proof,
  proofSchema,
  signedText,
} from '@reef/core/premium/contract';
import { describeUser } from '../accounts/user';
import type { Account, Api, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { recordStatement, unsignedStatement } from './purchases';
import {
  appleSettings,
  describeShop,
  googleSettings,
  maySandbox,
} from './settings';
import { readAppleNotice, readAppleReceipt } from './stores/apple';
import { readGoogleReceipt } from './stores/google';
import { ReceiptRefused } from './stores/statement';

function setUp<T>(settings: T | undefined, store: string) {
  if (settings) return settings;
  throw new ReceiptRefused(
    `This server is not set up for purchases from ${store}.`,
    'store_not_set_up',
  );
}

const appStore = (context: Context) =>
  setUp(appleSettings(context), 'the App Store');

async function readProof(context: Context, account: Account, proof: Proof) {
  switch (proof.store) {
    case 'apple':
      return readAppleReceipt(proof.receipt, appStore(context));
    case 'google':
      return readGoogleReceipt(
        proof,
        setUp(googleSettings(context), 'Google Play'),
      );
    case 'local':
      setUp(context.config.demo, "the demo's store");
      return unsignedStatement(context, account, 'local');
  }
}

export function purchaseRoutes(api: Api, context: Context) {
  api.get(
    '/premium/offer',
    {
      schema: {
        summary: 'Get the product and the stores that this server can verify',
        response: { 200: offerSchema },
      },
    },
    async ({ account }) => ({
      ...describeShop(context),
      user: await describeUser(context, account),
    }),
  );

  api.post(
    '/premium/verify',
    {
      schema: {
        summary: "Claim Premium with a store's receipt; 202 while it is unpaid",
        body: proofSchema,
        response: { 200: userSchema, 202: userSchema },
      },
    },
    async ({ account, body }, reply) => {
      const statement = await readProof(context, account, body);
      if (statement.source === 'apple-sandbox' && !maySandbox(context, account))
        throw new ReceiptRefused(
          'This is a sandbox purchase, and the account is not in APPLE_SANDBOX_ACCOUNTS.',
          'sandbox_not_allowed',
        );
      if (statement.state === 'pending')
        return reply.code(202).send(await describeUser(context, account));
      const purchase = await recordStatement(context, statement, account);
      if (purchase.refunded || purchase.withdrawn)
        throw new ReceiptRefused(
          'This purchase was refunded or withdrawn.',
          'purchase_refunded',
        );
      if (purchase.accountId !== account.id)
        throw new HttpError(
          409,
          'owned_by_another_account',
          'This purchase belongs to another account.',
        );
      return describeUser(context, account);
    },
  );

  api.post(
    '/premium/apple-notifications',
    {
      config: { public: true },
      schema: {
        summary: 'Take an App Store Server Notification, version 2',
        body: z.object({ signedPayload: signedText }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      const statement = await readAppleNotice(
        body.signedPayload,
        appStore(context),
      );
      if (statement) await recordStatement(context, statement);
      return {};
    },
  );
}
