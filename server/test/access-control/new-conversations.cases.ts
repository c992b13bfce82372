import { randomUUID } from 'node:crypto';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { createConversationCase } from './inbox.cases.ts';

export const accessCases = {
  getVisitorPresence: createConversationCase(),
  startConversation: async (owner) => {
    const contact = await createTestContact(owner, { email: 'amara@okafor.example' });
    const channel = await createTestEmailChannel(owner);
    const message = { id: randomUUID(), body: 'Hello' };
    return { body: { contactId: contact.id, channelId: channel.id, address: contact.email, message } };
  },
};
