import type { Page } from '@playwright/test';
import { DAY, MINUTE } from '@reef/core/time/zoned';
import { daysAgo } from './keeper';

/** A 300 L tank on 30 ml a day, from a full litre bottle. */
export async function stockTank(keeper, plan = {}) {
  const tankId = await keeper.addTank();
  const productId = await keeper.add('product', {
    name: 'Alk mix',
    type: 'two_part',
    paramKey: 'alkalinity',
    effectPerMlPer100L: 0.053,
  });
  const planId = await keeper.add('dosePlan', {
    tankId,
    productId,
    mlPerDay: 30,
    splits: 1,
    reminder: false,
    active: true,
    ...plan,
  });
  const bottleId = await keeper.add('bottle', {
    productId,
    capacityMl: 1000,
    remainingMl: 1000,
    levelSetAt: daysAgo(1),
  });
  return {
    tankId,
    productId,
    bottleId,
    planId,
    path: `/tanks/${tankId}/dosing`,
  };
}

/**
 * Opens the app, and returns a way to move its clock to a later day. It goes
 * offline, or the server's clock would set it right.
 */
export async function travelOffline(page: Page, open: () => Promise<unknown>) {
  const start = Date.now();
  await page.clock.install();
  await open();
  await page.context().setOffline(true);
  return async (day: number) => {
    await page.clock.setSystemTime(start + day * DAY);
    await page.clock.fastForward(MINUTE);
  };
}
