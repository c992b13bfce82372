import type { Context } from '../../infrastructure/context.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { getVisitorRoom, WEBCHAT_NAMESPACE } from '../webchat/webchat.events.ts';

// A killed instance is awaited until the Socket.IO adapter has missed its heartbeats for 10 seconds.
const RESPONSE_TIMEOUT_MS = 14_000;

/** A visitor is online while a page with their widget is connected to any instance. */
export async function getVisitorPresence(context: Context, conversationId: string): Promise<{ isOnline: boolean }> {
  const { identityExternalId } = await getConversationRow(context, conversationId);
  const sockets = await context.socketServer
    .of(WEBCHAT_NAMESPACE)
    .in(getVisitorRoom(identityExternalId))
    .timeout(RESPONSE_TIMEOUT_MS)
    .fetchSockets();
  return { isOnline: sockets.length > 0 };
}
