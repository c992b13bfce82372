import { randomUUID } from 'node:crypto';
import { addDays, compareAsc } from 'date-fns';
import type { Automation } from '../../src/modules/automations/automations.schemas.ts';
import { type ActionOutcome, DONE } from '../../src/modules/automations/definitions/action.ts';
import { dispatchEvents } from '../../src/modules/automations/engine/dispatch.service.ts';
import { insertRun, type NewRunRow } from '../../src/modules/automations/runs.repository.ts';
import type { ActualValue } from '../../src/modules/automations/runs.schemas.ts';
import { reportAssignee } from '../../src/modules/company-automations/assignment.actions.ts';
import { runDeadlineTimer } from '../../src/modules/tickets/ticket-deadlines.service.ts';
import { runAsSystemAt, type Seed } from './seed-context.ts';

export type SampleAutomations = Record<'distribution' | 'leadFollowUp' | 'afterHoursReply', Automation>;

interface SampleRun {
  automation: Automation;
  conversation: { id: string; contactId: string };
  ranAt: Date;
  actualValues: ActualValue[];
  outcome?: ActionOutcome;
}

function buildRunRow({ automation, conversation, actualValues, outcome = DONE }: SampleRun): NewRunRow {
  const id = randomUUID();
  const { trigger, matchMode } = automation;
  const actions = automation.actions.map((action) => ({ ...action, ...outcome }));
  const conditions = automation.conditions.map((condition, index) => ({
    ...condition,
    actualValue: actualValues[index] ?? null,
    isMatch: true,
  }));
  return {
    id,
    automationId: automation.id,
    idempotencyKey: id,
    causeId: id,
    subjectType: 'conversation',
    subjectId: conversation.id,
    conversationId: conversation.id,
    contactId: conversation.contactId,
    eventId: null,
    status: 'ok',
    report: { trigger, isTriggered: true, matchMode, conditions, actions },
  };
}

async function listSampleRuns(
  { runtime, company, members, teams }: Seed,
  automations: SampleAutomations,
): Promise<SampleRun[]> {
  const conversations = await runtime.database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select([
      'conversations.id',
      'contactId',
      'assigneeId',
      'conversations.createdAt',
      'lastMessageAt',
      'status',
      'stage',
    ])
    .where('conversations.companyId', '=', company.id)
    .where('deletedAt', 'is', null)
    .orderBy('conversations.createdAt')
    .execute();
  const salesMembers = Object.values(members).filter(({ teamIds }) => teamIds.includes(teams.Sales.id));

  const runs: SampleRun[] = [];
  for (const [index, conversation] of conversations.entries()) {
    const { stage, status, assigneeId, createdAt, lastMessageAt } = conversation;
    const assignee = salesMembers.find(({ id }) => id === assigneeId);
    if (index === 0) {
      runs.push({ automation: automations.afterHoursReply, conversation, ranAt: createdAt, actualValues: ['false'] });
    }
    if (stage === 'customer' && assignee) {
      const outcome = reportAssignee(assignee.id);
      runs.push({
        automation: automations.distribution,
        conversation,
        ranAt: createdAt,
        actualValues: [stage],
        outcome,
      });
    }
    if (stage === 'lead' && status === 'closed') {
      const ranAt = addDays(lastMessageAt, 2);
      runs.push({ automation: automations.leadFollowUp, conversation, ranAt, actualValues: [stage] });
    }
  }
  return runs
    .filter(({ ranAt }) => ranAt < runtime.clock.now())
    .sort((first, second) => compareAsc(first.ranAt, second.ranAt));
}

/** Writes past runs that agree with the sample conversations, without executing them. */
export async function seedConversationRuns(seed: Seed, automations: SampleAutomations): Promise<void> {
  for (const run of await listSampleRuns(seed, automations)) {
    await runAsSystemAt(seed, seed.company.id, run.ranAt, (context) => insertRun(context, buildRunRow(run)));
  }
}

/** Does now what the job worker would do shortly. The runs fail, because the escalation names a disabled member. */
export async function seedEscalationRuns(seed: Seed): Promise<void> {
  const { database, clock } = seed.runtime;
  const overdueTickets = await database
    .selectFrom('tickets')
    .select('id')
    .where('companyId', '=', seed.company.id)
    .where('priority', '=', 'urgent')
    .where('dueAt', '<', clock.now())
    .execute();

  for (const { id: ticketId } of overdueTickets) {
    await runAsSystemAt(seed, seed.company.id, clock.now(), (context) => runDeadlineTimer(context, ticketId));
    const events = await database.selectFrom('domainEvents').select('id').where('entityId', '=', ticketId).execute();
    const eventIds = events.map(({ id }) => id);
    await runAsSystemAt(seed, seed.company.id, clock.now(), (context) => dispatchEvents(context, eventIds));
  }
}
