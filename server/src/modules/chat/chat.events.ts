import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { defineSocketEvent, emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { type ChatMessage, chatMessageSchema } from './chat-messages.schemas.ts';
import type { ChatThreadRow } from './chat-threads.repository.ts';
import { chatReadReceiptSchema } from './chat-threads.schemas.ts';

export const messageNewEvent = defineSocketEvent('message:new', chatMessageSchema);
export const messageReadEvent = defineSocketEvent('message:read', chatReadReceiptSchema);
export const chatUpdatedEvent = defineSocketEvent('chat:updated', chatMessageSchema);

/** Events go to the rooms of the current members, so a removed member has no subscription to revoke. */
export function listChatRooms({ memberIds }: Pick<ChatThreadRow, 'memberIds'>): string[] {
  return memberIds.map(getMemberRoom);
}

export function emitChatMessageUpdated(context: Context, thread: ChatThreadRow, message: ChatMessage): void {
  emitSocketEvent(context, chatUpdatedEvent, listChatRooms(thread), message);
}

export function emitChatThreadChanged(context: Context, thread: Pick<ChatThreadRow, 'id' | 'memberIds'>): void {
  emitResourceChanged(context, listChatRooms(thread), { resource: 'chat_thread', id: thread.id });
}
