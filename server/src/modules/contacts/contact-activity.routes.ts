import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { conversationSchema } from '../conversations/conversations.schemas.ts';
import { contactOverviewSchema, timelineEntrySchema } from './contact-activity.schemas.ts';
import { getContactOverview, listContactConversations, listTimelineEntries } from './contact-activity.service.ts';
import { contactParamsSchema } from './contacts.schemas.ts';

export const getContactOverviewRoute = defineRoute({
  operationId: 'getContactOverview',
  method: 'get',
  path: '/contacts/:contactId/overview',
  minimumRole: 'agent',
  params: contactParamsSchema,
  response: contactOverviewSchema,
  handler: (context, { params }) => getContactOverview(context, params.contactId),
});

export const listContactTimelineRoute = defineRoute({
  operationId: 'listContactTimeline',
  method: 'get',
  path: '/contacts/:contactId/timeline',
  minimumRole: 'agent',
  params: contactParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(timelineEntrySchema),
  handler: (context, { params, query }) => listTimelineEntries(context, params.contactId, query),
});

export const listContactConversationsRoute = defineRoute({
  operationId: 'listContactConversations',
  method: 'get',
  path: '/contacts/:contactId/conversations',
  minimumRole: 'agent',
  params: contactParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(conversationSchema),
  handler: (context, { params, query }) => listContactConversations(context, params.contactId, query),
});
