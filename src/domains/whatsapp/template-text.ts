import type { WhatsappTemplate } from '@/infrastructure/api/generated';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';

/** "order_update" becomes "Order update". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replaceAll('_', ' ');
  return capitalizeText(words);
}

/** A variable without a value shows as its name in brackets. */
export function fillTemplate({ text, variables }: WhatsappTemplate, values: string[] = []): string {
  const replacements = variables.map(({ name }, index) => values[index]?.trim() || `[${formatIdentifier(name)}]`);
  return text.replace(/\{\{(\d+)\}\}/g, (placeholder, index: string) => replacements[Number(index)] ?? placeholder);
}
