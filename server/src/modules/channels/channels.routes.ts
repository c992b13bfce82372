import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { testChannel } from './channel-health.service.ts';
import {
  channelInputSchema,
  channelParamsSchema,
  channelSchema,
  channelSummarySchema,
  newChannelSchema,
} from './channels.schemas.ts';
import { createChannel, disconnectChannel, getChannel, listChannels, updateChannel } from './channels.service.ts';

export const listChannelsRoute = defineRoute({
  operationId: 'listChannels',
  method: 'get',
  path: '/channels',
  minimumRole: 'admin',
  query: pageQuerySchema,
  response: createPageSchema(channelSchema),
  handler: (context, { query }) => listChannels(context, query),
});

export const listChannelSummariesRoute = defineRoute({
  operationId: 'listChannelSummaries',
  method: 'get',
  path: '/channels/summaries',
  minimumRole: 'agent',
  query: pageQuerySchema,
  response: createPageSchema(channelSummarySchema),
  handler: (context, { query }) => listChannels(context, query),
});

export const getChannelRoute = defineRoute({
  operationId: 'getChannel',
  method: 'get',
  path: '/channels/:channelId',
  minimumRole: 'admin',
  params: channelParamsSchema,
  response: channelSchema,
  handler: (context, { params }) => getChannel(context, params.channelId),
});

export const createChannelRoute = defineRoute({
  operationId: 'createChannel',
  method: 'post',
  path: '/channels',
  minimumRole: 'admin',
  body: newChannelSchema,
  response: channelSchema,
  handler: (context, { body }) => createChannel(context, body),
});

export const updateChannelRoute = defineRoute({
  operationId: 'updateChannel',
  method: 'put',
  path: '/channels/:channelId',
  minimumRole: 'admin',
  params: channelParamsSchema,
  body: channelInputSchema,
  response: channelSchema,
  handler: (context, { params, body }) => updateChannel(context, params.channelId, body),
});

export const testChannelRoute = defineRoute({
  operationId: 'testChannel',
  method: 'post',
  path: '/channels/:channelId/test',
  minimumRole: 'admin',
  isTransactional: false,
  params: channelParamsSchema,
  response: channelSchema,
  handler: (context, { params }) => testChannel(context, params.channelId),
});

export const disconnectChannelRoute = defineRoute({
  operationId: 'disconnectChannel',
  method: 'post',
  path: '/channels/:channelId/disconnect',
  minimumRole: 'admin',
  params: channelParamsSchema,
  response: channelSchema,
  handler: (context, { params }) => disconnectChannel(context, params.channelId),
});
