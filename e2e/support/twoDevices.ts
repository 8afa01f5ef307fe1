import { expect, type Page } from '@playwright/test';

/**
 * Opens a path on two devices, takes both offline for their acts, and brings
 * the later one back first.
 */
export async function actApart(
  page: Page,
  open: (device: Page) => Promise<void>,
  ...acts: [(first: Page) => Promise<void>, (later: Page) => Promise<void>]
) {
  const context = await page.context().browser().newContext();
  const devices = [page, await context.newPage()];
  for (const device of devices) {
    await open(device);
    await device.context().setOffline(true);
  }
  for (const [at, device] of devices.entries()) {
    await acts[at](device);
    await expect(device.getByText('Pending sync').first()).toBeVisible();
  }
  for (const device of devices.reverse()) {
    await device.context().setOffline(false);
    await expect(device.getByText('Pending sync')).toHaveCount(0);
  }
  await context.close();
}
