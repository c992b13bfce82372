import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestGroup, listTestChatMessages, sendTestChatMessage } from '../factories/chat.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { countStoredObjects, uploadTestFile } from '../factories/file.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';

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

describe('erasing a member', () => {
  it('leaves their text in no table', async () => {
    const { body } = await sendTestChatMessage(member, group, { body: randomUUID() });
    await runDueJobs();

    await eraseTestMember(company, member);

    expect(await listTablesContaining([body])).toEqual([]);
  });

  it("removes their name from other members' mentions", async () => {
    await sendTestChatMessage(manager, group, { body: `Thanks @${member.name}!` });
    await runDueJobs();

    await eraseTestMember(company, member);

    expect(await listTablesContaining([member.name])).toEqual([]);
  });

  it('deletes their files', async () => {
    await sendTestChatMessage(member, group, { storageKeys: [await uploadTestFile(member)] });

    await eraseTestMember(company, member);

    expect(await countStoredObjects(company)).toBe(0);
  });

  it("removes their reactions from other members' messages", async () => {
    const { id } = await sendTestChatMessage(manager, group);
    await member.client.put(`/chat/threads/${group.id}/messages/${id}/reaction`, { emoji: '👍' });

    await eraseTestMember(company, member);

    expect(await getLatestMessage()).toMatchObject({ body: 'Hello', reactions: [], version: 3 });
  });

  it('takes them out of their groups', async () => {
    await eraseTestMember(company, member);

    const { members } = (await manager.client.get(`/chat/threads/${group.id}`)).body;
    expect(members.map(({ name }) => name)).toEqual(['Maya Ortiz', 'Priya Nair']);
  });
});
