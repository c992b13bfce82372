import { expect } from '@playwright/test';
import { createApiClient, createSession } from './api';
import { allowRequestFailures } from './console';

/** Loads the app at a deep link's path, as after a restart. */
export function openPath(page, path) {
  return page.goto(process.env.E2E_APP_URL + path);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores the screens that lie under the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function submitSignInForm(page, email, password) {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

// Runs before every load of the page. Only the first load stores the session, so a reload keeps the app's changes.
function storeSessionOnce({ profile, refreshToken }) {
  // Init scripts also run in child frames, and the frame of Chromium's PDF viewer has no storage.
  if (window !== window.top || sessionStorage.getItem(refreshToken)) return;
  sessionStorage.setItem(refreshToken, 'stored');
  localStorage.setItem('kontor:1:profile', JSON.stringify(profile));
  localStorage.setItem(`kontor.refresh-token.${profile.member.id}`, refreshToken);
}

/** Starts the app at `path` with a stored session. A load of the app costs seconds, so prefer `path` to `openPath`. */
export async function signIn(page, company, memberKey, path = '/') {
  const { accessToken, refreshToken } = await createSession(company, memberKey);
  const profile = await createApiClient(accessToken).get('/me');
  await page.addInitScript(storeSessionOnce, { profile, refreshToken });
  await openPath(page, path);
  if (path === '/') await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await page.evaluate((isOffline) => {
    sessionStorage.isOffline = isOffline ? 'true' : '';
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isOffline);
}

/** Cuts the connection but keeps serving the app's own files, which a phone has installed, so that it can restart. */
export async function goOffline(page) {
  allowRequestFailures(page);
  // Chromium does not count a fulfilled document as local, so it needs this permission to reach the test's server.
  await page.context().grantPermissions(['local-network-access'], { origin: process.env.E2E_APP_URL });
  await page.route(`${process.env.E2E_APP_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ body, contentType: response.headers.get('content-type') ?? undefined });
  });
  // Chromium reports navigator.onLine as true in a document that was loaded during offline emulation.
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { configurable: true, get: () => !sessionStorage.isOffline }),
  );
  await setOffline(page, true);
}

export function goOnline(page) {
  return setOffline(page, false);
}

/** Makes the API requests whose path starts with `pathPrefix` fail, or never answer. Returns the undo function. */
export async function interceptApi(page, pathPrefix, outcome: 'failure' | 'no_response') {
  if (outcome === 'failure') allowRequestFailures(page);
  const matchesUrl = (url) => url.href.startsWith(process.env.E2E_API_URL + pathPrefix);
  await page.route(matchesUrl, (route) => (outcome === 'failure' ? route.abort() : undefined));
  return () => page.unroute(matchesUrl);
}
