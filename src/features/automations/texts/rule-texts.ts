import type { AutomationCondition, AutomationRule, AutomationStep } from '@/infrastructure/api/generated';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';
import { findEntry, type SectionName } from '../catalogue';
import { fillPlaceholders, joinTexts, localizeText, type TextContext } from './text-context';
import { formatValue } from './value-texts';

const MAX_SUMMARIZED_CONDITION_COUNT = 2;

export function getEntryLabel(context: TextContext, sectionName: SectionName, type: string): string {
  const entry = findEntry(context.catalogue, sectionName, type);
  return entry ? localizeText(context, entry.label) : context.t('automations.deletedField');
}

/** "assign it to Sam Brooks" */
export function summarizeStep(
  context: TextContext,
  sectionName: SectionName,
  { type, params }: AutomationStep,
): string {
  const entry = findEntry(context.catalogue, sectionName, type);
  return fillPlaceholders(localizeText(context, entry?.summary ?? ''), (name) => {
    const field = entry?.fields.find((candidate) => candidate.name === name);
    const value = params[name];
    if (field && value !== undefined) return formatValue(context, field, value);
    return field && !field.isOptional ? `[${localizeText(context, field.label).toLowerCase()}]` : '';
  });
}

/** "The assignee · “Call them back”". Undefined for a step without values. */
export function describeParams(
  context: TextContext,
  sectionName: SectionName,
  step: AutomationStep,
): string | undefined {
  const texts = (findEntry(context.catalogue, sectionName, step.type)?.fields ?? []).flatMap((field) => {
    const value = step.params[field.name];
    return value === undefined ? [] : formatValue(context, field, value);
  });
  return texts.length > 0 ? capitalizeText(texts.join(' · ')) : undefined;
}

/** A condition with a single operator has values that are whole clauses. */
export function isClauseCondition({ catalogue }: TextContext, { type }: AutomationCondition): boolean {
  return findEntry(catalogue, 'conditions', type)?.operators.length === 1;
}

/** "is IT or Facilities" */
function describeExpectation(context: TextContext, condition: AutomationCondition): string {
  const { type, operator, value } = condition;
  const field = findEntry(context.catalogue, 'conditions', type)?.fields[0];
  const conjunction = operator === 'has_all' ? 'and' : 'or';
  const valueText = field && value !== undefined ? formatValue(context, field, value, conjunction) : '[…]';
  if (isClauseCondition(context, condition)) return valueText;
  return context.t(`automations.operators.${operator}`, { value: valueText });
}

/** The text under a condition's label. It continues the label, unless it is a whole clause. */
export function describeCondition(context: TextContext, condition: AutomationCondition): string {
  const expectation = describeExpectation(context, condition);
  return isClauseCondition(context, condition) ? capitalizeText(expectation) : expectation;
}

/** "the category is IT or Facilities" */
export function summarizeCondition(context: TextContext, condition: AutomationCondition): string {
  const entry = findEntry(context.catalogue, 'conditions', condition.type);
  const expectation = describeExpectation(context, condition);
  if (isClauseCondition(context, condition)) return expectation;
  return `${entry ? localizeText(context, entry.summary) : context.t('automations.words.deleted')} ${expectation}`;
}

/** Each returned clause must hold for the rule to run. */
function summarizeConditions(context: TextContext, { conditions, matchMode }: AutomationRule): string[] {
  if (conditions.length > MAX_SUMMARIZED_CONDITION_COUNT) {
    return [context.t(`automations.summary.${matchMode}`, { total: conditions.length })];
  }
  const texts = conditions.map((condition) => summarizeCondition(context, condition));
  if (matchMode === 'all' || texts.length < 2) return texts;
  return [context.t('automations.summary.either', { conditions: joinTexts(context, texts, 'or') })];
}

export function summarizeRule(context: TextContext, rule: AutomationRule): string {
  const clauses = [summarizeStep(context, 'triggers', rule.trigger), ...summarizeConditions(context, rule)];
  const actionTexts = rule.actions.map((action) => summarizeStep(context, 'actions', action));
  return context.t('automations.summary.sentence', {
    clauses: joinTexts(context, clauses, 'and'),
    actions: joinTexts(context, actionTexts, 'and'),
  });
}
