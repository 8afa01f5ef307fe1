import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name });

export const exactButton = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

/** Presses the button whose name starts with `name`. */
export const press = (within: Page | Locator, name: string) =>
  button(within, new RegExp(`^${name}`)).click();

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export async function select(page: Page, label: string, option: string) {
  await press(page, `${label}:`);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: option, exact: true })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Deletes the record whose form is open. */
export async function deleteRecord(page: Page, noun: string) {
  await press(page, `Delete ${noun}`);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}
