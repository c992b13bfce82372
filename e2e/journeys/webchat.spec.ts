import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, interceptApi, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { sendReply, sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { postReply } from '../support/messages';

test("a visitor on the shop page receives the agent's reply", async ({ page, company, openDevice }) => {
  await signIn(page, company, 'daniel', '/inbox');
  const shopPage = await openDevice({ viewport: { width: 1100, height: 800 } });
  await startWidgetChat(shopPage, company, 'Tom Becker');

  await sendWidgetMessage(shopPage, 'Do you deliver on Saturdays?');
  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await sendReply(page, 'We do, until 13:00.');

  await expect(shopPage.getByText('We do, until 13:00.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
});

test('the widget asks for a missing name', async ({ page, company }) => {
  await startWidgetChat(page, company, '');

  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
});

test('a visitor finds the history after a reload', async ({ page, company }) => {
  await startWidgetChat(page, company, 'Tom Becker');
  await sendWidgetMessage(page, 'Is <b>oak</b> in stock?');
  await page.getByRole('img', { name: 'Sent' }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: 'Open chat' }).click();

  await expect(getVisibleText(page, 'Is <b>oak</b> in stock?')).toBeVisible();
});

test('only web and email addresses become links in the widget', async ({ page, company }) => {
  await startWidgetChat(page, company, 'Tom Becker');

  await sendWidgetMessage(page, 'See example.com/oak, tom@example.com, javascript:alert(1) or ftp://example.com.');
  await page.getByRole('img', { name: 'Sent' }).waitFor();

  const links = page.getByRole('log').getByRole('link');
  const urls = await links.evaluateAll((elements) => elements.map(({ href }) => href));
  expect(urls).toEqual(['https://example.com/oak', 'mailto:tom@example.com']);
});

test("Retry sends a visitor's message that failed", async ({ page, company }) => {
  await startWidgetChat(page, company, 'Tom Becker');
  const restoreApi = await interceptApi(page, '/webchat/messages', 'failure');
  await sendWidgetMessage(page, 'Is oak in stock?');
  await page.getByText('Not sent').waitFor();
  await restoreApi();

  await getButton(page.getByRole('log'), 'Retry').click();

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
});

test('a reply appears in the widget within a minute without its socket event', async ({ page, company }) => {
  // The handler never connects the socket to the server.
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.clock.install();
  await startWidgetChat(page, company, 'Tom Becker');
  await sendWidgetMessage(page, 'Is oak in stock?');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  const client = await createMemberClient(company, 'maya');
  const [{ id }] = (await client.get('/conversations')).items;
  await postReply(client, { path: `/conversations/${id}` }, 'We have six left.');

  await page.clock.fastForward(60_000);

  await expect(page.getByText('We have six left.')).toBeVisible();
});
