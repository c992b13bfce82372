import type { ServerModule } from '../../infrastructure/server-module.ts';
import { canDownloadLinkFiles } from './ticket-links.service.ts';
import { ticketJobHandlers, ticketSubscribers } from './tickets.jobs.ts';
import * as routes from './tickets.routes.ts';
import { canDownloadTicketFiles } from './tickets.service.ts';

export const ticketsModule: ServerModule = {
  routes: Object.values(routes),
  downloadPolicies: [
    { holderType: 'ticket', canDownload: canDownloadTicketFiles },
    { holderType: 'ticket_link', canDownload: canDownloadLinkFiles },
  ],
  jobHandlers: ticketJobHandlers,
  subscribers: ticketSubscribers,
};
