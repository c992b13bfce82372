import type { Context } from '../../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../../infrastructure/http/api-error.ts';
import { type AutomationRow, findAutomationRow } from '../automations.repository.ts';
import { getDefinition } from '../definitions/registry.ts';
import type { SubjectReference } from '../definitions/subject.ts';
import { findRunForUpdate, findRunRow, type RunRow } from '../runs.repository.ts';
import type { ActionResult, Report } from '../runs.schemas.ts';
import { executeActions } from './action-execution.service.ts';
import { createEvaluator, lockSubject } from './evaluator.ts';
import { enqueuePendingActions, updateRun } from './run-outcome.service.ts';
import { getSubjectReference } from './run-subject.service.ts';

function createOutdatedError(): ApiError {
  return new ApiError('automation_run_outdated', "The automation no longer has the run's trigger or failed action.");
}

/** The run's other actions have committed, so only the failed calls are repeated. */
function resetFailedCalls(automation: AutomationRow, report: Report): Report {
  const actions = report.actions.map((result, index): ActionResult => {
    if (result.status !== 'failed') return result;
    const step = automation.actions[index];
    if (step?.type !== result.type) throw createOutdatedError();
    return { ...step, status: 'pending' };
  });
  return { ...report, actions };
}

async function repeatRun(
  context: Context,
  automation: AutomationRow,
  { id: runId, causeId }: RunRow,
  reference: SubjectReference,
): Promise<Report> {
  const evaluator = await createEvaluator(context);
  const subject = requireRecord(await evaluator.findSubject(context, reference), 'Subject');
  const { isMatch, report } = evaluator.evaluateRule(automation, subject);
  if (!isMatch) return report;
  const actions = await executeActions({ ...context, causeId }, { evaluator, automation, reference, runId });
  return { ...report, actions };
}

/** Repeats a failed run with the rule and the record as they are now. Any other run is left unchanged. */
export async function retryFailedRun(context: Context, runId: string): Promise<void> {
  const reference = await getSubjectReference(context, requireRecord(await findRunRow(context, runId), 'Run'));
  await lockSubject(context, reference);
  const run = requireRecord(await findRunForUpdate(context, runId), 'Run');
  const failedAction = run.report.actions.find(({ status }) => status === 'failed');
  if (!failedAction) return;

  const automation = requireRecord(await findAutomationRow(context, run.automationId), 'Automation');
  if (automation.trigger.type !== run.report.trigger.type) throw createOutdatedError();

  const report = getDefinition(context.automationRegistry.actions, failedAction.type).isExternal
    ? resetFailedCalls(automation, run.report)
    : await repeatRun(context, automation, run, reference);
  enqueuePendingActions(context, automation, runId, report);
  await updateRun(context, automation, { ...run, report, retriedAt: context.clock.now() });
}
