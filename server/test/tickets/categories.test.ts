import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestTicket, getTestTicket, listTestCategories, postTestTicket } from '../factories/ticket.factory.ts';

function postCategory(member, overrides = {}) {
  const values = { id: randomUUID(), name: 'Workshop', icon: 'hammer', descriptionHint: '', defaultAssigneeId: null };
  return member.client.post('/ticket-categories', { ...values, ...overrides });
}

describe('ticket categories', () => {
  it.each([
    ['GB', ['IT', 'Facilities', 'People', 'Other']],
    ['MX', ['Informática', 'Edificio', 'Personal', 'Otros']],
  ])('gives a new company in %s the defaults %j', async (country, expected) => {
    const { member } = await createTestCompany({ country });

    expect((await listTestCategories(member)).map(({ name }) => name)).toEqual(expected);
  });

  it('assigns a new ticket to the default assignee', async () => {
    const { manager, member, agent } = await createTestCompany();
    const { body: category } = await postCategory(manager, { defaultAssigneeId: agent.id });

    expect((await createTestTicket(member, { categoryId: category.id })).assigneeId).toBe(agent.id);
  });

  it('leaves a new ticket unassigned when the default assignee is disabled', async () => {
    const { admin, member, agent } = await createTestCompany();
    const { body: category } = await postCategory(admin, { defaultAssigneeId: agent.id });
    await admin.client.patch(`/members/${agent.id}`, { status: 'disabled' });

    expect((await createTestTicket(member, { categoryId: category.id })).assigneeId).toBeNull();
  });

  it('refuses a name that differs from another only in case', async () => {
    const { manager } = await createTestCompany();

    expect((await postCategory(manager, { name: 'it' })).body.code).toBe('ticket_category_name_conflict');
  });

  it('refuses a disabled default assignee', async () => {
    const { admin, agent } = await createTestCompany();
    await admin.client.patch(`/members/${agent.id}`, { status: 'disabled' });

    expect((await postCategory(admin, { defaultAssigneeId: agent.id })).body.code).toBe('assignee_unavailable');
  });

  it('keeps at most 24', async () => {
    const { manager } = await createTestCompany();

    for (let index = 0; index < 24; index += 1) await postCategory(manager, { name: `Category ${index}` });

    expect(await listTestCategories(manager)).toHaveLength(24);
  });

  it('keeps a deleted category on its tickets', async () => {
    const { manager, member } = await createTestCompany();
    const ticket = await createTestTicket(member);

    await manager.client.delete(`/ticket-categories/${ticket.categoryId}`);

    expect((await getTestTicket(member, ticket)).category).toBe('IT');
  });

  it('refuses a deleted category for a new ticket', async () => {
    const { manager, member } = await createTestCompany();
    const [{ id: categoryId }] = await listTestCategories(member);
    await manager.client.delete(`/ticket-categories/${categoryId}`);

    expect((await postTestTicket(member, { categoryId })).status).toBe(404);
  });

  it('keeps one category when all are deleted at once', async () => {
    const { manager } = await createTestCompany();
    const categories = await listTestCategories(manager);

    await Promise.all(categories.map(({ id }) => manager.client.delete(`/ticket-categories/${id}`)));

    expect(await listTestCategories(manager)).toHaveLength(1);
  });
});
