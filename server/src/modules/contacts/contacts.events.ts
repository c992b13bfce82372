import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType, ContactStage } from '../../infrastructure/database/schema.generated.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    /** `channel` is null when a member created the contact. */
    'contact.created': { channel: ChannelType | null };
    /** Each entry is `name`, `org`, `phones`, `emails` or the id of a custom field. */
    'contact.updated': { changedFields: string[] };
    'contact.stage_changed': { stage: ContactStage; previousStage: ContactStage };
    'contact.owner_changed': { ownerId: string | null; previousOwnerId: string | null };
    'contact.restored': Record<string, never>;
  }
}

/** Without `contactId`, clients refetch every contact. */
export function emitContactChanged(context: Context, contactId?: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'contact', id: contactId });
}

/** Conversations show their contact's name and company. */
export function emitContactConversationsChanged(context: Context): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'conversation' });
}
