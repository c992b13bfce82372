import { addSeconds } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { MessageRefusedError } from '../channels/channel-errors.ts';
import { reportChannelError } from '../channels/channel-health.service.ts';
import { getChannelRow } from '../channels/channels.service.ts';
import type { MessageNotice } from '../channels/message-details.schemas.ts';
import { emitConversationChanged } from '../conversations/conversations.events.ts';
import { findConversationForUpdate } from '../conversations/conversations.repository.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { updateMessage } from '../delivery/delivery-state.service.ts';
import { MAX_FILE_SIZE_BYTES } from '../files/files.schemas.ts';
import { storeFile } from '../files/uploads.service.ts';
import { attachMessageFiles } from '../messages/message-attachments.service.ts';
import { findMessage } from '../messages/messages.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { fetchMediaLocation, openMediaStream } from './cloud-api.ts';
import { getCloudApiAccount } from './cloud-api-request.ts';
import type { WhatsappContent } from './whatsapp.schemas.ts';

// Meta keeps inbound media for seven days, so the last delays leave an admin time to replace an expired token.
const RETRY_DELAYS_SECONDS = [5, 30, 300, 3600, 6 * 3600, 24 * 3600, 48 * 3600, 72 * 3600];

type MediaContent = Extract<WhatsappContent, { type: 'media' }>;
type DownloadResult = { storageKey: string } | { notice: MessageNotice };

export const downloadMediaJob = defineJob<{ messageId: string; retryCount: number }>('download_whatsapp_media');

export function scheduleMediaDownload(context: Context, messageId: string, retryCount = 0, runAt?: Date): void {
  enqueueJob(context, downloadMediaJob, { messageId, retryCount }, { runAt });
}

/** Returns undefined once the message has its file or a notice, or was deleted. */
function getPendingMedia({ attachments, details }: CustomerMessage): MediaContent | undefined {
  const content = details.whatsapp?.content;
  return content?.type === 'media' && attachments.length === 0 && !details.notices ? content : undefined;
}

async function copyMediaToStorage(context: Context, channelId: string, media: MediaContent): Promise<DownloadResult> {
  const account = await getCloudApiAccount(context.config, await getChannelRow(context, channelId));
  const location = await fetchMediaLocation(account, media.mediaId);
  if (location.file_size > MAX_FILE_SIZE_BYTES) {
    return { notice: { type: 'attachment_too_large', fileName: media.fileName, sizeBytes: location.file_size } };
  }

  const extension = /\/(\w+)/.exec(location.mime_type)?.[1] ?? 'bin';
  const description = { name: media.fileName ?? `${media.mediaType}.${extension}`, mime: location.mime_type };
  return storeFile(context, description, await openMediaStream(account, location.url));
}

async function saveResult(
  context: Context,
  { id, conversationId }: CustomerMessage,
  result: DownloadResult,
): Promise<void> {
  await findConversationForUpdate(context, conversationId);
  const message = await findMessage(context, id);
  if (!message || !getPendingMedia(message)) return;

  if ('notice' in result) {
    await updateMessage(context, id, { details: { ...message.details, notices: [result.notice] } });
  } else {
    const attachments = JSON.stringify(
      await attachMessageFiles(context, { id, storageKeys: [result.storageKey] }, null),
    );
    await updateMessage(context, id, { attachments });
  }
  emitConversationChanged(context, conversationId);
}

/** Copies a received message's media to the file storage, or leaves a notice that says why it is missing. */
export async function downloadMedia(context: Context, messageId: string, retryCount: number): Promise<void> {
  const message = await findMessage(context, messageId);
  const media = message && getPendingMedia(message);
  if (!media) return;
  const { channelId } = await getConversationRow(context, message.conversationId);

  try {
    const result = await copyMediaToStorage(context, channelId, media);
    await runInNewTransaction(context, (transaction) => saveResult(transaction, message, result));
  } catch (error) {
    await reportChannelError(context, channelId, error);
    const delaySeconds = error instanceof MessageRefusedError ? undefined : RETRY_DELAYS_SECONDS[retryCount];
    await runInNewTransaction(context, async (transaction) => {
      if (delaySeconds === undefined) {
        await saveResult(transaction, message, {
          notice: { type: 'attachment_unavailable', fileName: media.fileName },
        });
      } else {
        scheduleMediaDownload(transaction, messageId, retryCount + 1, addSeconds(context.clock.now(), delaySeconds));
      }
    });
  }
}
