import { z } from 'zod';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { credentialsSchema } from '../auth/auth.schemas.ts';
import { logIn, selectCompany } from '../auth/auth.service.ts';
import { defineAccountRoute } from '../auth/define-route.ts';
import { acceptInvitation } from '../invitations/invitation-acceptance.service.ts';
import { invitationAcceptanceSchema } from '../invitations/invitations.schemas.ts';
import { browserSessionSchema } from './browser-sessions.schemas.ts';
import { endBrowserSession, refreshBrowserSession, startBrowserSession } from './browser-sessions.service.ts';

export const logInBrowserRoute = definePublicRoute({
  operationId: 'logInBrowser',
  method: 'post',
  path: '/auth/browser/login',
  body: credentialsSchema,
  response: browserSessionSchema,
  handler: async (context, { body }) => startBrowserSession(context, await logIn(context, body)),
});

export const acceptBrowserInvitationRoute = definePublicRoute({
  operationId: 'acceptBrowserInvitation',
  method: 'post',
  path: '/auth/browser/accept-invite',
  body: invitationAcceptanceSchema,
  response: browserSessionSchema,
  handler: async (context, { body }) => startBrowserSession(context, await acceptInvitation(context, body)),
});

export const selectBrowserCompanyRoute = defineAccountRoute({
  operationId: 'selectBrowserCompany',
  method: 'post',
  path: '/auth/browser/select-company',
  body: z.object({ companyId: z.uuid() }),
  response: browserSessionSchema,
  handler: async (context, { body }) =>
    startBrowserSession(context, await selectCompany(context, context.account, body.companyId)),
});

export const refreshBrowserSessionRoute = definePublicRoute({
  operationId: 'refreshBrowserSession',
  method: 'post',
  path: '/auth/browser/refresh',
  response: z.object({ session: browserSessionSchema.nullable() }),
  handler: async (context) => ({ session: await refreshBrowserSession(context) }),
});

export const logOutBrowserRoute = definePublicRoute({
  operationId: 'logOutBrowser',
  method: 'post',
  path: '/auth/browser/logout',
  handler: (context) => endBrowserSession(context),
});
