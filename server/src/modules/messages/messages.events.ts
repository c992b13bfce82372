import type { Context } from '../../infrastructure/context.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';
import { defineSocketEvent, emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { emitVisitorMessage } from '../webchat/webchat.events.ts';
import { type CustomerMessage, customerMessageSchema } from './messages.schemas.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'conversation.message_received': { messageId: string };
    'conversation.reply_sent': { messageId: string };
    'conversation.reply_deleted': { messageId: string };
  }
}

export const inboxNewEvent = defineSocketEvent('inbox:new', customerMessageSchema);
export const messageUpdatedEvent = defineSocketEvent('message:updated', customerMessageSchema);

export function emitNewMessage(context: Context, conversation: ConversationRow, message: CustomerMessage): void {
  emitSocketEvent(context, inboxNewEvent, getInboxRoom(context.companyId), message);
  if (conversation.channel === 'webchat') emitVisitorMessage(context, conversation.identityExternalId, message);
}

export function emitUpdatedMessage(context: Context, message: CustomerMessage): void {
  emitSocketEvent(context, messageUpdatedEvent, getInboxRoom(context.companyId), message);
}
