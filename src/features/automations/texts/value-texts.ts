import { parseISO } from 'date-fns/parseISO';
import { convertToTime } from '@/components/date-time/minute-of-day';
import { getFirstName } from '@/domains/members/first-name';
import { formatIdentifier } from '@/domains/whatsapp/template-text';
import type { AutomationExplanation, AutomationField, AutomationValue } from '@/infrastructure/api/generated';
import { listOptions } from '../catalogue';
import { splitMinutes } from '../duration-units';
import { fillPlaceholders, joinTexts, localizeText, type TextContext } from './text-context';

function formatNumber({ t, formatters }: TextContext, { kind }: AutomationField, value: number): string {
  if (kind === 'time') return formatters.formatTime(convertToTime(value));
  if (kind !== 'duration' && kind !== 'delay') return formatters.formatNumber(value);
  if (value === 0) return t('automations.words.immediately');
  const { unit, count } = splitMinutes(value);
  return t(`automations.words.${kind}`, { duration: t(`automations.durations.${unit}`, { count }) });
}

function formatVariables(context: TextContext, text: string): string {
  return context.catalogue.subjectTypes
    .flatMap(({ variables }) => variables)
    .reduce((result, { name, label }) => result.replaceAll(`{{${name}}}`, `[${localizeText(context, label)}]`), text);
}

function formatText(context: TextContext, field: AutomationField, text: string): string {
  if (field.kind === 'date') return context.formatters.formatDay(parseISO(text));
  if (field.kind !== 'choice') {
    return context.t('automations.words.quoted', { text: field.hasVariables ? formatVariables(context, text) : text });
  }
  const option = listOptions(context.catalogue, field).find(({ value }) => value === text);
  if (option) return localizeText(context, option.label);
  return field.source ? context.t('automations.words.deleted') : text;
}

/** Returns the value as it reads inside a sentence. */
export function formatValue(
  context: TextContext,
  field: AutomationField,
  value: AutomationValue,
  conjunction: 'and' | 'or' = 'and',
): string {
  if (typeof value === 'number') return formatNumber(context, field, value);
  if (typeof value === 'string') return formatText(context, field, value);
  if (!Array.isArray(value)) return formatIdentifier(value.name);
  const texts = value.map((text) => formatText(context, field, text));
  return joinTexts(context, texts, conjunction);
}

export function formatExplanation(context: TextContext, explanation: AutomationExplanation): string {
  const { t, catalogue, formatters } = context;
  if ('errorCode' in explanation) return t(`errors.${explanation.errorCode}`);

  const { text, memberId, time } = explanation;
  const member = listOptions(catalogue, { source: 'members' }).find(({ value }) => value === memberId);
  return fillPlaceholders(localizeText(context, text), (name) => {
    if (name === 'time') return time ? formatters.formatTime(time) : '';
    return member ? getFirstName(localizeText(context, member.label)) : t('automations.words.deleted');
  });
}
