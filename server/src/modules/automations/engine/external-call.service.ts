import { addMinutes } from 'date-fns';
import type { Context } from '../../../infrastructure/context.ts';
import { runInNewTransaction } from '../../../infrastructure/database/new-transaction.ts';
import { type AutomationRow, findAutomationRow } from '../automations.repository.ts';
import { skipAction } from '../definitions/action.ts';
import { findRunForUpdate, findRunRow } from '../runs.repository.ts';
import type { ActionResult } from '../runs.schemas.ts';
import { executeAction } from './action-execution.service.ts';
import { createEvaluator } from './evaluator.ts';
import { enqueueExternalCall, type ExternalCall, updateRun } from './run-outcome.service.ts';
import { getSubjectReference } from './run-subject.service.ts';

const RETRY_DELAYS_MINUTES = [1, 5, 30];
const CANCELLED = skipAction({ en: 'The automation was turned off', es: 'La automatización se desactivó' });

async function recordAttempt(
  context: Context,
  automation: AutomationRow,
  call: ExternalCall,
  result: ActionResult,
): Promise<void> {
  const run = await findRunForUpdate(context, call.runId);
  if (!run) return;

  let { status } = result;
  if (status === 'pending') {
    const delayMinutes = RETRY_DELAYS_MINUTES[call.attemptIndex];
    const nextCall = { ...call, attemptIndex: call.attemptIndex + 1 };
    if (delayMinutes === undefined) status = 'failed';
    else enqueueExternalCall(context, nextCall, addMinutes(context.clock.now(), delayMinutes));
  }
  const actions = run.report.actions.with(call.actionIndex, { ...result, status });
  await updateRun(context, automation, { ...run, report: { ...run.report, actions } });
}

/** Attempts one external action of a committed run. No transaction is open while it waits. */
export async function performExternalCall(context: Context, call: ExternalCall): Promise<void> {
  const run = await findRunRow(context, call.runId);
  const automation = run && (await findAutomationRow(context, run.automationId));
  const pendingResult = run?.report.actions[call.actionIndex];
  if (!run || !automation || pendingResult?.status !== 'pending') return;

  const step = { type: pendingResult.type, params: pendingResult.params };
  let outcome = CANCELLED;
  if (automation.enabledAt?.toISOString() === call.enabledAt) {
    const evaluator = await createEvaluator(context);
    const reference = await getSubjectReference(context, run);
    outcome = await executeAction(context, { evaluator, automation, reference, runId: run.id }, step, call.actionIndex);
  }
  await runInNewTransaction(context, (transactionContext) =>
    recordAttempt(transactionContext, automation, call, { ...step, ...outcome }),
  );
}
