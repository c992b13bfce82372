import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
});

function createConversationNote(body) {
  return createTestNote(company.agent, { conversationId: conversation.id, body });
}

it('returns the range of a mention typed in any case', async () => {
  const note = await createConversationNote('Ask @maya ortiz, please.');

  expect(note.mentions).toEqual([{ memberId: company.manager.id, start: 4, end: 15 }]);
});

it('mentions the member with the longest matching name', async () => {
  const member = await addTestMember(company, { name: 'Maya Ortiz Ruiz' });

  const note = await createConversationNote('@Maya Ortiz Ruiz knows.');

  expect(note.mentions).toEqual([{ memberId: member.id, start: 0, end: 16 }]);
});

it.each([
  ['a member without inbox access', '@Jonas Meyer knows.'],
  ['part of a longer word', '@Maya Ortizova knows.'],
  ['an email address', 'Write to sales@Maya Ortiz.'],
])('does not mention %s', async (_name, body) => {
  expect((await createConversationNote(body)).mentions).toEqual([]);
});

describe('notifications', () => {
  async function listMentions(member, type = 'conversation_mention') {
    await runDueJobs();
    return listNotifications(member, type);
  }

  it('notifies a member once for two mentions in a note', async () => {
    await createConversationNote('@Maya Ortiz? @Maya Ortiz!');

    expect(await listMentions(company.manager)).toMatchObject([
      { entityId: conversation.id, preview: '@Maya Ortiz? @Maya Ortiz!' },
    ]);
  });

  it("refers to the contact for a contact's note", async () => {
    await createTestNote(company.agent, { contactId: conversation.contactId, body: '@Maya Ortiz' });

    expect(await listMentions(company.manager, 'contact_mention')).toMatchObject([
      { entityId: conversation.contactId },
    ]);
  });

  it('shows the edited text of its note', async () => {
    const note = await createConversationNote('@Maya Ortiz the door code is 4821');
    await runDueJobs();

    await company.agent.client.patch(note.path, { body: '@Maya Ortiz ask me for the door code' });

    expect(await listMentions(company.manager)).toMatchObject([{ preview: '@Maya Ortiz ask me for the door code' }]);
  });

  it('does not notify the author', async () => {
    await createConversationNote('@Priya Nair');

    expect(await listMentions(company.agent)).toEqual([]);
  });

  it('notifies only the member that an edit adds', async () => {
    const note = await createConversationNote('@Maya Ortiz');

    await company.agent.client.patch(note.path, { body: '@Maya Ortiz @Elena Alder' });

    expect(await listMentions(company.manager)).toHaveLength(1);
    expect(await listMentions(company.admin)).toHaveLength(1);
  });

  it('deletes the notification with the note', async () => {
    const note = await createConversationNote('@Maya Ortiz');
    await runDueJobs();

    await company.agent.client.delete(note.path);

    expect(await listMentions(company.manager)).toEqual([]);
  });
});
