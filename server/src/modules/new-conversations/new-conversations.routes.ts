import { defineRoute } from '../auth/define-route.ts';
import { customerMessageSchema } from '../messages/messages.schemas.ts';
import { newConversationSchema } from './new-conversations.schemas.ts';
import { startConversation } from './new-conversations.service.ts';

export const startConversationRoute = defineRoute({
  operationId: 'startConversation',
  method: 'post',
  path: '/conversations',
  minimumRole: 'agent',
  body: newConversationSchema,
  response: customerMessageSchema,
  handler: (context, { body }) => startConversation(context, body),
});
