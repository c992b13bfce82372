import { restoreSession } from '@/domains/session/session-lifecycle';
import { loadFailedPrompts } from '@/features/lock/failed-prompts.store';
import { type Adapters, setAdapters } from '@/infrastructure/adapters/adapters';
import { configureApiClient } from '@/infrastructure/api/api-client';
import { initializeI18n } from '@/infrastructure/i18n/i18n';
import { startLocaleMonitor } from '@/infrastructure/i18n/locale-monitor';
import { lockAppIfEnabled } from '@/infrastructure/lock/app-lock.store';
import { startNetworkMonitor } from '@/infrastructure/network/network.store';
import { loadPreferences } from '@/infrastructure/preferences/preferences.store';
import { sessionServices } from '@/session-services';
import { translations } from '@/translations';

export interface AppOptions {
  adapters: Adapters;
  apiUrl: string;
}

/** Reads only local storage, so the app starts without a connection. */
export async function startApp({ adapters, apiUrl }: AppOptions): Promise<void> {
  setAdapters(adapters);
  configureApiClient(apiUrl);
  startNetworkMonitor();
  await Promise.all([loadPreferences(), loadFailedPrompts()]);
  await initializeI18n(translations);
  startLocaleMonitor();
  await restoreSession(sessionServices);
  lockAppIfEnabled();
}
