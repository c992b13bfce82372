import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType, ConversationStatus } from '../../infrastructure/database/schema.generated.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'conversation.created': { channel: ChannelType };
    'conversation.assigned': { assigneeId: string | null; previousAssigneeId: string | null };
    'conversation.status_changed': { status: ConversationStatus; previousStatus: ConversationStatus };
  }
}

export function emitConversationChanged(context: Context, conversationId: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'conversation', id: conversationId });
}
