import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { lockContactsExclusively, selectConversationIds } from './contact-lifecycle.repository.ts';
import { emitContactChanged } from './contacts.events.ts';
import { updateContactRow } from './contacts.repository.ts';
import { getContact } from './contacts.service.ts';

export async function closeContactConversations(context: Context, contactId: string): Promise<void> {
  for (const conversationId of await selectConversationIds(context, contactId)) {
    await setConversationStatus(context, await getConversationForUpdate(context, conversationId), 'closed');
  }
}

/** Blocking closes the contact's conversations. After unblocking, the next message reopens one. */
export async function setContactBlocked(context: Context, contactId: string, isBlocked: boolean): Promise<void> {
  await lockContactsExclusively(context, [contactId]);
  const wasBlocked = (await getContact(context, contactId)).blockedAt !== null;
  if (isBlocked === wasBlocked) return;

  await updateContactRow(context, contactId, { blockedAt: isBlocked ? context.clock.now() : null });
  if (isBlocked) await closeContactConversations(context, contactId);
  recordDomainEvent(context, {
    type: isBlocked ? 'contact.blocked' : 'contact.unblocked',
    entityId: contactId,
    data: {},
  });
  emitContactChanged(context, contactId);
}
