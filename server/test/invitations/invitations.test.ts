import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  acceptTestInvitation,
  createTestInvitation,
  createUniqueEmail,
  receiveLinkToken,
} from '../factories/invitation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { receiveMails } from '../support/mail.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock, startSecondInstance } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function inviteEmails(emails, { client = company.admin.client, ...overrides } = {}) {
  return client.post('/invitations', { invitees: emails.map((email) => ({ email })), role: 'agent', ...overrides });
}

describe('creating invitations', () => {
  it.each([
    ['en', 'Elena Alder invited you to Alder & Oak on Kontor'],
    ['es', 'Elena Alder te ha invitado a Alder & Oak en Kontor'],
  ])('sends the mail in the language %s', async (language, expectedSubject) => {
    const email = createUniqueEmail();

    await inviteEmails([email], { language });

    expect(await receiveMails(email)).toMatchObject([{ subject: expectedSubject }]);
  });

  it('reports the outcome for each email', async () => {
    const { email: invitedEmail } = await createTestInvitation(company);

    const response = await inviteEmails([createUniqueEmail(), invitedEmail, company.agent.email]);

    expect(response.body.results.map(({ outcome }) => outcome)).toEqual([
      'invited',
      'already_invited',
      'already_member',
    ]);
  });

  it('sends one mail to an address that is listed twice in different case', async () => {
    const email = createUniqueEmail();

    await inviteEmails([email, email.toUpperCase()]);

    expect(await receiveMails(email)).toHaveLength(1);
  });

  it('sends no second mail on a retry', async () => {
    const { email } = await createTestInvitation(company);

    await inviteEmails([email]);

    expect(await receiveMails(email)).toHaveLength(1);
  });

  it('replaces an expired invitation', async () => {
    const { email } = await createTestInvitation(company);
    clock.advanceTime({ days: 8 });

    await inviteEmails([email], { role: 'manager' });

    const { body } = await company.admin.client.get('/invitations');
    expect(body.items).toMatchObject([{ role: 'manager', isExpired: false, expiresAt: '2027-01-27T09:00:00.000Z' }]);
  });

  it('stores the token only as a hash', async () => {
    const { token } = await createTestInvitation(company);

    expect(await listTablesContaining([token])).toEqual([]);
  });

  it('returns 400 for more than 100 invitees', async () => {
    const response = await inviteEmails(Array.from({ length: 101 }, createUniqueEmail));

    expect(response.status).toBe(400);
  });

  it("counts each invitee against the account's daily limit", async () => {
    const instance = await startSecondInstance({ INVITATIONS_PER_ACCOUNT: '2' });
    const client = createClient(company.admin.getAccessToken, instance.url);

    const response = await inviteEmails(Array.from({ length: 3 }, createUniqueEmail), { client });

    expect(response.status).toBe(429);
  });
});

describe('listing invitations', () => {
  it('continues after the cursor', async () => {
    await inviteEmails(['ana@example.com', 'ben@example.com']);
    const firstPage = await company.admin.client.get('/invitations?limit=1');

    const secondPage = await company.admin.client.get(`/invitations?cursor=${firstPage.body.nextCursor}`);

    expect(secondPage.body.items).toMatchObject([{ email: 'ben@example.com' }]);
  });

  it('omits an accepted invitation', async () => {
    await acceptTestInvitation(await createTestInvitation(company));

    const response = await company.admin.client.get('/invitations');

    expect(response.body.items).toEqual([]);
  });
});

describe('resending an invitation', () => {
  it('invalidates the earlier link', async () => {
    const invitation = await createTestInvitation(company);

    await company.admin.client.post(`/invitations/${invitation.id}/resend`);

    expect((await acceptTestInvitation(invitation)).body.code).toBe('invitation_expired');
  });

  it('sends a working link for an expired invitation', async () => {
    const invitation = await createTestInvitation(company);
    clock.advanceTime({ days: 8 });

    await company.admin.client.post(`/invitations/${invitation.id}/resend`);

    const response = await acceptTestInvitation({ token: await receiveLinkToken(invitation.email) });
    expect(response.status).toBe(200);
  });
});

describe('revoking an invitation', () => {
  it('invalidates its link', async () => {
    const invitation = await createTestInvitation(company);

    await company.admin.client.delete(`/invitations/${invitation.id}`);

    expect((await acceptTestInvitation(invitation)).body.code).toBe('invitation_expired');
  });

  it('returns 404 once it is accepted', async () => {
    const invitation = await createTestInvitation(company);
    await acceptTestInvitation(invitation);

    const response = await company.admin.client.delete(`/invitations/${invitation.id}`);

    expect(response.status).toBe(404);
  });
});
