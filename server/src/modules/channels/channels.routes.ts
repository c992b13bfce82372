import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { selectChannelPage } from './channels.repository.ts';
import { channelSchema } from './channels.schemas.ts';

export const listChannelsRoute = defineRoute({
  operationId: 'listChannels',
  method: 'get',
  path: '/channels',
  minimumRole: 'admin',
  query: pageQuerySchema,
  response: createPageSchema(channelSchema),
  handler: (context, { query }) => selectChannelPage(context, query),
});
