import { beforeEach, describe, expect, it } from 'vitest';
import { buildStep, createTestAutomation, createTestTeam, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { advanceTestTicket, createTestTicket, listTestCategories } from '../factories/ticket.factory.ts';
import { createCreationRule, getRecord } from './action-scenario.ts';

let company, agent;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
});

describe('ticket actions', () => {
  async function getNewTicket(changes = undefined) {
    const { path } = await createTestTicket(company.member);
    if (changes) await company.manager.client.patch(path, changes);
    return getRecord(company, path);
  }

  it.each([
    ['ticket.set_priority', { priority: 'urgent' }],
    ['ticket.set_status', { status: 'in_progress' }],
  ])('%s applies %j', async (type, params) => {
    await createCreationRule(company, buildStep(type, params));

    expect(await getNewTicket()).toMatchObject(params);
  });

  it('moves a ticket from one category to another', async () => {
    const [firstCategory, secondCategory] = await listTestCategories(agent);
    await createTestAutomation(company, {
      trigger: buildStep('ticket.created'),
      conditions: [{ type: 'ticket.category', operator: 'is', value: [firstCategory.id] }],
      actions: [buildStep('ticket.set_category', { categoryId: secondCategory.id })],
    });

    expect((await getNewTicket()).categoryId).toBe(secondCategory.id);
  });

  it('assigns a member', async () => {
    await createCreationRule(company, buildStep('ticket.assign', { memberId: agent.id }));

    expect((await getNewTicket()).assigneeId).toBe(agent.id);
  });

  it("picks the team's member with the fewest open tickets", async () => {
    const { id: teamId } = await createTestTeam(company, [company.admin, company.member]);
    await getNewTicket({ assigneeId: company.admin.id });
    await createCreationRule(company, buildStep('ticket.assign_in_team', { teamId, strategy: 'least_open' }));

    expect((await getNewTicket()).assigneeId).toBe(company.member.id);
  });

  it('unassigns', async () => {
    await createCreationRule(company, buildStep('ticket.unassign'));

    expect((await getNewTicket({ assigneeId: agent.id })).assigneeId).toBeNull();
  });

  it('skips a status that the transition table refuses', async () => {
    await createCreationRule(company, buildStep('ticket.set_status', { status: 'waiting' }));

    await createTestTicket(company.member);

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it('skips a closed ticket', async () => {
    await createCreationRule(company, buildStep('ticket.set_priority', { priority: 'urgent' }));

    await advanceTestTicket(company.manager, await createTestTicket(company.member), 'closed');

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it('comments', async () => {
    const body = 'Thanks, {{raiser.firstName}}. This is number {{request.number}}.';
    await createCreationRule(company, buildStep('ticket.add_comment', { visibility: 'public', body }));
    const { path } = await createTestTicket(company.member);

    const { items } = await getRecord(company, `${path}/comments?visibility=public`);

    expect(items).toMatchObject([{ body: 'Thanks, Jonas. This is number 1.', authorId: null }]);
  });

  it("names the automation as a comment's author", async () => {
    await createCreationRule(company, buildStep('ticket.add_comment', { visibility: 'public', body: 'We are on it.' }));
    const { path } = await createTestTicket(company.member);

    expect((await getRecord(company, `${path}/comments?visibility=public`)).items).toMatchObject([
      { authorName: 'Triage' },
    ]);
  });

  it('notifies only members who may see the ticket', async () => {
    await createCreationRule(company, buildStep('ticket.notify', { recipients: ['raiser', agent.id] }));

    await getNewTicket();

    expect(await listNotifications(company.member, 'automation_ticket')).toHaveLength(1);
    expect(await listNotifications(agent, 'automation_ticket')).toEqual([]);
  });

  it("creates a ticket that holds the customer's details only in its link", async () => {
    const [{ id: categoryId }] = await listTestCategories(agent);
    const params = { title: 'Complaint', categoryId, priority: 'high', details: 'From {{contact.name}}' };
    await createTestAutomation(company, { actions: [buildStep('ticket.create', params)] });
    await createTestConversation(company);

    const [{ id }] = (await getRecord(company, '/tickets')).items;

    expect(await getRecord(company, `/tickets/${id}`)).toMatchObject({
      title: 'Complaint',
      priority: 'high',
      description: '',
      link: { excerpt: 'From Tom Becker' },
    });
  });

  it('names the automation as the raiser of a ticket that it creates', async () => {
    const [{ id: categoryId }] = await listTestCategories(agent);
    const actions = [buildStep('ticket.create', { title: 'Complaint', categoryId, priority: 'high' })];
    await createTestAutomation(company, { name: 'Escalate complaints', actions });
    await createTestConversation(company);

    const [{ id }] = (await getRecord(company, '/tickets')).items;

    expect(await getRecord(company, `/tickets/${id}`)).toMatchObject({
      raisedBy: null,
      raiserName: 'Escalate complaints',
    });
  });
});
