import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { buildAnyId } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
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

const subscribedDevicesQuery = new PreparedQuery(
  (context, { memberIds }: Placeholders<{ memberIds: string[] }>, category: NotificationCategory) =>
    context.database
      .selectFrom('deviceTokens')
      .innerJoin('authSessions', 'authSessions.id', 'deviceTokens.sessionId')
      .leftJoin('notificationPrefs', 'notificationPrefs.memberId', 'deviceTokens.memberId')
      .select(['deviceTokens.memberId', 'deviceTokens.sessionId', 'deviceTokens.platform', 'deviceTokens.token'])
      .where('deviceTokens.companyId', '=', context.companyId)
      .where('deviceTokens.memberId', '=', buildAnyId(memberIds))
      .where('authSessions.expiresAt', '>', context.clock.now())
      .where(`notificationPrefs.${category}`, 'is not', false),
);

/** Selects the signed-in devices of those of `memberIds` who have `category` on. */
export function selectSubscribedDevices(
  context: Context,
  memberIds: string[],
  category: NotificationCategory,
): Promise<DeviceToken[]> {
  return subscribedDevicesQuery.execute(context, { memberIds }, category);
}
