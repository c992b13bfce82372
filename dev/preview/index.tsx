import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '@/app';
import { updatePreferences } from '@/infrastructure/preferences/preferences.store';
import { PhoneFrame } from './phone-frame';
import { previewAdapters } from './preview-adapters';

declare global {
  interface Window {
    /** Set by the browser tests, whose server has a random port. */
    kontorApiUrl?: string;
    /** Lets a screenshot change the language without leaving its screen. */
    updateKontorPreferences: typeof updatePreferences;
  }
}

const MAX_PHONE_WIDTH = 600;

const apiUrl = window.kontorApiUrl ?? String(process.env.EXPO_PUBLIC_API_URL);
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;

function Preview(): ReactElement {
  const app = <App adapters={previewAdapters} apiUrl={apiUrl} />;
  return isWideWindow ? <PhoneFrame>{app}</PhoneFrame> : app;
}

// In Chromium, NetInfo listens only to navigator.connection, which misses some changes.
window.addEventListener('online', () => void NetInfo.refresh());
window.addEventListener('offline', () => void NetInfo.refresh());

window.updateKontorPreferences = updatePreferences;
registerRootComponent(Preview);
