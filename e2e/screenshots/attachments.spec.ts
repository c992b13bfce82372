import { getButton, getVisibleText, interceptApi, openTab, signIn } from '../support/app';
import {
  attachFiles,
  chooseFiles,
  CSV_FILE,
  holdMicrophone,
  PHOTO_FILE,
  waitForCameraFrame,
} from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { sendReply, sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { captureScreen } from '../support/screenshots';

async function openConversation(page, company, contactName) {
  await signIn(page, company, 'maya');
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: contactName }).first().click();
}

test('sending attachments', async ({ page, seededCompany }) => {
  await openConversation(page, seededCompany, 'Tom Becker');
  await holdMicrophone(page);
  await page.screenshot({ path: 'screenshots/voice-note-held.light.png' });
  await page.mouse.move(40, 800, { steps: 4 });
  await page.mouse.up();

  await getButton(page, 'Record a voice note').click();
  await captureScreen(page, 'voice-note-recording');
  await getButton(page, 'Send voice note').click();
  await page.getByRole('img', { name: 'Sent', exact: true }).waitFor();
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').click();

  await getButton(page, 'Add a photo or file').click();
  await captureScreen(page, 'attachment-menu');
  await chooseFiles(page, getButton(page, 'Photos'), PHOTO_FILE);
  await attachFiles(page, 'File', CSV_FILE);
  await getButton(page, 'Remove Price list.csv').waitFor();
  await captureScreen(page, 'attachment-draft');

  await getButton(page, 'Open Price list.csv').click();
  await getVisibleText(page, 'No preview for this file').waitFor();
  await captureScreen(page, 'attachment-no-preview');
  await getButton(page, 'Back').click();

  await interceptApi(page, '/file-content/upload', 'no_response');
  await sendReply(page, 'A new hinge is free of charge.');
  await getButton(page, 'Cancel upload').waitFor();
  await captureScreen(page, 'attachment-uploading');
});

test('the image viewer', async ({ page, seededCompany }) => {
  await openConversation(page, seededCompany, 'Nadia Haddad');
  const restoreDownloads = await interceptApi(page, '/file-content/original', 'failure');
  await getButton(page, 'Open Left hinge.jpg').click();
  await getVisibleText(page, 'Couldn’t open this file').waitFor();
  await captureScreen(page, 'attachment-error');

  await restoreDownloads();
  await getButton(page, 'Try again').click();
  await page.getByRole('img', { name: 'Left hinge.jpg' }).waitFor();
  await captureScreen(page, 'attachment-image');
});

test('the camera', async ({ page, seededCompany }) => {
  await page.context().grantPermissions(['camera']);
  await openConversation(page, seededCompany, 'Tom Becker');
  for (const name of ['Add a photo or file', 'Camera']) await getButton(page, name).click();
  await waitForCameraFrame(page);
  await captureScreen(page, 'camera');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').waitFor();
  await captureScreen(page, 'camera-review');
});

test('the camera without its permission', async ({ page, seededCompany }) => {
  await openConversation(page, seededCompany, 'Tom Becker');
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  for (const name of ['Add a photo or file', 'Camera']) await getButton(page, name).click();
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'camera-refused');
});

test('a download in progress', async ({ page, seededCompany }) => {
  await openConversation(page, seededCompany, 'Lucía Fernández');
  await interceptApi(page, '/file-content/original', 'no_response');
  await getButton(page, 'Open Lobby plan.pdf').click();
  await page.getByRole('progressbar', { name: 'Downloading' }).waitFor();
  await captureScreen(page, 'attachment-downloading');
});

test('attachments in the widget', async ({ page, company }) => {
  await startWidgetChat(page, company, 'Tom Becker');
  await chooseFiles(page, getButton(page, 'Attach a file'), [PHOTO_FILE, CSV_FILE]);
  await sendWidgetMessage(page, 'Could you engrave this on the desk?');
  await expect(page.getByRole('img', { name: 'Logo.png' })).toHaveJSProperty('naturalWidth', 720);

  await interceptApi(page, '/file-content/upload', 'failure');
  await chooseFiles(page, getButton(page, 'Attach a file'), CSV_FILE);
  await getButton(page, 'Retry').waitFor();
  await page.screenshot({ path: 'screenshots/widget-attachments.light.png' });
});
