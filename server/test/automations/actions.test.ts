import { beforeEach, describe, expect, it } from 'vitest';
import { buildStep, createTestAutomation, createTestTeam, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { advanceTestTicket, createTestTicket, listTestCategories } from '../factories/ticket.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

const FOLLOW_UP = { dueAt: '2027-01-15T09:00:00.000Z', isConditional: false };

let company, agent;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
});

async function getRecord(path) {
  await runDueJobs();
  return (await company.manager.client.get(path)).body;
}

/** The automation runs its actions on each new record of the first action's type. */
function createCreationRule(...actions) {
  const trigger = buildStep(`${actions[0].type.split('.')[0]}.created`);
  return createTestAutomation(company, { name: 'Triage', trigger, actions });
}

/** A person makes `changes` before the automation runs. */
async function getNewConversation(changes = undefined) {
  const { path } = await createTestConversation(company);
  if (changes) await agent.client.patch(path, changes);
  return getRecord(path);
}

describe('conversation actions', () => {
  it('assigns a member', async () => {
    await createCreationRule(buildStep('conversation.assign', { memberId: agent.id }));

    expect((await getNewConversation()).assigneeId).toBe(agent.id);
  });

  it("names the automation in the conversation's activity", async () => {
    await createCreationRule(buildStep('conversation.assign', { memberId: agent.id }));
    const { path } = await createTestConversation(company);

    expect((await getRecord(`${path}/activity`)).items).toMatchObject([
      { actorType: 'automation', actorName: 'Triage' },
    ]);
  });

  it("assigns the contact's owner", async () => {
    const actions = [buildStep('contact.set_owner', { ownerId: agent.id }), buildStep('conversation.assign_to_owner')];
    await createTestAutomation(company, { actions });

    expect((await getNewConversation()).assigneeId).toBe(agent.id);
  });

  it("takes turns among a team's agents", async () => {
    const { id: teamId } = await createTestTeam(company, [agent, company.manager, company.member]);
    await createCreationRule(buildStep('conversation.assign_in_team', { teamId, strategy: 'round_robin' }));

    const assigneeIds = [];
    while (assigneeIds.length < 3) assigneeIds.push((await getNewConversation()).assigneeId);

    expect(assigneeIds).toEqual([company.manager.id, agent.id, company.manager.id]);
  });

  it('picks the agent with the fewest open conversations', async () => {
    for (const { id } of [company.admin, company.manager]) await getNewConversation({ assigneeId: id });
    await createCreationRule(buildStep('conversation.assign_in_team', { teamId: 'any', strategy: 'least_open' }));

    expect((await getNewConversation()).assigneeId).toBe(agent.id);
  });

  it('keeps an assignee who is in the team', async () => {
    await createCreationRule(buildStep('conversation.assign_in_team', { teamId: 'any', strategy: 'round_robin' }));

    expect((await getNewConversation({ assigneeId: agent.id })).assigneeId).toBe(agent.id);
  });

  it('unassigns', async () => {
    await createCreationRule(buildStep('conversation.unassign'));

    expect((await getNewConversation({ assigneeId: agent.id })).assigneeId).toBeNull();
  });

  it('adds a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(buildStep('conversation.add_tag', { tagId }));

    expect((await getNewConversation()).tagIds).toEqual([tagId]);
  });

  it('removes a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(buildStep('conversation.remove_tag', { tagId }));

    expect((await getNewConversation({ addTagIds: [tagId] })).tagIds).toEqual([]);
  });

  it('closes', async () => {
    await createCreationRule(buildStep('conversation.set_status', { status: 'closed' }));

    expect((await getNewConversation()).status).toBe('closed');
  });

  it('does not close a conversation with a pending follow-up', async () => {
    await createCreationRule(buildStep('conversation.set_status', { status: 'closed' }));

    expect((await getNewConversation({ followUp: FOLLOW_UP })).status).toBe('open');
  });

  it('snoozes', async () => {
    await createCreationRule(buildStep('conversation.snooze', { minutes: 60 }));

    expect(await getNewConversation()).toMatchObject({ status: 'snoozed', followUpAt: '2027-01-12T10:00:00.000Z' });
  });

  it('sets a follow-up', async () => {
    await createCreationRule(buildStep('conversation.set_follow_up', { minutes: 60 }));

    expect((await getNewConversation()).followUpAt).toBe('2027-01-12T10:00:00.000Z');
  });

  it("keeps a person's pending follow-up", async () => {
    await createCreationRule(buildStep('conversation.set_follow_up', { minutes: 60 }));

    expect((await getNewConversation({ followUp: FOLLOW_UP })).followUpAt).toBe(FOLLOW_UP.dueAt);
  });

  it('adds a note', async () => {
    await createCreationRule(buildStep('conversation.add_note', { body: 'Call {{contact.name}}.' }));
    const { id } = await createTestConversation(company);

    expect((await getRecord(`/notes?conversationId=${id}`)).items).toMatchObject([{ body: 'Call Tom Becker.' }]);
  });

  it("names the automation as a note's author", async () => {
    await createCreationRule(buildStep('conversation.add_note', { body: 'Call back.' }));
    const { id } = await createTestConversation(company);

    expect((await getRecord(`/notes?conversationId=${id}`)).items).toMatchObject([{ authorName: 'Triage' }]);
  });

  it('notifies the assignee', async () => {
    await createCreationRule(buildStep('conversation.notify', { recipients: ['assignee'], message: 'Be quick.' }));

    const { id } = await getNewConversation({ assigneeId: agent.id });

    expect(await listNotifications(agent, 'automation_conversation')).toMatchObject([
      { entityId: id, preview: 'Be quick.' },
    ]);
  });
});

