import type { Page } from '@playwright/test';
import { shiftDate } from '@reef/core/time/zoned';

const TODAY = '2026-03-04';

export const inDays = (days: number) => shiftDate(TODAY, days);

/**
 * Starts the page's clock at noon, so that no test runs across midnight. The
 * app goes by the server's clock, so the server is made to agree.
 */
export async function startAtNoon(page: Page) {
  await page.clock.install({ time: `${TODAY}T12:00:00Z` });
  await page.addInitScript(() => {
    const { parse } = JSON;
    JSON.parse = (...text) => {
      const value = parse(...text);
      if (value?.serverTime) value.serverTime = new Date().toISOString();
      return value;
    };
  });
}
