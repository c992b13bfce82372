import type { Context } from '../../infrastructure/context.ts';
import { PUSH_EVENT_NAME } from '../../infrastructure/push/push-sender.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { defineSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { pushMessageSchema } from './notifications.schemas.ts';

export const notificationNewEvent = defineSocketEvent(PUSH_EVENT_NAME, pushMessageSchema);

export function emitNotificationsChanged(context: Context, notifications: { memberId: string }[]): void {
  const rooms = new Set(notifications.map(({ memberId }) => getMemberRoom(memberId)));
  emitResourceChanged(context, [...rooms], { resource: 'notification' });
}
