import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { readStateSchema } from '../conversations/conversations.schemas.ts';
import { defineVisitorRoute } from './define-visitor-route.ts';
import {
  newVisitorMessageSchema,
  newWebchatSessionSchema,
  visitorMessageSchema,
  widgetConfigSchema,
  widgetParamsSchema,
} from './webchat.schemas.ts';
import { listVisitorMessages, markRepliesRead, sendVisitorMessage } from './webchat-messages.service.ts';
import { createWebchatSession } from './webchat-sessions.service.ts';
import { getWidgetConfig } from './widget-config.service.ts';

export const getWidgetConfigRoute = definePublicRoute({
  operationId: 'getWidgetConfig',
  method: 'get',
  path: '/webchat/widgets/:widgetKey',
  params: widgetParamsSchema,
  response: widgetConfigSchema,
  handler: (context, { params }) => getWidgetConfig(context, params.widgetKey),
});

export const createWebchatSessionRoute = definePublicRoute({
  operationId: 'createWebchatSession',
  method: 'post',
  path: '/webchat/sessions',
  body: newWebchatSessionSchema,
  response: z.object({ token: z.string() }),
  handler: (context, { body }) => createWebchatSession(context, body),
});

export const listVisitorMessagesRoute = defineVisitorRoute({
  operationId: 'listVisitorMessages',
  method: 'get',
  path: '/webchat/messages',
  query: pageQuerySchema,
  response: createPageSchema(visitorMessageSchema),
  handler: (context, { query }) => listVisitorMessages(context, query),
});

export const sendVisitorMessageRoute = defineVisitorRoute({
  operationId: 'sendVisitorMessage',
  method: 'post',
  path: '/webchat/messages',
  isRateLimited: true,
  body: newVisitorMessageSchema,
  response: visitorMessageSchema,
  handler: (context, { body }) => sendVisitorMessage(context, body),
});

export const markRepliesReadRoute = defineVisitorRoute({
  operationId: 'markRepliesRead',
  method: 'post',
  path: '/webchat/read',
  body: readStateSchema,
  handler: (context, { body }) => markRepliesRead(context, body.lastReadSequence),
});
