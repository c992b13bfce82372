import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import type { DeviceToken } from '../../infrastructure/push/push-sender.ts';
import type { NotificationCategory } from './notification-types.ts';
import type { DeviceRegistration } from './notifications.schemas.ts';

/** A token belongs to one session in any company, so a shared phone gets only its current member's pushes. */
export async function replaceDeviceToken(context: RequestContext, registration: DeviceRegistration): Promise<void> {
  const { companyId, sessionId, actor, clock, database } = context;
  await database
    .deleteFrom('deviceTokens')
    .where((builder) => builder.or({ sessionId, token: registration.token }))
    .execute();
  await database
    .insertInto('deviceTokens')
    .values({ ...registration, companyId, sessionId, memberId: actor.id, updatedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteDeviceToken(context: RequestContext): Promise<void> {
  await context.database
    .deleteFrom('deviceTokens')
    .where('companyId', '=', context.companyId)
    .where('sessionId', '=', context.sessionId)
    .execute();
}

/** Selects the signed-in devices of those of `memberIds` who have `category` on. */
export function selectSubscribedDevices(
  context: Context,
  memberIds: string[],
  category: NotificationCategory,
): Promise<DeviceToken[]> {
  return context.database
    .selectFrom('deviceTokens')
    .innerJoin('authSessions', 'authSessions.id', 'deviceTokens.sessionId')
    .leftJoin('notificationPrefs', 'notificationPrefs.memberId', 'deviceTokens.memberId')
    .select(['deviceTokens.memberId', 'deviceTokens.sessionId', 'deviceTokens.platform', 'deviceTokens.token'])
    .where('deviceTokens.companyId', '=', context.companyId)
    .where(sql<boolean>`device_tokens.member_id = any(${memberIds})`)
    .where('authSessions.expiresAt', '>', context.clock.now())
    .where(`notificationPrefs.${category}`, 'is not', false)
    .execute();
}
