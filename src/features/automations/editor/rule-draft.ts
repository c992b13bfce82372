import type {
  AutomationCatalogueEntry,
  AutomationCondition,
  AutomationField,
  AutomationOperator,
  AutomationRule,
  AutomationStep,
  AutomationValue,
} from '@/infrastructure/api/generated';
import type { SectionName } from '../catalogue';

/** A trigger, a condition or an action. A condition's expected value is `params.value`. */
export interface DraftStep extends AutomationStep {
  operator?: AutomationOperator;
}

/** A rule that may be incomplete. `triggers` has at most one step. */
export type RuleDraft = Pick<AutomationRule, 'name' | 'templateKey' | 'matchMode'> & Record<SectionName, DraftStep[]>;

export function createDraft(rule: AutomationRule | undefined): RuleDraft {
  const { name = '', templateKey = null, matchMode = 'all', conditions = [], actions = [] } = rule ?? {};
  return {
    name,
    templateKey,
    matchMode,
    triggers: rule ? [rule.trigger] : [],
    conditions: conditions.map(({ value, ...condition }) => setParam({ ...condition, params: {} }, 'value', value)),
    actions,
  };
}

export function createDraftStep({ type, fields, operators: [operator] }: AutomationCatalogueEntry): DraftStep {
  const emptyStep: DraftStep = { type, params: {}, ...(operator && { operator }) };
  return fields.reduce((step, { name, defaultValue }) => setParam(step, name, defaultValue), emptyStep);
}

/** An empty value removes the param. */
export function setParam(step: DraftStep, name: string, value: AutomationValue | undefined): DraftStep {
  const otherParams = Object.fromEntries(Object.entries(step.params).filter(([paramName]) => paramName !== name));
  const isEmpty = value === undefined || value === '' || (Array.isArray(value) && value.length === 0);
  return { ...step, params: isEmpty ? otherParams : { ...otherParams, [name]: value } };
}

function hasOperand({ operator }: DraftStep): boolean {
  return operator !== 'is_set' && operator !== 'is_not_set';
}

export function listActiveFields(entry: AutomationCatalogueEntry | undefined, step: DraftStep): AutomationField[] {
  return entry && hasOperand(step) ? entry.fields : [];
}

export function convertToCondition(step: DraftStep): AutomationCondition {
  const { type, operator = 'is', params } = step;
  return { type, operator, value: hasOperand(step) ? params.value : undefined };
}

/** Returns undefined for a draft without a trigger or an action. */
export function convertToRule({ triggers: [trigger], ...draft }: RuleDraft): AutomationRule | undefined {
  if (!trigger || draft.actions.length === 0) return undefined;
  return { ...draft, trigger, conditions: draft.conditions.map(convertToCondition) };
}
