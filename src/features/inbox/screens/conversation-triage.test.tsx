import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildPage } from '@test/factories/page.factory';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { ConversationScreen } from './conversation.screen';

const conversation = buildConversation();
const path = `/conversations/${conversation.id}`;

async function renderConversation(values = {}) {
  server.respondTo(`GET ${path}`, { ...conversation, ...values });
  server.respondTo(`GET ${path}/messages`, buildPage([buildCustomerMessage({ conversationId: conversation.id })]));
  server.respondTo('PATCH /conversations', { skipped: [] });
  await renderScreen(ConversationScreen, { params: { conversationId: conversation.id } });
  await screen.findByText('Is the order ready?');
}

function waitForSentChanges() {
  return waitFor(() => server.listRequests('PATCH /conversations')[0].body.updates[0].changes);
}

async function openDateTimePicker() {
  await renderConversation({ followUpAt: new Date(2100, 0, 12, 9).toISOString() });
  fireEvent.press(screen.getByLabelText(/^Follow-up: /));
  fireEvent.press(await screen.findByText('Pick a date and time'));
  await screen.findByLabelText('Hour');
}

describe('the follow-up sheet', () => {
  it('sends both switches with the last seen sequence', async () => {
    await renderConversation();
    fireEvent.press(screen.getByText('Follow up'));
    fireEvent.press(await screen.findByLabelText('Snooze until then'));
    fireEvent.press(screen.getByLabelText('Only if there is no reply'));

    fireEvent.press(screen.getByText('Set follow-up'));

    expect(await waitForSentChanges()).toMatchObject({
      status: 'snoozed',
      followUp: { isConditional: true },
      lastSeenSequence: 1,
    });
  });

  it('sends the picked day and minute', async () => {
    await openDateTimePicker();
    fireEvent.press(screen.getByLabelText('Next month'));
    fireEvent.press(screen.getByText('20'));
    fireEvent.changeText(screen.getByLabelText('Hour'), '16');
    fireEvent.changeText(screen.getByLabelText('Minute'), '37');

    fireEvent.press(screen.getByText('Done'));
    fireEvent.press(screen.getByText('Set follow-up'));

    expect(format((await waitForSentChanges()).followUp.dueAt, 'yyyy-MM-dd HH:mm')).toBe('2100-02-20 16:37');
  });

  it('ignores a minute above 59', async () => {
    await openDateTimePicker();

    fireEvent.changeText(screen.getByLabelText('Minute'), '60');

    expect(screen.getByLabelText('Minute')).toHaveDisplayValue('00');
  });
});

describe('the conversation screen', () => {
  it('marks a due follow-up as done', async () => {
    await renderConversation({ followUpAt: '2020-01-01T09:00:00.000Z' });

    fireEvent.press(screen.getByText('Mark as done'));

    expect(await waitForSentChanges()).toMatchObject({ followUp: null });
  });

  it('does not count a message that arrives under the menu as seen', async () => {
    await renderConversation();
    fireEvent.press(screen.getByLabelText('More actions'));
    server.respondTo(`GET ${path}`, { ...conversation, contactName: 'Thomas', lastSequence: 2, lastReadSequence: 2 });
    await server.sockets.replayEvents(['resource:changed', { resource: 'conversation' }]);
    await screen.findByText('Thomas', { includeHiddenElements: true });

    fireEvent.press(screen.getByText('Close conversation'));

    expect(await waitForSentChanges()).toEqual({ status: 'closed', lastSeenSequence: 1 });
  });

  it('removes the unread mark on opening', async () => {
    await renderConversation({ isMarkedUnread: true });

    await waitFor(() => expect(server.listRequests(`POST ${path}/read`)).toHaveLength(1));
  });

  it('adds a tag that is created in the picker', async () => {
    server.respondTo('GET /tags', buildPage());
    server.respondTo('POST /tags', ({ body }) => {
      server.respondTo('GET /tags', buildPage([body]));
      return body;
    });
    await renderConversation();
    fireEvent.press(screen.getByText('Tag'));
    fireEvent.changeText(await screen.findByLabelText('Search or create a tag'), 'Repair');

    fireEvent.press(screen.getByText('Create “Repair”'));
    await screen.findByRole('checkbox', { checked: true });
    fireEvent.press(screen.getByText('Save'));

    expect((await waitForSentChanges()).addTagIds).toEqual([server.listRequests('POST /tags')[0].body.id]);
  });

  it.each([
    { type: 'closed', actorType: 'member', actorName: 'Maya Ortiz', expectedText: /Closed by Maya/ },
    { type: 'reopened', actorType: 'contact', actorName: 'Tom Becker', expectedText: /Reopened when Tom wrote/ },
    { type: 'reopened', actorType: 'system', actorName: null, expectedText: /Reopened automatically/ },
    { type: 'snoozed', actorType: 'automation', actorName: 'After hours', expectedText: /Snoozed by “After hours”/ },
  ])('shows the activity line $expectedText', async ({ expectedText, ...values }) => {
    const emptyValues = { actorId: null, assigneeId: null, assigneeName: null, tagName: null, followUpAt: null };
    const activity = { id: randomUUID(), occurredAt: new Date().toISOString(), ...emptyValues, ...values };
    server.respondTo(`GET ${path}/activity`, buildPage([activity]));

    await renderConversation();

    expect(await screen.findByLabelText(expectedText)).toBeOnTheScreen();
  });
});

describe('a conversation that opens on its Notes tab', () => {
  beforeEach(async () => {
    server.respondTo(`GET ${path}`, { ...conversation, lastSequence: 3, lastReadSequence: 1, unreadCount: 2 });
    server.respondTo('GET /notes', buildPage());
    server.respondTo('PATCH /conversations', { skipped: [] });
    await renderScreen(ConversationScreen, { params: { conversationId: conversation.id, tab: 'notes' } });
  });

  it('counts the unread messages on the other tab', async () => {
    expect(await screen.findByText('Messages · 2 new')).toBeOnTheScreen();
  });

  it('closes with the last read sequence', async () => {
    fireEvent.press(await screen.findByLabelText('Status: Open'));

    fireEvent.press(await screen.findByText('Closed'));

    expect(await waitForSentChanges()).toEqual({ status: 'closed', lastSeenSequence: 1 });
  });
});
