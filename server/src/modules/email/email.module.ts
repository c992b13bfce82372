import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './email.routes.ts';
import { superviseMailboxes } from './imap/mailbox-supervisor.ts';
import { mountInboundEmailHandler } from './inbound-email.handler.ts';

export const emailModule: ServerModule = {
  routes: Object.values(routes),
  mountHandlers: mountInboundEmailHandler,
  runBackgroundService: superviseMailboxes,
};
