import { randomUUID } from 'node:crypto';
import { createClient } from '../support/http-client.ts';
import { receiveMails } from '../support/mail.ts';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the token that ends the link in the newest mail to `email`. */
export async function receiveLinkToken(email) {
  const mails = await receiveMails(email);
  return mails.at(-1).links[0].split('/').at(-1);
}

export async function createTestInvitation(
  company,
  { email = createUniqueEmail(), name = undefined, role = 'agent', teamIds = [] } = {},
) {
  await company.admin.client.post('/invitations', { invitees: [{ email, name }], role, teamIds });
  const { body } = await company.admin.client.get('/invitations');
  return { ...body.items.find((invitation) => invitation.email === email), token: await receiveLinkToken(email) };
}

export function acceptTestInvitation({ token }, overrides = {}) {
  return createClient().post('/auth/accept-invite', { token, password: randomUUID(), ...overrides });
}
