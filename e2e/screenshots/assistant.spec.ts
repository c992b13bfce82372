import { createConversation } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, signIn } from '../support/app';
import { openAssistant, sendQuestion, startDictation } from '../support/assistant';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function reloadWithStatus(page, overrides) {
  await page.route(`${process.env.E2E_API_URL}/assistant/status`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await openPath(page, '/assistant');
}

test('assistant answers', async ({ page, seededCompany }) => {
  await openAssistant(page, seededCompany);
  await startDictation(page);
  await getButton(page, 'Finish recording').click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Add').waitFor();
  await captureScreen(page, 'assistant');

  await getButton(page, 'Add').click();
  await sendQuestion(page, 'Tell Daniel that the van is here');
  await getButton(page, 'Send message').waitFor();
  await captureScreen(page, 'assistant-confirmed');

  await getButton(page, 'Plan my day').click();
  await getVisibleText(page, 'on your schedule').waitFor();
  await getButton(page, 'Draft a reply').click();
  await getButton(page, 'Insert into conversation').waitFor();
  await captureScreen(page, 'assistant-draft');

  // Captured last: the preview can miss a colour scheme change while the level meter is rendering.
  await startDictation(page);
  await captureScreen(page, 'assistant-recording');
});

test('assistant states', async ({ page, company }) => {
  await openAssistant(page, company);
  await getVisibleText(page, 'How can I help?').waitFor();
  await captureScreen(page, 'assistant-empty');

  const restoreApi = await interceptApi(page, '/assistant/messages', 'no_response');
  await sendQuestion(page, 'Plan my day');
  await captureScreen(page, 'assistant-thinking');
  await getButton(page, 'Stop').click();
  await restoreApi();

  await reloadWithStatus(page, { remainingRequestCount: 0 });
  await getVisibleText(page, 'today’s 50 requests').waitFor();
  await captureScreen(page, 'assistant-limit');

  await reloadWithStatus(page, { modelName: null });
  await getVisibleText(page, 'isn’t set up').waitFor();
  await captureScreen(page, 'assistant-not-configured');

  await page.unrouteAll({ behavior: 'wait' });
  await openPath(page, '/assistant');
  await getVisibleText(page, 'How can I help?').waitFor();
  await goOffline(page);
  await sendQuestion(page, 'Plan my day');
  await captureScreen(page, 'assistant-offline');
});

test('assistant in a conversation', async ({ page, company }) => {
  await signIn(page, company, 'daniel');
  await openPath(page, (await createConversation(company)).path);
  await getButton(page, 'Ask the assistant').waitFor();
  await captureScreen(page, 'writing-button');

  await page.getByRole('textbox', { name: /^Reply / }).fill('Hi Tom, it ships today.');
  await getButton(page, 'Ask the assistant').click();
  await captureScreen(page, 'writing-menu');

  await getButton(page, 'More formal').click();
  await getButton(page, 'Use this').waitFor();
  await captureScreen(page, 'writing-result');
});
