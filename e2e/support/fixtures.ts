import { test as baseTest, expect } from '@playwright/test';
import { createCompany } from './api';

function setApiUrl(page) {
  return page.addInitScript((apiUrl) => (window.kontorApiUrl = apiUrl), process.env.E2E_API_URL);
}

export const test = baseTest.extend({
  /** A company with members and channels, but no records. */
  company: async ({}, provideFixture) => provideFixture(await createCompany()),

  /** A company with the whole dev seed. */
  seededCompany: async ({}, provideFixture) => provideFixture(await createCompany({ hasContent: true })),

  /** Opens a page with its own storage: a colleague's phone or a customer's browser. */
  openDevice: async ({ browser }, provideFixture) => {
    const pages = [];
    await provideFixture(async (options = {}) => {
      pages.push(await browser.newPage({ reducedMotion: 'reduce', ...options }));
      await setApiUrl(pages.at(-1));
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  /** Fails the test on an uncaught exception in the app. */
  page: async ({ page }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await setApiUrl(page);
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
