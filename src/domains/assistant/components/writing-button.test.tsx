import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAssistantStatus } from '@test/factories/assistant.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { getReplyDraftKey } from '../../conversations/reply-draft-key';
import { getDraft, saveDraft } from '../../messaging/drafts.store';
import { WritingButton } from './writing-button';

const conversationId = randomUUID();
const draftKey = getReplyDraftKey(conversationId);
const TASK_ROUTE = `POST /assistant/conversations/${conversationId}/tasks`;

async function selectTask(label, { draft = '', response = undefined } = {}) {
  server.respondTo('GET /assistant/status', buildAssistantStatus());
  server.respondTo(TASK_ROUTE, response ?? { text: 'It ships today.' });
  await renderScreen(() => <WritingButton conversationId={conversationId} />);
  act(() => saveDraft(draftKey, draft));
  fireEvent.press(await screen.findByLabelText('Ask the assistant'));
  fireEvent.press(await screen.findByText(label));
}

it('inserts a drafted reply into the composer', async () => {
  await selectTask('Draft a reply');

  fireEvent.press(await screen.findByText('Insert'));

  expect(getDraft(draftKey)).toBe('It ships today.');
});

it.each([
  ['More formal', { type: 'rewrite', style: 'formal', text: 'today' }],
  ['Customer’s language', { type: 'translate', target: 'customer', text: 'today' }],
])('requests the task for "%s"', async (label, expectedTask) => {
  await selectTask(label, { draft: 'today' });
  await screen.findByText('It ships today.');

  expect(server.listRequests(TASK_ROUTE)[0].body).toEqual({ task: expectedTask, language: 'en' });
});

it('restores a replaced draft with Undo', async () => {
  await selectTask('Shorter', { draft: 'today' });
  fireEvent.press(await screen.findByText('Use this'));

  fireEvent.press(await screen.findByText('Undo'));

  expect(getDraft(draftKey)).toBe('today');
});

it('does not offer to insert a summary', async () => {
  await selectTask('Summarise the conversation');
  await screen.findByText('It ships today.');

  expect(screen.queryByText('Insert')).toBeNull();
});

it('returns to the menu when a slow task is stopped', async () => {
  await selectTask('Draft a reply', { response: () => new Promise(() => undefined) });

  fireEvent.press(await screen.findByText('Stop'));

  expect(await screen.findByText('Summarise the conversation')).toBeOnTheScreen();
});

it('shows the daily limit in the sheet', async () => {
  await selectTask('Draft a reply', { response: createErrorResponse(429, 'assistant_daily_limit_reached') });

  expect(await screen.findByText(/today’s 50 requests/)).toBeOnTheScreen();
});
