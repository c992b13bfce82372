import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { restoreSession, stopSessionServices } from '@/domains/session/session-lifecycle';
import { saveProfile, saveRefreshToken } from '@/domains/session/session-storage';
import { attachmentsService } from '@/domains/attachments/attachments-session.service';
import { draftsService } from '@/domains/messaging/drafts.store';
import { setAdapters } from '@/infrastructure/adapters/adapters';
import { configureApiClient } from '@/infrastructure/api/api-client';
import { cacheService } from '@/infrastructure/cache/cache.service';
import { initializeI18n } from '@/infrastructure/i18n/i18n';
import { useNetworkStore } from '@/infrastructure/network/network.store';
import { loadPreferences } from '@/infrastructure/preferences/preferences.store';
import { socketService } from '@/infrastructure/realtime/socket.service';
import { translations } from '@/translations';
import { buildProfile } from './factories/member.factory';
import { startFakeServer } from './fake-server';
import { createTestAdapters } from './test-adapters';

configure({ asyncUtilTimeout: 15_000 });

/** The current test's fake server and adapters. Importing this file gives every test new ones. */
export let server;
export let adapters;

beforeEach(async () => {
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  useNetworkStore.setState({ isOnline: true });
  server = await startFakeServer();
  server.respondTo('POST /auth/refresh', { accessToken: 'access-1', refreshToken: 'refresh-1' });
  adapters = createTestAdapters();
  setAdapters(adapters);
  configureApiClient(server.url);
  await loadPreferences();
  await initializeI18n(translations);
});

afterEach(async () => {
  cleanup();
  stopSessionServices();
  await server.close();
});

export async function storeSession(profile = buildProfile()) {
  await saveRefreshToken(profile.member.id, 'refresh-0');
  await saveProfile(profile);
}

/** Signs in with the cache, drafts, attachments and socket, plus `services`. Calling it again simulates a restart. */
export async function startTestSession({ profile = buildProfile(), services = [] } = {}) {
  await storeSession(profile);
  await restoreSession([cacheService, draftsService, ...services, attachmentsService, socketService]);
}

export function setOnline(isOnline) {
  act(() => useNetworkStore.setState({ isOnline }));
}
