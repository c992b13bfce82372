import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProfile, CURRENT_MEMBER_ID } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { buildTicket, buildTicketComment } from '@test/factories/ticket.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { createTicketListQuery } from '@/domains/tickets/tickets.service';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { ticketCommentOutboxKind } from '../thread/comments.service';
import { TicketScreen } from './ticket.screen';

const TICKET_ID = '00000000-0000-4000-8000-000000000131';
const PATH = `/tickets/${TICKET_ID}`;
const OWN_TICKET = { id: TICKET_ID, raisedBy: CURRENT_MEMBER_ID, canManage: false, transitions: ['closed'] };
const RESOLVED_TICKET = {
  ...OWN_TICKET,
  status: 'resolved',
  transitions: ['in_progress', 'closed'],
  reopenWindowEndsAt: '2099-01-01T09:00:00.000Z',
};

function renderTicket(overrides = {}, comments = []) {
  const ticket = buildTicket({ id: TICKET_ID, ...overrides });
  server.respondTo(`GET ${PATH}`, ticket);
  server.respondTo(`GET ${PATH}/comments`, ({ query }) =>
    buildPage(comments.filter(({ visibility }) => visibility === query.visibility)),
  );
  server.respondTo(`GET ${PATH}/activity`, buildPage());
  server.respondTo(`POST ${PATH}/comments`, ({ body }) => buildTicketComment({ ...body, ticketId: TICKET_ID }));
  return renderScreen(TicketScreen, {
    params: { ticketId: TICKET_ID },
    profile: buildProfile({ role: ticket.canManage ? 'manager' : 'member' }),
    services: [createOutboxService([ticketCommentOutboxKind])],
  });
}

function waitForRequest(route, body) {
  return waitFor(() => expect(server.listRequests(route)).toMatchObject([{ body }]));
}

it('sends an internal note when its switch is on', async () => {
  await renderTicket();
  fireEvent.press(await screen.findByText('Internal note'));

  fireEvent.changeText(screen.getByLabelText('Add an internal note'), 'Third one this month.');
  fireEvent.press(screen.getByLabelText('Send'));

  await waitForRequest(`POST ${PATH}/comments`, { visibility: 'internal', body: 'Third one this month.' });
});

