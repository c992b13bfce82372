import { uploadFiles } from '@/domains/attachments/uploads.service';
import { type NewReply, sendReply } from '@/infrastructure/api/generated';
import { zNewReply } from '@/infrastructure/api/generated/zod.gen';
import type { OutboxKind } from '@/infrastructure/outbox/outbox-entry';
import { applyCustomerMessage } from './messages.service';

export type ReplyPayload = Omit<NewReply, 'id' | 'storageKeys'>;

export const replyOutboxKind: OutboxKind<ReplyPayload> = {
  name: 'reply',
  payloadSchema: zNewReply.omit({ id: true, storageKeys: true }),
  sendEntry: async ({ id, threadId: conversationId, payload, files }) => {
    const storageKeys = await uploadFiles(files);
    const { data: message } = await sendReply({ path: { conversationId }, body: { ...payload, id, storageKeys } });
    applyCustomerMessage(message);
  },
};
