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
    'contact.tag_added': { tagId: string };
    'contact.tag_removed': { tagId: string };
    'contact.merged': { sourceId: string };
    'contact.merge_undone': { sourceId: string };
    'contact.blocked': Record<string, never>;
    'contact.unblocked': Record<string, never>;
    'contact.deleted': Record<string, never>;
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

/** For a merge, its undo and an erasure, which move or remove records of every kind. */
export function emitContactRecordsChanged(context: Context): void {
  for (const resource of ['contact', 'conversation', 'contact_notes', 'notification', 'ticket'] as const) {
    emitResourceChanged(context, getInboxRoom(context.companyId), { resource });
  }
}
