import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildConversation } from '@test/factories/conversation.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { answerConfirmation } from '@/components/overlays/confirmation.store';
import { createOutboxService, enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { useOutboxStore } from '@/infrastructure/outbox/outbox.store';
import { replyOutboxKind } from '../replies.service';
import { FailedRepliesBanner } from './failed-replies-banner';

const conversation = buildConversation({ status: 'closed' });
const path = `/conversations/${conversation.id}`;

async function showFailedReply(conversationResponse) {
  server.respondTo(`GET ${path}`, conversationResponse);
  server.respondTo(`POST ${path}/messages`, createErrorResponse(409, 'reply_conflict'));
  const result = await renderScreen(FailedRepliesBanner, { services: [createOutboxService([replyOutboxKind])] });
  await act(() => enqueueOutboxEntry(replyOutboxKind, conversation.id, { body: 'It ships today.' }));
  fireEvent.press(await screen.findByText('Show'));
  return result;
}

it('opens the closed conversation of a failed reply', async () => {
  const { navigationActions } = await showFailedReply(conversation);

  fireEvent.press(await screen.findByText('Tom Becker'));

  expect(navigationActions).toMatchObject([{ payload: { params: { conversationId: conversation.id } } }]);
});

it('discards a reply whose conversation no longer exists', async () => {
  await showFailedReply(createErrorResponse(404, 'not_found'));

  fireEvent.press(await screen.findByLabelText('Discard'));
  await act(async () => answerConfirmation(true));

  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
});
