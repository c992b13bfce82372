import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from '../support/api';
import { getButton, interceptApi, submitSignInForm } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { captureWebsite, openWebsitePath, selectRowAction, test } from '../support/website';
import { createInvitationLink, openNavigationLink, requestEmailLink } from '../support/website-accounts';

async function captureWhenVisible(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureWebsite(page, name);
}

test('website sign-in and links', async ({ company, openBrowser }) => {
  const page = await openBrowser();
  await openWebsitePath(page, '/');
  await captureWhenVisible(page, 'New to Kontor?', 'sign-in');
  await submitSignInForm(page, company.members.priya.email, company.password);
  await captureWhenVisible(page, 'Choose a company', 'company-picker');
  await page.getByRole('button', { name: 'Alder & Oak' }).click();
  await captureWhenVisible(page, 'Your work is in the Kontor app', 'open-app');

  await page.goto(await createInvitationLink(company));
  await captureWhenVisible(page, 'Join the team', 'invitation');
  allowErrorStatus(page, 410);
  await openWebsitePath(page, '/invite/unknown');
  await captureWhenVisible(page, 'This invitation has expired', 'invitation-expired');

  await openWebsitePath(page, '/forgot-password');
  await page.goto(await requestEmailLink(page, company.members.priya.email));
  await captureWhenVisible(page, 'Save password', 'reset-password');
});

test('website of a new company', async ({ openBrowser }) => {
  const page = await openBrowser();
  await openWebsitePath(page, '/sign-up');
  const link = await requestEmailLink(page, createUniqueEmail('nora'));
  await captureWhenVisible(page, 'Check your email', 'sign-up-sent');
  await page.goto(link);
  await page.getByLabel('Your name').fill('Nora Ellis');
  await page.getByLabel('Choose a password').fill(randomUUID());
  await page.getByLabel('Company name').fill('Ellis Cycles');
  await captureWebsite(page, 'sign-up-company');

  await getButton(page, 'Create company').click();
  await captureWhenVisible(page, 'Get set up', 'overview-new');
  await openNavigationLink(page, 'Channels');
  await captureWhenVisible(page, 'No channels yet', 'channels-empty');
  await page.getByRole('button', { name: /^Email/ }).click();
  await captureWhenVisible(page, 'Get a Gmail app password', 'channel-gmail');
  await page.getByText('Microsoft 365', { exact: true }).click();
  await page.getByLabel('SMTP server').scrollIntoViewIfNeeded();
  await captureWebsite(page, 'channel-microsoft');
  await openNavigationLink(page, 'Channels');
  await captureWhenVisible(page, 'Discard your changes?', 'discard');
  await getButton(page, 'Discard').click();
  await page.getByRole('button', { name: /^WhatsApp/ }).click();
  await captureWhenVisible(page, 'Phone number ID', 'channel-whatsapp');
});

test('website members and teams', async ({ seededCompany, openWebsite }) => {
  const page = await openWebsite(seededCompany, 'elena', '/members');
  await captureWhenVisible(page, 'Rosa Costa', 'members');
  await getButton(page, 'Invite people').click();
  await captureWhenVisible(page, 'Email addresses', 'members-invite');
  await getButton(page, 'Cancel').click();

  await openNavigationLink(page, 'Teams');
  await captureWhenVisible(page, '3 members', 'teams');
  await selectRowAction(page, 'Sales', 'Edit');
  await captureWhenVisible(page, 'Edit team', 'team-form');
  await getButton(page, 'Cancel').click();

  await openNavigationLink(page, 'Company');
  await captureWhenVisible(page, 'Company name', 'company');
});

test('website channels', async ({ seededCompany, openWebsite }) => {
  const page = await openWebsite(seededCompany, 'elena', '/channels');
  await page.getByRole('link', { name: 'Website' }).click();
  await captureWhenVisible(page, 'Add it to your site', 'channel-webchat');

  await openNavigationLink(page, 'Channels');
  await page.getByRole('row', { name: 'WhatsApp' }).getByRole('link').click();
  await getButton(page, 'Change').click();
  await page.getByLabel('Access token').fill('expired');
  await page.getByLabel('App secret').fill('expired');
  await getButton(page, 'Save').click();
  await page.getByText('Not working').waitFor();
  await openNavigationLink(page, 'Channels');
  await captureWhenVisible(page, 'Customer care', 'channels');
  await openNavigationLink(page, 'Overview');
  await captureWhenVisible(page, 'A channel isn’t working', 'overview');
});

test('website states', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena');
  await interceptApi(page, '/invitations', 'no_response');
  await openNavigationLink(page, 'Members');
  await captureWhenVisible(page, 'Invite your team', 'loading');

  await interceptApi(page, '/teams', 'failure');
  await openNavigationLink(page, 'Teams');
  await captureWhenVisible(page, 'Couldn’t load this page', 'error');
});