describe('contact actions', () => {
  async function getNewContact() {
    return getRecord((await createTestContact(company)).path);
  }

  it('sets the stage', async () => {
    await createCreationRule(buildStep('contact.set_stage', { stage: 'customer' }));

    expect((await getNewContact()).stage).toBe('customer');
  });

  it("names the automation in the contact's timeline", async () => {
    await createCreationRule(buildStep('contact.set_stage', { stage: 'customer' }));
    const { path } = await createTestContact(company);

    expect((await getRecord(`${path}/timeline`)).items).toContainEqual(
      expect.objectContaining({ action: 'stage_changed', actorType: 'automation', actorName: 'Triage' }),
    );
  });

  it('sets the owner', async () => {
    await createCreationRule(buildStep('contact.set_owner', { ownerId: company.manager.id }));

    expect((await getNewContact()).ownerId).toBe(company.manager.id);
  });

  it('adds a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(buildStep('contact.add_tag', { tagId }));

    expect((await getNewContact()).tagIds).toEqual([tagId]);
  });

  it('removes a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(buildStep('contact.remove_tag', { tagId }));
    const { path } = await createTestContact(company);

    await agent.client.patch(`${path}/tags`, { addTagIds: [tagId] });

    expect((await getRecord(path)).tagIds).toEqual([]);
  });

  it('adds a note', async () => {
    await createCreationRule(buildStep('contact.add_note', { body: 'Send the catalogue.' }));
    const { id } = await createTestContact(company);

    expect((await getRecord(`/notes?contactId=${id}`)).items).toMatchObject([{ body: 'Send the catalogue.' }]);
  });

  it("notifies a chosen member under the automation's name", async () => {
    await createCreationRule(buildStep('contact.notify', { recipients: [agent.id] }));

    await getNewContact();

    expect(await listNotifications(agent, 'automation_contact')).toMatchObject([{ preview: 'Triage' }]);
  });
});

describe('ticket actions', () => {
  async function getNewTicket(changes = undefined) {
    const { path } = await createTestTicket(company.member);
    if (changes) await company.manager.client.patch(path, changes);
    return getRecord(path);
  }

  it.each([
    ['ticket.set_priority', { priority: 'urgent' }],
    ['ticket.set_status', { status: 'in_progress' }],
  ])('%s applies %j', async (type, params) => {
    await createCreationRule(buildStep(type, params));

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
    await createCreationRule(buildStep('ticket.assign', { memberId: agent.id }));

    expect((await getNewTicket()).assigneeId).toBe(agent.id);
  });

  it("picks the team's member with the fewest open tickets", async () => {
    const { id: teamId } = await createTestTeam(company, [company.admin, company.member]);
    await getNewTicket({ assigneeId: company.admin.id });
    await createCreationRule(buildStep('ticket.assign_in_team', { teamId, strategy: 'least_open' }));

    expect((await getNewTicket()).assigneeId).toBe(company.member.id);
  });

  it('unassigns', async () => {
    await createCreationRule(buildStep('ticket.unassign'));

    expect((await getNewTicket({ assigneeId: agent.id })).assigneeId).toBeNull();
  });

  it('skips a status that the transition table refuses', async () => {
    await createCreationRule(buildStep('ticket.set_status', { status: 'waiting' }));

    await createTestTicket(company.member);

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it('skips a closed ticket', async () => {
    await createCreationRule(buildStep('ticket.set_priority', { priority: 'urgent' }));

    await advanceTestTicket(company.manager, await createTestTicket(company.member), 'closed');

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it('comments', async () => {
    const body = 'Thanks, {{raiser.firstName}}. This is number {{request.number}}.';
    await createCreationRule(buildStep('ticket.add_comment', { visibility: 'public', body }));
    const { path } = await createTestTicket(company.member);

    const { items } = await getRecord(`${path}/comments?visibility=public`);

    expect(items).toMatchObject([{ body: 'Thanks, Jonas. This is number 1.', authorId: null }]);
  });

  it("names the automation as a comment's author", async () => {
    await createCreationRule(buildStep('ticket.add_comment', { visibility: 'public', body: 'We are on it.' }));
    const { path } = await createTestTicket(company.member);

    expect((await getRecord(`${path}/comments?visibility=public`)).items).toMatchObject([{ authorName: 'Triage' }]);
  });

  it('notifies only members who may see the ticket', async () => {
    await createCreationRule(buildStep('ticket.notify', { recipients: ['raiser', agent.id] }));

    await getNewTicket();

    expect(await listNotifications(company.member, 'automation_ticket')).toHaveLength(1);
    expect(await listNotifications(agent, 'automation_ticket')).toEqual([]);
  });

  it("creates a ticket that holds the customer's details only in its link", async () => {
    const [{ id: categoryId }] = await listTestCategories(agent);
    const params = { title: 'Complaint', categoryId, priority: 'high', details: 'From {{contact.name}}' };
    await createTestAutomation(company, { actions: [buildStep('ticket.create', params)] });
    await createTestConversation(company);

    const [{ id }] = (await getRecord('/tickets')).items;

    expect(await getRecord(`/tickets/${id}`)).toMatchObject({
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

    const [{ id }] = (await getRecord('/tickets')).items;

    expect(await getRecord(`/tickets/${id}`)).toMatchObject({ raisedBy: null, raiserName: 'Escalate complaints' });
  });
});

it('notifies managers on a schedule', async () => {
  await createTestAutomation(company, {
    name: 'Lock up',
    trigger: buildStep('schedule.daily', { minuteOfDay: 18 * 60 }),
    actions: [buildStep('company.notify', { recipients: ['managers'] })],
  });

  await listRunsAfter(company, { hours: 9 });

  expect(await listNotifications(company.manager, 'automation_reminder')).toMatchObject([{ subject: 'Lock up' }]);
});
