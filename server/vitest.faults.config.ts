import { randomBytes } from 'node:crypto';
import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

/** Tests that start the compiled server as separate processes, and break them. */
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/faults/*.faults.ts'],
    setupFiles: 'test/faults/support/file-setup.ts',
    // The other files mostly wait for timeouts, so they run beside the load test.
    maxWorkers: 2,
    // The production entry refuses the development secrets.
    env: { TOKEN_SECRET: randomBytes(32).toString('hex'), ENCRYPTION_SECRET: randomBytes(32).toString('hex') },
    // Above the slowest recovery, which is a client's refetch once a minute.
    expect: { poll: { timeout: 150_000, interval: 200 } },
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
