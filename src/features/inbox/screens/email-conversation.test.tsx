import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildPage } from '@test/factories/page.factory';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { replyOutboxKind } from '../replies.service';
import { ConversationScreen } from './conversation.screen';

const conversation = buildConversation({ channel: 'email' });
const path = `/conversations/${conversation.id}`;
const email = { subject: 'Order 4821', cc: [], sender: { name: 'Owen Pryce', address: 'owen@pryce.example' } };
const defaultHeaders = { subject: 'Re: Order 4821', cc: ['owen@pryce.example'] };

function renderEmail(emailValues = {}, messageValues = {}) {
  const details = { email: { ...email, ...emailValues } };
  const message = buildCustomerMessage({ conversationId: conversation.id, details, ...messageValues });
  server.respondTo(`GET ${path}/messages`, buildPage([message]));
  const services = [createOutboxService([replyOutboxKind])];
  return renderScreen(ConversationScreen, { params: { conversationId: conversation.id }, services });
}

/** Returns the headers that the server received. */
async function sendReply() {
  fireEvent.changeText(screen.getByLabelText('Reply by email'), 'It ships today.');
  fireEvent.press(screen.getByLabelText('Send'));
  await waitFor(() => expect(server.listRequests(`POST ${path}/messages`)).toHaveLength(1));
  return server.listRequests(`POST ${path}/messages`)[0].body.details.email;
}

beforeEach(() => {
  server.respondTo(`GET ${path}`, conversation);
  server.respondTo(`GET ${path}/email-defaults`, { to: 'tom@example.com', ...defaultHeaders });
});

it('shows the real sender', async () => {
  await renderEmail();

  expect(await screen.findByText('Owen Pryce · owen@pryce.example')).toBeOnTheScreen();
});

it('names the customer as the recipient when a third party wrote last', async () => {
  await renderEmail();

  expect(await screen.findByText('To: tom@example.com')).toBeOnTheScreen();
});

it('flags automatic mail', async () => {
  await renderEmail({}, { isAutomatic: true });

  expect(await screen.findByText('Automatic email')).toBeOnTheScreen();
});

it('shows quoted text only on request', async () => {
  await renderEmail({
    sections: [
      { text: 'Which wood?', isQuoted: true },
      { text: 'Walnut.', isQuoted: false },
    ],
  });
  await screen.findByText('Walnut.');
  expect(screen.queryByText('Which wood?')).toBeNull();

  fireEvent.press(screen.getByText('Show quoted text'));

  expect(screen.getByText('Which wood?')).toBeOnTheScreen();
});

it('replies with the headers that it shows', async () => {
  await renderEmail();
  await screen.findByText('Cc: owen@pryce.example');

  expect(await sendReply()).toEqual(defaultHeaders);
});

it('replies without a Cc that the agent removed', async () => {
  await renderEmail();
  fireEvent.press(await screen.findByText('Cc: owen@pryce.example'));

  fireEvent.changeText(await screen.findByLabelText('Cc'), '');
  fireEvent.press(screen.getByLabelText('Done'));
  await waitFor(() => expect(screen.queryAllByText('Cc: owen@pryce.example').length).toBe(0));

  expect(await sendReply()).toEqual({ subject: 'Re: Order 4821', cc: [] });
});
