// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { changeLanguage, use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../preferences/preferences.store';

type Language = 'en' | 'es';

/** The keys of the English texts, with any strings as values. */
export type TranslationOf<TTexts> = {
  [Key in keyof TTexts]: TTexts[Key] extends string ? string : TranslationOf<TTexts[Key]>;
};

export function getPreferredLanguage(): Language {
  const { language } = usePreferencesStore.getState();
  if (language !== 'system') return language;
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'es') ?? 'en';
}

export async function initializeI18n(translations: Record<string, Record<Language, object>>): Promise<void> {
  function collectTexts(language: Language): Record<string, object> {
    return Object.fromEntries(Object.entries(translations).map(([prefix, texts]) => [prefix, texts[language]]));
  }

  await registerPlugin(initReactI18next).init({
    lng: getPreferredLanguage(),
    fallbackLng: 'en',
    resources: { en: { translation: collectTexts('en') }, es: { translation: collectTexts('es') } },
    // React renders values as text, so HTML escaping would show "&amp;".
    interpolation: { escapeValue: false },
  });

  usePreferencesStore.subscribe((preferences, previousPreferences) => {
    if (preferences.language !== previousPreferences.language) void changeLanguage(getPreferredLanguage());
  });
}
