import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { DownloadPolicy } from '../../infrastructure/storage/download-policy.ts';
import { hasRole } from '../members/members.policy.ts';
import { findChatMessage } from './chat-message-view.repository.ts';
import { type ChatThreadRow, findChatThreadRow } from './chat-threads.repository.ts';

export const CHAT_MESSAGE_HOLDER_TYPE = 'chat_message';

/** No role gives a member access to a thread that they are not in. Jobs and automations reach every thread. */
export function canAccessThread({ actor }: Context, thread: ChatThreadRow | undefined): boolean {
  return thread !== undefined && (actor.type !== 'member' || thread.memberIds.includes(actor.id));
}

export function requireThreadAccess(context: Context, thread: ChatThreadRow | undefined): ChatThreadRow {
  return requireRecord(canAccessThread(context, thread) ? thread : undefined, 'Chat thread');
}

export function assertCanRemoveMember({ actor }: RequestContext, group: ChatThreadRow, memberId: string): void {
  if (actor.id === memberId || actor.id === group.createdBy || hasRole(actor, 'manager')) return;
  throw new ApiError('forbidden', "Only the group's creator or a manager can remove another member.");
}

export const chatDownloadPolicy: DownloadPolicy = {
  holderType: CHAT_MESSAGE_HOLDER_TYPE,
  canDownload: async (context, messageId) => {
    const { threadId } = requireRecord(await findChatMessage(context, messageId), 'Chat message');
    return canAccessThread(context, await findChatThreadRow(context, threadId));
  },
};
