import { en } from './en.ts';
import { es } from './es.ts';

const SUPPORTED_LOCALE_PATTERN = /^(en|es)(-([a-z]{2}|\d{3}))?$/;

const preferredLocales = [document.documentElement.lang, ...navigator.languages].map((tag) => tag.toLowerCase());

/** The page's language if it is supported, otherwise the browser's. */
export const locale = preferredLocales.find((tag) => SUPPORTED_LOCALE_PATTERN.test(tag)) ?? 'en';

export const texts = locale.startsWith('es') ? es : en;
