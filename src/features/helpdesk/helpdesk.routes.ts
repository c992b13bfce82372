import type { ScreenRoute } from '@/domains/routes/screen-route';
import { NewTicketScreen } from './screens/new-ticket.screen';
import { TicketSearchScreen } from './screens/ticket-search.screen';
import { TicketScreen } from './screens/ticket.screen';

export const helpdeskRoutes: ScreenRoute[] = [
  { name: 'NewTicket', component: NewTicketScreen, access: 'member', path: 'requests/new' },
  { name: 'TicketSearch', component: TicketSearchScreen, access: 'member', path: 'requests/search' },
  { name: 'Ticket', component: TicketScreen, access: 'member', path: 'requests/:ticketId' },
];
