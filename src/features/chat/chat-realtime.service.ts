import { applyChatMessage } from '@/domains/chat/chat-messages.service';
import { invalidateQueries } from '@/infrastructure/cache/query-registry';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { applyReadReceipt } from './chat-threads.service';

export const chatRealtimeService: SessionService = (memberId) =>
  combineCleanups(
    subscribeToSocketEvent('message:new', applyChatMessage),
    subscribeToSocketEvent('chat:updated', applyChatMessage),
    subscribeToSocketEvent('message:read', (receipt) => {
      // The member's own receipt can come from another device, and changes the unread counts.
      if (receipt.memberId === memberId) invalidateQueries({ resource: 'chat_thread', id: receipt.threadId });
      else applyReadReceipt(receipt);
    }),
  );
