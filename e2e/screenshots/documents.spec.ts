import { randomUUID } from 'node:crypto';
import { getButton, goOffline, interceptApi, openPath, signIn } from '../support/app';
import { attachFiles, CSV_FILE, PHOTO_FILE } from '../support/attachments';
import { allowErrorStatus } from '../support/console';
import { dropFile, getEntry, openDirectChat, selectTeam } from '../support/documents';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { captureWebsite, selectRowAction, test } from '../support/website';

test('documents', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/documents');
  await captureWhenVisible(page, 'Recent', 'documents');

  // Opening the document stores the offline copy that the last capture lists.
  await getEntry(page, 'Price list.pdf').click();
  await page.getByTitle('PDF').waitFor();
  await getButton(page, 'Back').click();

  await getEntry(page, 'Sales').click();
  await captureWhenVisible(page, 'Care guide.pdf', 'documents-directory');

  await getEntry(page, 'Showroom layout.png').click();
  await page.getByRole('img', { name: 'Showroom layout.png' }).waitFor();
  await captureScreen(page, 'document-image');
  await getButton(page, 'Back').click();

  await getEntry(page, 'Delivery zones.xlsx').click();
  await captureWhenVisible(page, 'opens in your phone’s viewer', 'document-system-viewer');
  await getButton(page, 'Back').click();

  await interceptApi(page, '/files', 'no_response');
  await getEntry(page, 'Care guide.pdf').click();
  await captureWhenVisible(page, 'Downloading', 'document-downloading');
  await getButton(page, 'Back').click();

  await getButton(page, 'Share Quote template.docx').click();
  await captureWhenVisible(page, 'Sales, Showroom', 'document-share');

  await openPath(page, '/documents');
  await page.getByLabel('Search all documents').fill('list');
  await captureWhenVisible(page, 'Delivery checklist.pdf', 'documents-search');

  await goOffline(page);
  await openPath(page, '/documents');
  await captureWhenVisible(page, 'Offline.', 'documents-offline');
  await getButton(page, 'Available offline').click();
  await captureWhenVisible(page, 'Price list.pdf', 'documents-offline-copies');
});

test('document cards', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'jonas');
  allowErrorStatus(page, 404);
  await openDirectChat(page, seededCompany, 'jonas', 'Elena Alder');
  await captureWhenVisible(page, 'Document not available', 'document-cards');

  await openPath(page, '/documents');
  await getButton(page, 'Share Staff handbook.pdf').click();
  await getButton(page, 'Send to a chat').click();
  await captureWhenVisible(page, 'Elena Alder', 'document-chat-picker');

  await goOffline(page);
  await page.getByRole('button', { name: 'Elena Alder' }).click();
  await getButton(page, 'View').click();
  await page.getByRole('button', { name: /^Staff handbook.pdf Document/ }).waitFor();
  await captureWhenVisible(page, /^Queued$/, 'document-queued');
});

test('document states', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  const restoreApi = await interceptApi(page, '/document-directories', 'failure');
  await openPath(page, '/documents');
  await captureWhenVisible(page, 'Couldn’t load the documents', 'documents-error');

  const restoreResponses = await interceptApi(page, '/document-directories', 'no_response');
  await page.reload();
  await captureWhenVisible(page, 'Documents', 'documents-loading');
  await restoreApi();
  await restoreResponses();

  await openPath(page, '/documents');
  await captureWhenVisible(page, 'No documents yet', 'documents-empty');

  await getButton(page, 'Upload documents').first().click();
  await attachFiles(page, 'File', CSV_FILE);
  await page.getByRole('checkbox', { name: 'Sales' }).click();
  await captureWhenVisible(page, '1 KB', 'document-upload');
});

test('website documents', async ({ seededCompany, openWebsite }) => {
  const page = await openWebsite(seededCompany, 'maya', '/documents');
  await getEntry(page, 'Sales').click();
  await getEntry(page, 'Care guide.pdf').waitFor();
  await captureWebsite(page, 'documents');

  await selectRowAction(page, 'Care guide.pdf', 'Move');
  await captureWebsite(page, 'documents-move');
  await getButton(page, 'Cancel').click();

  allowErrorStatus(page, 409);
  await dropFile(page, { ...CSV_FILE, name: 'Price list.pdf' });
  await page.getByRole('dialog').locator('input[type=file]').setInputFiles([CSV_FILE, PHOTO_FILE]);
  await selectTeam(page, 'Sales');
  await page.route('**/file-content/upload/*', (route) =>
    route.request().headers()['content-type'] === PHOTO_FILE.mimeType ? undefined : route.continue(),
  );
  await getButton(page, 'Upload').click();
  await page.getByRole('progressbar', { name: PHOTO_FILE.name }).waitFor({ state: 'attached' });
  await captureWebsite(page, 'documents-upload');

  await page.goto(`${process.env.E2E_API_URL}/web/shared/documents/${randomUUID()}`);
  await page.getByRole('link', { name: 'Open in Kontor' }).waitFor();
  await captureWebsite(page, 'shared-document');
});
