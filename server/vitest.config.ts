import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/file-setup.ts',
    // Files share a worker's module cache, which saves importing the server again for each one.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
