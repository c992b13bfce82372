import type { RequestContext } from '../../infrastructure/context.ts';
import { selectChatCounts } from '../chat/chat-thread-view.repository.ts';
import { selectConversationCounts } from '../conversations/conversation-list.repository.ts';
import { hasRole } from '../members/members.policy.ts';
import { selectNotificationCounts } from '../notifications/notification-list.repository.ts';
import { selectTicketCounts } from '../tickets/ticket-list.repository.ts';
import type { UnreadCounts } from './home.schemas.ts';

export async function getUnreadCounts(context: RequestContext): Promise<UnreadCounts> {
  const [inbox, chat, helpdesk, notifications] = await Promise.all([
    hasRole(context.actor, 'agent') ? selectConversationCounts(context) : null,
    selectChatCounts(context),
    selectTicketCounts(context),
    selectNotificationCounts(context),
  ]);
  return {
    inbox: inbox?.unread ?? null,
    chat: chat.unread,
    helpdesk: helpdesk.unread,
    notifications: notifications.unread,
  };
}
