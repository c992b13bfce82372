import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCannedResponseInput,
  createTestCannedResponse,
  postTestCannedResponse,
} from '../factories/canned-response.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function listShortcuts(member, query = '') {
  return (await member.client.get(`/canned-responses?${query}`)).body.items.map(({ shortcut }) => shortcut);
}

describe('GET /canned-responses', () => {
  it("lists shared responses with the caller's own in shortcut order", async () => {
    await createTestCannedResponse(company.manager, { shortcut: 'hours' });
    await createTestCannedResponse(company.agent, { shortcut: 'bye', isShared: false });

    expect(await listShortcuts(company.agent)).toEqual(['bye', 'hours']);
  });

  it("hides a colleague's personal response from an admin", async () => {
    await createTestCannedResponse(company.agent, { isShared: false });

    expect(await listShortcuts(company.admin)).toEqual([]);
  });

  it('continues from a cursor', async () => {
    await createTestCannedResponse(company.agent, { shortcut: 'bye' });
    await createTestCannedResponse(company.agent, { shortcut: 'hours' });
    const { nextCursor } = (await company.agent.client.get('/canned-responses?limit=1')).body;

    expect(await listShortcuts(company.agent, `cursor=${nextCursor}`)).toEqual(['hours']);
  });
});

describe('POST /canned-responses', () => {
  it('returns the first result when the author repeats the id', async () => {
    const firstResponse = await postTestCannedResponse(company.agent);

    const secondResponse = await postTestCannedResponse(company.agent, { id: firstResponse.body.id });

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('returns 409 when another member reuses the id', async () => {
    const { id } = await createTestCannedResponse(company.agent);

    const response = await postTestCannedResponse(company.manager, { id, shortcut: 'hours' });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 409 for a shared shortcut that differs only in case', async () => {
    await createTestCannedResponse(company.agent, { shortcut: 'delivery' });

    const response = await postTestCannedResponse(company.manager, { shortcut: 'Delivery' });

    expect(response).toMatchObject({ status: 409, body: { code: 'shortcut_taken' } });
  });

  it('lets two members have the same personal shortcut', async () => {
    await createTestCannedResponse(company.agent, { shortcut: 'bye', isShared: false });

    await createTestCannedResponse(company.manager, { shortcut: 'bye', isShared: false });

    expect(await listShortcuts(company.manager)).toEqual(['bye']);
  });

  it.each(['', 'two words', '/slash', 'x'.repeat(41)])('returns 400 for the shortcut "%s"', async (shortcut) => {
    expect((await postTestCannedResponse(company.agent, { shortcut })).status).toBe(400);
  });
});

describe('changing a canned response', () => {
  it("lets a manager edit a colleague's shared response", async () => {
    const { path } = await createTestCannedResponse(company.agent);

    await company.manager.client.put(path, buildCannedResponseInput({ shortcut: 'shipping' }));

    expect(await listShortcuts(company.agent)).toEqual(['shipping']);
  });

  it.each(['put', 'delete'])("returns 403 when an agent sends %s for a colleague's shared response", async (method) => {
    const { path } = await createTestCannedResponse(company.manager);

    expect((await company.agent.client[method](path, buildCannedResponseInput())).status).toBe(403);
  });

  it("returns 403 when a manager unshares a colleague's response", async () => {
    const { path } = await createTestCannedResponse(company.agent);

    expect((await company.manager.client.put(path, buildCannedResponseInput({ isShared: false }))).status).toBe(403);
  });

  it("returns 404 for a colleague's personal response", async () => {
    const { path } = await createTestCannedResponse(company.agent, { isShared: false });

    expect((await company.manager.client.delete(path)).status).toBe(404);
  });

  it('returns 409 when sharing a response whose shortcut is already shared', async () => {
    await createTestCannedResponse(company.manager);
    const { path } = await createTestCannedResponse(company.agent, { isShared: false });

    const response = await company.agent.client.put(path, buildCannedResponseInput({ isShared: true }));

    expect(response.body.code).toBe('shortcut_taken');
  });

  it("deletes the author's response", async () => {
    const { path } = await createTestCannedResponse(company.agent);

    await company.agent.client.delete(path);

    expect(await listShortcuts(company.agent)).toEqual([]);
  });
});
