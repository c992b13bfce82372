import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany, createTestUser } from '../factories/company.factory.ts';
import { acceptTestInvitation, createTestInvitation } from '../factories/invitation.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { createTestTeam } from '../factories/automation.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { createClient } from '../support/http-client.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function previewInvitation({ token }) {
  return createClient().post('/auth/preview-invite', { token });
}

async function joinCompany(invitation, overrides?) {
  const { body } = await acceptTestInvitation(invitation, overrides);
  return (await createClient(body.accessToken).get('/me')).body.member;
}

describe('previewing an invitation', () => {
  it('describes who invites whom', async () => {
    const invitation = await createTestInvitation(company, { name: 'Rosa Costa' });

    const response = await previewInvitation(invitation);

    expect(response.body).toEqual({
      email: invitation.email,
      name: 'Rosa Costa',
      role: 'agent',
      companyName: 'Alder & Oak',
      inviter: { id: company.admin.id, name: 'Elena Alder', role: 'admin' },
      hasAccount: false,
    });
  });

  it('reports an existing account', async () => {
    const invitation = await createTestInvitation(company, { email: (await createTestUser()).email });

    expect((await previewInvitation(invitation)).body.hasAccount).toBe(true);
  });

  it('returns 410 for an unknown token', async () => {
    expect((await previewInvitation({ token: 'unknown' })).status).toBe(410);
  });
});

describe('accepting an invitation', () => {
  it('signs in a member with the invited access', async () => {
    const team = await createTestTeam(company, []);
    const invitation = await createTestInvitation(company, { role: 'manager', teamIds: [team.id] });

    const member = await joinCompany(invitation, { name: 'Rosa Costa' });

    expect(member).toMatchObject({
      companyId: company.id,
      name: 'Rosa Costa',
      role: 'manager',
      status: 'active',
      teamIds: [team.id],
    });
  });

  it.each([
    [{ name: 'Rosa Costa' }, 'Rosa Costa'],
    [{ email: 'rosa.costa@example.com' }, 'rosa.costa'],
  ])('derives a missing name from %o', async (invitee, expectedName) => {
    const member = await joinCompany(await createTestInvitation(company, invitee));

    expect(member.name).toBe(expectedName);
  });

  it('records member.joined', async () => {
    const member = await joinCompany(await createTestInvitation(company));

    expect((await listDomainEvents(member.id)).at(-1)).toMatchObject({
      type: 'member.joined',
      data: { role: 'agent' },
    });
  });

  it('ignores a team that was deleted meanwhile', async () => {
    const team = await createTestTeam(company, []);
    const invitation = await createTestInvitation(company, { teamIds: [team.id] });
    await company.admin.client.delete(`/teams/${team.id}`);

    expect((await joinCompany(invitation)).teamIds).toEqual([]);
  });

  it('returns 400 for a new password under 10 characters', async () => {
    const response = await acceptTestInvitation(await createTestInvitation(company), { password: 'x'.repeat(9) });

    expect(response.status).toBe(400);
  });

  it('admits one of two concurrent requests', async () => {
    const { email, password } = await createTestUser();
    const invitation = await createTestInvitation(company, { email });

    const responses = await Promise.all([1, 2].map(() => acceptTestInvitation(invitation, { password })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns invitation_used the second time', async () => {
    const invitation = await createTestInvitation(company);
    await acceptTestInvitation(invitation);

    expect((await acceptTestInvitation(invitation)).body.code).toBe('invitation_used');
  });

  it.each([
    [167, 200],
    [168, 410],
  ])('after %i hours returns %i', async (hours, expectedStatus) => {
    const invitation = await createTestInvitation(company);
    clock.advanceTime({ hours });

    expect((await acceptTestInvitation(invitation)).status).toBe(expectedStatus);
  });

  it.each([{ status: 'disabled' }, { role: 'manager' }])(
    'returns 410 after the inviter changes to %o',
    async (changes) => {
      const invitation = await createTestInvitation(company);
      const secondAdmin = await addTestMember(company, { role: 'admin' });
      await secondAdmin.client.patch(`/members/${company.admin.id}`, changes);

      expect((await acceptTestInvitation(invitation)).status).toBe(410);
    },
  );

  it('leaves no copy of the email once the member is erased', async () => {
    const member = await joinCompany(await createTestInvitation(company));

    await eraseTestMember(company, member);

    expect(await listTablesContaining([member.email])).toEqual([]);
  });
});

describe('accepting with an existing account', () => {
  it('starts the session in the inviting company', async () => {
    const { user } = (await createTestCompany({ name: 'Harbour Ceramics' })).admin;
    const invitation = await createTestInvitation(company, { email: user.email });

    const member = await joinCompany(invitation, { password: user.password });

    expect(member.companyId).toBe(company.id);
  });

  it('returns invalid_credentials for another password', async () => {
    const invitation = await createTestInvitation(company, { email: (await createTestUser()).email });

    expect((await acceptTestInvitation(invitation)).body.code).toBe('invalid_credentials');
  });

  it('keeps the password after an attempt with another one', async () => {
    const { email, password } = await createTestUser();
    await acceptTestInvitation(await createTestInvitation(company, { email }));

    expect((await createClient().post('/auth/login', { email, password })).status).toBe(200);
  });
});
