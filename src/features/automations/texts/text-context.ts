import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { AutomationCatalogue, LocalizedText } from '@/infrastructure/api/generated';
import type { Formatters } from '@/infrastructure/i18n/formatters';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';

/** The inputs of every function that formats a rule or a run as text. */
export interface TextContext {
  catalogue: AutomationCatalogue;
  t: TFunction;
  language: keyof LocalizedText;
  formatters: Formatters;
}

export function useTextContext(catalogue: AutomationCatalogue): TextContext {
  const { t, i18n } = useTranslation();
  return { catalogue, t, language: i18n.language === 'es' ? 'es' : 'en', formatters: useFormatters() };
}

export function localizeText({ language }: TextContext, text: LocalizedText | string): string {
  return typeof text === 'string' ? text : text[language];
}

/** Replaces each `{{name}}` of a catalogue text. */
export function fillPlaceholders(text: string, getValue: (name: string) => string): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => getValue(name)).trim();
}

export function joinTexts({ t }: TextContext, texts: string[], conjunction: 'and' | 'or'): string {
  if (texts.length < 2) return texts.join('');
  return `${texts.slice(0, -1).join(', ')} ${t(`automations.words.${conjunction}`)} ${texts.slice(-1).join('')}`;
}
