import type { FastifyRequest } from 'fastify';
import {
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '@reef/core/premium/features';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { findActivePurchase } from './purchases';

export const hasPremium = async (context: Context, account: Account) =>
  (await findActivePurchase(context, account)) !== undefined;

/** For a route's `onRequest`, which runs before the body is read. */
export const requirePremium =
  (feature: PremiumFeature) =>
  async ({ server, account }: FastifyRequest) => {
    if (await hasPremium(server.context, account)) return;
    throw new HttpError(
      402,
      'premium_required',
      `Unlock Premium to use this: ${PREMIUM_FEATURES[feature].name}`,
    );
  };
