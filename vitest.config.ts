import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const client = fileURLToPath(new URL('./client/', import.meta.url));

export default defineConfig({
  resolve: { alias: [{ find: /^@\//, replacement: client }] },
  test: {
    include: [
      '{core,server}/src/**/*.test.ts',
      'client/{lib,hooks}/**/*.node.test.ts',
      'integration/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
