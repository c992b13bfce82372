import type { Context } from '../../infrastructure/context.ts';
import type { MemberDataSource } from '../member-erasure/member-data-source.ts';
import { updateNotificationPreviews } from '../notifications/notifications.service.ts';
import {
  deleteGroupMemberships,
  deleteMemberReactions,
  eraseAuthoredMessages,
  selectMentioningMessages,
} from './chat-erasure.repository.ts';
import { updateChatMessageRow } from './chat-messages.repository.ts';

/** The mask is as long as the name, so the ranges of the message's other mentions stay valid. */
async function maskMentions(context: Context, memberId: string): Promise<void> {
  for (const message of await selectMentioningMessages(context, memberId)) {
    let { body } = message;
    for (const { start, end } of message.mentions.filter((mention) => mention.memberId === memberId)) {
      body = body.slice(0, start) + '@'.padEnd(end - start, '•') + body.slice(end);
    }
    const otherMentions = message.mentions.filter((mention) => mention.memberId !== memberId);
    await updateChatMessageRow(context, message.id, { body, mentions: JSON.stringify(otherMentions) });
    await updateNotificationPreviews(context, message.id, body);
  }
}

/** A direct thread stays for the other member, with what that member wrote. */
export const chatMemberDataSource: MemberDataSource = {
  eraseRecords: async (context, { id }) => {
    await eraseAuthoredMessages(context, id);
    await deleteMemberReactions(context, id);
    await maskMentions(context, id);
    await deleteGroupMemberships(context, id);
  },
};
