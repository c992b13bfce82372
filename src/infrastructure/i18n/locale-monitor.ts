import { getCalendars, getLocales } from 'expo-localization';
import isDeepEqual from 'fast-deep-equal';
import { changeLanguage } from 'i18next';
import { subscribeToResume } from '../network/network.store';
import { clearFormatters } from './formatters';
import { getPreferredLanguage } from './i18n';

function readLocaleSettings(): object {
  return { locales: getLocales(), uses24hourClock: getCalendars()[0].uses24hourClock };
}

/** Follows the phone's language and clock format, which can change without a restart of the app. */
export function startLocaleMonitor(): void {
  let appliedSettings = readLocaleSettings();

  subscribeToResume(() => {
    const settings = readLocaleSettings();
    if (isDeepEqual(settings, appliedSettings)) return;
    appliedSettings = settings;
    clearFormatters();
    void changeLanguage(getPreferredLanguage());
  });
}
