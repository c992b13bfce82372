import { randomUUID } from 'node:crypto';
import { addTestMember, createTestCompany } from './company.factory.ts';

const STATUS_PATHS = {
  new: [],
  in_progress: ['in_progress'],
  waiting: ['in_progress', 'waiting'],
  resolved: ['resolved'],
  closed: ['resolved', 'closed'],
};

export async function listTestCategories(member) {
  return (await member.client.get('/ticket-categories')).body.items;
}

export async function buildNewTicket(member, overrides = {}) {
  const [category] = await listTestCategories(member);
  return {
    id: randomUUID(),
    title: 'Card reader is offline',
    description: 'It shows no connection.',
    categoryId: category.id,
    priority: 'normal',
    ...overrides,
  };
}

export async function postTestTicket(member, overrides = {}) {
  return member.client.post('/tickets', await buildNewTicket(member, overrides));
}

export async function createTestTicket(member, overrides = {}) {
  const { body: ticket } = await postTestTicket(member, overrides);
  return { ...ticket, path: `/tickets/${ticket.id}` };
}

export async function getTestTicket(member, ticket) {
  return (await member.client.get(ticket.path)).body;
}

export function postTestComment(member, ticket, overrides = {}) {
  const comment = { id: randomUUID(), visibility: 'public', body: 'I am on my way.', ...overrides };
  return member.client.post(`${ticket.path}/comments`, comment);
}

export async function listTicketIds(member, query = '') {
  return (await member.client.get(`/tickets?${query}`)).body.items.map(({ id }) => id);
}

/** Takes a new ticket to `status` through allowed transitions. */
export async function advanceTestTicket(manager, ticket, status) {
  for (const nextStatus of STATUS_PATHS[status]) await manager.client.patch(ticket.path, { status: nextStatus });
}

/** A ticket whose raiser and assignee both have the role `member`. */
export async function createTicketScenario({ status = 'new', ...overrides } = {}) {
  const company = await createTestCompany();
  const { manager, member: raiser } = company;
  const assignee = await addTestMember(company, { role: 'member' });
  const ticket = await createTestTicket(raiser, overrides);
  await manager.client.patch(ticket.path, { assigneeId: assignee.id });
  await advanceTestTicket(manager, ticket, status);
  return { company, manager, raiser, assignee, ticket };
}
