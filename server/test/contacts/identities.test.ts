import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, resolveTestIdentity } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

describe('resolveIdentity', () => {
  let company;

  beforeEach(async () => {
    company = await createTestCompany();
  });

  it.each([
    ['an email in another letter case', 'email', { email: 'Lucia@Example.com' }],
    ['a phone', 'whatsapp', { phone: '+5511987654321' }],
    ['an alternative form of a phone', 'whatsapp', { phone: '+551187654321', alternativePhones: ['+5511987654321'] }],
  ])('matches the contact by %s', async (_description, channel, sender) => {
    const contact = await createTestContact(company, { email: 'lucia@example.com', phone: '+5511987654321' });

    const identity = await resolveTestIdentity(company, channel, sender);

    expect(identity.contactId).toBe(contact.id);
  });

  it('does not match the email that a web chat visitor typed', async () => {
    const contact = await createTestContact(company, { email: 'lucia@example.com' });

    const conversation = await createTestConversation(company, { email: 'lucia@example.com' });

    expect(conversation.contactId).not.toBe(contact.id);
  });

  it("does not match another company's contact", async () => {
    const contact = await createTestContact(await createTestCompany(), { email: 'lucia@example.com' });

    const identity = await resolveTestIdentity(company, 'email', { email: 'lucia@example.com' });

    expect(identity.contactId).not.toBe(contact.id);
  });

  it('creates one contact for concurrent first messages with the same phone', async () => {
    const resolveSender = () => resolveTestIdentity(company, 'whatsapp', { phone: '+34612555014' });

    await Promise.all([resolveSender(), resolveSender(), resolveSender()]);

    const response = await company.agent.client.get('/contacts');
    expect(response.body.items).toMatchObject([{ name: 'Lucía', phone: '+34612555014' }]);
  });
});
