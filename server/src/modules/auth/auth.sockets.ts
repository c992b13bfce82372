import type { Socket } from 'socket.io';
import type { MemberScope } from '../../infrastructure/context.ts';
import {
  getCompanyRoom,
  getInboxRoom,
  getManagerRoom,
  getMemberRoom,
  getSessionRoom,
} from '../../infrastructure/realtime/rooms.ts';
import { createHandshakeMiddleware } from '../../infrastructure/realtime/socket-server.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { hasRole } from '../members/members.policy.ts';
import { authenticateMember } from './sessions.service.ts';

export function getSocketScope(socket: Socket): MemberScope {
  return socket.data as MemberScope;
}

// A socket keeps these rooms while it lives; a change of role or status disconnects it.
function listMemberRooms({ companyId, actor, sessionId }: MemberScope): string[] {
  const rooms = [getCompanyRoom(companyId), getMemberRoom(actor.id), getSessionRoom(sessionId)];
  if (hasRole(actor, 'agent')) rooms.push(getInboxRoom(companyId));
  if (hasRole(actor, 'manager')) rooms.push(getManagerRoom(companyId));
  return rooms;
}

export function attachMemberSockets(runtime: Runtime): void {
  runtime.socketServer.use(
    createHandshakeMiddleware(runtime.logger, async (socket, accessToken) => {
      socket.data = await authenticateMember(runtime, accessToken);
    }),
  );
  runtime.socketServer.on('connection', (socket) => void socket.join(listMemberRooms(getSocketScope(socket))));
}
