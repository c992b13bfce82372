import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listTestChatMessages, openTestDirectThread } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createRestrictedDocument } from '../factories/document.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';

let company;
let document;
let thread;

beforeEach(async () => {
  company = await createTestCompany();
  document = await createRestrictedDocument(company);
  thread = await openTestDirectThread(company.agent, company.member);
});

function shareDocument(member, id = randomUUID()) {
  return member.client.post(`/documents/${document.id}/shares`, { id, threadId: thread.id });
}

describe('POST /documents/:documentId/shares', () => {
  it('posts a message that refers to the document', async () => {
    await shareDocument(company.agent);

    expect(await listTestChatMessages(company.member, thread)).toMatchObject([
      { details: { document: { id: document.id } } },
    ]);
  });

  it("copies the document's name into no message or notification", async () => {
    await shareDocument(company.agent);
    await runDueJobs();

    expect((await listTablesContaining(['Salaries'])).sort()).toEqual(['documents', 'files']);
  });

  it('posts once when the id is repeated', async () => {
    const { body: message } = await shareDocument(company.agent);

    await shareDocument(company.agent, message.id);

    expect(await listTestChatMessages(company.member, thread)).toHaveLength(1);
  });

  it('returns the first message to a retry after the document was deleted', async () => {
    const { body: message } = await shareDocument(company.agent);
    await company.admin.client.delete(`/documents/${document.id}`);

    const response = await shareDocument(company.agent, message.id);

    expect(response.body).toEqual(message);
  });

  it("returns 409 for the id of another member's message", async () => {
    const { body: message } = await shareDocument(company.agent);

    expect((await shareDocument(company.member, message.id)).status).toBe(409);
  });

  it('returns 404 to a member who cannot see the document', async () => {
    expect((await shareDocument(company.member)).status).toBe(404);
  });

  it('returns 404 to a manager who is not in the thread', async () => {
    expect((await shareDocument(company.manager)).status).toBe(404);
  });
});
