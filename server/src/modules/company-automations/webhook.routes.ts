import { z } from 'zod';
import { defineRoute } from '../auth/define-route.ts';
import { automationParamsSchema } from '../automations/automations.schemas.ts';
import { getAutomation } from '../automations/automations.service.ts';
import { getSigningSecret } from './webhook-signature.ts';

export const getWebhookSecretRoute = defineRoute({
  operationId: 'getAutomationWebhookSecret',
  method: 'get',
  path: '/automations/:automationId/webhook-secret',
  minimumRole: 'manager',
  params: automationParamsSchema,
  response: z.object({ secret: z.string() }),
  handler: async (context, { params }) => {
    const { id } = await getAutomation(context, params.automationId);
    return { secret: getSigningSecret(context, id) };
  },
});
