import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { fillTicketForm, getTicketCard } from '../support/helpdesk';
import { captureScreen } from '../support/screenshots';
import { startSelection } from '../support/touch';

test("helpdesk: a manager's lists", async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openTab(page, 'Helpdesk');
  await getTicketCard(page, 'Card reader').waitFor();
  await captureScreen(page, 'helpdesk');

  await getButton(page, 'Filter and sort').click();
  await captureScreen(page, 'helpdesk-filters');
  await getButton(page, 'Done').click();
  await getButton(page, 'Search requests').click();
  await page.getByRole('textbox', { name: 'Search requests' }).fill('week');
  await getVisibleText(page, 'coming this week').waitFor();
  await captureScreen(page, 'helpdesk-search');
  await getButton(page, 'Cancel').click();

  await startSelection(getTicketCard(page, 'Card reader'));
  await captureScreen(page, 'helpdesk-selection');
});

test('helpdesk: a linked request', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openTab(page, 'Helpdesk');
  await getTicketCard(page, 'Replace hinge').click();
  await getVisibleText(page, 'Third one from this batch').waitFor();
  await captureScreen(page, 'request');

  await page.getByRole('button', { name: 'Linked conversation' }).click();
  await getButton(page, 'Request #128, In progress').waitFor();
  await captureScreen(page, 'conversation-with-request');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Raise a request').click();
  await getVisibleText(page, 'will see this request').scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-request-linked');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await goOffline(page);
  await openTab(page, 'Internal note');
  await page.getByRole('textbox', { name: 'Add an internal note' }).fill('Marek can fit it on Thursday’s round.');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'request-offline-note');
});

test("helpdesk: a member's requests", async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'jonas');
  await openTab(page, 'Helpdesk');
  await getTicketCard(page, 'Dust extractor').waitFor();
  await captureScreen(page, 'helpdesk-member');

  await getTicketCard(page, 'Dust extractor').click();
  await getVisibleText(page, /^The filter was clogged/).waitFor();
  await captureScreen(page, 'request-resolved');
  await getButton(page, 'Yes, rate it').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'request-rating');
  await getButton(page, 'Rate and close').click();
  await getButton(page, 'Start a linked request').waitFor();
  await captureScreen(page, 'request-closed');
});

test('helpdesk: a long request that skipped statuses', async ({ page, company }) => {
  const raiser = await createMemberClient(company, 'jonas');
  const [{ id: categoryId }] = (await raiser.get('/ticket-categories')).items;
  const title =
    'The roller shutter at the loading bay stops halfway whenever it is colder than five degrees, so the van cannot get in before ten and every morning delivery to the hotels in the old town leaves late';
  const ticket = { id: randomUUID(), title, categoryId, priority: 'high', description: '', storageKeys: [] };
  await raiser.post('/tickets', ticket);
  await (await createMemberClient(company, 'maya')).patch(`/tickets/${ticket.id}`, { status: 'resolved' });
  await signIn(page, company, 'jonas');
  await openTab(page, 'Helpdesk');
  await getTicketCard(page, 'The roller shutter').click();
  await getVisibleText(page, 'Resolved by Maya').waitFor();
  await captureScreen(page, 'request-long-title');
});

test('helpdesk: the form and the settings', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/requests/new');
  await fillTicketForm(page, 'Card reader at the till is offline');
  await page.getByLabel('Description').fill('It has shown “No connection” since we opened. I restarted it twice.');
  await openTab(page, 'Urgent');
  await captureScreen(page, 'new-request');

  await openPath(page, '/request-targets');
  await page.getByRole('heading', { name: 'Urgent' }).waitFor();
  await captureScreen(page, 'request-targets');
  await openPath(page, '/request-categories');
  await getVisibleText(page, 'Goes to Daniel Kim').waitFor();
  await captureScreen(page, 'request-categories');
  await getVisibleText(page, 'Goes to Daniel Kim').click();
  await captureScreen(page, 'request-category-form');
});

test('helpdesk: states', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  await openTab(page, 'Helpdesk');
  await getVisibleText(page, 'No open requests').waitFor();
  await captureScreen(page, 'helpdesk-empty');

  await interceptApi(page, '/tickets?filter=assigned', 'no_response');
  await page.getByRole('radio', { name: 'Assigned to me' }).click();
  await captureScreen(page, 'helpdesk-loading');

  await interceptApi(page, '/tickets?filter=finished', 'failure');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'helpdesk-error');

  await getButton(page, 'New request').click();
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'new-request-invalid');

  allowErrorStatus(page, 404);
  await openPath(page, `/requests/${randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'request-unavailable');
});
