import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { finishStep, openAutomations, pressButtons } from '../support/automations';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test('automations and their history', async ({ page, seededCompany }) => {
  await openAutomations(page, seededCompany);
  await captureWithText(page, 'Chase quiet leads', 'automations');

  await page.getByRole('button', { name: 'Sam’s account is disabled' }).click();
  await captureWithText(page, 'Nothing was changed.', 'automation-run');
  await getButton(page, 'Back').click();
  await openTab(page, 'History');
  await captureWithText(page, 'Worked', 'automation-history');
});

test('ordering and testing an automation', async ({ page, seededCompany }) => {
  await openAutomations(page, seededCompany);
  await getButton(page, 'Change the order').click();
  await captureScreen(page, 'automation-order');

  await pressButtons(page, 'Back', 'Chase quiet leads', 'Test');
  await captureWithText(page, /^Match · \d/, 'automation-test');
  await page.getByRole('textbox').fill('Lucía');
  await captureWithText(page, 'Lucía Fernández', 'automation-test-record');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'automation-editor');
});

test('building an automation', async ({ page, company }) => {
  await openAutomations(page, company);
  await openTab(page, 'Templates');
  await captureWithText(page, 'Greet web chat visitors', 'automation-templates');

  await getButton(page, 'Greet web chat visitors').click();
  await captureScreen(page, 'automation-new');
  await page.getByRole('button', { name: 'Channel' }).click();
  await captureScreen(page, 'automation-condition');
  await finishStep(page);
  await page.getByRole('button', { name: 'Send a reply' }).click();
  await captureScreen(page, 'automation-reply');
  await finishStep(page);
  await getButton(page, 'Add action').click();
  await captureScreen(page, 'automation-picker');
});

test('automation states', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  const manager = await createMemberClient(company, 'maya');
  for (const { id } of (await manager.get('/automations')).items) await manager.delete(`/automations/${id}`);

  await interceptApi(page, '/automations', 'no_response');
  await openPath(page, '/automations');
  await captureWithText(page, 'Templates', 'automations-loading');
  await interceptApi(page, '/automations', 'failure');
  await openPath(page, '/automations');
  await captureWithText(page, 'Couldn’t load the automations', 'automations-error');

  await page.unrouteAll();
  await openPath(page, '/automations');
  await getVisibleText(page, 'No automations yet').waitFor();
  await goOffline(page);
  await captureScreen(page, 'automations-empty-offline');
});
