import { getButton } from '../support/app';
import {
  createCallThread,
  expectIncomingMedia,
  joinCallWithoutMedia,
  openCallThread,
  waitUntilConnected,
} from '../support/calls';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('a call between two members', async ({ page, company, openDevice }) => {
  const thread = await createCallThread(company, ['maya', 'priya']);
  const calleePage = await openDevice();
  await Promise.all([
    openCallThread(page, company, 'maya', thread),
    openCallThread(calleePage, company, 'priya', thread),
  ]);

  await getButton(calleePage, 'Start a video call').click();
  await getButton(page, 'Answer').waitFor();
  await captureScreen(page, 'call-incoming');
  await getButton(calleePage, 'Hang up').click();

  await getButton(page, 'Start a video call').click();
  await page.getByText('Ringing…').waitFor();
  await captureScreen(page, 'call-outgoing');
  await getButton(calleePage, 'Decline').click();
  await page.getByText('Call declined').waitFor();
  await captureScreen(page, 'call-declined');
  await getButton(page, 'Close').click();

  await getButton(page, 'Start an audio call').click();
  await getButton(calleePage, 'Answer').click();
  await waitUntilConnected(page);
  for (const callPage of [page, calleePage]) await callPage.getByRole('switch', { name: 'Mute' }).click();
  await page.getByText('Priya is muted').waitFor();
  await captureScreen(page, 'call-audio');

  await getButton(page, 'Minimise the call').click();
  await captureScreen(page, 'call-bar');
  await getButton(page, 'Return to the call').click();

  for (const callPage of [page, calleePage]) await callPage.getByRole('switch', { name: 'Camera' }).click();
  await expectIncomingMedia(page, 'video');
  await captureScreen(page, 'call-video');

  await calleePage.close();
  await page.getByText('Reconnecting…').waitFor();
  await captureScreen(page, 'call-reconnecting');
});

test('a group call', async ({ page, company, openDevice }) => {
  const otherKeys = ['grace', 'owen', 'ines', 'marek'];
  const thread = await createCallThread(company, ['maya', 'daniel', 'leila', ...otherKeys]);
  const callerPage = await openDevice();
  await Promise.all([
    openCallThread(page, company, 'maya', thread),
    openCallThread(callerPage, company, 'daniel', thread),
  ]);

  await getButton(callerPage, 'Start a video call').click();
  await getButton(page, 'Answer').waitFor();
  await captureScreen(page, 'call-group-incoming');

  await getButton(page, 'Answer').click();
  await waitUntilConnected(page);
  await page.getByRole('switch', { name: 'Mute' }).click();
  await Promise.all(otherKeys.map((memberKey) => joinCallWithoutMedia(company, memberKey, thread)));
  await captureScreen(page, 'call-group');

  await getButton(page, 'Hang up').click();
  await getButton(page, 'Join').waitFor();
  allowErrorStatus(page, 409);
  await joinCallWithoutMedia(company, 'leila', thread);
  await getButton(page, 'Join').click();
  await page.getByText('This call is full.').waitFor();
  await captureScreen(page, 'call-full');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'call-in-progress');
});

test('an incoming call without the microphone permission', async ({ page, company }) => {
  const thread = await createCallThread(company, ['maya', 'daniel']);
  await openCallThread(page, company, 'maya', thread);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });

  await joinCallWithoutMedia(company, 'daniel', thread);
  await getButton(page, 'Answer').click();

  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'call-microphone-refused');
});
