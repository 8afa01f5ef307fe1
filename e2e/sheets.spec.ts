import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { fillValues, valueField } from './support/logTest';
import { button, press } from './support/screens';

const sheet = (page: Page) => page.getByRole('dialog', { name: /Alkalinity/ });
const opener = (page: Page) => button(page, /^Alkalinity/);

async function openTargets(page: Page, keeper) {
  await keeper.addTank();
  await keeper.open(page, '/parameters', { remember: true });
  await button(page, 'Targets').click();
}

async function dragDown(page: Page, distance: number) {
  await sheet(page).getByRole('heading').first().hover();
  const box = (await sheet(page).getByRole('heading').first().boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + 20, box.y + box.height / 2 + distance, {
    steps: 4,
  });
  await page.mouse.up();
}

test('Back closes a sheet, asks first about typed values, and leaves the page', async ({
  page,
  keeper,
}) => {
  await openTargets(page, keeper);
  await opener(page).click();
  const url = page.url();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await expect(page).toHaveURL(url);
  await expect(opener(page)).toBeFocused();

  await opener(page).click();
  await fillValues(page, { Minimum: '6' });
  await page.goBack();
  await press(page, 'Stay');
  await expect(valueField(page, 'Minimum')).toHaveValue('6');
  await page.goBack();
  await press(page, 'Leave');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(url);

  await page.goBack();
  await expect(page).toHaveURL(/\/parameters$/);
  await expect(button(page, 'Targets')).toBeVisible();
});

test("Back closes a sheet on the app's first page, and then leaves the app", async ({
  page,
  keeper,
  server,
}) => {
  await openTargets(page, keeper);
  await expect(opener(page)).toBeVisible();
  const url = page.url();
  await page.goto(`${server.url}/health`);
  await page.goto(url);
  await opener(page).click();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await expect(page).toHaveURL(url);
  await page.goBack();
  await expect(page).toHaveURL(/health$/);
});

test('a sheet drags shut, and one with typed values asks first', async ({
  page,
  keeper,
}) => {
  await openTargets(page, keeper);
  await opener(page).click();
  await dragDown(page, 15);
  await fillValues(page, { Minimum: '6' });
  await dragDown(page, 150);
  await press(page, 'Stay');
  await expect(button(page, 'Save target')).toBeInViewport({ ratio: 1 });
  await press(page, 'Close');
  await press(page, 'Leave');

  await opener(page).click();
  await dragDown(page, 150);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a closing sheet is out of reach, and slides unless motion is reduced: ${reducedMotion}`, async ({
    page,
    keeper,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await openTargets(page, keeper);
    await opener(page).click();
    const save = page.getByText('Save target');
    await save.hover();
    const { y } = (await save.boundingBox())!;

    await page.clock.pauseAt(Date.now() + 600_000);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(opener(page)).toBeFocused();
    if (reducedMotion === 'no-preference') {
      await page.clock.runFor(60);
      await expect(page.locator('[inert]')).toContainText('Save target');
      expect((await save.boundingBox())!.y).toBeGreaterThan(y);
      await page.clock.runFor(1_000);
    }
    await expect(save).toHaveCount(0);
  });
}
