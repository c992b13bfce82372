import type { Context } from '../../infrastructure/context.ts';
import { defineJob, enqueueJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { listMentionedMemberIds } from '../mentions/mentions.service.ts';
import { lockEntityNotifications, notifyMembers } from '../notifications/notifications.service.ts';
import {
  type Recipient,
  selectRecipients,
  selectUnnotifiedMessages,
  type UnnotifiedMessage,
} from './chat-notifications.repository.ts';
import { type ChatThreadRow, findChatThreadForUpdate, updateChatThreadRow } from './chat-threads.repository.ts';

const notificationJob = defineJob<{ threadId: string }>('chat.notify');

/** `thread` is the locked row from before the new message. A pending job also covers the messages after its own. */
export function scheduleChatNotifications(context: Context, thread: ChatThreadRow): void {
  const hasPendingJob = thread.lastNotifiedSequence < thread.lastSequence;
  if (!hasPendingJob) enqueueJob(context, notificationJob, { threadId: thread.id }, { isBuffered: true });
}

function isUnreadBy(message: UnnotifiedMessage, { memberId, lastReadSequence }: Recipient): boolean {
  return message.sequence > lastReadSequence && message.authorId !== memberId;
}

/** A member hears of each mention, even in a muted thread, and otherwise only of the newest message of a burst. */
async function notifyOfMessages(context: Context, thread: ChatThreadRow, messages: UnnotifiedMessage[]): Promise<void> {
  lockEntityNotifications(context, thread.id);
  const recipients = (await selectRecipients(context, thread.id)).map((recipient) => ({
    newestMessage: messages.findLast((message) => isUnreadBy(message, recipient)),
    ...recipient,
  }));

  for (const message of messages) {
    const mentionedIds = listMentionedMemberIds(message.mentions).filter((memberId) =>
      recipients.some((recipient) => recipient.memberId === memberId && isUnreadBy(message, recipient)),
    );
    const otherIds = recipients
      .filter(
        ({ memberId, isMuted, newestMessage }) =>
          newestMessage === message && !isMuted && !mentionedIds.includes(memberId),
      )
      .map(({ memberId }) => memberId);
    const notification = {
      entityId: thread.id,
      idempotencyKey: message.id,
      actorId: message.authorId,
      subject: thread.name ?? message.authorName ?? undefined,
      preview: message.preview,
      sourceId: message.id,
      occurredAt: message.createdAt,
    };
    await notifyMembers(context, { type: 'chat_mention', memberIds: mentionedIds, ...notification });
    await notifyMembers(context, { type: `chat_${thread.kind}_message`, memberIds: otherIds, ...notification });
  }
}

async function notifyThreadMembers(context: Context, { threadId }: { threadId: string }): Promise<void> {
  // The row lock orders this job with each send, deletion and removal, so none is missed or notified afterwards.
  const thread = await findChatThreadForUpdate(context, threadId);
  if (!thread) return;

  const messages = await selectUnnotifiedMessages(context, thread);
  if (messages.length > 0) await notifyOfMessages(context, thread, messages);
  updateChatThreadRow(context, thread.id, { lastNotifiedSequence: thread.lastSequence });
}

export const notificationJobHandler = handleJob(notificationJob, notifyThreadMembers, { isBatchable: true });
