import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';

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
