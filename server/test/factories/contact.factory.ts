import { randomUUID } from 'node:crypto';
import { resolveIdentity } from '../../src/modules/contacts/identities.service.ts';
import { runAsSystem } from './company.factory.ts';

/** `phone` and `email` are shorthand for a list of one. */
export function postContact(
  member,
  { phone = undefined, email = undefined, ...overrides } = {} as Record<string, unknown>,
) {
  return member.client.post('/contacts', {
    id: randomUUID(),
    name: 'Lucía Fernández',
    phones: phone ? [{ value: phone }] : [],
    emails: email ? [{ value: email }] : [],
    ...overrides,
  });
}

/** Creates a contact as the company's agent. */
export async function createTestContact(company, overrides = {}) {
  const { body } = await postContact(company.agent, overrides);
  return { ...body, path: `/contacts/${body.id}` };
}

export async function createTestContactField(company, overrides = {}) {
  const values = { id: randomUUID(), name: 'Payment terms', type: 'text', ...overrides };
  return (await company.manager.client.post('/contact-fields', values)).body;
}

export function resolveTestIdentity(company, channel, sender) {
  return runAsSystem(company, (context) =>
    resolveIdentity(context, channel, { externalId: randomUUID(), name: 'Lucía', ...sender }),
  );
}
