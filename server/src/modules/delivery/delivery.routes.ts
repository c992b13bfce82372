import { z } from 'zod';
import { defineRoute } from '../auth/define-route.ts';
import { customerMessageSchema } from '../messages/messages.schemas.ts';
import { retryDelivery } from './delivery-queue.service.ts';

export const retryDeliveryRoute = defineRoute({
  operationId: 'retryDelivery',
  method: 'post',
  path: '/messages/:messageId/retry',
  minimumRole: 'agent',
  params: z.object({ messageId: z.uuid() }),
  response: customerMessageSchema,
  handler: (context, { params }) => retryDelivery(context, params.messageId),
});
