import { z } from 'zod';
import { uploadFiles } from '@/domains/attachments/uploads.service';
import { type ChatMessage, sendChatMessage, shareDocument } from '@/infrastructure/api/generated';
import { zNewChatMessage } from '@/infrastructure/api/generated/zod.gen';
import type { OutboxEntry, OutboxKind } from '@/infrastructure/outbox/outbox-entry';
import { applyChatMessage } from './chat-messages.service';

/** With `documentId`, the message shares that document and has no text or files. */
const payloadSchema = zNewChatMessage.omit({ id: true, storageKeys: true }).extend({ documentId: z.uuid().optional() });

export type ChatMessagePayload = z.infer<typeof payloadSchema>;
export type ChatOutboxEntry = OutboxEntry<ChatMessagePayload>;

async function postEntry({ id, threadId, payload, files }: ChatOutboxEntry): Promise<{ data: ChatMessage }> {
  const { documentId } = payload;
  if (documentId) return shareDocument({ path: { documentId }, body: { id, threadId } });
  return sendChatMessage({ path: { threadId }, body: { ...payload, id, storageKeys: await uploadFiles(files) } });
}

export const chatMessageOutboxKind: OutboxKind<ChatMessagePayload> = {
  name: 'chat_message',
  payloadSchema,
  sendEntry: async (entry) => applyChatMessage((await postEntry(entry)).data),
};
