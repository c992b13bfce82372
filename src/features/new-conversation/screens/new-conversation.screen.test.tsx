import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContact } from '@test/factories/contact.factory';
import { buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { NewConversationScreen } from './new-conversation.screen';

const contact = buildContact({
  name: 'Amara Okafor',
  emails: [{ value: 'amara@okafor.example', label: null }],
  phones: [{ value: '+442079460231', label: null }],
});
const emailChannel = { id: randomUUID(), type: 'email', name: 'Support', status: 'connected', fault: null };
const whatsappChannel = { ...emailChannel, id: randomUUID(), type: 'whatsapp' };
const firstMessage = buildCustomerMessage();

function renderForm(params = {}) {
  return renderScreen(NewConversationScreen, { params: { contactId: contact.id, ...params } });
}

async function submitEmail({ cc = '' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Samples');
  fireEvent.changeText(screen.getByLabelText('Cc'), cc);
  fireEvent.changeText(screen.getByLabelText('Message'), 'They are ready.');
  fireEvent.press(screen.getByLabelText('Send email'));
}

async function waitForRequestBodies(requestCount) {
  await waitFor(() => expect(server.listRequests('POST /conversations')).toHaveLength(requestCount));
  return server.listRequests('POST /conversations').map(({ body }) => body);
}

beforeEach(() => {
  server.respondTo('GET /contacts', buildPage([contact]));
  server.respondTo(`GET /contacts/${contact.id}`, contact);
  server.respondTo('GET /channels/summaries', buildPage([whatsappChannel, emailChannel]));
  server.respondTo('POST /conversations', firstMessage);
});

it("lists the picked contact's addresses", async () => {
  await renderScreen(NewConversationScreen);

  fireEvent.press(await screen.findByText('Amara Okafor'));

  expect(await screen.findByText('Email · Support')).toBeOnTheScreen();
});

it('sends the email with its headers', async () => {
  await renderForm();

  await submitEmail({ cc: 'Ben@okafor.example, eva@okafor.example' });

  const email = { subject: 'Samples', cc: ['ben@okafor.example', 'eva@okafor.example'] };
  expect(await waitForRequestBodies(1)).toMatchObject([
    { channelId: emailChannel.id, address: 'amara@okafor.example', message: { details: { email } } },
  ]);
});

it('opens the conversation after sending', async () => {
  const { navigationActions } = await renderForm();

  await submitEmail();

  const params = { conversationId: firstMessage.conversationId };
  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'Conversation', params } }]));
});

it('names a malformed Cc address', async () => {
  await renderForm();

  await submitEmail({ cc: 'ben@okafor.example eva' });

  expect(await screen.findByText('“eva” isn’t an email address.')).toBeOnTheScreen();
});

it('repeats the same request after a refusal', async () => {
  server.respondTo('POST /conversations', createErrorResponse(409, 'recipient_blocked'));
  await renderForm();
  await submitEmail();
  await screen.findByText(/This contact is blocked/);

  fireEvent.press(screen.getByLabelText('Send email'));

  const [firstBody, secondBody] = await waitForRequestBodies(2);
  expect(secondBody).toEqual(firstBody);
});

it("warns about a visitor's unverified address", async () => {
  await renderForm({ unverifiedEmail: 'tom@example.com' });

  expect(await screen.findByText(/hasn’t confirmed it/)).toBeOnTheScreen();
});

it('offers a template for WhatsApp', async () => {
  await renderForm();

  fireEvent.press(await screen.findByText('+44 20 7946 0231'));

  expect(screen.getByLabelText('Choose a template')).toBeOnTheScreen();
});

it('selects the requested address', async () => {
  await renderForm({ address: '+442079460231' });

  expect(await screen.findByLabelText('Choose a template')).toBeOnTheScreen();
});

describe('the draft', () => {
  async function restartApp() {
    screen.unmount();
    await renderForm();
  }

  beforeEach(async () => {
    await renderForm();
    fireEvent.changeText(await screen.findByLabelText('Message'), 'They are ready.');
  });

  it('is announced as kept while offline', () => {
    setOnline(false);

    expect(screen.getByText('Offline. Your draft is kept. Reconnect to send it.')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    await restartApp();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('They are ready.');
  });

  it('moves to a changed recipient', async () => {
    const otherContact = buildContact({ name: 'Ben Carter', emails: [{ value: 'ben@carter.example', label: null }] });
    server.respondTo('GET /contacts', buildPage([otherContact]));
    server.respondTo(`GET /contacts/${otherContact.id}`, otherContact);

    fireEvent.press(screen.getByText('Change'));
    fireEvent.press(await screen.findByText('Ben Carter'));
    await screen.findByText('ben@carter.example');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('They are ready.');
  });

  it('is removed once it is sent', async () => {
    await submitEmail();
    await waitFor(() => expect(screen.getByLabelText('Subject')).toHaveDisplayValue(''));

    await restartApp();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});

it('explains that no channel is connected', async () => {
  server.respondTo('GET /channels/summaries', buildPage([{ ...emailChannel, status: 'disconnected' }]));

  await renderForm();

  expect(await screen.findByText('No email or WhatsApp connected')).toBeOnTheScreen();
});
