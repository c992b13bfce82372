import { randomUUID } from 'node:crypto';
import { acceptInvitationInApp } from '../support/account';
import { createUniqueEmail } from '../support/api';
import { getButton, openTab } from '../support/app';
import { sendReply, sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { waitForMail } from '../support/mail';
import { expect, openWebsitePath, test } from '../support/website';
import { openNavigationLink, requestEmailLink } from '../support/website-accounts';

async function signUpCompany(website) {
  await openWebsitePath(website, '/');
  await website.getByRole('link', { name: 'Create an account' }).click();
  await website.goto(await requestEmailLink(website, createUniqueEmail('nora')));
  await website.getByLabel('Your name').fill('Nora Ellis');
  await website.getByLabel('Choose a password').fill(randomUUID());
  await website.getByLabel('Company name').fill('Ellis Cycles');
  await getButton(website, 'Create company').click();
  await website.getByText('0 of 5 steps done').waitFor();
}

/** Returns the widget key of the embed snippet. */
async function addWebchat(website) {
  await website.getByRole('link', { name: 'Add a channel' }).click();
  await website.getByRole('button', { name: /^Web chat/ }).click();
  await getButton(website, 'Connect').click();
  return /data-widget-key="(.+?)"/.exec(await website.getByRole('code').textContent())[1];
}

/** Returns the emailed link. */
async function inviteAgent(website) {
  const email = createUniqueEmail('rosa');
  await openNavigationLink(website, 'Members');
  await getButton(website, 'Invite people').click();
  await website.getByLabel('Email addresses').fill(email);
  await website.getByRole('radio', { name: /^Agent/ }).click();
  await getButton(website, 'Send invitation').click();
  return (await waitForMail(email)).links[0];
}

test('a company goes from sign-up to its first answered customer without any seed', async ({ page, openBrowser }) => {
  const website = await openBrowser();
  await signUpCompany(website);
  const widgetKey = await addWebchat(website);

  await page.goto(await inviteAgent(website));
  const appLink = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  await acceptInvitationInApp(page, appLink.replace('kontor://invite/', ''), {
    name: 'Rosa Costa',
    password: randomUUID(),
  });
  await openTab(page, 'Inbox');

  const shopPage = await openBrowser();
  await startWidgetChat(shopPage, { widgetKey }, 'Tom Becker');
  await sendWidgetMessage(shopPage, 'Can you fix a puncture today?');
  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await sendReply(page, 'Yes, come by before five.');

  await expect(shopPage.getByText('Yes, come by before five.')).toBeVisible();
  await openNavigationLink(website, 'Overview');
  await expect(website.getByText('4 of 5 steps done')).toBeVisible();
});
