import { test as baseTest, expect } from '@playwright/test';
import { createCompany } from './api';
import { collectConsoleProblems } from './console';

function prepareContext(context, consoleProblems) {
  collectConsoleProblems(context, consoleProblems);
  return context.addInitScript((apiUrl) => (window.kontorApiUrl = apiUrl), process.env.E2E_API_URL);
}

export const test = baseTest.extend({
  /** A company with members and channels, but no records. */
  company: async ({}, provideFixture) => provideFixture(await createCompany()),

  /** A company with the whole dev seed. */
  seededCompany: async ({}, provideFixture) => provideFixture(await createCompany({ hasContent: true })),

  /** Fails the test on a console error, a console warning or an uncaught exception in any of its pages. */
  consoleProblems: async ({}, provideFixture) => {
    const problems = [];
    await provideFixture(problems);
    expect(problems, 'problems in the browser console').toEqual([]);
  },

  context: async ({ context, consoleProblems }, provideFixture) => {
    await prepareContext(context, consoleProblems);
    await provideFixture(context);
  },

  /** Opens a page with its own storage: a colleague's phone or a customer's browser. */
  openDevice: async ({ browser, consoleProblems }, provideFixture) => {
    const contexts = [];
    await provideFixture(async (options = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      contexts.push(context);
      await prepareContext(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
