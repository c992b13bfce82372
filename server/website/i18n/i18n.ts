import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

const LANGUAGE_STORAGE_KEY = 'kontor.language';

export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'es', name: 'Español' },
] as const;

export type Language = (typeof LANGUAGES)[number]['code'];

/** The keys of the English texts, with any strings as values. */
export type TranslationOf<TTexts> = {
  [Key in keyof TTexts]: TTexts[Key] extends string ? string : TranslationOf<TTexts[Key]>;
};

export function getLanguage(): Language {
  const languageTag = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language;
  return languageTag.startsWith('es') ? 'es' : 'en';
}

/** The locale for `Intl`: the browser's regional variant of the current language, if it has one. */
export function getLocale(): string {
  const language = getLanguage();
  return navigator.languages.find((languageTag) => languageTag.startsWith(language)) ?? language;
}

export function setLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export async function initializeI18n(translations: Record<string, Record<Language, object>>): Promise<void> {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  // React renders values as text, so HTML escaping would show "&amp;".
  await i18next
    .use(initReactI18next)
    .init({ lng: getLanguage(), fallbackLng: 'en', interpolation: { escapeValue: false } });

  for (const [prefix, texts] of Object.entries(translations)) {
    for (const { code } of LANGUAGES) i18next.addResourceBundle(code, 'translation', { [prefix]: texts[code] });
  }
  // The event reports a change made in another tab.
  window.addEventListener('storage', ({ key }) => {
    if (key === LANGUAGE_STORAGE_KEY) void i18next.changeLanguage(getLanguage());
  });
}
