import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function findContact(company, search) {
  const client = await createMemberClient(company, 'priya');
  const { items } = await client.get(`/contacts?search=${search}`);
  return { client, contact: await client.get(`/contacts/${items[0].id}`) };
}

async function capturePath(page, path, expectedText, name) {
  await openPath(page, path);
  await getVisibleText(page, expectedText).first().waitFor();
  await captureScreen(page, name);
}

test('contact list and merge', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await capturePath(page, '/contacts', 'Review and merge', 'contacts');

  await getButton(page, 'Filter and sort').click();
  await captureScreen(page, 'contacts-filter');
  await getButton(page, 'Done').click();

  await page.getByLabel('Name, company, phone or email').fill('zzz');
  await getVisibleText(page, 'No contacts found').waitFor();
  await captureScreen(page, 'contacts-no-results');
  await getButton(page, 'Show all contacts').click();

  await getVisibleText(page, 'Review and merge').click();
  await getButton(page, 'Review').first().waitFor();
  await captureScreen(page, 'contact-duplicates');

  await getButton(page, 'Review').first().click();
  await getVisibleText(page, 'Name to keep').waitFor();
  await captureScreen(page, 'contact-merge');
});

test('contact record', async ({ page, seededCompany }) => {
  const { contact } = await findContact(seededCompany, 'lucia');
  const { contact: contactWithFollowUp } = await findContact(seededCompany, 'walner');
  await signIn(page, seededCompany, 'maya');
  await capturePath(page, `/contacts/${contactWithFollowUp.id}`, 'Next follow-up', 'contact-follow-up');
  await getButton(page, 'Back').click();
  await capturePath(page, `/contacts/${contact.id}`, 'First order', 'contact');

  await getVisibleText(page, 'Timeline').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'contact-timeline');
  await openTab(page, 'Conversations');
  await captureScreen(page, 'contact-conversations');
  await openTab(page, 'Notes');
  await captureScreen(page, 'contact-notes');

  await getButton(page, 'More actions').click();
  await captureScreen(page, 'contact-menu');
  await getButton(page, 'Delete contact').click();
  await captureScreen(page, 'contact-delete');
});

test('blocked and long-named contacts', async ({ page, seededCompany }) => {
  const { contact: blockedContact } = await findContact(seededCompany, 'booster');
  const { contact: longNamedContact } = await findContact(seededCompany, 'alexandria');
  await signIn(page, seededCompany, 'maya');
  await capturePath(page, `/contacts/${blockedContact.id}`, 'Contact created', 'contact-blocked');
  await getButton(page, 'Back').click();
  await capturePath(page, `/contacts/${longNamedContact.id}`, 'Contact created', 'contact-long-name');
});

test('contact form', async ({ page, seededCompany }) => {
  const { client, contact } = await findContact(seededCompany, 'beatriz');
  await signIn(page, seededCompany, 'maya');
  await capturePath(page, `/contact-form?contactId=${contact.id}`, 'Primary phone', 'contact-form');
  await page.getByLabel('Preferred timber').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contact-form-custom-fields');

  allowErrorStatus(page, 409);
  await page.getByLabel('Email', { exact: true }).fill('tom.becker@example.com');
  await getButton(page, 'Save').click();
  await getButton(page, 'Merge the two').waitFor();
  await captureScreen(page, 'contact-address-conflict');
  await getButton(page, 'Keep editing').click();

  await client.patch(`/contacts/${contact.id}`, {
    version: contact.version,
    emails: [{ value: 'beatriz@casaverde.example' }],
  });
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep theirs').waitFor();
  await captureScreen(page, 'contact-edit-conflict');
});

test('tags and contact fields', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await capturePath(page, '/company/tags', 'Hospitality', 'tags');
  await getButton(page, 'VIP').click();
  await captureScreen(page, 'tag-form');

  await capturePath(page, '/company/contact-fields', 'First order', 'contact-fields');
  await page.getByRole('button', { name: 'Payment terms' }).click();
  await captureScreen(page, 'contact-field-form');
});

test('contact states', async ({ page, company }) => {
  const client = await createMemberClient(company, 'maya');
  const { id } = await client.post('/contacts', { id: randomUUID(), name: 'Colin Pryce' });
  await client.delete(`/contacts/${id}`);
  await signIn(page, company, 'maya');
  await capturePath(page, `/contacts/${id}`, 'Restore contact', 'contact-deleted');
  await capturePath(page, '/contacts', 'No contacts yet', 'contacts-empty');

  await interceptApi(page, '/contacts/', 'no_response');
  await openPath(page, `/contacts/${randomUUID()}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'contact-loading');

  await goOffline(page);
  await capturePath(page, '/contact-groups/blocked', 'Couldn’t load your contacts', 'contacts-error');
});
