import { describe, expect, it } from 'vitest';
import { seedAccounts } from '../../dev/seed/accounts.seed.ts';
import { seedContent } from '../../dev/seed/seed.ts';
import { setTestAvatar } from '../factories/account.factory.ts';
import { buildStep, createTestAutomation } from '../factories/automation.factory.ts';
import { createTestCannedResponse } from '../factories/canned-response.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { countStoredObjects, uploadTestFile } from '../factories/file.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { createTestTicket, getTestTicket, listTestCategories, postTestComment } from '../factories/ticket.factory.ts';
import { deletePendingJobs, runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock, server } from '../support/test-server.ts';

/** The member's ticket, whose title reaches a comment, notifications, a run and a ticket that an automation raised. */
async function createCopiedTicket(company, title, trigger = buildStep('ticket.created')) {
  const [category] = await listTestCategories(company.manager);
  await createTestAutomation(company, {
    trigger,
    conditions: [{ type: 'ticket.text', operator: 'contains', value: 'leave' }],
    actions: [
      buildStep('ticket.create', {
        title: 'Cover {{ticket.title}}',
        categoryId: category.id,
        priority: 'low',
      }),
    ],
  });
  const ticket = await createTestTicket(company.member, { title });
  await postTestComment(company.manager, ticket, { body: `Approved: ${title}` });
  await runDueJobs();
}

describe("erasing a member's requests", () => {
  it('removes every copy of their text', async () => {
    const company = await createTestCompany();
    await createCopiedTicket(company, 'Physiotherapy leave');
    const tablesBefore = await listTablesContaining(['Physiotherapy']);

    await eraseTestMember(company, company.member);

    expect(tablesBefore.sort()).toEqual(['automation_runs', 'notifications', 'ticket_comments', 'tickets']);
    expect(await listTablesContaining(['Physiotherapy'])).toEqual([]);
  });

  it("removes a timer's copy after its run has been deleted", async () => {
    const company = await createTestCompany();
    await createCopiedTicket(company, 'Bereavement leave', buildStep('ticket.unchanged', { minutes: 5 }));
    clock.advanceTime({ minutes: 5 });
    await runDueJobs();
    await server.runtime.database.deleteFrom('automationRuns').where('companyId', '=', company.id).execute();

    await eraseTestMember(company, company.member);

    const { items } = (await company.manager.client.get('/tickets?filter=finished')).body;
    expect(items.map(({ title }) => title)).toEqual(['Deleted request', 'Deleted request']);
  });

  it('leaves a closed, empty request', async () => {
    const company = await createTestCompany();
    const ticket = await createTestTicket(company.member);

    await eraseTestMember(company, company.member);

    expect(await getTestTicket(company.manager, ticket)).toMatchObject({
      title: 'Deleted request',
      description: '',
      status: 'closed',
    });
  });

  it('keeps a request that was raised for a customer', async () => {
    const company = await createTestCompany();
    const { contactId } = await createTestConversation(company);
    const ticket = await createTestTicket(company.agent, { link: { contactId } });

    await eraseTestMember(company, company.agent);

    expect(await getTestTicket(company.manager, ticket)).toMatchObject({
      title: 'Card reader is offline',
      status: 'new',
    });
  });
});

describe("erasing a member's other records", () => {
  it('deletes their files', async () => {
    const company = await createTestCompany();
    await setTestAvatar(company.member);
    await createTestTicket(company.member, { storageKeys: [await uploadTestFile(company.member)] });

    await eraseTestMember(company, company.member);

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('keeps a reply under "Deleted member"', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation);

    await eraseTestMember(company, company.agent);

    const [reply] = (await company.manager.client.get(`${conversation.path}/messages`)).body.items;
    expect(reply).toMatchObject({ body: 'It ships today.', authorName: 'Deleted member' });
  });

  it('unassigns their open conversations', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);
    await company.manager.client.patch(conversation.path, { assigneeId: company.agent.id });

    await eraseTestMember(company, company.agent);

    expect((await company.manager.client.get(conversation.path)).body.assigneeId).toBeNull();
  });

  it("replaces their mentions without breaking a colleague's", async () => {
    const company = await createTestCompany();
    const { contactId } = await createTestConversation(company);
    await createTestNote(company.admin, { contactId, body: '@Priya Nair, @Maya Ortiz, @Priya Nair' });

    await eraseTestMember(company, company.agent);

    expect((await company.admin.client.get(`/notes?contactId=${contactId}`)).body.items).toMatchObject([
      {
        body: '@Deleted member, @Maya Ortiz, @Deleted member',
        mentions: [{ memberId: company.manager.id, start: 17, end: 28 }],
      },
    ]);
  });

  it.each([
    { isShared: false, body: 'Private wording', expectedTables: [] },
    { isShared: true, body: 'Shared wording', expectedTables: ['canned_responses'] },
  ])('leaves a saved reply with isShared $isShared in $expectedTables', async ({ expectedTables, ...values }) => {
    const company = await createTestCompany();
    await createTestCannedResponse(company.manager, values);

    await eraseTestMember(company, company.manager);

    expect(await listTablesContaining([values.body])).toEqual(expectedTables);
  });

  it('leaves no name or email in the tables of the whole sample company', async () => {
    const seed = await seedAccounts(server.runtime);
    await seedContent(seed);
    // The sample replies would be delivered to the dev entry's fake channels, which tests do not serve.
    await deletePendingJobs();
    const members = [seed.members.grace, seed.members.owen, seed.members.marek];

    for (const member of members) await eraseTestMember(seed.company, member);

    const tableNames = await listTablesContaining(members.flatMap(({ name, email }) => [name, email]));
    // The Socket.IO adapter deletes its relayed events within a minute, on a timer of its own.
    expect(tableNames.filter((tableName) => tableName !== 'socket_io_attachments')).toEqual([]);
  }, 120_000);
});
