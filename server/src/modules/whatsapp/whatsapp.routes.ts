import { z } from 'zod';
import { defineRoute } from '../auth/define-route.ts';
import { channelParamsSchema } from '../channels/channels.schemas.ts';
import { listTemplates } from './templates.service.ts';
import { templateSchema } from './whatsapp.schemas.ts';

export const listWhatsappTemplatesRoute = defineRoute({
  operationId: 'listWhatsappTemplates',
  method: 'get',
  path: '/channels/:channelId/whatsapp-templates',
  minimumRole: 'agent',
  params: channelParamsSchema,
  response: z.object({ items: z.array(templateSchema) }),
  handler: async (context, { params }) => ({ items: await listTemplates(context, params.channelId) }),
});
