import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { subscribeToResume } from '@/infrastructure/network/network.store';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { readStoredValue, writeStoredValue } from '@/infrastructure/storage/device-storage';
import { refreshPermission } from './notification-permission.store';

const DEVICE_TOKEN_KEY = 'device-token';

/** No vendor issues a token, so each installation generates its own. */
async function getDeviceToken(): Promise<string> {
  const storedToken = await readStoredValue(DEVICE_TOKEN_KEY, z.uuid());
  if (storedToken) return storedToken;
  const token = randomUUID();
  await writeStoredValue(DEVICE_TOKEN_KEY, token);
  return token;
}

async function updateRegistration(): Promise<void> {
  const { pushGateway } = getAdapters();
  const { isGranted, canRequest } = await refreshPermission();
  if (isGranted || canRequest) await pushGateway.register(await getDeviceToken());
  else await pushGateway.unregister();
}

/** The socket reconnects whenever the app resumes, which also retries a registration that failed. */
export const deviceRegistrationService: SessionService = () =>
  combineCleanups(
    subscribeToSocketEvent('connect', () => void updateRegistration().catch(() => undefined)),
    subscribeToResume(() => void refreshPermission()),
  );
