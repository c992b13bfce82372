import { describe, expect, it } from 'vitest';
import { insertTeam } from '../../src/modules/teams/teams.repository.ts';
import { addTestMember, createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { waitForEvent } from '../support/sockets.ts';

describe('initializeCompany', () => {
  it('records a domain event', async () => {
    const company = await createTestCompany();

    expect(await listDomainEvents(company.id)).toMatchObject([{ type: 'company.created', data: { plan: 'standard' } }]);
  });
});

describe('GET /members', () => {
  it('continues from the cursor in name order', async () => {
    const { member } = await createTestCompany();
    const { nextCursor } = (await member.client.get('/members?limit=2')).body;

    const response = await member.client.get(`/members?limit=2&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ name: 'Maya Ortiz' }, { name: 'Priya Nair' }], nextCursor: null });
  });
});

describe('PATCH /members/:memberId', () => {
  it("makes a disabled member's next request return 403", async () => {
    const { admin, agent } = await createTestCompany();

    await admin.client.patch(`/members/${agent.id}`, { status: 'disabled' });

    expect(await agent.client.get('/me')).toMatchObject({ status: 403, body: { code: 'member_disabled' } });
  });

  it.each([{ status: 'disabled' }, { role: 'member' }])("disconnects the member's sockets on %o", async (changes) => {
    const { admin, agent } = await createTestCompany();
    const disconnection = waitForEvent(await agent.connectSocket(), 'disconnect');

    await admin.client.patch(`/members/${agent.id}`, changes);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('records the change with its actor', async () => {
    const { admin, agent } = await createTestCompany();

    await admin.client.patch(`/members/${agent.id}`, { role: 'manager' });

    expect((await listDomainEvents(agent.id)).at(-1)).toMatchObject({
      type: 'member.updated',
      actorId: admin.id,
      data: { changedFields: ['role'], role: 'manager' },
    });
  });

  it('returns 409 when the last admin is demoted', async () => {
    const { admin } = await createTestCompany();

    const response = await admin.client.patch(`/members/${admin.id}`, { role: 'manager' });

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('keeps one admin when two demote each other concurrently', async () => {
    const company = await createTestCompany();
    const secondAdmin = await addTestMember(company, { role: 'admin' });

    await Promise.all([
      company.admin.client.patch(`/members/${secondAdmin.id}`, { role: 'member' }),
      secondAdmin.client.patch(`/members/${company.admin.id}`, { role: 'member' }),
    ]);

    const { items } = (await company.member.client.get('/members')).body;
    expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  it("replaces the member's teams", async () => {
    const company = await createTestCompany();
    const team = await runAsSystem(company, (context) => insertTeam(context, 'Sales'));

    const response = await company.admin.client.patch(`/members/${company.agent.id}`, { teamIds: [team.id] });

    expect(response.body.teamIds).toEqual([team.id]);
  });

  it("returns 404 for another company's team", async () => {
    const { admin, agent } = await createTestCompany();
    const foreignTeam = await runAsSystem(await createTestCompany(), (context) => insertTeam(context, 'Sales'));

    const response = await admin.client.patch(`/members/${agent.id}`, { teamIds: [foreignTeam.id] });

    expect(response.status).toBe(404);
  });
});
