import { createOutboxService, enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildConversationCounts } from '@test/factories/conversation.factory';
import { buildMember } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { buildTag } from '@test/factories/tag.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { replyOutboxKind } from '../replies.service';
import { InboxScreen } from './inbox.screen';

const PAST_TIME = '2020-01-01T09:00:00.000Z';
const FUTURE_TIME = '2100-01-01T09:00:00.000Z';
const tag = buildTag();

async function renderInbox(...conversations) {
  server.respondTo('GET /conversations', buildPage(conversations));
  await renderScreen(InboxScreen, { services: [createOutboxService([replyOutboxKind])] });
  await screen.findByText(conversations.length > 0 ? 'Tom Becker' : 'No customer conversations yet');
}

function runRowAction(actionName) {
  fireEvent(screen.getByLabelText(/^Tom Becker/), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function selectTwoConversations(firstValues = {}) {
  await renderInbox(buildConversation(firstValues), buildConversation({ contactName: 'Hiro Sato' }));
  fireEvent(screen.getByText('Tom Becker'), 'longPress');
  fireEvent.press(screen.getByText('Hiro Sato'));
}

function waitForSentChanges(requestIndex = 0) {
  return waitFor(() =>
    server.listRequests('PATCH /conversations')[requestIndex].body.updates.map(({ changes }) => changes),
  );
}

beforeEach(() => {
  server.respondTo('GET /tags', buildPage([tag]));
  server.respondTo('PATCH /conversations', { skipped: [] });
});

describe('a row', () => {
  it('shows its tags', async () => {
    await renderInbox(buildConversation({ tagIds: [tag.id] }));

    expect(await screen.findByText('VIP')).toBeOnTheScreen();
  });

  it('announces a due follow-up', async () => {
    await renderInbox(buildConversation({ followUpAt: PAST_TIME }));

    expect(screen.getByLabelText(/^Tom Becker.*Follow-up due/)).toBeOnTheScreen();
  });

  it('shows a reply that was queued offline', async () => {
    const conversation = buildConversation();
    await renderInbox(conversation);
    setOnline(false);

    await act(() => enqueueOutboxEntry(replyOutboxKind, conversation.id, { body: 'It ships today.' }));

    expect(screen.getByText('Reply queued')).toBeOnTheScreen();
  });

  it('closes with the sequence of its preview', async () => {
    await renderInbox(buildConversation({ lastSequence: 7 }));

    runRowAction('Close');

    expect(await waitForSentChanges()).toEqual([{ status: 'closed', lastSeenSequence: 7 }]);
  });

  it('returns to the list when closing fails', async () => {
    await renderInbox(buildConversation());
    server.respondTo('PATCH /conversations', DROPPED_CONNECTION);
    server.respondTo('GET /conversations', DROPPED_CONNECTION);

    runRowAction('Close');

    expect(screen.queryByText('Tom Becker')).toBeNull();
    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });

  it('gets its due follow-up back when closing is undone', async () => {
    await renderInbox(buildConversation({ followUpAt: PAST_TIME }));
    runRowAction('Close');

    fireEvent.press(await screen.findByText('Undo'));

    expect(await waitForSentChanges(1)).toMatchObject([{ status: 'open', followUp: { dueAt: PAST_TIME } }]);
  });

  it.each([
    { choice: 'Snooze instead', expectedChanges: { status: 'snoozed', lastSeenSequence: 1 } },
    {
      choice: 'Close and cancel the follow-up',
      expectedChanges: { status: 'closed', followUp: null, lastSeenSequence: 1 },
    },
  ])('offers "$choice" on closing with a pending follow-up', async ({ choice, expectedChanges }) => {
    await renderInbox(buildConversation({ followUpAt: FUTURE_TIME }));
    runRowAction('Close');

    fireEvent.press(await screen.findByText(choice));

    expect(await waitForSentChanges()).toEqual([expectedChanges]);
  });
});

describe('a selection', () => {
  it('is assigned in one request', async () => {
    const member = buildMember();
    server.respondTo('GET /members', buildPage([member]));
    await selectTwoConversations();

    fireEvent.press(screen.getByText('Assign'));
    fireEvent.press(await screen.findByText('Daniel Kim'));

    expect(await waitForSentChanges()).toEqual([{ assigneeId: member.id }, { assigneeId: member.id }]);
  });

  it('adds a tag only where it is missing, so that Undo keeps earlier tags', async () => {
    await selectTwoConversations({ tagIds: [tag.id] });

    fireEvent.press(screen.getByText('Tag'));
    fireEvent.press(await screen.findByRole('checkbox', { name: /^VIP$/, checked: false }));
    fireEvent.press(screen.getByText('Save'));

    expect(await waitForSentChanges()).toMatchObject([{ addTagIds: [] }, { addTagIds: [tag.id] }]);
  });

  it('of closed conversations can be reopened', async () => {
    await renderInbox(buildConversation({ status: 'closed' }));
    fireEvent(screen.getByText('Tom Becker'), 'longPress');

    fireEvent.press(screen.getByText('Reopen'));

    expect(await waitForSentChanges()).toEqual([{ status: 'open' }]);
  });

  it('reopens only the conversations that are not open', async () => {
    await selectTwoConversations({ status: 'closed' });

    fireEvent.press(screen.getByText('Reopen'));

    expect(await waitForSentChanges()).toHaveLength(1);
  });

  it('ends on Reopen', async () => {
    await selectTwoConversations({ status: 'closed' });

    fireEvent.press(screen.getByText('Reopen'));

    expect(screen.queryByText(/\d selected/)).toBeNull();
  });

  it('reports the conversations that the server skipped', async () => {
    server.respondTo('PATCH /conversations', ({ body }) => ({
      skipped: [{ id: body.updates[0].id, conflict: 'unseen_customer_message' }],
    }));
    await selectTwoConversations();

    fireEvent.press(screen.getByText('Close'));

    expect(await screen.findByText(/^Conversation closed\. 1 was skipped/)).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  it.each([
    { role: 'tab', name: 'Snoozed', expectedTitle: 'Nothing is snoozed' },
    { role: 'radio', name: 'WhatsApp', expectedTitle: 'Nothing from WhatsApp' },
    { role: 'switch', name: 'Unread only', expectedTitle: 'Nothing unread' },
    { role: 'switch', name: 'Longest waiting first', expectedTitle: 'Nobody is waiting' },
  ])('shows "$expectedTitle" for the filter $name', async ({ role, name, expectedTitle }) => {
    await renderInbox();
    fireEvent.press(screen.getByLabelText('Filter and sort'));

    fireEvent.press(await screen.findByRole(role, { name }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('distinguishes an inbox whose conversations are all closed', async () => {
    server.respondTo('GET /conversations', buildPage());
    server.respondTo('GET /conversations/counts', buildConversationCounts({ hasConversations: true }));

    await renderScreen(InboxScreen);

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });
});
