import { defineRoute } from '../auth/define-route.ts';
import { conversationParamsSchema } from '../conversations/conversations.schemas.ts';
import { emailReplyDefaultsSchema } from './email.schemas.ts';
import { getEmailReplyDefaults } from './reply-defaults.service.ts';

export const getEmailReplyDefaultsRoute = defineRoute({
  operationId: 'getEmailReplyDefaults',
  method: 'get',
  path: '/conversations/:conversationId/email-defaults',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  response: emailReplyDefaultsSchema,
  handler: (context, { params }) => getEmailReplyDefaults(context, params.conversationId),
});
