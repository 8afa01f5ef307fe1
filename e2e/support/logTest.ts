import { expect, type Page } from '@playwright/test';
import type { Keeper } from './keeper';

export const valueField = (page: Page, label: string) =>
  page.getByRole('textbox', { name: label, exact: true });

export async function openLog(page: Page) {
  await page
    .getByRole('button', { name: 'Log test', exact: true })
    .first()
    .click();
  await expect(valueField(page, 'Search parameters')).toBeVisible();
}

/** Types values by parameter name, adding any that the form lacks. */
export async function fillValues(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    if (!(await valueField(page, label).isVisible())) {
      await valueField(page, 'Search parameters').fill(label);
      await page.keyboard.press('Enter');
    }
    await valueField(page, label).fill(text);
  }
}

export async function pressSaveTest(page: Page) {
  const save = page.getByRole('button', { name: 'Save test' });
  await save.click();
  await expect(save).toBeHidden();
}

/** Saves, and closes the outcome of a test that has one. */
export async function saveTest(page: Page) {
  await pressSaveTest(page);
  if (await page.getByRole('heading', { name: 'Test saved' }).isVisible()) {
    await page.getByRole('button', { name: 'Done', exact: true }).click();
  }
}

/** Logs a test from any screen with a "Log test" button, and returns to it. */
export async function logTest(page: Page, values: Record<string, string>) {
  await openLog(page);
  await fillValues(page, values);
  await saveTest(page);
}

/** For `expect.poll`: the server's readings, by parameter. */
export const storedValues = (keeper: Keeper) => async () =>
  Object.fromEntries(
    (await keeper.stored('reading')).map(({ paramKey, value }) => [
      paramKey,
      value,
    ]),
  );
