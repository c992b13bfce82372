import { defineRoute } from '../auth/define-route.ts';
import { handoverOfferSchema, handoverResultSchema, handoverSchema } from './handovers.schemas.ts';
import { getHandoverOffer, reassignConversations } from './handovers.service.ts';

export const getHandoverOfferRoute = defineRoute({
  operationId: 'getHandoverOffer',
  method: 'get',
  path: '/handover',
  minimumRole: 'agent',
  response: handoverOfferSchema,
  handler: (context) => getHandoverOffer(context),
});

export const reassignConversationsRoute = defineRoute({
  operationId: 'reassignConversations',
  method: 'post',
  path: '/handover',
  minimumRole: 'agent',
  body: handoverSchema,
  response: handoverResultSchema,
  handler: (context, { body }) => reassignConversations(context, body),
});
