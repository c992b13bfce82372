import type { DeliveryFailureReason } from '../../infrastructure/database/schema.generated.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'conversation.delivery_failed': { messageId: string; reason: DeliveryFailureReason };
    'conversation.delivery_retried': { messageId: string };
    /** A delivery receipt arrived for a failed reply. */
    'conversation.delivery_recovered': { messageId: string };
  }
}
