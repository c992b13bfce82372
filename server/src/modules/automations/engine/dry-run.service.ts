import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import type { Context } from '../../../infrastructure/context.ts';
import { runInNewTransaction } from '../../../infrastructure/database/new-transaction.ts';
import type { DomainEvent } from '../../../infrastructure/events/domain-event.ts';
import type { Step } from '../automations.schemas.ts';
import { getDefinition } from '../definitions/registry.ts';
import type { SubjectReference } from '../definitions/subject.ts';
import { findEventSubject, getTimerMinutes, type TriggerDefinition } from '../definitions/trigger.ts';
import { assertValidRule } from '../rule-validation.service.ts';
import type { ActionResult, DryRunInput, DryRunResult } from '../runs.schemas.ts';
import { selectEntityEvents, selectLatestEvents } from '../trigger-events.repository.ts';
import { executeActions, type Execution } from './action-execution.service.ts';
import { createEvaluator, lockSubject } from './evaluator.ts';
import { getSubjectSummaries } from './run-subject.service.ts';

const MAX_RESULT_COUNT = 100;
const MAX_SEARCH_RESULT_COUNT = 20;
const MAX_SCANNED_EVENT_COUNT = 2000;

/** `events` are newest first, so each subject gets its latest matching event. */
function getSubjectsById(trigger: TriggerDefinition, step: Step, events: DomainEvent[]): Map<string, SubjectReference> {
  const references = new Map<string, SubjectReference>();
  for (const event of events) {
    const reference = findEventSubject(trigger, step.params, event);
    if (reference && !references.has(reference.id)) references.set(reference.id, reference);
  }
  return references;
}

async function listCandidates(context: Context, step: Step, search: string | undefined): Promise<SubjectReference[]> {
  const trigger = getDefinition(context.automationRegistry.triggers, step.type);
  const { type, searchIds } = getDefinition(context.automationRegistry.subjects, trigger.recordType);
  if (trigger.kind === 'schedule') return [{ type, id: context.companyId }];

  const until = subMinutes(context.clock.now(), trigger.kind === 'timer' ? getTimerMinutes(step) : 0);
  const latestEvents = await selectLatestEvents(context, trigger.eventTypes, until, MAX_SCANNED_EVENT_COUNT);
  if (!search || !searchIds) return [...getSubjectsById(trigger, step, latestEvents).values()];

  const ids = await searchIds(context, search, MAX_SEARCH_RESULT_COUNT);
  const entityEvents = await selectEntityEvents(context, trigger.eventTypes, ids);
  const references = getSubjectsById(trigger, step, [...entityEvents, ...latestEvents]);
  return ids.map((id) => references.get(id) ?? { type, id });
}

/** Executes the actions and rolls them back, so each result accounts for the actions before it. */
function previewActions(context: Context, execution: Execution): Promise<ActionResult[]> {
  return runInNewTransaction(context, async (transactionContext) => {
    await lockSubject(transactionContext, execution.reference);
    return executeActions(transactionContext, execution, { isDryRun: true });
  });
}

/** Evaluates a rule, saved or not, on the latest records that fit its trigger, or on those that `search` finds. */
export async function performDryRun(context: Context, { automation, search }: DryRunInput): Promise<DryRunResult[]> {
  await assertValidRule(context, automation);
  const evaluator = await createEvaluator(context);
  const references = await listCandidates(context, automation.trigger, search);
  const summaries = await getSubjectSummaries(context, references);

  const results: DryRunResult[] = [];
  for (const reference of references) {
    const summary = summaries.get(reference.id);
    const subject = await evaluator.findSubject(context, reference);
    if (!summary || !subject) continue;
    const { isMatch, triggeredAt, report } = evaluator.evaluateRule(automation, subject);
    if (!search && !report.isTriggered) continue;

    const execution = { evaluator, automation, reference, runId: randomUUID() };
    const actions = isMatch ? await previewActions(context, execution) : [];
    results.push({ subject: summary, isMatch, triggeredAt, report: { ...report, actions } });
    if (results.length === MAX_RESULT_COUNT) break;
  }
  return results;
}
