import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType, ConversationStatus } from '../../infrastructure/database/schema.generated.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'conversation.created': { channel: ChannelType };
    'conversation.assigned': { assigneeId: string | null; previousAssigneeId: string | null };
    'conversation.status_changed': { status: ConversationStatus; previousStatus: ConversationStatus };
    /** A member answered the customer's first or reopening message. `waitMs` includes time outside business hours. */
    'conversation.first_replied': { channelId: string; waitMs: number };
    'conversation.tag_added': { tagId: string };
    'conversation.tag_removed': { tagId: string };
    'conversation.follow_up_set': { followUpAt: string };
    /** `recipientId` is the assignee, or else the member who set the follow-up; null when neither has inbox access. */
    'conversation.follow_up_due': { followUpAt: string; recipientId: string | null };
    'conversation.follow_up_cancelled': { followUpAt: string };
    'conversation.follow_up_completed': { followUpAt: string };
  }
}

export function emitConversationChanged(context: Context, conversationId: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'conversation', id: conversationId });
}
