import type { FastifyRequest } from 'fastify';
import {
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '@reef/core/premium/features';
import { HttpError } from '../http/errors';
import { findActivePurchase } from './purchases';

/** For a route's `onRequest`, which runs before the body is read. */
export const requirePremium =
  (feature: PremiumFeature) =>
  async ({ server, account }: FastifyRequest) => {
    if (await findActivePurchase(server.context, account)) return;
    throw new HttpError(
      402,
      'premium_required',
      `Unlock Premium to use this: ${PREMIUM_FEATURES[feature].name}`,
    );
  };
