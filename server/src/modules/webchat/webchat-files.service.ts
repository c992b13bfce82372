import { createFileDownload } from '../files/downloads.service.ts';
import type { FileDownload, NewUpload, Upload } from '../files/files.schemas.ts';
import { createUpload } from '../files/uploads.service.ts';
import { MESSAGE_HOLDER_TYPE } from '../messages/message-attachments.service.ts';
import { findMessage } from '../messages/messages.repository.ts';
import { findVisitorConversationId } from './webchat.repository.ts';
import type { VisitorContext } from './webchat-sessions.service.ts';

const UPLOAD_WINDOW_SECONDS = 3600;

/** Anyone can start a session, so the channel's limit is what bounds the storage that visitors can claim. */
export async function createVisitorUpload(context: VisitorContext, upload: NewUpload): Promise<Upload> {
  const { rateLimiter, config, visitor } = context;
  await rateLimiter.consumeAttempt(
    { name: 'visitor_upload', maxCount: config.WEBCHAT_UPLOADS_PER_VISITOR, windowSeconds: UPLOAD_WINDOW_SECONDS },
    visitor.id,
  );
  await rateLimiter.consumeAttempt(
    { name: 'channel_upload', maxCount: config.WEBCHAT_UPLOADS_PER_CHANNEL, windowSeconds: UPLOAD_WINDOW_SECONDS },
    visitor.channelId,
  );
  return createUpload(context, visitor.id, upload);
}

export function getVisitorFileDownload(context: VisitorContext, storageKey: string): Promise<FileDownload> {
  return createFileDownload(context, storageKey, async ({ holderType, holderId }) => {
    if (holderType !== MESSAGE_HOLDER_TYPE || holderId === null) return false;
    const message = await findMessage(context, holderId);
    if (!message) return false;
    return message.conversationId === (await findVisitorConversationId(context, context.visitor.id));
  });
}
