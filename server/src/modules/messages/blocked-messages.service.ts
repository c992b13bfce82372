import type { Context } from '../../infrastructure/context.ts';
import type { IdentityRow } from '../contacts/identities.repository.ts';
import {
  type ConversationRow,
  findLatestConversationForUpdate,
  insertConversation,
} from '../conversations/conversations.repository.ts';

/** Where a blocked contact's message is stored. It opens nothing and records no event, so no subscriber reacts. */
export async function getBlockedConversation(
  context: Context,
  channelId: string,
  { id: identityId, contactId, channel }: IdentityRow,
): Promise<ConversationRow> {
  const conversation = await findLatestConversationForUpdate(context, channelId, identityId);
  return conversation ?? insertConversation(context, { identityId, contactId, channel, channelId, status: 'closed' });
}
