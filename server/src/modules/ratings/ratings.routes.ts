import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { conversationParamsSchema } from '../conversations/conversations.schemas.ts';
import { defineVisitorRoute } from '../webchat/define-visitor-route.ts';
import { newRatingSchema, ratingRequestSchema, ratingSchema } from './ratings.schemas.ts';
import { getVisitorRatingRequest, listRatings, submitVisitorRating } from './ratings.service.ts';

export const listRatingsRoute = defineRoute({
  operationId: 'listRatings',
  method: 'get',
  path: '/conversations/:conversationId/ratings',
  minimumRole: 'agent',
  params: conversationParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(ratingSchema),
  handler: (context, { params, query }) => listRatings(context, params.conversationId, query),
});

export const getRatingRequestRoute = defineVisitorRoute({
  operationId: 'getRatingRequest',
  method: 'get',
  path: '/webchat/rating',
  response: ratingRequestSchema,
  handler: (context) => getVisitorRatingRequest(context),
});

export const submitRatingRoute = defineVisitorRoute({
  operationId: 'submitRating',
  method: 'post',
  path: '/webchat/rating',
  isRateLimited: true,
  body: newRatingSchema,
  handler: (context, { body }) => submitVisitorRating(context, body),
});
