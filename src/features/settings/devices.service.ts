import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';
import {
  describeDevice,
  listSignedInDevices,
  type SignedInDevice,
  signOutDevice,
} from '@/infrastructure/api/generated';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import type { Query } from '@/infrastructure/cache/query';
import { getPreferredLanguage } from '@/infrastructure/i18n/i18n';
import { usePreferencesStore } from '@/infrastructure/preferences/preferences.store';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';

export const signedInDevicesQuery: Query<{ items: SignedInDevice[] }> = {
  key: 'signed-in-devices',
  dependsOn: [{ resource: 'auth_session' }],
  fetchData: () => listSignedInDevices(),
};

export async function endDeviceSession(sessionId: string): Promise<void> {
  await runMutation({
    request: signOutDevice({ path: { sessionId } }),
    changes: { resource: 'auth_session' },
    optimisticUpdates: [
      updateQuery(signedInDevicesQuery, ({ items }) => ({ items: items.filter(({ id }) => id !== sessionId) })),
    ],
  });
}

function reportDevice(): void {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // Since iOS 16, the device's name is just "iPhone" without a special entitlement.
  const name = platform === 'ios' ? modelName : (deviceName ?? modelName);
  void describeDevice({ body: { name, platform, language: getPreferredLanguage() }, throwOnError: false });
}

/** Tells the server this phone's name and language. The next socket connection repeats a report that failed. */
export const deviceDescriptionService: SessionService = () =>
  combineCleanups(
    subscribeToSocketEvent('connect', reportDevice),
    usePreferencesStore.subscribe((preferences, previousPreferences) => {
      if (preferences.language !== previousPreferences.language) reportDevice();
    }),
  );
