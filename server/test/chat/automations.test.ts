import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildRule, buildStep, createTestAutomation, listDryRunResults } from '../factories/automation.factory.ts';
import { createTestGroup, listTestChatMessages } from '../factories/chat.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

let company, manager, member, group;

beforeEach(async () => {
  company = await createTestCompany();
  manager = company.manager;
  member = await addTestMember(company, { name: `Rosa ${randomUUID()}` });
  group = await createTestGroup(manager, [member, company.agent]);
});

async function getLatestMessage() {
  await runDueJobs();
  return (await listTestChatMessages(manager, group))[0];
}

describe('the action that posts to a group', () => {
  function buildPostingRule() {
    return {
      name: 'Announce leads',
      trigger: buildStep('conversation.created'),
      actions: [buildStep('chat.post', { threadId: group.id, body: 'New lead: {{contact.name}}' })],
    };
  }

  it('posts under the name of the automation', async () => {
    await createTestAutomation(company, buildPostingRule());

    await createTestConversation(company);

    expect(await getLatestMessage()).toMatchObject({
      body: 'New lead: Tom Becker',
      authorId: null,
      authorName: 'Announce leads',
    });
  });

  it('posts nothing in a dry run', async () => {
    await createTestConversation(company);

    expect(await listDryRunResults(company, buildPostingRule())).toHaveLength(1);
    expect((await getLatestMessage()).type).toBe('activity');
  });

  it('loses its text when the contact is erased', async () => {
    await createTestAutomation(company, buildPostingRule());
    const { contactId } = await createTestConversation(company);
    await runDueJobs();

    await company.admin.client.post(`/contacts/${contactId}/erase`);

    expect(await getLatestMessage()).toMatchObject({ type: 'text', body: '' });
  });

  it('does not offer a group to an admin who is not in it', async () => {
    const response = await company.admin.client.get('/automations/catalogue');

    expect(response.text).not.toContain('Showroom team');
  });

  it("hides the name of a rule's group from an admin who is not in it", async () => {
    await createTestAutomation(company, buildPostingRule());

    const { optionSources } = (await company.admin.client.get('/automations/catalogue')).body;

    expect(optionSources.find(({ name }) => name === 'chat_groups').options).toEqual([
      { value: group.id, label: { en: 'a private group', es: 'un grupo privado' }, isUnavailable: true },
    ]);
  });

  it('reports no problem with the rule to an admin who is not in the group', async () => {
    const { id } = await createTestAutomation(company, buildPostingRule());

    const { items } = (await company.admin.client.get('/automations')).body;

    expect(items.find((automation) => automation.id === id).problems).toEqual([]);
  });

  it('refuses a new rule from an admin who is not in the group', async () => {
    const rule = { id: randomUUID(), ...buildRule(buildPostingRule()) };

    const response = await company.admin.client.post('/automations', rule);

    expect(response.body.code).toBe('chat_membership_required');
  });

  it('refuses an edit from an admin who is not in the group', async () => {
    const { path } = await createTestAutomation(company, buildPostingRule());

    const response = await company.admin.client.put(path, buildRule({ ...buildPostingRule(), name: 'Renamed' }));

    expect(response.body.code).toBe('chat_membership_required');
  });
});
