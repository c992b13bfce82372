import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRawEmail } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestEmailChannel, createTestEmailConversation, listThreads } from '../factories/email.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';

describe("a contact who is copied on another contact's email thread", () => {
  let company, channel, contact, thread, threadMessageId;

  beforeEach(async () => {
    company = await createTestCompany();
    channel = await createTestEmailChannel(company);
    contact = await createTestContact(company, { email: `${randomUUID()}@pryce.example` });
    threadMessageId = `<${randomUUID()}@okafor.example>`;
    thread = await createTestEmailConversation(company, channel, {
      'Message-ID': threadMessageId,
      Cc: `${contact.email}, site@okafor.example`,
    });
  });

  async function replyInThread(body) {
    await channel.pipeEmail(
      createRawEmail({ From: contact.email, Cc: 'amara@okafor.example', References: threadMessageId }, body),
    );
    await runDueJobs();
  }

  it('leaves no copy of their address or reply when erased', async () => {
    const body = `The gate code is ${randomUUID()}`;
    await replyInThread(body);

    await company.manager.client.post(`${contact.path}/erase`);

    expect(await listTablesContaining([contact.email, body])).toEqual([]);
  });

  it('leaves the rest of the thread when erased', async () => {
    await replyInThread('Oak, please.');

    await company.manager.client.post(`${contact.path}/erase`);

    expect((await listThreads(company))[0].messages).toMatchObject([
      { body: 'Is the order ready?', details: { email: { cc: ['site@okafor.example'] } } },
      { body: '', deletedAt: expect.any(String) },
    ]);
  });

  it('does not reopen the thread when blocked', async () => {
    await company.agent.client.patch(thread.path, { status: 'closed' });
    await company.agent.client.put(`${contact.path}/block`, { isBlocked: true });

    await replyInThread('Oak, please.');

    expect(await listThreads(company)).toEqual([]);
  });

  it('has the reply kept on their own record when blocked', async () => {
    await company.agent.client.put(`${contact.path}/block`, { isBlocked: true });

    await replyInThread('Oak, please.');

    const response = await company.agent.client.get(`${contact.path}/conversations`);
    expect(response.body.items).toMatchObject([{ status: 'closed', lastMessagePreview: 'Oak, please.' }]);
  });
});
