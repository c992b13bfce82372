import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { selectConversationCounts, selectConversationPage } from './conversation-list.repository.ts';
import { updateConversation } from './conversation-update.service.ts';
import {
  conversationChangesSchema,
  conversationCountsSchema,
  conversationDetailSchema,
  conversationParamsSchema,
  conversationQuerySchema,
  conversationSchema,
  readStateSchema,
} from './conversations.schemas.ts';
import { getConversation, markConversationRead } from './conversations.service.ts';

export const listConversationsRoute = defineRoute({
  operationId: 'listConversations',
  method: 'get',
  path: '/conversations',
  minimumRole: 'agent',
  query: conversationQuerySchema,
  response: createPageSchema(conversationSchema),
  handler: (context, { query }) => selectConversationPage(context, query),
});

export const getConversationCountsRoute = defineRoute({
  operationId: 'getConversationCounts',
  method: 'get',
  path: '/conversations/counts',
  minimumRole: 'agent',
  response: conversationCountsSchema,
  handler: (context) => selectConversationCounts(context),
});

export const getConversationRoute = defineRoute({
  operationId: 'getConversation',
  method: 'get',
  path: '/conversations/:conversationId',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  response: conversationDetailSchema,
  handler: (context, { params }) => getConversation(context, params.conversationId),
});

export const updateConversationRoute = defineRoute({
  operationId: 'updateConversation',
  method: 'patch',
  path: '/conversations/:conversationId',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  body: conversationChangesSchema,
  response: conversationDetailSchema,
  handler: (context, { params, body }) => updateConversation(context, params.conversationId, body),
});

export const markConversationReadRoute = defineRoute({
  operationId: 'markConversationRead',
  method: 'post',
  path: '/conversations/:conversationId/read',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  body: readStateSchema,
  handler: (context, { params, body }) => markConversationRead(context, params.conversationId, body.lastReadSequence),
});
