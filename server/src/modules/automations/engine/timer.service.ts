import { min } from 'date-fns';
import type { Context } from '../../../infrastructure/context.ts';
import { defineJob, enqueueJob } from '../../../infrastructure/jobs/job.ts';
import { type AutomationRow, selectSubscribedAutomations } from '../automations.repository.ts';
import type { Step } from '../automations.schemas.ts';
import { getDefinition } from '../definitions/registry.ts';
import type { Subject } from '../definitions/subject.ts';
import { getTimerDueTime, getTimerMinutes, type TimerTrigger } from '../definitions/trigger.ts';
import { advanceTimerJobs } from '../timer-jobs.repository.ts';
import { createEvaluator, lockSubject } from './evaluator.ts';
import { runAutomation, wasEnabledAt } from './live-run.service.ts';

/** One period in which a subject stays in a trigger's state. One job serves all the automations with that trigger. */
interface Timer {
  triggerType: string;
  subjectId: string;
  startedAt: string;
}

export const timerJob = defineJob<Timer>('automations.timer');

function getJobKeyPrefix(triggerType: string): string {
  return `automation_timer:${triggerType}:`;
}

function listDeadlines(
  { triggerType, startedAt }: Timer,
  automations: AutomationRow[],
): { automation: AutomationRow; dueAt: Date }[] {
  const startTime = new Date(startedAt);
  return automations
    .filter((automation) => automation.trigger.type === triggerType && wasEnabledAt(automation, startTime))
    .map((automation) => ({ automation, dueAt: getTimerDueTime(automation.trigger, startTime) }));
}

function enqueueTimer(context: Context, timer: Timer, deadlines: { dueAt: Date }[]): void {
  if (deadlines.length === 0) return;
  enqueueJob(context, timerJob, timer, {
    runAt: min(deadlines.map(({ dueAt }) => dueAt)),
    jobKey: getJobKeyPrefix(timer.triggerType) + timer.subjectId,
  });
}

/** Does nothing unless the subject is in the trigger's state. The subject must be locked. */
export function startTimer(
  context: Context,
  trigger: TimerTrigger,
  subject: Subject | undefined,
  automations: AutomationRow[],
): void {
  const startTime = subject && trigger.getStartTime(subject);
  if (!startTime) return;
  const timer = { triggerType: trigger.type, subjectId: subject.id, startedAt: startTime.toISOString() };
  enqueueTimer(context, timer, listDeadlines(timer, automations));
}

/**
 * Applies an edited duration to the running timers. A timer that runs early reschedules itself, so a longer duration
 * needs no change, and neither does a timer that is due for another automation.
 */
export async function applyDurationChange(context: Context, previousStep: Step, step: Step): Promise<void> {
  if (getDefinition(context.automationRegistry.triggers, step.type).kind !== 'timer') return;
  const reductionMinutes = getTimerMinutes(previousStep) - getTimerMinutes(step);
  if (reductionMinutes > 0) await advanceTimerJobs(context, getJobKeyPrefix(step.type), reductionMinutes);
}

/** Runs the automations whose duration has elapsed, and waits for the next one, for as long as the period lasts. */
export async function runTimer(context: Context, timer: Timer): Promise<void> {
  const trigger = getDefinition(context.automationRegistry.triggers, timer.triggerType);
  if (trigger.kind !== 'timer') return;
  const reference = { type: trigger.recordType, id: timer.subjectId };
  await lockSubject(context, reference);

  const now = context.clock.now();
  const deadlines = listDeadlines(timer, await selectSubscribedAutomations(context, trigger.eventTypes));
  const evaluator = await createEvaluator(context);
  const hasPeriodEnded = async (): Promise<boolean> => {
    const subject = await evaluator.findSubject(context, reference);
    return !subject || trigger.getStartTime(subject)?.toISOString() !== timer.startedAt;
  };

  const idempotencyKey = `${timer.subjectId}:${timer.startedAt}`;
  for (const { automation } of deadlines.filter(({ dueAt }) => dueAt <= now)) {
    if (await hasPeriodEnded()) return;
    await runAutomation(context, evaluator, automation, { reference, idempotencyKey });
  }
  const laterDeadlines = deadlines.filter(({ dueAt }) => dueAt > now);
  if (!(await hasPeriodEnded())) enqueueTimer(context, timer, laterDeadlines);
}
