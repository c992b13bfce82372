import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAttachment } from '@test/factories/attachment.factory';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { buildTicket, buildTicketCategory } from '@test/factories/ticket.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { errorsTranslations } from '@/infrastructure/api/translations';
import { NewTicketScreen } from './new-ticket.screen';
import { TicketListScreen } from './ticket-list.screen';
import { TicketSearchScreen } from './ticket-search.screen';

beforeEach(() => {
  server.respondTo('GET /ticket-categories', { items: [buildTicketCategory()] });
});

describe('TicketListScreen', () => {
  it("hides the managers' lists from a member", async () => {
    server.respondTo('GET /tickets', buildPage());

    await renderScreen(TicketListScreen, { profile: buildProfile({ role: 'member' }) });

    await screen.findByText('No open requests');
    expect(screen.queryByText('Unassigned')).toBeNull();
  });

  it('narrows the list to the chosen priority', async () => {
    server.respondTo('GET /tickets', ({ query }) => buildPage(query.priority === 'urgent' ? [] : [buildTicket()]));
    await renderScreen(TicketListScreen);
    fireEvent.press(screen.getByLabelText('Filter and sort'));

    fireEvent.press(await screen.findByText('Urgent'));

    expect(await screen.findByText('No requests match')).toBeOnTheScreen();
  });

  it('disables Clear filters while no filter is set', async () => {
    server.respondTo('GET /tickets', buildPage([buildTicket()]));
    await renderScreen(TicketListScreen);

    fireEvent.press(screen.getByLabelText('Filter and sort'));

    expect(await screen.findByLabelText('Clear filters')).toBeDisabled();
  });

  it('reports the tickets that a bulk change skipped', async () => {
    const tickets = [buildTicket(), buildTicket({ title: 'Light flickers' })];
    server.respondTo('GET /tickets', buildPage(tickets));
    server.respondTo('PATCH /tickets', { skippedIds: [tickets[0].id] });
    await renderScreen(TicketListScreen);
    fireEvent(await screen.findByText('Light flickers'), 'longPress');
    fireEvent.press(screen.getByText('Card reader is offline'));

    fireEvent.press(screen.getByLabelText('Status'));
    fireEvent.press(await screen.findByText('Waiting'));

    expect(await screen.findByText('1 updated. 1 was skipped because of its status.')).toBeOnTheScreen();
  });
});

describe('TicketSearchScreen', () => {
  it('shows the excerpt of a matching comment', async () => {
    const ticket = buildTicket();
    const excerpt = { text: 'The router is down.', highlights: [{ start: 4, end: 10 }] };
    server.respondTo('GET /tickets/search', buildPage([{ id: ticket.id, ticket, excerpt, visibility: 'public' }]));
    await renderScreen(TicketSearchScreen);

    fireEvent.changeText(screen.getByLabelText('Search requests'), 'router');

    expect(await screen.findByText('The router is down.')).toBeOnTheScreen();
  });
});

describe('NewTicketScreen', () => {
  async function submitTitle(title) {
    fireEvent.changeText(await screen.findByLabelText('Title'), title);
    fireEvent.press(screen.getByText('IT'));
    fireEvent.press(screen.getByLabelText('Send request'));
  }

  /** The server stores the ticket, but its response is lost. */
  async function submitWithoutResponse() {
    server.respondTo('POST /tickets', DROPPED_CONNECTION);
    await renderScreen(NewTicketScreen);
    await submitTitle('Printer jam');
    await screen.findByText(errorsTranslations.en.network_error);
    server.respondTo('POST /tickets', buildTicket(server.listRequests('POST /tickets')[0].body));
  }

  it.each(['Give the request a title.', 'Choose a category.'])('shows "%s" on an empty form', async (expected) => {
    await renderScreen(NewTicketScreen);

    fireEvent.press(await screen.findByLabelText('Send request'));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('repeats the category error in a toast when the title is valid', async () => {
    await renderScreen(NewTicketScreen);
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Printer jam');

    fireEvent.press(screen.getByLabelText('Send request'));

    await waitFor(() => expect(screen.getAllByText('Choose a category.')).toHaveLength(2));
  });

  it('restores the draft after a restart', async () => {
    await renderScreen(NewTicketScreen);
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Printer jam');
    await screen.findByLabelText('Discard the draft');
    cleanup();

    await renderScreen(NewTicketScreen);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Printer jam');
  });

  it('sends the same id again after a restart', async () => {
    await submitWithoutResponse();
    cleanup();
    await renderScreen(NewTicketScreen);

    fireEvent.press(await screen.findByLabelText('Send request'));

    await screen.findByText('Request #131 sent');
    const [firstRequest, secondRequest] = server.listRequests('POST /tickets');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('keeps edits that were made after a lost response', async () => {
    await submitWithoutResponse();

    await submitTitle('Broken chair');

    await screen.findByText(/already sent as #131/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Broken chair');
  });

  it("shares only those of a message's files that stay turned on", async () => {
    const conversation = buildConversation();
    const attachments = [buildAttachment({ name: 'Hinge.pdf' }), buildAttachment({ name: 'Invoice.pdf' })];
    server.respondTo(`GET /conversations/${conversation.id}`, conversation);
    server.respondTo(
      `GET /conversations/${conversation.id}/messages`,
      buildPage([buildCustomerMessage({ attachments })]),
    );
    server.respondTo('POST /tickets', ({ body }) => buildTicket({ ...body, link: null }));
    await renderScreen(NewTicketScreen, { params: { conversationId: conversation.id, messageSequence: 1 } });

    fireEvent.press(await screen.findByLabelText('Invoice.pdf'));
    await submitTitle('Replace the hinge');

    await screen.findByText('Request #131 sent');
    expect(server.listRequests('POST /tickets')[0].body.link).toEqual({
      conversationId: conversation.id,
      excerpt: 'Is the order ready?',
      storageKeys: [attachments[0].storageKey],
    });
  });
});
