import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAssistantMessage, buildAssistantStatus, buildEventProposal } from '@test/factories/assistant.factory';
import { buildDocument } from '@test/factories/document.factory';
import { buildPage } from '@test/factories/page.factory';
import { recorder } from '@test/fake-expo-audio';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { getDraft, saveDraft } from '@/domains/messaging/drafts.store';
import { AssistantScreen } from './assistant.screen';

const SEND_ROUTE = 'POST /assistant/messages';
const TRANSCRIBE_ROUTE = 'POST /assistant/transcribe';

async function renderAssistant({ status = {}, messages = [] } = {}) {
  server.respondTo('GET /assistant/status', buildAssistantStatus(status));
  server.respondTo('GET /assistant/messages', () => buildPage(messages));
  server.respondTo(SEND_ROUTE, ({ body: { id, text } }) => {
    const exchange = { question: buildAssistantMessage({ id, text, role: 'user' }), answer: buildAssistantMessage() };
    messages.unshift(exchange.answer, exchange.question);
    return exchange;
  });
  server.respondTo('POST /uploads', ({ body }) => ({ storageKey: body.id, target: null }));
  server.respondTo(TRANSCRIBE_ROUTE, { text: 'Plan my week' });
  return renderScreen(AssistantScreen);
}

async function sendQuestion(text = 'Am I busy?') {
  fireEvent.changeText(await screen.findByLabelText('Ask anything'), text);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

async function recordClip(durationMillis) {
  recorder.isRecording = false;
  fireEvent.press(await screen.findByLabelText('Speak'));
  await waitFor(() => expect(recorder.isRecording).toBe(true));
  recorder.durationMillis = durationMillis;
}

describe('states', () => {
  it.each(['local-model', '47 requests left today', 'How can I help?'])('shows "%s" at first', async (text) => {
    await renderAssistant();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('shows the empty state without a model', async () => {
    await renderAssistant({ status: { modelName: null } });

    expect(await screen.findByText('The assistant isn’t set up')).toBeOnTheScreen();
  });

  it('replaces the composer with the limit when no request is left', async () => {
    await renderAssistant({ status: { remainingRequestCount: 0 } });

    expect(await screen.findByText(/today’s 50 requests/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ask anything')).toBeNull();
  });

  it('clears the history after a confirmation', async () => {
    const messages = [buildAssistantMessage()];
    server.respondTo('DELETE /assistant/messages', () => void messages.pop());
    await renderAssistant({ messages });

    fireEvent.press(await screen.findByLabelText('Clear history'));
    fireEvent.press(await screen.findByText('Clear'));

    await waitFor(() => expect(server.listRequests('DELETE /assistant/messages')).toHaveLength(1));
    expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('shows the answer', async () => {
    await renderAssistant();

    await sendQuestion();

    expect(await screen.findByText('Your day is free.')).toBeOnTheScreen();
  });

  it('shows the limit that a 429 names', async () => {
    await renderAssistant();
    server.respondTo(SEND_ROUTE, createErrorResponse(429, 'assistant_daily_limit_reached'));

    await sendQuestion();

    expect(await screen.findByText(/today’s 50 requests/)).toBeOnTheScreen();
  });

  it('disables Send above 4,000 characters', async () => {
    await renderAssistant();

    fireEvent.changeText(await screen.findByLabelText('Ask anything'), 'a'.repeat(4001));

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('returns a cancelled question to the composer', async () => {
    await renderAssistant();
    server.respondTo(SEND_ROUTE, () => new Promise(() => undefined));
    await sendQuestion();
    await screen.findByText('Thinking…');

    fireEvent.press(screen.getByLabelText('Stop'));

    expect(await screen.findByDisplayValue('Am I busy?')).toBeOnTheScreen();
  });

  it('repeats a question with the same id after a lost response', async () => {
    await renderAssistant();
    server.respondTo(SEND_ROUTE, DROPPED_CONNECTION);
    await sendQuestion();
    await screen.findByText(/Couldn’t reach Kontor/);

    fireEvent.press(await screen.findByLabelText('Send'));

    await waitFor(() => expect(server.listRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.listRequests(SEND_ROUTE);
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });
});

describe('cards', () => {
  const id = randomUUID();
  const conversation = { conversationId: id, contactId: randomUUID(), contactName: 'Record', channel: 'email' };

  it.each([
    [{ type: 'ticket', id, number: 7, title: 'Record', status: 'new' }, 'Ticket', { ticketId: id }],
    [{ type: 'course', id, title: 'Record', progressPct: 50 }, 'Course', { courseId: id }],
    [{ type: 'contact', id, name: 'Record', detail: null }, 'Contact', { contactId: id }],
    [{ type: 'document', id }, 'Document', { documentId: id }],
    [{ type: 'waiting_customer', ...conversation }, 'Conversation', { conversationId: id }],
  ])('opens the record of card %#', async (card, name, params) => {
    server.respondTo(`GET /documents/${id}`, buildDocument({ id, name: 'Record' }));
    const { navigationActions } = await renderAssistant({ messages: [buildAssistantMessage({ cards: [card] })] });

    fireEvent.press(await screen.findByText('Record'));

    expect(navigationActions).toMatchObject([{ payload: { name, params } }]);
  });

  it('marks a document that the member can no longer see', async () => {
    server.respondTo(`GET /documents/${id}`, createErrorResponse(404, 'not_found'));

    await renderAssistant({ messages: [buildAssistantMessage({ cards: [{ type: 'document', id }] })] });

    expect(await screen.findByText('Document not available')).toBeOnTheScreen();
  });

  it("inserts a drafted reply after the conversation's existing draft", async () => {
    const cards = [{ type: 'draft', ...conversation, text: 'It ships today.' }];
    await renderAssistant({ messages: [buildAssistantMessage({ cards })] });
    saveDraft(getReplyDraftKey(id), 'Hello,');

    fireEvent.press(await screen.findByText('Insert into conversation'));

    expect(getDraft(getReplyDraftKey(id))).toBe('Hello,\n\nIt ships today.');
  });

  it.each([
    { label: 'Add', path: 'confirm', status: 'confirmed', expectedText: 'Added to your calendar' },
    { label: 'Dismiss', path: 'dismiss', status: 'dismissed', expectedText: 'Dismissed' },
  ])('shows a proposal as $status', async ({ label, path, status, expectedText }) => {
    const proposal = buildEventProposal();
    server.respondTo(`POST /assistant/proposals/${proposal.id}/${path}`, () => Object.assign(proposal, { status }));
    await renderAssistant({ messages: [buildAssistantMessage({ proposals: [proposal] })] });

    fireEvent.press(await screen.findByRole('button', { name: label }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a refused confirmation', async () => {
    const proposal = buildEventProposal();
    server.respondTo(`POST /assistant/proposals/${proposal.id}/confirm`, createErrorResponse(409, 'proposal_expired'));
    await renderAssistant({ messages: [buildAssistantMessage({ proposals: [proposal] })] });

    fireEvent.press(await screen.findByText('Add'));

    expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
  });
});

describe('voice', () => {
  it('counts down while recording', async () => {
    await renderAssistant();

    await recordClip(18_000);

    expect(await screen.findByText('0:42 left')).toBeOnTheScreen();
  });

  it('hides the suggestions while recording', async () => {
    await renderAssistant();
    await screen.findByText('Plan my day');

    await recordClip(3000);

    expect(screen.queryByText('Plan my day')).toBeNull();
  });

  it('puts the transcript in the composer without sending it', async () => {
    await renderAssistant();
    await recordClip(3000);

    fireEvent.press(screen.getByLabelText('Finish recording'));

    expect(await screen.findByDisplayValue('Plan my week')).toBeOnTheScreen();
    expect(server.listRequests(SEND_ROUTE)).toEqual([]);
  });

  it('starts the transcription at the 60-second limit', async () => {
    await renderAssistant();

    await recordClip(60_000);

    expect(await screen.findByDisplayValue('Plan my week')).toBeOnTheScreen();
  });

  it('retries a failed transcription with the same recording', async () => {
    await renderAssistant();
    server.respondTo(TRANSCRIBE_ROUTE, createErrorResponse(502, 'assistant_unavailable'));
    await recordClip(60_000);
    const retryButton = await screen.findByText('Retry');
    server.respondTo(TRANSCRIBE_ROUTE, { text: 'Plan my week' });

    fireEvent.press(retryButton);

    expect(await screen.findByDisplayValue('Plan my week')).toBeOnTheScreen();
  });

  it('has no microphone without a speech model', async () => {
    await renderAssistant({ status: { canTranscribe: false } });
    await screen.findByLabelText('Ask anything');

    expect(screen.queryByLabelText('Speak')).toBeNull();
  });
});
