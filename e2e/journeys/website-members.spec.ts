import { randomUUID } from 'node:crypto';
import { createMemberClient, createUniqueEmail } from '../support/api';
import { getButton, getHeading } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { expect, selectRowAction, test } from '../support/website';
import { createInvitationLink, selectSearchableOption } from '../support/website-accounts';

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

  allowErrorStatus(page, 410);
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

test("renaming a member keeps a colleague's concurrent changes", async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');
  await selectRowAction(page, 'Jonas Meyer', 'Edit');
  const admin = await createMemberClient(company, 'elena');
  await admin.patch(`/members/${company.members.jonas.id}`, { role: 'agent', teamIds: [company.teams.Sales.id] });

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Jonas Berg');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'Jonas Berg' })).toContainText(/Agent.*Sales/);
});

test('the last admin cannot be disabled', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');
  allowErrorStatus(page, 409);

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
