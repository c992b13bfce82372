import type { Context } from '../../../infrastructure/context.ts';
import { getBusinessHours } from '../../business-hours/business-hours.service.ts';
import { selectCurrentCompany } from '../../companies/companies.repository.ts';
import type { Condition, Rule } from '../automations.schemas.ts';
import type { ConditionDefinition } from '../definitions/condition.ts';
import { getDefinition, listConditionDefinitions } from '../definitions/registry.ts';
import type { AutomationRecords, Subject, SubjectReference } from '../definitions/subject.ts';
import { getTimerDueTime } from '../definitions/trigger.ts';
import type { ConditionResult, Report } from '../runs.schemas.ts';
import { matchesCondition } from './operators.ts';
import { createProblemFinder, type ProblemFinder } from './problem-finder.ts';
import { truncateText } from './value-texts.ts';

const MAX_STORED_TEXT_LENGTH = 200;

interface Evaluation {
  isMatch: boolean;
  triggeredAt: Date | null;
  /** Its `actions` are empty. */
  report: Report;
}

/** Evaluates rules for one job or request. Live runs, retries and dry runs all use it. */
export interface Evaluator {
  company: AutomationRecords['company'];
  conditionDefinitions: ConditionDefinition[];
  /** Caches the state, so that a rule which does not match costs no query. */
  findSubject: (context: Context, reference: SubjectReference) => Promise<Subject | undefined>;
  /** Call it when a subject may have changed. */
  clearSubjects: () => void;
  evaluateRule: (rule: Rule, subject: Subject) => Evaluation;
  listProblems: ProblemFinder;
}

export async function lockSubject(context: Context, { type, id }: SubjectReference): Promise<void> {
  await getDefinition(context.automationRegistry.subjects, type).lockRecords(context, id);
}

function evaluateCondition(
  definitions: ConditionDefinition[],
  condition: Condition,
  subject: Subject,
): ConditionResult {
  const definition = definitions.find(({ type }) => type === condition.type);
  // A custom field that has been deleted has no definition.
  if (!definition) return { ...condition, actualValue: null, isMatch: false };

  const value = definition.getValue(subject);
  const actualValue = typeof value === 'string' ? truncateText(value, MAX_STORED_TEXT_LENGTH) : value;
  return { ...condition, actualValue, isMatch: matchesCondition(condition, value) };
}

function getTriggerTime(context: Context, rule: Rule, subject: Subject): Date | null {
  const trigger = getDefinition(context.automationRegistry.triggers, rule.trigger.type);
  if (trigger.kind === 'schedule') return context.clock.now();
  if (trigger.kind === 'event') return subject.event?.occurredAt ?? null;
  const startTime = trigger.getStartTime(subject);
  return startTime && getTimerDueTime(rule.trigger, startTime);
}

function evaluateRule(context: Context, definitions: ConditionDefinition[], rule: Rule, subject: Subject): Evaluation {
  const { trigger, matchMode } = rule;
  const { kind, describeEvent } = getDefinition(context.automationRegistry.triggers, trigger.type);
  const triggeredAt = getTriggerTime(context, rule, subject);
  const isTriggered = triggeredAt !== null && (kind !== 'timer' || triggeredAt <= context.clock.now());
  const triggerDetail = subject.event && describeEvent?.(subject.event);

  const conditions = rule.conditions.map((condition) => evaluateCondition(definitions, condition, subject));
  const matchCount = conditions.filter(({ isMatch }) => isMatch).length;
  const hasMatchingConditions = matchCount === conditions.length || (matchMode === 'any' && matchCount > 0);
  return {
    isMatch: isTriggered && hasMatchingConditions,
    triggeredAt,
    report: { trigger, isTriggered, triggerDetail, matchMode, conditions, actions: [] },
  };
}

export async function createEvaluator(context: Context): Promise<Evaluator> {
  const { name } = await selectCurrentCompany(context);
  const company = { name, businessHours: await getBusinessHours(context), now: context.clock.now() };
  const conditionDefinitions = await listConditionDefinitions(context);
  const subjects = new Map<string, Subject | undefined>();

  async function findSubject(queryContext: Context, reference: SubjectReference): Promise<Subject | undefined> {
    const cacheKey = [reference.type, reference.id, reference.event?.id].join();
    if (!subjects.has(cacheKey)) {
      const { findState } = getDefinition(context.automationRegistry.subjects, reference.type);
      const state = await findState(queryContext, reference);
      subjects.set(cacheKey, state && { ...reference, ...state, records: { ...state.records, company } });
    }
    return subjects.get(cacheKey);
  }

  return {
    company,
    conditionDefinitions,
    findSubject,
    clearSubjects: () => subjects.clear(),
    evaluateRule: (rule, subject) => evaluateRule(context, conditionDefinitions, rule, subject),
    listProblems: createProblemFinder(),
  };
}
