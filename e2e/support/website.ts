import { expectAccessible, expectSufficientContrast } from './accessibility';
import { expect, test as appTest } from './fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 840 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
const SETTLE_DELAY_MS = 300;

/** Loads a page of the website: `openWebsitePath(page, '/members')`. */
export function openWebsitePath(page, path) {
  return page.goto(`${process.env.E2E_API_URL}/web${path}`);
}

// `page.request` shares the page's cookies.
async function createCookieSession(page, company, memberKey) {
  const baseUrl = `${process.env.E2E_API_URL}/auth/browser`;
  const credentials = { email: company.members[memberKey].email, password: company.password };
  const session = await (await page.request.post(`${baseUrl}/login`, { data: credentials })).json();
  if (session.memberId) return;
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  await page.request.post(`${baseUrl}/select-company`, { headers, data: { companyId: company.id } });
}

export const test = appTest.extend({
  /** Opens a signed-out desktop browser. */
  openBrowser: async ({ openDevice }, provideFixture) => {
    await provideFixture(() => openDevice({ viewport: DESKTOP_VIEWPORT, hasTouch: false }));
  },

  /** Opens a page of the website, signed in: `await openWebsite(company, 'elena', '/members')`. */
  openWebsite: async ({ openBrowser }, provideFixture) => {
    await provideFixture(async (company, memberKey, path = '/') => {
      const page = await openBrowser();
      await createCookieSession(page, company, memberKey);
      await openWebsitePath(page, path);
      return page;
    });
  },
});

export { expect };

export async function selectRowAction(page, rowName, actionName) {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: actionName, exact: true }).click();
}

// The website follows a language change made in another tab.
function setLanguage(page, language) {
  return page.evaluate((value) => {
    localStorage.setItem('kontor.language', value);
    window.dispatchEvent(new StorageEvent('storage', { key: 'kontor.language' }));
  }, language);
}

const SCREENSHOT_VARIANTS = [
  {
    suffix: 'dark',
    viewport: DESKTOP_VIEWPORT,
    colorScheme: 'dark',
    language: 'en',
    checkAccessibility: expectSufficientContrast,
  },
  {
    suffix: 'phone',
    viewport: PHONE_VIEWPORT,
    colorScheme: 'light',
    language: 'en',
    checkAccessibility: expectAccessible,
  },
  { suffix: 'spanish-small', viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark', language: 'es' },
  // The last variant restores the fixture's defaults.
  {
    suffix: 'light',
    viewport: DESKTOP_VIEWPORT,
    colorScheme: 'light',
    language: 'en',
    checkAccessibility: expectAccessible,
  },
];

/** Saves the current page as `screenshots/website-<name>.<suffix>.png`, once for each variant. */
export async function captureWebsite(page, name) {
  await page.mouse.move(0, 0);
  for (const { suffix, viewport, colorScheme, language, checkAccessibility } of SCREENSHOT_VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setLanguage(page, language);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/website-${name}.${suffix}.png`, caret: 'initial' });
    await checkAccessibility?.(page, `website-${name}.${suffix}`);
  }
}
