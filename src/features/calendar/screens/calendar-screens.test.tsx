import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCalendar, buildCalendarEvent, convertToInstant } from '@test/factories/calendar.factory';
import { buildMember, buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { CalendarScreen } from './calendar.screen';
import { EventScreen } from './event.screen';
import { EditEventScreen, NewEventScreen } from './event-form.screen';

const colleague = buildMember();

beforeEach(() => {
  server.respondTo('GET /members', buildPage([colleague, buildProfile().member]));
});

describe('CalendarScreen', () => {
  function renderCalendar(response) {
    server.respondTo('GET /calendar', response);
    return renderScreen(CalendarScreen, { params: { day: '2030-01-15' } });
  }

  it('opens an event', async () => {
    const event = buildCalendarEvent();
    const { navigationActions } = await renderCalendar(buildCalendar({ events: [event] }));

    fireEvent.press(await screen.findByText('Weekly workshop review'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'Event', params: { eventId: event.id } } }]);
  });

  it("opens a follow-up's conversation", async () => {
    const conversationId = randomUUID();
    const followUps = [{ conversationId, contactName: 'Tom Becker', followUpAt: convertToInstant('2030-01-15T09:00') }];
    const { navigationActions } = await renderCalendar(buildCalendar({ followUps }));

    fireEvent.press(await screen.findByLabelText(/^Follow up: Tom Becker/));

    expect(navigationActions).toMatchObject([{ payload: { name: 'Conversation', params: { conversationId } } }]);
  });

  it.each(['Week', 'List'])("shows another day's event in the %s view", async (view) => {
    const times = { start: convertToInstant('2030-01-17T09:00'), end: convertToInstant('2030-01-17T10:00') };
    await renderCalendar(buildCalendar({ events: [buildCalendarEvent(times)] }));

    fireEvent.press(screen.getByText(view));

    expect(await screen.findByRole('button', { name: /Weekly workshop review/ })).toBeOnTheScreen();
  });

  it('opens the day of events that the week view merges', async () => {
    await renderCalendar(
      buildCalendar({ events: [buildCalendarEvent(), buildCalendarEvent({ title: 'Supplier call' })] }),
    );
    fireEvent.press(screen.getByText('Week'));

    fireEvent.press(await screen.findByLabelText(/and 1 more$/));

    expect(screen.getByText('Supplier call')).toBeOnTheScreen();
  });

  it('shows only the start time on the first day of a three-day event', async () => {
    const times = { start: convertToInstant('2030-01-15T10:00'), end: convertToInstant('2030-01-17T16:00') };

    await renderCalendar(buildCalendar({ events: [buildCalendarEvent(times)] }));

    expect(await screen.findByText(/^From 10:00/)).toBeOnTheScreen();
  });

  it('shows an invitation when it arrives', async () => {
    await renderCalendar(buildCalendar());
    fireEvent.press(screen.getByText('List'));
    await screen.findByText('Nothing planned');
    server.respondTo('GET /calendar', buildCalendar({ events: [buildCalendarEvent()] }));

    await server.sockets.replayEvents(['resource:changed', { resource: 'calendar_event' }]);

    expect(await screen.findByText('Weekly workshop review')).toBeOnTheScreen();
  });

  it('shows the error view when nothing is cached', async () => {
    await renderCalendar(DROPPED_CONNECTION);

    expect(await screen.findByText('Couldn’t load your calendar')).toBeOnTheScreen();
  });
});

describe('EventScreen', () => {
  async function renderEvent(event) {
    server.respondTo(`GET /events/${event.id}`, event);
    await renderScreen(EventScreen, { params: { eventId: event.id } });
    await screen.findByText('Organiser');
  }

  it('offers an attendee no Edit button', async () => {
    await renderEvent(buildCalendarEvent({ ownerId: colleague.id }));

    expect(screen.queryByLabelText('Edit')).toBeNull();
  });

  it('deletes the event after confirmation', async () => {
    const event = buildCalendarEvent();
    server.respondTo(`DELETE /events/${event.id}`);
    await renderEvent(event);
    fireEvent.press(screen.getByLabelText('Delete'));

    fireEvent.press(await screen.findByText('Delete event'));

    expect(await screen.findByText('Event deleted')).toBeOnTheScreen();
  });

  it('shows the unavailable state for a deleted event', async () => {
    await renderScreen(EventScreen, { params: { eventId: randomUUID() } });

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('the event form', () => {
  async function renderNewEvent(title) {
    server.respondTo('POST /events', ({ body }) => buildCalendarEvent(body));
    await renderScreen(NewEventScreen, { params: { start: convertToInstant('2030-01-15T09:00') } });
    fireEvent.changeText(screen.getByLabelText('Title'), title);
  }

  async function saveEvent() {
    fireEvent.press(screen.getByLabelText('Save'));
    await screen.findByText('Event saved');
  }

  it.each([
    [' ', 'Give the event a title.'],
    ['x'.repeat(121), 'Use at most 120 characters.'],
  ])('refuses invalid title %#', async (title, expectedError) => {
    await renderNewEvent(title);

    fireEvent.press(screen.getByLabelText('Save'));

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('refuses an end that is not after the start', async () => {
    await renderNewEvent('Stocktake');
    fireEvent.press(screen.getByLabelText(/^Ends, 10:00/));
    fireEvent.changeText(await screen.findByLabelText('Hour'), '9');

    fireEvent.press(screen.getByLabelText('Done'));

    expect(await screen.findByText('The event must end after it starts.')).toBeOnTheScreen();
  });

  it('sends an all-day event as midnights in UTC', async () => {
    await renderNewEvent('Stocktake');
    fireEvent.press(screen.getByLabelText('All day'));

    await saveEvent();

    expect(server.listRequests('POST /events')).toMatchObject([
      { body: { isAllDay: true, start: '2030-01-15T00:00:00.000Z', end: '2030-01-16T00:00:00.000Z' } },
    ]);
  });

  it('saves the edits made after a lost response', async () => {
    await renderNewEvent('Second title');
    let updateRoute;
    server.respondTo('POST /events', ({ body }) => {
      updateRoute = `PUT /events/${body.id}`;
      server.respondTo(updateRoute, buildCalendarEvent(body));
      return buildCalendarEvent({ ...body, title: 'First title' });
    });

    await saveEvent();

    expect(server.listRequests(updateRoute)).toMatchObject([{ body: { title: 'Second title' } }]);
  });

  it('removes an attendee', async () => {
    const event = buildCalendarEvent({ attendeeIds: [colleague.id] });
    server.respondTo(`GET /events/${event.id}`, event);
    server.respondTo(`PUT /events/${event.id}`, event);
    await renderScreen(EditEventScreen, { params: { eventId: event.id } });
    fireEvent.press(await screen.findByLabelText('Remove Daniel Kim'));

    await saveEvent();

    expect(server.listRequests(`PUT /events/${event.id}`)).toMatchObject([{ body: { attendeeIds: [] } }]);
  });
});
