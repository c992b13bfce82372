import { readFile } from 'node:fs/promises';
import { createConversation } from '../support/api';
import { getButton, getVisibleText, goOffline, goOnline, signIn } from '../support/app';
import {
  attachFiles,
  chooseFiles,
  CSV_FILE,
  holdMicrophone,
  PHOTO_FILE,
  waitForCameraFrame,
} from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { openConversation, sendReply, startWidgetChat } from '../support/inbox';

/** Returns a function that reads the attachments of the newest message, as the visitor sees it. */
async function openNewConversation(page, company) {
  const conversation = await createConversation(company);
  await openConversation(page, company, 'daniel', conversation);
  return async () => (await conversation.visitor.client.get('/webchat/messages')).items[0].attachments;
}

test('the widget and the app exchange files', async ({ page, company, openDevice }) => {
  const shopPage = await openDevice({ viewport: { width: 1100, height: 800 } });
  await startWidgetChat(shopPage, company, 'Tom Becker');
  await chooseFiles(shopPage, getButton(shopPage, 'Attach a file'), CSV_FILE);
  await getButton(shopPage, 'Send').click();

  await signIn(page, company, 'daniel', '/inbox');
  await page.getByRole('button', { name: /^Tom Becker.*File/ }).click();
  await attachFiles(page, 'Photos', PHOTO_FILE);
  await getButton(page, 'Send').click();
  await expect(shopPage.getByRole('img', { name: 'Logo.jpg' })).toHaveJSProperty('naturalWidth', 720);

  await getButton(page, 'Open Price list.csv').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Open in another app').click();
  expect(await readFile(await (await download).path())).toEqual(CSV_FILE.buffer);
});

test('a file queued offline is sent after a restart', async ({ page, company }) => {
  const readLatestAttachments = await openNewConversation(page, company);
  await goOffline(page);
  await attachFiles(page, 'File', CSV_FILE);
  await getButton(page, 'Remove Price list.csv').waitFor();
  await sendReply(page, 'Here are our prices.');
  await getVisibleText(page, 'Waiting to upload').waitFor();

  await page.reload();
  await getVisibleText(page, 'Waiting to upload').waitFor();
  await goOnline(page);

  await expect.poll(readLatestAttachments).toMatchObject([{ name: 'Price list.csv', sizeBytes: 20 }]);
});

test('a photo from the camera reaches the customer', async ({ page, company }) => {
  await page.context().grantPermissions(['camera']);
  const readLatestAttachments = await openNewConversation(page, company);
  for (const name of ['Add a photo or file', 'Camera']) await getButton(page, name).click();
  await waitForCameraFrame(page);

  for (const name of ['Take photo', 'Use photo', 'Send']) await getButton(page, name).click();

  await expect.poll(readLatestAttachments).toMatchObject([{ kind: 'image', mime: 'image/jpeg' }]);
});

test('releasing the microphone sends a voice note', async ({ page, company }) => {
  const readLatestAttachments = await openNewConversation(page, company);

  await holdMicrophone(page);
  await page.mouse.up();

  await expect.poll(readLatestAttachments).toMatchObject([{ kind: 'audio' }]);
});

test('a sent voice note plays', async ({ page, company }) => {
  await openNewConversation(page, company);
  await getButton(page, 'Record a voice note').click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /0:0[0-3]/ })
    .waitFor();
  await getButton(page, 'Send voice note').click();
  await page.getByRole('img', { name: 'Sent', exact: true }).waitFor();

  await getButton(page, 'Play').click();

  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});
