import { defineRoute } from '../auth/define-route.ts';
import { conversationParamsSchema } from '../conversations/conversations.schemas.ts';
import { customerMessageSchema } from '../messages/messages.schemas.ts';
import { newConversationSchema, visitorPresenceSchema } from './new-conversations.schemas.ts';
import { startConversation } from './new-conversations.service.ts';
import { getVisitorPresence } from './visitor-presence.service.ts';

export const startConversationRoute = defineRoute({
  operationId: 'startConversation',
  method: 'post',
  path: '/conversations',
  minimumRole: 'agent',
  body: newConversationSchema,
  response: customerMessageSchema,
  handler: (context, { body }) => startConversation(context, body),
});

export const getVisitorPresenceRoute = defineRoute({
  operationId: 'getVisitorPresence',
  method: 'get',
  path: '/conversations/:conversationId/visitor-presence',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  response: visitorPresenceSchema,
  handler: (context, { params }) => getVisitorPresence(context, params.conversationId),
});
