import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { assertTagsExist } from '../tags/tags.service.ts';
import { deleteContactTags, insertContactTags } from './contact-tags.repository.ts';
import { emitContactChanged } from './contacts.events.ts';
import { lockContactForEdit } from './contacts.repository.ts';
import type { ContactTagChanges } from './contacts.schemas.ts';
import { getContact } from './contacts.service.ts';

/** Takes differences and no version, so that concurrent tag changes combine. */
export async function updateContactTags(
  context: Context,
  contactId: string,
  { addTagIds = [], removeTagIds = [] }: ContactTagChanges,
): Promise<void> {
  await lockContactForEdit(context, contactId);
  const { id } = await getContact(context, contactId);
  await assertTagsExist(context, addTagIds);

  for (const tagId of await insertContactTags(context, id, addTagIds)) {
    recordDomainEvent(context, { type: 'contact.tag_added', entityId: id, data: { tagId } });
  }
  for (const tagId of await deleteContactTags(context, id, removeTagIds)) {
    recordDomainEvent(context, { type: 'contact.tag_removed', entityId: id, data: { tagId } });
  }
  emitContactChanged(context, id);
}
