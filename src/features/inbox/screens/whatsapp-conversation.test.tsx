import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours, subHours } from 'date-fns';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { replyOutboxKind } from '../replies.service';
import { ConversationScreen } from './conversation.screen';
import { InboxScreen } from './inbox.screen';

const conversation = buildConversation({ channel: 'whatsapp' });
const conversationId = conversation.id;
const path = `/conversations/${conversationId}`;
const templatesRoute = `GET /channels/${conversation.channelId}/whatsapp-templates`;

async function renderConversation(messageValues = {}, replyWindowEndsAt = addHours(new Date(), 24)) {
  const message = buildCustomerMessage({ conversationId, ...messageValues });
  server.respondTo(`GET ${path}`, { ...conversation, replyWindowEndsAt });
  server.respondTo(`GET ${path}/messages`, buildPage([message]));
  await renderScreen(ConversationScreen, {
    params: { conversationId },
    services: [createOutboxService([replyOutboxKind])],
  });
  return message;
}

describe('inbound content', () => {
  it.each([
    [{ type: 'text' }, 'Very urgent'],
    [{ type: 'location', latitude: 51.4, longitude: -2.6, name: 'Rear door' }, 'Rear door'],
    [{ type: 'contacts', contacts: [{ name: 'Inês', phones: [] }] }, 'Inês'],
    [{ type: 'order', items: [{ productId: 'stool', quantity: 2, price: 95, currency: 'GBP' }] }, '£190.00'],
    [{ type: 'form', fields: [{ name: 'seat_count', value: '6' }] }, 'Seat count'],
    [{ type: 'media', mediaType: 'image', mediaId: '7' }, 'Downloading…'],
    [{ type: 'unparsed', source: '{"content":"Hi"}' }, '{"content":"Hi"}'],
    [{ type: 'unsupported' }, 'Unsupported message'],
  ])('shows %j', async (content, expectedText) => {
    await renderConversation({ body: 'Very *urgent*', details: { whatsapp: { content } } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows nested marks in both styles', async () => {
    await renderConversation({ body: 'Come *on _Friday_*', details: { whatsapp: { content: { type: 'text' } } } });

    expect(await screen.findByText('Friday')).toHaveStyle({ fontFamily: 'Inter-BoldItalic' });
  });

  it('shows a quote without its marks', async () => {
    const quote = { sequence: 1, direction: 'out', authorName: 'Maya', preview: '*Your order*', isDeleted: false };

    await renderConversation({ quote });

    expect(await screen.findByText('Your order')).toBeOnTheScreen();
  });

  it('shows a notice for a file over the limit', async () => {
    await renderConversation({ details: { notices: [{ type: 'attachment_too_large', fileName: 'Tour.mp4' }] } });

    expect(await screen.findByText(/Over the 50 MB limit/)).toBeOnTheScreen();
  });
});

describe('a failed delivery', () => {
  async function renderFailedReply(failureReason) {
    const reply = await renderConversation({ direction: 'out', deliveryState: 'failed', failureReason });
    const retryRoute = `POST /messages/${reply.id}/retry`;
    server.respondTo(retryRoute, { ...reply, version: 2, deliveryState: 'pending', failureReason: null });
    return retryRoute;
  }

  it('shows its reason', async () => {
    await renderFailedReply('recipient_opted_out');

    expect(await screen.findByText('The customer has turned off marketing messages.')).toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    await renderFailedReply('channel_broken');

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
  });

  it('asks before it repeats an unconfirmed message', async () => {
    const retryRoute = await renderFailedReply('unconfirmed');

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByText('Send it again?')).toBeOnTheScreen();
    expect(server.listRequests(retryRoute)).toEqual([]);
  });
});

describe('the reply window', () => {
  async function openTemplateSheet() {
    await renderConversation({}, subHours(new Date(), 1));
    fireEvent.press(await screen.findByLabelText('Choose a template'));
  }

  async function openTemplateForm() {
    const variables = [{ component: 'body', name: 'order_number' }];
    const template = { name: 'order_update', language: 'en', text: 'Order {{0}} is ready.', variables };
    server.respondTo(templatesRoute, { items: [template] });
    await openTemplateSheet();
    fireEvent.press(await screen.findByText('Order update'));
  }

  it('shows when it ends', async () => {
    await renderConversation();

    expect(await screen.findByText(/^You can reply freely until/)).toBeOnTheScreen();
  });

  it('warns about a follow-up after its end', async () => {
    await renderConversation({}, addHours(new Date(), 0.5));
    fireEvent.press(await screen.findByText('Follow up'));

    fireEvent.press(await screen.findByText('In 1 hour'));

    expect(screen.getByText(/outside WhatsApp’s 24-hour window/)).toBeOnTheScreen();
  });

  it("refuses text over WhatsApp's limit", async () => {
    await renderConversation();

    fireEvent.changeText(await screen.findByLabelText('Reply on WhatsApp'), 'a'.repeat(4097));

    expect(screen.getByText(/up to 4,096 characters/)).toBeOnTheScreen();
  });

  it('previews a template with the typed value', async () => {
    await openTemplateForm();

    fireEvent.changeText(screen.getByLabelText('Order number'), '4821');

    expect(await screen.findByText('Order 4821 is ready.')).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Fill this in.'],
    ['a'.repeat(1025), 'Use at most 1,024 characters.'],
  ])('explains invalid template value %#', async (value, expectedError) => {
    await openTemplateForm();
    fireEvent.changeText(screen.getByLabelText('Order number'), value);

    fireEvent.press(screen.getByLabelText('Send template'));

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('sends a template with its values', async () => {
    await openTemplateForm();
    fireEvent.changeText(screen.getByLabelText('Order number'), '4821');

    fireEvent.press(screen.getByLabelText('Send template'));

    await waitFor(() =>
      expect(server.listRequests(`POST ${path}/messages`)).toMatchObject([
        { body: { template: { name: 'order_update', language: 'en', values: ['4821'] } } },
      ]),
    );
  });

  it('explains why templates did not load', async () => {
    server.respondTo(templatesRoute, createErrorResponse(502, 'whatsapp_unavailable'));

    await openTemplateSheet();

    expect(await screen.findByText(/WhatsApp isn’t answering/)).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  it.each([
    ['*Very* urgent', 'Very urgent'],
    ['', 'WhatsApp message'],
  ])('previews %j as %j', async (lastMessagePreview, expectedText) => {
    server.respondTo('GET /conversations', buildPage([{ ...conversation, lastMessagePreview }]));

    await renderScreen(InboxScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['mailbox_full', 'Not delivered'],
    ['unconfirmed', 'Delivery unconfirmed'],
  ])('marks a last message that failed with %s as %j', async (lastMessageFailureReason, expectedText) => {
    server.respondTo('GET /conversations', buildPage([{ ...conversation, lastMessageFailureReason }]));

    await renderScreen(InboxScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names a broken channel', async () => {
    const channel = {
      id: conversation.channelId,
      type: 'whatsapp',
      name: 'Sales',
      status: 'broken',
      fault: 'credentials_rejected',
    };
    server.respondTo('GET /channels/summaries', buildPage([channel]));
    server.respondTo('GET /conversations', buildPage([conversation]));

    await renderScreen(InboxScreen);

    expect(await screen.findByText(/“Sales” isn’t working: its password or token was refused/)).toBeOnTheScreen();
  });
});
