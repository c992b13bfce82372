import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestGroup,
  listTestChatMessages,
  openTestDirectThread,
  postTestChatMessage,
  sendTestChatMessage,
} from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  countStoredObjects,
  createTestImage,
  downloadTestFile,
  PDF_CONTENT,
  uploadTestFile,
} from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock } from '../support/test-server.ts';

const M4A_CONTENT = Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom', 'latin1');

let company, author, reader, thread, threadPath;

beforeEach(async () => {
  company = await createTestCompany();
  ({ agent: author, member: reader } = company);
  thread = await openTestDirectThread(author, reader);
  threadPath = `/chat/threads/${thread.id}`;
});

function deleteMessage(member, message) {
  return member.client.delete(`${threadPath}/messages/${message.id}`);
}

function putReaction(member, message, emoji) {
  return member.client.put(`${threadPath}/messages/${message.id}/reaction`, { emoji });
}

async function sendFile(overrides = {}) {
  return sendTestChatMessage(author, thread, { body: '', storageKeys: [await uploadTestFile(author, overrides)] });
}

describe('sending', () => {
  it('numbers concurrent messages without a gap', async () => {
    await Promise.all([author, reader, author, reader].map((member) => sendTestChatMessage(member, thread)));

    expect((await listTestChatMessages(reader, thread)).map(({ sequence }) => sequence)).toEqual([4, 3, 2, 1]);
  });

  it('returns the first message for a repeated id', async () => {
    const { id } = await sendTestChatMessage(author, thread, { body: 'First' });

    expect(await sendTestChatMessage(author, thread, { id, body: 'Second' })).toMatchObject({ body: 'First' });
  });

  it('uses no sequence for a repeated id', async () => {
    const { id } = await sendTestChatMessage(author, thread);
    await sendTestChatMessage(author, thread, { id });

    expect((await sendTestChatMessage(author, thread)).sequence).toBe(2);
  });

  it("returns 409 for the id of another member's message", async () => {
    const { id } = await sendTestChatMessage(author, thread);

    expect((await postTestChatMessage(reader, thread, { id })).status).toBe(409);
  });

  it.each([
    ['a blank text', { body: ' ' }],
    ['a text over the limit', { body: 'a'.repeat(10_001) }],
    ['a quote of a later message', { quotedSequence: 5 }],
  ])('returns 400 for %s', async (_description, overrides) => {
    expect((await postTestChatMessage(author, thread, overrides)).status).toBe(400);
  });

  it('ignores the fields that only the server sets', async () => {
    const overrides = { type: 'call', authorId: reader.id, details: { activity: { type: 'left' } } };

    const { type, authorId, details } = await sendTestChatMessage(author, thread, overrides);

    expect({ type, authorId, details }).toEqual({ type: 'text', authorId: author.id, details: {} });
  });

  it.each([
    ['file', () => ({})],
    ['image', async () => ({ content: await createTestImage(40, 30).toBuffer(), mime: 'image/jpeg' })],
    ['voice', () => ({ content: M4A_CONTENT, mime: 'audio/mp4', durationSec: 24, waveform: [10, 80] })],
  ])('derives the type %s from the attachment', async (expectedType, getFile) => {
    expect((await sendFile(await getFile())).type).toBe(expectedType);
  });

  it('mentions only members of the thread', async () => {
    const message = await sendTestChatMessage(author, thread, { body: '@Jonas Meyer and @Maya Ortiz' });

    expect(message.mentions).toEqual([{ memberId: reader.id, start: 0, end: 12 }]);
  });

  it('quotes an earlier message', async () => {
    await sendTestChatMessage(author, thread, { body: 'Lunch at one?' });

    const { quote } = await sendTestChatMessage(reader, thread, { quotedSequence: 1 });

    expect(quote).toMatchObject({ authorName: 'Priya Nair', text: 'Lunch at one?' });
  });
});

describe('a file', () => {
  it('can be downloaded by the other member', async () => {
    const { attachments } = await sendFile();

    expect(await (await downloadTestFile(reader, attachments[0].storageKey)).text()).toBe(PDF_CONTENT);
  });

  it('is listed among the shared files', async () => {
    await sendFile();
    await sendTestChatMessage(author, thread);

    expect((await reader.client.get(`${threadPath}/files`)).body.items).toMatchObject([
      { attachments: [{ name: 'Quote.pdf' }] },
    ]);
  });
});

describe('search', () => {
  it.each([
    ['CATALOGO', 'El catálogo llegó'],
    ['quote.pdf', 'Quote.pdf'],
  ])('finds %s', async (term, expectedText) => {
    await sendTestChatMessage(author, thread, { body: 'El catálogo llegó' });
    await sendFile();

    expect((await reader.client.get(`/chat/search?term=${term}`)).body.items).toMatchObject([
      { excerpt: { text: expectedText }, thread: { peer: { name: 'Priya Nair' } } },
    ]);
  });
});

describe('a reaction', () => {
  it.each([
    ['❤️', ['❤️']],
    [null, []],
  ])("of %s replaces the member's earlier one", async (emoji, expectedEmojis) => {
    const message = await sendTestChatMessage(author, thread);
    await putReaction(reader, message, '👍');

    const { reactions } = (await putReaction(reader, message, emoji)).body;

    expect(reactions.map((reaction) => reaction.emoji)).toEqual(expectedEmojis);
  });

  it('stays when another member removes theirs', async () => {
    const message = await sendTestChatMessage(author, thread);
    await putReaction(reader, message, '👍');

    expect((await putReaction(author, message, null)).body.reactions).toEqual([{ memberId: reader.id, emoji: '👍' }]);
  });

  it('is refused for a deleted message', async () => {
    const message = await sendTestChatMessage(author, thread);
    await deleteMessage(author, message);

    expect((await putReaction(reader, message, '👍')).status).toBe(404);
  });
});

describe('deleting a message', () => {
  it.each([
    [{ hours: 23, minutes: 59 }, 200],
    [{ hours: 24, minutes: 1 }, 409],
  ])('after %o returns %i', async (duration, expectedStatus) => {
    const message = await sendTestChatMessage(author, thread);
    clock.advanceTime(duration);

    expect((await deleteMessage(author, message)).status).toBe(expectedStatus);
  });

  it('is refused for another member', async () => {
    expect((await deleteMessage(reader, await sendTestChatMessage(author, thread))).status).toBe(403);
  });

  it('is refused for an activity entry', async () => {
    const group = await createTestGroup(author, [reader, company.manager]);
    const [entry] = await listTestChatMessages(author, group);

    const response = await author.client.delete(`/chat/threads/${group.id}/messages/${entry.id}`);

    expect(response.status).toBe(403);
  });

  it('leaves its text in no table', async () => {
    const message = await sendTestChatMessage(author, thread, { body: randomUUID() });
    await runDueJobs();

    await deleteMessage(author, message);

    expect(await listTablesContaining([message.body])).toEqual([]);
  });

  it('empties the quotes of it in a new version', async () => {
    const message = await sendTestChatMessage(author, thread);
    await sendTestChatMessage(reader, thread, { quotedSequence: 1 });

    await deleteMessage(author, message);

    expect((await listTestChatMessages(reader, thread))[0]).toMatchObject({
      version: 2,
      quote: { text: '', isDeleted: true },
    });
  });

  it('empties the preview in the list', async () => {
    await deleteMessage(author, await sendFile());

    expect((await reader.client.get('/chat/threads')).body.items[0].lastMessage).toMatchObject({
      text: '',
      isDeleted: true,
    });
  });

  it('deletes its file from storage', async () => {
    await deleteMessage(author, await sendFile());
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});
