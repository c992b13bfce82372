import type { Context } from '../../../infrastructure/context.ts';
import { defineJob } from '../../../infrastructure/jobs/job.ts';
import { selectSubscribedAutomations } from '../automations.repository.ts';
import { getDefinition } from '../definitions/registry.ts';
import { findEventSubject } from '../definitions/trigger.ts';
import { selectEventsById } from '../trigger-events.repository.ts';
import { createEvaluator, lockSubject } from './evaluator.ts';
import { runAutomation, wasEnabledAt } from './live-run.service.ts';
import { startTimer } from './timer.service.ts';

/** The database trigger `enqueue_automation_dispatch` enqueues this job. */
export const dispatchJob = defineJob<{ eventIds: string[] }>('automations.dispatch');

/** Runs the automations that subscribe to the events, in the company's order, and starts the timers of the others. */
export async function dispatchEvents(context: Context, eventIds: string[]): Promise<void> {
  const events = await selectEventsById(context, eventIds);
  const eventTypes = events.map(({ type }) => type);
  const automations = await selectSubscribedAutomations(context, eventTypes);
  const evaluator = await createEvaluator(context);
  const lockedSubjectIds = new Set<string>();

  for (const automation of automations) {
    const trigger = getDefinition(context.automationRegistry.triggers, automation.trigger.type);
    for (const event of events) {
      const reference = findEventSubject(trigger, automation.trigger.params, event);
      if (!reference || !wasEnabledAt(automation, event.occurredAt)) continue;

      if (!lockedSubjectIds.has(reference.id)) await lockSubject(context, reference);
      lockedSubjectIds.add(reference.id);
      const eventContext = event.causeId && !trigger.isRootCause ? { ...context, causeId: event.causeId } : context;
      if (trigger.kind === 'timer') {
        startTimer(eventContext, trigger, await evaluator.findSubject(context, reference), automations);
      } else {
        await runAutomation(eventContext, evaluator, automation, { reference, idempotencyKey: event.id });
      }
    }
  }
}
