import type { Page } from '@playwright/test';
import type { Server } from './server';

export const sheetOf = (page: Page) =>
  page.getByRole('dialog', { name: 'Premium' });

/** Call it before signing in, or wait for the app's next sync. */
export const grantPremium = (server: Server, { email }: { email: string }) =>
  server.cli('grant', email);