it("keeps a note's draft out of the public composer", async () => {
  await renderTicket();
  fireEvent.press(await screen.findByText('Internal note'));
  fireEvent.changeText(screen.getByLabelText('Add an internal note'), 'Third one this month.');

  fireEvent.press(screen.getByText('Comment to Jonas'));

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

it.each(['Internal note', 'Resolve'])('does not offer "%s" to the raiser', async (label) => {
  await renderTicket(OWN_TICKET);

  await screen.findByLabelText('Add a comment');

  expect(screen.queryByText(label)).toBeNull();
});

it('queues a comment while offline', async () => {
  await renderTicket(OWN_TICKET);
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Any news?');
  setOnline(false);

  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

it('labels a queued internal note', async () => {
  await renderTicket();
  fireEvent.press(await screen.findByText('Internal note'));
  fireEvent.changeText(screen.getByLabelText('Add an internal note'), 'Third one this month.');
  setOnline(false);

  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByText('Queued · Internal note')).toBeOnTheScreen();
});

it('shows a comment that arrives while the screen is open', async () => {
  await renderTicket(OWN_TICKET);
  await screen.findByLabelText('Add a comment');
  server.respondTo(`GET ${PATH}/comments`, buildPage([buildTicketComment({ ticketId: TICKET_ID })]));

  await server.sockets.replayEvents(['resource:changed', { resource: 'ticket_comments', id: TICKET_ID }]);

  expect(await screen.findByText('I am on my way.')).toBeOnTheScreen();
});

it("shows the status after the member's own comment without a socket event", async () => {
  await renderTicket({ ...OWN_TICKET, status: 'waiting' });
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'It is the left one.');
  server.respondTo(`GET ${PATH}`, buildTicket({ ...OWN_TICKET, status: 'in_progress' }));

  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

it('marks the ticket as read in a cached list without a socket event', async () => {
  let sendReadResponse;
  server.respondTo(`POST ${PATH}/read`, () => new Promise((resolve) => (sendReadResponse = resolve)));
  server.respondTo('GET /tickets', buildPage([buildTicket({ id: TICKET_ID, isUnread: true, unreadCount: 1 })]));
  await renderTicket();
  await waitFor(() => expect(sendReadResponse).toBeDefined());
  const listController = getQueryController(createTicketListQuery({}));
  await act(() => listController.refetch());

  sendReadResponse();

  await waitFor(() => expect(listController.getData().items).toMatchObject([{ isUnread: false, unreadCount: 0 }]));
});

it("replaces an erased author's name in a cached comment", async () => {
  const comment = buildTicketComment({ ticketId: TICKET_ID });
  await renderTicket(OWN_TICKET, [comment]);
  await screen.findByText('Daniel Kim');
  server.respondTo(`GET ${PATH}/comments`, buildPage([{ ...comment, authorName: 'Deleted member' }]));

  await server.sockets.replayEvents(['resource:changed', { resource: 'ticket_comments', id: TICKET_ID }]);

  expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
});

it('restores the status when the server refuses a change', async () => {
  server.respondTo(`PATCH ${PATH}`, createErrorResponse(409, 'ticket_transition_invalid'));
  await renderTicket();

  fireEvent.press(await screen.findByText('Resolve'));

  await screen.findByText('The request’s status has changed, so that is no longer possible.');
  expect(screen.queryByLabelText('Status: Resolved')).toBeNull();
});

it('requires a reason for reopening', async () => {
  await renderTicket(RESOLVED_TICKET);
  fireEvent.press(await screen.findByText('Reopen'));

  fireEvent.press(await screen.findByText('Reopen request'));

  expect(await screen.findByText('Say why you are reopening it.')).toBeOnTheScreen();
});

it("sends the raiser's rating", async () => {
  server.respondTo(`POST ${PATH}/rating`, buildTicket({ ...OWN_TICKET, status: 'closed', closeReason: 'completed' }));
  await renderTicket(RESOLVED_TICKET);
  fireEvent.press(await screen.findByText('Yes, rate it'));

  fireEvent.press(await screen.findByLabelText('4 stars'));
  fireEvent.press(screen.getByText('Rate and close'));

  await screen.findByText('Thanks for your rating');
  await waitForRequest(`POST ${PATH}/rating`, { score: 4, comment: '' });
});

it('offers a linked request on a closed ticket', async () => {
  const { navigationActions } = await renderTicket({ ...OWN_TICKET, status: 'closed', closeReason: 'withdrawn' });

  fireEvent.press(await screen.findByText('Start a linked request'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'NewTicket', params: { previousTicketId: TICKET_ID } } },
  ]);
});

it('addresses no comment to the automation that raised the ticket', async () => {
  await renderTicket({ raisedBy: null, raiserName: 'Escalate complaints' });

  await screen.findByText('Escalate complaints');

  expect(screen.queryByText(/^Comment to/)).toBeNull();
});

it("does not shorten an erased member's name", async () => {
  await renderTicket({ raiserName: 'Deleted member' });

  expect(await screen.findByText('Comment to Deleted member')).toBeOnTheScreen();
});

it("lets a manager delete an automation's comment of any age", async () => {
  const comment = buildTicketComment({ ticketId: TICKET_ID, authorId: null, createdAt: '2020-01-01T09:00:00.000Z' });
  await renderTicket({}, [comment]);

  fireEvent.press(await screen.findByLabelText('Comment actions'));

  expect(await screen.findByText('Delete')).toBeOnTheScreen();
});

it('explains a ticket that the member cannot see', async () => {
  await renderScreen(TicketScreen, { params: { ticketId: TICKET_ID } });

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
