import { getPreferredLanguage } from './i18n';
import { SPANISH_CITY_NAMES } from './spanish-city-names';

/** "New York" or "Nueva York", from "America/New_York" */
export function formatTimeZoneCity(timeZone: string): string {
  const cityId = timeZone.replace(/^.*\//, '');
  const translatedName = getPreferredLanguage() === 'es' ? SPANISH_CITY_NAMES[cityId] : undefined;
  return translatedName ?? cityId.replace(/_/g, ' ');
}
