import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    /** `channel` is null when a member created the contact. */
    'contact.created': { channel: ChannelType | null };
  }
}
