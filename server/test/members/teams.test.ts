import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function createTeam({ name = 'Sales', members = [] } = {}) {
  const memberIds = members.map(({ id }) => id);
  return (await company.admin.client.post('/teams', { id: randomUUID(), name, memberIds })).body;
}

async function listMemberNames(team) {
  const { body } = await company.admin.client.get('/members');
  return body.items.filter(({ teamIds }) => teamIds.includes(team.id)).map(({ name }) => name);
}

describe('teams', () => {
  it('creates a team with its members', async () => {
    const team = await createTeam({ members: [company.agent, company.manager] });

    expect(await listMemberNames(team)).toEqual(['Maya Ortiz', 'Priya Nair']);
  });

  it('returns the first result for a repeated id', async () => {
    const team = await createTeam();

    const response = await company.admin.client.post('/teams', { ...team, memberIds: [] });

    expect(response.body).toEqual({ id: team.id, name: 'Sales' });
  });

  it('refuses a name that differs from another only in case', async () => {
    await createTeam({ name: 'Sales' });

    const response = await company.admin.client.post('/teams', { id: randomUUID(), name: 'SALES', memberIds: [] });

    expect(response.body.code).toBe('team_name_conflict');
  });

  it('renames a team', async () => {
    const team = await createTeam();

    await company.admin.client.put(`/teams/${team.id}`, { name: 'Trade', memberIds: [] });

    expect((await company.member.client.get('/teams')).body.items).toEqual([{ id: team.id, name: 'Trade' }]);
  });

  it('replaces the members', async () => {
    const team = await createTeam({ members: [company.agent, company.manager] });

    await company.admin.client.put(`/teams/${team.id}`, {
      name: 'Sales',
      memberIds: [company.manager.id, company.member.id],
    });

    expect(await listMemberNames(team)).toEqual(['Jonas Meyer', 'Maya Ortiz']);
  });

  it('records member.updated only when a membership changes', async () => {
    const team = await createTeam({ members: [company.agent] });

    await company.admin.client.put(`/teams/${team.id}`, { name: 'Trade', memberIds: [company.agent.id] });

    expect((await listDomainEvents(company.agent.id)).map(({ type }) => type)).toEqual([
      'member.created',
      'member.updated',
    ]);
  });

  it("keeps a member's other teams when one is deleted", async () => {
    const deletedTeam = await createTeam({ members: [company.agent] });
    const otherTeam = await createTeam({ name: 'Showroom', members: [company.agent] });

    await company.admin.client.delete(`/teams/${deletedTeam.id}`);

    expect((await company.agent.client.get('/me')).body.member.teamIds).toEqual([otherTeam.id]);
  });
});
