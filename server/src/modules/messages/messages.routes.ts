import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { conversationParamsSchema } from '../conversations/conversations.schemas.ts';
import {
  customerMessageSchema,
  messagePageQuerySchema,
  messageParamsSchema,
  newReplySchema,
} from './messages.schemas.ts';
import { listMessages } from './messages.service.ts';
import { sendReply } from './replies.service.ts';
import { deleteReply } from './reply-deletion.service.ts';

export const listMessagesRoute = defineRoute({
  operationId: 'listMessages',
  method: 'get',
  path: '/conversations/:conversationId/messages',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  query: messagePageQuerySchema,
  response: createPageSchema(customerMessageSchema),
  handler: (context, { params, query }) => listMessages(context, params.conversationId, query),
});

export const sendReplyRoute = defineRoute({
  operationId: 'sendReply',
  method: 'post',
  path: '/conversations/:conversationId/messages',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  body: newReplySchema,
  response: customerMessageSchema,
  handler: (context, { params, body }) => sendReply(context, params.conversationId, body),
});

export const deleteReplyRoute = defineRoute({
  operationId: 'deleteReply',
  method: 'delete',
  path: '/conversations/:conversationId/messages/:messageId',
  minimumRole: 'agent',
  params: messageParamsSchema,
  response: customerMessageSchema,
  handler: (context, { params }) => deleteReply(context, params.conversationId, params.messageId),
});
