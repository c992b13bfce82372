import type { ScreenRoute } from '@/domains/routes/screen-route';
import { CalendarScreen } from './screens/calendar.screen';
import { EventScreen } from './screens/event.screen';
import { EditEventScreen, EventDraftScreen, NewEventScreen } from './screens/event-form.screen';

export const calendarRoutes: ScreenRoute[] = [
  { name: 'Calendar', component: CalendarScreen, access: 'member', path: 'calendar' },
  { name: 'NewEvent', component: NewEventScreen, access: 'member', path: 'events/new' },
  { name: 'EventDraft', component: EventDraftScreen, access: 'member' },
  { name: 'Event', component: EventScreen, access: 'member', path: 'events/:eventId' },
  { name: 'EditEvent', component: EditEventScreen, access: 'member', path: 'events/:eventId/edit' },
];
