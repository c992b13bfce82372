import type { ServerModule } from '../../infrastructure/server-module.ts';
import { mountAppLinkHandler } from './app-link.handler.ts';
import { sendMailHandler } from './mail.jobs.ts';

export const mailModule: ServerModule = { jobHandlers: [sendMailHandler], mountHandlers: mountAppLinkHandler };
