import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import type { Context } from '../../src/infrastructure/context.ts';
import type { Automation, Rule } from '../../src/modules/automations/automations.schemas.ts';
import {
  createAutomation,
  lockAutomations,
  updateAutomation,
} from '../../src/modules/automations/automations.service.ts';
import { buildTemplateRule } from '../../src/modules/automations/definitions/template.ts';
import { selectCategories } from '../../src/modules/ticket-categories/ticket-categories.repository.ts';
import { type SampleAutomations, seedConversationRuns, seedEscalationRuns } from './automation-runs.seed.ts';
import { runAsSystemAt, type Seed } from './seed-context.ts';

function createFromTemplate(context: Context, templateKey: string, overrides: Partial<Rule> = {}): Promise<Automation> {
  const template = context.automationRegistry.templates.find(({ key }) => key === templateKey);
  if (!template) throw new Error(`No automation template has the key "${templateKey}".`);
  return createAutomation(context, { ...buildTemplateRule(template, 'en'), ...overrides, id: randomUUID() });
}

async function replaceAutomations({ teams, members }: Seed, context: Context): Promise<SampleAutomations> {
  await lockAutomations(context);
  await context.database.deleteFrom('automations').where('companyId', '=', context.companyId).execute();
  const categories = (await selectCategories(context)).filter(({ name }) => ['IT', 'Facilities'].includes(name));

  // A new visitor is a lead, so their conversation stays under Unassigned.
  const distribution = await createFromTemplate(context, 'distribute_new_conversations', {
    conditions: [
      { type: 'contact.stage', operator: 'is', value: ['customer'] },
      { type: 'conversation.assignee', operator: 'is_not_set' },
    ],
    actions: [{ type: 'conversation.assign_in_team', params: { teamId: teams.Sales.id, strategy: 'least_open' } }],
  });
  const leadFollowUp = await createFromTemplate(context, 'follow_up_inactive_leads');
  const escalation = await createFromTemplate(context, 'escalate_urgent_tickets', {
    conditions: [
      { type: 'ticket.priority', operator: 'is', value: ['urgent'] },
      { type: 'ticket.category', operator: 'is', value: categories.map(({ id }) => id) },
    ],
    actions: [
      { type: 'ticket.assign', params: { memberId: members.sam.id } },
      { type: 'ticket.notify', params: { recipients: ['managers'] } },
    ],
  });
  const afterHoursReply = await createFromTemplate(context, 'after_hours_reply');

  for (const { id } of [distribution, leadFollowUp, escalation]) await updateAutomation(context, id, { enabled: true });
  return { distribution, leadFollowUp, afterHoursReply };
}

/** Must follow the steps that create conversations and tickets, which the automations would otherwise change. */
export async function seedAutomations(seed: Seed): Promise<void> {
  const enabledAt = subDays(seed.runtime.clock.now(), 1);
  const automations = await runAsSystemAt(seed, seed.company.id, enabledAt, (context) =>
    replaceAutomations(seed, context),
  );
  await seedConversationRuns(seed, automations);
  await seedEscalationRuns(seed);
}
