import { type RequestContext, runAfterCommit } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { getSessionRoom } from '../../infrastructure/realtime/rooms.ts';
import { updateOwnUser } from './account.repository.ts';
import type { DeviceDescription } from './account.schemas.ts';
import { deleteOwnSession, updateSessionDevice } from './devices.repository.ts';

export async function describeDevice(context: RequestContext, device: DeviceDescription): Promise<void> {
  await updateOwnUser(context, { language: device.language });
  await updateSessionDevice(context, device);
}

export async function signOutDevice(context: RequestContext, sessionId: string): Promise<void> {
  const session = requireRecord(await deleteOwnSession(context, sessionId), 'Session');
  runAfterCommit(context, () => context.socketServer.in(getSessionRoom(session.id)).disconnectSockets());
}
