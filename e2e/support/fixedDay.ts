import type { Page } from '@playwright/test';
import { shiftDate } from '@reef/core/time/zoned';

const TODAY = '2026-03-04';

export const inDays = (days: number) => shiftDate(TODAY, days);

/** Starts the page's clock at noon, so that no test runs across midnight. */
export const startAtNoon = (page: Page) =>
  page.clock.install({ time: `${TODAY}T12:00:00Z` });
