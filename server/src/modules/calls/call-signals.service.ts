import type { Socket } from 'socket.io';
import type { RequestContext } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { getSessionRoom } from '../../infrastructure/realtime/rooms.ts';
import { relaySocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { findRecipientSessionId } from './call-participants.repository.ts';
import type { CallSignalEnvelope } from './call-signals.schemas.ts';
import { callSignalEvent } from './calls.events.ts';

/** A room's members are rows that name sessions, so a socket can reconnect to any instance without joining again. */
export async function relayCallSignal(
  context: RequestContext,
  socket: Socket,
  envelope: CallSignalEnvelope,
): Promise<void> {
  const sessionId = requireRecord(await findRecipientSessionId(context, envelope), 'Call participant');
  relaySocketEvent(socket, callSignalEvent, getSessionRoom(sessionId), envelope);
}
