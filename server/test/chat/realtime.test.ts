import { beforeEach, describe, expect, it } from 'vitest';
import { removeChatGroupMember } from '../../src/modules/chat/chat-groups.service.ts';
import { createOnlineMemberPublisher } from '../../src/modules/presence/online-members.service.ts';
import { createTestGroup, openTestDirectThread, sendTestChatMessage } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { sendRequestDuringTransaction } from '../support/concurrency.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';

let company, author, reader, group, groupPath, readerSocket;

beforeEach(async () => {
  company = await createTestCompany();
  ({ agent: author, member: reader } = company);
  group = await createTestGroup(author, [reader, company.manager]);
  groupPath = `/chat/threads/${group.id}`;
  readerSocket = await reader.connectSocket();
});

function waitForTextMessage(socket) {
  return new Promise((resolve) => socket.on('message:new', (message) => message.type === 'text' && resolve(message)));
}

describe('socket events', () => {
  it('carry a new message to the members', async () => {
    const event = waitForTextMessage(readerSocket);

    await sendTestChatMessage(author, group);

    expect(await event).toMatchObject({ threadId: group.id, body: 'Hello' });
  });

  it('stop for a member who was removed', async () => {
    await author.client.delete(`${groupPath}/members/${reader.id}`);
    const event = waitForTextMessage(readerSocket);

    await sendTestChatMessage(author, group, { body: 'To the group' });
    await sendTestChatMessage(author, await openTestDirectThread(author, reader), { body: 'To Jonas' });

    expect(await event).toMatchObject({ body: 'To Jonas' });
  });

  it('stop for a member whose removal the message had to wait for', async () => {
    const event = waitForTextMessage(readerSocket);

    await sendRequestDuringTransaction(
      company,
      (context) => removeChatGroupMember({ ...context, actor: { ...author, type: 'member' } }, group.id, reader.id),
      () => sendTestChatMessage(author, group, { body: 'To the group' }),
    );
    await sendTestChatMessage(author, await openTestDirectThread(author, reader), { body: 'To Jonas' });

    expect(await event).toMatchObject({ body: 'To Jonas' });
  });

  it('carry a deletion', async () => {
    const { id } = await sendTestChatMessage(author, group);
    const event = waitForEvent(readerSocket, 'chat:updated');

    await author.client.delete(`${groupPath}/messages/${id}`);

    expect(await event).toMatchObject({ id, body: '', version: 2 });
  });

  it('carry a read receipt', async () => {
    const event = waitForEvent(readerSocket, 'message:read');

    await company.manager.client.put(`${groupPath}/read-state`, { lastReadSequence: 1 });

    expect(await event).toEqual({ threadId: group.id, memberId: company.manager.id, lastReadSequence: 1 });
  });
});

describe('typing', () => {
  it('reaches a member who has not opened the thread', async () => {
    const socket = await author.connectSocket();

    socket.emit('typing', { threadType: 'chat', threadId: group.id, isActive: true });

    expect(await waitForEvent(readerSocket, 'typing')).toMatchObject({ participantName: 'Priya Nair' });
  });

  it('is refused from outside the thread', async () => {
    const socket = await company.admin.connectSocket();

    const acknowledgement = await socket.emitWithAck('typing', {
      threadType: 'chat',
      threadId: group.id,
      isActive: true,
    });

    expect(acknowledgement).toEqual({ code: 'not_found' });
  });
});

describe('online members', () => {
  let publishOnlineMembers;

  beforeEach(async () => {
    publishOnlineMembers = createOnlineMemberPublisher(server.runtime);
    await publishOnlineMembers();
  });

  async function listOnlineIds(member = author) {
    return (await member.client.get('/online-members')).body.memberIds;
  }

  it('are those with a socket', async () => {
    expect(await listOnlineIds()).toEqual([reader.id]);
  });

  it('are hidden from another company', async () => {
    expect(await listOnlineIds((await createTestCompany()).admin)).toEqual([]);
  });

  it('lose a member whose socket closed', async () => {
    server.runtime.socketServer.sockets.sockets.get(readerSocket.id).disconnect();

    await publishOnlineMembers();

    expect(await listOnlineIds()).toEqual([]);
  });

  it('expire when their instance stops publishing', async () => {
    clock.advanceTime({ minutes: 2 });

    expect(await listOnlineIds()).toEqual([]);
  });

  it('stay while their instance publishes', async () => {
    clock.advanceTime({ minutes: 1 });
    await publishOnlineMembers();
    clock.advanceTime({ minutes: 1 });

    expect(await listOnlineIds()).toEqual([reader.id]);
  });
});
