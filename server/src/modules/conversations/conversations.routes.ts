import { commitWithResponse } from '../../infrastructure/database/transaction.ts';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { conversationActivitySchema } from './conversation-activity.schemas.ts';
import { listConversationActivity } from './conversation-activity.service.ts';
import { selectConversationCounts, selectConversationPage } from './conversation-list.repository.ts';
import { updateConversation, updateConversations } from './conversation-update.service.ts';
import {
  bulkUpdateResultSchema,
  bulkUpdateSchema,
  conversationChangesSchema,
  conversationCountsSchema,
  conversationDetailSchema,
  conversationParamsSchema,
  conversationQuerySchema,
  conversationSchema,
  readStateSchema,
} from './conversations.schemas.ts';
import { getConversation, markConversationRead, markConversationUnread } from './conversations.service.ts';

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
  handler: async (context, { params, body }) => {
    await updateConversation(context, params.conversationId, body);
    return commitWithResponse(context, getConversation(context, params.conversationId));
  },
});

export const updateConversationsRoute = defineRoute({
  operationId: 'updateConversations',
  method: 'patch',
  path: '/conversations',
  minimumRole: 'agent',
  body: bulkUpdateSchema,
  response: bulkUpdateResultSchema,
  handler: (context, { body }) => updateConversations(context, body.updates),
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

export const markConversationUnreadRoute = defineRoute({
  operationId: 'markConversationUnread',
  method: 'post',
  path: '/conversations/:conversationId/unread',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  handler: (context, { params }) => markConversationUnread(context, params.conversationId),
});

export const listConversationActivityRoute = defineRoute({
  operationId: 'listConversationActivity',
  method: 'get',
  path: '/conversations/:conversationId/activity',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(conversationActivitySchema),
  handler: (context, { params, query }) => listConversationActivity(context, params.conversationId, query),
});
