import { randomUUID } from 'node:crypto';
import { addMinutes, sub } from 'date-fns';
import type { Context, RequestContext } from '../../src/infrastructure/context.ts';
import { updateSlaPolicies } from '../../src/modules/sla-policies/sla-policies.service.ts';
import type {
  TicketCategory,
  TicketCategoryValues,
} from '../../src/modules/ticket-categories/ticket-categories.schemas.ts';
import { createTicketCategory } from '../../src/modules/ticket-categories/ticket-categories.service.ts';
import { createTicketComment } from '../../src/modules/ticket-comments/ticket-comments.service.ts';
import { assignTicket } from '../../src/modules/tickets/ticket-assignment.service.ts';
import { createTicket } from '../../src/modules/tickets/ticket-creation.service.ts';
import { rateTicket } from '../../src/modules/tickets/ticket-outcome.service.ts';
import { setTicketStatus } from '../../src/modules/tickets/ticket-status.service.ts';
import { getTicketForUpdate } from '../../src/modules/tickets/tickets.service.ts';
import { runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';
import { seedSamples } from './seed-samples.ts';
import { SAMPLE_TICKETS, type SampleTicket, type SampleTicketStep } from './tickets.data.ts';

type SeedCategories = Record<SampleTicket['category'], TicketCategory>;

const SAMPLE_POLICIES = {
  low: { firstResponseTargetMinutes: 8 * 60, resolutionTargetMinutes: 168 * 60 },
  normal: { firstResponseTargetMinutes: 4 * 60, resolutionTargetMinutes: 72 * 60 },
  high: { firstResponseTargetMinutes: 60, resolutionTargetMinutes: 24 * 60 },
  urgent: { firstResponseTargetMinutes: 15, resolutionTargetMinutes: 4 * 60 },
};

async function replaceCategories(seed: Seed, context: Context): Promise<SeedCategories> {
  function createCategory(
    name: string,
    icon: TicketCategoryValues['icon'],
    descriptionHint: string,
    defaultAssigneeId: string | null = null,
  ): Promise<TicketCategory> {
    return createTicketCategory(context, { id: randomUUID(), name, icon, descriptionHint, defaultAssigneeId });
  }

  await context.database.deleteFrom('ticketCategories').where('companyId', '=', context.companyId).execute();
  return {
    IT: await createCategory('IT', 'laptop', 'Which device or program is it, and what have you tried?'),
    Workshop: await createCategory('Workshop', 'hammer', 'Name the order or the machine.', seed.members.daniel.id),
    Facilities: await createCategory('Facilities', 'business', 'Where is the problem, and is anyone at risk?'),
    People: await createCategory('People', 'people', 'Include any dates that matter.'),
  };
}

async function setLastTicketNumber({ database, companyId }: Context, lastNumber: number): Promise<void> {
  await database
    .insertInto('ticketCounters')
    .values({ companyId, lastNumber })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ lastNumber }))
    .execute();
}

async function applyStep(seed: Seed, context: RequestContext, ticketId: string, step: SampleTicketStep): Promise<void> {
  const { assignee, comment, note, status, rating } = step;
  if (assignee) await assignTicket(context, await getTicketForUpdate(context, ticketId), seed.members[assignee].id);
  if (comment) await createTicketComment(context, ticketId, { id: randomUUID(), visibility: 'public', body: comment });
  if (note) await createTicketComment(context, ticketId, { id: randomUUID(), visibility: 'internal', body: note });
  if (status) await setTicketStatus(context, await getTicketForUpdate(context, ticketId), status);
  if (rating) await rateTicket(context, ticketId, rating);
}

async function seedTicket(seed: Seed, categories: SeedCategories, sample: SampleTicket): Promise<void> {
  const { title, description, priority, customer, steps = [] } = sample;
  const id = randomUUID();
  const createdAt = sub(seed.runtime.clock.now(), sample.age);
  const link = customer && {
    conversationId: seed.conversationIds.get(customer.contactName),
    excerpt: customer.excerpt,
  };

  await runAsMemberAt(seed, seed.members[sample.raiser], createdAt, async (context) => {
    await setLastTicketNumber(context, sample.number - 1);
    await createTicket(context, { id, title, description, priority, link, categoryId: categories[sample.category].id });
  });
  for (const step of steps) {
    const time = addMinutes(createdAt, step.delayMinutes);
    await runAsMemberAt(seed, seed.members[step.actor], time, (context) => applyStep(seed, context, id, step));
  }
}

export async function seedTickets(seed: Seed): Promise<void> {
  const now = seed.runtime.clock.now();
  const categories = await runAsSystemAt(seed, seed.company.id, now, async (context) => {
    await updateSlaPolicies(context, SAMPLE_POLICIES);
    return replaceCategories(seed, context);
  });
  await seedSamples(SAMPLE_TICKETS, (sample) => seedTicket(seed, categories, sample));

  const lastNumber = Math.max(...SAMPLE_TICKETS.map(({ number }) => number));
  await runAsSystemAt(seed, seed.company.id, now, (context) => setLastTicketNumber(context, lastNumber));
}
