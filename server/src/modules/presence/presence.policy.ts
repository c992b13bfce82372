import type { RequestContext } from '../../infrastructure/context.ts';
import { getChatThreadRow } from '../chat/chat-threads.service.ts';
import { listChatRooms } from '../chat/chat.events.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { assertHasRole } from '../members/members.policy.ts';
import type { ThreadReference } from './presence.schemas.ts';

interface AuthorizedThread {
  /** The web chat visitor who is also told about typing. */
  visitorId?: string;
  /** Set for a chat thread. Its members are told about typing on any screen, and never about viewers. */
  memberRooms?: string[];
}

type ThreadAuthorizer = (context: RequestContext, threadId: string) => Promise<AuthorizedThread>;

async function authorizeConversation(context: RequestContext, conversationId: string): Promise<AuthorizedThread> {
  assertHasRole(context.actor, 'agent');
  const { channel, identityExternalId } = await getConversationRow(context, conversationId);
  return channel === 'webchat' ? { visitorId: identityExternalId } : {};
}

async function authorizeChat(context: RequestContext, threadId: string): Promise<AuthorizedThread> {
  return { memberRooms: listChatRooms(await getChatThreadRow(context, threadId)) };
}

const THREAD_AUTHORIZERS: Record<ThreadReference['threadType'], ThreadAuthorizer> = {
  conversation: authorizeConversation,
  chat: authorizeChat,
};

/** Throws unless the actor may read the thread. */
export function authorizeThread(context: RequestContext, thread: ThreadReference): Promise<AuthorizedThread> {
  return THREAD_AUTHORIZERS[thread.threadType](context, thread.threadId);
}
