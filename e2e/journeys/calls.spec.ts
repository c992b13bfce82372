import { getButton, getVisibleText, openTab } from '../support/app';
import {
  countLiveTracks,
  createCallThread,
  expectIncomingMedia,
  openCallThread,
  waitUntilConnected,
} from '../support/calls';
import { expect, test } from '../support/fixtures';

async function openThreadOnPages(company, pagesByMember) {
  const thread = await createCallThread(company, Object.keys(pagesByMember));
  await Promise.all(
    Object.entries(pagesByMember).map(([memberKey, page]) => openCallThread(page, company, memberKey, thread)),
  );
}

test('acceptance 7: an unanswered video call is a missed call after 45 seconds', async ({
  page,
  company,
  openDevice,
}) => {
  test.slow();
  const calleePage = await openDevice();
  await openThreadOnPages(company, { maya: page, daniel: calleePage });
  const startTimeMs = Date.now();

  await getButton(page, 'Start a video call').click();

  await expect(calleePage.getByRole('dialog', { name: 'Incoming video call' })).toContainText('Maya Ortiz');
  await expect(calleePage.getByRole('button', { name: 'Missed video call' })).toBeVisible({ timeout: 60_000 });
  expect(Date.now() - startTimeMs).toBeGreaterThanOrEqual(45_000);
  await expect(page.getByRole('dialog', { name: 'Video call' })).toContainText('No answer');

  await calleePage.getByRole('button', { name: 'Missed video call' }).click();
  await expect(page.getByRole('dialog', { name: 'Incoming video call' })).toContainText('Daniel Kim');
});

test('two members exchange audio and video', async ({ page, company, openDevice }) => {
  const calleePage = await openDevice();
  await openThreadOnPages(company, { maya: page, daniel: calleePage });

  await getButton(page, 'Start a video call').click();
  await getButton(calleePage, 'Answer').click();

  for (const callPage of [page, calleePage]) {
    await waitUntilConnected(callPage);
    await expectIncomingMedia(callPage, 'audio');
    await expectIncomingMedia(callPage, 'video');
  }
  await expect(page.getByRole('img', { name: 'Video of Daniel Kim' })).toBeVisible();

  await getButton(calleePage, 'Hang up').click();

  for (const callPage of [page, calleePage]) {
    await expect(callPage.getByRole('button', { name: /^Video call.* \d+ (s|min)/ })).toBeVisible();
    expect(await countLiveTracks(callPage)).toBe(0);
  }
});

test('an audio call continues on another screen and gains video', async ({ page, company, openDevice }) => {
  const calleePage = await openDevice();
  await openThreadOnPages(company, { maya: page, daniel: calleePage });
  await getButton(page, 'Start an audio call').click();
  await getButton(calleePage, 'Answer').click();
  await waitUntilConnected(page);

  await getButton(page, 'Minimise the call').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'More');
  await expectIncomingMedia(calleePage, 'audio');

  await getButton(page, 'Return to the call').click();
  for (const callPage of [page, calleePage]) await callPage.getByRole('switch', { name: 'Camera' }).click();
  for (const callPage of [page, calleePage]) await expectIncomingMedia(callPage, 'video');
});

test('a call connects after its socket loses the first signals', async ({ page, company, openDevice }) => {
  const calleePage = await openDevice();
  let hasClosedSocket = false;
  await calleePage.routeWebSocket(/socket\.io/, (appSocket) => {
    const serverSocket = appSocket.connectToServer();
    let isClosed = false;
    appSocket.onMessage((message) => {
      if (!hasClosedSocket && String(message).includes('call:signal')) {
        hasClosedSocket = isClosed = true;
        void appSocket.close();
      }
      if (!isClosed) serverSocket.send(message);
    });
  });
  await openThreadOnPages(company, { maya: page, daniel: calleePage });

  await getButton(page, 'Start an audio call').click();
  await getButton(calleePage, 'Answer').click();

  for (const callPage of [page, calleePage]) await expectIncomingMedia(callPage, 'audio');
  expect(hasClosedSocket).toBe(true);
});

test('a group call continues after its caller hangs up', async ({ page, company, openDevice }) => {
  test.slow();
  const [danielPage, jonasPage] = [await openDevice(), await openDevice()];
  await openThreadOnPages(company, { maya: page, daniel: danielPage, jonas: jonasPage });

  await getButton(page, 'Start a video call').click();
  await getButton(danielPage, 'Answer').click();
  await getButton(jonasPage, 'Decline').click();
  await getButton(jonasPage, 'Join').click();

  for (const callPage of [page, danielPage, jonasPage]) {
    // Every fake microphone plays the same beep, which echo cancellation can remove from a peer's audio.
    await expectIncomingMedia(callPage, 'audioSamples', 2);
    await expectIncomingMedia(callPage, 'video', 2);
    await expect(callPage.getByRole('img', { name: /^Video of / })).toHaveCount(3);
  }

  await getButton(page, 'Hang up').click();

  await expect(getVisibleText(page, 'Call in progress · Daniel, Jonas')).toBeVisible();
  await expect(jonasPage.getByRole('img', { name: /^Video of / })).toHaveCount(2);
  await expectIncomingMedia(jonasPage, 'video');
});
