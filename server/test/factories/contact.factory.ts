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

export async function getTestContact(company, contactId) {
  return (await company.agent.client.get(`/contacts/${contactId}`)).body;
}

export async function editTestContact(company, contactId, changes) {
  const { version } = await getTestContact(company, contactId);
  return (await company.agent.client.patch(`/contacts/${contactId}`, { ...changes, version })).body;
}

export function buildMergeInput(target, source, overrides = {}) {
  const versions = { targetVersion: target.version, sourceVersion: source.version };
  return { id: randomUUID(), targetId: target.id, sourceId: source.id, sourceFields: [], ...versions, ...overrides };
}

export async function mergeTestContacts(company, target, source, overrides = {}) {
  const input = buildMergeInput(target, source, overrides);
  return { id: input.id, response: await company.agent.client.post('/contact-merges', input) };
}
