import { once } from 'node:events';
import { createServer } from 'node:http';
import { getButton, signIn } from '../support/app';
import { expect, test as appTest } from '../support/fixtures';
import { getReplyInput, sendReply, sendWidgetMessage, submitWidgetStartForm } from '../support/inbox';
import { selectMessageAction } from '../support/messages';

/** Serves a company's site from its own origin, with a policy that allows only itself and the Kontor server. */
async function startSiteServer(widgetKey) {
  const apiUrl = process.env.E2E_API_URL;
  const siteServer = createServer((_request, response) => {
    response.writeHead(200, {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': `default-src 'self' ${apiUrl} ${apiUrl.replace('http', 'ws')}`,
    });
    response.end(`<!doctype html><script src="${apiUrl}/widget.js" data-widget-key="${widgetKey}" async></script>`);
  });
  await once(siteServer.listen(0, '127.0.0.1'), 'listening');
  return siteServer;
}

const test = appTest.extend({
  /** A visitor's page with the widget. The agent's `page` shows the same conversation. */
  sitePage: async ({ page, company, openDevice }, provideFixture) => {
    const siteServer = await startSiteServer(company.widgetKey);
    const sitePage = await openDevice();
    await sitePage.goto(`http://127.0.0.1:${siteServer.address().port}`);
    await submitWidgetStartForm(sitePage, 'Tom Becker');
    await sendWidgetMessage(sitePage, 'Do you deliver on Saturdays?');
    await signIn(page, company, 'maya', '/inbox');
    await page.getByRole('button', { name: 'Tom Becker' }).click();
    await page.getByText('New messages').waitFor();

    await provideFixture(sitePage);

    siteServer.close();
    siteServer.closeAllConnections();
  },
});

test('typing shows on both sides', async ({ page, sitePage }) => {
  await getReplyInput(page).fill('We do');
  await sitePage.getByRole('textbox', { name: 'Write a message' }).fill('And on');

  await expect(sitePage.getByText('Maya is typing…')).toBeVisible();
  await expect(page.getByText('Tom is typing…')).toBeVisible();
});

test('a quoted reply shows its quote in the widget', async ({ page, sitePage }) => {
  await selectMessageAction(page, 'Do you deliver on Saturdays?', 'Reply');

  await sendReply(page, 'We do, until 13:00.');

  await expect(sitePage.getByRole('button', { name: 'Do you deliver on Saturdays?' })).toBeVisible();
});

test('a deleted reply leaves "Message deleted" on both sides', async ({ page, sitePage }) => {
  await sendReply(page, 'Wrong customer.');
  await page.getByRole('img', { name: 'Read', exact: true }).waitFor();

  await selectMessageAction(page, 'Wrong customer.', 'Delete');
  await getButton(page, 'Delete for everyone').click();

  await expect(sitePage.getByText('Message deleted')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Tom Becker.*Message deleted/ })).toBeVisible();
});

test("the visitor's rating of a closed chat shows in the thread", async ({ page, sitePage }) => {
  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Closed' }).click();

  await sitePage.getByRole('radio', { name: '4 out of 5 stars' }).check();
  await sitePage.getByLabel('Add a comment').fill('Quick and friendly.');
  await getButton(sitePage, 'Send rating').click();

  await expect(sitePage.getByText('Thanks for your feedback')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
  await expect(page.getByText('Quick and friendly.')).toBeVisible();
});
