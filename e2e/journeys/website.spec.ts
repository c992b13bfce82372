import { randomInt, randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { FAKE_CREDENTIALS } from '../../server/dev/whatsapp/fake-webhook';
import { createMemberClient } from '../support/api';
import { getButton, submitSignInForm } from '../support/app';
import { expect, openWebsitePath, selectRowAction, test } from '../support/website';
import {
  createInvitationLink,
  createUniqueEmail,
  openNavigationLink,
  requestEmailLink,
  selectSearchableOption,
} from '../support/website-accounts';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('signing in returns to the requested page', async ({ company, openBrowser }) => {
  const page = await openBrowser();
  await openWebsitePath(page, '/teams');

  await submitSignInForm(page, company.members.elena.email, company.password);

  await expect(getHeading(page, 'Teams')).toBeVisible();
});

test('a sign-out survives a reload', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena');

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

test('an agent who accepts an invitation in the browser is pointed to the app', async ({ company, openBrowser }) => {
  const page = await openBrowser();
  await page.goto(await createInvitationLink(company));

  await page.getByLabel('Choose a password').fill(randomUUID());
  await getButton(page, 'Join the team').click();

  await expect(getHeading(page, 'Your work is in the Kontor app')).toBeVisible();
});

test('the link of a revoked invitation asks for a new one', async ({ company, openWebsite }) => {
  const link = await createInvitationLink(company);
  const page = await openWebsite(company, 'elena', '/members');

  await selectRowAction(page, 'Rosa Costa', 'Revoke');
  await getButton(page, 'Revoke').click();
  await page.getByRole('row', { name: 'Rosa Costa' }).waitFor({ state: 'detached' });

  await page.goto(link);
  await expect(page.getByText('Ask your admin for a new invitation')).toBeVisible();
});

test('inviting a pasted list names the address that is already a member', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');
  await getButton(page, 'Invite people').click();

  await page.getByLabel('Email addresses').fill(`${createUniqueEmail('ana')}\n${company.members.maya.email}`);
  await getButton(page, 'Send 2 invitations').click();

  await expect(page.getByText(`${company.members.maya.email} is already a member.`)).toBeVisible();
});

test("an admin changes a member's role", async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');

  await selectRowAction(page, 'Jonas Meyer', 'Edit');
  await page.getByRole('radio', { name: /^Agent/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'Jonas Meyer' })).toContainText('Agent');
});

test('renaming a member keeps a role that was changed meanwhile', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');
  await selectRowAction(page, 'Jonas Meyer', 'Edit');
  const admin = await createMemberClient(company, 'elena');
  await admin.patch(`/members/${company.members.jonas.id}`, { role: 'agent' });

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Jonas Berg');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'Jonas Berg' })).toContainText('Agent');
});

test('the last admin cannot be disabled', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');

  await selectRowAction(page, 'Elena Alder', 'Disable');
  await getButton(page, 'Disable').click();

  await expect(page.getByRole('alert')).toContainText('A company needs at least one active admin');
});

test('an admin creates a team with a member', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/teams');
  await getButton(page, 'New team').click();

  await page.getByLabel('Name').fill('Trade');
  await selectSearchableOption(page, 'Members', 'Maya Ortiz');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'Trade' })).toContainText('Maya Ortiz');
});

test('leaving an edited form asks first', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/company');
  await selectSearchableOption(page, 'Country', 'Spain');

  await openNavigationLink(page, 'Teams');
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Country' })).toHaveValue('Spain');
});

test('a WhatsApp channel recovers once its refused token is replaced', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/channels');
  await page.getByRole('button', { name: /^WhatsApp/ }).click();
  await page.getByLabel('Phone number ID').fill(String(randomInt(1e12)));
  await page.getByLabel('Business account ID').fill('1');
  await page.getByLabel('Access token').fill('expired');
  await page.getByLabel('App secret').fill(FAKE_CREDENTIALS.appSecret);
  await getButton(page, 'Connect').click();
  await page.getByText('The password or token was refused').waitFor();

  await page.getByLabel('Access token').fill(FAKE_CREDENTIALS.accessToken);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('status', { name: 'Status' })).toHaveText('Connected');
});

test('a new email channel accepts mail with the secret that its form generated', async ({
  seededCompany,
  openWebsite,
}) => {
  const { items: channels } = await (await createMemberClient(seededCompany, 'elena')).get('/channels');
  const devSmtpServer = channels.find(({ type }) => type === 'email').settings.smtp;
  const channelId = randomUUID();
  const page = await openWebsite(seededCompany, 'elena', `/channels/email/${channelId}`);

  await page.getByLabel('Email address').fill('trade@alderandoak.example');
  await page.getByText('Other', { exact: true }).click();
  await page.getByRole('radio', { name: /^My mail server/ }).click();
  await page.getByLabel('SMTP server').fill(devSmtpServer.host);
  await page.getByRole('textbox', { name: 'Encryption' }).click();
  await page.getByRole('option', { name: /^None/ }).click();
  await page.getByLabel('Port').fill(String(devSmtpServer.port));
  await getButton(page, 'Connect').click();
  await page.getByText('The connection works').waitFor();

  const secret = await page.getByLabel('Secret').inputValue();
  const response = await page.request.post(`${process.env.E2E_API_URL}/channels/${channelId}/inbound-email`, {
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'message/rfc822' },
    data: 'From: nora@ellis.example\r\nSubject: Prices\r\n\r\nDo you have a trade list?',
  });
  expect(response.status()).toBe(204);
});

test("the admin's pages have no WCAG violation that axe detects", async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena');

  for (const name of ['Overview', 'Members', 'Teams', 'Channels', 'Company']) {
    await openNavigationLink(page, name);
    await getHeading(page, name).waitFor();
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'detached' });
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations, name).toEqual([]);
  }
});
