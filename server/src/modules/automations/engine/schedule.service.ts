import { max, subMilliseconds } from 'date-fns';
import type { Context } from '../../../infrastructure/context.ts';
import { defineJob, enqueueJob } from '../../../infrastructure/jobs/job.ts';
import { selectCurrentCompany } from '../../companies/companies.repository.ts';
import { type AutomationRow, findAutomationRow, selectAutomationIds } from '../automations.repository.ts';
import { getDefinition } from '../definitions/registry.ts';
import { createEvaluator, lockSubject } from './evaluator.ts';
import { runAutomation, wasEnabledAt } from './live-run.service.ts';

interface ScheduledRun {
  automationId: string;
  dueAt: string;
}

export const scheduleJob = defineJob<ScheduledRun>('automations.schedule');

async function findNextTime(context: Context, automation: AutomationRow, after: Date): Promise<Date | undefined> {
  const trigger = getDefinition(context.automationRegistry.triggers, automation.trigger.type);
  if (trigger.kind !== 'schedule' || automation.enabledAt === null) return undefined;
  const { timeZone } = await selectCurrentCompany(context);
  return trigger.getNextTime(automation.trigger.params, timeZone, after);
}

/** Does nothing unless the automation is on and has a schedule trigger. */
export async function scheduleNextRun(
  context: Context,
  automation: AutomationRow,
  after = context.clock.now(),
): Promise<void> {
  const runAt = await findNextTime(context, automation, after);
  if (!runAt) return;
  const scheduledRun = { automationId: automation.id, dueAt: runAt.toISOString() };
  enqueueJob(context, scheduleJob, scheduledRun, { runAt, jobKey: `automation_schedule:${automation.id}` });
}

export async function rescheduleAutomations(context: Context): Promise<void> {
  for (const automationId of await selectAutomationIds(context)) {
    const automation = await findAutomationRow(context, automationId);
    if (automation) await scheduleNextRun(context, automation);
  }
}

/** After an outage that spans several scheduled times, the automation runs once. */
export async function runSchedule(context: Context, { automationId, dueAt }: ScheduledRun): Promise<void> {
  const reference = { type: 'company', id: context.companyId };
  await lockSubject(context, reference);
  const automation = await findAutomationRow(context, automationId);
  if (!automation) return;

  const scheduledTime = await findNextTime(context, automation, subMilliseconds(dueAt, 1));
  if (scheduledTime?.toISOString() === dueAt && wasEnabledAt(automation, scheduledTime)) {
    await runAutomation(context, await createEvaluator(context), automation, { reference, idempotencyKey: dueAt });
  }
  await scheduleNextRun(context, automation, max([dueAt, context.clock.now()]));
}
