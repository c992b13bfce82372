import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, goOnline, openPath, signIn, submitSignInForm } from '../support/app';
import { attachFiles, chooseFiles, CSV_FILE, PHOTO_FILE } from '../support/attachments';
import { allowErrorStatus } from '../support/console';
import { createDocument, dropFile, getEntry, selectTeam } from '../support/documents';
import { expect, selectRowAction, test } from '../support/website';

function getPhoto(page) {
  return page.getByRole('img', { name: 'Logo.png' });
}

/** Follows a shared link as a signed-out member. The preview stands in for the app that handles `kontor://`. */
async function openSharedLink(page, url, company, memberKey) {
  await page.goto(url);
  const appLink = await page.getByRole('link', { name: 'Open in Kontor' }).getAttribute('href');
  await openPath(page, appLink.replace('kontor://', '/'));
  await submitSignInForm(page, company.members[memberKey].email, company.password);
}

async function restrictToSales(website) {
  await selectRowAction(website, 'Logo.png', 'Who can see it');
  await selectTeam(website, 'Sales');
  await getButton(website, 'Save').click();
  await expect(website.getByText('Changes saved')).toBeVisible();
}

test("a shared link to an uploaded document opens only for the document's team", async ({
  page,
  company,
  openWebsite,
  openDevice,
}) => {
  const website = await openWebsite(company, 'maya', '/documents');
  await dropFile(website, PHOTO_FILE);
  await selectTeam(website, 'Sales');
  await getButton(website, 'Upload').click();
  await expect(website.getByRole('row', { name: 'Logo.png Sales' })).toBeVisible();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, company, 'maya', '/more');
  await getButton(page, 'Documents').click();
  await getButton(page, 'Share Logo.png').click();
  await getButton(page, 'Share link').click();
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  const sharedUrl = await page.evaluate(() => navigator.clipboard.readText());

  const salesPage = await openDevice();
  await openSharedLink(salesPage, sharedUrl, company, 'grace');
  await expect(getPhoto(salesPage)).toBeVisible();

  const workshopPage = await openDevice();
  allowErrorStatus(workshopPage, 404);
  await openSharedLink(workshopPage, sharedUrl, company, 'jonas');
  await expect(workshopPage.getByText('This isn’t available')).toBeVisible();
  await expect(workshopPage.getByText('Logo.png')).toHaveCount(0);
});

test('a chat card stops naming a document when its reader loses access', async ({
  page,
  company,
  openWebsite,
  openDevice,
}) => {
  await createDocument(company);
  await signIn(page, company, 'maya', '/documents');
  await getButton(page, 'Share Logo.png').click();
  await getButton(page, 'Send to a chat').click();
  await page.getByRole('button', { name: 'Jonas Meyer' }).click();
  await expect(getVisibleText(page, 'Sending to Jonas Meyer')).toBeVisible();

  const readerPage = await openDevice();
  await signIn(readerPage, company, 'jonas', '/chat');
  await readerPage.getByRole('button', { name: /^Maya Ortiz/ }).click();
  await expect(getEntry(readerPage, 'Logo.png')).toBeVisible();

  allowErrorStatus(readerPage, 404);
  await restrictToSales(await openWebsite(company, 'maya', '/documents'));

  await expect(getEntry(readerPage, 'Document not available')).toBeVisible();
  await expect(readerPage.getByText('Logo.png')).toHaveCount(0);
});

test('an opened document stays available offline until access is lost', async ({ page, company, openWebsite }) => {
  const document = await createDocument(company);
  await signIn(page, company, 'jonas', `/documents/${document.id}`);
  await expect(getPhoto(page)).toBeVisible();

  await goOffline(page);
  await openPath(page, '/documents');
  await getButton(page, 'Available offline').click();
  await getEntry(page, 'Logo.png').click();
  await expect(getPhoto(page)).toBeVisible();

  await restrictToSales(await openWebsite(company, 'maya', '/documents'));
  allowErrorStatus(page, 404);
  await goOnline(page);

  await getButton(page, 'Go back').click();
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
});

test('a manager uploads a document from the phone', async ({ page, company }) => {
  await signIn(page, company, 'maya', '/documents');
  await getButton(page, 'Upload documents').first().click();
  await attachFiles(page, 'File', CSV_FILE);
  await page.getByLabel('Name (optional)').fill('Spring/prices');
  await getButton(page, 'Upload').click();
  await page.getByText(/^Use at most 100 characters/).waitFor();
  await page.getByLabel('Name (optional)').fill('Spring prices');
  await getButton(page, 'Upload').click();

  // The preview's stand-in for the system's viewer saves the file.
  const download = page.waitForEvent('download');
  await getEntry(page, 'Spring prices.csv').click();

  expect((await download).suggestedFilename()).toBe('Spring prices.csv');
});

test('a manager organizes documents on the website', async ({ company, openWebsite }) => {
  await createDocument(company);
  const website = await openWebsite(company, 'maya', '/documents');
  const panel = website.getByRole('dialog');

  await getButton(website, 'New folder').click();
  await panel.getByRole('textbox', { name: 'Name' }).fill('Brand');
  await getButton(panel, 'Save').click();

  await selectRowAction(website, 'Logo.png', 'Rename');
  await panel.getByRole('textbox', { name: 'Name' }).fill('Prices');
  await getButton(panel, 'Save').click();

  await selectRowAction(website, 'Prices.png', 'Replace file');
  await chooseFiles(website, getEntry(panel, 'Drop the new file here'), CSV_FILE);
  await getButton(panel, 'Replace').click();

  await selectRowAction(website, 'Prices.csv', 'Move');
  await getEntry(panel, 'Brand').click();
  await getButton(panel, 'Move here').click();
  await expect(website.getByRole('row', { name: 'Brand 1 document' })).toBeVisible();

  await selectRowAction(website, 'Brand', 'Delete');
  await getButton(panel, 'Delete').click();
  await expect(website.getByText('No documents yet')).toBeVisible();
});

test('uploading a duplicate name on the website offers to replace that document', async ({ company, openWebsite }) => {
  await createDocument(company, CSV_FILE);
  const website = await openWebsite(company, 'maya', '/documents');

  allowErrorStatus(website, 409);
  await dropFile(website, { ...CSV_FILE, buffer: Buffer.alloc(3 * 1024, 'a') });
  await getButton(website, 'Upload').click();
  await getButton(website, 'Replace').click();

  await expect(website.getByRole('row', { name: 'Price list.csv' })).toContainText('3 KB');
});

test('the website warns before publishing a document whose only team was deleted', async ({ company, openWebsite }) => {
  const document = await createDocument(company);
  const client = await createMemberClient(company, 'elena');
  const team = await client.post('/teams', { id: randomUUID(), name: 'Payroll', memberIds: [] });
  await client.patch(`/documents/${document.id}`, { visibleToTeamIds: [team.id] });
  await client.delete(`/teams/${team.id}`);
  const website = await openWebsite(company, 'maya', '/documents');

  await selectRowAction(website, 'Logo.png', 'Who can see it');

  await expect(getButton(website, 'Show to everyone')).toBeVisible();
});
