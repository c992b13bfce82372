import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { defineRoute } from '../auth/define-route.ts';
import { linkTokenSchema, mailLanguageSchema } from '../email-tokens/email-tokens.schemas.ts';
import { acceptInvitation, previewInvitation } from './invitation-acceptance.service.ts';
import { selectPendingInvitationPage } from './invitations.repository.ts';
import {
  acceptedInvitationSchema,
  invitationAcceptanceSchema,
  invitationPreviewSchema,
  invitationResultSchema,
  invitationSchema,
  newInvitationsSchema,
} from './invitations.schemas.ts';
import { createInvitations, resendInvitation, revokeInvitation } from './invitations.service.ts';

const invitationParamsSchema = z.object({ invitationId: z.uuid() });

export const listInvitationsRoute = defineRoute({
  operationId: 'listInvitations',
  method: 'get',
  path: '/invitations',
  minimumRole: 'admin',
  query: pageQuerySchema,
  response: createPageSchema(invitationSchema),
  handler: (context, { query }) => selectPendingInvitationPage(context, query),
});

export const createInvitationsRoute = defineRoute({
  operationId: 'createInvitations',
  method: 'post',
  path: '/invitations',
  minimumRole: 'admin',
  isTransactional: false,
  body: newInvitationsSchema,
  response: z.object({ results: z.array(invitationResultSchema) }),
  handler: async (context, { body }) => ({ results: await createInvitations(context, body) }),
});

export const resendInvitationRoute = defineRoute({
  operationId: 'resendInvitation',
  method: 'post',
  path: '/invitations/:invitationId/resend',
  minimumRole: 'admin',
  isTransactional: false,
  params: invitationParamsSchema,
  body: z.object({ language: mailLanguageSchema }),
  handler: (context, { params, body }) => resendInvitation(context, params.invitationId, body.language),
});

export const revokeInvitationRoute = defineRoute({
  operationId: 'revokeInvitation',
  method: 'delete',
  path: '/invitations/:invitationId',
  minimumRole: 'admin',
  params: invitationParamsSchema,
  handler: (context, { params }) => revokeInvitation(context, params.invitationId),
});

export const previewInvitationRoute = definePublicRoute({
  operationId: 'previewInvitation',
  method: 'post',
  path: '/auth/preview-invite',
  body: linkTokenSchema,
  response: invitationPreviewSchema,
  handler: (context, { body }) => previewInvitation(context, body.token),
});

export const acceptInvitationRoute = definePublicRoute({
  operationId: 'acceptInvitation',
  method: 'post',
  path: '/auth/accept-invite',
  body: invitationAcceptanceSchema,
  response: acceptedInvitationSchema,
  handler: (context, { body }) => acceptInvitation(context, body),
});
