import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { daysAgo } from './keeper';
import { chooseFile } from './media';
import { press } from './screens';

const SAMPLES = new URL('../../core/src/import/fixtures/', import.meta.url);

/** With no content, the file is the importer's sample of that name. */
export async function pickSpreadsheet(
  page: Page,
  name: string,
  content?: string | Uint8Array,
) {
  const buffer = Buffer.from(
    content ?? (await readFile(new URL(name, SAMPLES))),
  );
  await chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer,
  });
}

export async function download(page: Page, label: string) {
  const started = page.waitForEvent('download');
  await press(page, label);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

export const reading = (tankId, paramKey, value, days, rest = {}) => ({
  tankId,
  paramKey,
  value,
  takenAt: daysAgo(days),
  source: 'manual',
  ...rest,
});
