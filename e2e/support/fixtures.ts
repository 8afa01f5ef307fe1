import { test as base, expect } from '@playwright/test';
import { createKeeper, type Keeper } from './keeper';
import { type Server, startServer } from './server';

const serverFixture =
  (command: 'serve' | 'demo') =>
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  async ({}, use: (server: Server) => Promise<void>) => {
    const server = await startServer(command);
    await use(server);
    await server.stop();
  };

export const test = base.extend<
  { keeper: Keeper },
  { server: Server; demo: Server }
>({
  server: [serverFixture('serve'), { scope: 'worker' }],
  demo: [serverFixture('demo'), { scope: 'worker' }],
  keeper: async ({ server }, use) => use(await createKeeper(server)),
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };
