import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestGroup,
  listTestChatMessages,
  openTestDirectThread,
  sendTestChatMessage,
} from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock } from '../support/test-server.ts';

let admin, manager, agent, member, group, groupPath;

beforeEach(async () => {
  ({ admin, manager, agent, member } = await createTestCompany());
  group = await createTestGroup(agent, [manager, member]);
  groupPath = `/chat/threads/${group.id}`;
});

async function listThreads(reader, query = '') {
  return (await reader.client.get(`/chat/threads?${query}`)).body.items;
}

async function getUnreadCount(reader) {
  return (await reader.client.get('/chat/counts')).body.unread;
}

describe('a direct thread', () => {
  it('is the same one when both members open it at once', async () => {
    const [first, second] = await Promise.all([
      openTestDirectThread(admin, member),
      openTestDirectThread(member, admin),
    ]);

    expect(second).toMatchObject({ id: first.id, peer: { name: 'Elena Alder' } });
  });

  it('is not listed for the other member before its first message', async () => {
    await openTestDirectThread(member, admin);

    expect(await listThreads(admin)).toEqual([]);
  });

  it('cannot be opened with oneself', async () => {
    expect((await member.client.put(`/chat/direct-threads/${member.id}`)).status).toBe(400);
  });

  it('cannot be started with a disabled member', async () => {
    await admin.client.patch(`/members/${member.id}`, { status: 'disabled' });

    expect((await admin.client.put(`/chat/direct-threads/${member.id}`)).status).toBe(404);
  });
});

describe('the thread list', () => {
  it('starts with the thread that has the latest message', async () => {
    await sendTestChatMessage(admin, await openTestDirectThread(admin, member), { body: 'Earlier' });
    clock.advanceTime({ minutes: 1 });
    await sendTestChatMessage(agent, group, { body: 'Later' });

    expect((await listThreads(member)).map(({ lastMessage }) => lastMessage.text)).toEqual(['Later', 'Earlier']);
  });

  it('continues from its cursor', async () => {
    clock.advanceTime({ minutes: 1 });
    await sendTestChatMessage(admin, await openTestDirectThread(admin, member));
    const { nextCursor } = (await member.client.get('/chat/threads?limit=1')).body;

    expect(await listThreads(member, `cursor=${nextCursor}`)).toMatchObject([{ name: 'Showroom team' }]);
  });

  it.each([
    ['SHOWRÖOM', ['group']],
    ['elena', ['direct']],
    ['%', []],
  ])('matches the term %s against names', async (term, expectedKinds) => {
    await openTestDirectThread(member, admin);

    const threads = await listThreads(member, `term=${encodeURIComponent(term)}`);

    expect(threads.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('unread counts', () => {
  let latestMessage;

  beforeEach(async () => {
    await sendTestChatMessage(agent, group);
    latestMessage = await sendTestChatMessage(manager, group);
  });

  it("leave out the member's own messages", async () => {
    expect(await listThreads(manager)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('leave out a deleted message', async () => {
    await manager.client.delete(`${groupPath}/messages/${latestMessage.id}`);

    expect(await getUnreadCount(member)).toBe(1);
  });

  it('leave a muted thread out of the total', async () => {
    await member.client.put(`${groupPath}/mute`, { isMuted: true });

    expect(await getUnreadCount(member)).toBe(0);
  });

  it('do not return when an older read state arrives late', async () => {
    await member.client.put(`${groupPath}/read-state`, { lastReadSequence: latestMessage.sequence });
    await member.client.put(`${groupPath}/read-state`, { lastReadSequence: 1 });

    expect(await getUnreadCount(member)).toBe(0);
  });

  it('include a message sent after a read state beyond the end', async () => {
    await member.client.put(`${groupPath}/read-state`, { lastReadSequence: 1000 });
    await sendTestChatMessage(agent, group);

    expect(await getUnreadCount(member)).toBe(1);
  });

  it('appear on Home', async () => {
    expect((await member.client.get('/home')).body.unreadCounts.chat).toBe(2);
  });
});

describe('an admin who is not in the thread', () => {
  it.each([
    ['get', '', undefined],
    ['get', '/messages', undefined],
    ['get', '/files', undefined],
    ['post', '/messages', { id: randomUUID(), body: 'Hello' }],
    ['patch', '', { name: 'Renamed' }],
  ])('gets 404 for %s %s', async (method, pathSuffix, body) => {
    expect((await admin.client[method](groupPath + pathSuffix, body)).status).toBe(404);
  });

  it('cannot join it', async () => {
    expect((await admin.client.post(`${groupPath}/members`, { memberIds: [admin.id] })).status).toBe(404);
  });

  it('cannot download its files', async () => {
    const storageKey = await uploadTestFile(agent);
    await sendTestChatMessage(agent, group, { storageKeys: [storageKey] });

    expect((await admin.client.get(`/files/${storageKey}`)).status).toBe(404);
  });

  it('does not find its messages', async () => {
    await sendTestChatMessage(agent, group, { body: 'The surprise party is on Friday' });

    expect((await admin.client.get('/chat/search?term=party')).body.items).toEqual([]);
  });
});

describe('a group', () => {
  it.each([
    ['a blank name', () => ({ name: ' ', memberIds: [manager.id, member.id] })],
    ['one other member', () => ({ name: 'Pair', memberIds: [agent.id, member.id] })],
  ])('is refused with %s', async (_description, getValues) => {
    expect((await agent.client.post('/chat/threads', { id: randomUUID(), ...getValues() })).status).toBe(400);
  });

  it('is created once when the request is repeated', async () => {
    const values = { id: group.id, name: 'Showroom team', memberIds: [manager.id, member.id] };

    expect((await agent.client.post('/chat/threads', values)).body).toMatchObject({ id: group.id, lastSequence: 1 });
  });

  it('can be renamed by any of its members', async () => {
    await member.client.patch(groupPath, { name: 'Floor' });

    expect(await listThreads(agent)).toMatchObject([
      { name: 'Floor', lastMessage: { details: { activity: { type: 'renamed', name: 'Floor' } } } },
    ]);
  });

  it('shows its history to an added member', async () => {
    await sendTestChatMessage(agent, group, { body: 'Before Elena' });

    await member.client.post(`${groupPath}/members`, { memberIds: [admin.id, agent.id] });

    expect((await listTestChatMessages(admin, group))[1].body).toBe('Before Elena');
  });

  it('has nothing unread for an added member', async () => {
    await sendTestChatMessage(agent, group);

    await member.client.post(`${groupPath}/members`, { memberIds: [admin.id] });

    expect(await listThreads(admin)).toMatchObject([{ unreadCount: 0 }]);
  });

  it.each([
    ['its creator', () => agent],
    ['a manager', () => manager],
    ['the member', () => member],
  ])('is closed to a member who was removed by %s', async (_description, getRemover) => {
    await getRemover().client.delete(`${groupPath}/members/${member.id}`);

    expect((await member.client.get(`${groupPath}/messages`)).status).toBe(404);
  });

  it('does not let an ordinary member remove another', async () => {
    expect((await member.client.delete(`${groupPath}/members/${agent.id}`)).status).toBe(403);
  });

  it('is deleted when all of its members leave at once', async () => {
    const { body } = await sendTestChatMessage(agent, group, { body: randomUUID() });

    await Promise.all([agent, manager, member].map(({ id, client }) => client.delete(`${groupPath}/members/${id}`)));

    expect(await listTablesContaining([body])).toEqual([]);
  });
});
