import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { DeviceDescription, SignedInDevice } from './account.schemas.ts';

const MAX_DEVICE_COUNT = 100;

/** Selects the account's sessions in all of its companies: the caller's first, then the most recently active. */
export function selectSignedInDevices(context: RequestContext): Promise<SignedInDevice[]> {
  return context.database
    .selectFrom('authSessions')
    .leftJoin('members', 'members.id', 'authSessions.memberId')
    .leftJoin('companies', 'companies.id', 'members.companyId')
    .select(['authSessions.id', 'deviceName as name', 'devicePlatform as platform', 'refreshedAt as lastActiveAt'])
    .select(['companies.name as companyName', sql<boolean>`auth_sessions.id = ${context.sessionId}`.as('isCurrent')])
    .where('authSessions.userId', '=', context.userId)
    .where('authSessions.expiresAt', '>', context.clock.now())
    .orderBy('isCurrent', 'desc')
    .orderBy('refreshedAt', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .execute();
}

export async function updateSessionDevice(context: RequestContext, device: DeviceDescription): Promise<void> {
  await context.database
    .updateTable('authSessions')
    .set({ deviceName: device.name, devicePlatform: device.platform })
    .where('id', '=', context.sessionId)
    .execute();
}

export function deleteOwnSession(context: RequestContext, sessionId: string): Promise<{ id: string } | undefined> {
  return context.database
    .deleteFrom('authSessions')
    .where('userId', '=', context.userId)
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirst();
}
