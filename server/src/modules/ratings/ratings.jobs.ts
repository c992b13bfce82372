import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { emitRatingRequest } from './ratings.service.ts';

export const ratingRequestSubscriber = defineSubscriber({
  name: 'ratings.emit_request',
  eventTypes: ['conversation.status_changed'],
  handler: (context, event) => emitRatingRequest(context, event.entityId),
});
