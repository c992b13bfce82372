import type { TFunction } from 'i18next';
import { findUnknownVariable } from '@/domains/canned-responses/template-variables';
import type { AutomationField, AutomationSubjectType, AutomationValue } from '@/infrastructure/api/generated';
import { findEntry, findSubjectType, type SectionName } from '../catalogue';
import type { TextContext } from '../texts/text-context';
import { type DraftStep, listActiveFields, type RuleDraft } from './rule-draft';

const WEB_ADDRESS_PATTERN = /^https?:\/\/[^\s/]+\S*$/i;

export function findFieldError(
  t: TFunction,
  subjectType: AutomationSubjectType | undefined,
  { kind, isOptional, hasVariables, minValue = -Infinity, maxValue = Infinity, maxLength = Infinity }: AutomationField,
  value: AutomationValue | undefined,
): string | undefined {
  if (value === undefined) {
    return isOptional
      ? undefined
      : t(kind === 'choice' ? 'automations.errors.noChoice' : 'automations.errors.required');
  }
  if (Array.isArray(value)) return undefined;
  if (typeof value === 'number') {
    return value < minValue || value > maxValue ? t('automations.errors.durationRange') : undefined;
  }

  const text = typeof value === 'string' ? value : value.values.join(' ');
  if (text.length > maxLength) return t('automations.errors.tooLong', { maxLength });
  if (kind === 'webhook_url' && !WEB_ADDRESS_PATTERN.test(text)) return t('automations.errors.webAddress');
  const variableNames = subjectType?.variables.map(({ name }) => name) ?? [];
  const name = hasVariables ? findUnknownVariable(text, variableNames) : undefined;
  return name === undefined ? undefined : t('automations.errors.unknownVariable', { name });
}

export function findStepError(
  { t, catalogue }: TextContext,
  draft: RuleDraft,
  sectionName: SectionName,
  step: DraftStep,
): string | undefined {
  const entry = findEntry(catalogue, sectionName, step.type);
  const subjectType = findSubjectType(catalogue, draft.triggers[0]?.type);
  if (!entry) return t('automations.errors.unavailable');
  if (subjectType && !entry.subjectTypes.includes(subjectType.type)) return t('automations.errors.incompatible');

  const fields = listActiveFields(entry, step);
  const hasInvalidField = fields.some((field) => findFieldError(t, subjectType, field, step.params[field.name]));
  return hasInvalidField ? t('automations.errors.incomplete') : undefined;
}

export function findDraftError(context: TextContext, draft: RuleDraft): string | undefined {
  if (draft.triggers.length === 0) return context.t('automations.errors.noTrigger');
  if (draft.actions.length === 0) return context.t('automations.errors.noAction');
  const hasInvalidStep = (['triggers', 'conditions', 'actions'] as const).some((sectionName) =>
    draft[sectionName].some((step) => findStepError(context, draft, sectionName, step)),
  );
  return hasInvalidStep ? context.t('automations.errors.invalidSteps') : undefined;
}
