import { beforeEach, describe, expect, it } from 'vitest';
import { listHistoryTexts, postQuestion, spyOnModel } from '../factories/assistant.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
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

  it("deletes a colleague's exchange about the member", async () => {
    await postQuestion(company.agent, 'Tell Jonas that the van is here');

    await eraseTestMember(company, company.member);

    expect(await listHistoryTexts(company.agent)).toEqual([]);
  });
});
