import type { Context } from '../../../infrastructure/context.ts';
import { createTimeOrderedId } from '../../../infrastructure/database/time-ordered-id.ts';
import type { AutomationRow } from '../automations.repository.ts';
import { getDefinition } from '../definitions/registry.ts';
import type { SubjectReference } from '../definitions/subject.ts';
import { hasRun, insertRun } from '../runs.repository.ts';
import { insertTimerKey } from '../timer-keys.repository.ts';
import { executeActions } from './action-execution.service.ts';
import type { Evaluator } from './evaluator.ts';
import { enqueuePendingActions, getRunStatus, handleRunStatus } from './run-outcome.service.ts';

export function wasEnabledAt({ enabledAt }: AutomationRow, time: Date): boolean {
  return enabledAt !== null && enabledAt <= time;
}

/**
 * Runs and records the automation if it matches: at most once per `idempotencyKey`, and once per causal chain.
 * The subject must be locked.
 */
export async function runAutomation(
  context: Context,
  evaluator: Evaluator,
  automation: AutomationRow,
  { reference, idempotencyKey }: { reference: SubjectReference; idempotencyKey: string },
): Promise<void> {
  const subject = await evaluator.findSubject(context, reference);
  if (!subject) return;
  const evaluation = evaluator.evaluateRule(automation, subject);
  if (!evaluation.isMatch) return;

  const runId = createTimeOrderedId();
  const causeId = context.causeId ?? reference.event?.id ?? runId;
  const conversationId = subject.conversationId ?? null;
  const runKeys = { automationId: automation.id, idempotencyKey, causeId, subjectId: subject.id, conversationId };
  if (await hasRun(context, runKeys)) return;
  const trigger = getDefinition(context.automationRegistry.triggers, automation.trigger.type);
  if (trigger.kind === 'timer' && !(await insertTimerKey(context, runKeys))) return;

  const actions = await executeActions({ ...context, causeId }, { evaluator, automation, reference, runId });
  const report = { ...evaluation.report, actions };
  const status = getRunStatus(report);
  await insertRun(context, {
    id: runId,
    ...runKeys,
    subjectType: subject.type,
    eventId: subject.event?.id ?? null,
    contactId: subject.contactId ?? null,
    status,
    report,
  });
  enqueuePendingActions(context, automation, runId, report);
  await handleRunStatus(context, automation, status);
}
