import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

/** Tests against real third-party servers, which `npm test` does not require. */
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/interop/*.interop.ts'],
    globalSetup: ['test/support/global-setup.ts', 'test/interop/certificate-setup.ts'],
    // Below the reader's 60-second poll interval, so that only IDLE can deliver a mail in time.
    expect: { poll: { timeout: 45_000, interval: 200 } },
    testTimeout: 120_000,
  },
});
