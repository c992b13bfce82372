import { beforeEach, describe, expect, it } from 'vitest';
import { callTestTool, listHistoryTexts, postQuestion, spyOnModel } from '../factories/assistant.factory.ts';
import { createTestEvent } from '../factories/calendar-event.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function eraseContact(contact) {
  return company.admin.client.post(`${contact.path}/erase`);
}

describe('history', () => {
  it('lists messages newest first', async () => {
    await postQuestion(company.member, 'Show my requests');

    expect(await listHistoryTexts(company.member)).toEqual(['You have no open requests.', 'Show my requests']);
  });

  it('continues from a cursor', async () => {
    await postQuestion(company.member, 'Show my requests');
    const { nextCursor } = (await company.member.client.get('/assistant/messages?limit=1')).body;

    const response = await company.member.client.get(`/assistant/messages?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ text: 'Show my requests' }], nextCursor: null });
  });

  it("hides a member's messages from the admin", async () => {
    await postQuestion(company.member);

    expect(await listHistoryTexts(company.admin)).toEqual([]);
  });

  it("clears the caller's messages only", async () => {
    await postQuestion(company.member);
    await postQuestion(company.agent);

    await company.member.client.delete('/assistant/messages');

    expect(await listHistoryTexts(company.member)).toHaveLength(0);
    expect(await listHistoryTexts(company.agent)).toHaveLength(2);
  });

  it.each([
    { minutes: 60, expectedRoles: ['system', 'user', 'assistant', 'user'] },
    { minutes: 61, expectedRoles: ['system', 'user'] },
  ])('prompts with the roles $expectedRoles after $minutes minutes', async ({ minutes, expectedRoles }) => {
    await postQuestion(company.member);
    clock.advanceTime({ minutes });
    const spy = spyOnModel();

    await postQuestion(company.member, 'Hello');

    expect(spy.mock.lastCall[0].messages.map(({ role }) => role)).toEqual(expectedRoles);
  });
});

describe('history after the loss of inbox access', () => {
  beforeEach(async () => {
    await createTestContact(company, { name: 'Hiro Sato' });
    await postQuestion(company.agent, 'Show my requests');
    await postQuestion(company.agent, 'Who is Hiro?');
    await company.admin.client.patch(`/members/${company.agent.id}`, { role: 'member' });
  });

  it('lists only the exchanges without customer data', async () => {
    expect(await listHistoryTexts(company.agent)).toEqual(['You have no open requests.', 'Show my requests']);
  });

  it('prompts the model without customer data', async () => {
    const spy = spyOnModel();

    await postQuestion(company.agent, 'Repeat that');

    expect(JSON.stringify(spy.mock.lastCall[0].messages)).not.toContain('Hiro');
  });
});

describe('contact erasure', () => {
  it.each(['Who is Quill?', 'Add a note to Quill: owes a deposit', 'Say hello to Quillon Varga'])(
    'deletes the exchange "%s"',
    async (question) => {
      const contact = await createTestContact(company, { name: 'Quillon Varga' });
      await postQuestion(company.agent, question);

      await eraseContact(contact);

      expect(await listTablesContaining(['Quill'])).toEqual([]);
    },
  );

  it.each([
    ['get_schedule', { fromDate: '2027-01-12', toDate: '2027-01-12' }],
    ['propose_event', { title: 'Call Hiro Sato', date: '2027-01-14', time: '14:00' }],
  ])('deletes an exchange in which only the card of %s names the contact', async (toolName, input) => {
    const contact = await createTestContact(company, { name: 'Hiro Sato' });
    await createTestEvent(company.member, { title: 'Fitting with Hiro Sato' });
    await callTestTool(company.member, toolName, input);

    await eraseContact(contact);

    expect(await listHistoryTexts(company.member)).toEqual([]);
  });

  it('deletes the later exchanges whose prompt contained the contact', async () => {
    const contact = await createTestContact(company, { name: 'Hiro Sato' });
    for (const question of ['Show my requests', 'Who is Hiro?', 'And his phone?']) {
      await postQuestion(company.agent, question);
    }

    await eraseContact(contact);

    expect(await listHistoryTexts(company.agent)).toEqual(['You have no open requests.', 'Show my requests']);
  });

  it('stores no answer about a contact that was erased while the model was running', async () => {
    const contact = await createTestContact(company, { name: 'Hiro Sato' });
    const toolCalls = [{ id: 'call_1', name: 'find_contacts', input: { search: 'Hiro' } }];
    spyOnModel()
      .mockResolvedValueOnce({ text: '', toolCalls })
      .mockImplementationOnce(async () => {
        await eraseContact(contact);
        return { text: 'Hiro Sato is a lead.', toolCalls: [] };
      });

    await postQuestion(company.agent, 'Who is Hiro?');

    expect(await listHistoryTexts(company.agent)).toEqual([]);
  });
});

describe('member erasure', () => {
  async function createAssignedTicket(overrides) {
    const ticket = await createTestTicket(company.agent, overrides);
    await company.manager.client.patch(ticket.path, { assigneeId: company.manager.id });
  }

  it("deletes the member's history", async () => {
    await postQuestion(company.member, 'Schedule a physiotherapy visit tomorrow at 2');

    await eraseTestMember(company, company.member);

    expect(await listTablesContaining(['physiotherapy'])).toEqual([]);
  });

  it("deletes the member's usage", async () => {
    await postQuestion(company.member);

    await eraseTestMember(company, company.member);

    expect(await listTablesContaining([company.member.id])).not.toContain('assistant_usage');
  });

  it("deletes a colleague's card of the member's event", async () => {
    await createTestEvent(company.member, { title: 'My physiotherapy', attendeeIds: [company.agent.id] });
    await postQuestion(company.agent, 'Plan my day');

    await eraseTestMember(company, company.member);

    expect(await listTablesContaining(['physiotherapy'])).toEqual([]);
  });

  it("deletes a colleague's card of the member's ticket", async () => {
    await createAssignedTicket({ title: 'Time off for physiotherapy' });
    await callTestTool(company.manager, 'list_requests', { filter: 'assigned' });

    await eraseTestMember(company, company.agent);

    expect(await listTablesContaining(['physiotherapy'])).toEqual([]);
  });

  it("still lists a customer's ticket that the member raised", async () => {
    const contact = await createTestContact(company);
    await createAssignedTicket({ title: 'Refund the deposit', link: { contactId: contact.id } });
    await eraseTestMember(company, company.agent);

    const { answer } = await callTestTool(company.manager, 'list_requests', { filter: 'assigned' });

    expect(answer.cards).toMatchObject([{ title: 'Refund the deposit' }]);
  });

  it("deletes a colleague's exchange about the member", async () => {
    await postQuestion(company.agent, 'Tell Jonas that the van is here');

    await eraseTestMember(company, company.member);

    expect(await listHistoryTexts(company.agent)).toEqual([]);
  });
});
