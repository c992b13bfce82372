import { beforeEach, describe, expect, it } from 'vitest';
import { buildStep, createTestAutomation, createTestTeam, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { editTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { createCreationRule, getRecord } from './action-scenario.ts';

const FOLLOW_UP = { dueAt: '2027-01-15T09:00:00.000Z', isConditional: false };

let company, agent;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
});

/** A person makes `changes` before the automation runs. */
async function getNewConversation(changes = undefined) {
  const { path } = await createTestConversation(company);
  if (changes) await agent.client.patch(path, changes);
  return getRecord(company, path);
}

describe('conversation actions', () => {
  it('assigns a member', async () => {
    await createCreationRule(company, buildStep('conversation.assign', { memberId: agent.id }));

    expect((await getNewConversation()).assigneeId).toBe(agent.id);
  });

  it("names the automation in the conversation's activity", async () => {
    await createCreationRule(company, buildStep('conversation.assign', { memberId: agent.id }));
    const { path } = await createTestConversation(company);

    expect((await getRecord(company, `${path}/activity`)).items).toMatchObject([
      { actorType: 'automation', actorName: 'Triage' },
    ]);
  });

  it("assigns the contact's owner", async () => {
    const actions = [buildStep('contact.set_owner', { ownerId: agent.id }), buildStep('conversation.assign_to_owner')];
    await createTestAutomation(company, { actions });

    expect((await getNewConversation()).assigneeId).toBe(agent.id);
  });

  it('skips an owner who has lost inbox access', async () => {
    await createCreationRule(company, buildStep('conversation.assign_to_owner'));
    const { contactId } = await createTestConversation(company);
    await editTestContact(company, contactId, { ownerId: agent.id });

    await company.admin.client.patch(`/members/${agent.id}`, { role: 'member' });

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it("takes turns among a team's agents", async () => {
    const { id: teamId } = await createTestTeam(company, [agent, company.manager, company.member]);
    await createCreationRule(company, buildStep('conversation.assign_in_team', { teamId, strategy: 'round_robin' }));

    const assigneeIds = [];
    while (assigneeIds.length < 3) assigneeIds.push((await getNewConversation()).assigneeId);

    expect(assigneeIds).toEqual([company.manager.id, agent.id, company.manager.id]);
  });

  it('picks the agent with the fewest open conversations', async () => {
    for (const { id } of [company.admin, company.manager]) await getNewConversation({ assigneeId: id });
    await createCreationRule(
      company,
      buildStep('conversation.assign_in_team', { teamId: 'any', strategy: 'least_open' }),
    );

    expect((await getNewConversation()).assigneeId).toBe(agent.id);
  });

  it('keeps an assignee who is in the team', async () => {
    await createCreationRule(
      company,
      buildStep('conversation.assign_in_team', { teamId: 'any', strategy: 'round_robin' }),
    );

    expect((await getNewConversation({ assigneeId: agent.id })).assigneeId).toBe(agent.id);
  });

  it('unassigns', async () => {
    await createCreationRule(company, buildStep('conversation.unassign'));

    expect((await getNewConversation({ assigneeId: agent.id })).assigneeId).toBeNull();
  });

  it('adds a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(company, buildStep('conversation.add_tag', { tagId }));

    expect((await getNewConversation()).tagIds).toEqual([tagId]);
  });

  it('removes a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(company, buildStep('conversation.remove_tag', { tagId }));

    expect((await getNewConversation({ addTagIds: [tagId] })).tagIds).toEqual([]);
  });

  it('closes', async () => {
    await createCreationRule(company, buildStep('conversation.set_status', { status: 'closed' }));

    expect((await getNewConversation()).status).toBe('closed');
  });

  it('does not close a conversation with a pending follow-up', async () => {
    await createCreationRule(company, buildStep('conversation.set_status', { status: 'closed' }));

    expect((await getNewConversation({ followUp: FOLLOW_UP })).status).toBe('open');
  });

  it('does not close a conversation with a due follow-up', async () => {
    await createCreationRule(company, buildStep('conversation.set_status', { status: 'closed' }));

    const conversation = await getNewConversation({ followUp: { ...FOLLOW_UP, dueAt: '2027-01-12T08:00:00.000Z' } });

    expect(conversation.status).toBe('open');
  });

  it('snoozes', async () => {
    await createCreationRule(company, buildStep('conversation.snooze', { minutes: 60 }));

    expect(await getNewConversation()).toMatchObject({ status: 'snoozed', followUpAt: '2027-01-12T10:00:00.000Z' });
  });

  it('sets a follow-up', async () => {
    await createCreationRule(company, buildStep('conversation.set_follow_up', { minutes: 60 }));

    expect((await getNewConversation()).followUpAt).toBe('2027-01-12T10:00:00.000Z');
  });

  it("keeps a person's pending follow-up", async () => {
    await createCreationRule(company, buildStep('conversation.set_follow_up', { minutes: 60 }));

    expect((await getNewConversation({ followUp: FOLLOW_UP })).followUpAt).toBe(FOLLOW_UP.dueAt);
  });

  it("snoozes until a person's pending follow-up", async () => {
    await createCreationRule(company, buildStep('conversation.snooze', { minutes: 60 }));

    const conversation = await getNewConversation({ followUp: FOLLOW_UP });

    expect(conversation).toMatchObject({ status: 'snoozed', followUpAt: FOLLOW_UP.dueAt });
  });

  it.each(['conversation.snooze', 'conversation.set_follow_up'])('%s leaves a conversation closed', async (type) => {
    await createCreationRule(company, buildStep(type, { minutes: 60 }));

    expect(await getNewConversation({ status: 'closed' })).toMatchObject({ status: 'closed', followUpAt: null });
  });

  it('skips a note whose only variable has no value', async () => {
    await createCreationRule(company, buildStep('conversation.add_note', { body: '{{contact.company}}' }));

    await createTestConversation(company);

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it('adds a note', async () => {
    await createCreationRule(company, buildStep('conversation.add_note', { body: 'Call {{contact.name}}.' }));
    const { id } = await createTestConversation(company);

    expect((await getRecord(company, `/notes?conversationId=${id}`)).items).toMatchObject([
      { body: 'Call Tom Becker.' },
    ]);
  });

  it("names the automation as a note's author", async () => {
    await createCreationRule(company, buildStep('conversation.add_note', { body: 'Call back.' }));
    const { id } = await createTestConversation(company);

    expect((await getRecord(company, `/notes?conversationId=${id}`)).items).toMatchObject([{ authorName: 'Triage' }]);
  });

  it('notifies the assignee', async () => {
    await createCreationRule(
      company,
      buildStep('conversation.notify', { recipients: ['assignee'], message: 'Be quick.' }),
    );

    const { id } = await getNewConversation({ assigneeId: agent.id });

    expect(await listNotifications(agent, 'automation_conversation')).toMatchObject([
      { entityId: id, preview: 'Be quick.' },
    ]);
  });
});
