import type { Context } from '../../infrastructure/context.ts';
import { deleteNotifications, notifyMembers } from '../notifications/notifications.service.ts';
import type { Call } from './calls.schemas.ts';

export function notifyOfCall(
  context: Context,
  call: Call,
  type: 'call_incoming' | 'call_missed',
  memberIds: string[],
): Promise<void> {
  return notifyMembers(context, {
    type,
    memberIds,
    entityId: call.threadId,
    idempotencyKey: `${call.id}:${call.version}`,
    actorId: call.startedBy,
    subject: call.groupName ?? call.callerName,
  });
}

/** Without `memberId`, it deletes every member's. */
export function deleteIncomingCallNotifications(context: Context, call: Call, memberId?: string): Promise<void> {
  return deleteNotifications(context, {
    entityId: call.threadId,
    type: 'call_incoming',
    ...(memberId && { memberId }),
  });
}
