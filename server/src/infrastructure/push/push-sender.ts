import type { Server as SocketServer } from 'socket.io';
import type { DevicePlatform } from '../database/schema.generated.ts';
import { getSessionRoom } from '../realtime/rooms.ts';

export const PUSH_EVENT_NAME = 'notification:new';

export interface DeviceToken {
  memberId: string;
  sessionId: string;
  platform: DevicePlatform;
  token: string;
}

interface Push {
  devices: DeviceToken[];
  /** Data only: the app writes the text, in its own language. */
  message: object;
}

export interface PushSender {
  /** Called after the notification's transaction commits. Delivery is best effort. */
  sendPush: (push: Push, socketServer: SocketServer) => void;
}

/** Delivers over the socket of each device's session, so it reaches only an app that is running. */
export const socketPushSender: PushSender = {
  sendPush: ({ devices, message }, socketServer) => {
    const rooms = devices.map(({ sessionId }) => getSessionRoom(sessionId));
    // Socket.IO treats an empty room list as "every socket".
    if (rooms.length > 0) socketServer.to(rooms).emit(PUSH_EVENT_NAME, message);
  },
};
