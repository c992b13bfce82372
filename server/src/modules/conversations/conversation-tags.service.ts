import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { assertTagsExist } from '../tags/tags.service.ts';
import { deleteConversationTags, insertConversationTags } from './conversation-tags.repository.ts';
import { emitConversationChanged } from './conversations.events.ts';
import type { ConversationRow } from './conversations.repository.ts';

export async function addConversationTags(context: Context, { id }: ConversationRow, tagIds: string[]): Promise<void> {
  await assertTagsExist(context, tagIds);
  for (const tagId of await insertConversationTags(context, id, tagIds)) {
    recordDomainEvent(context, { type: 'conversation.tag_added', entityId: id, data: { tagId } });
  }
  emitConversationChanged(context, id);
}

export async function removeConversationTags(
  context: Context,
  { id }: ConversationRow,
  tagIds: string[],
): Promise<void> {
  for (const tagId of await deleteConversationTags(context, id, tagIds)) {
    recordDomainEvent(context, { type: 'conversation.tag_removed', entityId: id, data: { tagId } });
  }
  emitConversationChanged(context, id);
}
