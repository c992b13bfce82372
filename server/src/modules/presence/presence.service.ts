import type { Socket } from 'socket.io';
import type { RequestContext } from '../../infrastructure/context.ts';
import { relaySocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { getVisitorRoom } from '../webchat/webchat.events.ts';
import { findVisitorConversationId } from '../webchat/webchat.repository.ts';
import { getPublicName } from '../webchat/webchat.schemas.ts';
import type { VisitorContext } from '../webchat/webchat-sessions.service.ts';
import { agentTypingEvent, getThreadRoom, presenceEvent, typingEvent } from './presence.events.ts';
import { authorizeThread } from './presence.policy.ts';
import type { ParticipantActivity, ThreadActivity, ThreadReference, VisitorTyping } from './presence.schemas.ts';

// Only the instance that holds a socket reads its entry. Clients learn who is present from each other's events.
const viewedThreads = new WeakMap<Socket, ThreadReference | null>();

function describeActivity({ actor }: RequestContext, socket: Socket, activity: ThreadActivity): ParticipantActivity {
  return { ...activity, participantId: actor.id, participantName: actor.name, connectionId: socket.id };
}

function leaveViewedThread(context: RequestContext, socket: Socket): void {
  const thread = viewedThreads.get(socket);
  if (!thread) return;
  viewedThreads.set(socket, null);
  void socket.leave(getThreadRoom(thread));
  const departure = describeActivity(context, socket, { ...thread, isActive: false });
  relaySocketEvent(socket, presenceEvent, getThreadRoom(thread), { ...departure, hasJustJoined: false });
}

/** A socket views one thread at a time. */
function joinThread(context: RequestContext, socket: Socket, thread: ThreadReference): void {
  if (!viewedThreads.has(socket)) socket.once('disconnect', () => leaveViewedThread(context, socket));
  leaveViewedThread(context, socket);
  viewedThreads.set(socket, thread);
  void socket.join(getThreadRoom(thread));
}

export async function relayPresence(context: RequestContext, socket: Socket, activity: ThreadActivity): Promise<void> {
  const room = getThreadRoom(activity);
  const isViewing = socket.rooms.has(room);
  if (!activity.isActive) {
    if (isViewing) leaveViewedThread(context, socket);
    return;
  }

  const { memberRooms } = await authorizeThread(context, activity);
  if (memberRooms || socket.disconnected) return;
  if (!isViewing) joinThread(context, socket, activity);
  relaySocketEvent(socket, presenceEvent, room, {
    ...describeActivity(context, socket, activity),
    hasJustJoined: !isViewing,
  });
}

export async function relayTyping(context: RequestContext, socket: Socket, activity: ThreadActivity): Promise<void> {
  const { visitorId, memberRooms } = await authorizeThread(context, activity);
  const rooms = memberRooms ?? getThreadRoom(activity);
  relaySocketEvent(socket, typingEvent, rooms, describeActivity(context, socket, activity));
  if (!visitorId) return;
  const agentName = getPublicName(context.actor.name);
  relaySocketEvent(socket, agentTypingEvent, getVisitorRoom(visitorId), { agentName, isActive: activity.isActive });
}

export async function relayVisitorTyping(
  context: VisitorContext,
  socket: Socket,
  { isActive }: VisitorTyping,
): Promise<void> {
  const { visitor } = context;
  const conversationId = await findVisitorConversationId(context, visitor.id);
  if (!conversationId) return;

  const thread: ThreadReference = { threadType: 'conversation', threadId: conversationId };
  relaySocketEvent(socket, typingEvent, getThreadRoom(thread), {
    ...thread,
    isActive,
    participantId: visitor.id,
    participantName: visitor.name,
    connectionId: socket.id,
  });
}
