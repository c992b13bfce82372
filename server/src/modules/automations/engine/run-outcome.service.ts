import type { Context } from '../../../infrastructure/context.ts';
import { defineJob, enqueueJob } from '../../../infrastructure/jobs/job.ts';
import { selectManagerIds } from '../../members/members.repository.ts';
import { notifyMembers } from '../../notifications/notifications.service.ts';
import { emitAutomationChanged } from '../automations.events.ts';
import { type AutomationRow, updateAutomationRow } from '../automations.repository.ts';
import { countLatestFailures, type RunRow, updateRunRow } from '../runs.repository.ts';
import type { Report, Run } from '../runs.schemas.ts';

const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

export interface ExternalCall {
  runId: string;
  actionIndex: number;
  attemptIndex: number;
  /** The automation's `enabledAt` when the call was enqueued. Any other value cancels the call. */
  enabledAt: string | undefined;
}

export const externalCallJob = defineJob<ExternalCall>('automations.external_call');

export function getRunStatus({ actions }: Report): Run['status'] {
  const statuses = actions.map(({ status }) => status);
  if (statuses.includes('failed')) return 'error';
  if (statuses.includes('pending')) return 'pending';
  return statuses.includes('done') ? 'ok' : 'skipped';
}

export function enqueueExternalCall(context: Context, call: ExternalCall, runAt?: Date): void {
  enqueueJob(context, externalCallJob, call, { runAt, jobKey: `automation_call:${call.runId}:${call.actionIndex}` });
}

export function enqueuePendingActions(
  context: Context,
  automation: AutomationRow,
  runId: string,
  report: Report,
): void {
  const enabledAt = automation.enabledAt?.toISOString();
  for (const [actionIndex, { status }] of report.actions.entries()) {
    if (status === 'pending') enqueueExternalCall(context, { runId, actionIndex, attemptIndex: 0, enabledAt });
  }
}

async function disableAfterRepeatedFailures(context: Context, { id, name, enabledAt }: AutomationRow): Promise<void> {
  if (enabledAt === null) return;
  const failureCount = await countLatestFailures(context, id, enabledAt, MAX_CONSECUTIVE_FAILURE_COUNT);
  if (failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) return;

  await updateAutomationRow(context, id, { enabledAt: null });
  await notifyMembers(context, {
    type: 'automation_disabled',
    entityId: id,
    memberIds: await selectManagerIds(context),
    idempotencyKey: enabledAt.toISOString(),
    actorId: null,
    subject: name,
  });
}

/** Call it after storing a run with `status`. */
export async function handleRunStatus(
  context: Context,
  automation: AutomationRow,
  status: Run['status'],
): Promise<void> {
  emitAutomationChanged(context, automation.id);
  if (status === 'error') await disableAfterRepeatedFailures(context, automation);
}

/** Stores the changed report of a locked run. */
export async function updateRun(context: Context, automation: AutomationRow, run: RunRow): Promise<void> {
  const status = getRunStatus(run.report);
  await updateRunRow(context, { ...run, status });
  await handleRunStatus(context, automation, status);
}
