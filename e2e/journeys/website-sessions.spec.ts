import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getHeading, submitSignInForm } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { expect, openWebsitePath, test } from '../support/website';
import { requestEmailLink } from '../support/website-accounts';

test('signing in returns to the requested address', async ({ company, openBrowser }) => {
  const client = await createMemberClient(company, 'maya');
  const directory = await client.post('/document-directories', { id: randomUUID(), parentId: null, name: 'Brand' });
  const page = await openBrowser();
  await openWebsitePath(page, `/documents?directoryId=${directory.id}`);

  await submitSignInForm(page, company.members.maya.email, company.password);

  await expect(page.getByRole('navigation', { name: 'Folder path' })).toContainText('Brand');
});

test('a sign-out survives a reload', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena');
  allowErrorStatus(page, 401);

  await getButton(page, 'Sign out').click();
  await getHeading(page, 'Sign in').waitFor();
  await openWebsitePath(page, '/members');

  await expect(getHeading(page, 'Sign in')).toBeVisible();
});

test('a write is not repeated in the company that another tab has switched to', async ({ company, openWebsite }) => {
  const firstTab = await openWebsite(company, 'elena', '/company');
  await firstTab.getByLabel('Company name').fill('Renamed');
  const secondTab = await firstTab.context().newPage();
  await openWebsitePath(secondTab, '/companies/new');
  await secondTab.getByLabel('Your name').fill('Elena Alder');
  await secondTab.getByLabel('Company name').fill('Alder Timber');
  await getButton(secondTab, 'Create company').click();
  await getHeading(secondTab, 'Overview').waitFor();

  allowErrorStatus(firstTab, 401);
  await getButton(firstTab, 'Save').click();

  await expect(firstTab.getByLabel('Company name')).toHaveValue('Alder Timber');
});

test('a forgotten password is reset through the emailed link', async ({ company, openBrowser }) => {
  const page = await openBrowser();
  await openWebsitePath(page, '/');
  await page.getByRole('link', { name: 'Forgot password?' }).click();

  await page.goto(await requestEmailLink(page, company.members.elena.email));
  await page.getByLabel('Choose a password').fill(randomUUID());
  await getButton(page, 'Save password').click();

  await expect(getHeading(page, 'Overview')).toBeVisible();
});
