import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { assertTagsExist } from '../tags/tags.service.ts';
import { deleteConversationTags, insertConversationTags } from './conversation-tags.repository.ts';
import { emitConversationChanged } from './conversations.events.ts';
import type { ConversationRow } from './conversations.repository.ts';

// Keeps conversations.tag_ids within the size of an index entry.
const MAX_TAG_COUNT = 100;

export async function addConversationTags(
  context: Context,
  conversation: ConversationRow,
  tagIds: string[],
): Promise<void> {
  const { id } = conversation;
  if (new Set([...conversation.tagIds, ...tagIds]).size > MAX_TAG_COUNT) {
    throw new ApiError('invalid_input', `A conversation can have at most ${MAX_TAG_COUNT} tags.`);
  }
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
