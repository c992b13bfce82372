import { createConversation } from '../support/api';
import { getButton, getVisibleText, signIn } from '../support/app';
import { getQuestionInput, openAssistant, sendQuestion, startDictation } from '../support/assistant';
import { expect, test } from '../support/fixtures';
import { getReplyInput } from '../support/inbox';

const EXPECTED_DRAFT = 'Hi Tom, thanks for your message. I’ll check on your order and confirm the date.';

test('an edited voice transcript becomes a confirmed event', async ({ page, company }) => {
  await openAssistant(page, company, 'jonas');
  await startDictation(page);
  await getButton(page, 'Finish recording').click();
  await expect(getQuestionInput(page)).toHaveValue('Put a team meeting in my calendar for tomorrow at 2');

  await sendQuestion(page, 'Put a team meeting in my calendar for tomorrow at 3');
  await getButton(page, 'Add').click();
  await getButton(page, 'Open').click();

  await expect(page.getByRole('heading', { name: 'Team meeting' })).toBeVisible();
  await expect(getVisibleText(page, '15:00–16:00')).toBeVisible();
});

test('a proposed event can be edited before it is saved', async ({ page, company }) => {
  await openAssistant(page, company);
  await sendQuestion(page, 'Schedule a fitting tomorrow at 2');

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fitting with Hiro');
  await getButton(page, 'Save').click();
  await getButton(page, 'Open').click();

  await expect(page.getByRole('heading', { name: 'Fitting with Hiro' })).toBeVisible();
});

test('a reply drafted on the Assistant screen is inserted, then sent by the agent', async ({ page, company }) => {
  const { visitor } = await createConversation(company);
  await openAssistant(page, company, 'daniel');
  await sendQuestion(page, 'Draft a reply to Tom');
  await getButton(page, 'Insert into conversation').click();
  await expect(getReplyInput(page)).toHaveValue(EXPECTED_DRAFT);
  expect(await visitor.listMessageBodies()).toEqual(['Is the order ready?']);

  await getButton(page, 'Send').click();

  await expect.poll(visitor.listMessageBodies).toEqual(['Is the order ready?', EXPECTED_DRAFT]);
});

test('a reply drafted in the conversation reaches the customer', async ({ page, company }) => {
  const { path, visitor } = await createConversation(company);
  await signIn(page, company, 'daniel', path);

  await getButton(page, 'Ask the assistant').click();
  await page.getByRole('button', { name: 'Draft a reply' }).click();
  await getButton(page, 'Insert').click();
  await getButton(page, 'Send').click();

  await expect.poll(visitor.listMessageBodies).toEqual(['Is the order ready?', EXPECTED_DRAFT]);
});
