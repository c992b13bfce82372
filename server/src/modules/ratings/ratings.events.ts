import { defineSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { WEBCHAT_NAMESPACE } from '../webchat/webchat.events.ts';
import { ratingRequestSchema } from './ratings.schemas.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'conversation.rated': { ratingId: string; score: number; assigneeId: string | null };
  }
}

export const ratingRequestEvent = defineSocketEvent('rating:changed', ratingRequestSchema, WEBCHAT_NAMESPACE);
